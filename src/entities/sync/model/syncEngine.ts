import dayjs from 'dayjs';
import type {FileRepository} from '@/entities/file/model/fileRepository';
import {isPending} from '@/entities/outbox/model/outboxEntry';
import type {WorkStore} from '@/entities/work/model/workStore';
import type {DriverApi} from '@/shared/api/driverApi';
import {formatLocalDate} from '@/shared/format/createFormatter';
import {createRetryLoop} from '@/shared/lib/retryLoop';
import type {CorePlatform, Unsubscribe} from '@/shared/platform';
import {flushOutbox} from './flushOutbox';
import {createLiveConnection, type ManifestChange} from './liveConnection';
import type {SyncStatusStore} from './syncStatus';

/** Each batch of a backlog changes the snapshot, so one deferred fetch serves several batches. */
const DEFERRED_FETCH_DELAY_MS = 5_000;

interface SyncEngineDependencies {
  platform: CorePlatform;
  work: WorkStore;
  fileRepository: FileRepository;
  api: DriverApi;
  statusStore: SyncStatusStore;
  getAccessToken(): string;
  flushPings(): void;
}

export type SyncEngine = ReturnType<typeof startSyncEngine>;

/** Decides when the outbox is sent and the snapshot fetched. It belongs to one session. */
export function startSyncEngine({
  platform,
  work,
  fileRepository,
  api,
  statusStore,
  getAccessToken,
  flushPings,
}: SyncEngineDependencies) {
  const {clock, network, lifecycle, serverUrl} = platform;
  let etag: string | null = null;
  let cancelMidnightTimer: Unsubscribe | null = null;
  let cancelDeferredFetch: Unsubscribe | null = null;
  let isFlushing = false;
  let isStopped = false;

  const snapshotLoop = createRetryLoop(clock, async () => {
    const response = await api.getManifest(
      formatLocalDate(clock.getTime()),
      etag,
    );
    if (response) {
      await work.storeSnapshot(response.snapshot);
      etag = response.etag;
    }
  });

  const outboxLoop = createRetryLoop(clock, async () => {
    isFlushing = true;
    try {
      await flushOutbox({
        work,
        fileRepository,
        api,
        onUploadingChange: uploadingFileIds =>
          statusStore.setState({uploadingFileIds}),
      });
    } finally {
      isFlushing = false;
      if (cancelDeferredFetch) {
        fetchSnapshot();
      }
    }
    // An open socket delivers the effect of acknowledged entries by itself.
    if (
      !liveConnection.isReady() &&
      work.store
        .getState()
        .entries.some(entry => entry.status === 'acknowledged')
    ) {
      snapshotLoop.requestRun();
    }
  });

  const liveConnection = createLiveConnection({
    serverUrl,
    network,
    clock,
    getAccessToken,
    onReady: syncNow,
    onChange: applyChange,
    // Only an HTTP result tells being offline from an expired token or a revoked session.
    onDisconnect: wasReady =>
      wasReady ? snapshotLoop.runNow() : snapshotLoop.requestRun(),
  });

  async function applyChange(change: ManifestChange) {
    const isCurrent = await work
      .storeChange(change.from_revision, change.revision, change.rows)
      .catch(() => false);
    if (isCurrent) {
      return;
    }
    if (isFlushing && !isStopped) {
      cancelDeferredFetch ??= clock.startTimer(
        fetchSnapshot,
        DEFERRED_FETCH_DELAY_MS,
      );
    } else {
      fetchSnapshot();
    }
  }

  function fetchSnapshot() {
    cancelDeferredFetch?.();
    cancelDeferredFetch = null;
    snapshotLoop.runNow();
  }

  function scheduleMidnightSync() {
    const now = dayjs(clock.getTime());
    cancelMidnightTimer?.();
    cancelMidnightTimer = clock.startTimer(
      syncNow,
      now.add(1, 'day').startOf('day').diff(now),
    );
  }

  /** Ends every backoff. Resolves when the attempts have finished, whether or not they succeeded. */
  async function syncNow(): Promise<void> {
    if (isStopped) {
      return;
    }
    scheduleMidnightSync();
    liveConnection.connect();
    flushPings();
    await Promise.all([snapshotLoop.runNow(), outboxLoop.runNow()]);
  }

  const subscriptions = [
    work.store.subscribe((state, previousState) => {
      const newestEntry = state.entries.at(-1);
      if (
        newestEntry &&
        isPending(newestEntry) &&
        newestEntry.item !== previousState.entries.at(-1)?.item
      ) {
        outboxLoop.requestRun();
      }
    }),
    network.subscribeToConnectivity(isConnected =>
      isConnected ? syncNow() : snapshotLoop.runNow(),
    ),
    lifecycle.subscribeToForeground(syncNow),
  ];
  syncNow();

  return {
    statusStore,
    syncNow,
    /** Fetches the snapshot without waiting for uploads, as pull to refresh needs. */
    refreshSnapshot(): Promise<void> {
      syncNow();
      return snapshotLoop.runNow();
    },
    stop() {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      cancelMidnightTimer?.();
      cancelDeferredFetch?.();
      liveConnection.disconnect();
      snapshotLoop.stop();
      outboxLoop.stop();
    },
  };
}
