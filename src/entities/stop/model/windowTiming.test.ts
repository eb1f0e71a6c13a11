import {buildStop} from '../../../../dev/testing/builders';
import {getWindowTiming} from './windowTiming';

const createTimestamp = time => `2027-01-11T${time}Z`;

function getTimingAt(time, overrides = {}) {
  const stop = buildStop({
    window_start: createTimestamp('09:00:00'),
    window_end: createTimestamp('11:00:00'),
    ...overrides,
  });
  return getWindowTiming(stop, new Date(createTimestamp(time)));
}

test.each([
  ['08:45:00', 'upcoming', 15],
  ['10:29:59', 'open', 31],
  ['10:30:00', 'closing', 30],
  ['11:00:01', 'missed', 1],
])('at %s the window is %s, by %i minutes', (time, phase, minutes) => {
  expect(getTimingAt(time)).toEqual({phase, minutes});
});

test('has no deadline after an arrival in time', () => {
  expect(
    getTimingAt('12:00:00', {arrived_at: createTimestamp('10:55:00')}),
  ).toBeNull();
});

test('measures a missed window to the arrival', () => {
  expect(
    getTimingAt('12:00:00', {arrived_at: createTimestamp('11:10:00')}),
  ).toEqual({phase: 'missed', minutes: 10});
});

test('has no deadline at a closed stop', () => {
  expect(
    getTimingAt('12:00:00', {closed_at: createTimestamp('11:30:00')}),
  ).toBeNull();
});

test('has no deadline without a window end', () => {
  expect(getTimingAt('12:00:00', {window_end: null})).toBeNull();
});
