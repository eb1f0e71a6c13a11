use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Driver;
use crate::organizations::Organization;
use crate::work::{
    ManifestStatus, PackingOrderStatus, PaperworkKind, ReceiptLine, SignatureBox, StopKind,
    StopStatus, TargetType, UploadState, WorkOrderKind, WorkOrderStatus,
};

/// Everything that a driver needs for one date, as of one revision.
#[derive(Serialize, ToSchema)]
pub struct Snapshot {
    pub revision: i64,
    pub date: NaiveDate,
    pub organization: Organization,
    pub driver: Driver,
    pub manifests: Vec<Manifest>,
    pub work_orders: Vec<WorkOrder>,
    pub stops: Vec<Stop>,
    pub pieces: Vec<Piece>,
    pub linked_pickups: Vec<LinkedPickup>,
    pub package_seats: Vec<PackageSeat>,
    pub packing_orders: Vec<PackingOrder>,
    pub packing_lines: Vec<PackingLine>,
    pub paperwork_docs: Vec<PaperworkDoc>,
    pub piece_receipts: Vec<PieceReceipt>,
}

#[derive(Serialize, ToSchema)]
pub struct Manifest {
    pub id: Uuid,
    pub date: NaiveDate,
    pub status: ManifestStatus,
}

#[derive(Serialize, ToSchema)]
pub struct WorkOrder {
    pub id: Uuid,
    pub manifest_id: Uuid,
    pub number: String,
    pub kind: WorkOrderKind,
    pub seq: i32,
    pub planned_minutes: i32,
    #[schema(required)]
    pub run_started_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub run_ended_at: Option<DateTime<Utc>>,
    pub status: WorkOrderStatus,
}

#[derive(Serialize, ToSchema)]
pub struct Stop {
    pub id: Uuid,
    pub work_order_id: Uuid,
    pub seq: i32,
    pub kind: StopKind,
    #[schema(required)]
    pub linked_pickup_stop_id: Option<Uuid>,
    #[schema(required)]
    pub name: Option<String>,
    pub address: String,
    #[schema(required)]
    pub contact_phone: Option<String>,
    #[schema(required)]
    pub note: Option<String>,
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lng: Option<f64>,
    #[schema(required)]
    pub window_start: Option<DateTime<Utc>>,
    #[schema(required)]
    pub window_end: Option<DateTime<Utc>>,
    pub status: StopStatus,
    #[schema(required)]
    pub refusal_reason: Option<String>,
    #[schema(required)]
    pub arrived_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub closed_at: Option<DateTime<Utc>>,
}

/// A pickup that a stop of the snapshot links to and that is itself outside the snapshot.
#[derive(Serialize, ToSchema)]
pub struct LinkedPickup {
    pub id: Uuid,
    pub seq: i32,
    pub work_order_number: String,
    pub status: StopStatus,
    pub removed: bool,
    /// Empty until the pickup is `completed` or `partial`.
    pub collected_barcodes: Vec<String>,
}

#[derive(Serialize, ToSchema)]
pub struct Piece {
    pub id: Uuid,
    pub stop_id: Uuid,
    pub barcode: String,
    pub description: String,
    pub expected: bool,
    #[schema(required)]
    pub scanned_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub seat_id: Option<Uuid>,
    #[schema(required)]
    pub extra_note: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct PackageSeat {
    pub id: Uuid,
    pub vehicle_id: String,
    pub label: String,
    pub capacity: i32,
}

#[derive(Serialize, ToSchema)]
pub struct PackingOrder {
    pub id: Uuid,
    pub number: String,
    pub status: PackingOrderStatus,
    #[schema(required)]
    pub short_pack_reason: Option<String>,
    #[schema(required)]
    pub completed_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
pub struct PackingLine {
    pub id: Uuid,
    pub packing_order_id: Uuid,
    pub sku: String,
    #[schema(required)]
    pub description: Option<String>,
    pub qty_expected: i32,
    pub qty_received: i32,
    pub qty_packed: i32,
}

/// The `_path` fields hold file ids.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct PaperworkDoc {
    pub id: Uuid,
    #[schema(required)]
    pub stop_id: Option<Uuid>,
    #[schema(required)]
    pub packing_order_id: Option<Uuid>,
    pub kind: PaperworkKind,
    pub page_paths: Vec<String>,
    #[schema(required)]
    pub pdf_path: Option<String>,
    #[schema(required)]
    pub file_name: Option<String>,
    #[schema(required)]
    pub signer_name: Option<String>,
    #[schema(required)]
    pub signature_path: Option<String>,
    #[schema(required, value_type = Option<SignatureBox>)]
    pub signature_box: Option<Json<SignatureBox>>,
    #[schema(required)]
    pub signed_at: Option<DateTime<Utc>>,
    pub stamped: bool,
    pub upload_state: UploadState,
    /// The document that this one replaces. The replaced document stays on record.
    #[schema(required)]
    pub supersedes_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
}

impl PaperworkDoc {
    pub fn list_file_ids(&self) -> impl Iterator<Item = &String> {
        let pages = self.page_paths.iter();
        pages.chain(&self.pdf_path).chain(&self.signature_path)
    }
}

#[derive(Serialize, ToSchema)]
pub struct PieceReceipt {
    pub id: Uuid,
    /// The author, who alone can attach the PDF. It differs from the owner after a reassignment.
    #[schema(required)]
    pub driver_id: Option<Uuid>,
    pub source_type: TargetType,
    pub source_id: Uuid,
    pub pieces_expected: i32,
    pub pieces_confirmed: i32,
    #[schema(value_type = Vec<ReceiptLine>)]
    pub lines: Json<Vec<ReceiptLine>>,
    #[schema(required)]
    pub pdf_path: Option<String>,
    #[schema(required)]
    pub file_name: Option<String>,
    pub created_at: DateTime<Utc>,
}
