import {useState} from 'react';
import {closeStop, type StopOutcome} from '@/entities/stop/model/closeStop';
import {isStopClosed} from '@/entities/work/model/selectors';
import {useCommit} from '@/entities/work/model/useCommit';
import {useWork} from '@/entities/work/model/WorkContext';
import type {Stop} from '@/shared/api/types';
import {useTranslation} from '@/shared/i18n';
import type {ScreenProps} from '@/shared/navigation/routes';
import {useRemovalNotice} from '@/shared/navigation/useRemovalNotice';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {StopSteps} from './StopSteps';
import {StopSummary} from './StopSummary';

export function StopFlowScreen({route, navigation}: ScreenProps<'StopFlow'>) {
  const {stopId} = route.params;
  const {t} = useTranslation('stopFlow');
  const {haptics} = usePlatform();
  const commit = useCommit();
  const stop = useWork(state => state.stops.get(stopId));
  // Keeps the Confirm step on screen, instead of the summary, while the screen slides away.
  const [closingStop, setClosingStop] = useState<Stop | null>(null);

  const [workOrderId, setWorkOrderId] = useState(stop?.work_order_id);
  if (stop && stop.work_order_id !== workOrderId) {
    setWorkOrderId(stop.work_order_id);
  }
  const hasWorkOrder = useWork(
    state => workOrderId !== undefined && state.workOrders.has(workOrderId),
  );

  function returnToWorkOrder() {
    if (workOrderId && hasWorkOrder) {
      navigation.popTo('WorkOrder', {workOrderId});
    } else {
      navigation.popToTop();
    }
  }

  async function confirmOutcome(openStop: Stop, outcome: StopOutcome) {
    setClosingStop(openStop);
    const result = await commit(closeStop(stopId, outcome));
    if (result?.errorCode === null) {
      haptics.vibrate('success');
      returnToWorkOrder();
    } else {
      setClosingStop(null);
    }
  }

  useRemovalNotice(!stop, t('changedByDispatch'), returnToWorkOrder);

  const displayedStop = closingStop ?? stop;
  if (!displayedStop) {
    return null;
  }
  return isStopClosed(displayedStop) ? (
    <StopSummary stop={displayedStop} />
  ) : (
    <StopSteps
      key={stopId}
      stop={displayedStop}
      isClosing={closingStop !== null}
      onConfirm={outcome => confirmOutcome(displayedStop, outcome)}
    />
  );
}
