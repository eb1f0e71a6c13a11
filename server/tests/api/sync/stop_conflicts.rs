//! In each test, the phone works offline from `base_revision` while dispatch changes the plan.

use serde_json::{Value, json};
use uuid::Uuid;

use super::fixture::{Fixture, assert_fields};
use super::invalid_items::assert_rejected;
use super::operations::*;
use crate::support::{PDF_BYTES, get_id};

struct OfflineStop {
    stop_id: Uuid,
    piece_id: Uuid,
    base_revision: i64,
    /// A scan, a document and the close as completed.
    operations: [Value; 3],
}

async fn complete_stop_offline(fixture: &Fixture) -> OfflineStop {
    let (stop_id, piece_id) = fixture.insert_pickup_with_piece().await;
    OfflineStop {
        stop_id,
        piece_id,
        base_revision: fixture.get_revision(&fixture.route).await,
        operations: [
            build_scan(stop_id, piece_id),
            fixture.upload_document(stop_id).await,
            build_close(stop_id, "completed"),
        ],
    }
}

async fn send_offline_work(fixture: &Fixture, offline: &OfflineStop) -> Vec<String> {
    fixture
        .send_at_revision(&fixture.route, offline.base_revision, &offline.operations)
        .await
}

#[tokio::test]
async fn work_on_a_removed_stop_is_stored_and_recorded() {
    let fixture = Fixture::spawn().await;
    let offline = complete_stop_offline(&fixture).await;
    fixture.remove_row("stop", offline.stop_id).await;

    assert_eq!(
        send_offline_work(&fixture, &offline).await,
        ["conflict:removed"; 3]
    );

    let stop = fixture.get_row("stop", offline.stop_id).await;
    assert_eq!(stop["status"], "completed");
    assert!(stop["removed_at"].is_string());
    for table in ["scan_event", "paperwork_doc", "piece_receipt"] {
        assert_eq!(fixture.list_rows(table).await.len(), 1, "{table}");
    }
    let conflicts = fixture.list_rows("outbox_conflict").await;
    assert_eq!(conflicts.len(), 3);
    assert_fields(
        &conflicts[0],
        json!({"target_type": "stop", "target_id": offline.stop_id}),
    );
}

#[tokio::test]
async fn removing_a_manifest_makes_work_on_its_runs_and_stops_a_conflict() {
    let fixture = Fixture::spawn().await;
    let mut offline = complete_stop_offline(&fixture).await;
    offline.operations[0] = build_run_start(fixture.route.work_order_id, TIME);
    fixture
        .remove_row("manifest", fixture.route.manifest_id)
        .await;

    assert_eq!(
        send_offline_work(&fixture, &offline).await,
        ["conflict:removed"; 3]
    );
}

#[tokio::test]
async fn work_on_a_stop_that_the_phone_knew_to_be_removed_is_rejected() {
    let fixture = Fixture::spawn().await;
    let offline = complete_stop_offline(&fixture).await;
    fixture.remove_row("stop", offline.stop_id).await;

    assert_rejected(&fixture, &offline.operations, "removed").await;
}

#[tokio::test]
async fn work_on_a_reassigned_stop_is_stored_without_changing_the_new_drivers_stop() {
    let fixture = Fixture::spawn().await;
    let offline = complete_stop_offline(&fixture).await;
    fixture
        .move_stop(offline.stop_id, &fixture.create_other_route().await)
        .await;

    assert_eq!(
        send_offline_work(&fixture, &offline).await,
        ["conflict:reassigned"; 3]
    );

    assert_eq!(
        fixture.get_row("stop", offline.stop_id).await["status"],
        "pending"
    );
    assert_eq!(
        fixture.get_row("piece", offline.piece_id).await["scanned_at"],
        Value::Null
    );
    assert_eq!(fixture.list_rows("scan_event").await.len(), 1);
    assert_eq!(fixture.list_rows("paperwork_doc").await.len(), 1);
    let conflicts = fixture.list_rows("outbox_conflict").await;
    let close = conflicts
        .iter()
        .find(|row| row["receipt_id"].is_string())
        .unwrap();
    let item: Value = serde_json::from_str(close["payload"].as_str().unwrap()).unwrap();
    assert_eq!(item["payload"], offline.operations[2]["payload"]);
}

#[tokio::test]
async fn the_receipt_pdf_of_a_close_that_was_not_applied_is_a_conflict_too() {
    let fixture = Fixture::spawn().await;
    let offline = complete_stop_offline(&fixture).await;
    fixture
        .move_stop(offline.stop_id, &fixture.create_other_route().await)
        .await;
    send_offline_work(&fixture, &offline).await;
    let receipt_id = get_id(&offline.operations[2]["payload"]["receipt"]);
    let pdf_id = fixture
        .app
        .upload_file(&fixture.route.driver, PDF_BYTES)
        .await;

    let results = fixture
        .send_operations(
            &fixture.route,
            &[build_pdf_update("piece_receipt", receipt_id, pdf_id)],
        )
        .await;

    assert_eq!(results, ["conflict:reassigned"]);
}

#[tokio::test]
async fn a_stop_that_was_reassigned_and_returned_is_worked_normally() {
    let fixture = Fixture::spawn().await;
    let offline = complete_stop_offline(&fixture).await;
    fixture
        .move_stop(offline.stop_id, &fixture.create_other_route().await)
        .await;
    fixture.move_stop(offline.stop_id, &fixture.route).await;

    assert_eq!(send_offline_work(&fixture, &offline).await, ["applied"; 3]);
}

#[tokio::test]
async fn a_piece_that_dispatch_added_makes_the_completion_an_applied_conflict() {
    let fixture = Fixture::spawn().await;
    let offline = complete_stop_offline(&fixture).await;
    fixture.insert_piece(offline.stop_id).await;

    assert_eq!(
        send_offline_work(&fixture, &offline).await,
        ["applied", "applied", "conflict:pieces_missing"]
    );

    assert_eq!(
        fixture.get_row("stop", offline.stop_id).await["status"],
        "completed"
    );
}

#[tokio::test]
async fn the_scan_of_a_piece_that_dispatch_moved_is_a_conflict() {
    let fixture = Fixture::spawn().await;
    let offline = complete_stop_offline(&fixture).await;
    let other_stop_id = fixture
        .insert_pickup(&fixture.create_other_route().await)
        .await;
    fixture
        .execute_sql("UPDATE piece SET stop_id = $1", &[other_stop_id])
        .await;

    assert_eq!(
        send_offline_work(&fixture, &offline).await,
        ["conflict:reassigned", "applied", "applied"]
    );

    assert_eq!(
        fixture.get_row("piece", offline.piece_id).await["scanned_at"],
        Value::Null
    );
}

#[tokio::test]
async fn closing_a_stop_at_its_previous_address_is_an_applied_conflict() {
    let fixture = Fixture::spawn().await;
    let offline = complete_stop_offline(&fixture).await;
    fixture
        .execute_sql("UPDATE stop SET address = '9 New St'", &[])
        .await;

    assert_eq!(
        send_offline_work(&fixture, &offline).await,
        ["applied", "applied", "conflict:address_changed"]
    );

    let expected = json!({"status": "completed", "address": "9 New St"});
    assert_fields(&fixture.get_row("stop", offline.stop_id).await, expected);
}

#[tokio::test]
async fn a_plan_change_that_breaks_no_rule_is_no_conflict_and_both_writes_apply() {
    let fixture = Fixture::spawn().await;
    let offline = complete_stop_offline(&fixture).await;
    fixture
        .execute_sql("UPDATE stop SET note = 'Gate 4', seq = 7", &[])
        .await;

    assert_eq!(send_offline_work(&fixture, &offline).await, ["applied"; 3]);

    let expected = json!({"status": "completed", "note": "Gate 4", "seq": 7});
    assert_fields(&fixture.get_row("stop", offline.stop_id).await, expected);
}

#[tokio::test]
async fn the_drivers_own_writes_do_not_count_as_plan_changes() {
    let fixture = Fixture::spawn().await;
    let offline = complete_stop_offline(&fixture).await;
    let stop_id = offline.stop_id;
    fixture
        .send_operations(
            &fixture.route,
            &[build_arrival(stop_id), build_extra_piece(stop_id)],
        )
        .await;

    let results = fixture
        .send_at_revision(
            &fixture.route,
            offline.base_revision,
            &offline.operations[2..],
        )
        .await;

    assert_eq!(results, ["rejected:pieces_missing"]);
}

#[tokio::test]
async fn a_delivery_is_closed_when_its_pickup_was_reassigned() {
    let fixture = Fixture::spawn().await;
    let route = &fixture.route;
    let pickup_id = fixture.insert_pickup(route).await;
    let delivery_id = fixture.insert_delivery(route, pickup_id).await;
    let base_revision = fixture.get_revision(route).await;
    fixture
        .move_stop(pickup_id, &fixture.create_other_route().await)
        .await;

    let closes = [pickup_id, delivery_id].map(|id| build_close(id, "partial"));
    let results = fixture
        .send_at_revision(route, base_revision, &closes)
        .await;

    assert_eq!(results, ["conflict:reassigned", "conflict:stop_held"]);
    assert_eq!(
        fixture.get_row("stop", delivery_id).await["status"],
        "partial"
    );
}

#[tokio::test]
async fn the_first_close_wins_and_a_second_is_a_conflict() {
    let fixture = Fixture::spawn().await;
    let stop_id = fixture.insert_pickup(&fixture.route).await;

    let closes = [
        build_close(stop_id, "refused"),
        build_close(stop_id, "partial"),
    ];
    let results = fixture.send_operations(&fixture.route, &closes).await;

    assert_eq!(results, ["applied", "conflict:already_closed"]);
    assert_eq!(fixture.get_row("stop", stop_id).await["status"], "refused");
    assert_eq!(fixture.list_rows("piece_receipt").await.len(), 1);
}

#[tokio::test]
async fn a_seat_that_dispatch_removed_is_a_conflict() {
    let fixture = Fixture::spawn().await;
    let (_, piece_id) = fixture.insert_pickup_with_piece().await;
    let seat_id = fixture.insert_seat(&fixture.route).await;
    let base_revision = fixture.get_revision(&fixture.route).await;
    fixture.remove_row("package_seat", seat_id).await;

    let results = fixture
        .send_at_revision(
            &fixture.route,
            base_revision,
            &[build_seat_update(piece_id, seat_id)],
        )
        .await;

    assert_eq!(results, ["conflict:unknown_seat"]);
}
