import {normalizeBarcode} from '@/entities/scan/model/normalizeBarcode';
import {findLinkedPickup, listPieces} from '@/entities/work/model/selectors';
import type {WorkState} from '@/entities/work/model/workState';
import type {PackageSeat, Piece, Stop} from '@/shared/api/types';
import {isScanned} from './pieceCounts';

/** A piece, with what follows from the pickup of its stop. */
export interface StopPiece {
  piece: Piece;
  /** The piece's own seat, or else the seat that it was given at its pickup. */
  seat: PackageSeat | undefined;
  isNotPickedUp: boolean;
}

/** A collected unit. A pickup outside the snapshot reports only its barcode. */
type CollectedPiece = Pick<Piece, 'barcode'> & Partial<Piece>;

function listCollectedPieces(
  state: WorkState,
  pickupId: string,
): CollectedPiece[] {
  const pickup = state.stops.get(pickupId);
  if (!pickup) {
    const barcodes = state.linkedPickups.get(pickupId)?.collected_barcodes;
    return (barcodes ?? []).map(barcode => ({barcode}));
  }
  return pickup.status === 'refused'
    ? []
    : listPieces(state, pickupId).filter(isScanned);
}

/** Maps delivery piece ids to the units that `pickupId` collected. Each unit serves one piece, in stop order. */
export function pairCollectedPieces(
  state: WorkState,
  pickupId: string,
): Map<string, CollectedPiece> {
  const unpairedByCode = new Map<string, CollectedPiece[]>();
  for (const collectedPiece of listCollectedPieces(state, pickupId)) {
    const code = normalizeBarcode(collectedPiece.barcode);
    const unpairedPieces = unpairedByCode.get(code) ?? [];
    unpairedPieces.push(collectedPiece);
    unpairedByCode.set(code, unpairedPieces);
  }

  const pairs = new Map<string, CollectedPiece>();
  for (const deliveryId of state.deliveryIdsByPickup.get(pickupId) ?? []) {
    for (const piece of listPieces(state, deliveryId)) {
      const collectedPiece = unpairedByCode
        .get(normalizeBarcode(piece.barcode))
        ?.shift();
      if (collectedPiece) {
        pairs.set(piece.id, collectedPiece);
      }
    }
  }
  return pairs;
}

export function listStopPieces(state: WorkState, stop: Stop): StopPiece[] {
  const pickup = findLinkedPickup(state, stop);
  const pairs = pickup && pairCollectedPieces(state, pickup.id);
  const isPickupDone =
    pickup?.status === 'completed' || pickup?.status === 'partial';
  return listPieces(state, stop.id).map(piece => {
    const collectedPiece = pairs?.get(piece.id);
    const seatId = piece.seat_id ?? collectedPiece?.seat_id;
    return {
      piece,
      seat: seatId ? state.seats.get(seatId) : undefined,
      isNotPickedUp: isPickupDone && !collectedPiece && !isScanned(piece),
    };
  });
}
