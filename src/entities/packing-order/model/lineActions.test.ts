import fc from 'fast-check';
import {
  buildPackingLine,
  buildPackingOrder,
  buildWorkState,
  runAction,
} from '../../../../dev/testing/builders';
import {
  scanPackingUnit,
  setLineQuantity,
  stepLineQuantity,
} from './lineActions';
import {parseQuantity} from './quantities';

const LINE_ID = 'packing-line';

const buildOrderState = (...lines) =>
  buildWorkState({
    packing_orders: [buildPackingOrder()],
    packing_lines: lines.map(buildPackingLine),
  });

const createScan = (phase, rawCode = 'sku-1') =>
  scanPackingUnit('packing-order', phase, {rawCode, method: 'camera'});

function runActions(initialState, actions) {
  let state = initialState;
  const scanResults = actions.map(action => {
    const step = runAction(state, action);
    state = step.state;
    return step.result.scan?.result;
  });
  return {line: state.packingLines.get(LINE_ID), scanResults};
}

test('each scan receives one unit, and the scan after the last is a duplicate', () => {
  const {line, scanResults} = runActions(
    buildOrderState({qty_expected: 2}),
    Array(3).fill(createScan('receive')),
  );
  expect(scanResults).toEqual(['accepted', 'accepted', 'duplicate']);
  expect(line.qty_received).toBe(2);
});

test('scanning packs no more than was received', () => {
  const {scanResults} = runActions(
    buildOrderState({qty_expected: 2, qty_received: 1}),
    Array(2).fill(createScan('pack')),
  );
  expect(scanResults).toEqual(['accepted', 'duplicate']);
});

test('a SKU on two lines fills the second after the first', () => {
  const state = buildOrderState({id: 'full', qty_received: 2}, {});
  expect(runActions(state, [createScan('receive')]).line.qty_received).toBe(1);
});

test('a GS1 element string receives the GTIN inside it', () => {
  const {scanResults} = runActions(buildOrderState({sku: '09501101530003'}), [
    createScan('receive', ']C1010950110153000310LOT7\u001d21S1'),
  ]);
  expect(scanResults).toEqual(['accepted']);
});

test('an unknown code is recorded and changes no line', () => {
  const {result} = runAction(
    buildOrderState({}),
    createScan('receive', 'other'),
  );
  expect(result.operations).toMatchObject([
    {payload: {result: 'unknown', code: 'OTHER', packing_line: null}},
  ]);
});

test('stepping down recovers from an expected quantity that dispatch lowered', () => {
  const {line} = runActions(
    buildOrderState({qty_expected: 2, qty_received: 5, qty_packed: 5}),
    [stepLineQuantity(LINE_ID, 'pack', -1)],
  );
  expect(line).toMatchObject({qty_received: 2, qty_packed: 2});
});

test.each([
  [' 12 ', 12],
  ['007', 7],
  ['', NaN],
  ['1.5', NaN],
  ['1,000', NaN],
  ['-1', NaN],
  ['1e2', NaN],
])('parses the typed quantity %j as %p', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

test('no sequence of scans, steps and typed quantities breaks 0 <= packed <= received <= expected', () => {
  const phase = fc.constantFrom('receive', 'pack');
  const action = fc.oneof(
    phase.map(value => createScan(value)),
    fc
      .tuple(phase, fc.constantFrom(1, -1))
      .map(input => stepLineQuantity(LINE_ID, ...input)),
    fc
      .tuple(phase, fc.integer({min: -1, max: 5}))
      .map(input => setLineQuantity(LINE_ID, ...input)),
  );
  fc.assert(
    fc.property(fc.array(action, {maxLength: 20}), actions => {
      const {line} = runActions(buildOrderState({qty_expected: 3}), actions);
      const bounds = [0, line.qty_packed, line.qty_received, 3];
      expect([...bounds].sort()).toEqual(bounds);
    }),
    {seed: 1},
  );
});
