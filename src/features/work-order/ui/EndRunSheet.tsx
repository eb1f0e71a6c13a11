import {useUploadCounts} from '@/entities/sync/model/useUploadCounts';
import {endRun} from '@/entities/work-order/model/runActions';
import {useRunTime} from '@/entities/work-order/model/useRunTime';
import {useStopCounts} from '@/entities/work-order/model/useStopCounts';
import {useCommit} from '@/entities/work/model/useCommit';
import type {WorkOrder} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {Banner, CardList, ConfirmSheet, ValueRow} from '@/shared/ui';

interface EndRunSheetProps {
  workOrder: WorkOrder;
  onClose(): void;
}

export function EndRunSheet({workOrder, onClose}: EndRunSheetProps) {
  const {t} = useTranslation('workOrder');
  const commit = useCommit();
  const {open, completed, total, delivered, partial, refused} = useStopCounts([
    workOrder.id,
  ]);
  const {pendingCount} = useUploadCounts();
  const {elapsed, planned, isOverPlan} = useRunTime(workOrder);

  function confirmEndRun() {
    onClose();
    void commit(endRun(workOrder.id));
  }

  return (
    <ConfirmSheet
      isOpen
      icon="flag-checkered"
      title={t('endRun.title')}
      description={t('endRun.description')}
      cancelLabel={t('endRun.keepRunning')}
      confirmLabel={t('run.end')}
      onConfirm={confirmEndRun}
      onClose={onClose}>
      {open > 0 && (
        <Banner tone="warning" message={t('endRun.openStops', {count: open})} />
      )}
      {/* Only a run keeps the app working in the background. */}
      {pendingCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('endRun.pendingUploads', {count: pendingCount})}
        />
      )}
      <CardList>
        <ValueRow
          label={t('endRun.runTime')}
          value={t('endRun.runTimeValue', {elapsed, planned})}
          valueColor={isOverPlan ? 'warning' : 'text'}
        />
        <ValueRow
          label={t('endRun.completed')}
          value={t('endRun.completedValue', {completed, total})}
        />
        <ValueRow label={t('endRun.delivered')} value={String(delivered)} />
        {partial > 0 && (
          <ValueRow
            label={t('endRun.partial')}
            value={String(partial)}
            valueColor="warning"
          />
        )}
        {refused > 0 && (
          <ValueRow
            label={t('endRun.refused')}
            value={String(refused)}
            valueColor="danger"
          />
        )}
      </CardList>
    </ConfirmSheet>
  );
}
