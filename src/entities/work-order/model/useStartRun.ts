import {useLocationTracker} from '@/entities/location/model/LocationContext';
import {useCommit} from '@/entities/work/model/useCommit';
import {startRun} from './runActions';

/** The returned function asks for the location permission, starts the run whatever the answer, and resolves whether it was saved. */
export function useStartRun(): (workOrderId: string) => Promise<boolean> {
  const locationTracker = useLocationTracker();
  const commit = useCommit();

  return async workOrderId => {
    await locationTracker
      .requestPermission()
      .catch(error =>
        console.warn('The location permission request failed', error),
      );
    return (await commit(startRun(workOrderId))) !== null;
  };
}
