use serde_json::json;

use super::fixture::{Fixture, assert_fields, list_ids, summarize_results};
use super::operations::*;
use crate::support::get_id;

#[tokio::test]
async fn one_batch_closes_a_pickup_and_then_its_delivery() {
    let fixture = Fixture::spawn().await;
    let route = &fixture.route;
    let (pickup_id, pickup_piece_id) = fixture.insert_pickup_with_piece().await;
    let delivery_id = fixture.insert_delivery(route, pickup_id).await;
    let delivery_piece_id = fixture.insert_piece(delivery_id).await;
    let seat_id = fixture.insert_seat(route).await;
    let last_close = build_close(delivery_id, "completed");
    let operations = [
        build_arrival(pickup_id),
        build_scan(pickup_id, pickup_piece_id),
        build_seat_update(pickup_piece_id, seat_id),
        fixture.upload_document(pickup_id).await,
        build_close(pickup_id, "completed"),
        build_arrival(delivery_id),
        build_scan(delivery_id, delivery_piece_id),
        fixture.upload_document(delivery_id).await,
        last_close.clone(),
    ];

    let results = fixture.send_operations(route, &operations).await;

    assert_eq!(results, ["applied"; 9]);
    let snapshot = fixture.get_snapshot(route).await;
    for stop in snapshot["stops"].as_array().unwrap() {
        assert_fields(
            stop,
            json!({"status": "completed", "arrived_at": TIME, "closed_at": TIME}),
        );
    }
    assert_eq!(
        fixture.get_row("piece", pickup_piece_id).await["seat_id"],
        json!(seat_id)
    );
    assert_eq!(
        fixture.get_row("stop", pickup_id).await["arrival_lng"],
        -87.25
    );
    let mut receipts = snapshot["piece_receipts"].as_array().unwrap().iter();
    let receipt = receipts.find(|receipt| receipt["source_id"] == json!(delivery_id));
    assert_fields(receipt.unwrap(), last_close["payload"]["receipt"].clone());
}

#[tokio::test]
async fn resuming_a_run_keeps_its_first_start_and_clears_its_end() {
    let fixture = Fixture::spawn().await;
    let route = &fixture.route;
    let (id, later) = (route.work_order_id, "2026-03-02T12:00:00Z");

    fixture
        .send_operations(
            route,
            &[build_run_start(id, TIME), build_run_end(id, later)],
        )
        .await;
    let ended = fixture.get_snapshot(route).await;
    fixture
        .send_operations(route, &[build_run_start(id, later)])
        .await;
    let resumed = fixture.get_snapshot(route).await;

    assert_fields(
        &ended["work_orders"][0],
        json!({"status": "completed", "run_ended_at": later}),
    );
    let expected = json!({"status": "in_progress", "run_started_at": TIME, "run_ended_at": null});
    assert_fields(&resumed["work_orders"][0], expected);
}

#[tokio::test]
async fn a_batch_that_is_sent_four_times_takes_effect_once() {
    let fixture = Fixture::spawn().await;
    let route = &fixture.route;
    let (stop_id, piece_id) = fixture.insert_pickup_with_piece().await;
    let operations = [
        build_arrival(stop_id),
        build_scan(stop_id, piece_id),
        fixture.upload_document(stop_id).await,
        build_close(stop_id, "completed"),
        build_scan(stop_id, piece_id),
    ];
    let items = build_items(fixture.get_revision(route).await, &operations);

    let first_response = fixture.post_items(route, &items).await;
    for _ in 0..3 {
        assert_eq!(fixture.post_items(route, &items).await, first_response);
    }

    assert_eq!(
        summarize_results(&first_response)[3..],
        ["applied", "rejected:already_closed"]
    );
    assert_eq!(
        first_response["revision"],
        fixture.get_revision(route).await
    );
    for table in [
        "scan_event",
        "paperwork_doc",
        "piece_receipt",
        "outbox_rejection",
    ] {
        assert_eq!(fixture.list_rows(table).await.len(), 1, "{table}");
    }
}

#[tokio::test]
async fn a_replayed_update_does_not_undo_a_later_one() {
    let fixture = Fixture::spawn().await;
    let route = &fixture.route;
    let start = build_items(0, &[build_run_start(route.work_order_id, TIME)]).remove(0);
    let end = build_items(0, &[build_run_end(route.work_order_id, TIME)]).remove(0);

    fixture
        .post_items(route, &[start.clone(), end, start.clone()])
        .await;
    fixture.post_items(route, &[start]).await;

    assert_eq!(
        fixture.get_row("work_order", route.work_order_id).await["status"],
        "completed"
    );
}

#[tokio::test]
async fn rows_that_are_sent_again_under_new_item_ids_count_as_applied() {
    let fixture = Fixture::spawn().await;
    let (stop_id, piece_id) = fixture.insert_pickup_with_piece().await;
    let operations = [
        build_scan(stop_id, piece_id),
        build_extra_piece(stop_id),
        fixture.upload_document(stop_id).await,
        build_close(stop_id, "completed"),
    ];
    fixture.send_operations(&fixture.route, &operations).await;
    let snapshot_before = fixture.get_snapshot(&fixture.route).await;

    let results = fixture.send_operations(&fixture.route, &operations).await;

    assert_eq!(results, ["applied"; 4]);
    assert_eq!(fixture.get_snapshot(&fixture.route).await, snapshot_before);
}

#[tokio::test]
async fn two_drivers_may_use_the_same_item_id() {
    let fixture = Fixture::spawn().await;
    let other_route = fixture.create_other_route().await;
    let mut items = build_items(0, &[build_run_start(fixture.route.work_order_id, TIME)]);
    fixture.post_items(&fixture.route, &items).await;
    items[0]["payload"]["id"] = json!(other_route.work_order_id);

    fixture.post_items(&other_route, &items).await;

    let work_order = fixture
        .get_row("work_order", other_route.work_order_id)
        .await;
    assert_eq!(work_order["status"], "in_progress");
}

#[tokio::test]
async fn undoing_a_scan_frees_its_seat() {
    let fixture = Fixture::spawn().await;
    let (stop_id, piece_id) = fixture.insert_pickup_with_piece().await;
    let operations = [
        build_scan(stop_id, piece_id),
        build_seat_update(piece_id, fixture.insert_seat(&fixture.route).await),
        with_payload(build_scan(stop_id, piece_id), json!({"result": "undone"})),
    ];

    let results = fixture.send_operations(&fixture.route, &operations).await;

    assert_eq!(results, ["applied"; 3]);
    let pieces = &fixture.get_snapshot(&fixture.route).await["pieces"];
    assert_fields(&pieces[0], json!({"scanned_at": null, "seat_id": null}));
    assert_eq!(fixture.list_rows("scan_event").await.len(), 2);
}

#[tokio::test]
async fn undoing_an_extra_piece_removes_it() {
    let fixture = Fixture::spawn().await;
    let (stop_id, piece_id) = fixture.insert_pickup_with_piece().await;
    let extra = build_extra_piece(stop_id);
    let scan = build_scan(stop_id, get_id(&extra["payload"]));
    let operations = [extra, with_payload(scan, json!({"result": "undone"}))];

    let results = fixture.send_operations(&fixture.route, &operations).await;

    assert_eq!(results, ["applied"; 2]);
    let pieces = &fixture.get_snapshot(&fixture.route).await["pieces"];
    assert_eq!(list_ids(pieces), [piece_id]);
    assert_eq!(fixture.list_rows("scan_event").await.len(), 1);
}

#[tokio::test]
async fn scans_pack_an_order_and_completing_it_stores_its_receipt() {
    let fixture = Fixture::spawn().await;
    let (order_id, line_id) = fixture.insert_packing_order(&fixture.route).await;
    let operations = [
        build_packing_scan(order_id, line_id, 3, 3),
        build_order_completion(order_id),
    ];

    let results = fixture.send_operations(&fixture.route, &operations).await;

    assert_eq!(results, ["applied"; 2]);
    let snapshot = fixture.get_snapshot(&fixture.route).await;
    assert_eq!(snapshot["packing_lines"][0]["qty_packed"], 3);
    let expected =
        json!({"source_type": "packing_order", "source_id": order_id, "created_at": TIME});
    assert_fields(&snapshot["piece_receipts"][0], expected);
    assert_eq!(
        fixture.list_rows("scan_event").await[0]["packing_line_id"],
        json!(line_id)
    );
}

#[tokio::test]
async fn a_wrong_device_clock_is_stored_as_sent() {
    let fixture = Fixture::spawn().await;
    let route = &fixture.route;
    let (start, end) = ("9999-12-31T23:59:59.999Z", "0001-01-01T00:00:00Z");
    let operations = [
        build_run_start(route.work_order_id, start),
        build_run_end(route.work_order_id, end),
    ];

    let results = fixture.send_operations(route, &operations).await;

    assert_eq!(results, ["applied"; 2]);
    let work_order = &fixture.get_snapshot(route).await["work_orders"][0];
    assert_fields(
        work_order,
        json!({"run_started_at": start, "run_ended_at": end}),
    );
}

#[tokio::test]
async fn text_is_stored_unchanged() {
    let fixture = Fixture::spawn().await;
    let stop_id = fixture.insert_pickup(&fixture.route).await;
    let reason = "Łukasz 測試 📦 \\u0000 \"'); DROP TABLE stop; --\nJose\u{301}";
    let refusal = with_payload(
        build_close(stop_id, "refused"),
        json!({"refusal_reason": reason}),
    );

    fixture.send_operations(&fixture.route, &[refusal]).await;

    assert_eq!(
        fixture.get_row("stop", stop_id).await["refusal_reason"],
        reason
    );
}
