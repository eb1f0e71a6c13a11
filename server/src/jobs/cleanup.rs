//! Deletes what has expired. Scans, paperwork, receipts and their files never expire.

use anyhow::Result;
use apalis::prelude::Data;
use apalis_cron::Tick;
use sqlx::PgPool;

use crate::files::FileStore;

const PING_RETENTION_DAYS: i32 = 90;
const FINISHED_JOB_RETENTION_DAYS: i32 = 7;

pub async fn run_job(_: Tick, pool: Data<PgPool>, file_store: Data<FileStore>) {
    match delete_expired_data(&pool, &file_store).await {
        Ok(()) => tracing::info!("cleanup finished"),
        Err(error) => tracing::error!("cleanup failed: {error:#}"),
    }
}

pub async fn delete_expired_data(pool: &PgPool, file_store: &FileStore) -> Result<()> {
    sqlx::query!("DELETE FROM driver_session WHERE expires_at < now()")
        .execute(pool)
        .await?;
    sqlx::query!("DELETE FROM login_throttle WHERE expires_at < now()")
        .execute(pool)
        .await?;
    // `at` comes from the phone's clock, which can be wrong by years.
    sqlx::query!(
        "DELETE FROM location_ping WHERE received_at < now() - make_interval(days => $1)",
        PING_RETENTION_DAYS
    )
    .execute(pool)
    .await?;
    delete_finished_jobs(pool).await?;
    file_store.delete_abandoned_uploads().await?;
    Ok(())
}

/// Not checked at compile time: apalis's own migrations create these tables.
async fn delete_finished_jobs(pool: &PgPool) -> sqlx::Result<()> {
    for statement in [
        "DELETE FROM apalis.jobs WHERE status = 'Done' AND done_at < now() - make_interval(days => $1)",
        "DELETE FROM apalis.workers
         WHERE last_seen < now() - make_interval(days => $1)
           AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)",
    ] {
        sqlx::query(statement)
            .bind(FINISHED_JOB_RETENTION_DAYS)
            .execute(pool)
            .await?;
    }
    Ok(())
}
