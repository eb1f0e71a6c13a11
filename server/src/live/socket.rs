//! One WebSocket: it authenticates, then relays its driver's updates.

use std::convert::Infallible;
use std::time::Duration;

use actix_web::web;
use actix_ws::{AggregatedMessage, AggregatedMessageStream, CloseCode, CloseReason, Session};
use chrono::Utc;
use sqlx::PgPool;
use tokio::sync::watch;
use tokio::time::{Instant, sleep, timeout, timeout_at};
use tokio_util::sync::CancellationToken;

use super::hub::{DriverUpdate, Hub};
use super::messages::{ClientMessage, ServerMessage};
use crate::auth::{AuthenticatedDriver, TokenCodec, authenticate_access_token, check_session};
use crate::error::{ApiError, ApiResult};
use crate::snapshot::get_revision;

pub const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(15);
/// Three of the client's 25-second heartbeat intervals.
const HEARTBEAT_TIMEOUT: Duration = Duration::from_secs(75);
/// A send waits only when the client has stopped reading and the buffers are full.
const SEND_TIMEOUT: Duration = Duration::from_secs(10);

const INVALID_TOKEN: CloseCode = CloseCode::Other(4401);
const SESSION_ENDED: CloseCode = CloseCode::Other(4403);

/// A socket runs until it fails with the code that it is then closed with.
type SocketResult<T> = Result<T, CloseCode>;

pub struct Socket {
    pub pool: web::Data<PgPool>,
    pub token_codec: web::Data<TokenCodec>,
    pub hub: web::Data<Hub>,
    pub session: Session,
    pub stream: AggregatedMessageStream,
    /// When the socket is closed unless a message arrives first.
    pub receive_deadline: Instant,
}

struct Subscription {
    driver: AuthenticatedDriver,
    updates: watch::Receiver<DriverUpdate>,
    /// The last revision that the client was told of.
    revision: i64,
}

impl Socket {
    pub async fn run(mut self, shutdown: &CancellationToken) {
        let code = match shutdown.run_until_cancelled(self.serve()).await {
            Some(Err(code)) => code,
            None => CloseCode::Restart,
        };
        let close = self.session.close(Some(CloseReason::from(code)));
        if !matches!(timeout(SEND_TIMEOUT, close).await, Ok(Ok(()))) {
            tracing::debug!("the socket was lost before its close frame");
        }
    }

    async fn serve(&mut self) -> SocketResult<Infallible> {
        let ClientMessage::Authenticate { access_token } = self.receive_message().await? else {
            return Err(INVALID_TOKEN);
        };
        let mut subscription = self.authenticate(&access_token).await?;
        loop {
            let token_lifetime = subscription.driver.token_expires_at - Utc::now();
            tokio::select! {
                message = self.receive_message() => match message? {
                    ClientMessage::Ping => self.send_message(&ServerMessage::Pong).await?,
                    ClientMessage::Authenticate { access_token } => {
                        subscription = self.authenticate(&access_token).await?;
                    }
                },
                Ok(()) = subscription.updates.changed() => self.relay_update(&mut subscription).await?,
                () = sleep(token_lifetime.to_std().unwrap_or_default()) => return Err(INVALID_TOKEN),
            }
        }
    }

    async fn authenticate(&mut self, access_token: &str) -> SocketResult<Subscription> {
        let subscription = timeout(AUTHENTICATION_TIMEOUT, self.subscribe(access_token))
            .await
            .map_err(|_| CloseCode::Again)?
            .map_err(get_close_code)?;
        let revision = subscription.revision;
        self.send_message(&ServerMessage::Ready { revision })
            .await?;
        Ok(subscription)
    }

    async fn subscribe(&self, access_token: &str) -> ApiResult<Subscription> {
        let _permit = self.hub.authentication_permits.acquire().await;
        let driver = authenticate_access_token(&self.pool, &self.token_codec, access_token).await?;
        // Subscribing before the revision is read leaves no gap in which a change is missed.
        let updates = self.hub.subscribe(driver.driver_id);
        // The next update reveals a revocation between the authentication and the subscription.
        self.hub.mark_stale(driver.driver_id);
        let revision = get_revision(self.pool.get_ref(), driver.driver_id).await?;
        Ok(Subscription {
            driver,
            updates,
            revision,
        })
    }

    async fn relay_update(&mut self, subscription: &mut Subscription) -> SocketResult<()> {
        let (revision, rows, has_session) = {
            let update = subscription.updates.borrow_and_update();
            let has_session = update.session_ids.contains(&subscription.driver.session_id);
            (update.revision, update.rows.clone(), has_session)
        };
        // The update may have been read before this session began, so the database decides.
        if !has_session {
            check_session(&self.pool, &subscription.driver)
                .await
                .map_err(get_close_code)?;
        }

        let from_revision = subscription.revision;
        if revision > from_revision {
            subscription.revision = revision;
            let rows = rows.as_deref().filter(|_| revision == from_revision + 1);
            self.send_message(&ServerMessage::ManifestChanged {
                from_revision,
                revision,
                rows,
            })
            .await?;
        }
        Ok(())
    }

    async fn receive_message(&mut self) -> SocketResult<ClientMessage> {
        loop {
            let received = timeout_at(self.receive_deadline, self.stream.recv()).await;
            match received.map_err(|_| CloseCode::Away)? {
                Some(Ok(AggregatedMessage::Text(text))) => {
                    self.receive_deadline = Instant::now() + HEARTBEAT_TIMEOUT;
                    return serde_json::from_str(&text).map_err(|_| CloseCode::Invalid);
                }
                Some(Ok(AggregatedMessage::Ping(bytes))) => {
                    finish_send(self.session.pong(&bytes)).await?;
                }
                Some(Ok(AggregatedMessage::Pong(_))) => {}
                Some(Ok(AggregatedMessage::Binary(_))) => return Err(CloseCode::Unsupported),
                Some(Ok(AggregatedMessage::Close(_))) | None => return Err(CloseCode::Normal),
                Some(Err(_)) => return Err(CloseCode::Protocol),
            }
        }
    }

    async fn send_message(&mut self, message: &ServerMessage<'_>) -> SocketResult<()> {
        let text = serde_json::to_string(message).map_err(|_| CloseCode::Error)?;
        finish_send(self.session.text(text)).await
    }
}

async fn finish_send(send: impl Future<Output = Result<(), actix_ws::Closed>>) -> SocketResult<()> {
    match timeout(SEND_TIMEOUT, send).await {
        Ok(Ok(())) => Ok(()),
        _ => Err(CloseCode::Away),
    }
}

fn get_close_code(error: ApiError) -> CloseCode {
    match error {
        ApiError::InvalidToken => INVALID_TOKEN,
        ApiError::SessionRevoked | ApiError::AccountDisabled => SESSION_ENDED,
        error => {
            tracing::warn!(?error, "cannot check a socket's session");
            CloseCode::Again
        }
    }
}
