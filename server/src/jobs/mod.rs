//! Background jobs. Every instance runs the workers; PostgreSQL hands each job to one of them.

mod alert_message;
mod cleanup;
mod dispatch_alert;

use std::time::Duration;

use anyhow::Result;
use apalis::layers::retry::{ExponentialBackoff, RetryPolicy};
use apalis::prelude::*;
use apalis_cron::CronScheduler;
use apalis_postgres::PostgresStorage;
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

pub use self::cleanup::delete_expired_data;
pub use self::dispatch_alert::{DispatchEvent, enqueue_dispatch_alert};
use crate::config::MailConfig;
use crate::files::FileStore;

const POLL_INTERVAL: Duration = Duration::from_secs(1);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
/// After this many, another worker takes over the silent worker's jobs.
const MAX_MISSED_HEARTBEATS: usize = 6;
/// A job that is still waiting to retry at this timeout is taken over like a crashed worker's.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(5);
/// Daily at 03:30 UTC.
const CLEANUP_SCHEDULE: &str = "0 30 3 * * *";

/// Runs until `shutdown` is cancelled.
pub async fn run_workers(
    pool: PgPool,
    mail: Option<MailConfig>,
    file_store: FileStore,
    shutdown: CancellationToken,
) -> Result<()> {
    let cleanup_schedule: cron::Schedule = CLEANUP_SCHEDULE.parse()?;
    let cleanup_pool = pool.clone();
    Monitor::new()
        .register(move |_| {
            let config = apalis_postgres::Config::default()
                .queue(dispatch_alert::QUEUE)
                .heartbeat_interval(HEARTBEAT_INTERVAL)
                .missed_heartbeats(MAX_MISSED_HEARTBEATS);
            let storage = PostgresStorage::new(&pool)
                .with_config(config)
                .poll_with_strategy(Strategy::new().interval(POLL_INTERVAL));
            let backoff = ExponentialBackoff::default()
                .initial_interval(dispatch_alert::FIRST_RETRY_DELAY)
                .max_interval(dispatch_alert::MAX_RETRY_DELAY);
            // A restart under the same name would keep the heartbeat of its abandoned jobs alive.
            WorkerBuilder::new(format!("{}-{}", dispatch_alert::QUEUE, Uuid::new_v4()))
                .backend(storage)
                .retry(RetryPolicy::default().backoff(backoff))
                .data(pool.clone())
                .data(mail.clone())
                .build(dispatch_alert::run_job)
        })
        .register(move |_| {
            WorkerBuilder::new("cleanup")
                .backend(CronScheduler::new(cleanup_schedule.clone()))
                .data(cleanup_pool.clone())
                .data(file_store.clone())
                .build(cleanup::run_job)
        })
        .should_restart(|worker, error| {
            tracing::warn!(worker = worker.name(), "restarting the worker: {error}");
            !worker.is_shutting_down()
        })
        .shutdown_timeout(SHUTDOWN_TIMEOUT)
        .run_with_signal(async move {
            shutdown.cancelled().await;
            Ok(())
        })
        .await?;
    Ok(())
}
