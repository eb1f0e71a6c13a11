import {listStops} from '@/entities/work/model/selectors';
import {useWork} from '@/entities/work/model/WorkContext';
import {findNextStop} from './stopList';

export function useNextStopId(workOrderId: string): string | undefined {
  return useWork(state => findNextStop(listStops(state, workOrderId))?.id);
}
