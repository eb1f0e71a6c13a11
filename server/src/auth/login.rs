use actix_web::{post, web};
use chrono::Utc;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::token::{SESSION_LIFETIME, TokenPair};
use super::{LoginThrottle, PasswordHasher, TokenCodec, normalize_identifier};
use crate::error::{ApiError, ApiResult};
use crate::extract::JsonBody;
use crate::organizations::Organization;

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct LoginRequest {
    organization_code: String,
    username: String,
    password: String,
}

#[derive(Serialize, ToSchema)]
struct LoginResponse {
    #[serde(flatten)]
    tokens: TokenPair,
    driver: Driver,
    organization: Organization,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct Driver {
    pub id: Uuid,
    pub display_name: String,
    #[schema(required)]
    pub vehicle_id: Option<String>,
}

struct Account {
    driver: Driver,
    organization: Organization,
    is_active: bool,
    password_hash: String,
}

/// Starts a driver's session.
///
/// An unknown organization, an unknown username and a wrong password get the same 401. A
/// disabled account gets 403, only after a correct password. Too many attempts get 429.
#[utoipa::path(tag = "auth", request_body = LoginRequest, responses((status = OK, body = LoginResponse)))]
#[post("/auth/login")]
pub async fn log_in(
    pool: web::Data<PgPool>,
    password_hasher: web::Data<PasswordHasher>,
    token_codec: web::Data<TokenCodec>,
    JsonBody(request): JsonBody<LoginRequest>,
) -> ApiResult<web::Json<LoginResponse>> {
    let pool = pool.get_ref();
    let throttle = LoginThrottle::new(&request.organization_code, &request.username);
    throttle.record_attempt(pool).await?;

    let account = find_account(pool, &request).await?;
    let stored_hash = account
        .as_ref()
        .map(|account| account.password_hash.as_str());
    let is_verified = password_hasher
        .verify_password(&request.password, stored_hash)
        .await?;
    let account = account
        .filter(|_| is_verified)
        .ok_or(ApiError::InvalidCredentials)?;
    throttle.clear_attempts(pool).await?;
    if !account.is_active {
        return Err(ApiError::AccountDisabled);
    }

    let session_id = insert_session(pool, &account).await?;
    Ok(web::Json(LoginResponse {
        tokens: token_codec.encode_pair(account.driver.id, session_id, 0)?,
        driver: account.driver,
        organization: account.organization,
    }))
}

async fn find_account(pool: &PgPool, request: &LoginRequest) -> sqlx::Result<Option<Account>> {
    let organization_code = normalize_identifier(&request.organization_code);
    let username = normalize_identifier(&request.username);
    // PostgreSQL refuses NUL in text, so no account has one.
    if organization_code.contains('\0') || username.contains('\0') {
        return Ok(None);
    }
    sqlx::query!(
        r#"SELECT d.id, d.display_name, d.vehicle_id, d.active, c.password_hash,
                  d.org_id, o.code, o.name, o.dispatch_phone
           FROM organization o
           JOIN driver d ON d.org_id = o.id
           JOIN driver_credential c ON c.driver_id = d.id
           WHERE lower(o.code COLLATE "C") = $1 AND d.auth_user_id = $2"#,
        organization_code,
        username,
    )
    .map(|row| Account {
        driver: Driver {
            id: row.id,
            display_name: row.display_name,
            vehicle_id: row.vehicle_id,
        },
        organization: Organization {
            id: row.org_id,
            code: row.code,
            name: row.name,
            dispatch_phone: row.dispatch_phone,
        },
        is_active: row.active,
        password_hash: row.password_hash,
    })
    .fetch_optional(pool)
    .await
}

/// Checks the account again under a lock: a session must not survive a password reset or a
/// disabling that happened while the password was being verified.
async fn insert_session(pool: &PgPool, account: &Account) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO driver_session (driver_id, expires_at)
         SELECT d.id, $3
         FROM driver d JOIN driver_credential c ON c.driver_id = d.id
         WHERE d.id = $1 AND d.active AND c.password_hash = $2
         FOR SHARE
         RETURNING id",
        account.driver.id,
        account.password_hash,
        Utc::now() + SESSION_LIFETIME,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(ApiError::InvalidCredentials)
}
