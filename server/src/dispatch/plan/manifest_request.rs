//! The body of a manifest PUT, and its conversion to validated rows.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::fields::{
    FieldPath, parse_code, parse_coordinates, parse_date, parse_line, parse_quantity, parse_text,
    parse_time,
};
use super::ids::PlanIds;
use crate::error::ApiResult;
use crate::limits::{
    MAX_MANIFEST_PIECES, MAX_MANIFEST_STOPS, MAX_MANIFEST_WORK_ORDERS, MAX_STOP_PIECES,
};
use crate::validation::{check_count, parse_name};
use crate::work::{ManifestStatus, StopKind, WorkOrderKind};

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct ManifestPlan {
    driver_id: Uuid,
    /// The driver's local date.
    #[schema(format = Date)]
    date: String,
    /// The default is `open`.
    status: Option<ManifestStatus>,
    work_orders: Vec<WorkOrderPlan>,
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct WorkOrderPlan {
    id: Uuid,
    number: String,
    kind: WorkOrderKind,
    /// The default is the position in the list, from 1.
    seq: Option<i32>,
    planned_minutes: i32,
    stops: Vec<StopPlan>,
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct StopPlan {
    id: Uuid,
    /// The default is the position in the list, from 1.
    seq: Option<i32>,
    kind: StopKind,
    /// Holds this delivery until that pickup, of any manifest, is completed or partial.
    linked_pickup_stop_id: Option<Uuid>,
    name: Option<String>,
    address: String,
    contact_phone: Option<String>,
    note: Option<String>,
    lat: Option<f64>,
    lng: Option<f64>,
    #[schema(format = DateTime)]
    window_start: Option<String>,
    #[schema(format = DateTime)]
    window_end: Option<String>,
    pieces: Option<Vec<PiecePlan>>,
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct PiecePlan {
    /// A carton has one id at its pickup and another at its delivery.
    id: Uuid,
    barcode: String,
    description: Option<String>,
}

#[derive(Serialize)]
pub struct WorkOrderRow {
    id: Uuid,
    number: String,
    kind: WorkOrderKind,
    seq: i32,
    planned_minutes: i32,
}

#[derive(Serialize)]
pub struct StopRow {
    pub id: Uuid,
    work_order_id: Uuid,
    seq: i32,
    pub kind: StopKind,
    pub linked_pickup_stop_id: Option<Uuid>,
    name: Option<String>,
    address: String,
    contact_phone: Option<String>,
    note: Option<String>,
    lat: Option<f64>,
    lng: Option<f64>,
    window_start: Option<DateTime<Utc>>,
    window_end: Option<DateTime<Utc>>,
}

/// One array per column: at 50,000 rows, PostgreSQL reads arrays faster than JSON.
#[derive(Default)]
pub struct PieceColumns {
    pub ids: Vec<Uuid>,
    pub stop_ids: Vec<Uuid>,
    pub barcodes: Vec<String>,
    pub descriptions: Vec<String>,
}

pub struct ManifestRows {
    pub id: Uuid,
    pub driver_id: Uuid,
    pub date: NaiveDate,
    pub status: ManifestStatus,
    pub work_orders: Vec<WorkOrderRow>,
    pub stops: Vec<StopRow>,
    pub pieces: PieceColumns,
    pub work_order_ids: PlanIds,
    pub stop_ids: PlanIds,
    pub piece_ids: PlanIds,
}

impl ManifestRows {
    pub fn parse(id: Uuid, plan: ManifestPlan) -> ApiResult<Self> {
        check_manifest_size(&plan)?;
        let mut rows = Self {
            id,
            driver_id: plan.driver_id,
            date: parse_date("date", &plan.date)?,
            status: plan.status.unwrap_or(ManifestStatus::Open),
            work_orders: Vec::new(),
            stops: Vec::new(),
            pieces: PieceColumns::default(),
            work_order_ids: PlanIds::default(),
            stop_ids: PlanIds::default(),
            piece_ids: PlanIds::default(),
        };
        for ((index, work_order), position) in plan.work_orders.into_iter().enumerate().zip(1..) {
            let path = FieldPath::ROOT.join_element("work_orders", index);
            rows.add_work_order(&path, position, work_order)?;
        }
        Ok(rows)
    }

    fn add_work_order(
        &mut self,
        path: &FieldPath,
        position: i32,
        plan: WorkOrderPlan,
    ) -> ApiResult<()> {
        self.work_order_ids.insert(plan.id, path)?;
        self.work_orders.push(WorkOrderRow {
            id: plan.id,
            number: parse_name(&path.join("number"), &plan.number)?.to_owned(),
            kind: plan.kind,
            seq: parse_quantity(&path.join("seq"), plan.seq.unwrap_or(position))?,
            planned_minutes: parse_quantity(&path.join("planned_minutes"), plan.planned_minutes)?,
        });
        for ((index, stop), position) in plan.stops.iter().enumerate().zip(1..) {
            let path = path.join_element("stops", index);
            self.stop_ids.insert(stop.id, &path)?;
            self.stops.push(parse_stop(&path, plan.id, position, stop)?);
            self.add_pieces(&path, stop)?;
        }
        Ok(())
    }

    fn add_pieces(&mut self, stop_path: &FieldPath, stop: &StopPlan) -> ApiResult<()> {
        let pieces = stop.pieces.as_deref().unwrap_or_default();
        let field = stop_path.join("pieces");
        check_count(&field, pieces.len(), MAX_STOP_PIECES, "pieces at one stop")?;
        for (index, piece) in pieces.iter().enumerate() {
            let path = stop_path.join_element("pieces", index);
            let barcode = parse_code(&path.join("barcode"), &piece.barcode)?;
            let description = parse_text(&path.join("description"), piece.description.as_deref())?;
            self.piece_ids.insert(piece.id, &path)?;
            self.pieces.ids.push(piece.id);
            self.pieces.stop_ids.push(stop.id);
            self.pieces.barcodes.push(barcode);
            self.pieces
                .descriptions
                .push(description.unwrap_or_default());
        }
        Ok(())
    }
}

fn check_manifest_size(plan: &ManifestPlan) -> ApiResult<()> {
    let stops = || plan.work_orders.iter().flat_map(|order| &order.stops);
    let piece_count = stops().flat_map(|stop| &stop.pieces).flatten().count();
    let counts = [
        (
            plan.work_orders.len(),
            MAX_MANIFEST_WORK_ORDERS,
            "work orders",
        ),
        (stops().count(), MAX_MANIFEST_STOPS, "stops"),
        (piece_count, MAX_MANIFEST_PIECES, "pieces"),
    ];
    counts
        .into_iter()
        .try_for_each(|(count, max_count, noun)| check_count("work_orders", count, max_count, noun))
}

fn parse_stop(
    path: &FieldPath,
    work_order_id: Uuid,
    position: i32,
    plan: &StopPlan,
) -> ApiResult<StopRow> {
    if plan.kind == StopKind::Pickup && plan.linked_pickup_stop_id.is_some() {
        return Err(path.reject("linked_pickup_stop_id", "is allowed only on a delivery"));
    }
    let window_start = parse_time(&path.join("window_start"), plan.window_start.as_deref())?;
    let window_end = parse_time(&path.join("window_end"), plan.window_end.as_deref())?;
    if window_end.is_some() && window_end < window_start {
        return Err(path.reject("window_end", "must not be before window_start"));
    }
    let (lat, lng) = parse_coordinates(path, plan.lat, plan.lng)?.unzip();
    Ok(StopRow {
        id: plan.id,
        work_order_id,
        seq: parse_quantity(&path.join("seq"), plan.seq.unwrap_or(position))?,
        kind: plan.kind,
        linked_pickup_stop_id: plan.linked_pickup_stop_id,
        name: parse_line(&path.join("name"), plan.name.as_deref())?,
        address: parse_text(&path.join("address"), Some(&plan.address))?
            .ok_or_else(|| path.reject("address", "must not be empty"))?,
        contact_phone: parse_line(&path.join("contact_phone"), plan.contact_phone.as_deref())?,
        note: parse_text(&path.join("note"), plan.note.as_deref())?,
        lat,
        lng,
        window_start,
        window_end,
    })
}
