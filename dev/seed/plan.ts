import {v4 as createUuid} from 'uuid';
import type {
  Manifest,
  PackingLine,
  PackingOrder,
  Piece,
  Stop,
  WorkOrder,
} from '@/shared/api/types';
import {formatLocalDate} from '@/shared/format/createFormatter';

// Builders for what dispatch plans. Each returns wire rows in their initial state.

export type PlannedStop = Omit<Stop, 'work_order_id' | 'seq'> & {
  pieces: Piece[];
};
export type PlannedWorkOrder = Omit<WorkOrder, 'manifest_id' | 'seq'> & {
  stops: PlannedStop[];
};
export type PlannedPackingOrder = PackingOrder & {lines: PackingLine[]};
export interface DayPlan {
  manifest: Manifest;
  workOrders: PlannedWorkOrder[];
  packingOrders: PlannedPackingOrder[];
}

/** A barcode alone, or with a description. */
type PieceInput = string | Pick<Piece, 'barcode' | 'description'>;
export type StopInput = Partial<
  Pick<
    Stop,
    | 'name'
    | 'address'
    | 'contact_phone'
    | 'note'
    | 'lat'
    | 'lng'
    | 'window_start'
    | 'window_end'
  >
> & {pieces?: PieceInput[]};

export function buildPickup({
  pieces = ['PKG-1'],
  ...columns
}: StopInput = {}): PlannedStop {
  const id = createUuid();
  return {
    id,
    kind: 'pickup',
    linked_pickup_stop_id: null,
    name: 'Corvid Supply',
    address: '77 Depot Ave, Chicago, IL',
    contact_phone: null,
    note: null,
    lat: 41.8781,
    lng: -87.6298,
    window_start: null,
    window_end: null,
    status: 'pending',
    refusal_reason: null,
    arrived_at: null,
    closed_at: null,
    ...columns,
    pieces: pieces.map(piece => ({
      id: createUuid(),
      stop_id: id,
      expected: true,
      scanned_at: null,
      seat_id: null,
      extra_note: null,
      ...(typeof piece === 'string'
        ? {barcode: piece, description: 'Carton'}
        : {barcode: piece.barcode, description: piece.description}),
    })),
  };
}

/** With `pickup`, the delivery is held for it and by default expects all of its pieces. */
export function buildDelivery({
  pickup,
  ...input
}: StopInput & {pickup?: PlannedStop} = {}): PlannedStop {
  return {
    ...buildPickup({
      name: 'Mercer Dental',
      address: '410 Mercer St, Chicago, IL',
      pieces: pickup?.pieces,
      ...input,
    }),
    kind: 'delivery',
    linked_pickup_stop_id: pickup?.id ?? null,
    status: pickup ? 'held' : 'pending',
  };
}

export type WorkOrderInput = Partial<
  Pick<PlannedWorkOrder, 'number' | 'kind' | 'planned_minutes' | 'stops'>
>;

export function buildWorkOrder(input: WorkOrderInput = {}): PlannedWorkOrder {
  return {
    id: createUuid(),
    number: 'WO-1001',
    kind: 'route',
    planned_minutes: 120,
    run_started_at: null,
    run_ended_at: null,
    status: 'pending',
    stops: [buildDelivery()],
    ...input,
  };
}

export function buildPackingOrder({
  number = 'PK-1001',
  lines,
}: {
  number?: string;
  lines: {sku: string; quantity: number; description?: string}[];
}): PlannedPackingOrder {
  const id = createUuid();
  return {
    id,
    number,
    status: 'assigned',
    short_pack_reason: null,
    completed_at: null,
    lines: lines.map(({sku, quantity, description = null}) => ({
      id: createUuid(),
      packing_order_id: id,
      sku,
      description,
      qty_expected: quantity,
      qty_received: 0,
      qty_packed: 0,
    })),
  };
}

export type DayPlanInput = Partial<Omit<DayPlan, 'manifest'>> & {date?: string};

export function buildDayPlan({
  date = formatLocalDate(new Date()),
  workOrders = [],
  packingOrders = [],
}: DayPlanInput): DayPlan {
  return {
    manifest: {id: createUuid(), date, status: 'open'},
    workOrders,
    packingOrders,
  };
}

function omitKey<Row extends object, Key extends keyof Row>(
  row: Row,
  key: Key,
) {
  const entries = Object.entries(row).filter(([name]) => name !== key);
  return Object.fromEntries(entries) as Omit<Row, Key>;
}

/** Flattens `plans` into a snapshot's row arrays. Each `seq` is the row's position, from 1. */
export function listPlanRows(plans: DayPlan[]) {
  const workOrders = plans.flatMap(plan => plan.workOrders);
  const packingOrders = plans.flatMap(plan => plan.packingOrders);
  return {
    manifests: plans.map(plan => plan.manifest),
    work_orders: plans.flatMap(plan =>
      plan.workOrders.map((order, index): WorkOrder => ({
        ...omitKey(order, 'stops'),
        manifest_id: plan.manifest.id,
        seq: index + 1,
      })),
    ),
    stops: workOrders.flatMap(order =>
      order.stops.map((stop, index): Stop => ({
        ...omitKey(stop, 'pieces'),
        work_order_id: order.id,
        seq: index + 1,
      })),
    ),
    pieces: workOrders.flatMap(order =>
      order.stops.flatMap(stop => stop.pieces),
    ),
    packing_orders: packingOrders.map(order => omitKey(order, 'lines')),
    packing_lines: packingOrders.flatMap(order => order.lines),
  };
}
