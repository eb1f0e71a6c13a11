//! Turns PostgreSQL notifications into stale marks in the hub.

use std::convert::Infallible;
use std::time::Duration;

use anyhow::{Context, Result};
use sqlx::postgres::{PgListener, PgPoolOptions};
use sqlx::{Executor, PgConnection, PgPool};
use tokio::time::{Instant, sleep, timeout, timeout_at};
use uuid::Uuid;

use super::RETRY_DELAY;
use super::hub::Hub;

/// Triggers use the same names. The payload is a driver id.
const REVISION_CHANNEL: &str = "revision_advanced";
const SESSION_CHANNEL: &str = "session_revoked";
/// Bounds how long a half-open connection or a lost notification can delay an update.
const SWEEP_INTERVAL: Duration = Duration::from_secs(15);
const DATABASE_TIMEOUT: Duration = Duration::from_secs(5);

/// Tells every instance about a committed change. A failure only delays it until the next sweep.
pub async fn notify_drivers(connection: &mut PgConnection, driver_ids: &[Uuid]) {
    let query = sqlx::query!(
        "SELECT FROM unnest($2::uuid[]) AS driver_id, pg_notify($1, driver_id::text)",
        REVISION_CHANNEL,
        driver_ids,
    );
    if let Err(error) = query.execute(connection).await {
        tracing::warn!(%error, "cannot notify {REVISION_CHANNEL}");
    }
}

pub async fn run_listener(pool: &PgPool, hub: &Hub) {
    loop {
        let Err(error) = receive_notifications(pool, hub).await;
        tracing::warn!("the notification listener is disconnected: {error:#}");
        sleep(RETRY_DELAY).await;
    }
}

async fn receive_notifications(pool: &PgPool, hub: &Hub) -> Result<Infallible> {
    // The listener never returns its connection, so it does not take one from the requests' pool.
    let listener_pool = PgPoolOptions::new()
        .max_connections(1)
        .acquire_timeout(DATABASE_TIMEOUT)
        .connect_lazy_with(pool.connect_options().as_ref().clone());
    let mut listener = PgListener::connect_with(&listener_pool).await?;
    listener.eager_reconnect(false);
    timeout(
        DATABASE_TIMEOUT,
        listener.listen_all([REVISION_CHANNEL, SESSION_CHANNEL]),
    )
    .await??;

    loop {
        // Notifications are lost while no connection listens.
        hub.mark_all_stale();
        let sweep_time = Instant::now() + SWEEP_INTERVAL;
        // Unlike recv, try_recv reports a lost connection.
        while Instant::now() < sweep_time
            && let Ok(received) = timeout_at(sweep_time, listener.try_recv()).await
        {
            let notification = received?.context("the connection was closed")?;
            if let Ok(driver_id) = notification.payload().parse() {
                hub.mark_stale(driver_id);
            }
        }
        timeout(DATABASE_TIMEOUT, listener.execute("SELECT")).await??;
    }
}
