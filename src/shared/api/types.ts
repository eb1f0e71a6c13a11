// Wire types. `Timestamp` is RFC 3339, `date` is YYYY-MM-DD, and every id is a UUID.
type Timestamp = string;

export interface ErrorBody {
  error_code: string;
  message: string;
  disabled?: boolean;
}
export interface LoginRequest {
  organization_code: string;
  username: string;
  password: string;
}
export interface TokenPair {
  access_token: string;
  refresh_token: string;
}
export interface LoginResponse extends TokenPair {
  driver: Driver;
  organization: Organization;
}

export interface Organization {
  id: string;
  code: string;
  name: string;
  dispatch_phone: string | null;
}
export interface Driver {
  id: string;
  display_name: string;
  vehicle_id: string | null;
}
export interface Manifest {
  id: string;
  date: string;
  status: 'open' | 'closed';
}

export type WorkOrderKind = 'route' | 'line_haul';
export type WorkOrderStatus = 'pending' | 'in_progress' | 'completed';
export interface WorkOrder {
  id: string;
  manifest_id: string;
  number: string;
  kind: WorkOrderKind;
  seq: number;
  planned_minutes: number;
  run_started_at: Timestamp | null;
  run_ended_at: Timestamp | null;
  status: WorkOrderStatus;
}

export type StopKind = 'pickup' | 'delivery';
export type StopStatus =
  'pending' | 'held' | 'arrived' | 'completed' | 'partial' | 'refused';
export interface Stop {
  id: string;
  work_order_id: string;
  seq: number;
  kind: StopKind;
  linked_pickup_stop_id: string | null;
  name: string | null;
  address: string;
  contact_phone: string | null;
  note: string | null;
  lat: number | null;
  lng: number | null;
  window_start: Timestamp | null;
  window_end: Timestamp | null;
  status: StopStatus;
  refusal_reason: string | null;
  arrived_at: Timestamp | null;
  closed_at: Timestamp | null;
}

/** A pickup that a stop of the snapshot links to and that is itself outside the snapshot. */
export interface LinkedPickup {
  id: string;
  seq: number;
  work_order_number: string;
  status: StopStatus;
  removed: boolean;
  collected_barcodes: string[];
}

export interface Piece {
  id: string;
  stop_id: string;
  barcode: string;
  description: string;
  expected: boolean;
  scanned_at: Timestamp | null;
  seat_id: string | null;
  extra_note: string | null;
}
export interface PackageSeat {
  id: string;
  vehicle_id: string;
  label: string;
  capacity: number;
}

export type PackingOrderStatus =
  'assigned' | 'receiving' | 'received' | 'packing' | 'completed';
export interface PackingOrder {
  id: string;
  number: string;
  status: PackingOrderStatus;
  short_pack_reason: string | null;
  completed_at: Timestamp | null;
}
export interface PackingLine {
  id: string;
  packing_order_id: string;
  sku: string;
  description: string | null;
  qty_expected: number;
  qty_received: number;
  qty_packed: number;
}

export type TargetType = 'stop' | 'packing_order';
export type PaperworkKind = 'pod' | 'bol' | 'receipt' | 'other';
export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';
export interface SignatureBox {
  page: number;
  x: number;
  y: number;
  w: number;
  h: number;
}
export interface PaperworkDoc {
  id: string;
  stop_id: string | null;
  packing_order_id: string | null;
  kind: PaperworkKind;
  page_paths: string[];
  pdf_path: string | null;
  file_name: string | null;
  signer_name: string | null;
  signature_path: string | null;
  signature_box: SignatureBox | null;
  signed_at: Timestamp | null;
  stamped: boolean;
  upload_state: UploadState;
  /** The document that this one replaces. The replaced document stays on record. */
  supersedes_id: string | null;
  created_at: Timestamp;
}

export type ReceiptLineStatus =
  'confirmed' | 'short' | 'returned' | 'not_collected' | 'extra';
export interface ReceiptLine {
  code: string;
  description: string;
  seat_label: string | null;
  status: ReceiptLineStatus;
  quantity: number;
  note: string | null;
}
export interface ReceiptInsert {
  id: string;
  pieces_expected: number;
  pieces_confirmed: number;
  lines: ReceiptLine[];
}
export interface PieceReceipt extends ReceiptInsert {
  source_type: TargetType;
  source_id: string;
  pdf_path: string | null;
  file_name: string | null;
  created_at: Timestamp;
}

export interface Snapshot {
  revision: number;
  date: string;
  organization: Organization;
  driver: Driver;
  manifests: Manifest[];
  work_orders: WorkOrder[];
  stops: Stop[];
  pieces: Piece[];
  linked_pickups: LinkedPickup[];
  package_seats: PackageSeat[];
  packing_orders: PackingOrder[];
  packing_lines: PackingLine[];
  paperwork_docs: PaperworkDoc[];
  piece_receipts: PieceReceipt[];
}

/** `in_progress` starts or resumes a run: the first `run_started_at` is kept and `run_ended_at` is cleared. */
export type WorkOrderUpdate =
  | {
      id: string;
      status: 'in_progress';
      run_started_at: Timestamp;
      run_start_lat: number | null;
      run_start_lng: number | null;
    }
  | {
      id: string;
      status: 'completed';
      run_ended_at: Timestamp;
      run_end_lat: number | null;
      run_end_lng: number | null;
    };

export type StopUpdate =
  | {
      id: string;
      status: 'arrived';
      arrived_at: Timestamp;
      arrival_lat: number | null;
      arrival_lng: number | null;
    }
  | {
      id: string;
      status: 'completed';
      closed_at: Timestamp;
      receipt: ReceiptInsert;
    }
  | {
      id: string;
      status: 'partial';
      closed_at: Timestamp;
      receipt: ReceiptInsert;
    }
  | {
      id: string;
      status: 'refused';
      closed_at: Timestamp;
      refusal_reason: string;
      receipt: ReceiptInsert;
    };

export type ScanMethod = 'camera' | 'typed';
export type ScanResult = 'accepted' | 'duplicate' | 'unknown' | 'undone';
export interface ScanEventInsert {
  id: string;
  target_type: TargetType;
  target_id: string;
  code: string;
  method: ScanMethod;
  result: ScanResult;
  at: Timestamp;
  lat: number | null;
  lng: number | null;
  /** Required for an `accepted` or `undone` scan at a stop. */
  piece_id?: string | null;
  /** Required for an `accepted` scan of a packing order. */
  packing_line?: PackingLineUpdate | null;
}

/** An extra piece. */
export interface PieceInsert {
  id: string;
  stop_id: string;
  barcode: string;
  extra_note: string;
  scanned_at: Timestamp;
}
export interface PieceUpdate {
  id: string;
  seat_id: string | null;
}
export interface PackingLineUpdate {
  id: string;
  qty_received: number;
  qty_packed: number;
}
export type PackingOrderUpdate =
  | {id: string; status: 'received'}
  | {
      id: string;
      status: 'completed';
      completed_at: Timestamp;
      short_pack_reason: string | null;
      receipt: ReceiptInsert;
    };
export interface PaperworkDocUpdate {
  id: string;
  pdf_path: string;
  file_name: string;
}
export interface PieceReceiptUpdate {
  id: string;
  pdf_path: string;
  file_name: string;
}

export type OutboxOperation =
  | {table: 'work_order'; op: 'update'; payload: WorkOrderUpdate}
  | {table: 'stop'; op: 'update'; payload: StopUpdate}
  | {table: 'scan_event'; op: 'insert'; payload: ScanEventInsert}
  | {table: 'piece'; op: 'insert'; payload: PieceInsert}
  | {table: 'piece'; op: 'update'; payload: PieceUpdate}
  | {table: 'packing_order'; op: 'update'; payload: PackingOrderUpdate}
  | {table: 'packing_line'; op: 'update'; payload: PackingLineUpdate}
  | {table: 'paperwork_doc'; op: 'insert'; payload: PaperworkDoc}
  | {table: 'paperwork_doc'; op: 'update'; payload: PaperworkDocUpdate}
  | {table: 'piece_receipt'; op: 'update'; payload: PieceReceiptUpdate};
export type OutboxItem = OutboxOperation & {id: string; base_revision: number};

export type OutboxErrorCode =
  | 'invalid_item'
  | 'limit_exceeded'
  | 'not_assigned'
  | 'removed'
  | 'reassigned'
  | 'stop_held'
  | 'already_closed'
  | 'pieces_missing'
  | 'paperwork_missing'
  | 'reason_required'
  | 'invalid_quantity'
  | 'invalid_receipt'
  | 'unknown_seat'
  | 'file_missing'
  | 'signature_stamped'
  | 'id_in_use';
export interface OutboxResult {
  id: string | null;
  status: 'applied' | 'conflict' | 'rejected';
  error_code: OutboxErrorCode | null;
}
/** `results` has one entry per item, in order. `revision` is the driver's revision after the batch. */
export interface OutboxResponse {
  revision: number;
  results: OutboxResult[];
}

export interface LocationPing {
  id: string;
  lat: number;
  lng: number;
  accuracy_m: number;
  at: Timestamp;
}
export interface PingResponse {
  stored_count: number;
}
export interface FileResponse {
  id: string;
  sha256: string;
  size_bytes: number;
}

export type ClientMessage =
  {type: 'authenticate'; access_token: string} | {type: 'ping'};
/** Updated rows only: an insert, a removal or a change to any other table is sent without rows. */
export interface ChangedRows {
  work_orders: WorkOrder[];
  stops: Stop[];
  pieces: Piece[];
}
export type ServerMessage =
  | {type: 'ready'; revision: number}
  | {type: 'pong'}
  | {
      type: 'manifest:changed';
      from_revision: number;
      revision: number;
      rows: ChangedRows | null;
    };
