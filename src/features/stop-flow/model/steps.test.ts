import {
  buildDocument,
  buildPiece,
  buildSeat,
  buildStop,
  buildWorkState,
  TEST_TIME,
} from '../../../../dev/testing/builders';
import {
  getAdjacentStep,
  getLastAllowedStep,
  getResumeStep,
  resolveOutcome,
} from './steps';
import {getStopProgress} from './stopProgress';

const PICKUP = {kind: 'pickup'};
const HELD = {status: 'held'};
const PENDING = {status: 'pending', arrived_at: null};
const COMPLETED = {status: 'completed'};
const PARTIAL = {status: 'partial'};
const REFUSED = {status: 'refused', reason: 'Damaged'};
const missingPiece = buildPiece({id: 'missing'});
const unseatedPiece = buildPiece({id: 'unseated', scanned_at: TEST_TIME});
const seatedPiece = buildPiece({
  id: 'seated',
  scanned_at: TEST_TIME,
  seat_id: 'seat',
});

function buildProgress({
  stop = {},
  pieces = [seatedPiece],
  hasDocument = false,
  hasSeats = true,
}) {
  const state = buildWorkState({
    stops: [buildStop({status: 'arrived', arrived_at: TEST_TIME, ...stop})],
    pieces,
    package_seats: hasSeats ? [buildSeat()] : [],
    paperwork_docs: hasDocument ? [buildDocument()] : [],
  });
  return getStopProgress(state, state.stops.get('stop'));
}

test.each([
  ['a pending stop', 'arrive', {stop: PENDING}],
  ['a held stop with an arrival', 'arrive', {stop: HELD}],
  [
    'a delivery with a missing piece',
    'scan',
    {pieces: [seatedPiece, missingPiece]},
  ],
  ['a scanned, unseated delivery', 'seats', {pieces: [unseatedPiece]}],
  ['a scanned, seated delivery', 'paperwork', {}],
  [
    'a delivery in a vehicle without seats',
    'paperwork',
    {pieces: [unseatedPiece], hasSeats: false},
  ],
  [
    'a scanned pickup before any seating',
    'scan',
    {stop: PICKUP, pieces: [unseatedPiece]},
  ],
  [
    'a half-seated pickup',
    'seats',
    {stop: PICKUP, pieces: [seatedPiece, unseatedPiece]},
  ],
  [
    'a short stop with a document',
    'paperwork',
    {pieces: [missingPiece], hasDocument: true},
  ],
])('%s resumes on %s', (_name, expectedStep, options) => {
  expect(getResumeStep(buildProgress(options))).toBe(expectedStep);
});

test.each([
  ['a held stop, even with a refusal', 'arrive', {stop: HELD}, REFUSED],
  ['a pending stop', 'arrive', {stop: PENDING}, COMPLETED],
  ['a pending stop with a refusal', 'confirm', {stop: PENDING}, REFUSED],
  [
    'a pickup with an unseated piece',
    'seats',
    {stop: PICKUP, pieces: [unseatedPiece]},
    PARTIAL,
  ],
  [
    'a delivery with an unseated piece',
    'confirm',
    {pieces: [unseatedPiece]},
    PARTIAL,
  ],
  ['a stop without an outcome', 'outcome', {}, null],
])('%s goes no further than %s', (_name, expectedStep, options, outcome) => {
  expect(getLastAllowedStep(buildProgress(options), outcome)).toBe(
    expectedStep,
  );
});

test.each([
  [
    'preselects Completed when it is allowed',
    {hasDocument: true},
    null,
    COMPLETED,
  ],
  ['preselects nothing otherwise', {}, null, null],
  [
    'drops Completed after an undo',
    {pieces: [missingPiece], hasDocument: true},
    COMPLETED,
    null,
  ],
  [
    'replaces Partial once nothing is short',
    {hasDocument: true},
    PARTIAL,
    COMPLETED,
  ],
  ['never replaces a refusal', {hasDocument: true}, REFUSED, REFUSED],
])('resolveOutcome %s', (_name, options, selectedOutcome, expected) => {
  expect(resolveOutcome(buildProgress(options), selectedOutcome)).toEqual(
    expected,
  );
});

test('going back from Paperwork skips Seats when every piece has one', () => {
  expect(getAdjacentStep('paperwork', -1, buildProgress({}))).toBe('scan');
});
