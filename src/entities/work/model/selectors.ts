import type {
  LinkedPickup,
  PackingLine,
  PaperworkDoc,
  Piece,
  PieceReceipt,
  Stop,
  StopStatus,
} from '@/shared/api/types';
import type {WorkState} from './workState';

function listRows<Row>(
  rows: ReadonlyMap<string, Row>,
  ids: readonly string[] = [],
): Row[] {
  return ids.map(id => rows.get(id)).filter(row => row !== undefined);
}

// Every mounted screen lists the stops after every change, and most changes leave them as they are.
// `stopIdsByWorkOrder` is derived from `stops`, so that table alone is the key.
const stopListsByTable = new WeakMap<WorkState['stops'], Map<string, Stop[]>>();

/** Returns the same array until a stop changes. */
export function listStops(
  state: WorkState,
  workOrderId: string,
): readonly Stop[] {
  const stopLists =
    stopListsByTable.get(state.stops) ?? new Map<string, Stop[]>();
  const stops =
    stopLists.get(workOrderId) ??
    listRows(state.stops, state.stopIdsByWorkOrder.get(workOrderId));
  stopListsByTable.set(state.stops, stopLists.set(workOrderId, stops));
  return stops;
}

export function listPieces(state: WorkState, stopId: string): Piece[] {
  return listRows(state.pieces, state.pieceIdsByStop.get(stopId));
}

export function listPackingLines(
  state: WorkState,
  packingOrderId: string,
): PackingLine[] {
  return listRows(
    state.packingLines,
    state.lineIdsByPackingOrder.get(packingOrderId),
  );
}

/** Lists a stop's or packing order's documents, drafts included and superseded ones left out. */
export function listDocuments(
  state: WorkState,
  targetId: string,
): PaperworkDoc[] {
  const documents = listRows(
    state.documents,
    state.documentIdsByTarget.get(targetId),
  );
  const supersededIds = new Set(
    documents.map(document => document.supersedes_id),
  );
  return documents.filter(document => !supersededIds.has(document.id));
}

export function findReceipt(
  state: WorkState,
  sourceId: string,
): PieceReceipt | undefined {
  return listRows(state.receipts, state.receiptIdsBySource.get(sourceId))[0];
}

/** A draft exists only on this phone and can still be edited. */
export function isDraft(document: PaperworkDoc): boolean {
  return document.upload_state === 'local';
}

export function isStopClosed({status}: {status: StopStatus}): boolean {
  return status === 'completed' || status === 'partial' || status === 'refused';
}

/** True when the stop or packing order `targetId` is in `state`, open or closed. */
export function hasTarget(state: WorkState, targetId: string): boolean {
  return state.stops.has(targetId) || state.packingOrders.has(targetId);
}

/** False for a closed stop, a completed packing order, and a target outside the state. */
export function isTargetOpen(state: WorkState, targetId: string): boolean {
  const stop = state.stops.get(targetId);
  if (stop) {
    return !isStopClosed(stop);
  }
  const packingOrder = state.packingOrders.get(targetId);
  return packingOrder !== undefined && packingOrder.status !== 'completed';
}

export function hasRunInProgress(state: WorkState): boolean {
  return [...state.workOrders.values()].some(
    workOrder => workOrder.status === 'in_progress',
  );
}

/** Summarizes a delivery's pickup, whether it is this driver's or outside the snapshot. */
export function findLinkedPickup(
  state: WorkState,
  stop: Stop,
): LinkedPickup | undefined {
  if (stop.linked_pickup_stop_id === null) {
    return undefined;
  }
  const pickup = state.stops.get(stop.linked_pickup_stop_id);
  if (!pickup) {
    return state.linkedPickups.get(stop.linked_pickup_stop_id);
  }
  const collectedPieces =
    pickup.status === 'refused'
      ? []
      : listPieces(state, pickup.id).filter(piece => piece.scanned_at !== null);
  return {
    id: pickup.id,
    seq: pickup.seq,
    work_order_number: state.workOrders.get(pickup.work_order_id)?.number ?? '',
    status: pickup.status,
    removed: false,
    collected_barcodes: collectedPieces.map(piece => piece.barcode),
  };
}
