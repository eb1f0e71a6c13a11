import {matchBarcode} from '@/entities/scan/model/matchBarcode';
import {normalizeBarcode} from '@/entities/scan/model/normalizeBarcode';
import {
  createScanEvent,
  findCodeError,
  type ScanInput,
} from '@/entities/scan/model/scanEvent';
import type {Action, ActionResult} from '@/entities/work/model/action';
import {isTargetOpen, listPieces} from '@/entities/work/model/selectors';
import type {WorkState} from '@/entities/work/model/workState';
import type {Piece, ScanResult, Stop} from '@/shared/api/types';
import {isValidNote, normalizeUserText} from '@/shared/lib/userText';
import {findLabelMatches} from './findLabelMatches';
import {countPieces, isScanned} from './pieceCounts';

export type PieceScan =
  | {result: 'accepted'; piece: Piece; isLastPiece: boolean}
  | {result: 'duplicate'; piece: Piece}
  | {result: 'unknown'; code: string; otherStop: Stop | undefined};

interface PieceScanResult extends ActionResult {
  /** Null when the stop takes no scans or the code is invalid. */
  scan: PieceScan | null;
}

function canChangePieces(state: WorkState, stopId: string): boolean {
  return (
    isTargetOpen(state, stopId) && state.stops.get(stopId)?.status !== 'held'
  );
}

function matchPieces(state: WorkState, stopId: string, rawCode: string) {
  return matchBarcode(
    rawCode,
    listPieces(state, stopId),
    piece => piece.barcode,
  );
}

function classifyScan(
  state: WorkState,
  stopId: string,
  rawCode: string,
): PieceScan {
  const matches = matchPieces(state, stopId, rawCode);
  const unscannedPiece = matches.find(piece => !isScanned(piece));
  if (unscannedPiece) {
    const {missingCount} = countPieces(listPieces(state, stopId));
    return {
      result: 'accepted',
      piece: unscannedPiece,
      isLastPiece: unscannedPiece.expected && missingCount === 1,
    };
  }
  if (matches[0]) {
    return {result: 'duplicate', piece: matches[0]};
  }
  return {
    result: 'unknown',
    code: normalizeBarcode(rawCode),
    otherStop: findLabelMatches(state, rawCode)[0]?.stop,
  };
}

function describeStopScan(stopId: string, result: ScanResult, piece?: Piece) {
  return {
    target_type: 'stop',
    target_id: stopId,
    result,
    piece_id: piece?.id ?? null,
  } as const;
}

export function scanPiece(
  stopId: string,
  input: ScanInput,
): Action<PieceScanResult> {
  return (state, context) => {
    if (!canChangePieces(state, stopId) || findCodeError(input.rawCode)) {
      return {operations: [], scan: null};
    }
    const scan = classifyScan(state, stopId, input.rawCode);
    const piece = scan.result === 'unknown' ? undefined : scan.piece;
    const fields = describeStopScan(stopId, scan.result, piece);
    return {operations: [createScanEvent(input, fields, context)], scan};
  };
}

/** Clears an expected piece's scan, or removes an extra piece. */
export function undoScan(pieceId: string): Action {
  return (state, context) => {
    const piece = state.pieces.get(pieceId);
    if (!piece || !isScanned(piece) || !canChangePieces(state, piece.stop_id)) {
      return {operations: []};
    }
    const input = {rawCode: piece.barcode, method: 'typed'} as const;
    const fields = describeStopScan(piece.stop_id, 'undone', piece);
    return {operations: [createScanEvent(input, fields, context)]};
  };
}

export function addExtraPiece(
  stopId: string,
  rawCode: string,
  note: string,
): Action {
  return (state, context) => {
    if (
      !canChangePieces(state, stopId) ||
      findCodeError(rawCode) ||
      !isValidNote(note) ||
      matchPieces(state, stopId, rawCode).length > 0
    ) {
      return {operations: []};
    }
    const payload = {
      id: context.createId(),
      stop_id: stopId,
      barcode: normalizeBarcode(rawCode),
      extra_note: normalizeUserText(note),
      scanned_at: context.time,
    };
    return {operations: [{table: 'piece', op: 'insert', payload}]};
  };
}

/** A full seat is allowed: only the driver can see what fits. */
export function assignSeat(
  pieceIds: readonly string[],
  seatId: string,
): Action {
  return state => ({
    operations: pieceIds
      .flatMap(id => state.pieces.get(id) ?? [])
      .filter(
        piece =>
          state.seats.has(seatId) &&
          piece.seat_id !== seatId &&
          canChangePieces(state, piece.stop_id),
      )
      .map(({id}) => ({
        table: 'piece',
        op: 'update',
        payload: {id, seat_id: seatId},
      })),
  });
}
