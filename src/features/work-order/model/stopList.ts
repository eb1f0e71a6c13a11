import {
  isStopClosed,
  listPieces,
  listStops,
} from '@/entities/work/model/selectors';
import type {WorkState} from '@/entities/work/model/workState';
import type {Stop} from '@/shared/api/types';

const MIN_COLLAPSED_STOPS = 10;
const MIN_CODE_QUERY_LENGTH = 4;

/** Prefers the stop reached last, then the first that can be worked, then the first held one. */
export function findNextStop(stops: readonly Stop[]): Stop | undefined {
  const [latestArrival] = stops
    .filter(stop => stop.status === 'arrived')
    .sort(
      (left, right) =>
        Date.parse(right.arrived_at ?? '') - Date.parse(left.arrived_at ?? ''),
    );

  return (
    latestArrival ??
    stops.find(stop => stop.status === 'pending') ??
    stops.find(stop => stop.status === 'held')
  );
}

/** Counts the leading closed stops that fold into one row, so that the open ones stay near the top. The last closed one stays in view. */
export function countCollapsibleStops(stops: readonly Stop[]): number {
  const collapsibleCount = stops.findIndex(stop => !isStopClosed(stop)) - 1;
  return collapsibleCount >= MIN_COLLAPSED_STOPS ? collapsibleCount : 0;
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Matches every word of `query` against the number, name, address and piece codes, ignoring case and accents. */
export function searchStops(
  state: WorkState,
  workOrderId: string,
  query: string,
): Stop[] {
  const words = foldText(query)
    .split(/[\s,#]+/)
    .filter(Boolean);

  return listStops(state, workOrderId).filter(stop => {
    const text = foldText(`${stop.name ?? ''} ${stop.address}`);
    // Short words are inside nearly every code, so they would match every stop.
    const matchesCode = (word: string) =>
      word.length >= MIN_CODE_QUERY_LENGTH &&
      listPieces(state, stop.id).some(piece =>
        foldText(piece.barcode).includes(word),
      );
    return words.every(
      word =>
        word === String(stop.seq) || text.includes(word) || matchesCode(word),
    );
  });
}
