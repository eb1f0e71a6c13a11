import type {Clock} from '@/shared/platform';

export interface FakeClock extends Clock {
  /** Moves the time forward and calls the timers that become due, in order. */
  advanceTime(durationMs: number): void;
}

export function createFakeClock(startTime = new Date()): FakeClock {
  let nowMs = startTime.getTime();
  const timers = new Set<{dueMs: number; callback(): void}>();
  const findNextTimer = (endMs: number) =>
    [...timers]
      .filter(timer => timer.dueMs <= endMs)
      .sort((left, right) => left.dueMs - right.dueMs)[0];

  return {
    getTime: () => new Date(nowMs),
    startTimer(callback, delayMs) {
      const timer = {dueMs: nowMs + delayMs, callback};
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTime(durationMs) {
      const endMs = nowMs + durationMs;
      for (let next = findNextTimer(endMs); next; next = findNextTimer(endMs)) {
        timers.delete(next);
        nowMs = Math.max(nowMs, next.dueMs);
        next.callback();
      }
      nowMs = endMs;
    },
  };
}
