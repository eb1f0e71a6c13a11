import {buildPackingOrder} from '../../../../dev/testing/builders';
import {listPackingItems} from './listPackingItems';

const listRows = (...orders) =>
  listPackingItems(orders.map(buildPackingOrder), '2027-01-11').map(
    ({order, isFirstOfStatus}) => [order.number, isFirstOfStatus],
  );

test('groups orders by status, work in hand first, in numeric order', () => {
  expect(
    listRows(
      {number: 'PK-10'},
      {number: 'PK-9'},
      {number: 'PK-11', status: 'packing'},
    ),
  ).toEqual([
    ['PK-11', true],
    ['PK-9', true],
    ['PK-10', false],
  ]);
});

test('hides an order that was completed before the local day', () => {
  const buildCompleted = (number, date) => ({
    number,
    status: 'completed',
    completed_at: date.toISOString(),
  });
  expect(
    listRows(
      buildCompleted('PK-1', new Date(2027, 0, 10, 23, 59)),
      buildCompleted('PK-2', new Date(2027, 0, 11, 0, 1)),
    ),
  ).toEqual([['PK-2', true]]);
});
