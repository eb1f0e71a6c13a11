import {useStore} from 'zustand';
import {listDocumentFileIds} from '@/entities/outbox/model/outboxEntry';
import {useSync} from '@/entities/sync/model/SyncContext';
import {useWorkStore} from '@/entities/work/model/WorkContext';
import type {PaperworkDoc, UploadState} from '@/shared/api/types';

export function useUploadState(document: PaperworkDoc): UploadState {
  const unsentStatus = useStore(
    useWorkStore().store,
    ({entries}) =>
      entries.find(
        entry =>
          entry.item.payload.id === document.id &&
          entry.status !== 'acknowledged',
      )?.status,
  );
  const isUploading = useSync(({uploadingFileIds}) =>
    listDocumentFileIds(document).some(id => uploadingFileIds.includes(id)),
  );

  if (unsentStatus === 'pending') {
    return isUploading ? 'uploading' : 'local';
  }
  return unsentStatus === 'rejected' ? 'failed' : document.upload_state;
}
