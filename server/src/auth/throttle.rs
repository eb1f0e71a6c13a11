use sha2::{Digest, Sha256};
use sqlx::PgExecutor;

use super::normalize_identifier;
use crate::error::{ApiError, ApiResult};

const MAX_ATTEMPTS: i32 = 10;
const WINDOW_MINUTES: i32 = 15;

/// Counts sign-in attempts per account, not per address: a depot's phones share one address.
/// The count is in the database, so it holds across instances.
pub struct LoginThrottle {
    account_sha256: Vec<u8>,
}

impl LoginThrottle {
    pub fn new(organization_code: &str, username: &str) -> Self {
        let account = [organization_code, username]
            .map(normalize_identifier)
            .join("\0");
        Self {
            account_sha256: Sha256::digest(account).to_vec(),
        }
    }

    /// Runs before the password check, so that concurrent guesses cannot exceed the limit.
    pub async fn record_attempt(&self, executor: impl PgExecutor<'_>) -> ApiResult<()> {
        let window = sqlx::query!(
            r#"INSERT INTO login_throttle AS t (account_sha256, attempt_count, expires_at)
               VALUES ($1, 1, now() + make_interval(mins => $2))
               ON CONFLICT (account_sha256) DO UPDATE
               SET attempt_count = CASE WHEN t.expires_at > now() THEN t.attempt_count + 1 ELSE 1 END,
                   expires_at = CASE WHEN t.expires_at > now() THEN t.expires_at ELSE excluded.expires_at END
               RETURNING attempt_count,
                         ceil(extract(epoch FROM expires_at - now()))::bigint AS "remaining_seconds!""#,
            self.account_sha256,
            WINDOW_MINUTES,
        )
        .fetch_one(executor)
        .await?;
        if window.attempt_count > MAX_ATTEMPTS {
            return Err(ApiError::TooManyAttempts {
                retry_after_seconds: window.remaining_seconds,
            });
        }
        Ok(())
    }

    pub async fn clear_attempts(&self, executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
        sqlx::query!(
            "DELETE FROM login_throttle WHERE account_sha256 = $1",
            self.account_sha256
        )
        .execute(executor)
        .await?;
        Ok(())
    }
}
