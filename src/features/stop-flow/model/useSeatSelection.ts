import {useMemo, useState} from 'react';
import {assignSeat} from '@/entities/piece/model/pieceActions';
import {listSeatOccupancy} from '@/entities/piece/model/seats';
import {useCommit} from '@/entities/work/model/useCommit';
import {useWork} from '@/entities/work/model/WorkContext';
import {usePlatform} from '@/shared/platform/PlatformContext';
import {listScannedPieces, type StopProgress} from './stopProgress';

export type SeatSelection = ReturnType<typeof useSeatSelection>;

/** Until the driver changes the selection, it is every piece without a seat. */
export function useSeatSelection(progress: StopProgress) {
  const commit = useCommit();
  const {haptics} = usePlatform();
  const work = useWork(state => state);
  const seats = useMemo(() => listSeatOccupancy(work), [work]);
  const [customIds, setCustomIds] = useState<ReadonlySet<string> | null>(null);
  const [seatId, selectSeat] = useState<string | null>(null);

  const pieces = listScannedPieces(progress);
  const selectedIds =
    customIds ?? new Set(progress.unseatedPieces.map(({piece}) => piece.id));
  const selectedPieces = pieces.filter(({piece}) => selectedIds.has(piece.id));
  const occupancy = seats.find(({seat}) => seat.id === seatId);
  const addedCount = selectedPieces.filter(
    ({seat}) => seat?.id !== seatId,
  ).length;

  function togglePiece(pieceId: string) {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(pieceId)) {
      nextIds.add(pieceId);
    }
    setCustomIds(nextIds);
  }

  function toggleAllPieces() {
    const nextPieces = selectedPieces.length > 0 ? [] : pieces;
    setCustomIds(new Set(nextPieces.map(({piece}) => piece.id)));
  }

  async function assignSelectedSeat() {
    const pieceIds = selectedPieces.map(({piece}) => piece.id);
    if (seatId && (await commit(assignSeat(pieceIds, seatId)))) {
      haptics.vibrate('success');
      setCustomIds(null);
      selectSeat(null);
    }
  }

  return {
    pieces,
    seats,
    selectedIds,
    selectedCount: selectedPieces.length,
    selectedSeat: occupancy?.seat,
    exceedsCapacity:
      occupancy !== undefined &&
      addedCount > 0 &&
      occupancy.pieceCount + addedCount > occupancy.seat.capacity,
    togglePiece,
    toggleAllPieces,
    selectSeat,
    assignSelectedSeat,
  };
}
