use reqwest::{Client, StatusCode, header};
use serde_json::json;

use super::fixture::{Fixture, TODAY, assert_fields, list_ids};
use super::operations::{TIME, build_close, build_run_start, build_scan, with_payload};
use crate::support::RequestExt;

#[tokio::test]
async fn the_snapshot_holds_the_drivers_own_rows_and_no_removed_ones() {
    let fixture = Fixture::spawn().await;
    let route = &fixture.route;
    let (stop_id, piece_id) = fixture.insert_pickup_with_piece().await;
    let seat_id = fixture.insert_seat(route).await;
    let (order_id, line_id) = fixture.insert_packing_order(route).await;
    fixture
        .remove_row("stop", fixture.insert_pickup_with_piece().await.0)
        .await;
    fixture
        .remove_row("piece", fixture.insert_piece(stop_id).await)
        .await;
    fixture
        .remove_row("package_seat", fixture.insert_seat(route).await)
        .await;
    fixture
        .remove_row("manifest", fixture.insert_route(TODAY).await.manifest_id)
        .await;
    let other_route = fixture.create_other_route().await;
    fixture.insert_pickup(&other_route).await;
    fixture.insert_packing_order(&other_route).await;
    fixture
        .insert_seat(&fixture.create_foreign_route().await)
        .await;

    let snapshot = fixture.get_snapshot(route).await;

    assert_eq!(snapshot["driver"]["id"], json!(route.driver.id));
    assert_eq!(snapshot["organization"]["code"], "ACME");
    assert_eq!(list_ids(&snapshot["manifests"]), [route.manifest_id]);
    assert_eq!(list_ids(&snapshot["work_orders"]), [route.work_order_id]);
    assert_eq!(list_ids(&snapshot["stops"]), [stop_id]);
    assert_eq!(list_ids(&snapshot["pieces"]), [piece_id]);
    assert_eq!(list_ids(&snapshot["package_seats"]), [seat_id]);
    assert_eq!(list_ids(&snapshot["packing_orders"]), [order_id]);
    assert_eq!(list_ids(&snapshot["packing_lines"]), [line_id]);
}

#[tokio::test]
async fn the_snapshot_reaches_from_open_stops_seven_days_back_to_tomorrow() {
    let fixture = Fixture::spawn().await;
    for date in ["2026-02-22", "2026-02-23", "2026-03-03", "2026-03-04"] {
        fixture
            .insert_pickup(&fixture.insert_route(date).await)
            .await;
    }

    let dates = list_manifest_dates(&fixture).await;

    assert_eq!(dates, ["2026-02-23", TODAY, "2026-03-03"]);
}

#[tokio::test]
async fn an_earlier_manifest_stays_for_a_day_after_its_last_stop_closes() {
    let fixture = Fixture::spawn().await;
    for (date, closed_at) in [
        ("2026-02-27", "2026-02-28T23:59:59Z"),
        ("2026-02-28", "2026-03-01T00:00:00Z"),
    ] {
        let route = fixture.insert_route(date).await;
        let close = build_close(fixture.insert_pickup(&route).await, "partial");
        fixture
            .send_operations(
                &route,
                &[with_payload(close, json!({"closed_at": closed_at}))],
            )
            .await;
    }

    assert_eq!(list_manifest_dates(&fixture).await, ["2026-02-28", TODAY]);
}

#[tokio::test]
async fn a_manifest_of_any_age_stays_while_its_run_is_in_progress() {
    let fixture = Fixture::spawn().await;
    let route = fixture.insert_route("2025-12-01").await;

    fixture
        .send_operations(&route, &[build_run_start(route.work_order_id, TIME)])
        .await;

    assert_eq!(list_manifest_dates(&fixture).await, ["2025-12-01", TODAY]);
}

#[tokio::test]
async fn an_old_manifest_leaves_once_it_has_no_run_in_progress() {
    for change in [
        "status = 'completed'",
        "removed_at = now()",
        "manifest_id = (SELECT id FROM manifest ORDER BY date DESC LIMIT 1)",
    ] {
        let fixture = Fixture::spawn().await;
        let route = fixture.insert_route("2025-12-01").await;
        fixture
            .send_operations(&route, &[build_run_start(route.work_order_id, TIME)])
            .await;

        let statement = format!("UPDATE work_order SET {change} WHERE id = $1");
        fixture
            .execute_sql(&statement, &[route.work_order_id])
            .await;

        assert_eq!(list_manifest_dates(&fixture).await, [TODAY], "{change}");
    }
}

#[tokio::test]
async fn another_drivers_pickup_is_summarized_with_what_it_collected() {
    let fixture = Fixture::spawn().await;
    let other_route = fixture.create_other_route().await;
    let (pickup_id, piece_id) = fixture.insert_pickup_with_piece().await;
    fixture.insert_piece(pickup_id).await;
    fixture.insert_delivery(&other_route, pickup_id).await;

    let operations = [
        build_scan(pickup_id, piece_id),
        build_close(pickup_id, "partial"),
    ];
    fixture.send_operations(&fixture.route, &operations).await;

    let snapshot = fixture.get_snapshot(&other_route).await;
    let expected = json!([{
        "id": pickup_id, "seq": 1, "work_order_number": "WO-1", "status": "partial",
        "removed": false, "collected_barcodes": ["PKG-1"],
    }]);
    assert_eq!(snapshot["linked_pickups"], expected);
    assert_eq!(snapshot["stops"][0]["status"], "pending");
}

#[tokio::test]
async fn a_removed_pickup_is_summarized_as_removed() {
    let fixture = Fixture::spawn().await;
    let pickup_id = fixture.insert_pickup(&fixture.route).await;
    fixture.insert_delivery(&fixture.route, pickup_id).await;

    fixture.remove_row("stop", pickup_id).await;

    let snapshot = fixture.get_snapshot(&fixture.route).await;
    assert_fields(
        &snapshot["linked_pickups"][0],
        json!({"id": pickup_id, "removed": true}),
    );
}

#[tokio::test]
async fn an_etag_matches_only_its_own_driver_date_and_revision() {
    let fixture = Fixture::spawn().await;
    let route = &fixture.route;
    let other_route = fixture.create_other_route().await;
    let response = fixture.build_manifest_request(route).send().await.unwrap();
    let etag = &response.headers()[header::ETAG];
    let get_status = async |request: reqwest::RequestBuilder| {
        request
            .header(header::IF_NONE_MATCH, etag)
            .send()
            .await
            .unwrap()
            .status()
    };
    let next_day = fixture.app.get("/manifest?date=2026-03-03");

    assert_eq!(
        get_status(fixture.build_manifest_request(route)).await,
        StatusCode::NOT_MODIFIED
    );
    assert_eq!(
        get_status(fixture.build_manifest_request(&other_route)).await,
        StatusCode::OK
    );
    assert_eq!(
        get_status(next_day.bearer_auth(&route.driver.access_token)).await,
        StatusCode::OK
    );
    fixture.insert_pickup(route).await;
    assert_eq!(
        get_status(fixture.build_manifest_request(route)).await,
        StatusCode::OK
    );
}

#[tokio::test]
async fn the_snapshot_is_compressed() {
    let fixture = Fixture::spawn().await;
    let client = Client::builder().no_proxy().no_gzip().build().unwrap();
    let request = fixture
        .build_manifest_request(&fixture.route)
        .header(header::ACCEPT_ENCODING, "gzip");

    let response = client.execute(request.build().unwrap()).await.unwrap();

    assert_eq!(response.headers()[header::CONTENT_ENCODING], "gzip");
}

#[tokio::test]
async fn a_missing_or_impossible_date_is_refused() {
    let fixture = Fixture::spawn().await;
    let token = &fixture.route.driver.access_token;
    let get = |query| {
        fixture
            .app
            .get(&format!("/manifest{query}"))
            .bearer_auth(token)
    };

    for query in ["", "?date=", "?date=2026-02-30", "?date=today", "?date=%00"] {
        get(query)
            .expect_error(StatusCode::BAD_REQUEST, "malformed_request")
            .await;
    }
    get("?date=-9999-01-01")
        .expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_request")
        .await;
    get("?date=0001-01-01").expect_json(StatusCode::OK).await;
    get("?date=9999-12-31").expect_json(StatusCode::OK).await;
}

async fn list_manifest_dates(fixture: &Fixture) -> Vec<serde_json::Value> {
    let snapshot = fixture.get_snapshot(&fixture.route).await;
    let manifests = snapshot["manifests"].as_array().unwrap().iter();
    manifests.map(|manifest| manifest["date"].clone()).collect()
}
