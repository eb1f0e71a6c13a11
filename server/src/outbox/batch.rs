//! One transaction: lock, load, decide in memory, write.

use serde::Serialize;
use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use super::OutboxResponse;
use super::item::ReceivedItem;
use super::load::{load_state, load_stored_results};
use super::outcome::{Conflict, OutboxResult, OutboxStatus, Rejection};
use super::references::References;
use super::rules::apply_item;
use super::state::BatchState;
use super::store::{store_inserts, store_item_records, store_updates};
use crate::auth::AuthenticatedDriver;
use crate::error::ApiResult;
use crate::jobs::{DispatchEvent, enqueue_dispatch_alert};
use crate::live::notify_drivers;
use crate::snapshot::get_revision;

/// What is stored about the items that are new to the server.
#[derive(Default)]
pub struct ItemRecords<'a> {
    pub results: Vec<OutboxResult>,
    pub conflicts: Vec<ItemRecord<'a, Conflict>>,
    pub rejections: Vec<ItemRecord<'a, Rejection>>,
}

#[derive(Serialize)]
pub struct ItemRecord<'a, Cause> {
    id: Uuid,
    item_id: Option<Uuid>,
    payload: &'a str,
    #[serde(flatten)]
    cause: Cause,
}

impl<'a, Cause> ItemRecord<'a, Cause> {
    fn new(item: &ReceivedItem<'a>, cause: Cause) -> Self {
        Self {
            id: Uuid::new_v4(),
            item_id: item.id,
            payload: item.json,
            cause,
        }
    }
}

pub async fn commit_batch(
    connection: &mut PgConnection,
    driver: &AuthenticatedDriver,
    items: &[ReceivedItem<'_>],
) -> ApiResult<OutboxResponse> {
    let driver_id = driver.driver_id;
    let references = References::collect(items);
    let mut transaction = connection.begin().await?;
    let locked = sqlx::query!(
        r#"SELECT target_ids AS "target_ids!", driver_ids AS "driver_ids!"
           FROM begin_outbox_transaction($1, $2, $3)"#,
        driver_id,
        &references.target_ids,
        &references.child_ids,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let mut known_results =
        load_stored_results(&mut transaction, driver_id, &references.item_ids).await?;
    let mut state =
        load_state(&mut transaction, driver_id, &locked.target_ids, &references).await?;

    let mut records = ItemRecords::default();
    let mut results = Vec::with_capacity(items.len());
    for item in items {
        let mut decide = || decide_item(&mut state, &mut records, item);
        results.push(match item.id {
            Some(id) => *known_results.entry(id).or_insert_with(decide),
            None => decide(),
        });
    }

    store_inserts(&mut transaction, &state).await?;
    store_updates(&mut transaction, &state).await?;
    store_item_records(&mut transaction, driver, &records).await?;
    enqueue_dispatch_alert(&mut transaction, driver_id, state.dispatch_events).await?;
    let revision = get_revision(&mut *transaction, driver_id).await?;
    transaction.commit().await?;

    notify_drivers(connection, &locked.driver_ids).await;
    Ok(OutboxResponse { revision, results })
}

fn decide_item<'a>(
    state: &mut BatchState,
    records: &mut ItemRecords<'a>,
    item: &ReceivedItem<'a>,
) -> OutboxResult {
    let decision = match &item.parsed {
        Ok(parsed) => apply_item(state, parsed).map_err(Rejection::from),
        Err(rejection) => Err(rejection.clone()),
    };
    let (status, error_code) = match decision {
        Ok(None) => (OutboxStatus::Applied, None),
        Ok(Some(conflict)) => {
            let record = ItemRecord::new(item, conflict);
            state.dispatch_events.push(DispatchEvent::ConflictRecorded {
                conflict_id: record.id,
            });
            records.conflicts.push(record);
            (OutboxStatus::Conflict, Some(conflict.error_code))
        }
        Err(rejection) => {
            let error_code = rejection.error_code;
            records.rejections.push(ItemRecord::new(item, rejection));
            (OutboxStatus::Rejected, Some(error_code))
        }
    };
    let result = OutboxResult {
        id: item.id,
        status,
        error_code,
    };
    if item.id.is_some() {
        records.results.push(result);
    }
    result
}
