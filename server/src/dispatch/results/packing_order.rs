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
use crate::work::{PackingOrderStatus, TargetType};

#[derive(Serialize, ToSchema)]
pub struct PackingOrderResult {
    pub id: Uuid,
    driver_id: Uuid,
    number: String,
    removed: bool,
    status: PackingOrderStatus,
    #[schema(required)]
    short_pack_reason: Option<String>,
    #[schema(required)]
    completed_at: Option<DateTime<Utc>>,
    lines: Vec<PackingLineResult>,
    paperwork_docs: Vec<DocumentResult>,
    /// Null until the order is completed.
    #[schema(required)]
    receipt: Option<ReceiptResult>,
}

#[derive(Serialize, ToSchema)]
struct PackingLineResult {
    id: Uuid,
    #[serde(skip)]
    packing_order_id: Uuid,
    sku: String,
    #[schema(required)]
    description: Option<String>,
    removed: bool,
    qty_expected: i32,
    qty_received: i32,
    qty_packed: i32,
}

/// Reads a packing order's result, with its lines, paperwork and receipt.
#[utoipa::path(
    tag = "dispatch",
    security(("dispatch_api_key" = [])),
    responses((status = OK, body = PackingOrderResult))
)]
#[get("/dispatch/packing-orders/{id}")]
pub async fn get_packing_order_result(
    key: DispatchKey,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<PackingOrderResult>> {
    let mut transaction = begin_consistent_read(&pool).await?;
    let mut orders = load_packing_orders(&mut transaction, key.org_id, &[*id]).await?;
    let order = orders.pop().ok_or(ApiError::NotFound("packing order"))?;
    Ok(web::Json(order))
}

pub async fn load_packing_orders(
    connection: &mut PgConnection,
    org_id: Uuid,
    ids: &[Uuid],
) -> ApiResult<Vec<PackingOrderResult>> {
    let orders = sqlx::query!(
        r#"SELECT packing_order.id, driver_id, number, removed_at,
               status AS "status: PackingOrderStatus", short_pack_reason, completed_at
           FROM packing_order JOIN driver ON driver.id = driver_id
           WHERE org_id = $1 AND packing_order.id = ANY ($2)"#,
        org_id,
        ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let lines = sqlx::query_as!(
        PackingLineResult,
        r#"SELECT id, packing_order_id, sku, description, removed_at IS NOT NULL AS "removed!",
               qty_expected, qty_received, qty_packed
           FROM packing_line WHERE packing_order_id = ANY ($1)
           ORDER BY sku, id"#,
        ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut lines = group_by_id(lines, |line| line.packing_order_id);
    let mut documents = load_documents(connection, TargetType::PackingOrder, ids).await?;
    let mut receipts = load_receipts(connection, TargetType::PackingOrder, ids).await?;

    let results = orders.into_iter().map(|order| PackingOrderResult {
        id: order.id,
        driver_id: order.driver_id,
        number: order.number,
        removed: order.removed_at.is_some(),
        status: order.status,
        short_pack_reason: order.short_pack_reason,
        completed_at: order.completed_at,
        lines: lines.remove(&order.id).unwrap_or_default(),
        paperwork_docs: documents.remove(&order.id).unwrap_or_default(),
        receipt: receipts.remove(&order.id),
    });
    Ok(results.collect())
}
