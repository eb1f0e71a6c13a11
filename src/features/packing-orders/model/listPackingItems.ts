import type {PackingOrder, PackingOrderStatus} from '@/shared/api/types';
import {formatLocalDate} from '@/shared/format/createFormatter';

// Orders in progress come first.
const STATUS_ORDER: PackingOrderStatus[] = [
  'packing',
  'received',
  'receiving',
  'assigned',
  'completed',
];

export interface PackingItem {
  order: PackingOrder;
  isFirstOfStatus: boolean;
}

/** Lists open orders and those completed on the local date `today`, grouped by status. */
export function listPackingItems(
  orders: Iterable<PackingOrder>,
  today: string,
): PackingItem[] {
  const visibleOrders = [...orders]
    .filter(
      ({completed_at}) =>
        completed_at === null || formatLocalDate(completed_at) === today,
    )
    .sort((left, right) =>
      left.number.localeCompare(right.number, undefined, {numeric: true}),
    );
  return STATUS_ORDER.flatMap(status =>
    visibleOrders
      .filter(order => order.status === status)
      .map((order, index) => ({order, isFirstOfStatus: index === 0})),
  );
}
