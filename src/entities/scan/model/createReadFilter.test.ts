import {createReadFilter, MIN_ABSENCE_MS} from './createReadFilter';

function filterReads(reports) {
  const isNewRead = createReadFilter();
  return reports
    .filter(([code, timeMs]) => isNewRead(code, timeMs))
    .map(([code]) => code);
}

const repeatReport = (code, count, intervalMs) =>
  Array.from({length: count}, (_, index) => [code, index * intervalMs]);

test('a burst for one label is one read, and does not delay the next label', () => {
  expect(
    filterReads([...repeatReport('PKG-1', 10, 10), ['PKG-2', 400]]),
  ).toEqual(['PKG-1', 'PKG-2']);
});

test('a label that stays in view for a minute is one read', () => {
  expect(filterReads(repeatReport('PKG-1', 200, 300))).toEqual(['PKG-1']);
});

test('two labels that alternate in view are one read each', () => {
  expect(
    filterReads([
      ['A', 0],
      ['B', 300],
      ['A', 600],
      ['B', 900],
    ]),
  ).toEqual(['A', 'B']);
});

test('a label that returns after leaving the view is read again', () => {
  expect(filterReads(repeatReport('A', 2, MIN_ABSENCE_MS))).toEqual(['A', 'A']);
});
