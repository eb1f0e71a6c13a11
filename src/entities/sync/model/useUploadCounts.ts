import {useStore} from 'zustand';
import {isPending, isRejected} from '@/entities/outbox/model/outboxEntry';
import {usePdfWorkerState} from '@/entities/paperwork/model/PdfWorkerContext';
import {useWorkStore} from '@/entities/work/model/WorkContext';

export function useUploadCounts() {
  const {store} = useWorkStore();
  const pendingPdfCount = usePdfWorkerState(
    state => state.pendingRowIds.length,
  );
  const pendingEntryCount = useStore(
    store,
    ({entries}) => entries.filter(isPending).length,
  );
  const rejectedCount = useStore(
    store,
    ({entries}) => entries.filter(isRejected).length,
  );
  return {pendingCount: pendingEntryCount + pendingPdfCount, rejectedCount};
}
