import {useShallow} from 'zustand/react/shallow';
import {sumQuantities} from '@/entities/packing-order/model/quantities';
import {listPackingLines} from '@/entities/work/model/selectors';
import {useWork} from '@/entities/work/model/WorkContext';

export function usePackingLines(packingOrderId: string) {
  const lines = useWork(
    useShallow(state => listPackingLines(state, packingOrderId)),
  );
  const totals = sumQuantities(lines);
  return {
    lines,
    ...totals,
    unreceivedCount: totals.expectedCount - totals.receivedCount,
    unpackedCount: totals.expectedCount - totals.packedCount,
  };
}
