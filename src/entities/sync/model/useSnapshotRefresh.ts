import {useState} from 'react';
import {useSyncEngine} from './SyncContext';

/** The state of a list's pull to refresh. */
export function useSnapshotRefresh() {
  const syncEngine = useSyncEngine();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshSnapshot() {
    setIsRefreshing(true);
    await syncEngine.refreshSnapshot();
    setIsRefreshing(false);
  }

  return {isRefreshing, refreshSnapshot};
}
