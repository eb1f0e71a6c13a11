import {joinDetails, useFormatter} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {CardList, ValueRow} from '@/shared/ui';
import type {StopProgress} from '../model/stopProgress';

interface StopFactsProps {
  progress: StopProgress;
  refusalReason: string | null;
}

/** The record of a stop, before and after Confirm. */
export function StopFacts({progress, refusalReason}: StopFactsProps) {
  const {t} = useTranslation('stopFlow');
  const {formatTime} = useFormatter();
  const {stop, documents, expectedCount, missingCount, extraCount} = progress;
  const signerNames = new Set(
    documents.flatMap(({stamped, signer_name}) =>
      stamped && signer_name ? signer_name : [],
    ),
  );
  const pieceSummary = refusalReason
    ? t('countOf', {value: 0, total: expectedCount})
    : joinDetails(
        t('countOf', {value: progress.scannedCount, total: expectedCount}),
        missingCount > 0 && t('shortCount', {count: missingCount}),
        extraCount > 0 && t('extraCount', {count: extraCount}),
      );

  return (
    <CardList>
      {refusalReason && (
        <ValueRow
          label={t('facts.reason')}
          value={refusalReason}
          valueColor="danger"
        />
      )}
      {stop.arrived_at && (
        <ValueRow
          label={t('facts.arrived')}
          value={formatTime(stop.arrived_at)}
        />
      )}
      {stop.closed_at && (
        <ValueRow
          label={t('facts.closed')}
          value={formatTime(stop.closed_at)}
        />
      )}
      <ValueRow
        label={t('facts.pieces')}
        value={pieceSummary}
        valueColor={!refusalReason && missingCount > 0 ? 'warning' : 'text'}
      />
      {signerNames.size > 0 && (
        <ValueRow
          label={t('facts.signedBy')}
          value={[...signerNames].join(', ')}
        />
      )}
      <ValueRow
        label={t('steps.paperwork')}
        value={
          documents.length > 0
            ? t('documentCount', {count: documents.length})
            : t('facts.noDocuments')
        }
      />
    </CardList>
  );
}
