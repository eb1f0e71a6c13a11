import type {OutboxSubject} from '@/entities/outbox/model/outboxEntry';
import {getStopTitle} from '@/entities/stop/model/getStopTitle';
import type {OutboxOperation} from '@/shared/api/types';
import {getDocumentTargetId, type WorkState} from './workState';

function findSubjectId(
  state: WorkState,
  operation: OutboxOperation,
): string | undefined {
  const {id} = operation.payload;
  switch (operation.table) {
    case 'work_order':
    case 'stop':
    case 'packing_order':
      return id;
    case 'scan_event':
      return operation.payload.target_id;
    case 'piece':
      return operation.op === 'insert'
        ? operation.payload.stop_id
        : state.pieces.get(id)?.stop_id;
    case 'packing_line':
      return state.packingLines.get(id)?.packing_order_id;
    case 'paperwork_doc': {
      const document =
        operation.op === 'insert' ? operation.payload : state.documents.get(id);
      return document && getDocumentTargetId(document);
    }
    case 'piece_receipt':
      return state.receipts.get(id)?.source_id;
  }
}

/** Describes the stop, work order or packing order `id`, or returns null when it has left `state`. */
export function describeSubject(
  state: WorkState,
  id: string,
): OutboxSubject | null {
  const stop = state.stops.get(id);
  if (stop) {
    return {type: 'stop', id, seq: stop.seq, name: getStopTitle(stop)};
  }
  const order = state.workOrders.get(id) ?? state.packingOrders.get(id);
  return order ? {type: 'order', id, name: order.number} : null;
}

export function findSubject(
  state: WorkState,
  operation: OutboxOperation,
): OutboxSubject | null {
  const id = findSubjectId(state, operation);
  return id === undefined ? null : describeSubject(state, id);
}
