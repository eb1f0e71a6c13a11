//! Reads the updates of stale drivers, many at a time, and hands them to their sockets.

use std::collections::HashMap;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Result;
use sqlx::PgPool;
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::RETRY_DELAY;
use super::hub::{DriverUpdate, Hub};
use super::messages::ChangedRows;
use crate::snapshot::begin_consistent_read;
use crate::snapshot::queries::{list_pieces, list_stops, list_work_orders};

const MAX_DRIVERS_PER_READ: usize = 500;
/// Without it, one half-open connection would stop every socket's updates.
const READ_TIMEOUT: Duration = Duration::from_secs(10);

struct LatestRevision {
    driver_id: Uuid,
    revision: i64,
    requires_refetch: bool,
    work_order_ids: Vec<Uuid>,
    stop_ids: Vec<Uuid>,
    piece_ids: Vec<Uuid>,
    session_ids: Vec<Uuid>,
}

pub async fn run_publisher(pool: &PgPool, hub: &Hub) {
    loop {
        let driver_ids = hub.take_stale_driver_ids().await;
        if let Err(error) = publish_all(pool, hub, &driver_ids).await {
            tracing::warn!("cannot read the drivers' revisions: {error:#}");
            sleep(RETRY_DELAY).await;
            hub.mark_all_stale();
        }
    }
}

async fn publish_all(pool: &PgPool, hub: &Hub, driver_ids: &[Uuid]) -> Result<()> {
    for chunk in driver_ids.chunks(MAX_DRIVERS_PER_READ) {
        timeout(READ_TIMEOUT, publish_updates(pool, hub, chunk)).await??;
    }
    Ok(())
}

async fn publish_updates(pool: &PgPool, hub: &Hub, driver_ids: &[Uuid]) -> sqlx::Result<()> {
    let mut transaction = begin_consistent_read(pool).await?;
    let revisions = sqlx::query_as!(
        LatestRevision,
        r#"SELECT driver_id, revision, requires_refetch, work_order_ids, stop_ids, piece_ids,
                  ARRAY(SELECT id FROM driver_session WHERE driver_id = driver_revision.driver_id)
                      AS "session_ids!"
           FROM driver_revision WHERE driver_id = ANY ($1)"#,
        driver_ids,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let (with_rows, without_rows): (Vec<_>, Vec<_>) = revisions.into_iter().partition(|latest| {
        !latest.requires_refetch && !hub.is_published(latest.driver_id, latest.revision)
    });

    let list_ids = |get_ids: fn(&LatestRevision) -> &Vec<Uuid>| -> Vec<Uuid> {
        with_rows.iter().flat_map(get_ids).copied().collect()
    };
    let work_order_ids = list_ids(|latest| &latest.work_order_ids);
    let work_orders = list_work_orders(&mut transaction, &[], &work_order_ids).await?;
    let stops = list_stops(&mut transaction, &[], &list_ids(|latest| &latest.stop_ids)).await?;
    let pieces = list_pieces(&mut transaction, &[], &list_ids(|latest| &latest.piece_ids)).await?;
    transaction.commit().await?;

    let mut work_orders = work_orders.into_iter().map(|row| (row.id, row)).collect();
    let mut stops = stops.into_iter().map(|row| (row.id, row)).collect();
    let mut pieces = pieces.into_iter().map(|row| (row.id, row)).collect();
    for latest in with_rows {
        let rows = ChangedRows {
            work_orders: take_rows(&mut work_orders, &latest.work_order_ids),
            stops: take_rows(&mut stops, &latest.stop_ids),
            pieces: take_rows(&mut pieces, &latest.piece_ids),
        };
        publish_update(hub, latest, Some(rows));
    }
    for latest in without_rows {
        publish_update(hub, latest, None);
    }
    Ok(())
}

/// A row is listed for one driver only: moving it to another makes both drivers refetch.
fn take_rows<Row>(rows: &mut HashMap<Uuid, Row>, ids: &[Uuid]) -> Vec<Row> {
    ids.iter().filter_map(|id| rows.remove(id)).collect()
}

fn publish_update(hub: &Hub, latest: LatestRevision, rows: Option<ChangedRows>) {
    let update = DriverUpdate {
        revision: latest.revision,
        rows: rows.map(Arc::new),
        session_ids: latest.session_ids,
    };
    hub.publish(latest.driver_id, update);
}
