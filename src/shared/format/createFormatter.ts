import dayjs from 'dayjs';
import 'dayjs/locale/es';
import type {Language} from '@/shared/i18n';
import type {Device} from '@/shared/platform';

/** An RFC 3339 timestamp, a YYYY-MM-DD local date, or a `Date`. */
type DateInput = string | Date;

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const NO_BREAK_SPACE = '\u00a0';
// These regions write Spanish with a decimal point; the others use a comma.
const DECIMAL_POINT_REGIONS = 'US MX PR DO GT HN NI PA SV'.split(' ');

const DATE_PATTERNS = {
  en: {day: 'ddd, MMM D', full: 'MMM D, YYYY'},
  es: {day: 'ddd D MMM', full: 'D MMM YYYY'},
};

/** Formats `totalMinutes` as h:mm, without wrapping at 24 hours. */
export function formatDuration(totalMinutes: number): string {
  const minutes = String(totalMinutes % 60).padStart(2, '0');
  return `${Math.floor(totalMinutes / 60)}:${minutes}`;
}

/** Returns the YYYY-MM-DD date of `value` in the phone's time zone. */
export function formatLocalDate(value: DateInput): string {
  return dayjs(value).format('YYYY-MM-DD');
}

export type Formatter = ReturnType<typeof createFormatter>;

export function createFormatter(
  language: Language,
  device: Pick<
    Device,
    'getCountryCode' | 'uses24HourClock' | 'usesMetricSystem'
  >,
) {
  function formatPattern(value: DateInput, pattern: string): string {
    return dayjs(value).locale(language).format(pattern);
  }

  function formatTime(value: DateInput): string {
    return formatPattern(value, device.uses24HourClock() ? 'HH:mm' : 'h:mm A');
  }

  /** "9:30–10:30 AM": a day period that both ends share appears once. */
  function formatTimeRange(start: DateInput, end: DateInput): string {
    const omitsStartPeriod =
      !device.uses24HourClock() &&
      formatPattern(start, 'A') === formatPattern(end, 'A');
    const startText = omitsStartPeriod
      ? formatPattern(start, 'h:mm')
      : formatTime(start);
    return `${startText}–${formatTime(end)}`;
  }

  /** "Mon, Jan 11" */
  function formatDay(value: DateInput): string {
    const text = formatPattern(value, DATE_PATTERNS[language].day);
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  /** "Jan 11, 2027, 9:41 AM (UTC-06:00)" */
  function formatTimestamp(value: DateInput): string {
    const date = formatPattern(value, DATE_PATTERNS[language].full);
    return `${date}, ${formatTime(value)} (UTC${formatPattern(value, 'Z')})`;
  }

  function formatMeasure(value: number, unit: string): string {
    const usesComma =
      language === 'es' &&
      !DECIMAL_POINT_REGIONS.includes(device.getCountryCode());
    const digits = value.toFixed(value < 10 && value > 0 ? 1 : 0);
    return (
      (usesComma ? digits.replace('.', ',') : digits) + NO_BREAK_SPACE + unit
    );
  }

  function formatDistance(meters: number): string {
    const roundToTens = (value: number) => Math.round(value / 10) * 10;

    if (device.usesMetricSystem()) {
      return roundToTens(meters) < 1000
        ? formatMeasure(roundToTens(meters), 'm')
        : formatMeasure(meters / 1000, 'km');
    }
    return meters < METERS_PER_MILE / 10
      ? formatMeasure(roundToTens(meters / METERS_PER_FOOT), 'ft')
      : formatMeasure(meters / METERS_PER_MILE, 'mi');
  }

  return {
    formatTime,
    formatTimeRange,
    formatDay,
    formatTimestamp,
    formatDistance,
  };
}
