use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use sha2::{Digest, Sha256};
use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use super::parse_bearer_token;
use crate::error::{ApiError, ApiResult};
use crate::extract::get_app_data;

/// Tells a key from an access token, and lets secret scanners recognize one.
pub const API_KEY_PREFIX: &str = "runsheet_";

#[derive(Clone, Copy, Debug, clap::ValueEnum)]
pub enum ApiKeyRole {
    Admin,
    Dispatch,
}

impl ApiKeyRole {
    fn as_str(self) -> &'static str {
        match self {
            Self::Admin => "admin",
            Self::Dispatch => "dispatch",
        }
    }
}

/// Extracts a request's admin API key.
#[derive(Clone, Copy, Debug)]
pub struct AdminKey {
    pub org_id: Uuid,
}

/// Extracts a request's dispatch API key.
#[derive(Clone, Copy, Debug)]
pub struct DispatchKey {
    pub org_id: Uuid,
}

impl FromRequest for AdminKey {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let org_id = authenticate_api_key(request.clone(), ApiKeyRole::Admin);
        Box::pin(async move {
            Ok(Self {
                org_id: org_id.await?,
            })
        })
    }
}

impl FromRequest for DispatchKey {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let org_id = authenticate_api_key(request.clone(), ApiKeyRole::Dispatch);
        Box::pin(async move {
            Ok(Self {
                org_id: org_id.await?,
            })
        })
    }
}

/// Returns the id of the key's organization.
async fn authenticate_api_key(request: HttpRequest, role: ApiKeyRole) -> ApiResult<Uuid> {
    let key_sha256 = hash_api_key(parse_bearer_token(&request)?.token());
    let key = sqlx::query!(
        "SELECT org_id, role FROM api_key WHERE key_sha256 = $1",
        key_sha256
    )
    .fetch_optional(get_app_data::<PgPool>(&request)?)
    .await?
    .ok_or(ApiError::InvalidToken)?;
    if key.role != role.as_str() {
        return Err(ApiError::WrongRole(role.as_str()));
    }
    Ok(key.org_id)
}

/// Generates the organization's key for `role`, replacing the previous one.
pub async fn issue_api_key(
    executor: impl PgExecutor<'_>,
    org_id: Uuid,
    role: ApiKeyRole,
) -> anyhow::Result<String> {
    let mut secret = [0; 32];
    getrandom::fill(&mut secret)?;
    let key = format!("{API_KEY_PREFIX}{}_{}", role.as_str(), hex::encode(secret));
    sqlx::query!(
        "INSERT INTO api_key (org_id, role, key_sha256) VALUES ($1, $2, $3)
         ON CONFLICT (org_id, role) DO UPDATE SET key_sha256 = excluded.key_sha256",
        org_id,
        role.as_str(),
        hash_api_key(&key),
    )
    .execute(executor)
    .await?;
    Ok(key)
}

/// A key has 256 random bits, so it needs neither a salt nor a slow hash.
fn hash_api_key(key: &str) -> Vec<u8> {
    Sha256::digest(key).to_vec()
}
