import {useStore} from 'zustand';
import {isPending} from '@/entities/outbox/model/outboxEntry';
import {useWorkStore} from '@/entities/work/model/WorkContext';

export function useUploadCounts() {
  const {store} = useWorkStore();
  const pendingCount = useStore(
    store,
    ({entries}) => entries.filter(isPending).length,
  );
  const rejectedCount = useStore(
    store,
    ({entries}) => entries.filter(entry => entry.status === 'rejected').length,
  );
  return {pendingCount, rejectedCount};
}
