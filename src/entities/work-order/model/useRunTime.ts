import type {WorkOrder} from '@/shared/api/types';
import {formatDuration} from '@/shared/format';
import {useClockValue} from '@/shared/lib/useClockValue';
import {computeRunMinutes} from './runTime';

/** Re-renders the caller once a minute during a run, so call it in a leaf component. */
export function useRunTime(workOrder: WorkOrder) {
  const runMinutes = useClockValue(now => computeRunMinutes(workOrder, now));

  return {
    elapsed: formatDuration(runMinutes),
    planned: formatDuration(workOrder.planned_minutes),
    isOverPlan: runMinutes > workOrder.planned_minutes,
  };
}
