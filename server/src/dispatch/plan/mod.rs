//! Plans from dispatch. A PUT writes plan columns only, and only the rows that differ.

mod fields;
mod ids;
mod manifest;
mod manifest_checks;
mod manifest_request;
mod packing_order;
mod seats;

use serde::Serialize;
use sqlx::{PgConnection, PgPool, PgTransaction};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use self::fields::FieldPath;
pub use self::fields::parse_date;
use crate::error::ApiResult;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(manifest::put_manifest)
        .service(manifest::remove_manifest)
        .service(packing_order::put_packing_order)
        .service(packing_order::remove_packing_order)
        .service(seats::put_seats);
}

#[derive(Serialize, ToSchema)]
struct PlanResponse {
    /// False if the stored plan was already the same.
    changed: bool,
}

/// Takes the plan lock first, so that no driver's write falls between a check and its statement.
async fn begin_plan_transaction(pool: &PgPool) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    sqlx::query!("SET LOCAL lock_timeout = '15s'")
        .execute(&mut *transaction)
        .await?;
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(get_plan_lock_key())")
        .execute(&mut *transaction)
        .await?;
    Ok(transaction)
}

async fn check_driver(
    connection: &mut PgConnection,
    org_id: Uuid,
    driver_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "SELECT id FROM driver WHERE org_id = $1 AND id = $2",
        org_id,
        driver_id
    )
    .fetch_optional(connection)
    .await?
    .map(drop)
    .ok_or_else(|| FieldPath::ROOT.reject("driver_id", "is not a driver of this organization"))
}
