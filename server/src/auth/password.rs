use std::sync::Arc;

use anyhow::{Context, Result};
use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher as _, PasswordVerifier as _};
use tokio::sync::Semaphore;
use unicode_normalization::UnicodeNormalization;

use crate::error::{ApiError, ApiResult};
use crate::limits::{MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH};
use crate::validation::{check_max_length, check_no_control_characters};

/// Keyboards differ in whether they append these to an emoji.
const VARIATION_SELECTORS: [char; 2] = ['\u{FE0E}', '\u{FE0F}'];

/// Runs Argon2 on the blocking pool, one hash per core at a time, because each takes 19 MiB.
pub struct PasswordHasher {
    permits: Arc<Semaphore>,
    dummy_hash: String,
}

impl PasswordHasher {
    pub fn new() -> Result<Self> {
        Ok(Self {
            permits: Arc::new(Semaphore::new(std::thread::available_parallelism()?.get())),
            dummy_hash: compute_hash("")?,
        })
    }

    pub async fn hash_password(&self, password: &str) -> Result<String> {
        let password = normalize_password(password);
        self.run_blocking(move || compute_hash(&password)).await
    }

    /// Takes as long without a `stored_hash` as with one, so that timing reveals no usernames.
    pub async fn verify_password(&self, password: &str, stored_hash: Option<&str>) -> Result<bool> {
        let password = normalize_password(password);
        let hash = PasswordHash::new(stored_hash.unwrap_or(&self.dummy_hash))
            .context("password_hash is not a PHC string")?;
        let is_match = self
            .run_blocking(move || {
                Ok(Argon2::default()
                    .verify_password(password.as_bytes(), &hash)
                    .is_ok())
            })
            .await?;
        Ok(is_match && stored_hash.is_some())
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> Result<T> + Send + 'static,
    ) -> Result<T> {
        // The task owns the permit, because it keeps running when its request is cancelled.
        let permit = self.permits.clone().acquire_owned().await?;
        tokio::task::spawn_blocking(move || {
            let _permit = permit;
            task()
        })
        .await?
    }
}

pub fn check_new_password(password: &str) -> ApiResult<()> {
    check_max_length("password", password, MAX_PASSWORD_LENGTH)?;
    check_no_control_characters("password", password)?;
    if normalize_password(password).chars().count() < MIN_PASSWORD_LENGTH {
        return Err(ApiError::InvalidRequest(format!(
            "password: must have at least {MIN_PASSWORD_LENGTH} characters"
        )));
    }
    Ok(())
}

/// Surrounding whitespace is dropped because pasting a password often adds some.
fn normalize_password(password: &str) -> String {
    password
        .trim()
        .replace(VARIATION_SELECTORS, "")
        .nfkc()
        .collect()
}

fn compute_hash(password: &str) -> Result<String> {
    Ok(Argon2::default()
        .hash_password(password.as_bytes())?
        .to_string())
}
