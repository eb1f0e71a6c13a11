import {createStore} from 'zustand/vanilla';
import {ApiError} from '@/shared/api/errors';
import type {SendRequest} from '@/shared/api/httpClient';
import type {Clock} from '@/shared/platform';

export interface SyncStatus {
  /** Follows the result of the latest request, because a connected link may reach nothing. */
  isOffline: boolean;
  /** RFC 3339 time of the latest successful request since the app started. */
  lastSyncTime: string | null;
  uploadingFileIds: readonly string[];
}

export type SyncStatusStore = ReturnType<typeof createSyncStatusStore>;

export function createSyncStatusStore() {
  return createStore<SyncStatus>(() => ({
    isOffline: false,
    lastSyncTime: null,
    uploadingFileIds: [],
  }));
}

/** Wraps `sendRequest` so that each result updates `statusStore`. */
export function trackReachability(
  sendRequest: SendRequest,
  statusStore: SyncStatusStore,
  clock: Clock,
): SendRequest {
  return async request => {
    try {
      const response = await sendRequest(request);
      statusStore.setState({
        isOffline: false,
        lastSyncTime: clock.getTime().toISOString(),
      });
      return response;
    } catch (error) {
      statusStore.setState({
        isOffline: !(error instanceof ApiError && error.status < 500),
      });
      throw error;
    }
  };
}
