//! Drivers' writes that dispatch has to review.

use actix_web::{get, web};
use chrono::{DateTime, Utc};
use futures_util::TryStreamExt;
use futures_util::stream::BoxStream;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::DispatchKey;
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};

/// One payload can have 2 MiB, so a page also ends at this size.
const MAX_PAGE_PAYLOAD_BYTES: usize = 8 * 1024 * 1024;

#[derive(Serialize, ToSchema)]
struct Conflict {
    sequence: i64,
    id: Uuid,
    driver_id: Uuid,
    /// `work_order`, `stop` or `packing_order`.
    target_type: String,
    target_id: Uuid,
    error_code: String,
    /// The outbox item, as JSON text.
    payload: String,
    received_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
struct Rejection {
    sequence: i64,
    id: Uuid,
    driver_id: Uuid,
    error_code: String,
    message: String,
    /// The outbox item, as JSON text.
    payload: String,
    received_at: DateTime<Utc>,
}

/// Lists work that drivers did on a plan that had changed, oldest first.
///
/// To poll, pass the `sequence` of the last item that was processed as `cursor`.
#[utoipa::path(
    tag = "dispatch",
    security(("dispatch_api_key" = [])),
    params(PageQuery),
    responses((status = OK, body = Page<Conflict>))
)]
#[get("/dispatch/conflicts")]
pub async fn list_conflicts(
    key: DispatchKey,
    pool: web::Data<PgPool>,
    query: web::Query<PageQuery>,
) -> ApiResult<web::Json<Page<Conflict>>> {
    let fetch_limit = query.get_fetch_limit()?;
    let rows = sqlx::query_as!(
        Conflict,
        "SELECT sequence, id, driver_id, target_type, target_id, error_code, payload, received_at
         FROM result_change JOIN outbox_conflict ON id = result_id
         WHERE result_change.org_id = $1 AND result_type = 'conflict' AND sequence > $2
         ORDER BY sequence
         LIMIT $3",
        key.org_id,
        query.parse_cursor::<i64>()?.unwrap_or_default(),
        fetch_limit,
    )
    .fetch(pool.get_ref());
    collect_page(
        rows,
        fetch_limit,
        |row| row.payload.len(),
        |row| row.sequence,
    )
    .await
}

/// Lists outbox items that broke a rule and were not applied, oldest first.
///
/// To poll, pass the `sequence` of the last item that was processed as `cursor`.
#[utoipa::path(
    tag = "dispatch",
    security(("dispatch_api_key" = [])),
    params(PageQuery),
    responses((status = OK, body = Page<Rejection>))
)]
#[get("/dispatch/rejections")]
pub async fn list_rejections(
    key: DispatchKey,
    pool: web::Data<PgPool>,
    query: web::Query<PageQuery>,
) -> ApiResult<web::Json<Page<Rejection>>> {
    let fetch_limit = query.get_fetch_limit()?;
    let rows = sqlx::query_as!(
        Rejection,
        "SELECT sequence, id, driver_id, error_code, message, payload, received_at
         FROM result_change JOIN outbox_rejection ON id = result_id
         WHERE result_change.org_id = $1 AND result_type = 'rejection' AND sequence > $2
         ORDER BY sequence
         LIMIT $3",
        key.org_id,
        query.parse_cursor::<i64>()?.unwrap_or_default(),
        fetch_limit,
    )
    .fetch(pool.get_ref());
    collect_page(
        rows,
        fetch_limit,
        |row| row.payload.len(),
        |row| row.sequence,
    )
    .await
}

async fn collect_page<T>(
    mut rows: BoxStream<'_, sqlx::Result<T>>,
    mut fetch_limit: i64,
    get_payload_bytes: impl Fn(&T) -> usize,
    get_sequence: impl Fn(&T) -> i64,
) -> ApiResult<web::Json<Page<T>>> {
    let mut items = Vec::new();
    let mut payload_bytes = 0;
    while let Some(row) = rows.try_next().await? {
        payload_bytes += get_payload_bytes(&row);
        items.push(row);
        if payload_bytes > MAX_PAGE_PAYLOAD_BYTES {
            // The row that exceeds the size starts the next page.
            fetch_limit = items.len() as i64;
            break;
        }
    }
    Ok(web::Json(Page::new(items, fetch_limit, |item| {
        get_sequence(item).to_string()
    })))
}
