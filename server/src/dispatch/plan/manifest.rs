use actix_web::{HttpResponse, delete, put, web};
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::fields::FieldPath;
use super::ids::reject_id;
use super::manifest_checks::{check_no_dependent_deliveries, check_stored_rows};
use super::manifest_request::{ManifestPlan, ManifestRows};
use super::{PlanResponse, begin_plan_transaction, check_driver};
use crate::auth::DispatchKey;
use crate::error::{ApiError, ApiResult};
use crate::extract::JsonBody;
use crate::limits::MAX_MANIFEST_BODY_BYTES;

/// Creates or replaces a manifest's plan.
///
/// Work orders, stops and pieces that are omitted are removed, except closed stops and extra
/// pieces. A work order or stop that is in another manifest moves to this one.
#[utoipa::path(
    tag = "dispatch",
    security(("dispatch_api_key" = [])),
    request_body = ManifestPlan,
    responses((status = OK, body = PlanResponse))
)]
#[put("/dispatch/manifests/{id}")]
pub async fn put_manifest(
    key: DispatchKey,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
    JsonBody(plan): JsonBody<ManifestPlan, MAX_MANIFEST_BODY_BYTES>,
) -> ApiResult<web::Json<PlanResponse>> {
    let rows = ManifestRows::parse(*id, plan)?;
    let mut transaction = begin_plan_transaction(&pool).await?;
    check_driver(&mut transaction, key.org_id, rows.driver_id).await?;
    let mut row_count = upsert_manifest(&mut transaction, key.org_id, &rows).await?;
    check_stored_rows(&mut transaction, key.org_id, &rows).await?;

    row_count += upsert_work_orders(&mut transaction, &rows).await?;
    row_count += remove_omitted_stops(&mut transaction, &rows).await?;
    check_no_dependent_deliveries(&mut transaction, &rows).await?;
    row_count += upsert_stops(&mut transaction, &rows).await?;
    row_count += remove_omitted_work_orders(&mut transaction, &rows).await?;
    row_count += remove_omitted_pieces(&mut transaction, &rows).await?;
    row_count += upsert_pieces(&mut transaction, &rows).await?;
    transaction.commit().await?;
    Ok(web::Json(PlanResponse {
        changed: row_count > 0,
    }))
}

/// Removes a manifest from its driver's phone. Its results stay readable, and a PUT restores it.
#[utoipa::path(
    tag = "dispatch",
    security(("dispatch_api_key" = [])),
    responses((status = NO_CONTENT))
)]
#[delete("/dispatch/manifests/{id}")]
pub async fn remove_manifest(
    key: DispatchKey,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_plan_transaction(&pool).await?;
    sqlx::query!(
        "UPDATE manifest SET removed_at = coalesce(removed_at, now())
         WHERE org_id = $1 AND id = $2 RETURNING id",
        key.org_id,
        *id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound("manifest"))?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn upsert_manifest(
    connection: &mut PgConnection,
    org_id: Uuid,
    rows: &ManifestRows,
) -> ApiResult<u64> {
    let owner_id = sqlx::query_scalar!("SELECT org_id FROM manifest WHERE id = $1", rows.id)
        .fetch_optional(&mut *connection)
        .await?;
    if owner_id.is_some_and(|owner_id| owner_id != org_id) {
        return Err(reject_id(&FieldPath::ROOT));
    }
    let result = sqlx::query!(
        "INSERT INTO manifest AS stored (id, org_id, driver_id, date, status)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (id) DO UPDATE
         SET driver_id = $3, date = $4, status = $5, removed_at = NULL
         WHERE (stored.driver_id, stored.date, stored.status) <> ($3, $4, $5)
             OR stored.removed_at IS NOT NULL",
        rows.id,
        org_id,
        rows.driver_id,
        rows.date,
        rows.status as _,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

// In the upserts, EXCEPT drops the unchanged rows, which ON CONFLICT would lock and so rewrite.

async fn upsert_work_orders(connection: &mut PgConnection, rows: &ManifestRows) -> ApiResult<u64> {
    let result = sqlx::query!(
        "INSERT INTO work_order (id, manifest_id, number, kind, seq, planned_minutes)
         SELECT id, $1, number, kind, seq, planned_minutes
         FROM jsonb_populate_recordset(NULL::work_order, $2)
         EXCEPT
         SELECT id, manifest_id, number, kind, seq, planned_minutes
         FROM work_order WHERE manifest_id = $1 AND removed_at IS NULL
         ON CONFLICT (id) DO UPDATE
         SET manifest_id = excluded.manifest_id, number = excluded.number, kind = excluded.kind,
             seq = excluded.seq, planned_minutes = excluded.planned_minutes, removed_at = NULL",
        rows.id,
        Json(&rows.work_orders) as _,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

async fn upsert_stops(connection: &mut PgConnection, rows: &ManifestRows) -> ApiResult<u64> {
    let result = sqlx::query!(
        "INSERT INTO stop (id, work_order_id, seq, kind, linked_pickup_stop_id, name, address,
             contact_phone, note, lat, lng, window_start, window_end)
         SELECT id, work_order_id, seq, kind, linked_pickup_stop_id, name, address,
             contact_phone, note, lat, lng, window_start, window_end
         FROM jsonb_populate_recordset(NULL::stop, $2)
         EXCEPT
         SELECT id, work_order_id, seq, kind, linked_pickup_stop_id, name, address,
             contact_phone, note, lat, lng, window_start, window_end
         FROM stop WHERE work_order_id IN (SELECT unnest($1::uuid[])) AND removed_at IS NULL
         ON CONFLICT (id) DO UPDATE
         SET work_order_id = excluded.work_order_id, seq = excluded.seq, kind = excluded.kind,
             linked_pickup_stop_id = excluded.linked_pickup_stop_id, name = excluded.name,
             address = excluded.address, contact_phone = excluded.contact_phone,
             note = excluded.note, lat = excluded.lat, lng = excluded.lng,
             window_start = excluded.window_start, window_end = excluded.window_end,
             removed_at = NULL",
        &rows.work_order_ids.to_vec(),
        Json(&rows.stops) as _,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

async fn upsert_pieces(connection: &mut PgConnection, rows: &ManifestRows) -> ApiResult<u64> {
    let result = sqlx::query!(
        "INSERT INTO piece (id, stop_id, barcode, description)
         SELECT * FROM unnest($2::uuid[], $3::uuid[], $4::text[], $5::text[])
         EXCEPT
         SELECT id, stop_id, barcode, description
         FROM piece WHERE stop_id IN (SELECT unnest($1::uuid[])) AND removed_at IS NULL
         ON CONFLICT (id) DO UPDATE
         SET stop_id = excluded.stop_id, barcode = excluded.barcode,
             description = excluded.description, removed_at = NULL",
        &rows.stop_ids.to_vec(),
        &rows.pieces.ids,
        &rows.pieces.stop_ids,
        &rows.pieces.barcodes,
        &rows.pieces.descriptions,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

/// Keeps closed stops: some systems send only the remaining work, and removing a completed pickup
/// would hold its deliveries again.
async fn remove_omitted_stops(
    connection: &mut PgConnection,
    rows: &ManifestRows,
) -> ApiResult<u64> {
    let result = sqlx::query!(
        "UPDATE stop SET removed_at = now()
         WHERE work_order_id IN (SELECT id FROM work_order WHERE manifest_id = $1)
             AND id NOT IN (SELECT unnest($2::uuid[]))
             AND status IN ('pending', 'held', 'arrived') AND removed_at IS NULL",
        rows.id,
        &rows.stop_ids.to_vec(),
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

/// Keeps a work order that still has a stop, which at this point is a closed one.
async fn remove_omitted_work_orders(
    connection: &mut PgConnection,
    rows: &ManifestRows,
) -> ApiResult<u64> {
    let result = sqlx::query!(
        "UPDATE work_order SET removed_at = now()
         WHERE manifest_id = $1 AND id NOT IN (SELECT unnest($2::uuid[])) AND removed_at IS NULL
             AND NOT EXISTS (
                 SELECT FROM stop WHERE work_order_id = work_order.id AND stop.removed_at IS NULL
             )",
        rows.id,
        &rows.work_order_ids.to_vec(),
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}

async fn remove_omitted_pieces(
    connection: &mut PgConnection,
    rows: &ManifestRows,
) -> ApiResult<u64> {
    let result = sqlx::query!(
        "UPDATE piece SET removed_at = now()
         WHERE stop_id IN (
                 SELECT id FROM stop
                 WHERE id IN (SELECT unnest($1::uuid[])) AND status IN ('pending', 'held', 'arrived')
             )
             AND id NOT IN (SELECT unnest($2::uuid[])) AND expected AND removed_at IS NULL",
        &rows.stop_ids.to_vec(),
        &rows.pieces.ids,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected())
}
