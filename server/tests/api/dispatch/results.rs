use chrono::Utc;
use serde_json::{Value, json};

use super::fixture::*;
use crate::support::*;
use crate::sync::operations::*;

/// Follows `next_cursor` from the start, and returns the pages' items.
async fn list_pages(fixture: &DispatchFixture, path_with_query: &str) -> Vec<Value> {
    let mut pages = Vec::new();
    let mut path = path_with_query.to_owned();
    loop {
        let page = fixture.get_json(&path).await;
        pages.push(page["items"].clone());
        match page["next_cursor"].as_str() {
            Some(cursor) => path = format!("{path_with_query}&cursor={cursor}"),
            None => return pages,
        }
    }
}

async fn poll_results(fixture: &DispatchFixture, last_change: &Value) -> Value {
    let path = format!("/dispatch/results?cursor={}", last_change["sequence"]);
    fixture.get_json(&path).await["items"].take()
}

#[tokio::test]
async fn a_manifest_result_has_pieces_paperwork_and_receipts() {
    let fixture = DispatchFixture::spawn().await;
    fixture.work_pickup().await;

    let result = fixture.get_json(&fixture.manifest.path).await;

    let pickup = &result["stops"][0];
    assert_eq!(
        list_values(&result["stops"], "status"),
        ["partial", "pending"]
    );
    assert_eq!(
        list_values(&pickup["pieces"], "expected"),
        [false, true, true]
    );
    assert_eq!(pickup["arrival_lat"], 41.5);
    assert_eq!(pickup["paperwork_docs"][0]["signer_name"], "Receiver");
    assert_eq!(pickup["receipt"]["driver_id"], json!(fixture.driver.id));
    assert_eq!(result["stops"][1]["receipt"], Value::Null);
}

#[tokio::test]
async fn polling_lists_a_stop_again_when_late_paperwork_arrives() {
    let fixture = DispatchFixture::spawn().await;
    fixture.work_pickup().await;
    let changes = fixture.get_json("/dispatch/results").await["items"].take();
    assert_eq!(list_values(&changes, "type"), ["stop"]);
    assert_eq!(poll_results(&fixture, &changes[0]).await, json!([]));

    let file_ids = fixture.upload_document_files().await;
    let document = build_signed_document(fixture.manifest.get_id(PICKUP), file_ids);
    fixture.send_operations(&[document], "applied").await;

    let changes = poll_results(&fixture, &changes[0]).await;
    let documents = &changes[0]["result"]["paperwork_docs"];
    assert_eq!(list_values(documents, "stamped"), [true, true]);
}

#[tokio::test]
async fn polling_does_not_skip_a_write_that_starts_first_and_commits_last() {
    let fixture = DispatchFixture::spawn().await;
    let mut slow_transaction = fixture.app.pool.begin().await.unwrap();
    sqlx::query(
        "INSERT INTO outbox_rejection (org_id, driver_id, error_code, message, payload)
         VALUES ($1, $2, 'invalid_item', '', 'slow')",
    )
    .bind(fixture.organization.id)
    .bind(fixture.driver.id)
    .execute(&mut *slow_transaction)
    .await
    .unwrap();
    fixture.send_operations(&[json!({})], "rejected").await;
    let page = fixture.get_json("/dispatch/rejections").await;

    slow_transaction.commit().await.unwrap();

    let path = format!(
        "/dispatch/rejections?cursor={}",
        page["items"][0]["sequence"]
    );
    let page = fixture.get_json(&path).await;
    assert_eq!(list_values(&page["items"], "payload"), ["slow"]);
}

#[tokio::test]
async fn results_are_paginated_in_the_order_of_their_changes() {
    let fixture = DispatchFixture::spawn().await;
    for item in [
        build_arrival(fixture.manifest.get_id(DELIVERY)),
        build_run_start(fixture.manifest.get_id("/work_orders/0"), TIME),
        build_arrival(fixture.manifest.get_id(PICKUP)),
    ] {
        fixture.send_operations(&[item], "applied").await;
    }

    let pages = list_pages(&fixture, "/dispatch/results?limit=2").await;

    assert_eq!(list_values(&pages[0], "type"), ["stop", "work_order"]);
    assert_eq!(pages[1][0]["result"]["kind"], "pickup");
    assert_eq!(pages.len(), 2);
}

#[tokio::test]
async fn work_on_a_removed_stop_is_listed_as_a_conflict() {
    let fixture = DispatchFixture::spawn().await;
    let plan = fixture.manifest.without_element(PICKUP);
    fixture.send_plan(&plan).await;
    let scan = build_pickup_scan(&fixture.manifest);
    fixture.send_operations(&[scan], "conflict").await;

    let conflict = &fixture.get_json("/dispatch/conflicts").await["items"][0];

    assert_eq!(conflict["error_code"], "removed");
    assert_eq!(
        conflict["target_id"],
        json!(fixture.manifest.get_id(PICKUP))
    );
    assert!(get_string(conflict, "payload").contains("PKG-1"));
}

#[tokio::test]
async fn a_page_of_large_rejections_ends_early_and_loses_none() {
    let fixture = DispatchFixture::spawn().await;
    for _ in 0..6 {
        let item = json!({"payload": "x".repeat(2_000_000)});
        fixture.send_operations(&[item], "rejected").await;
    }

    let pages = list_pages(&fixture, "/dispatch/rejections?limit=100").await;

    assert_eq!(list_values(&pages[0], "sequence"), [1, 2, 3, 4]);
    assert_eq!(list_values(&pages[1], "sequence"), [5, 6]);
}

#[tokio::test]
async fn the_latest_position_survives_late_pings_and_a_clock_that_ran_ahead() {
    let fixture = DispatchFixture::spawn().await;
    fixture
        .send_ping(&build_ping(1.0, "2999-01-01T00:00:00Z"))
        .await;
    fixture
        .send_ping(&build_ping(2.0, &Utc::now().to_rfc3339()))
        .await;
    fixture
        .send_ping(&build_ping(3.0, "2020-01-01T00:00:00Z"))
        .await;

    let page = fixture.get_json("/dispatch/positions").await;

    assert_eq!(list_values(&page["items"], "lat"), [2.0]);
}

#[tokio::test]
async fn drivers_and_manifests_are_paginated() {
    let fixture = DispatchFixture::spawn().await;
    let organization = &fixture.organization;
    let second_driver = fixture.app.create_driver(organization, "second").await;
    let manifest = Plan::build_manifest(&second_driver);
    fixture.send_plan(&manifest).await;
    let date = get_string(&manifest.body, "date");

    for path in [
        "/dispatch/drivers?limit=1",
        &format!("/dispatch/manifests?date={date}&limit=1"),
    ] {
        let pages = list_pages(&fixture, path).await;

        assert_eq!(pages.len(), 2);
        assert_ne!(pages[0][0]["id"], pages[1][0]["id"]);
    }
}
