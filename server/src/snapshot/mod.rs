//! `GET /manifest`: a driver's work for one date, read in one database snapshot.

pub mod queries;
mod read_queue;
pub mod rows;

use std::collections::HashSet;

use actix_web::http::header::{ETag, EntityTag, IfNoneMatch};
use actix_web::{HttpMessage, HttpRequest, HttpResponse, get, web};
use chrono::NaiveDate;
use serde::Deserialize;
use sqlx::{PgConnection, PgExecutor, PgPool, PgTransaction};
use utoipa::IntoParams;
use uuid::Uuid;

pub use self::read_queue::SnapshotReadQueue;
use self::rows::{Snapshot, Stop};
use crate::auth::{AuthenticatedDriver, Driver};
use crate::error::ApiResult;
use crate::organizations::Organization;
use crate::validation::check_year;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ManifestQuery {
    /// The phone's local date.
    date: NaiveDate,
}

/// Returns the driver's work for a date.
///
/// That is the manifests of `date` and the next day, open manifests of the last 7 days that have
/// an open or recently closed stop, any manifest with a run in progress, and the packing orders
/// that are open or recently completed. "Recently" is since the start of the previous day in UTC.
#[utoipa::path(
    tag = "driver",
    params(ManifestQuery),
    security(("access_token" = [])),
    responses(
        (status = OK, body = Snapshot, headers(("ETag" = String))),
        (status = NOT_MODIFIED, description = "`If-None-Match` names the current snapshot"),
    )
)]
#[get("/manifest")]
pub async fn get_manifest(
    request: HttpRequest,
    pool: web::Data<PgPool>,
    read_queue: web::Data<SnapshotReadQueue>,
    driver: AuthenticatedDriver,
    query: web::Query<ManifestQuery>,
) -> ApiResult<HttpResponse> {
    check_year("date", query.date)?;
    // The tag is weak because the bytes depend on the content encoding.
    let create_tag =
        |revision| EntityTag::new_weak(format!("{}.{}.{revision}", driver.driver_id, query.date));

    let current_tag = create_tag(driver.revision);
    if let Some(IfNoneMatch::Items(client_tags)) = request.get_header()
        && client_tags.iter().any(|tag| tag.weak_eq(&current_tag))
    {
        return Ok(HttpResponse::NotModified()
            .insert_header(ETag(current_tag))
            .finish());
    }

    let _permit = read_queue.acquire_permit().await?;
    let mut transaction = begin_consistent_read(&pool).await?;
    let snapshot = load_snapshot(&mut transaction, driver.driver_id, query.date).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Ok()
        .insert_header(ETag(create_tag(snapshot.revision)))
        .json(snapshot))
}

/// Begins a transaction in which every query sees the same revision.
pub async fn begin_consistent_read(pool: &PgPool) -> sqlx::Result<PgTransaction<'static>> {
    pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await
}

pub async fn get_revision(executor: impl PgExecutor<'_>, driver_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "SELECT revision FROM driver_revision WHERE driver_id = $1",
        driver_id
    )
    .fetch_one(executor)
    .await
}

async fn load_snapshot(
    connection: &mut PgConnection,
    driver_id: Uuid,
    date: NaiveDate,
) -> sqlx::Result<Snapshot> {
    let account = sqlx::query!(
        "SELECT revision, org_id, code, name, dispatch_phone, display_name, vehicle_id
         FROM driver
         JOIN driver_revision ON driver_revision.driver_id = driver.id
         JOIN organization ON organization.id = driver.org_id
         WHERE driver.id = $1",
        driver_id,
    )
    .fetch_one(&mut *connection)
    .await?;

    let manifests = queries::list_manifests(connection, driver_id, date).await?;
    let manifest_ids: Vec<_> = manifests.iter().map(|row| row.id).collect();
    let work_orders = queries::list_work_orders(connection, &manifest_ids, &[]).await?;
    let work_order_ids: Vec<_> = work_orders.iter().map(|row| row.id).collect();
    let stops = queries::list_stops(connection, &work_order_ids, &[]).await?;
    let stop_ids: Vec<_> = stops.iter().map(|row| row.id).collect();
    let packing_orders = queries::list_packing_orders(connection, driver_id, date).await?;
    let order_ids: Vec<_> = packing_orders.iter().map(|row| row.id).collect();
    let external_pickup_ids = list_external_pickup_ids(&stops);

    Ok(Snapshot {
        revision: account.revision,
        date,
        organization: Organization {
            id: account.org_id,
            code: account.code,
            name: account.name,
            dispatch_phone: account.dispatch_phone,
        },
        driver: Driver {
            id: driver_id,
            display_name: account.display_name,
            vehicle_id: account.vehicle_id,
        },
        manifests,
        work_orders,
        stops,
        pieces: queries::list_pieces(connection, &stop_ids, &[]).await?,
        linked_pickups: queries::list_linked_pickups(connection, &external_pickup_ids).await?,
        package_seats: queries::list_package_seats(connection, driver_id).await?,
        packing_orders,
        packing_lines: queries::list_packing_lines(connection, &order_ids).await?,
        paperwork_docs: queries::list_paperwork_docs(connection, &stop_ids, &order_ids).await?,
        piece_receipts: queries::list_piece_receipts(connection, &stop_ids, &order_ids).await?,
    })
}

/// Returns the pickups that `stops` link to and that are not among them.
fn list_external_pickup_ids(stops: &[Stop]) -> Vec<Uuid> {
    let stop_ids: HashSet<_> = stops.iter().map(|stop| stop.id).collect();
    let pickup_ids = stops.iter().filter_map(|stop| stop.linked_pickup_stop_id);
    pickup_ids.filter(|id| !stop_ids.contains(id)).collect()
}
