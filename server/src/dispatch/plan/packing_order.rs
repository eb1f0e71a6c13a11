use actix_web::{HttpResponse, delete, put, web};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::fields::{FieldPath, normalize_code, parse_code, parse_quantity, parse_text};
use super::ids::{PlanIds, reject_id};
use super::{PlanResponse, begin_plan_transaction, check_driver};
use crate::auth::DispatchKey;
use crate::error::{ApiError, ApiResult};
use crate::extract::JsonBody;
use crate::limits::{MAX_PACKING_LINES, MAX_PLAN_BODY_BYTES};
use crate::validation::{check_count, parse_name};

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct PackingOrderPlan {
    driver_id: Uuid,
    number: String,
    lines: Vec<PackingLinePlan>,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct PackingLinePlan {
    id: Uuid,
    sku: String,
    description: Option<String>,
    qty_expected: i32,
}

/// Creates or replaces a packing order's plan.
///
/// Lines that are omitted are removed, unless the order is completed.
#[utoipa::path(
    tag = "dispatch",
    security(("dispatch_api_key" = [])),
    request_body = PackingOrderPlan,
    responses((status = OK, body = PlanResponse))
)]
#[put("/dispatch/packing-orders/{id}")]
pub async fn put_packing_order(
    key: DispatchKey,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
    JsonBody(mut plan): JsonBody<PackingOrderPlan, MAX_PLAN_BODY_BYTES>,
) -> ApiResult<web::Json<PlanResponse>> {
    plan.number = parse_name("number", &plan.number)?.to_owned();
    let line_ids = normalize_lines(&mut plan.lines)?;

    let mut transaction = begin_plan_transaction(&pool).await?;
    check_driver(&mut transaction, key.org_id, plan.driver_id).await?;
    check_ids_available(&mut transaction, key.org_id, *id, &line_ids).await?;
    check_received_lines(&mut transaction, *id, &plan.lines, &line_ids).await?;
    let row_count = upsert_packing_order(&mut transaction, *id, &plan).await?
        + replace_lines(&mut transaction, *id, &plan.lines, &line_ids).await?;
    transaction.commit().await?;
    Ok(web::Json(PlanResponse {
        changed: row_count > 0,
    }))
}

/// Removes a packing order from its driver's phone. Its result stays readable, and a PUT restores it.
#[utoipa::path(
    tag = "dispatch",
    security(("dispatch_api_key" = [])),
    responses((status = NO_CONTENT))
)]
#[delete("/dispatch/packing-orders/{id}")]
pub async fn remove_packing_order(
    key: DispatchKey,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_plan_transaction(&pool).await?;
    sqlx::query!(
        "UPDATE packing_order SET removed_at = coalesce(removed_at, now())
         FROM driver WHERE driver.id = driver_id AND org_id = $1 AND packing_order.id = $2
         RETURNING packing_order.id",
        key.org_id,
        *id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound("packing order"))?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

fn normalize_lines(lines: &mut [PackingLinePlan]) -> ApiResult<PlanIds> {
    check_count("lines", lines.len(), MAX_PACKING_LINES, "lines")?;
    let mut ids = PlanIds::default();
    for (index, line) in lines.iter_mut().enumerate() {
        let path = FieldPath::ROOT.join_element("lines", index);
        ids.insert(line.id, &path)?;
        line.sku = parse_code(&path.join("sku"), &line.sku)?;
        line.description = parse_text(&path.join("description"), line.description.as_deref())?;
        parse_quantity(&path.join("qty_expected"), line.qty_expected)?;
    }
    Ok(ids)
}

async fn check_ids_available(
    connection: &mut PgConnection,
    org_id: Uuid,
    id: Uuid,
    line_ids: &PlanIds,
) -> ApiResult<()> {
    let foreign = sqlx::query!(
        "SELECT
             (SELECT target_id FROM target_owner
              WHERE target_type = 'packing_order' AND target_id = $2 AND org_id <> $1) AS order_id,
             (SELECT packing_line.id FROM packing_line
              JOIN packing_order ON packing_order.id = packing_order_id
              JOIN driver ON driver.id = driver_id
              WHERE packing_line.id = ANY ($3) AND org_id <> $1 LIMIT 1) AS line_id",
        org_id,
        id,
        &line_ids.to_vec(),
    )
    .fetch_one(connection)
    .await?;
    if foreign.order_id.is_some() {
        return Err(reject_id(&FieldPath::ROOT));
    }
    line_ids.check_available(foreign.line_id)
}

/// A received quantity is proof of one SKU in one order, so it must not carry over to another.
async fn check_received_lines(
    connection: &mut PgConnection,
    id: Uuid,
    lines: &[PackingLinePlan],
    line_ids: &PlanIds,
) -> ApiResult<()> {
    let received_lines = sqlx::query!(
        r#"SELECT id AS "id!", stored.packing_order_id, stored.sku, planned.sku AS "planned_sku!"
           FROM jsonb_populate_recordset(NULL::packing_line, $1) AS planned
           JOIN packing_line AS stored USING (id)
           WHERE stored.qty_received > 0"#,
        Json(lines) as _,
    )
    .fetch_all(connection)
    .await?;
    let changed_line = received_lines
        .iter()
        .find(|line| line.packing_order_id != id || normalize_code(&line.sku) != line.planned_sku);
    match changed_line {
        Some(line) => Err(line_ids.get_path(line.id).reject(
            "id",
            "was received with another SKU or in another order; give this line a new id",
        )),
        None => Ok(()),
    }
}

async fn upsert_packing_order(
    connection: &mut PgConnection,
    id: Uuid,
    plan: &PackingOrderPlan,
) -> ApiResult<u64> {
    let result = sqlx::query!(
        "INSERT INTO packing_order AS stored (id, driver_id, number) VALUES ($1, $2, $3)
         ON CONFLICT (id) DO UPDATE SET driver_id = $2, number = $3, removed_at = NULL
         WHERE (stored.driver_id, stored.number) <> ($2, $3) OR stored.removed_at IS NOT NULL",
        id,
        plan.driver_id,
        plan.number,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

async fn replace_lines(
    connection: &mut PgConnection,
    id: Uuid,
    lines: &[PackingLinePlan],
    line_ids: &PlanIds,
) -> ApiResult<u64> {
    let removed = sqlx::query!(
        "UPDATE packing_line SET removed_at = now()
         WHERE packing_order_id = $1 AND id <> ALL ($2) AND removed_at IS NULL
             AND (SELECT status FROM packing_order WHERE id = $1) <> 'completed'",
        id,
        &line_ids.to_vec(),
    )
    .execute(&mut *connection)
    .await?;
    let upserted = sqlx::query!(
        "INSERT INTO packing_line (id, packing_order_id, sku, description, qty_expected)
         SELECT id, $1, sku, description, qty_expected
         FROM jsonb_populate_recordset(NULL::packing_line, $2)
         EXCEPT
         SELECT id, packing_order_id, sku, description, qty_expected
         FROM packing_line WHERE packing_order_id = $1 AND removed_at IS NULL
         ON CONFLICT (id) DO UPDATE
         SET packing_order_id = excluded.packing_order_id, sku = excluded.sku,
             description = excluded.description, qty_expected = excluded.qty_expected,
             removed_at = NULL",
        id,
        Json(lines) as _,
    )
    .execute(connection)
    .await?;
    Ok(removed.rows_affected() + upserted.rows_affected())
}
