import dayjs from 'dayjs';
import type {Stop} from '@/shared/api/types';

const WINDOW_CLOSING_MINUTES = 30;

export interface WindowTiming {
  phase: 'upcoming' | 'open' | 'closing' | 'missed';
  /** Until the window opens (`upcoming`) or closes, or since it closed (`missed`). Rounded up. */
  minutes: number;
}

function countMinutes(from: string | Date, to: string | Date): number {
  return Math.ceil(dayjs(to).diff(from, 'minute', true));
}

/** Returns null when no deadline remains: the stop is closed, was reached in time, or has no window. */
export function getWindowTiming(stop: Stop, now: Date): WindowTiming | null {
  const {window_start: start, window_end: end, arrived_at: arrivedAt} = stop;
  if (stop.closed_at !== null) {
    return null;
  }
  if (end !== null && dayjs(arrivedAt ?? now).isAfter(end)) {
    return {phase: 'missed', minutes: countMinutes(end, arrivedAt ?? now)};
  }
  if (start !== null && dayjs(now).isBefore(start)) {
    return {phase: 'upcoming', minutes: countMinutes(now, start)};
  }
  if (end === null || arrivedAt !== null) {
    return null;
  }
  const minutes = countMinutes(now, end);
  return {
    phase: minutes <= WINDOW_CLOSING_MINUTES ? 'closing' : 'open',
    minutes,
  };
}
