import {countPieces} from '@/entities/piece/model/pieceCounts';
import type {Action, ActionResult} from '@/entities/work/model/action';
import {
  isStopClosed,
  listDocuments,
  listPieces,
} from '@/entities/work/model/selectors';
import type {WorkState} from '@/entities/work/model/workState';
import type {OutboxErrorCode, Stop, StopUpdate} from '@/shared/api/types';
import {isValidReason, normalizeUserText} from '@/shared/lib/userText';
import {buildStopReceipt} from './stopReceipt';

export type StopOutcome =
  {status: 'completed' | 'partial'} | {status: 'refused'; reason: string};

interface CloseResult extends ActionResult {
  errorCode: OutboxErrorCode | null;
}

/** Returns the code with which the server would reject `outcome`, or null. */
export function findCloseError(
  state: WorkState,
  stop: Stop,
  outcome: StopOutcome,
): OutboxErrorCode | null {
  if (isStopClosed(stop)) {
    return 'already_closed';
  }
  if (stop.status === 'held') {
    return 'stop_held';
  }
  if (outcome.status === 'refused') {
    return isValidReason(outcome.reason) ? null : 'reason_required';
  }
  if (outcome.status === 'partial') {
    return null;
  }
  if (countPieces(listPieces(state, stop.id)).missingCount > 0) {
    return 'pieces_missing';
  }
  return listDocuments(state, stop.id).length > 0 ? null : 'paperwork_missing';
}

export function closeStop(
  stopId: string,
  outcome: StopOutcome,
): Action<CloseResult> {
  return (state, context) => {
    const stop = state.stops.get(stopId);
    const errorCode = stop ? findCloseError(state, stop, outcome) : 'removed';
    if (!stop || errorCode) {
      return {operations: [], errorCode};
    }
    const closure = {
      id: stopId,
      closed_at: context.time,
      receipt: {
        id: context.createId(),
        ...buildStopReceipt(state, stop, outcome.status === 'refused'),
      },
    };
    const payload: StopUpdate =
      outcome.status === 'refused'
        ? {
            ...closure,
            status: 'refused',
            refusal_reason: normalizeUserText(outcome.reason),
          }
        : {...closure, status: outcome.status};
    return {operations: [{table: 'stop', op: 'update', payload}], errorCode};
  };
}
