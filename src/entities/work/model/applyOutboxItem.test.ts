import {
  buildDocument,
  buildPiece,
  buildStop,
  buildWorkState,
  TEST_TIME,
} from '../../../../dev/testing/builders';
import {
  buildArrival,
  buildClose,
  buildScan,
} from '../../../../dev/testing/operationBuilders';
import {createDocumentInsert} from './action';
import {applyOutboxItem, applyOutboxItems} from './applyOutboxItem';
import {listPieces} from './selectors';

const buildHeldState = () =>
  buildWorkState({
    stops: [
      buildStop({id: 'pickup', kind: 'pickup'}),
      buildStop({status: 'held', linked_pickup_stop_id: 'pickup'}),
    ],
  });

test('leaves its input unchanged', () => {
  const state = buildWorkState({pieces: [buildPiece()]});
  applyOutboxItems(state, [buildScan(), buildClose('completed')]);
  expect(state).toEqual(buildWorkState({pieces: [buildPiece()]}));
});

test('skips an item whose row is gone', () => {
  const state = buildWorkState({stops: []});
  expect(applyOutboxItem(state, buildClose('completed'))).toBe(state);
});

test('an arrival records the time and keeps a held stop held', () => {
  expect(
    applyOutboxItem(buildHeldState(), buildArrival()).stops.get('stop'),
  ).toMatchObject({status: 'held', arrived_at: TEST_TIME});
});

test.each([
  ['completed', 'pending'],
  ['partial', 'pending'],
  ['refused', 'held'],
] as const)('a %s pickup leaves its delivery %s', (outcome, expectedStatus) => {
  expect(
    applyOutboxItem(buildHeldState(), buildClose(outcome, 'pickup')).stops.get(
      'stop',
    )?.status,
  ).toBe(expectedStatus);
});

test('a closed stop keeps its outcome', () => {
  const state = applyOutboxItems(buildWorkState(), [
    buildClose('refused'),
    buildClose('completed'),
  ]);
  expect(state.stops.get('stop')?.status).toBe('refused');
});

test('a refusal leaves no proof of delivery and no unmarked PDF', () => {
  const state = buildWorkState({
    paperwork_docs: [buildDocument({pdf_path: 'pdf'})],
  });
  expect(
    applyOutboxItem(state, buildClose('refused')).documents.get('document'),
  ).toMatchObject({kind: 'other', pdf_path: null});
});

test('a refusal does not change the payload of an earlier document insert', () => {
  const insert = createDocumentInsert(buildDocument());
  applyOutboxItems(buildWorkState(), [insert, buildClose('refused')]);
  expect(insert.payload).toMatchObject({kind: 'pod'});
});

test('undoing an extra piece removes it', () => {
  const state = buildWorkState({
    pieces: [buildPiece({expected: false, scanned_at: TEST_TIME})],
  });
  expect(
    listPieces(applyOutboxItem(state, buildScan({result: 'undone'})), 'stop'),
  ).toEqual([]);
});

test('replaying items that the state already holds changes nothing', () => {
  const items = [
    buildArrival(),
    buildScan(),
    createDocumentInsert(buildDocument()),
    buildClose('completed'),
  ];
  const state = applyOutboxItems(
    buildWorkState({pieces: [buildPiece()]}),
    items,
  );
  expect(applyOutboxItems(state, items)).toEqual(state);
});
