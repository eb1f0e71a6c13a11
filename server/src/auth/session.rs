use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest, HttpResponse, post, web};
use chrono::{DateTime, Utc};
use futures_util::future::LocalBoxFuture;
use serde::Deserialize;
use sqlx::{PgExecutor, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::parse_bearer_token;
use super::token::{SESSION_LIFETIME, TokenCodec, TokenKind, TokenPair};
use crate::error::{ApiError, ApiResult};
use crate::extract::{JsonBody, get_app_data};

/// Extracts the driver from a request's access token. It reads the session on every request,
/// in one primary-key query, so that revocation takes effect at once on every instance.
#[derive(Clone, Copy, Debug)]
pub struct AuthenticatedDriver {
    pub driver_id: Uuid,
    pub org_id: Uuid,
    pub session_id: Uuid,
    pub token_expires_at: DateTime<Utc>,
    /// The driver's revision when the session was read, which answers most conditional requests.
    pub revision: i64,
}

struct Session {
    org_id: Uuid,
    revision: i64,
}

impl FromRequest for AuthenticatedDriver {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let bearer = parse_bearer_token(&request)?;
            authenticate_access_token(
                get_app_data(&request)?,
                get_app_data(&request)?,
                bearer.token(),
            )
            .await
        })
    }
}

pub async fn authenticate_access_token(
    pool: &PgPool,
    token_codec: &TokenCodec,
    access_token: &str,
) -> ApiResult<AuthenticatedDriver> {
    let claims = token_codec.decode_token(access_token, TokenKind::Access)?;
    let session = find_session(pool, claims.driver_id, claims.session_id).await?;
    Ok(AuthenticatedDriver {
        driver_id: claims.driver_id,
        org_id: session.org_id,
        session_id: claims.session_id,
        token_expires_at: claims.expires_at,
        revision: session.revision,
    })
}

/// Fails with `AccountDisabled` or `SessionRevoked` when `driver` is no longer signed in.
pub async fn check_session(pool: &PgPool, driver: &AuthenticatedDriver) -> ApiResult<()> {
    find_session(pool, driver.driver_id, driver.session_id)
        .await
        .map(drop)
}

async fn find_session(pool: &PgPool, driver_id: Uuid, session_id: Uuid) -> ApiResult<Session> {
    let driver = sqlx::query!(
        r#"SELECT org_id, active, revision,
                  EXISTS (SELECT FROM driver_session
                          WHERE id = $2 AND driver_id = $1 AND expires_at > now()) AS "has_session!"
           FROM driver JOIN driver_revision ON driver_id = id WHERE id = $1"#,
        driver_id,
        session_id,
    )
    .fetch_optional(pool)
    .await?;
    match driver {
        Some(driver) if !driver.active => Err(ApiError::AccountDisabled),
        Some(driver) if driver.has_session => Ok(Session {
            org_id: driver.org_id,
            revision: driver.revision,
        }),
        _ => Err(ApiError::SessionRevoked),
    }
}

pub async fn revoke_sessions(executor: impl PgExecutor<'_>, driver_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM driver_session WHERE driver_id = $1", driver_id)
        .execute(executor)
        .await?;
    Ok(())
}

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct RefreshRequest {
    refresh_token: String,
}

/// Exchanges a refresh token for a new pair.
///
/// A refresh token stays valid until its successor is presented, so a lost response signs
/// nobody out.
#[utoipa::path(tag = "auth", request_body = RefreshRequest, responses((status = OK, body = TokenPair)))]
#[post("/auth/refresh")]
pub async fn refresh_session(
    pool: web::Data<PgPool>,
    token_codec: web::Data<TokenCodec>,
    JsonBody(request): JsonBody<RefreshRequest>,
) -> ApiResult<web::Json<TokenPair>> {
    let claims = token_codec.decode_token(&request.refresh_token, TokenKind::Refresh)?;
    find_session(&pool, claims.driver_id, claims.session_id).await?;
    let result = sqlx::query!(
        "UPDATE driver_session SET presented_generation = $2, expires_at = $3
         WHERE id = $1 AND presented_generation <= $2",
        claims.session_id,
        claims.generation,
        Utc::now() + SESSION_LIFETIME,
    )
    .execute(pool.get_ref())
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::InvalidToken);
    }
    Ok(web::Json(token_codec.encode_pair(
        claims.driver_id,
        claims.session_id,
        claims.generation + 1,
    )?))
}

/// Ends the refresh token's session. Ending it again succeeds.
#[utoipa::path(
    tag = "auth",
    request_body = RefreshRequest,
    responses((status = NO_CONTENT, description = "The session has ended"))
)]
#[post("/auth/logout")]
pub async fn log_out(
    pool: web::Data<PgPool>,
    token_codec: web::Data<TokenCodec>,
    JsonBody(request): JsonBody<RefreshRequest>,
) -> ApiResult<HttpResponse> {
    let claims = token_codec.decode_token(&request.refresh_token, TokenKind::Refresh)?;
    sqlx::query!(
        "DELETE FROM driver_session WHERE id = $1",
        claims.session_id
    )
    .execute(pool.get_ref())
    .await?;
    Ok(HttpResponse::NoContent().finish())
}
