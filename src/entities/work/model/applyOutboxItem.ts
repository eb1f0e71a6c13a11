import type {
  OutboxOperation,
  PackingLineUpdate,
  PackingOrderUpdate,
  PaperworkDoc,
  PdfUpdate,
  PieceInsert,
  PieceReceipt,
  PieceUpdate,
  ScanEventInsert,
  StopUpdate,
  WorkOrderUpdate,
} from '@/shared/api/types';
import {hasTarget, isDraft, isStopClosed, isTargetOpen} from './selectors';
import {
  addToIndex,
  type MutableWorkState,
  putDocument,
  removeFromIndex,
} from './stateMutations';
import {getDocumentTargetId, produce, type WorkState} from './workState';

/**
 * Returns `state` with the effect that the server gives `item`. An item whose row
 * is gone or closed is skipped, so replaying one that `state` already holds is harmless.
 */
export function applyOutboxItem(
  state: WorkState,
  item: OutboxOperation,
): WorkState {
  return applyOutboxItems(state, [item]);
}

/** Copies each changed table once, however many `items` there are. */
export function applyOutboxItems(
  state: WorkState,
  items: readonly OutboxOperation[],
): WorkState {
  return produce(state, mutableState => {
    items.forEach(item => mutateState(mutableState, item));
  });
}

function mutateState(state: MutableWorkState, item: OutboxOperation) {
  switch (item.table) {
    case 'work_order':
      return updateWorkOrder(state, item.payload);
    case 'stop':
      return updateStop(state, item.payload);
    case 'scan_event':
      return insertScanEvent(state, item.payload);
    case 'piece':
      return item.op === 'insert'
        ? insertExtraPiece(state, item.payload)
        : updatePieceSeat(state, item.payload);
    case 'packing_order':
      return updatePackingOrder(state, item.payload);
    case 'packing_line':
      return updatePackingLine(state, item.payload);
    case 'paperwork_doc':
      return item.op === 'insert'
        ? insertDocument(state, item.payload)
        : attachPdf(state.documents.get(item.payload.id), item.payload);
    case 'piece_receipt':
      return attachPdf(state.receipts.get(item.payload.id), item.payload);
  }
}

function updateWorkOrder(state: MutableWorkState, update: WorkOrderUpdate) {
  const workOrder = state.workOrders.get(update.id);
  if (!workOrder) {
    return;
  }
  workOrder.status = update.status;
  if (update.status === 'in_progress') {
    workOrder.run_started_at ??= update.run_started_at;
    workOrder.run_ended_at = null;
  } else {
    workOrder.run_ended_at = update.run_ended_at;
  }
}

function updateStop(state: MutableWorkState, update: StopUpdate) {
  const stop = state.stops.get(update.id);
  if (!stop || isStopClosed(stop)) {
    return;
  }
  if (update.status === 'arrived') {
    stop.arrived_at ??= update.arrived_at;
    stop.status = stop.status === 'held' ? 'held' : 'arrived';
    return;
  }
  stop.status = update.status;
  stop.closed_at = update.closed_at;
  insertReceipt(state, {
    ...update.receipt,
    source_type: 'stop',
    source_id: stop.id,
    created_at: update.closed_at,
  });
  if (update.status === 'refused') {
    stop.refusal_reason = update.refusal_reason;
    invalidateDocuments(state, stop.id);
  } else {
    releaseDeliveries(state, stop.id);
  }
}

function releaseDeliveries(state: MutableWorkState, pickupId: string) {
  for (const deliveryId of state.deliveryIdsByPickup.get(pickupId) ?? []) {
    const delivery = state.stops.get(deliveryId);
    if (delivery?.status === 'held') {
      delivery.status = delivery.arrived_at === null ? 'pending' : 'arrived';
    }
  }
}

/** A refused stop keeps no proof of delivery, and its PDFs are made again with the refusal mark. */
function invalidateDocuments(state: MutableWorkState, stopId: string) {
  for (const documentId of state.documentIdsByTarget.get(stopId) ?? []) {
    const document = state.documents.get(documentId);
    if (document) {
      document.kind = document.kind === 'pod' ? 'other' : document.kind;
      document.pdf_path = null;
      document.file_name = null;
    }
  }
}

function insertReceipt(
  state: MutableWorkState,
  receipt: Omit<PieceReceipt, 'driver_id' | 'pdf_path' | 'file_name'>,
) {
  state.receipts.set(receipt.id, {
    ...receipt,
    driver_id: state.driver.id,
    pdf_path: null,
    file_name: null,
  });
  addToIndex(state.receiptIdsBySource, receipt.source_id, receipt.id);
}

function findOpenPiece(state: MutableWorkState, pieceId: string) {
  const piece = state.pieces.get(pieceId);
  return piece && isTargetOpen(state, piece.stop_id) ? piece : undefined;
}

function insertScanEvent(state: MutableWorkState, scan: ScanEventInsert) {
  if (scan.result === 'accepted' && scan.packing_line) {
    updatePackingLine(state, scan.packing_line);
  }
  const piece = scan.piece_id ? findOpenPiece(state, scan.piece_id) : undefined;
  if (!piece) {
    return;
  }
  if (scan.result === 'accepted') {
    piece.scanned_at = scan.at;
  } else if (scan.result === 'undone' && piece.expected) {
    piece.scanned_at = null;
    if (state.stops.get(piece.stop_id)?.kind === 'pickup') {
      piece.seat_id = null;
    }
  } else if (scan.result === 'undone') {
    removeFromIndex(state.pieceIdsByStop, piece.stop_id, piece.id);
    state.pieces.delete(piece.id);
  }
}

function insertExtraPiece(state: MutableWorkState, extra: PieceInsert) {
  if (isTargetOpen(state, extra.stop_id) && !state.pieces.has(extra.id)) {
    state.pieces.set(extra.id, {
      ...extra,
      description: '',
      expected: false,
      seat_id: null,
    });
    addToIndex(state.pieceIdsByStop, extra.stop_id, extra.id);
  }
}

function updatePieceSeat(state: MutableWorkState, update: PieceUpdate) {
  const piece = findOpenPiece(state, update.id);
  if (piece) {
    piece.seat_id = update.seat_id;
  }
}

function updatePackingLine(state: MutableWorkState, update: PackingLineUpdate) {
  const line = state.packingLines.get(update.id);
  const order = line && state.packingOrders.get(line.packing_order_id);
  if (!line || !order || order.status === 'completed') {
    return;
  }
  line.qty_received = update.qty_received;
  line.qty_packed = update.qty_packed;
  if (update.qty_packed > 0) {
    order.status = 'packing';
  } else if (order.status === 'assigned') {
    order.status = 'receiving';
  }
}

function updatePackingOrder(
  state: MutableWorkState,
  update: PackingOrderUpdate,
) {
  const order = state.packingOrders.get(update.id);
  if (!order || order.status === 'completed') {
    return;
  }
  if (update.status === 'received') {
    order.status = order.status === 'packing' ? 'packing' : 'received';
    return;
  }
  order.status = 'completed';
  order.completed_at = update.completed_at;
  order.short_pack_reason = update.short_pack_reason;
  insertReceipt(state, {
    ...update.receipt,
    source_type: 'packing_order',
    source_id: order.id,
    created_at: update.completed_at,
  });
}

function insertDocument(state: MutableWorkState, document: PaperworkDoc) {
  const targetId = getDocumentTargetId(document);
  const storedDocument = state.documents.get(document.id);
  if (
    !hasTarget(state, targetId) ||
    (storedDocument && !isDraft(storedDocument))
  ) {
    return;
  }
  const isRefused = state.stops.get(targetId)?.status === 'refused';
  putDocument(
    state,
    isRefused && document.kind === 'pod'
      ? {...document, kind: 'other'}
      : document,
  );
}

function attachPdf(
  row: PaperworkDoc | PieceReceipt | undefined,
  update: PdfUpdate,
) {
  if (row?.pdf_path === null) {
    row.pdf_path = update.pdf_path;
    row.file_name = update.file_name;
  }
}
