import {
  buildPiece,
  buildStop,
  buildWorkState,
} from '../../../../dev/testing/builders';
import {countCollapsibleStops, findNextStop, searchStops} from './stopList';

const buildStops = statuses =>
  statuses.map((status, index) => buildStop({seq: index + 1, status}));

describe('findNextStop', () => {
  test.each([
    [['completed', 'held', 'pending', 'pending'], 3],
    [['pending', 'arrived'], 2],
    [['refused', 'held'], 2],
    [['completed', 'partial'], undefined],
  ])('selects from %j the stop %s', (statuses, expectedSeq) => {
    expect(findNextStop(buildStops(statuses))?.seq).toBe(expectedSeq);
  });

  test('selects the latest of several arrivals', () => {
    const stops = [
      buildStop({
        seq: 1,
        status: 'arrived',
        arrived_at: '2027-01-11T09:00:00Z',
      }),
      buildStop({
        seq: 2,
        status: 'arrived',
        arrived_at: '2027-01-11T10:00:00Z',
      }),
    ];

    expect(findNextStop(stops).seq).toBe(2);
  });
});

describe('countCollapsibleStops', () => {
  test.each([
    [10, ['pending'], 0],
    [40, ['pending', 'completed'], 39],
    [40, [], 0],
  ])(
    'with %i closed stops before %j collapses %i',
    (closedCount, statuses, expected) => {
      const stops = buildStops([
        ...Array(closedCount).fill('completed'),
        ...statuses,
      ]);

      expect(countCollapsibleStops(stops)).toBe(expected);
    },
  );
});

describe('searchStops', () => {
  const state = buildWorkState({
    stops: [
      buildStop({id: 'cafe', seq: 1, name: 'Café Peña', address: '22 Pine St'}),
      buildStop({id: 'unnamed', seq: 7, name: null, address: '9 Orchard Ln'}),
    ],
    pieces: [buildPiece({stop_id: 'cafe', barcode: 'NL-4471-9'})],
  });

  test.each([
    [' CAFE pena ', ['cafe']],
    ['pine, 22', ['cafe']],
    ['#7', ['unnamed']],
    ['nl-4471', ['cafe']],
    ['', ['cafe', 'unnamed']],
    ['pine orchard', []],
    ['.*', []],
  ])('finds for %j the stops %j', (query, expectedIds) => {
    expect(searchStops(state, 'work-order', query).map(({id}) => id)).toEqual(
      expectedIds,
    );
  });
});
