import {useState} from 'react';
import {useStartRun} from '@/entities/work-order/model/useStartRun';
import {useCommit} from '@/entities/work/model/useCommit';
import {useWork} from '@/entities/work/model/WorkContext';
import type {Stop} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import {Button, Sheet, useToast} from '@/shared/ui';
import {arriveAtStop} from '../model/arrival';
import {useWarningDistance} from './useWarningDistance';

/** `arrive` records the arrival, after offering to start a run that is not in progress. The caller renders `startRunSheet`. */
export function useArrive(stop: Stop, onArrived: () => void) {
  const {t} = useTranslation('stopFlow');
  const commit = useCommit();
  const startRun = useStartRun();
  const showToast = useToast();
  const warningDistance = useWarningDistance(stop);
  const workOrder = useWork(state => state.workOrders.get(stop.work_order_id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const offer = workOrder?.status === 'completed' ? 'resume' : 'start';

  async function recordArrival() {
    setIsSheetOpen(false);
    await commit(arriveAtStop(stop.id), () => {
      if (warningDistance) {
        showToast(
          t('arrive.arrivedFar', {distance: warningDistance}),
          'warning',
        );
      }
      onArrived();
    });
  }

  async function startRunAndArrive() {
    setIsSheetOpen(false);
    if (await startRun(stop.work_order_id)) {
      await recordArrival();
    }
  }

  function arrive() {
    if (stop.arrived_at !== null) {
      onArrived();
    } else if (workOrder?.status === 'in_progress') {
      recordArrival();
    } else {
      setIsSheetOpen(true);
    }
  }

  const startRunSheet = (
    <Sheet
      isOpen={isSheetOpen}
      onClose={() => setIsSheetOpen(false)}
      icon="play-circle"
      tone="info"
      title={t(`runOffer.${offer}.title`, {number: workOrder?.number})}
      description={t('runOffer.description')}>
      <Button
        label={t(`runOffer.${offer}.confirm`)}
        onPress={startRunAndArrive}
      />
      <Button
        variant="text"
        label={t('runOffer.decline')}
        onPress={recordArrival}
      />
    </Sheet>
  );

  return {arrive, startRunSheet};
}
