import {
  buildPiece,
  buildSeat,
  buildStop,
  buildWorkState,
  TEST_TIME,
} from '../../../../dev/testing/builders';
import {listSeatOccupancy} from './seats';
import {listStopPieces} from './stopPieces';

const buildCollectedPiece = (overrides = {}) =>
  buildPiece({
    id: 'collected',
    stop_id: 'pickup',
    scanned_at: TEST_TIME,
    seat_id: 'seat',
    ...overrides,
  });

function buildLinkedState({
  pickupStatus = 'completed',
  deliveryStatus = 'pending',
  pieces = [buildCollectedPiece(), buildPiece()],
} = {}) {
  return buildWorkState({
    stops: [
      buildStop({id: 'pickup', kind: 'pickup', status: pickupStatus}),
      buildStop({
        seq: 2,
        linked_pickup_stop_id: 'pickup',
        status: deliveryStatus,
      }),
    ],
    pieces,
    package_seats: [buildSeat(), buildSeat({id: 'rear', label: 'R1-Rear'})],
  });
}

const listDeliveryPieces = state =>
  listStopPieces(state, state.stops.get('stop'));
const listPieceCounts = state =>
  listSeatOccupancy(state).map(({pieceCount}) => pieceCount);

describe('listStopPieces', () => {
  test('a delivery piece inherits the seat of the pickup piece with its barcode', () => {
    const state = buildLinkedState({
      pieces: [buildCollectedPiece(), buildPiece({barcode: ' pkg-1'})],
    });
    expect(listDeliveryPieces(state)).toMatchObject([
      {seat: {label: 'L2-Front'}, isNotPickedUp: false},
    ]);
  });

  test('a seat chosen at the delivery replaces the inherited one', () => {
    const state = buildLinkedState({
      pieces: [buildCollectedPiece(), buildPiece({seat_id: 'rear'})],
    });
    expect(listDeliveryPieces(state)[0].seat.label).toBe('R1-Rear');
  });

  test('a seat of another vehicle is not inherited', () => {
    const state = buildLinkedState({
      pieces: [buildCollectedPiece({seat_id: 'other-vehicle'}), buildPiece()],
    });
    expect(listDeliveryPieces(state)[0].seat).toBeUndefined();
  });

  test('one collected unit covers one of two pieces that share its barcode', () => {
    const state = buildLinkedState({
      pickupStatus: 'partial',
      pieces: [buildCollectedPiece(), buildPiece(), buildPiece({id: 'second'})],
    });
    expect(
      listDeliveryPieces(state).map(({isNotPickedUp}) => isNotPickedUp),
    ).toEqual([false, true]);
  });

  test('no piece is marked not picked up while its pickup is open', () => {
    const state = buildLinkedState({
      pickupStatus: 'pending',
      deliveryStatus: 'held',
      pieces: [buildPiece()],
    });
    expect(listDeliveryPieces(state)[0].isNotPickedUp).toBe(false);
  });

  test("another driver's partial pickup marks the pieces that it left behind", () => {
    const state = buildWorkState({
      stops: [buildStop({linked_pickup_stop_id: 'foreign'})],
      pieces: [buildPiece(), buildPiece({id: 'second', barcode: 'PKG-2'})],
      linked_pickups: [
        {
          id: 'foreign',
          seq: 1,
          work_order_number: 'WO-2',
          status: 'partial',
          removed: false,
          collected_barcodes: ['PKG-2'],
        },
      ],
    });
    expect(
      listDeliveryPieces(state).map(({isNotPickedUp}) => isNotPickedUp),
    ).toEqual([true, false]);
  });
});

describe('listSeatOccupancy', () => {
  const scannedPieces = [
    buildCollectedPiece(),
    buildPiece({scanned_at: TEST_TIME}),
  ];

  test.each([
    ['counts a unit once between its pickup and delivery', {}, [1, 0]],
    [
      'counts a unit that has no delivery',
      {pieces: [buildCollectedPiece()]},
      [1, 0],
    ],
    [
      'frees the seat of a delivered piece',
      {deliveryStatus: 'completed', pieces: scannedPieces},
      [0, 0],
    ],
    [
      'frees the seat of a refused pickup',
      {pickupStatus: 'refused', deliveryStatus: 'held'},
      [0, 0],
    ],
    [
      'keeps the seat of a returned piece',
      {deliveryStatus: 'refused', pieces: scannedPieces},
      [1, 0],
    ],
    [
      'keeps the seat of a piece that a partial delivery left',
      {deliveryStatus: 'partial'},
      [1, 0],
    ],
    [
      'follows a piece that moved at its delivery',
      {pieces: [buildCollectedPiece(), buildPiece({seat_id: 'rear'})]},
      [0, 1],
    ],
  ])('%s', (_name, options, expectedCounts) => {
    expect(listPieceCounts(buildLinkedState(options))).toEqual(expectedCounts);
  });
});
