use actix_web::{get, web};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::group_by_id;
use super::paperwork::{DocumentResult, ReceiptResult, load_documents, load_receipts};
use crate::auth::DispatchKey;
use crate::error::{ApiError, ApiResult};
use crate::snapshot::begin_consistent_read;
use crate::work::{StopKind, StopStatus, TargetType};

#[derive(Serialize, ToSchema)]
pub struct StopResult {
    #[serde(flatten)]
    pub summary: StopSummary,
    pieces: Vec<PieceResult>,
    paperwork_docs: Vec<DocumentResult>,
    /// Null while the stop is open.
    #[schema(required)]
    receipt: Option<ReceiptResult>,
}

#[derive(Serialize, ToSchema)]
pub struct StopSummary {
    pub id: Uuid,
    manifest_id: Uuid,
    work_order_id: Uuid,
    work_order_number: String,
    /// The driver to whom the stop is assigned.
    driver_id: Uuid,
    seq: i32,
    kind: StopKind,
    #[schema(required)]
    linked_pickup_stop_id: Option<Uuid>,
    #[schema(required)]
    name: Option<String>,
    address: String,
    /// True if the stop, its work order or its manifest is removed.
    removed: bool,
    status: StopStatus,
    #[schema(required)]
    refusal_reason: Option<String>,
    #[schema(required)]
    arrived_at: Option<DateTime<Utc>>,
    #[schema(required)]
    arrival_lat: Option<f64>,
    #[schema(required)]
    arrival_lng: Option<f64>,
    #[schema(required)]
    closed_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
struct PieceResult {
    id: Uuid,
    #[serde(skip)]
    stop_id: Uuid,
    barcode: String,
    description: String,
    /// False for an extra piece that the driver added.
    expected: bool,
    removed: bool,
    #[schema(required)]
    scanned_at: Option<DateTime<Utc>>,
    #[schema(required)]
    seat_label: Option<String>,
    #[schema(required)]
    extra_note: Option<String>,
}

/// Reads a stop's result, with its pieces, paperwork and receipt.
#[utoipa::path(
    tag = "dispatch",
    security(("dispatch_api_key" = [])),
    responses((status = OK, body = StopResult))
)]
#[get("/dispatch/stops/{id}")]
pub async fn get_stop_result(
    key: DispatchKey,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<StopResult>> {
    let mut transaction = begin_consistent_read(&pool).await?;
    let stop = load_stops(&mut transaction, key.org_id, &[*id])
        .await?
        .pop();
    stop.map(web::Json).ok_or(ApiError::NotFound("stop"))
}

pub async fn load_stops(
    connection: &mut PgConnection,
    org_id: Uuid,
    ids: &[Uuid],
) -> ApiResult<Vec<StopResult>> {
    let stops = sqlx::query_as!(
        StopSummary,
        r#"SELECT stop.id, manifest_id, work_order_id, number AS work_order_number, driver_id,
               stop.seq, stop.kind AS "kind: _", linked_pickup_stop_id, name, address,
               num_nonnulls(stop.removed_at, work_order.removed_at, manifest.removed_at) > 0
                   AS "removed!",
               stop.status AS "status: _", refusal_reason, arrived_at, arrival_lat, arrival_lng,
               closed_at
           FROM stop
           JOIN work_order ON work_order.id = work_order_id
           JOIN manifest ON manifest.id = manifest_id
           WHERE org_id = $1 AND stop.id = ANY ($2)
           ORDER BY work_order.seq, work_order.id, stop.seq, stop.id"#,
        org_id,
        ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let pieces = sqlx::query_as!(
        PieceResult,
        r#"SELECT piece.id, stop_id, barcode, description, expected,
               piece.removed_at IS NOT NULL AS "removed!", scanned_at,
               (SELECT label FROM package_seat WHERE id = seat_id) AS seat_label, extra_note
           FROM piece WHERE stop_id = ANY ($1)
           ORDER BY barcode, piece.id"#,
        ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut pieces = group_by_id(pieces, |piece| piece.stop_id);
    let mut documents = load_documents(connection, TargetType::Stop, ids).await?;
    let mut receipts = load_receipts(connection, TargetType::Stop, ids).await?;

    let results = stops.into_iter().map(|stop| StopResult {
        pieces: pieces.remove(&stop.id).unwrap_or_default(),
        paperwork_docs: documents.remove(&stop.id).unwrap_or_default(),
        receipt: receipts.remove(&stop.id),
        summary: stop,
    });
    Ok(results.collect())
}
