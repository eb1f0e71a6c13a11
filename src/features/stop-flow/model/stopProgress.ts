import {
  countPieces,
  isScanned,
  type PieceCounts,
} from '@/entities/piece/model/pieceCounts';
import {listUnseatedPieces} from '@/entities/piece/model/seats';
import {
  listStopPieces,
  type StopPiece,
} from '@/entities/piece/model/stopPieces';
import {listDocuments} from '@/entities/work/model/selectors';
import type {WorkState} from '@/entities/work/model/workState';
import type {PaperworkDoc, Stop} from '@/shared/api/types';

/** What the driver has stored for one stop. */
export interface StopProgress extends PieceCounts {
  stop: Stop;
  pieces: StopPiece[];
  unseatedPieces: StopPiece[];
  documents: PaperworkDoc[];
}

export function getStopProgress(state: WorkState, stop: Stop): StopProgress {
  const pieces = listStopPieces(state, stop);
  return {
    ...countPieces(pieces.map(({piece}) => piece)),
    stop,
    pieces,
    unseatedPieces: listUnseatedPieces(state, pieces),
    documents: listDocuments(state, stop.id),
  };
}

export function listScannedPieces({pieces}: StopProgress): StopPiece[] {
  return pieces.filter(({piece}) => isScanned(piece));
}

/** Unscanned pieces first, then the latest scan. */
export function sortForScanning(pieces: readonly StopPiece[]): StopPiece[] {
  const getScanTimeMs = ({piece}: StopPiece) =>
    piece.scanned_at === null
      ? Number.MAX_SAFE_INTEGER
      : Date.parse(piece.scanned_at);
  // Pieces arrive in text order; the length puts PKG-2 before PKG-10.
  return [...pieces].sort(
    (left, right) =>
      getScanTimeMs(right) - getScanTimeMs(left) ||
      left.piece.barcode.length - right.piece.barcode.length,
  );
}
