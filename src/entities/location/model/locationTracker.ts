import pLimit from 'p-limit';
import {v4 as createUuid} from 'uuid';
import {createStore} from 'zustand/vanilla';
import {hasRunInProgress} from '@/entities/work/model/selectors';
import type {WorkStore} from '@/entities/work/model/workStore';
import type {
  CorePlatform,
  PermissionStatus,
  PositionFix,
  TrackingNotification,
  Unsubscribe,
} from '@/shared/platform';
import type {PingQueue} from './pingQueue';
import {type PingSchedule, startPingSchedule} from './pingSchedule';

const MAX_FIX_AGE_MS = 60_000;

export interface LocationStatus {
  permission: PermissionStatus;
  /** Null when there is no fix of the last minute. */
  lastFix: PositionFix | null;
  /** True during a run, with the permission. */
  isSharing: boolean;
  /** RFC 3339. */
  lastPingTime: string | null;
}

interface LocationTrackerDependencies {
  platform: CorePlatform;
  work: WorkStore;
  pingQueue: PingQueue;
  getNotification(): TrackingNotification;
}

export type LocationTracker = Awaited<ReturnType<typeof startLocationTracker>>;

/** Owns the one position watch. A screen may hold the watch open, but positions are shared only during a run. */
export async function startLocationTracker({
  platform,
  work,
  pingQueue,
  getNotification,
}: LocationTrackerDependencies) {
  const {clock, lifecycle, location, permissions} = platform;
  const permission = await permissions.checkPermission('location');
  const statusStore = createStore<LocationStatus>(() => ({
    permission,
    lastFix: null,
    isSharing: false,
    lastPingTime: null,
  }));
  const runSerially = pLimit(1);
  let stopWatch: Unsubscribe | null = null;
  let cancelFixExpiry: Unsubscribe | null = null;
  let pingSchedule: PingSchedule | null = null;
  let watchHolderCount = 0;
  let lastFixReceivedMs = 0;
  let isStopped = false;

  // The age counts from reception, because the satellites' clock may differ from the phone's.
  function getRecentFix(): PositionFix | null {
    return clock.getTime().getTime() - lastFixReceivedMs <= MAX_FIX_AGE_MS
      ? statusStore.getState().lastFix
      : null;
  }

  function handleFix(fix: PositionFix) {
    lastFixReceivedMs = clock.getTime().getTime();
    statusStore.setState({lastFix: fix});
    cancelFixExpiry?.();
    cancelFixExpiry = clock.startTimer(
      () => statusStore.setState({lastFix: null}),
      MAX_FIX_AGE_MS,
    );
    pingSchedule?.handleFix(fix);
  }

  function enqueuePing({lat, lng, accuracyMeters}: PositionFix) {
    const at = clock.getTime().toISOString();
    pingQueue
      .enqueuePing({id: createUuid(), lat, lng, accuracy_m: accuracyMeters, at})
      .then(
        () => statusStore.setState({lastPingTime: at}),
        error => console.warn(`Ping at ${at} was not stored`, error),
      );
  }

  // Android refuses to start the service from the background. The next foreground event tries again.
  function updateBackgroundTracking() {
    runSerially(() =>
      pingSchedule
        ? location.startBackgroundTracking(getNotification())
        : location.stopBackgroundTracking(),
    ).catch(error =>
      console.warn('Background tracking did not start or stop', error),
    );
  }

  function updateTracking() {
    const isAllowed =
      !isStopped && statusStore.getState().permission === 'granted';
    const isSharing = isAllowed && hasRunInProgress(work.store.getState().work);
    if (isSharing !== statusStore.getState().isSharing) {
      pingSchedule?.stop();
      pingSchedule = isSharing
        ? startPingSchedule({clock, getRecentFix, onPing: enqueuePing})
        : null;
      statusStore.setState({isSharing});
      updateBackgroundTracking();
    }
    if (isSharing || (isAllowed && watchHolderCount > 0)) {
      stopWatch ??= location.watchPosition(handleFix);
    } else {
      stopWatch?.();
      stopWatch = null;
    }
  }

  function applyPermission(status: PermissionStatus) {
    statusStore.setState({permission: status});
    updateTracking();
  }

  async function recheckPermission() {
    const status = await permissions.checkPermission('location');
    // On Android only a request reports `blocked`, so a check must not forget it.
    const isStillBlocked =
      status === 'requestable' &&
      statusStore.getState().permission === 'blocked';
    applyPermission(isStillBlocked ? 'blocked' : status);
    updateBackgroundTracking();
  }

  const subscriptions = [
    work.store.subscribe((state, previousState) => {
      if (state.work.workOrders !== previousState.work.workOrders) {
        updateTracking();
      }
    }),
    lifecycle.subscribeToForeground(recheckPermission),
  ];
  updateTracking();

  return {
    statusStore,
    getRecentFix,
    async requestPermission(): Promise<PermissionStatus> {
      const status = await permissions.requestPermission('location');
      applyPermission(status);
      return status;
    },
    /** Keeps the watch open outside a run, so that the next action finds a recent fix. */
    holdWatch(): Unsubscribe {
      watchHolderCount += 1;
      updateTracking();
      return () => {
        watchHolderCount -= 1;
        updateTracking();
      };
    },
    stop() {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      cancelFixExpiry?.();
      updateTracking();
    },
  };
}
