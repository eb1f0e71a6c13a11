//! Graceful shutdown.
//!
//! A pooled database connection closes with the Actix worker that opened it, and Actix stops each
//! worker as soon as that worker is idle. So requests are drained before any worker is stopped.

use std::time::Duration;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;
use actix_web::web;
use anyhow::{Result, anyhow};
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::error::ApiError;

const DRAIN_TIMEOUT: Duration = Duration::from_secs(20);

/// Returns a token that SIGINT or SIGTERM cancels.
pub fn listen_for_shutdown() -> Result<CancellationToken> {
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    let shutdown = CancellationToken::new();
    let trigger = shutdown.clone();
    tokio::spawn(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        trigger.cancel();
    });
    Ok(shutdown)
}

/// Completes after `shutdown` is cancelled, once no request is in progress.
pub async fn drain_requests(shutdown: CancellationToken, requests: web::Data<TaskTracker>) {
    shutdown.cancelled().await;
    requests.close();
    tracing::info!("shutting down");
    if tokio::time::timeout(DRAIN_TIMEOUT, requests.wait())
        .await
        .is_err()
    {
        tracing::warn!(
            "{} requests did not finish within {DRAIN_TIMEOUT:?}",
            requests.len()
        );
    }
}

/// Delays the shutdown for a request in progress, and answers 503 to one that comes after it.
pub async fn track_request(
    requests: web::Data<TaskTracker>,
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let _token = requests.token();
    if requests.is_closed() {
        let error = ApiError::Unavailable(anyhow!("the server is shutting down"));
        return Ok(request.error_response(error).map_into_right_body());
    }
    Ok(next.call(request).await?.map_into_left_body())
}
