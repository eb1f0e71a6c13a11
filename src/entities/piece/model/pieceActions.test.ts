import {listPieces} from '@/entities/work/model/selectors';
import {MAX_CODE_LENGTH} from '@/shared/api/limits';
import fc from 'fast-check';
import {
  buildPiece,
  buildSeat,
  buildStop,
  buildWorkState,
  runAction,
  TEST_TIME,
} from '../../../../dev/testing/builders';
import {addExtraPiece, assignSeat, scanPiece, undoScan} from './pieceActions';
import {countPieces} from './pieceCounts';

function buildPickupState(barcodes, stopOverrides = {}) {
  return buildWorkState({
    stops: [buildStop({kind: 'pickup', status: 'arrived', ...stopOverrides})],
    pieces: barcodes.map((barcode, index) =>
      buildPiece({id: `piece-${index}`, barcode}),
    ),
    package_seats: [buildSeat()],
  });
}

function scanCodes(initialState, rawCodes) {
  let state = initialState;
  const scans = rawCodes.map(rawCode => {
    const step = runAction(
      state,
      scanPiece('stop', {rawCode, method: 'typed'}),
    );
    state = step.state;
    return step.result.scan;
  });
  return {state, scans, results: scans.map(scan => scan?.result)};
}

const countStopPieces = state => countPieces(listPieces(state, 'stop'));

describe('scanPiece', () => {
  test('a UPC-A label is one piece at 12 and at 13 digits', () => {
    const {results} = scanCodes(buildPickupState(['036000291452']), [
      '0036000291452',
      '036000291452',
    ]);
    expect(results).toEqual(['accepted', 'duplicate']);
  });

  test('leading zeros matter outside a GS1 code', () => {
    const {results} = scanCodes(buildPickupState(['00123']), ['123']);
    expect(results).toEqual(['unknown']);
  });

  test('a GS1 read is accepted as the SSCC inside it', () => {
    const {results} = scanCodes(buildPickupState(['106141411234567897']), [
      ']C100106141411234567897',
    ]);
    expect(results).toEqual(['accepted']);
  });

  test('pieces that share a barcode are consumed one at a time', () => {
    const {results} = scanCodes(buildPickupState(['A', 'A']), ['A', 'A', 'A']);
    expect(results).toEqual(['accepted', 'accepted', 'duplicate']);
  });

  test('only the scan that completes the stop is the last piece', () => {
    const {scans} = scanCodes(buildPickupState(['A', 'B']), ['B', 'A']);
    expect(scans.map(scan => scan.isLastPiece)).toEqual([false, true]);
  });

  test('the event holds the normalized code, method, result and position', () => {
    const {result} = runAction(
      buildPickupState(['PKG-1']),
      scanPiece('stop', {rawCode: '\u0002pkg-1\r\n', method: 'camera'}),
      {position: {lat: 41.9, lng: -87.6}},
    );
    expect(result.operations).toMatchObject([
      {
        table: 'scan_event',
        payload: {
          code: 'PKG-1',
          method: 'camera',
          result: 'accepted',
          piece_id: 'piece-0',
          at: TEST_TIME,
          lat: 41.9,
          lng: -87.6,
        },
      },
    ]);
  });

  test('an unknown code names the open stop that lists it', () => {
    const state = buildWorkState({
      stops: [
        buildStop(),
        buildStop({id: 'closed', seq: 2, status: 'completed'}),
        buildStop({id: 'open', seq: 3}),
      ],
      pieces: [
        buildPiece({id: 'first', stop_id: 'closed'}),
        buildPiece({id: 'second', stop_id: 'open'}),
      ],
    });
    expect(scanCodes(state, ['pkg-1']).scans).toMatchObject([
      {result: 'unknown', otherStop: {id: 'open'}},
    ]);
  });

  test.each([
    ['a held stop', 'held', 'A'],
    ['a closed stop', 'partial', 'A'],
    ['a blank code', 'arrived', ' \r\n'],
    ['a code past the limit', 'arrived', 'A'.repeat(MAX_CODE_LENGTH + 1)],
  ])('writes nothing for %s', (_name, status, rawCode) => {
    const {result} = runAction(
      buildPickupState(['A'], {status}),
      scanPiece('stop', {rawCode, method: 'typed'}),
    );
    expect(result).toEqual({operations: [], scan: null});
  });

  test('any scan sequence counts each barcode at most as often as it is expected', () => {
    const codeList = fc.array(fc.constantFrom('A', 'B', 'C', 'D'));
    const countCode = (codes, code) =>
      codes.filter(other => other === code).length;
    fc.assert(
      fc.property(codeList, codeList, (barcodes, rawCodes) => {
        const {state} = scanCodes(buildPickupState(barcodes), rawCodes);
        const expectedCount = [...new Set(barcodes)].reduce(
          (sum, code) =>
            sum +
            Math.min(countCode(barcodes, code), countCode(rawCodes, code)),
          0,
        );
        expect(countStopPieces(state).scannedCount).toBe(expectedCount);
      }),
      {seed: 1},
    );
  });
});

describe('addExtraPiece', () => {
  const addExtra = (state, note = 'Added at the dock') =>
    runAction(state, addExtraPiece('stop', ' x-9 ', note)).state;

  test('an extra never offsets a shortage', () => {
    expect(countStopPieces(addExtra(buildPickupState(['A'])))).toEqual({
      expectedCount: 1,
      scannedCount: 0,
      missingCount: 1,
      extraCount: 1,
    });
  });

  test('a blank note adds nothing', () => {
    expect(
      countStopPieces(addExtra(buildPickupState([]), '  ')).extraCount,
    ).toBe(0);
  });

  test('a double tap adds one piece', () => {
    expect(
      countStopPieces(addExtra(addExtra(buildPickupState([])))).extraCount,
    ).toBe(1);
  });

  test('scanning an extra again is a duplicate', () => {
    expect(scanCodes(addExtra(buildPickupState([])), ['X-9']).results).toEqual([
      'duplicate',
    ]);
  });

  test('undo removes an extra', () => {
    const state = addExtra(buildPickupState([]));
    const [extra] = listPieces(state, 'stop');
    expect(runAction(state, undoScan(extra.id)).state.pieces.size).toBe(0);
  });
});

describe('undoScan', () => {
  test('an undone piece can be scanned again', () => {
    const scanned = scanCodes(buildPickupState(['A']), ['A']).state;
    const undone = runAction(scanned, undoScan('piece-0')).state;
    expect(scanCodes(undone, ['A']).results).toEqual(['accepted']);
  });

  test('a double tap records one undo', () => {
    const scanned = scanCodes(buildPickupState(['A']), ['A']).state;
    const first = runAction(scanned, undoScan('piece-0'));
    const second = runAction(first.state, undoScan('piece-0'));
    expect([
      ...first.result.operations,
      ...second.result.operations,
    ]).toMatchObject([{payload: {result: 'undone', piece_id: 'piece-0'}}]);
  });
});

describe('assignSeat', () => {
  test('seats several pieces at once, past the capacity', () => {
    const initialState = buildPickupState(
      Array(buildSeat().capacity + 1).fill('A'),
    );
    const {state} = runAction(
      initialState,
      assignSeat([...initialState.pieces.keys()], 'seat'),
    );
    expect(
      new Set(listPieces(state, 'stop').map(piece => piece.seat_id)),
    ).toEqual(new Set(['seat']));
  });

  test('writes nothing for a seat outside the vehicle', () => {
    const {result} = runAction(
      buildPickupState(['A']),
      assignSeat(['piece-0'], 'other-seat'),
    );
    expect(result.operations).toEqual([]);
  });
});
