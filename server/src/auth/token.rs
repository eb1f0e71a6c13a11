use anyhow::Result;
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);
/// Counted from the last refresh.
pub const SESSION_LIFETIME: TimeDelta = TimeDelta::days(30);

#[derive(Serialize, ToSchema)]
pub struct TokenPair {
    access_token: String,
    refresh_token: String,
}

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum TokenKind {
    Access,
    Refresh,
}

#[derive(Serialize, Deserialize)]
pub struct Claims {
    kind: TokenKind,
    #[serde(rename = "sub")]
    pub driver_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    pub generation: i64,
    #[serde(rename = "exp", with = "chrono::serde::ts_seconds")]
    pub expires_at: DateTime<Utc>,
}

/// Signs and verifies access and refresh tokens, with HMAC-SHA-256.
pub struct TokenCodec {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenCodec {
    pub fn new(secret: &str) -> Result<Self> {
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation: Validation {
                leeway: 0,
                ..Validation::default()
            },
        })
    }

    pub(super) fn encode_pair(
        &self,
        driver_id: Uuid,
        session_id: Uuid,
        generation: i64,
    ) -> Result<TokenPair> {
        let encode = |kind, lifetime| {
            let expires_at = Utc::now() + lifetime;
            let claims = Claims {
                kind,
                driver_id,
                session_id,
                generation,
                expires_at,
            };
            jsonwebtoken::encode(&Header::default(), &claims, &self.encoding_key)
        };
        Ok(TokenPair {
            access_token: encode(TokenKind::Access, ACCESS_TOKEN_LIFETIME)?,
            refresh_token: encode(TokenKind::Refresh, SESSION_LIFETIME)?,
        })
    }

    pub(super) fn decode_token(&self, token: &str, expected_kind: TokenKind) -> ApiResult<Claims> {
        jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)
            .ok()
            .map(|token| token.claims)
            .filter(|claims| claims.kind == expected_kind)
            .ok_or(ApiError::InvalidToken)
    }
}
