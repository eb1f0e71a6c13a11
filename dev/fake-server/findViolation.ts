import {findCompletionError} from '@/entities/packing-order/model/orderActions';
import {findCloseError} from '@/entities/stop/model/closeStop';
import {isTargetOpen} from '@/entities/work/model/selectors';
import type {WorkState} from '@/entities/work/model/workState';
import type {
  OutboxErrorCode,
  OutboxOperation,
  PackingLineUpdate,
  StopUpdate,
} from '@/shared/api/types';

function findStopViolation(
  state: WorkState,
  update: StopUpdate,
): OutboxErrorCode | null {
  const stop = state.stops.get(update.id);
  if (!stop || update.status === 'arrived') {
    return null;
  }
  return findCloseError(
    state,
    stop,
    update.status === 'refused'
      ? {status: 'refused', reason: update.refusal_reason}
      : {status: update.status},
  );
}

function findQuantityViolation(
  state: WorkState,
  {id, qty_packed, qty_received}: PackingLineUpdate,
): OutboxErrorCode | null {
  const expected = state.packingLines.get(id)?.qty_expected ?? 0;
  const isValid =
    qty_packed >= 0 && qty_packed <= qty_received && qty_received <= expected;
  return isValid ? null : 'invalid_quantity';
}

/** Returns the rule that `operation` breaks at its stop or order, `subjectId`. */
export function findViolation(
  state: WorkState,
  subjectId: string,
  operation: OutboxOperation,
): OutboxErrorCode | null {
  const {table, payload} = operation;
  if (['work_order', 'paperwork_doc', 'piece_receipt'].includes(table)) {
    return null;
  }
  if (!isTargetOpen(state, subjectId)) {
    return 'already_closed';
  }
  if (table === 'stop') {
    return findStopViolation(state, payload);
  }
  if (table === 'packing_line') {
    return findQuantityViolation(state, payload);
  }
  if (table === 'scan_event' && payload.packing_line) {
    return findQuantityViolation(state, payload.packing_line);
  }
  if (table === 'packing_order' && payload.status === 'completed') {
    return findCompletionError(state, subjectId, payload.short_pack_reason);
  }
  return state.stops.get(subjectId)?.status === 'held' ? 'stop_held' : null;
}
