import {computeDistanceMeters} from '@/shared/lib/computeDistanceMeters';
import type {
  Clock,
  Coordinates,
  PositionFix,
  Unsubscribe,
} from '@/shared/platform';

const PING_INTERVAL_MS = 60_000;
const PING_DISTANCE_METERS = 200;

interface PingScheduleOptions {
  clock: Clock;
  getRecentFix(): PositionFix | null;
  onPing(fix: PositionFix): void;
}

export type PingSchedule = ReturnType<typeof startPingSchedule>;

/** Calls `onPing` every 60 s or every 200 m, whichever comes first. */
export function startPingSchedule({
  clock,
  getRecentFix,
  onPing,
}: PingScheduleOptions) {
  let origin: Coordinates | null = getRecentFix();
  let dueTimeMs = 0;
  let cancelTimer: Unsubscribe | null = null;

  function restartInterval() {
    cancelTimer?.();
    dueTimeMs = clock.getTime().getTime() + PING_INTERVAL_MS;
    cancelTimer = clock.startTimer(sendPing, PING_INTERVAL_MS);
  }

  // Without a recent fix the ping stays due, and the next fix sends it.
  function sendPing() {
    const fix = getRecentFix();
    if (fix) {
      origin = fix;
      restartInterval();
      onPing(fix);
    }
  }

  restartInterval();
  return {
    /** Timers are unreliable with the screen off, so each fix checks the time as well. */
    handleFix(fix: PositionFix) {
      origin ??= fix;
      if (
        clock.getTime().getTime() >= dueTimeMs ||
        computeDistanceMeters(origin, fix) >= PING_DISTANCE_METERS
      ) {
        sendPing();
      }
    },
    stop: () => cancelTimer?.(),
  };
}
