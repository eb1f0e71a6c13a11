import {findReceipt} from '@/entities/work/model/selectors';
import {
  buildPackingLine,
  buildPackingOrder,
  buildWorkState,
  runAction,
} from '../../../../dev/testing/builders';
import {completePackingOrder, finishReceiving} from './orderActions';

const ORDER_ID = 'packing-order';

const buildOrderState = packedCount =>
  buildWorkState({
    packing_orders: [buildPackingOrder({status: 'receiving'})],
    packing_lines: [
      buildPackingLine({
        qty_expected: 5,
        qty_received: packedCount,
        qty_packed: packedCount,
      }),
    ],
  });

test('receiving may end short', () => {
  const {state} = runAction(buildOrderState(0), finishReceiving(ORDER_ID));
  expect(state.packingOrders.get(ORDER_ID).status).toBe('received');
});

test.each([null, ' no '])(
  'a short order is not completed with the reason %j',
  reason => {
    const {result} = runAction(
      buildOrderState(3),
      completePackingOrder(ORDER_ID, reason),
    );
    expect(result).toEqual({operations: [], errorCode: 'reason_required'});
  },
);

test('a short-pack receipt splits a line into confirmed and short units', () => {
  const {state} = runAction(
    buildOrderState(3),
    completePackingOrder(ORDER_ID, 'Damaged'),
  );
  expect(findReceipt(state, ORDER_ID)).toMatchObject({
    pieces_expected: 5,
    pieces_confirmed: 3,
    lines: [
      {code: 'SKU-1', status: 'confirmed', quantity: 3},
      {code: 'SKU-1', status: 'short', quantity: 2},
    ],
  });
});

test('a fully packed order stores no short-pack reason', () => {
  const {state} = runAction(
    buildOrderState(5),
    completePackingOrder(ORDER_ID, 'Damaged'),
  );
  expect(state.packingOrders.get(ORDER_ID)).toMatchObject({
    status: 'completed',
    short_pack_reason: null,
  });
});

test('a double tap writes one completion', () => {
  const action = completePackingOrder(ORDER_ID, null);
  const {state} = runAction(buildOrderState(5), action);
  expect(runAction(state, action).result.operations).toEqual([]);
});
