import {useShallow} from 'zustand/react/shallow';
import {listStops} from '@/entities/work/model/selectors';
import {useWork} from '@/entities/work/model/WorkContext';
import {countStops, type StopCounts} from './stopCounts';

export function useStopCounts(workOrderIds: readonly string[]): StopCounts {
  return useWork(
    useShallow(state =>
      countStops(workOrderIds.flatMap(id => listStops(state, id))),
    ),
  );
}
