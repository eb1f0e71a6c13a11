use actix_web::{get, web};
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::stop::{StopResult, load_stops};
use super::work_order::{WorkOrderResult, load_work_orders};
use crate::auth::DispatchKey;
use crate::dispatch::plan::parse_date;
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};
use crate::snapshot::begin_consistent_read;
use crate::work::ManifestStatus;

#[derive(Serialize, ToSchema)]
struct ManifestSummary {
    id: Uuid,
    driver_id: Uuid,
    date: NaiveDate,
    status: ManifestStatus,
    #[schema(required)]
    removed_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
struct ManifestResult {
    #[serde(flatten)]
    summary: ManifestSummary,
    work_orders: Vec<WorkOrderResult>,
    /// In the order of their work orders, then by `seq`.
    stops: Vec<StopResult>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ManifestFilter {
    #[param(format = Date)]
    date: String,
}

/// Lists the manifests of a date.
#[utoipa::path(
    tag = "dispatch",
    security(("dispatch_api_key" = [])),
    params(ManifestFilter, PageQuery),
    responses((status = OK, body = Page<ManifestSummary>))
)]
#[get("/dispatch/manifests")]
pub async fn list_manifests(
    key: DispatchKey,
    pool: web::Data<PgPool>,
    filter: web::Query<ManifestFilter>,
    query: web::Query<PageQuery>,
) -> ApiResult<web::Json<Page<ManifestSummary>>> {
    let fetch_limit = query.get_fetch_limit()?;
    let manifests = sqlx::query_as!(
        ManifestSummary,
        r#"SELECT id, driver_id, date, status AS "status: _", removed_at
           FROM manifest
           WHERE org_id = $1 AND date = $2 AND ($3::uuid IS NULL OR id > $3)
           ORDER BY id
           LIMIT $4"#,
        key.org_id,
        parse_date("date", &filter.date)?,
        query.parse_cursor::<Uuid>()?,
        fetch_limit,
    )
    .fetch_all(pool.get_ref())
    .await?;
    Ok(web::Json(Page::new(manifests, fetch_limit, |manifest| {
        manifest.id.to_string()
    })))
}

/// Reads a manifest with the results of all its work orders and stops.
#[utoipa::path(
    tag = "dispatch",
    security(("dispatch_api_key" = [])),
    responses((status = OK, body = ManifestResult))
)]
#[get("/dispatch/manifests/{id}")]
pub async fn get_manifest_result(
    key: DispatchKey,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<ManifestResult>> {
    let mut transaction = begin_consistent_read(&pool).await?;
    let manifest = sqlx::query_as!(
        ManifestSummary,
        r#"SELECT id, driver_id, date, status AS "status: _", removed_at
           FROM manifest WHERE org_id = $1 AND id = $2"#,
        key.org_id,
        *id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::NotFound("manifest"))?;
    let children = sqlx::query!(
        r#"SELECT ARRAY(SELECT id FROM work_order WHERE manifest_id = $1) AS "work_order_ids!",
               ARRAY(
                   SELECT stop.id FROM stop JOIN work_order ON work_order.id = work_order_id
                   WHERE manifest_id = $1
               ) AS "stop_ids!""#,
        *id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    Ok(web::Json(ManifestResult {
        summary: manifest,
        work_orders: load_work_orders(&mut transaction, key.org_id, &children.work_order_ids)
            .await?,
        stops: load_stops(&mut transaction, key.org_id, &children.stop_ids).await?,
    }))
}
