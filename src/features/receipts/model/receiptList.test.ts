import {
  buildPackingOrder,
  buildReceiptInsert,
  buildStop,
  buildWorkOrder,
  buildWorkState,
} from '../../../../dev/testing/builders';
import {buildReceiptList} from './receiptList';

const buildReceipt = (sourceId, localTime) => ({
  ...buildReceiptInsert({id: `receipt-${sourceId}`}),
  source_type: sourceId === 'packing-order' ? 'packing_order' : 'stop',
  source_id: sourceId,
  created_at: new Date(localTime).toISOString(),
});

function listLabels(receipts) {
  const state = buildWorkState({
    work_orders: [
      buildWorkOrder(),
      buildWorkOrder({id: 'other', number: 'WO-2'}),
    ],
    stops: [
      buildStop({id: 'a'}),
      buildStop({id: 'b'}),
      buildStop({id: 'c', work_order_id: 'other'}),
    ],
    packing_orders: [buildPackingOrder()],
    piece_receipts: receipts,
  });
  return buildReceiptList(state, '2027-01-11').map(item =>
    item.type === 'section' ? item.workOrderNumber : item.receipt.source_id,
  );
}

test('receipts are grouped by work order, newest first, with packing orders last', () => {
  expect(
    listLabels([
      buildReceipt('a', '2027-01-11T08:00'),
      buildReceipt('c', '2027-01-11T09:00'),
      buildReceipt('b', '2027-01-11T10:00'),
      buildReceipt('packing-order', '2027-01-11T11:00'),
    ]),
  ).toEqual(['WO-1', 'b', 'a', 'WO-2', 'c', null, 'packing-order']);
});

test('only receipts of the local date are listed', () => {
  expect(
    listLabels([
      buildReceipt('a', '2027-01-10T23:59'),
      buildReceipt('b', '2027-01-11T23:59'),
    ]),
  ).toEqual(['WO-1', 'b']);
});
