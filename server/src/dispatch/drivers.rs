use actix_web::{get, web};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::admin::{DriverAccount, find_driver_page};
use crate::auth::DispatchKey;
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};

#[derive(Serialize, ToSchema)]
struct DriverPosition {
    driver_id: Uuid,
    lat: f64,
    lng: f64,
    accuracy_m: f64,
    /// The time of the fix, by the phone's clock.
    at: DateTime<Utc>,
    received_at: DateTime<Utc>,
}

/// Lists the organization's drivers, disabled ones included.
#[utoipa::path(
    tag = "dispatch",
    security(("dispatch_api_key" = [])),
    params(PageQuery),
    responses((status = OK, body = Page<DriverAccount>))
)]
#[get("/dispatch/drivers")]
pub async fn list_dispatch_drivers(
    key: DispatchKey,
    pool: web::Data<PgPool>,
    query: web::Query<PageQuery>,
) -> ApiResult<web::Json<Page<DriverAccount>>> {
    find_driver_page(&pool, key.org_id, &query)
        .await
        .map(web::Json)
}

/// Lists the latest position of each driver who has sent one.
#[utoipa::path(
    tag = "dispatch",
    security(("dispatch_api_key" = [])),
    params(PageQuery),
    responses((status = OK, body = Page<DriverPosition>))
)]
#[get("/dispatch/positions")]
pub async fn list_positions(
    key: DispatchKey,
    pool: web::Data<PgPool>,
    query: web::Query<PageQuery>,
) -> ApiResult<web::Json<Page<DriverPosition>>> {
    let fetch_limit = query.get_fetch_limit()?;
    // A ping from a clock that ran ahead ranks by its arrival, or it would hide every later one.
    let positions = sqlx::query_as!(
        DriverPosition,
        r#"SELECT driver.id AS driver_id, lat AS "lat!", lng AS "lng!", accuracy_m AS "accuracy_m!",
               at AS "at!", received_at AS "received_at!"
           FROM driver, LATERAL (
               SELECT * FROM (
                   (SELECT * FROM location_ping WHERE driver_id = driver.id AND at <= now()
                    ORDER BY at DESC LIMIT 1)
                   UNION ALL
                   SELECT * FROM location_ping WHERE driver_id = driver.id AND at > now()
               ) AS candidate
               ORDER BY least(at, received_at) DESC, at DESC
               LIMIT 1
           ) AS ping
           WHERE org_id = $1 AND ($2::uuid IS NULL OR driver.id > $2)
           ORDER BY driver.id
           LIMIT $3"#,
        key.org_id,
        query.parse_cursor::<Uuid>()?,
        fetch_limit,
    )
    .fetch_all(pool.get_ref())
    .await?;
    Ok(web::Json(Page::new(positions, fetch_limit, |position| {
        position.driver_id.to_string()
    })))
}
