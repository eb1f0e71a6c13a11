//! `POST /outbox`: a driver's writes, applied in order and exactly once.

mod batch;
mod item;
mod load;
mod outcome;
mod payloads;
mod references;
mod rules;
mod state;
mod store;
mod validation;

use std::slice;

use actix_web::{post, web};
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;

use self::batch::commit_batch;
use self::item::{OutboxItem, ReceivedItem};
use self::outcome::{OutboxResult, Rejection};
use crate::auth::AuthenticatedDriver;
use crate::error::{ApiError, ApiResult};
use crate::extract::JsonBody;
use crate::limits::{MAX_OUTBOX_BODY_BYTES, MAX_OUTBOX_ITEMS};
use crate::validation::check_count;

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
struct OutboxRequest {
    #[schema(value_type = Vec<OutboxItem>)]
    items: Vec<Box<RawValue>>,
}

#[derive(Default, Serialize, ToSchema)]
pub struct OutboxResponse {
    /// The driver's revision after the batch. Every snapshot of at least this revision holds the
    /// effects of the batch's items, replayed ones included.
    revision: i64,
    /// One result per item, in order.
    results: Vec<OutboxResult>,
}

/// Applies a batch of at most 500 items and 2 MiB, in order.
///
/// An item that was sent before returns its stored result. An invalid item is `rejected` and does
/// not affect the others. An item that breaks a rule because dispatch changed the plan after its
/// `base_revision` is a `conflict`: its work is kept and dispatch is told.
#[utoipa::path(
    tag = "driver",
    request_body = OutboxRequest,
    security(("access_token" = [])),
    responses((status = OK, body = OutboxResponse))
)]
#[post("/outbox")]
pub async fn apply_outbox(
    pool: web::Data<PgPool>,
    driver: AuthenticatedDriver,
    JsonBody(request): JsonBody<OutboxRequest, MAX_OUTBOX_BODY_BYTES>,
) -> ApiResult<web::Json<OutboxResponse>> {
    check_count("items", request.items.len(), MAX_OUTBOX_ITEMS, "items")?;
    let items = request.items.iter();
    let items: Vec<_> = items.map(|json| ReceivedItem::parse(json.get())).collect();

    let mut connection = pool.acquire().await?;
    let response = match commit_batch(&mut connection, &driver, &items).await {
        Err(ApiError::Internal(_)) => commit_singly(&mut connection, &driver, &items).await,
        result => result,
    };
    Ok(web::Json(response?))
}

/// Finds the items that the database refuses, and rejects only those.
async fn commit_singly(
    connection: &mut PgConnection,
    driver: &AuthenticatedDriver,
    items: &[ReceivedItem<'_>],
) -> ApiResult<OutboxResponse> {
    let mut response = OutboxResponse::default();
    for item in items {
        let committed = match commit_batch(connection, driver, slice::from_ref(item)).await {
            Err(ApiError::Internal(error)) => {
                tracing::error!(item_id = ?item.id, %error, "the database refused an outbox item");
                let rejected_item = item.with_rejection(Rejection::invalid(error));
                commit_batch(connection, driver, &[rejected_item]).await
            }
            result => result,
        }?;
        response.revision = committed.revision;
        response.results.extend(committed.results);
    }
    Ok(response)
}
