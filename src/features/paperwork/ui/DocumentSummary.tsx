import {setDocumentKind} from '@/entities/paperwork/model/documentActions';
import {isTargetRefused} from '@/entities/paperwork/model/target';
import {DocumentBadges} from '@/entities/paperwork/ui/DocumentBadges';
import {isDraft} from '@/entities/work/model/selectors';
import {useCommit} from '@/entities/work/model/useCommit';
import {useWork} from '@/entities/work/model/WorkContext';
import {getDocumentTargetId} from '@/entities/work/model/workState';
import type {PaperworkDoc, PaperworkKind} from '@/shared/api/types';
import {useFormatter} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {Banner, Card, Chip, ChipGroup, SectionLabel, Text} from '@/shared/ui';

const KINDS: PaperworkKind[] = ['pod', 'bol', 'receipt', 'other'];

/** The choice of kind for a draft, and the signer and upload state of any other document. */
export function DocumentSummary({document}: {document: PaperworkDoc}) {
  const {t} = useTranslation('paperwork');
  const {formatTime} = useFormatter();
  const commit = useCommit();
  const isRefused = useWork(state =>
    isTargetRefused(state, getDocumentTargetId(document)),
  );

  if (isDraft(document)) {
    return (
      <>
        <SectionLabel>{t('document.kind')}</SectionLabel>
        <ChipGroup label={t('document.kind')}>
          {KINDS.map(kind => (
            <Chip
              key={kind}
              label={t(`kind.${kind}`)}
              isSelected={kind === document.kind}
              onPress={() => commit(setDocumentKind(document.id, kind))}
            />
          ))}
        </ChipGroup>
      </>
    );
  }

  return (
    <>
      {isRefused && (
        <Banner
          tone="danger"
          icon="close-circle"
          message={t('document.refused')}
        />
      )}
      {document.upload_state === 'failed' && (
        <Banner tone="danger" message={t('document.uploadFailed')} />
      )}
      <Card>
        {document.signed_at !== null && (
          <Text variant="bodyStrong">
            {t('document.signedAt', {
              name: document.signer_name,
              time: formatTime(document.signed_at),
            })}
          </Text>
        )}
        <DocumentBadges document={document} />
      </Card>
    </>
  );
}
