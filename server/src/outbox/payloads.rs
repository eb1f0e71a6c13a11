//! The `payload` of each outbox operation: the row's id and driver-owned columns only.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::work::{ReceiptLine, ScanMethod, ScanResult, TargetType};

#[derive(Debug, Deserialize, ToSchema)]
#[serde(tag = "status", rename_all = "snake_case", deny_unknown_fields)]
pub enum WorkOrderUpdate {
    /// Starts or resumes a run: the first `run_started_at` is kept and `run_ended_at` is cleared.
    InProgress {
        id: Uuid,
        run_started_at: DateTime<Utc>,
        #[schema(required)]
        run_start_lat: Option<f64>,
        #[schema(required)]
        run_start_lng: Option<f64>,
    },
    Completed {
        id: Uuid,
        run_ended_at: DateTime<Utc>,
        #[schema(required)]
        run_end_lat: Option<f64>,
        #[schema(required)]
        run_end_lng: Option<f64>,
    },
}

impl WorkOrderUpdate {
    pub fn id(&self) -> Uuid {
        let (Self::InProgress { id, .. } | Self::Completed { id, .. }) = self;
        *id
    }
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(tag = "status", rename_all = "snake_case", deny_unknown_fields)]
pub enum StopUpdate {
    /// The first arrival is kept, and a held stop stays held.
    Arrived {
        id: Uuid,
        arrived_at: DateTime<Utc>,
        #[schema(required)]
        arrival_lat: Option<f64>,
        #[schema(required)]
        arrival_lng: Option<f64>,
    },
    Completed {
        id: Uuid,
        closed_at: DateTime<Utc>,
        receipt: ReceiptInsert,
    },
    Partial {
        id: Uuid,
        closed_at: DateTime<Utc>,
        receipt: ReceiptInsert,
    },
    Refused {
        id: Uuid,
        closed_at: DateTime<Utc>,
        // An absent reason is reported as reason_required, like a blank one.
        #[serde(default)]
        #[schema(required)]
        refusal_reason: String,
        receipt: ReceiptInsert,
    },
}

impl StopUpdate {
    pub fn id(&self) -> Uuid {
        let (Self::Arrived { id, .. }
        | Self::Completed { id, .. }
        | Self::Partial { id, .. }
        | Self::Refused { id, .. }) = self;
        *id
    }
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct ReceiptInsert {
    pub id: Uuid,
    pub pieces_expected: i32,
    /// Counts expected pieces or packed units, never extras. 0 for a refused stop.
    pub pieces_confirmed: i32,
    pub lines: Vec<ReceiptLine>,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct ScanEventInsert {
    pub id: Uuid,
    pub target_type: TargetType,
    pub target_id: Uuid,
    pub code: String,
    pub method: ScanMethod,
    pub result: ScanResult,
    pub at: DateTime<Utc>,
    #[schema(required)]
    pub lat: Option<f64>,
    #[schema(required)]
    pub lng: Option<f64>,
    /// Required for an `accepted` or `undone` scan at a stop.
    pub piece_id: Option<Uuid>,
    /// Required for an `accepted` scan of a packing order.
    pub packing_line: Option<PackingLineUpdate>,
}

/// An extra piece.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct PieceInsert {
    pub id: Uuid,
    pub stop_id: Uuid,
    pub barcode: String,
    pub extra_note: String,
    pub scanned_at: DateTime<Utc>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct PieceUpdate {
    pub id: Uuid,
    #[schema(required)]
    pub seat_id: Option<Uuid>,
}

/// Quantities are absolute values.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct PackingLineUpdate {
    pub id: Uuid,
    pub qty_received: i32,
    pub qty_packed: i32,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(tag = "status", rename_all = "snake_case", deny_unknown_fields)]
pub enum PackingOrderUpdate {
    /// Has no effect once packing has begun.
    Received { id: Uuid },
    Completed {
        id: Uuid,
        completed_at: DateTime<Utc>,
        #[schema(required)]
        short_pack_reason: Option<String>,
        receipt: ReceiptInsert,
    },
}

impl PackingOrderUpdate {
    pub fn id(&self) -> Uuid {
        let (Self::Received { id } | Self::Completed { id, .. }) = self;
        *id
    }
}

/// Attaches a PDF to a document or receipt that has none.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct PdfUpdate {
    pub id: Uuid,
    pub pdf_path: String,
    pub file_name: String,
}
