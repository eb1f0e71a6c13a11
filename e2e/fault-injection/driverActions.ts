import {
  scanPackingUnit,
  stepLineQuantity,
} from '@/entities/packing-order/model/lineActions';
import {
  completePackingOrder,
  finishReceiving,
  isReceiving,
} from '@/entities/packing-order/model/orderActions';
import {
  addExtraPiece,
  assignSeat,
  scanPiece,
  undoScan,
} from '@/entities/piece/model/pieceActions';
import {arriveAtStop} from '@/entities/stop/model/arrival';
import {closeStop} from '@/entities/stop/model/closeStop';
import {type Action, createDocumentInsert} from '@/entities/work/model/action';
import {
  isStopClosed,
  listDocuments,
  listPackingLines,
  listPieces,
} from '@/entities/work/model/selectors';
import type {WorkState} from '@/entities/work/model/workState';
import {endRun, startRun} from '@/entities/work-order/model/runActions';
import type {PackingOrder, Stop} from '@/shared/api/types';
import {buildDocument} from '../../dev/testing/builders';
import type {Random} from './random';

export interface DriverContext {
  state: WorkState;
  random: Random;
  /** Stores a file of random content and resolves its id. */
  saveFile(mediaType: 'image/jpeg' | 'application/pdf'): Promise<string>;
}

async function captureDocument(
  {random, saveFile}: DriverContext,
  stop: Stop,
): Promise<Action> {
  const pageId = await saveFile('image/jpeg');
  const isDraft = random.nextBoolean(0.5);
  return (_state, {createId, time}) => {
    const document = buildDocument({
      id: createId(),
      stop_id: stop.id,
      page_paths: [pageId],
      upload_state: 'local',
      created_at: time,
    });
    return isDraft
      ? {operations: [], savedDrafts: [document]}
      : {operations: [createDocumentInsert(document)]};
  };
}

async function attachReceiptPdf(
  {saveFile}: DriverContext,
  receiptId: string,
): Promise<Action> {
  const payload = {
    id: receiptId,
    pdf_path: await saveFile('application/pdf'),
    file_name: 'receipt.pdf',
  };
  return state => ({
    operations:
      state.receipts.get(receiptId)?.pdf_path === null
        ? [{table: 'piece_receipt', op: 'update', payload}]
        : [],
  });
}

function chooseIrregularAction(
  {state, random}: DriverContext,
  stop: Stop,
): Action | undefined {
  const pieceId = random.pickItem(listPieces(state, stop.id))?.id ?? '';
  const seatId = random.pickItem([...state.seats.keys()]) ?? '';
  const rawCode = `EXTRA-${random.nextInteger(1, 3)}`;
  return random.pickItem<Action>([
    undoScan(pieceId),
    undoScan(pieceId),
    assignSeat([pieceId], seatId),
    assignSeat([pieceId], seatId),
    scanPiece(stop.id, {rawCode, method: 'typed'}),
    addExtraPiece(stop.id, rawCode, 'Not on the list 📦'),
    closeStop(
      stop.id,
      random.nextBoolean(0.5)
        ? {status: 'partial'}
        : {status: 'refused', reason: 'Damaged'},
    ),
  ]);
}

async function chooseStopAction(
  context: DriverContext,
  stop: Stop,
): Promise<Action | undefined> {
  const {state, random} = context;
  const missingPiece = listPieces(state, stop.id).find(
    piece => piece.scanned_at === null,
  );
  if (stop.arrived_at === null) {
    return arriveAtStop(stop.id);
  }
  if (random.nextBoolean(0.35)) {
    return chooseIrregularAction(context, stop);
  }
  if (missingPiece) {
    return scanPiece(stop.id, {
      rawCode: missingPiece.barcode,
      method: 'camera',
    });
  }
  return listDocuments(state, stop.id).length === 0
    ? captureDocument(context, stop)
    : closeStop(stop.id, {status: 'completed'});
}

function choosePackingAction(
  {state, random}: DriverContext,
  order: PackingOrder,
): Action | undefined {
  const phase = isReceiving(order) ? 'receive' : 'pack';
  const line = random.pickItem(listPackingLines(state, order.id));
  if (!line || random.nextBoolean(0.2)) {
    return phase === 'receive'
      ? finishReceiving(order.id)
      : completePackingOrder(order.id, 'Out of stock');
  }
  return random.nextBoolean(0.75)
    ? scanPackingUnit(order.id, phase, {rawCode: line.sku, method: 'camera'})
    : stepLineQuantity(line.id, phase, -1);
}

/** Chooses what a driver might do next, from what the phone displays. */
export async function chooseAction(
  context: DriverContext,
): Promise<Action | undefined> {
  const {state, random} = context;
  const [workOrder] = state.workOrders.values();
  const packingOrder = [...state.packingOrders.values()].find(
    order => order.status !== 'completed',
  );
  const receipt = [...state.receipts.values()].find(
    row => row.pdf_path === null,
  );
  const stop = [...state.stops.values()].find(
    row =>
      !isStopClosed(row) && (row.status !== 'held' || row.arrived_at === null),
  );
  if (
    workOrder &&
    (workOrder.status !== 'in_progress' || random.nextBoolean(0.03))
  ) {
    return workOrder.status === 'in_progress'
      ? endRun(workOrder.id)
      : startRun(workOrder.id);
  }
  if (receipt && random.nextBoolean(0.5)) {
    return attachReceiptPdf(context, receipt.id);
  }
  if (packingOrder && random.nextBoolean(0.2)) {
    return choosePackingAction(context, packingOrder);
  }
  return stop && chooseStopAction(context, stop);
}
