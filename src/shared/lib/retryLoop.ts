import type {Clock, Unsubscribe} from '@/shared/platform';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const MAX_RETRY_DELAY_MS = 300_000;

/** Runs `task` on request, never two at once, and again after each failure: 5 s, 30 s, 2 min, then every 5 min. */
export function createRetryLoop(clock: Clock, task: () => Promise<void>) {
  let currentRun: Promise<void> | null = null;
  let cancelBackoff: Unsubscribe | null = null;
  let failureCount = 0;
  let isRunRequested = false;
  let isBackoffSkipped = false;
  let isStopped = false;

  function startBackoff() {
    cancelBackoff = clock.startTimer(
      runNow,
      RETRY_DELAYS_MS[failureCount] ?? MAX_RETRY_DELAY_MS,
    );
    failureCount += 1;
  }

  async function runWhileRequested() {
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      isBackoffSkipped = false;
      try {
        await task();
        failureCount = 0;
      } catch {
        // A reconnect during a failing attempt must not wait for that attempt's backoff.
        if (!isBackoffSkipped && !isStopped) {
          startBackoff();
          break;
        }
      }
    }
    currentRun = null;
  }

  function startRun(): Promise<void> {
    isRunRequested = true;
    currentRun ??= Promise.resolve().then(runWhileRequested);
    return currentRun;
  }

  /** Ends any backoff. Resolves when the attempt has finished, whether or not it succeeded. */
  function runNow(): Promise<void> {
    cancelBackoff?.();
    cancelBackoff = null;
    isBackoffSkipped = true;
    return startRun();
  }

  return {
    runNow,
    /** Like `runNow`, but a backoff in progress is waited for. */
    requestRun() {
      if (!cancelBackoff) {
        startRun();
      }
    },
    stop() {
      isStopped = true;
      cancelBackoff?.();
    },
  };
}
