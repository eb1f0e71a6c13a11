use std::collections::HashMap;

use actix_web::{get, web};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::packing_order::{PackingOrderResult, load_packing_orders};
use super::stop::{StopResult, load_stops};
use super::work_order::{WorkOrderResult, load_work_orders};
use crate::auth::DispatchKey;
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::snapshot::begin_consistent_read;

#[derive(Serialize, ToSchema)]
struct ResultChange {
    sequence: i64,
    #[serde(flatten)]
    result: WorkResult,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", content = "result", rename_all = "snake_case")]
enum WorkResult {
    WorkOrder(WorkOrderResult),
    Stop(StopResult),
    PackingOrder(PackingOrderResult),
}

/// Lists the work orders, stops and packing orders that drivers have worked on, by latest change.
///
/// To poll, pass the `sequence` of the last item that was processed as `cursor`. A result that
/// changes again is listed again, in its current state.
#[utoipa::path(
    tag = "dispatch",
    security(("dispatch_api_key" = [])),
    params(PageQuery),
    responses((status = OK, body = Page<ResultChange>))
)]
#[get("/dispatch/results")]
pub async fn list_results(
    key: DispatchKey,
    pool: web::Data<PgPool>,
    query: web::Query<PageQuery>,
) -> ApiResult<web::Json<Page<ResultChange>>> {
    let fetch_limit = query.get_fetch_limit()?;
    let mut transaction = begin_consistent_read(&pool).await?;
    let changes = sqlx::query!(
        "SELECT result_type, result_id, sequence FROM result_change
         WHERE org_id = $1 AND sequence > $2
             AND result_type IN ('work_order', 'stop', 'packing_order')
         ORDER BY sequence
         LIMIT $3",
        key.org_id,
        query.parse_cursor::<i64>()?.unwrap_or_default(),
        fetch_limit,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let list_ids = |result_type: &str| -> Vec<Uuid> {
        let changes = changes.iter();
        changes
            .filter(|change| change.result_type == result_type)
            .map(|change| change.result_id)
            .collect()
    };

    let mut results = HashMap::new();
    for order in load_work_orders(&mut transaction, key.org_id, &list_ids("work_order")).await? {
        results.insert(("work_order", order.id), WorkResult::WorkOrder(order));
    }
    for stop in load_stops(&mut transaction, key.org_id, &list_ids("stop")).await? {
        results.insert(("stop", stop.summary.id), WorkResult::Stop(stop));
    }
    for order in
        load_packing_orders(&mut transaction, key.org_id, &list_ids("packing_order")).await?
    {
        results.insert(("packing_order", order.id), WorkResult::PackingOrder(order));
    }

    let items = changes.iter().filter_map(|change| {
        Some(ResultChange {
            sequence: change.sequence,
            result: results.remove(&(change.result_type.as_str(), change.result_id))?,
        })
    });
    Ok(web::Json(Page::new(items.collect(), fetch_limit, |item| {
        item.sequence.to_string()
    })))
}
