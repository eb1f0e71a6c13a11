use actix_web::{put, web};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::fields::{FieldPath, parse_quantity};
use super::ids::PlanIds;
use super::{PlanResponse, begin_plan_transaction};
use crate::auth::DispatchKey;
use crate::error::ApiResult;
use crate::extract::JsonBody;
use crate::limits::{MAX_PLAN_BODY_BYTES, MAX_VEHICLE_SEATS};
use crate::validation::{check_count, parse_name};

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct VehicleSeatsPlan {
    seats: Vec<SeatPlan>,
}

#[derive(Deserialize, Serialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct SeatPlan {
    id: Uuid,
    label: String,
    /// The number of pieces above which the app warns that the seat is full.
    capacity: i32,
}

/// Replaces a vehicle's package seats. An empty list removes them all.
#[utoipa::path(
    tag = "dispatch",
    security(("dispatch_api_key" = [])),
    request_body = VehicleSeatsPlan,
    responses((status = OK, body = PlanResponse))
)]
#[put("/dispatch/vehicles/{vehicle_id}/seats")]
pub async fn put_seats(
    key: DispatchKey,
    pool: web::Data<PgPool>,
    vehicle_id: web::Path<String>,
    JsonBody(mut plan): JsonBody<VehicleSeatsPlan, MAX_PLAN_BODY_BYTES>,
) -> ApiResult<web::Json<PlanResponse>> {
    let vehicle_id = parse_name("vehicle_id", &vehicle_id)?;
    let seat_ids = normalize_seats(&mut plan.seats)?;

    let mut transaction = begin_plan_transaction(&pool).await?;
    let foreign_id = sqlx::query_scalar!(
        "SELECT id FROM package_seat WHERE id = ANY ($2) AND org_id <> $1 LIMIT 1",
        key.org_id,
        &seat_ids.to_vec(),
    )
    .fetch_optional(&mut *transaction)
    .await?;
    seat_ids.check_available(foreign_id)?;

    let removed = sqlx::query!(
        "UPDATE package_seat SET removed_at = now()
         WHERE org_id = $1 AND vehicle_id = $2 AND id <> ALL ($3) AND removed_at IS NULL",
        key.org_id,
        vehicle_id,
        &seat_ids.to_vec(),
    )
    .execute(&mut *transaction)
    .await?;
    let upserted = sqlx::query!(
        "INSERT INTO package_seat (id, org_id, vehicle_id, label, capacity)
         SELECT id, $1, $2, label, capacity FROM jsonb_populate_recordset(NULL::package_seat, $3)
         EXCEPT
         SELECT id, org_id, vehicle_id, label, capacity
         FROM package_seat WHERE org_id = $1 AND vehicle_id = $2 AND removed_at IS NULL
         ON CONFLICT (id) DO UPDATE
         SET vehicle_id = excluded.vehicle_id, label = excluded.label,
             capacity = excluded.capacity, removed_at = NULL",
        key.org_id,
        vehicle_id,
        Json(&plan.seats) as _,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(web::Json(PlanResponse {
        changed: removed.rows_affected() + upserted.rows_affected() > 0,
    }))
}

fn normalize_seats(seats: &mut [SeatPlan]) -> ApiResult<PlanIds> {
    check_count("seats", seats.len(), MAX_VEHICLE_SEATS, "seats")?;
    let mut ids = PlanIds::default();
    for (index, seat) in seats.iter_mut().enumerate() {
        let path = FieldPath::ROOT.join_element("seats", index);
        ids.insert(seat.id, &path)?;
        seat.label = parse_name(&path.join("label"), &seat.label)?.to_owned();
        parse_quantity(&path.join("capacity"), seat.capacity)?;
    }
    Ok(ids)
}
