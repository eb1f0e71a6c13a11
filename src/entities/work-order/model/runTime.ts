import dayjs from 'dayjs';
import type {WorkOrder} from '@/shared/api/types';

/** Whole minutes from the start to the end, or to `now` while running. Never negative. */
export function computeRunMinutes(workOrder: WorkOrder, now: Date): number {
  if (workOrder.run_started_at === null) {
    return 0;
  }
  const end = dayjs(workOrder.run_ended_at ?? now);
  return Math.max(0, end.diff(workOrder.run_started_at, 'minute'));
}
