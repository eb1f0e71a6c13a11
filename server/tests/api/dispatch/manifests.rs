use reqwest::StatusCode;
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixture::*;
use crate::support::*;
use crate::sync::operations::*;

#[tokio::test]
async fn a_plan_reaches_its_driver() {
    let fixture = DispatchFixture::spawn().await;

    let snapshot = fixture.get_snapshot(&fixture.driver).await;

    let stops = snapshot["stops"].as_array().unwrap();
    let delivery = stops.iter().find(|stop| stop["seq"] == 2).unwrap();
    for (key, value) in fixture.manifest.get_value(DELIVERY).as_object().unwrap() {
        assert!(
            key == "pieces" || delivery[key] == *value,
            "{key}: {delivery}"
        );
    }
    assert_eq!(delivery["status"], "held");
    assert_eq!(list_values(&snapshot["work_orders"], "seq"), [1]);
    assert_eq!(list_values(&snapshot["pieces"], "expected"), [true; 3]);
}

#[tokio::test]
async fn sending_a_plan_again_changes_no_row_and_keeps_the_drivers_work() {
    let fixture = DispatchFixture::spawn().await;
    fixture.work_pickup().await;
    let rows = fixture.dump_rows().await;

    assert!(!fixture.send_plan(&fixture.manifest).await);

    assert_eq!(fixture.dump_rows().await, rows);
}

#[tokio::test]
async fn a_changed_plan_keeps_scans_and_extra_pieces() {
    let fixture = DispatchFixture::spawn().await;
    let pickup_id = fixture.manifest.get_id(PICKUP);
    let items = [
        build_arrival(pickup_id),
        build_pickup_scan(&fixture.manifest),
        build_extra_piece(pickup_id),
    ];
    fixture.send_operations(&items, "applied").await;
    let plan = fixture
        .manifest
        .with_value(&format!("{PICKUP}/note"), json!("Dock 4"))
        .with_value(&format!("{PICKUP}/pieces/0/description"), json!("Crate"))
        .without_element(&format!("{PICKUP}/pieces/1"));

    assert!(fixture.send_plan(&plan).await);

    let stop = fixture.get_stop(PICKUP).await;
    assert_eq!(stop["status"], "arrived");
    assert_eq!(
        list_values(&stop["pieces"], "removed"),
        [false, false, true]
    );
    assert_eq!(stop["pieces"][1]["description"], "Crate");
    assert_eq!(stop["pieces"][1]["scanned_at"], TIME);
    assert_eq!(stop["pieces"][0]["barcode"], "EXTRA-1");
}

#[tokio::test]
async fn an_omitted_stop_is_removed_until_it_is_sent_again() {
    let fixture = DispatchFixture::spawn().await;

    let plan = fixture.manifest.without_element(DELIVERY);
    fixture.send_plan(&plan).await;
    let snapshot = fixture.get_snapshot(&fixture.driver).await;
    assert_eq!(list_values(&snapshot["stops"], "kind"), ["pickup"]);

    fixture.send_plan(&fixture.manifest).await;
    assert_eq!(fixture.get_stop(DELIVERY).await["removed"], false);
}

#[tokio::test]
async fn an_omitted_closed_pickup_stays_and_does_not_hold_its_delivery() {
    let fixture = DispatchFixture::spawn().await;
    fixture.work_pickup().await;

    let plan = fixture.manifest.without_element(PICKUP);

    assert!(!fixture.send_plan(&plan).await);
    assert_eq!(fixture.get_stop(DELIVERY).await["status"], "pending");
}

#[tokio::test]
async fn an_omitted_work_order_keeps_only_its_closed_stops() {
    let fixture = DispatchFixture::spawn().await;
    fixture.work_pickup().await;

    let plan = fixture.manifest.without_element("/work_orders/0");
    fixture.send_plan(&plan).await;

    let snapshot = fixture.get_snapshot(&fixture.driver).await;
    assert_eq!(list_values(&snapshot["stops"], "status"), ["partial"]);
}

#[tokio::test]
async fn an_omitted_work_order_without_closed_stops_is_removed() {
    let fixture = DispatchFixture::spawn().await;

    let plan = fixture.manifest.without_element("/work_orders/0");
    fixture.send_plan(&plan).await;

    let snapshot = fixture.get_snapshot(&fixture.driver).await;
    assert_eq!(snapshot["work_orders"], json!([]));
}

#[tokio::test]
async fn a_stop_moves_to_another_driver_whichever_plan_is_sent_first() {
    for is_source_first in [true, false] {
        let fixture = DispatchFixture::spawn().await;
        let organization = &fixture.organization;
        let second_driver = fixture.app.create_driver(organization, "second").await;
        let stops = json!([fixture.manifest.get_value(DELIVERY)]);
        let mut plans = [
            Plan::build_manifest(&second_driver).with_value("/work_orders/0/stops", stops),
            fixture.manifest.without_element(DELIVERY),
        ];
        plans.rotate_left(usize::from(is_source_first));

        for plan in &plans {
            fixture.send_plan(plan).await;
        }

        let source = fixture.get_snapshot(&fixture.driver).await;
        let destination = fixture.get_snapshot(&second_driver).await;
        assert_eq!(list_values(&source["stops"], "kind"), ["pickup"]);
        assert_eq!(list_values(&destination["stops"], "status"), ["held"]);
        assert_eq!(list_values(&destination["pieces"], "barcode"), ["PKG-1"]);
    }
}

#[tokio::test]
async fn a_removed_manifest_keeps_its_results_and_a_put_restores_it() {
    let fixture = DispatchFixture::spawn().await;
    fixture.work_pickup().await;
    let snapshot = fixture.get_snapshot(&fixture.driver).await;

    fixture.remove_plan(&fixture.manifest).await;
    fixture.remove_plan(&fixture.manifest).await;
    assert_eq!(
        fixture.get_snapshot(&fixture.driver).await["stops"],
        json!([])
    );
    let stop = fixture.get_stop(PICKUP).await;
    assert_eq!(stop["removed"], true);
    assert_eq!(stop["receipt"]["pieces_expected"], 1);

    fixture.send_plan(&fixture.manifest).await;
    let restored = fixture.get_snapshot(&fixture.driver).await;
    assert_eq!(restored["piece_receipts"], snapshot["piece_receipts"]);
    assert_eq!(fixture.get_stop(DELIVERY).await["status"], "pending");
}

#[tokio::test]
async fn a_scan_never_carries_over_to_another_barcode_or_stop() {
    let fixture = DispatchFixture::spawn().await;
    let scan = build_pickup_scan(&fixture.manifest);
    fixture.send_operations(&[scan], "applied").await;
    let piece_pointer = format!("{PICKUP}/pieces/0");
    let pieces = json!([fixture.manifest.get_value(&piece_pointer)]);
    let relabeled = fixture
        .manifest
        .with_value(&format!("{piece_pointer}/barcode"), json!("PKG-9"));
    let moved = fixture
        .manifest
        .without_element(&piece_pointer)
        .with_value(&format!("{DELIVERY}/pieces"), pieces);

    for plan in [relabeled, moved] {
        let message = fixture
            .build_put(&plan)
            .expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_request")
            .await;
        assert!(message.contains("pieces[0].id: was scanned"), "{message}");
    }
}

#[tokio::test]
async fn a_pickup_that_another_manifest_links_to_stays_a_pickup() {
    let fixture = DispatchFixture::spawn().await;
    let link_pointer = format!("{DELIVERY}/linked_pickup_stop_id");
    let pickup_id = json!(fixture.manifest.get_id(PICKUP));
    let linked_plan = Plan::build_manifest(&fixture.driver).with_value(&link_pointer, pickup_id);
    fixture.send_plan(&linked_plan).await;
    let plan = fixture
        .manifest
        .without_element(DELIVERY)
        .with_value(&format!("{PICKUP}/kind"), json!("delivery"));
    let rows = fixture.dump_rows().await;

    let message = fixture
        .build_put(&plan)
        .expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_request")
        .await;

    assert!(
        message.starts_with("work_orders[0].stops[0].kind: "),
        "{message}"
    );
    assert_eq!(fixture.dump_rows().await, rows);
}

fn build_large_plan(driver: &TestDriver, stop_count: usize, pieces_per_stop: usize) -> Plan {
    let stop_ids: Vec<Uuid> = (0..stop_count).map(|_| Uuid::new_v4()).collect();
    let stops = stop_ids.iter().enumerate().map(|(index, id)| {
        let pickup_id = (index % 2 == 1).then(|| stop_ids[index - 1]);
        let kind = pickup_id.map_or("pickup", |_| "delivery");
        let pieces: Value = (0..pieces_per_stop).map(|_| build_piece("PKG")).collect();
        json!({
            "id": id, "kind": kind, "linked_pickup_stop_id": pickup_id, "address": "1 Main St",
            "pieces": pieces,
        })
    });
    Plan::build_manifest(driver).with_value("/work_orders/0/stops", stops.collect())
}

#[tokio::test]
async fn the_largest_plan_is_stored() {
    let fixture = DispatchFixture::spawn().await;
    let plan = build_large_plan(&fixture.driver, 5_000, 10);

    assert!(fixture.send_plan(&plan).await);
    assert!(!fixture.send_plan(&plan).await);

    let result = fixture.get_json(&plan.path).await;
    let pieces = list_values(&result["stops"], "pieces");
    assert_eq!(pieces.len(), 5_000);
    assert_eq!(
        pieces.iter().flat_map(Value::as_array).flatten().count(),
        50_000
    );
}

#[tokio::test]
async fn a_plan_above_a_limit_is_refused_with_that_limit() {
    let fixture = DispatchFixture::spawn().await;
    for (stop_count, pieces_per_stop, expected_limit) in [
        (5_001, 0, "5000 stops"),
        (21, 2_381, "50000 pieces"),
        (1, 5_001, "5000 pieces at one stop"),
    ] {
        let plan = build_large_plan(&fixture.driver, stop_count, pieces_per_stop);

        let message = fixture
            .build_put(&plan)
            .expect_error(StatusCode::UNPROCESSABLE_ENTITY, "limit_exceeded")
            .await;

        assert!(message.ends_with(expected_limit), "{message}");
    }
}
