import {matchBarcode} from '@/entities/scan/model/matchBarcode';
import {isStopClosed} from '@/entities/work/model/selectors';
import type {WorkState} from '@/entities/work/model/workState';
import type {Piece, Stop} from '@/shared/api/types';

export interface LabelMatch {
  stop: Stop;
  piece: Piece;
}

/** Returns one match for each stop that lists `rawCode`: open stops first, then in stop order. */
export function findLabelMatches(
  state: WorkState,
  rawCode: string,
): LabelMatch[] {
  const pieces = matchBarcode(
    rawCode,
    [...state.pieces.values()],
    piece => piece.barcode,
  );
  const matchesByStop = new Map<string, LabelMatch>();
  for (const piece of pieces) {
    const stop = state.stops.get(piece.stop_id);
    if (stop && !matchesByStop.has(stop.id)) {
      matchesByStop.set(stop.id, {stop, piece});
    }
  }
  return [...matchesByStop.values()].sort(
    (left, right) =>
      Number(isStopClosed(left.stop)) - Number(isStopClosed(right.stop)) ||
      left.stop.seq - right.stop.seq,
  );
}
