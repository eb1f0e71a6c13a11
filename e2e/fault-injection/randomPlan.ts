import {
  buildDelivery,
  buildPackingOrder,
  buildPickup,
  buildWorkOrder,
  type DayPlanInput,
} from '../../dev/seed/plan';
import type {Random} from './random';

export function buildRandomPlan(random: Random): DayPlanInput {
  const stops = Array.from(
    {length: random.nextInteger(2, 4)},
    (_, pairIndex) => {
      const pieces = Array.from(
        {length: random.nextInteger(1, 3)},
        (_piece, index) => `PKG-${pairIndex}-${index}`,
      );
      const pickup = buildPickup({pieces});
      return [
        pickup,
        buildDelivery(random.nextBoolean(0.8) ? {pickup} : {pieces}),
      ];
    },
  );
  const lines = ['SKU-1', 'SKU-2'].map(sku => ({
    sku,
    quantity: random.nextInteger(1, 3),
  }));
  return {
    workOrders: [buildWorkOrder({stops: stops.flat()})],
    packingOrders: [buildPackingOrder({lines})],
  };
}
