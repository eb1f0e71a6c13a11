//! Configuration from environment variables. Every error names its variable.

use std::env::{self, VarError};
use std::fmt::Display;
use std::net::{Ipv4Addr, SocketAddr};
use std::num::NonZeroU32;
use std::path::PathBuf;
use std::str::FromStr;

use actix_web::http::Uri;
use anyhow::{Context, Result, anyhow, bail, ensure};
use lettre::message::Mailbox;
use lettre::{AsyncSmtpTransport, Tokio1Executor};
use sqlx::postgres::PgConnectOptions;

use crate::tls;

const DEFAULT_BIND_ADDRESS: (Ipv4Addr, u16) = (Ipv4Addr::LOCALHOST, 8080);
const DEFAULT_DATABASE_POOL_SIZE: u32 = 16;
const MIN_JWT_SECRET_BYTES: usize = 32;

// Holds secrets, so it does not implement `Debug`.
pub struct Config {
    pub database: PgConnectOptions,
    pub database_pool_size: u32,
    pub bind_address: SocketAddr,
    pub jwt_secret: String,
    pub file_directory: PathBuf,
    pub tls: Option<rustls::ServerConfig>,
    pub cors_allowed_origins: Vec<String>,
    pub mail: Option<MailConfig>,
}

#[derive(Clone)]
pub struct MailConfig {
    pub transport: AsyncSmtpTransport<Tokio1Executor>,
    pub from_address: Mailbox,
}

impl Config {
    pub fn from_env() -> Result<Self> {
        let config = Self {
            database: read_database_options()?,
            database_pool_size: read_optional("DATABASE_POOL_SIZE")?
                .map_or(DEFAULT_DATABASE_POOL_SIZE, NonZeroU32::get),
            bind_address: read_optional("BIND_ADDRESS")?.unwrap_or(DEFAULT_BIND_ADDRESS.into()),
            jwt_secret: read_required("JWT_SECRET")?,
            file_directory: read_required("FILE_DIRECTORY")?,
            tls: read_tls_config()?,
            cors_allowed_origins: read_cors_origins()?,
            mail: read_mail_config()?,
        };
        ensure!(
            config.jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET must have at least {MIN_JWT_SECRET_BYTES} bytes; generate one with `openssl rand -hex 32`"
        );
        let is_behind_tls_proxy = read_flag("BEHIND_TLS_PROXY")?;
        ensure!(
            config.tls.is_some() || is_behind_tls_proxy || config.bind_address.ip().is_loopback(),
            "BIND_ADDRESS {} is not a loopback address: set TLS_CERTIFICATE_PATH and TLS_PRIVATE_KEY_PATH, or BEHIND_TLS_PROXY=true",
            config.bind_address
        );
        Ok(config)
    }
}

pub fn read_database_options() -> Result<PgConnectOptions> {
    read_required("DATABASE_URL")
}

fn read_tls_config() -> Result<Option<rustls::ServerConfig>> {
    read_pair::<PathBuf, PathBuf>("TLS_CERTIFICATE_PATH", "TLS_PRIVATE_KEY_PATH")?
        .map(|(certificate_path, key_path)| tls::load_server_config(&certificate_path, &key_path))
        .transpose()
}

fn read_mail_config() -> Result<Option<MailConfig>> {
    let Some((url, from_address)) = read_pair::<String, _>("SMTP_URL", "MAIL_FROM_ADDRESS")? else {
        return Ok(None);
    };
    let builder =
        AsyncSmtpTransport::<Tokio1Executor>::from_url(&url).context("SMTP_URL is invalid")?;
    Ok(Some(MailConfig {
        transport: builder.build(),
        from_address,
    }))
}

fn read_cors_origins() -> Result<Vec<String>> {
    let origins: String = read_optional("CORS_ALLOWED_ORIGINS")?.unwrap_or_default();
    origins
        .split(',')
        .map(|origin| origin.trim().trim_end_matches('/').to_lowercase())
        .filter(|origin| !origin.is_empty())
        .map(|origin| {
            let is_origin = origin.parse::<Uri>().is_ok_and(|uri| {
                uri.scheme().is_some() && uri.path() == "/" && uri.query().is_none()
            });
            ensure!(
                is_origin && !origin.contains('*'),
                "CORS_ALLOWED_ORIGINS is invalid: {origin:?} is not an origin such as https://example.com"
            );
            Ok(origin)
        })
        .collect()
}

fn read_flag(name: &str) -> Result<bool> {
    let value: Option<String> = read_optional(name)?;
    match value.map(|value| value.to_lowercase()).as_deref() {
        Some("true" | "1") => Ok(true),
        Some("false" | "0") | None => Ok(false),
        Some(_) => bail!("{name} must be true or false"),
    }
}

/// Reads two variables that are valid only together.
fn read_pair<A, B>(first_name: &str, second_name: &str) -> Result<Option<(A, B)>>
where
    A: FromStr<Err: Display>,
    B: FromStr<Err: Display>,
{
    match (read_optional(first_name)?, read_optional(second_name)?) {
        (Some(first), Some(second)) => Ok(Some((first, second))),
        (None, None) => Ok(None),
        (Some(_), None) => bail!("{second_name} is required when {first_name} is set"),
        (None, Some(_)) => bail!("{first_name} is required when {second_name} is set"),
    }
}

fn read_required<T: FromStr<Err: Display>>(name: &str) -> Result<T> {
    read_optional(name)?.with_context(|| format!("{name} is not set"))
}

/// A blank variable counts as unset. An error omits the value, which can be a secret.
fn read_optional<T: FromStr<Err: Display>>(name: &str) -> Result<Option<T>> {
    match env::var(name).as_deref().map(str::trim) {
        Ok("") | Err(VarError::NotPresent) => Ok(None),
        Ok(value) => value
            .parse()
            .map(Some)
            .map_err(|error| anyhow!("{name} is invalid: {error}")),
        Err(VarError::NotUnicode(_)) => bail!("{name} is not valid UTF-8"),
    }
}
