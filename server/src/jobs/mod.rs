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
const RESTART_DELAY: Duration = Duration::from_secs(2);
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
/// After this many, another worker takes over the silent worker's jobs.
const MAX_MISSED_HEARTBEATS: usize = 6;
/// A job that is still waiting to retry at this timeout is taken over like a crashed worker's.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(5);
/// Daily at 03:30 UTC.
const CLEANUP_SCHEDULE: &str = "0 30 3 * * *";

/// Runs until `shutdown` is cancelled and the jobs in progress have finished.
pub async fn run_workers(
    pool: PgPool,
    mail: Option<MailConfig>,
    file_store: FileStore,
    shutdown: CancellationToken,
) -> Result<()> {
    let cleanup_worker = WorkerBuilder::new("cleanup")
        .backend(CronScheduler::new(
            CLEANUP_SCHEDULE.parse::<cron::Schedule>()?,
        ))
        .data(pool.clone())
        .data(file_store)
        .build(cleanup::run_job);
    let workers = async {
        let (result, ()) = tokio::join!(
            cleanup_worker.run_until(wait_for_shutdown(shutdown.clone())),
            supervise_alert_worker(pool, mail, &shutdown),
        );
        Ok(result?)
    };
    let timeout = async {
        shutdown.cancelled().await;
        tokio::time::sleep(SHUTDOWN_TIMEOUT).await;
    };
    tokio::select! {
        result = workers => result,
        () = timeout => Ok(()),
    }
}

/// A database error ends an apalis worker. apalis's `Monitor` would restart it with no delay,
/// which is a busy loop during an outage.
async fn supervise_alert_worker(
    pool: PgPool,
    mail: Option<MailConfig>,
    shutdown: &CancellationToken,
) {
    while !shutdown.is_cancelled() {
        if let Err(error) = run_alert_worker(pool.clone(), mail.clone(), shutdown.clone()).await {
            tracing::warn!("restarting the alert worker: {error}");
        }
        shutdown
            .run_until_cancelled(tokio::time::sleep(RESTART_DELAY))
            .await;
    }
}

async fn run_alert_worker(
    pool: PgPool,
    mail: Option<MailConfig>,
    shutdown: CancellationToken,
) -> Result<(), WorkerError> {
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
        .data(pool)
        .data(mail)
        .build(dispatch_alert::run_job)
        .run_until(wait_for_shutdown(shutdown))
        .await
}

async fn wait_for_shutdown(shutdown: CancellationToken) -> Result<(), WorkerError> {
    shutdown.cancelled().await;
    Ok(())
}
