use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::work::{WorkOrderKind, WorkOrderStatus};

#[derive(Serialize, ToSchema)]
pub struct WorkOrderResult {
    pub id: Uuid,
    manifest_id: Uuid,
    driver_id: Uuid,
    number: String,
    kind: WorkOrderKind,
    seq: i32,
    planned_minutes: i32,
    /// True if the work order or its manifest is removed.
    removed: bool,
    status: WorkOrderStatus,
    #[schema(required)]
    run_started_at: Option<DateTime<Utc>>,
    #[schema(required)]
    run_start_lat: Option<f64>,
    #[schema(required)]
    run_start_lng: Option<f64>,
    #[schema(required)]
    run_ended_at: Option<DateTime<Utc>>,
    #[schema(required)]
    run_end_lat: Option<f64>,
    #[schema(required)]
    run_end_lng: Option<f64>,
}

pub async fn load_work_orders(
    connection: &mut PgConnection,
    org_id: Uuid,
    ids: &[Uuid],
) -> ApiResult<Vec<WorkOrderResult>> {
    let work_orders = sqlx::query_as!(
        WorkOrderResult,
        r#"SELECT work_order.id, manifest_id, driver_id, number, kind AS "kind: _", seq,
               planned_minutes,
               num_nonnulls(work_order.removed_at, manifest.removed_at) > 0 AS "removed!",
               work_order.status AS "status: _", run_started_at, run_start_lat, run_start_lng,
               run_ended_at, run_end_lat, run_end_lng
           FROM work_order JOIN manifest ON manifest.id = manifest_id
           WHERE org_id = $1 AND work_order.id = ANY ($2)
           ORDER BY seq, work_order.id"#,
        org_id,
        ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(work_orders)
}
