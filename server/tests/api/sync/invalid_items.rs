use reqwest::StatusCode;
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixture::{Fixture, summarize_results};
use super::operations::*;
use crate::support::{RequestExt, get_id};

/// Asserts that each of `operations` is rejected with `error_code`, and that nothing changes.
pub async fn assert_rejected(fixture: &Fixture, operations: &[Value], error_code: &str) {
    let snapshot_before = fixture.get_snapshot(&fixture.route).await;
    let scan_events_before = fixture.list_rows("scan_event").await;

    let results = fixture.send_operations(&fixture.route, operations).await;

    assert_eq!(
        results,
        vec![format!("rejected:{error_code}"); operations.len()]
    );
    assert_eq!(fixture.get_snapshot(&fixture.route).await, snapshot_before);
    assert_eq!(fixture.list_rows("scan_event").await, scan_events_before);
}

#[tokio::test]
async fn a_body_that_is_not_a_batch_is_refused() {
    let fixture = Fixture::spawn().await;
    let post = |body: &[u8]| {
        fixture
            .build_outbox_request(&fixture.route)
            .body(body.to_vec())
    };

    for body in [
        &b""[..],
        b"{\"items\": [",
        b"{\"items\": [\"\0\"]}",
        b"{\"items\": [\"\xFF\"]}",
    ] {
        post(body)
            .expect_error(StatusCode::BAD_REQUEST, "malformed_request")
            .await;
    }
    for body in [
        &b"{}"[..],
        b"{\"items\": 1}",
        b"{\"items\": [], \"extra\": 1}",
    ] {
        post(body)
            .expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_request")
            .await;
    }
}

#[tokio::test]
async fn a_batch_holds_at_most_500_items_and_2_mib() {
    let fixture = Fixture::spawn().await;
    let (stop_id, piece_id) = fixture.insert_pickup_with_piece().await;
    let scans: Vec<_> = (0..501).map(|_| build_scan(stop_id, piece_id)).collect();
    let post = |items| {
        fixture
            .build_outbox_request(&fixture.route)
            .json(&json!({"items": items}))
    };

    let count_message = post(build_items(0, &scans))
        .expect_error(StatusCode::UNPROCESSABLE_ENTITY, "limit_exceeded")
        .await;
    let size_message = post(vec![json!("x".repeat(2 << 20))])
        .expect_error(StatusCode::PAYLOAD_TOO_LARGE, "limit_exceeded")
        .await;

    assert!(count_message.contains("500"), "{count_message}");
    assert!(size_message.contains("2097152"), "{size_message}");
    assert!(fixture.list_rows("scan_event").await.is_empty());
    assert_eq!(
        fixture.send_operations(&fixture.route, &scans[..500]).await,
        ["applied"; 500]
    );
}

#[tokio::test]
async fn an_unreadable_item_is_kept_as_sent_and_blocks_no_other() {
    let fixture = Fixture::spawn().await;
    let (stop_id, piece_id) = fixture.insert_pickup_with_piece().await;
    let build_scan_json = || build_items(0, &[build_scan(stop_id, piece_id)])[0].to_string();
    let invalid_items = [
        build_scan_json().replace("PKG-1", r"\ud83d"),
        build_scan_json().replace("PKG-1", r"\u0000"),
        build_scan_json().replace("camera", r"\u0000"),
        build_scan_json().replace("\"lat\":null", "\"lat\":1e999"),
        build_scan_json().replace("scan_event", "driver"),
        build_scan_json().replace("insert", "delete"),
        build_scan_json().replace("\"base_revision\":0", "\"base_revision\":-1"),
        build_scan_json().replace("\"op\"", "\"unknown\":1,\"op\""),
        format!("{}{}", "[".repeat(10_000), "]".repeat(10_000)),
        r#"{"id": "not a uuid"}"#.to_owned(),
        "null".to_owned(),
    ];
    let body = format!(
        r#"{{"items": [{}, {}]}}"#,
        invalid_items.join(","),
        build_scan_json()
    );

    let request = fixture.build_outbox_request(&fixture.route).body(body);
    let response = request.expect_json(StatusCode::OK).await;

    let results = summarize_results(&response);
    assert_eq!(results[..11], ["rejected:invalid_item"; 11]);
    assert_eq!(results[11], "applied");
    assert!(response["results"][0]["id"].is_string());
    assert!(response["results"][10]["id"].is_null());
    let rejections = fixture.list_rows("outbox_rejection").await;
    for item in invalid_items {
        assert!(
            rejections.iter().any(|row| row["payload"] == item),
            "{item}"
        );
    }
}

#[tokio::test]
async fn a_payload_with_a_plan_column_or_an_impossible_value_is_rejected() {
    let fixture = Fixture::spawn().await;
    let (stop_id, piece_id) = fixture.insert_pickup_with_piece().await;
    let change_arrival = |changes| with_payload(build_arrival(stop_id), changes);

    let operations = [
        change_arrival(json!({"address": "Elsewhere"})),
        change_arrival(json!({"status": "pending"})),
        change_arrival(json!({"arrival_lat": 90.5})),
        change_arrival(json!({"arrival_lng": null})),
        change_arrival(json!({"arrived_at": "yesterday"})),
        change_arrival(json!({"arrived_at": "+100000-01-01T00:00:00Z"})),
        change_arrival(json!({"arrived_at": "-5000-01-01T00:00:00Z"})),
        with_payload(build_scan(stop_id, piece_id), json!({"piece_id": null})),
        with_payload(build_extra_piece(stop_id), json!({"expected": true})),
        with_payload(build_extra_piece(stop_id), json!({"barcode": " "})),
    ];

    assert_rejected(&fixture, &operations, "invalid_item").await;
}

#[tokio::test]
async fn text_limits_count_code_points() {
    let fixture = Fixture::spawn().await;
    let (stop_id, piece_id) = fixture.insert_pickup_with_piece().await;
    let build_operations = |excess: usize| {
        let (code, note) = ("📦".repeat(512 + excess), "📦".repeat(2_000 + excess));
        [
            with_payload(build_scan(stop_id, piece_id), json!({"code": code})),
            with_payload(build_extra_piece(stop_id), json!({"barcode": code})),
            with_payload(build_extra_piece(stop_id), json!({"extra_note": note})),
            with_payload(
                build_close(stop_id, "refused"),
                json!({"refusal_reason": note}),
            ),
        ]
    };

    assert_rejected(&fixture, &build_operations(1), "limit_exceeded").await;
    assert_eq!(
        fixture
            .send_operations(&fixture.route, &build_operations(0))
            .await,
        ["applied"; 4]
    );
}

#[tokio::test]
async fn a_receipt_that_contradicts_its_outcome_is_rejected() {
    let fixture = Fixture::spawn().await;
    let stop_id = fixture.insert_pickup(&fixture.route).await;
    fixture
        .send_operations(&fixture.route, &[fixture.upload_document(stop_id).await])
        .await;

    let operations = [
        ("refused", 1),
        ("completed", 0),
        ("partial", 2),
        ("partial", -1),
    ]
    .map(|(status, confirmed)| {
        with_payload(
            build_close(stop_id, status),
            json!({"receipt": build_receipt(confirmed)}),
        )
    });

    assert_rejected(&fixture, &operations, "invalid_receipt").await;
}

#[tokio::test]
async fn another_drivers_rows_are_rejected_like_rows_that_do_not_exist() {
    let fixture = Fixture::spawn().await;
    let own_stop_id = fixture.insert_pickup(&fixture.route).await;
    let (own_order_id, _) = fixture.insert_packing_order(&fixture.route).await;

    for route in [
        fixture.create_other_route().await,
        fixture.create_foreign_route().await,
    ] {
        let stop_id = fixture.insert_pickup(&route).await;
        let piece_id = fixture.insert_piece(stop_id).await;
        let (order_id, line_id) = fixture.insert_packing_order(&route).await;
        let snapshot_before = fixture.get_snapshot(&route).await;
        let operations = [
            build_arrival(Uuid::new_v4()),
            build_run_start(route.work_order_id, TIME),
            build_arrival(stop_id),
            build_close(stop_id, "partial"),
            build_scan(stop_id, piece_id),
            build_scan(own_stop_id, piece_id),
            build_extra_piece(stop_id),
            build_update("piece", json!({"id": piece_id, "seat_id": null})),
            build_packing_scan(order_id, line_id, 1, 0),
            build_packing_scan(own_order_id, line_id, 1, 0),
            build_update(
                "packing_line",
                json!({"id": line_id, "qty_received": 1, "qty_packed": 0}),
            ),
            build_order_completion(order_id),
            fixture.upload_document(stop_id).await,
        ];

        assert_rejected(&fixture, &operations, "not_assigned").await;
        let stale_results = fixture
            .send_at_revision(&fixture.route, 0, &operations)
            .await;

        assert_eq!(stale_results, ["rejected:not_assigned"; 13]);
        assert_eq!(fixture.get_snapshot(&route).await, snapshot_before);
    }
}

#[tokio::test]
async fn an_insert_cannot_take_the_id_of_another_drivers_row() {
    let fixture = Fixture::spawn().await;
    let (stop_id, piece_id) = fixture.insert_pickup_with_piece().await;
    let route = fixture.create_other_route().await;
    let other_stop_id = fixture.insert_pickup(&route).await;
    let scan = build_scan(other_stop_id, fixture.insert_piece(other_stop_id).await);
    let (extra, close) = (
        build_extra_piece(other_stop_id),
        build_close(other_stop_id, "partial"),
    );
    fixture
        .send_operations(&route, &[scan.clone(), extra.clone(), close.clone()])
        .await;

    let operations = [
        with_payload(
            build_scan(stop_id, piece_id),
            json!({"id": get_id(&scan["payload"])}),
        ),
        with_payload(extra, json!({"stop_id": stop_id})),
        with_payload(build_extra_piece(stop_id), json!({"id": piece_id})),
        with_payload(close, json!({"id": stop_id})),
    ];

    assert_rejected(&fixture, &operations, "id_in_use").await;
}

#[tokio::test]
async fn a_seat_of_another_vehicle_or_organization_is_rejected() {
    let fixture = Fixture::spawn().await;
    let (_, piece_id) = fixture.insert_pickup_with_piece().await;
    let other_seat_id = fixture.insert_seat(&fixture.route).await;
    fixture
        .execute_sql("UPDATE package_seat SET vehicle_id = 'VAN-2'", &[])
        .await;
    let foreign_seat_id = fixture
        .insert_seat(&fixture.create_foreign_route().await)
        .await;

    let operations = [other_seat_id, foreign_seat_id].map(|id| build_seat_update(piece_id, id));

    assert_rejected(&fixture, &operations, "unknown_seat").await;
}

#[tokio::test]
async fn an_item_that_the_database_refuses_does_not_fail_its_batch() {
    let fixture = Fixture::spawn().await;
    let (stop_id, piece_id) = fixture.insert_pickup_with_piece().await;
    fixture
        .execute_sql("ALTER TABLE scan_event ADD CHECK (method <> 'typed')", &[])
        .await;
    let operations = [
        build_arrival(stop_id),
        with_payload(build_scan(stop_id, piece_id), json!({"method": "typed"})),
        build_close(stop_id, "partial"),
    ];

    let results = fixture.send_operations(&fixture.route, &operations).await;

    assert_eq!(results, ["applied", "rejected:invalid_item", "applied"]);
    assert_eq!(
        fixture.get_row("piece", piece_id).await["scanned_at"],
        Value::Null
    );
    assert_eq!(fixture.get_row("stop", stop_id).await["status"], "partial");
}
