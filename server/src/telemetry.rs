use std::io::IsTerminal;
use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use tracing_subscriber::EnvFilter;

use crate::error::ApiError;

const DEFAULT_LOG_FILTER: &str = "warn,runsheet_server=info";

pub fn init_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(std::io::stdout().is_terminal())
        .init();
}

/// Logs one line per request. Headers, query strings, bodies and the messages of client errors
/// can hold credentials, so they are left out.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let started_at = Instant::now();
    let response = next.call(request).await?;

    let method = response.request().method().as_str();
    let path = response.request().path();
    let status = response.status().as_u16();
    let duration_ms = started_at.elapsed().as_millis();
    match response
        .response()
        .error()
        .and_then(|error| error.as_error::<ApiError>())
    {
        Some(ApiError::Internal(cause) | ApiError::Unavailable(cause)) => {
            tracing::error!(
                method,
                path,
                status,
                duration_ms,
                "request failed: {cause:#}"
            );
        }
        error => {
            let error_code = error.map(ApiError::code);
            tracing::info!(method, path, status, duration_ms, error_code, "request");
        }
    }
    Ok(response)
}
