import type {TFunction} from 'i18next';
import type {OutboxSubject} from '@/entities/outbox/model/outboxEntry';
import {usePdfWorker} from '@/entities/paperwork/model/PdfWorkerContext';
import {useWorkStore} from '@/entities/work/model/WorkContext';
import {joinDetails, useFormatter} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {Button, IconTile, ListRow, Text, useToast} from '@/shared/ui';
import {describeRejection} from '../model/describeRejection';
import type {QueueItem} from '../model/useQueueRows';

function formatSubject(
  t: TFunction<'sync'>,
  subject: OutboxSubject | null,
): string {
  if (subject === null) {
    return t('subject.removed');
  }
  return subject.type === 'stop'
    ? t('subject.stop', {seq: subject.seq})
    : subject.name;
}

function RetryButton({subjectId}: {subjectId: string | undefined}) {
  const {t} = useTranslation(['sync', 'common']);
  const workStore = useWorkStore();
  const pdfWorker = usePdfWorker();
  const showToast = useToast();

  function retryEntries() {
    workStore
      .retryRejectedEntries(subjectId)
      .then(pdfWorker.retryNow, () =>
        showToast(t('common:saveFailed'), 'danger'),
      );
  }

  return <Button variant="tonal" label={t('retry')} onPress={retryEntries} />;
}

export function QueueItemRow({
  item: {description, subject, createdAt, rejection},
}: {
  item: QueueItem;
}) {
  const {t} = useTranslation('sync');
  const {formatTime} = useFormatter();
  const title = t(`operation.${description.key}`, {
    subject: formatSubject(t, subject),
    code: description.code,
  });

  return (
    <ListRow
      leading={
        rejection ? (
          <IconTile icon="alert-circle" tone="danger" />
        ) : (
          <IconTile icon="clock-outline" />
        )
      }
      title={title.charAt(0).toUpperCase() + title.slice(1)}
      subtitle={joinDetails(
        subject?.type === 'stop' ? subject.name : null,
        formatTime(createdAt),
      )}
      trailing={rejection && <RetryButton subjectId={subject?.id} />}>
      {rejection && (
        <Text variant="detailStrong" color="danger">
          {t(`rejection.${describeRejection(rejection.errorCode)}`)}
        </Text>
      )}
    </ListRow>
  );
}
