import type {Device, Haptics} from '@/shared/platform';

type VibrationPattern = Parameters<Haptics['vibrate']>[0];

export interface FakeHaptics extends Haptics {
  /** Every pattern played so far, oldest first. */
  readonly patterns: VibrationPattern[];
}

export function createFakeHaptics(): FakeHaptics {
  const patterns: VibrationPattern[] = [];
  return {patterns, vibrate: pattern => void patterns.push(pattern)};
}

/** The country, clock and units all follow `languageTag`, such as `en-US` or `en-GB`. */
export function createFakeDevice(languageTag = 'en-US'): Device {
  const countryCode = new Intl.Locale(languageTag).maximize().region ?? 'US';
  const {hour12} = new Intl.DateTimeFormat(languageTag, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    appVersion: '1.0.0',
    buildNumber: '1',
    getLanguageTags: () => [languageTag],
    getCountryCode: () => countryCode,
    uses24HourClock: () => !hour12,
    usesMetricSystem: () => countryCode !== 'US',
  };
}
