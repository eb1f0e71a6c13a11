import type {WorkState} from '@/entities/work/model/workState';
import type {PackageSeat, Piece, Stop} from '@/shared/api/types';
import {isScanned} from './pieceCounts';
import {pairCollectedPieces, type StopPiece} from './stopPieces';

export interface SeatOccupancy {
  seat: PackageSeat;
  pieceCount: number;
}

function isInVehicle(piece: Piece, stop: Stop): boolean {
  if (stop.kind === 'pickup') {
    return isScanned(piece) && stop.status !== 'refused';
  }
  const isHandedOver = stop.status === 'completed' || stop.status === 'partial';
  return !(isHandedOver && isScanned(piece));
}

/** Lists the vehicle's seats in label order. A unit counts once, although its pickup and its delivery each have a row for it. */
export function listSeatOccupancy(state: WorkState): SeatOccupancy[] {
  const pairs = new Map(
    [...state.deliveryIdsByPickup.keys()].flatMap(pickupId => [
      ...pairCollectedPieces(state, pickupId),
    ]),
  );
  const pairedPickupPieceIds = new Set([...pairs.values()].map(({id}) => id));

  const pieceCountsBySeat = new Map<string, number>();
  for (const piece of state.pieces.values()) {
    const stop = state.stops.get(piece.stop_id);
    const seatId = piece.seat_id ?? pairs.get(piece.id)?.seat_id;
    if (
      stop &&
      seatId &&
      isInVehicle(piece, stop) &&
      !pairedPickupPieceIds.has(piece.id)
    ) {
      pieceCountsBySeat.set(seatId, (pieceCountsBySeat.get(seatId) ?? 0) + 1);
    }
  }
  return [...state.seats.values()]
    .sort((left, right) =>
      left.label.localeCompare(right.label, undefined, {numeric: true}),
    )
    .map(seat => ({seat, pieceCount: pieceCountsBySeat.get(seat.id) ?? 0}));
}

/** Lists the scanned pieces that await a seat: none in a vehicle without seats. */
export function listUnseatedPieces(
  state: WorkState,
  stopPieces: readonly StopPiece[],
): StopPiece[] {
  return state.seats.size === 0
    ? []
    : stopPieces.filter(({piece, seat}) => isScanned(piece) && !seat);
}
