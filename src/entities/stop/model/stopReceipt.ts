import {
  countPieces,
  isReportable,
  isScanned,
} from '@/entities/piece/model/pieceCounts';
import {
  listStopPieces,
  type StopPiece,
} from '@/entities/piece/model/stopPieces';
import {normalizeBarcode} from '@/entities/scan/model/normalizeBarcode';
import type {WorkState} from '@/entities/work/model/workState';
import type {ReceiptInsert, ReceiptLineStatus, Stop} from '@/shared/api/types';

function getAcceptedStatus({piece}: StopPiece): ReceiptLineStatus {
  if (!piece.expected) {
    return 'extra';
  }
  return isScanned(piece) ? 'confirmed' : 'short';
}

function getRefusedStatus(stopPiece: StopPiece, stop: Stop): ReceiptLineStatus {
  if (stop.kind === 'pickup') {
    return 'not_collected';
  }
  // A piece that never reached the vehicle cannot go back in it.
  return stopPiece.isNotPickedUp ? 'short' : 'returned';
}

export function buildStopReceipt(
  state: WorkState,
  stop: Stop,
  isRefused: boolean,
): Omit<ReceiptInsert, 'id'> {
  const stopPieces = listStopPieces(state, stop).filter(({piece}) =>
    isReportable(piece),
  );
  const counts = countPieces(stopPieces.map(({piece}) => piece));
  const getStatus = isRefused ? getRefusedStatus : getAcceptedStatus;
  return {
    pieces_expected: counts.expectedCount,
    pieces_confirmed: isRefused ? 0 : counts.scannedCount,
    lines: stopPieces.map(stopPiece => ({
      code: normalizeBarcode(stopPiece.piece.barcode),
      description: stopPiece.piece.description,
      seat_label: stopPiece.seat?.label ?? null,
      status: getStatus(stopPiece, stop),
      quantity: 1,
      note: stopPiece.piece.extra_note,
    })),
  };
}
