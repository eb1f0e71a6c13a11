import {buildStop} from '../../../../dev/testing/builders';
import {getPressedStop, groupStopsByPosition} from './stopGroups';

const DEPOT = {lat: 41.8, lng: -87.6};
const groups = groupStopsByPosition([
  buildStop({id: 'closed', status: 'completed', ...DEPOT}),
  buildStop({id: 'equator', lat: 0, lng: 32.5}),
  buildStop({id: 'unplotted'}),
  buildStop({id: 'open', ...DEPOT}),
]);

test('groups the stops that have the same coordinates', () => {
  expect(groups.map(({stops}) => stops.map(({id}) => id))).toEqual([
    ['closed', 'open'],
    ['equator'],
  ]);
});

test.each([
  ['equator', 'open'],
  ['open', 'closed'],
  ['closed', 'open'],
])(
  'with %s selected, a press on the depot selects %s',
  (selectedId, expectedId) => {
    expect(getPressedStop(groups[0], selectedId).id).toBe(expectedId);
  },
);
