import dayjs from 'dayjs';
import {isStopClosed, listStops} from '@/entities/work/model/selectors';
import type {WorkState} from '@/entities/work/model/workState';
import type {Manifest, WorkOrder} from '@/shared/api/types';
import {formatLocalDate} from '@/shared/format/createFormatter';

const CARRY_OVER_DAYS = 7;

function isManifestVisible(
  state: WorkState,
  manifest: Manifest,
  workOrders: WorkOrder[],
  today: string,
): boolean {
  // An overnight run stays until the end of the day on which it ended.
  const hasRunToday = workOrders.some(
    ({status, run_ended_at: endedAt}) =>
      status === 'in_progress' ||
      (endedAt !== null && formatLocalDate(endedAt) === today),
  );
  if (manifest.date === today || hasRunToday) {
    return true;
  }
  const oldestDate = formatLocalDate(
    dayjs(today).subtract(CARRY_OVER_DAYS, 'day').toDate(),
  );
  return (
    manifest.status === 'open' &&
    manifest.date >= oldestDate &&
    manifest.date < today &&
    workOrders.some(({id}) => !listStops(state, id).every(isStopClosed))
  );
}

/** Lists today's work orders, then those that carry over from other days, newest day first. */
export function listVisibleWorkOrders(
  state: WorkState,
  today: string,
): WorkOrder[] {
  const orderedWorkOrders = [...state.workOrders.values()].sort(
    (left, right) => left.seq - right.seq,
  );
  const orderedManifests = [...state.manifests.values()].sort(
    (left, right) =>
      Number(right.date === today) - Number(left.date === today) ||
      right.date.localeCompare(left.date),
  );

  return orderedManifests.flatMap(manifest => {
    const workOrders = orderedWorkOrders.filter(
      workOrder => workOrder.manifest_id === manifest.id,
    );
    return isManifestVisible(state, manifest, workOrders, today)
      ? workOrders
      : [];
  });
}
