//! The rows that one batch can read or change, held in memory while its items are decided.

use std::collections::{HashMap, HashSet};

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::types::Json;
use uuid::Uuid;

use super::outcome::{Conflict, OutboxErrorCode, Target};
use super::payloads::{PieceInsert, ReceiptInsert, ScanEventInsert};
use crate::jobs::DispatchEvent;
use crate::snapshot::rows::PaperworkDoc;
use crate::work::{
    AssignmentStatus, PackingOrderStatus, PaperworkKind, SignatureBox, StopKind, StopStatus,
    TargetType, WorkOrderStatus,
};

pub struct BatchState {
    pub driver_id: Uuid,
    /// The driver's revision at which their vehicle or its seats last changed.
    pub seat_revision: i64,
    pub assignments: HashMap<Target, Assignment>,
    pub work_orders: Table<WorkOrderState>,
    pub stops: Table<StopState>,
    pub pieces: Table<PieceState>,
    pub packing_orders: Table<PackingOrderState>,
    pub packing_lines: Table<PackingLineState>,
    pub documents: Table<DocumentState>,
    pub receipts: Table<ReceiptState>,
    /// The author of each stored scan event, by its id.
    pub scan_event_authors: HashMap<Uuid, Option<Uuid>>,
    /// The driver's closes that were conflicts, by receipt id.
    pub conflicting_closes: HashMap<Uuid, Conflict>,
    /// The seats of the driver's vehicle.
    pub seat_ids: HashSet<Uuid>,
    /// The files that the driver uploaded.
    pub file_ids: HashSet<String>,
    pub inserts: Inserts,
    pub dispatch_events: Vec<DispatchEvent>,
}

/// New rows, as they were sent. Later items of the batch update them through a [`Table`].
#[derive(Default)]
pub struct Inserts {
    pub scan_events: Vec<ScanEventInsert>,
    pub pieces: Vec<PieceInsert>,
    pub documents: Vec<PaperworkDoc>,
    pub receipts: Vec<NewReceipt>,
}

/// Rows by id, which remembers the ones to write back.
pub struct Table<Row> {
    rows: HashMap<Uuid, Row>,
    updated_ids: HashSet<Uuid>,
}

impl<Row> Table<Row> {
    pub fn new(rows: Vec<Row>, get_id: impl Fn(&Row) -> Uuid) -> Self {
        Self {
            rows: rows.into_iter().map(|row| (get_id(&row), row)).collect(),
            updated_ids: HashSet::new(),
        }
    }

    pub fn find(&self, id: Uuid) -> Option<&Row> {
        self.rows.get(&id)
    }

    /// A row that does not exist fails like another driver's row, so that ids reveal nothing.
    pub fn get(&self, id: Uuid) -> Result<&Row, OutboxErrorCode> {
        self.find(id).ok_or(OutboxErrorCode::NotAssigned)
    }

    pub fn values(&self) -> impl Iterator<Item = &Row> {
        self.rows.values()
    }

    pub fn add(&mut self, id: Uuid, row: Row) {
        self.rows.insert(id, row);
    }

    pub fn update(&mut self, id: Uuid, change: impl FnOnce(&mut Row)) {
        if let Some(row) = self.rows.get_mut(&id) {
            change(row);
            self.updated_ids.insert(id);
        }
    }

    pub fn update_where(&mut self, predicate: impl Fn(&Row) -> bool, change: impl Fn(&mut Row)) {
        for (id, row) in self.rows.iter_mut().filter(|(_, row)| predicate(row)) {
            change(row);
            self.updated_ids.insert(*id);
        }
    }

    pub fn list_updated(&self) -> Vec<&Row> {
        let ids = self.updated_ids.iter();
        ids.filter_map(|id| self.rows.get(id)).collect()
    }
}

#[derive(Clone, Copy)]
pub struct Assignment {
    pub status: AssignmentStatus,
    pub plan_revision: i64,
    pub address_revision: i64,
}

#[derive(Serialize)]
pub struct WorkOrderState {
    pub id: Uuid,
    pub status: WorkOrderStatus,
    pub run_started_at: Option<DateTime<Utc>>,
    pub run_start_lat: Option<f64>,
    pub run_start_lng: Option<f64>,
    pub run_ended_at: Option<DateTime<Utc>>,
    pub run_end_lat: Option<f64>,
    pub run_end_lng: Option<f64>,
}

#[derive(Serialize)]
pub struct StopState {
    pub id: Uuid,
    pub kind: StopKind,
    pub linked_pickup_stop_id: Option<Uuid>,
    pub status: StopStatus,
    pub refusal_reason: Option<String>,
    pub arrived_at: Option<DateTime<Utc>>,
    pub arrival_lat: Option<f64>,
    pub arrival_lng: Option<f64>,
    pub closed_at: Option<DateTime<Utc>>,
}

#[derive(Serialize)]
pub struct PieceState {
    pub id: Uuid,
    pub stop_id: Uuid,
    #[serde(skip)]
    pub former_stop_ids: Vec<Uuid>,
    pub expected: bool,
    pub scanned_at: Option<DateTime<Utc>>,
    pub seat_id: Option<Uuid>,
    pub added_by_driver_id: Option<Uuid>,
    pub is_removed: bool,
}

#[derive(Serialize)]
pub struct PackingOrderState {
    pub id: Uuid,
    pub status: PackingOrderStatus,
    pub short_pack_reason: Option<String>,
    pub completed_at: Option<DateTime<Utc>>,
}

#[derive(Serialize)]
pub struct PackingLineState {
    pub id: Uuid,
    pub packing_order_id: Uuid,
    #[serde(skip)]
    pub former_packing_order_ids: Vec<Uuid>,
    pub qty_expected: i32,
    pub qty_received: i32,
    pub qty_packed: i32,
    pub is_removed: bool,
}

#[derive(Serialize)]
pub struct DocumentState {
    pub id: Uuid,
    pub driver_id: Option<Uuid>,
    pub target_type: TargetType,
    pub target_id: Uuid,
    pub kind: PaperworkKind,
    pub pdf_path: Option<String>,
    pub file_name: Option<String>,
    pub previous_pdf_paths: Vec<String>,
    pub stamped: bool,
    pub signer_name: Option<String>,
    pub signature_path: Option<String>,
    pub signature_box: Option<Json<SignatureBox>>,
}

impl DocumentState {
    pub fn target(&self) -> Target {
        Target::new(self.target_type, self.target_id)
    }
}

#[derive(Serialize)]
pub struct ReceiptState {
    pub id: Uuid,
    pub driver_id: Option<Uuid>,
    pub source_type: TargetType,
    pub source_id: Uuid,
    pub pdf_path: Option<String>,
    pub file_name: Option<String>,
}

impl ReceiptState {
    pub fn target(&self) -> Target {
        Target::new(self.source_type, self.source_id)
    }
}

#[derive(Serialize)]
pub struct NewReceipt {
    #[serde(flatten)]
    pub content: ReceiptInsert,
    pub source_type: TargetType,
    pub source_id: Uuid,
    pub created_at: DateTime<Utc>,
}
