import {v4 as createUuid} from 'uuid';
import type {
  Action,
  ActionContext,
  ActionResult,
} from '@/entities/work/model/action';
import {isDraft} from '@/entities/work/model/selectors';
import {recordAction} from '@/entities/work/model/transitions';
import {createWorkState, type WorkState} from '@/entities/work/model/workState';
import type {
  PackageSeat,
  PackingLine,
  PackingOrder,
  PaperworkDoc,
  Piece,
  ReceiptInsert,
  Snapshot,
  Stop,
  WorkOrder,
} from '@/shared/api/types';

// The default ids link the rows: one manifest, work order and stop, and one packing order.

export const TEST_TIME = '2027-01-11T15:00:00.000Z';

export function buildWorkOrder(overrides: Partial<WorkOrder> = {}): WorkOrder {
  return {
    id: 'work-order',
    manifest_id: 'manifest',
    number: 'WO-1',
    kind: 'route',
    seq: 1,
    planned_minutes: 120,
    run_started_at: null,
    run_ended_at: null,
    status: 'pending',
    ...overrides,
  };
}

export function buildStop(overrides: Partial<Stop> = {}): Stop {
  return {
    id: 'stop',
    work_order_id: 'work-order',
    seq: 1,
    kind: 'delivery',
    linked_pickup_stop_id: null,
    name: 'Lakeview Pharmacy',
    address: '1840 Harbor Rd',
    contact_phone: null,
    note: null,
    lat: null,
    lng: null,
    window_start: null,
    window_end: null,
    status: 'pending',
    refusal_reason: null,
    arrived_at: null,
    closed_at: null,
    ...overrides,
  };
}

export function buildPiece(overrides: Partial<Piece> = {}): Piece {
  return {
    id: 'piece',
    stop_id: 'stop',
    barcode: 'PKG-1',
    description: 'Carton',
    expected: true,
    scanned_at: null,
    seat_id: null,
    extra_note: null,
    ...overrides,
  };
}

export function buildSeat(overrides: Partial<PackageSeat> = {}): PackageSeat {
  return {
    id: 'seat',
    vehicle_id: 'Van 214',
    label: 'L2-Front',
    capacity: 8,
    ...overrides,
  };
}

export function buildPackingOrder(
  overrides: Partial<PackingOrder> = {},
): PackingOrder {
  return {
    id: 'packing-order',
    number: 'PK-1',
    status: 'assigned',
    short_pack_reason: null,
    completed_at: null,
    ...overrides,
  };
}

export function buildPackingLine(
  overrides: Partial<PackingLine> = {},
): PackingLine {
  return {
    id: 'packing-line',
    packing_order_id: 'packing-order',
    sku: 'SKU-1',
    description: null,
    qty_expected: 2,
    qty_received: 0,
    qty_packed: 0,
    ...overrides,
  };
}

export function buildDocument(
  overrides: Partial<PaperworkDoc> = {},
): PaperworkDoc {
  return {
    id: 'document',
    stop_id: 'stop',
    packing_order_id: null,
    kind: 'pod',
    page_paths: ['page'],
    pdf_path: null,
    file_name: null,
    signer_name: null,
    signature_path: null,
    signature_box: null,
    signed_at: null,
    stamped: false,
    upload_state: 'uploaded',
    supersedes_id: null,
    created_at: TEST_TIME,
    ...overrides,
  };
}

export function buildReceiptInsert(
  overrides: Partial<ReceiptInsert> = {},
): ReceiptInsert {
  return {
    id: 'receipt',
    pieces_expected: 0,
    pieces_confirmed: 0,
    lines: [],
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  return {
    revision: 1,
    date: '2027-01-11',
    organization: {
      id: 'organization',
      code: 'NORTHLINE',
      name: 'Northline Freight',
      dispatch_phone: null,
    },
    driver: {id: 'driver', display_name: 'Test Driver', vehicle_id: 'Van 214'},
    manifests: [{id: 'manifest', date: '2027-01-11', status: 'open'}],
    work_orders: [buildWorkOrder()],
    stops: [buildStop()],
    pieces: [],
    linked_pickups: [],
    package_seats: [],
    packing_orders: [],
    packing_lines: [],
    paperwork_docs: [],
    piece_receipts: [],
    ...overrides,
  };
}

export function buildWorkState(overrides: Partial<Snapshot> = {}): WorkState {
  return createWorkState(buildSnapshot(overrides));
}

/** Runs `action` as the work store does, without SQLite. */
export function runAction<Result extends ActionResult>(
  work: WorkState,
  action: Action<Result>,
  context: Partial<ActionContext> = {},
) {
  const result = action(work, {
    time: TEST_TIME,
    position: null,
    createId: () => createUuid(),
    ...context,
  });
  const drafts = [...work.documents.values()].filter(isDraft);
  const {state} = recordAction(
    {work, serverState: work, entries: [], drafts},
    result,
    TEST_TIME,
  );
  return {result, state: state.work};
}
