import {findReceipt} from '@/entities/work/model/selectors';
import {
  buildDocument,
  buildPiece,
  buildSeat,
  buildStop,
  buildWorkState,
  runAction,
  TEST_TIME,
} from '../../../../dev/testing/builders';
import {closeStop} from './closeStop';

const REFUSAL = {status: 'refused', reason: ' Damaged '};
const scannedPiece = buildPiece({scanned_at: TEST_TIME, seat_id: 'seat'});
const missingPiece = buildPiece({id: 'missing', barcode: 'PKG-2'});
const extraPiece = buildPiece({
  id: 'extra',
  barcode: 'X-9',
  description: '',
  expected: false,
  scanned_at: TEST_TIME,
  extra_note: 'Added at the dock',
});

function buildArrivedState(overrides = {}) {
  return buildWorkState({
    stops: [buildStop({status: 'arrived'})],
    pieces: [scannedPiece],
    package_seats: [buildSeat()],
    paperwork_docs: [buildDocument()],
    ...overrides,
  });
}

const closeAndFindReceipt = (state, outcome) =>
  findReceipt(runAction(state, closeStop('stop', outcome)).state, 'stop');

test.each([
  [
    'pieces_missing',
    {pieces: [missingPiece, extraPiece]},
    {status: 'completed'},
  ],
  ['paperwork_missing', {paperwork_docs: []}, {status: 'completed'}],
  ['reason_required', {}, {status: 'refused', reason: ' no '}],
  ['stop_held', {stops: [buildStop({status: 'held'})]}, REFUSAL],
  ['removed', {stops: []}, {status: 'partial'}],
])('reports %s and writes nothing', (errorCode, overrides, outcome) => {
  const {result} = runAction(
    buildArrivedState(overrides),
    closeStop('stop', outcome),
  );
  expect(result).toEqual({operations: [], errorCode});
});

test('a draft counts as the document that Completed needs', () => {
  const {state} = runAction(
    buildArrivedState({
      paperwork_docs: [buildDocument({upload_state: 'local'})],
    }),
    closeStop('stop', {status: 'completed'}),
  );
  expect(state.stops.get('stop').status).toBe('completed');
});

test('a double tap writes one close', () => {
  const action = closeStop('stop', {status: 'completed'});
  const {state} = runAction(buildArrivedState(), action);
  expect(runAction(state, action).result).toEqual({
    operations: [],
    errorCode: 'already_closed',
  });
});

test('a partial receipt lists confirmed, short and extra pieces with seats and notes', () => {
  const receipt = closeAndFindReceipt(
    buildArrivedState({pieces: [scannedPiece, missingPiece, extraPiece]}),
    {status: 'partial'},
  );
  expect(receipt).toMatchObject({
    pieces_expected: 2,
    pieces_confirmed: 1,
    lines: [
      {
        code: 'PKG-1',
        description: 'Carton',
        status: 'confirmed',
        seat_label: 'L2-Front',
        quantity: 1,
      },
      {code: 'PKG-2', status: 'short', seat_label: null},
      {code: 'X-9', status: 'extra', note: 'Added at the dock'},
    ],
  });
});

test.each([
  ['delivery', 'returned'],
  ['pickup', 'not_collected'],
])('a refused %s confirms nothing and marks every piece %s', (kind, status) => {
  const state = buildArrivedState({
    stops: [buildStop({kind})],
    pieces: [scannedPiece, missingPiece, extraPiece],
  });
  expect(closeAndFindReceipt(state, REFUSAL)).toMatchObject({
    pieces_confirmed: 0,
    lines: [{status}, {status}, {status}],
  });
});

test('a refused delivery does not report a piece that was never picked up as returned', () => {
  const state = buildArrivedState({
    stops: [
      buildStop({linked_pickup_stop_id: 'pickup'}),
      buildStop({id: 'pickup', kind: 'pickup', status: 'partial'}),
    ],
    pieces: [missingPiece],
  });
  expect(closeAndFindReceipt(state, REFUSAL).lines).toMatchObject([
    {status: 'short'},
  ]);
});

test('a refusal stores the trimmed reason and keeps the scans', () => {
  const {state} = runAction(buildArrivedState(), closeStop('stop', REFUSAL));
  expect(state.stops.get('stop').refusal_reason).toBe('Damaged');
  expect(state.pieces.get('piece').scanned_at).toBe(TEST_TIME);
});

test('a piece that is neither expected nor scanned is not on the receipt', () => {
  const arrivedState = buildArrivedState({
    pieces: [{...extraPiece, scanned_at: null}],
  });

  const {state} = runAction(
    arrivedState,
    closeStop('stop', {status: 'completed'}),
  );

  expect(findReceipt(state, 'stop').lines).toEqual([]);
});
