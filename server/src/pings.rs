//! `POST /pings`: the positions that a phone records during a run.

use actix_web::{post, web};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::AuthenticatedDriver;
use crate::error::{ApiError, ApiResult};
use crate::extract::JsonBody;
use crate::limits::{MAX_PING_BODY_BYTES, MAX_PINGS};
use crate::validation::{check_count, check_position, check_time};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct LocationPing {
    id: Uuid,
    lat: f64,
    lng: f64,
    accuracy_m: f64,
    at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct PingRequest {
    pings: Vec<LocationPing>,
}

#[derive(Serialize, ToSchema)]
struct PingResponse {
    /// The number of pings that were new.
    stored_count: u64,
}

/// Stores at most 1,000 pings. A ping whose id is already stored is skipped.
#[utoipa::path(
    tag = "driver",
    request_body = PingRequest,
    security(("access_token" = [])),
    responses((status = OK, body = PingResponse))
)]
#[post("/pings")]
pub async fn store_pings(
    pool: web::Data<PgPool>,
    driver: AuthenticatedDriver,
    JsonBody(PingRequest { pings }): JsonBody<PingRequest, MAX_PING_BODY_BYTES>,
) -> ApiResult<web::Json<PingResponse>> {
    check_count("pings", pings.len(), MAX_PINGS, "pings")?;
    for (index, ping) in pings.iter().enumerate() {
        validate_ping(&format!("pings[{index}]"), ping)?;
    }

    // The order prevents a deadlock between two requests that share pings.
    let result = sqlx::query!(
        "INSERT INTO location_ping (id, driver_id, lat, lng, accuracy_m, at)
         SELECT id, $2, lat, lng, accuracy_m, at
         FROM jsonb_populate_recordset(NULL::location_ping, $1) ORDER BY id
         ON CONFLICT (id) DO NOTHING",
        Json(&pings) as _,
        driver.driver_id,
    )
    .execute(pool.get_ref())
    .await?;
    Ok(web::Json(PingResponse {
        stored_count: result.rows_affected(),
    }))
}

fn validate_ping(field: &str, ping: &LocationPing) -> ApiResult<()> {
    if ping.accuracy_m < 0.0 {
        return Err(ApiError::InvalidRequest(format!(
            "{field}.accuracy_m: must not be negative"
        )));
    }
    check_position(field, ping.lat, ping.lng)?;
    check_time(&format!("{field}.at"), ping.at)
}
