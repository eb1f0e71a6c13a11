use actix_web::{get, web};
use serde::Serialize;
use sqlx::{Connection, PgPool};
use utoipa::ToSchema;

use crate::error::ApiResult;

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
}

/// Answers 200 when the database answers, and 503 otherwise.
#[utoipa::path(tag = "health", responses((status = OK, body = Health)))]
#[get("/health")]
pub async fn get_health(pool: web::Data<PgPool>) -> ApiResult<web::Json<Health>> {
    pool.acquire().await?.ping().await?;
    Ok(web::Json(Health { status: "ok" }))
}
