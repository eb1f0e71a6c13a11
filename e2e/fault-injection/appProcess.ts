import type {Clock, CorePlatform, Unsubscribe} from '@/shared/platform';
import {systemClock} from '@/shared/platform/systemClock';
import type {FaultInjector} from './faultyNetwork';

const CRASH_PROBABILITY_PER_CALL = 0.004;
const TIMER_SPEED_FACTOR = 25;
const MAX_TIMER_DELAY_MS = 1500;
/** Longer timers, such as the one for midnight, keep their delay: they would hide a stalled queue. */
const LONGEST_BACKOFF_MS = 300_000;

/** One process of the app. It may crash before or after any storage or network call, and then runs no further code. */
export function createAppProcess(
  device: CorePlatform,
  injector: FaultInjector,
) {
  const resources = new Set<Unsubscribe>();
  let isAlive = true;
  let resolveExit = () => {};
  const exited = new Promise<void>(resolve => {
    resolveExit = resolve;
  });

  function kill() {
    isAlive = false;
    resources.forEach(release => release());
    resolveExit();
  }

  async function evaluateCrashPoint() {
    if (
      isAlive &&
      injector.isEnabled &&
      injector.random.nextBoolean(CRASH_PROBABILITY_PER_CALL)
    ) {
      injector.countFault('appCrash');
      kill();
    }
    if (!isAlive) {
      await new Promise(() => {});
    }
  }

  function addCrashPoints<Arguments extends unknown[], Result>(
    call: (...values: Arguments) => Promise<Result>,
  ) {
    return async (...values: Arguments) => {
      await evaluateCrashPoint();
      try {
        return await call(...values);
      } finally {
        await evaluateCrashPoint();
      }
    };
  }

  function wrapAdapter<Adapter extends object>(adapter: Adapter): Adapter {
    return {
      ...adapter,
      ...Object.fromEntries(
        Object.entries(adapter).map(([name, call]) => [
          name,
          addCrashPoints(call),
        ]),
      ),
    };
  }

  function releaseOnExit(release: Unsubscribe): Unsubscribe {
    if (isAlive) {
      resources.add(release);
    } else {
      release();
    }
    return release;
  }

  const clock: Clock = {
    getTime: systemClock.getTime,
    startTimer: (callback, delayMs) =>
      releaseOnExit(
        systemClock.startTimer(
          callback,
          delayMs > LONGEST_BACKOFF_MS
            ? delayMs
            : Math.min(delayMs / TIMER_SPEED_FACTOR, MAX_TIMER_DELAY_MS),
        ),
      ),
  };

  const platform: CorePlatform = {
    ...device,
    clock,
    database: wrapAdapter(device.database),
    files: wrapAdapter(device.files),
    secureStorage: wrapAdapter(device.secureStorage),
    location: {...device.location, watchPosition: () => () => {}},
    network: {
      httpAdapter: addCrashPoints(device.network.httpAdapter),
      openSocket(url, listener) {
        const socket = device.network.openSocket(url, listener);
        releaseOnExit(socket.close);
        return socket;
      },
      subscribeToConnectivity: listener =>
        releaseOnExit(device.network.subscribeToConnectivity(listener)),
    },
  };

  return {platform, exited, kill, isAlive: () => isAlive};
}
