import {formatLocalDate} from '@/shared/format/createFormatter';
import {CUSTOMERS} from './customers';
import {
  buildDayPlan,
  buildDelivery,
  buildPickup,
  buildWorkOrder,
  type DayPlan,
  type PlannedStop,
} from './plan';

const PIECES_PER_STOP = 3;
const PICKUP_INTERVAL = 10;
const GRID_SPACING_DEGREES = 0.003;
const SHIFT_MS = 9 * 60 * 60 * 1000;
const WINDOW_MS = 2 * 60 * 60 * 1000;

/** Builds one route of `stopCount` stops. Every tenth is a pickup that holds the next stop. */
export function buildLargeDay(stopCount: number, now = new Date()): DayPlan {
  const names = Object.values(CUSTOMERS).map(customer => customer.name);
  const columnCount = Math.ceil(Math.sqrt(stopCount / 3));
  const stops: PlannedStop[] = [];
  for (let index = 0; index < stopCount; index++) {
    const seq = index + 1;
    const windowStartMs = now.getTime() + (index / stopCount) * SHIFT_MS;
    const columns = {
      name: `${names[index % names.length]} ${seq}`,
      address: `${100 + index * 2} Commerce Ave, Chicago, IL`,
      lat: 41.8 + Math.floor(index / columnCount) * GRID_SPACING_DEGREES,
      lng: -87.75 + (index % columnCount) * GRID_SPACING_DEGREES,
      window_start: new Date(windowStartMs).toISOString(),
      window_end: new Date(windowStartMs + WINDOW_MS).toISOString(),
    };
    const pieces = Array.from(
      {length: PIECES_PER_STOP},
      (_, pieceIndex) => `BULK-${seq}-${pieceIndex + 1}`,
    );
    const previous = stops.at(-1);
    if (seq % PICKUP_INTERVAL === 0) {
      stops.push(buildPickup({...columns, pieces}));
    } else if (previous?.kind === 'pickup') {
      stops.push(buildDelivery({...columns, pickup: previous}));
    } else {
      stops.push(buildDelivery({...columns, pieces}));
    }
  }
  return buildDayPlan({
    date: formatLocalDate(now),
    workOrders: [
      buildWorkOrder({number: `WO-${stopCount}`, planned_minutes: 540, stops}),
    ],
  });
}
