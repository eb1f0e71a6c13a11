import {buildStop} from '../../../../dev/testing/builders';
import {countStops} from './stopCounts';

test('counts only completed deliveries as delivered', () => {
  const stops = [
    buildStop({kind: 'pickup', status: 'completed'}),
    ...['completed', 'partial', 'refused', 'held', 'arrived'].map(status =>
      buildStop({kind: 'delivery', status}),
    ),
  ];

  expect(countStops(stops)).toEqual({
    total: 6,
    open: 2,
    completed: 2,
    partial: 1,
    refused: 1,
    delivered: 1,
  });
});
