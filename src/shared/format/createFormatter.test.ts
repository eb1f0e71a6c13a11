import {createFormatter, formatDuration} from './createFormatter';

function buildFormatter({
  language = 'en',
  countryCode = 'US',
  is24Hour = false,
  isMetric = false,
} = {}) {
  return createFormatter(language, {
    getCountryCode: () => countryCode,
    uses24HourClock: () => is24Hour,
    usesMetricSystem: () => isMetric,
  });
}

const createLocalTime = (hours, minutes) =>
  new Date(2027, 0, 11, hours, minutes);

test.each([
  [0, '0:00'],
  [2, '0:02'],
  [64, '1:04'],
  [1510, '25:10'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [false, '3:05 PM'],
  [true, '15:05'],
])('formats a time with is24Hour %s as %s', (is24Hour, expected) => {
  expect(buildFormatter({is24Hour}).formatTime(createLocalTime(15, 5))).toBe(
    expected,
  );
});

test.each([
  [10, '9:30–10:30 AM'],
  [13, '9:30 AM–1:30 PM'],
])('formats a range that ends at hour %i as %s', (endHour, expected) => {
  expect(
    buildFormatter().formatTimeRange(
      createLocalTime(9, 30),
      createLocalTime(endHour, 30),
    ),
  ).toBe(expected);
});

test.each([
  ['en', 'Mon, Jan 11'],
  ['es', 'Lun. 11 ene'],
])('formats a local date in %s as %s', (language, expected) => {
  expect(buildFormatter({language}).formatDay('2027-01-11')).toBe(expected);
});

test('includes the UTC offset in a timestamp', () => {
  expect(buildFormatter().formatTimestamp(createLocalTime(9, 41))).toMatch(
    /^Jan 11, 2027, 9:41 AM \(UTC[+-]\d\d:\d\d\)$/,
  );
});

test.each([
  [644, {isMetric: true}, '640 m'],
  [998, {isMetric: true}, '1.0 km'],
  [12_400, {isMetric: true}, '12 km'],
  [1200, {isMetric: true, language: 'es', countryCode: 'ES'}, '1,2 km'],
  [1200, {isMetric: true, language: 'es', countryCode: 'MX'}, '1.2 km'],
  [100, {}, '330 ft'],
  [1200, {}, '0.7 mi'],
])('formats %i m with %j as %s', (meters, options, expected) => {
  expect(buildFormatter(options).formatDistance(meters)).toBe(
    expected.replace(' ', '\u00a0'),
  );
});
