import type {Stop} from '@/shared/api/types';
import {formatLocalDate, useFormatter} from '@/shared/format';
import {useTranslation} from '@/shared/i18n';
import {useClockValue} from '@/shared/lib/useClockValue';
import {useToday} from '@/shared/lib/useToday';
import {getWindowTiming, type WindowTiming} from '../model/windowTiming';

/** "9:30–10:30 AM", preceded by the day unless the window touches today. Null without a window. */
export function useWindowText({
  window_start: start,
  window_end: end,
}: Stop): string | null {
  const {t} = useTranslation('stop');
  const {formatDay, formatTime, formatTimeRange} = useFormatter();
  const today = useToday();

  const firstBound = start ?? end;
  if (firstBound === null) {
    return null;
  }
  const times =
    start && end
      ? formatTimeRange(start, end)
      : t(start ? 'window.from' : 'window.until', {
          time: formatTime(firstBound),
        });
  const touchesToday = [start, end].some(
    bound => bound && formatLocalDate(bound) === today,
  );
  return touchesToday ? times : `${formatDay(firstBound)}, ${times}`;
}

interface WindowCountdown {
  /** "Window closes in 49 min" */
  message: string;
  /** Set when the window is closing or was missed. */
  warningTone: 'warning' | 'danger' | null;
}

const WARNING_TONES = {
  upcoming: null,
  open: null,
  closing: 'warning',
  missed: 'danger',
} as const;

function useCountdown(
  getTiming: (now: Date) => WindowTiming | null,
): WindowCountdown | null {
  const {t} = useTranslation('stop');
  const phase = useClockValue(now => getTiming(now)?.phase ?? null);
  const totalMinutes = useClockValue(now => getTiming(now)?.minutes ?? 0);
  if (phase === null) {
    return null;
  }
  const hours = Math.floor(totalMinutes / 60);
  const duration = t(hours > 0 ? 'window.hours' : 'window.minutes', {
    hours,
    minutes: totalMinutes % 60,
  });
  return {
    message: t(`window.${phase}`, {duration}),
    warningTone: WARNING_TONES[phase],
  };
}

/** Re-renders the caller once a minute while a deadline remains. */
export function useWindowCountdown(stop: Stop): WindowCountdown | null {
  return useCountdown(now => getWindowTiming(stop, now));
}

/** Null, and causes no render, until the window is closing or was missed. */
export function useWindowWarning(stop: Stop): WindowCountdown | null {
  return useCountdown(now => {
    const timing = getWindowTiming(stop, now);
    return timing && WARNING_TONES[timing.phase] ? timing : null;
  });
}
