use actix_web::{HttpResponse, delete, put, web};
use serde::Deserialize;
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::{AdminKey, LoginThrottle, PasswordHasher, check_new_password, revoke_sessions};
use crate::error::{ApiError, ApiResult};
use crate::extract::JsonBody;

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct ResetPasswordRequest {
    /// From 8 to 256 characters.
    password: String,
}

/// Sets a driver's password, ends their sessions and lifts their sign-in throttle.
#[utoipa::path(
    tag = "admin",
    security(("admin_api_key" = [])),
    request_body = ResetPasswordRequest,
    responses((status = NO_CONTENT, description = "The password is set"))
)]
#[put("/admin/drivers/{id}/password")]
pub async fn reset_password(
    key: AdminKey,
    pool: web::Data<PgPool>,
    password_hasher: web::Data<PasswordHasher>,
    id: web::Path<Uuid>,
    JsonBody(request): JsonBody<ResetPasswordRequest>,
) -> ApiResult<HttpResponse> {
    check_new_password(&request.password)?;
    let login = find_login(&pool, key.org_id, *id).await?;
    let password_hash = password_hasher.hash_password(&request.password).await?;

    let mut transaction = pool.begin().await?;
    store_password_hash(&mut *transaction, *id, &password_hash).await?;
    revoke_sessions(&mut *transaction, *id).await?;
    let throttle = LoginThrottle::new(&login.organization_code, &login.username);
    throttle.clear_attempts(&mut *transaction).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Signs a driver out on every phone.
#[utoipa::path(
    tag = "admin",
    security(("admin_api_key" = [])),
    responses((status = NO_CONTENT, description = "The sessions have ended"))
)]
#[delete("/admin/drivers/{id}/sessions")]
pub async fn end_sessions(
    key: AdminKey,
    pool: web::Data<PgPool>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    find_login(&pool, key.org_id, *id).await?;
    revoke_sessions(pool.get_ref(), *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

struct Login {
    organization_code: String,
    username: String,
}

/// Fails with `NotFound` for a driver of another organization.
async fn find_login(pool: &PgPool, org_id: Uuid, driver_id: Uuid) -> ApiResult<Login> {
    sqlx::query_as!(
        Login,
        "SELECT o.code AS organization_code, d.auth_user_id AS username
         FROM driver d JOIN organization o ON o.id = d.org_id
         WHERE d.org_id = $1 AND d.id = $2",
        org_id,
        driver_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::NotFound("driver"))
}

pub(super) async fn store_password_hash(
    executor: impl PgExecutor<'_>,
    driver_id: Uuid,
    password_hash: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO driver_credential (driver_id, password_hash) VALUES ($1, $2)
         ON CONFLICT (driver_id) DO UPDATE SET password_hash = excluded.password_hash",
        driver_id,
        password_hash,
    )
    .execute(executor)
    .await?;
    Ok(())
}
