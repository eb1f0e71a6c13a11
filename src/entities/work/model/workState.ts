import {enableMapSet, Immer} from 'immer';
import type {
  Driver,
  LinkedPickup,
  Manifest,
  Organization,
  PackageSeat,
  PackingLine,
  PackingOrder,
  PaperworkDoc,
  Piece,
  PieceReceipt,
  Snapshot,
  Stop,
  WorkOrder,
} from '@/shared/api/types';

type RowsById<Row> = ReadonlyMap<string, Row>;
type IdsByParent = ReadonlyMap<string, readonly string[]>;

export interface Account {
  organization: Organization;
  driver: Driver;
}

/** A driver's work, indexed. A row keeps its identity for as long as its content is unchanged. */
export interface WorkState extends Account {
  /** False until the first snapshot is stored on this phone. */
  hasSnapshot: boolean;
  revision: number;
  manifests: RowsById<Manifest>;
  workOrders: RowsById<WorkOrder>;
  stops: RowsById<Stop>;
  linkedPickups: RowsById<LinkedPickup>;
  pieces: RowsById<Piece>;
  seats: RowsById<PackageSeat>;
  packingOrders: RowsById<PackingOrder>;
  packingLines: RowsById<PackingLine>;
  /** Includes drafts and superseded documents. */
  documents: RowsById<PaperworkDoc>;
  receipts: RowsById<PieceReceipt>;
  /** In `seq` order. */
  stopIdsByWorkOrder: IdsByParent;
  deliveryIdsByPickup: IdsByParent;
  pieceIdsByStop: IdsByParent;
  lineIdsByPackingOrder: IdsByParent;
  documentIdsByTarget: IdsByParent;
  receiptIdsBySource: IdsByParent;
}

enableMapSet();

// Freezing would visit every row of a changed table on each scan.
export const {produce} = new Immer({autoFreeze: false});

export function getDocumentTargetId(document: PaperworkDoc): string {
  const targetId = document.stop_id ?? document.packing_order_id;
  if (targetId === null) {
    throw new Error(
      `Document ${document.id} has neither stop_id nor packing_order_id`,
    );
  }
  return targetId;
}

function indexById<Row extends {id: string}>(rows: Row[]): RowsById<Row> {
  return new Map(rows.map(row => [row.id, row]));
}

function groupIds<Row extends {id: string}>(
  rows: Iterable<Row>,
  getParentId: (row: Row) => string | null,
): IdsByParent {
  const idsByParent = new Map<string, string[]>();
  for (const row of rows) {
    const parentId = getParentId(row);
    if (parentId !== null) {
      const ids = idsByParent.get(parentId) ?? [];
      ids.push(row.id);
      idsByParent.set(parentId, ids);
    }
  }
  return idsByParent;
}

export function indexStops(stops: Iterable<Stop>) {
  const orderedStops = [...stops].sort((left, right) => left.seq - right.seq);
  return {
    stopIdsByWorkOrder: groupIds(orderedStops, stop => stop.work_order_id),
    deliveryIdsByPickup: groupIds(
      orderedStops,
      stop => stop.linked_pickup_stop_id,
    ),
  };
}

export function createWorkState(snapshot: Omit<Snapshot, 'date'>): WorkState {
  return {
    hasSnapshot: true,
    revision: snapshot.revision,
    organization: snapshot.organization,
    driver: snapshot.driver,
    manifests: indexById(snapshot.manifests),
    workOrders: indexById(snapshot.work_orders),
    stops: indexById(snapshot.stops),
    linkedPickups: indexById(snapshot.linked_pickups),
    pieces: indexById(snapshot.pieces),
    seats: indexById(snapshot.package_seats),
    packingOrders: indexById(snapshot.packing_orders),
    packingLines: indexById(snapshot.packing_lines),
    documents: indexById(snapshot.paperwork_docs),
    receipts: indexById(snapshot.piece_receipts),
    ...indexStops(snapshot.stops),
    pieceIdsByStop: groupIds(snapshot.pieces, piece => piece.stop_id),
    lineIdsByPackingOrder: groupIds(
      snapshot.packing_lines,
      line => line.packing_order_id,
    ),
    documentIdsByTarget: groupIds(snapshot.paperwork_docs, getDocumentTargetId),
    receiptIdsBySource: groupIds(
      snapshot.piece_receipts,
      receipt => receipt.source_id,
    ),
  };
}

export function createEmptyWorkState({
  organization,
  driver,
}: Account): WorkState {
  const state = createWorkState({
    revision: 0,
    organization,
    driver,
    manifests: [],
    work_orders: [],
    stops: [],
    linked_pickups: [],
    pieces: [],
    package_seats: [],
    packing_orders: [],
    packing_lines: [],
    paperwork_docs: [],
    piece_receipts: [],
  });
  return {...state, hasSnapshot: false};
}
