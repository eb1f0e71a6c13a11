//! What a dispatch system can rely on when it writes plain SQL.

use serde_json::Value;
use uuid::Uuid;

use super::fixture::{Fixture, PLAN_TABLES};
use super::operations::{build_arrival, build_close};

async fn get_error(fixture: &Fixture, sql: &str, ids: &[Uuid]) -> String {
    fixture
        .try_execute_sql(sql, ids)
        .await
        .expect_err(sql)
        .to_string()
}

async fn get_status(fixture: &Fixture, stop_id: Uuid) -> Value {
    fixture.get_row("stop", stop_id).await["status"].take()
}

#[tokio::test]
async fn inserts_of_only_the_documented_columns_work() {
    let fixture = Fixture::spawn().await;
    // One id serves as the key of every table.
    let ids = [
        Uuid::new_v4(),
        fixture.organization.id,
        fixture.route.driver.id,
    ];
    let inserts = [
        "manifest (id, org_id, driver_id, date, status, updated_at) VALUES ($1, $2, $3, '2026-03-02', 'open', now())",
        "work_order (id, manifest_id, number, kind, seq, planned_minutes, status) VALUES ($1, $1, 'WO-2', 'line_haul', 2, 90, 'pending')",
        "stop (id, work_order_id, seq, kind, address, status) VALUES ($1, $1, 1, 'delivery', 'Dock', 'pending')",
        "piece (id, stop_id, barcode, description, expected) VALUES ($1, $1, 'PKG-1', 'Carton', true)",
        "package_seat (id, org_id, vehicle_id, label, capacity) VALUES ($1, $2, 'VAN-1', 'L1', 2)",
        "packing_order (id, driver_id, number, status) VALUES ($1, $3, 'PO-1', 'assigned')",
        "packing_line (id, packing_order_id, sku, qty_expected, qty_received, qty_packed) VALUES ($1, $1, 'SKU', 1, 0, 0)",
        "scan_event (id, target_type, target_id, code, method, result, at) VALUES ($1, 'stop', $1, 'X', 'typed', 'unknown', now())",
        "paperwork_doc (id, stop_id, kind, page_paths, stamped, upload_state) VALUES ($1, $1, 'bol', '{}', false, 'uploaded')",
        "piece_receipt (id, source_type, source_id, pieces_expected, pieces_confirmed, created_at) VALUES ($1, 'stop', $1, 1, 1, now())",
        "location_ping (id, driver_id, lat, lng, accuracy_m, at) VALUES ($1, $3, 1, 1, 1, now())",
    ];

    for insert in inserts {
        fixture
            .execute_sql(&format!("INSERT INTO {insert}"), &ids)
            .await;
    }

    let snapshot = fixture.get_snapshot(&fixture.route).await;
    for key in [
        "stops",
        "pieces",
        "package_seats",
        "packing_lines",
        "paperwork_docs",
        "piece_receipts",
    ] {
        assert_eq!(snapshot[key].as_array().unwrap().len(), 1, "{key}");
    }
}

#[tokio::test]
async fn a_delivery_is_held_even_if_its_row_precedes_its_pickups() {
    let fixture = Fixture::spawn().await;
    let ids = [Uuid::new_v4(), Uuid::new_v4(), fixture.route.work_order_id];

    let sql = "INSERT INTO stop (id, work_order_id, seq, kind, address, linked_pickup_stop_id)
               VALUES ($1, $3, 2, 'delivery', 'B', $2), ($2, $3, 1, 'pickup', 'A', NULL)";
    fixture.execute_sql(sql, &ids).await;

    assert_eq!(get_status(&fixture, ids[0]).await, "held");
}

#[tokio::test]
async fn only_changing_the_link_releases_a_delivery_behind_an_open_pickup() {
    let fixture = Fixture::spawn().await;
    let pickup_id = fixture.insert_pickup(&fixture.route).await;
    let delivery_id = fixture.insert_delivery(&fixture.route, pickup_id).await;
    fixture
        .send_operations(&fixture.route, &[build_arrival(delivery_id)])
        .await;

    fixture
        .execute_sql("UPDATE stop SET status = 'pending'", &[])
        .await;
    assert_eq!(get_status(&fixture, delivery_id).await, "held");

    fixture
        .execute_sql("UPDATE stop SET linked_pickup_stop_id = NULL", &[])
        .await;
    assert_eq!(get_status(&fixture, delivery_id).await, "arrived");
}

#[tokio::test]
async fn a_delivery_is_held_while_its_collected_pickup_or_an_ancestor_is_removed() {
    let fixture = Fixture::spawn().await;
    let route = fixture.create_other_route().await;
    let pickup_id = fixture.insert_pickup(&route).await;
    let delivery_id = fixture.insert_delivery(&fixture.route, pickup_id).await;
    fixture
        .send_operations(&route, &[build_close(pickup_id, "partial")])
        .await;

    for (table, id) in [
        ("stop", pickup_id),
        ("work_order", route.work_order_id),
        ("manifest", route.manifest_id),
    ] {
        fixture.remove_row(table, id).await;
        assert_eq!(get_status(&fixture, delivery_id).await, "held", "{table}");

        fixture
            .execute_sql(&format!("UPDATE {table} SET removed_at = NULL"), &[])
            .await;
        assert_eq!(
            get_status(&fixture, delivery_id).await,
            "pending",
            "{table}"
        );
    }
}

#[tokio::test]
async fn deleting_a_plan_row_fails_with_a_message_that_names_removed_at() {
    let fixture = Fixture::spawn().await;

    for table in PLAN_TABLES {
        for sql in [
            format!("DELETE FROM {table}"),
            format!("TRUNCATE {table} CASCADE"),
        ] {
            assert!(
                get_error(&fixture, &sql, &[]).await.contains("removed_at"),
                "{sql}"
            );
        }
    }
}

#[tokio::test]
async fn sql_that_would_corrupt_a_stop_is_refused() {
    let fixture = Fixture::spawn().await;
    let pickup_id = fixture.insert_pickup(&fixture.route).await;
    let delivery_id = fixture.insert_delivery(&fixture.route, pickup_id).await;
    fixture
        .send_operations(&fixture.route, &[build_close(pickup_id, "refused")])
        .await;
    let cases = [
        (
            "status = 'refused', refusal_reason = ' no '",
            delivery_id,
            "requires_reason",
        ),
        ("status = 'completed'", pickup_id, "closed stop"),
        ("linked_pickup_stop_id = id", delivery_id, "not a pickup"),
        ("kind = 'delivery'", pickup_id, "must stay pickup"),
        ("id = gen_random_uuid()", delivery_id, "id cannot change"),
        ("lat = 'NaN'", delivery_id, "lat"),
        ("window_end = 'infinity'", delivery_id, "window_end"),
    ];

    for (assignment, id, expected) in cases {
        let error = get_error(
            &fixture,
            &format!("UPDATE stop SET {assignment} WHERE id = $1"),
            &[id],
        )
        .await;
        assert!(error.contains(expected), "{error}");
    }
}

#[tokio::test]
async fn no_reference_crosses_organizations() {
    let fixture = Fixture::spawn().await;
    let (route, foreign) = (&fixture.route, &fixture.create_foreign_route().await);
    let (pickup_id, piece_id) = fixture.insert_pickup_with_piece().await;
    let delivery_id = fixture.insert_delivery(route, pickup_id).await;
    let (order_id, line_id) = fixture.insert_packing_order(route).await;
    let foreign_stop_id = fixture.insert_pickup(foreign).await;
    let foreign_seat_id = fixture.insert_seat(foreign).await;
    let cases = [
        (
            "manifest",
            route.manifest_id,
            "driver_id",
            foreign.driver.id,
        ),
        (
            "work_order",
            route.work_order_id,
            "manifest_id",
            foreign.manifest_id,
        ),
        ("stop", pickup_id, "work_order_id", foreign.work_order_id),
        (
            "stop",
            delivery_id,
            "linked_pickup_stop_id",
            foreign_stop_id,
        ),
        ("piece", piece_id, "stop_id", foreign_stop_id),
        ("piece", piece_id, "seat_id", foreign_seat_id),
        (
            "package_seat",
            foreign_seat_id,
            "org_id",
            fixture.organization.id,
        ),
        ("packing_order", order_id, "driver_id", foreign.driver.id),
        (
            "packing_line",
            line_id,
            "packing_order_id",
            fixture.insert_packing_order(foreign).await.0,
        ),
    ];

    for (table, id, column, foreign_id) in cases {
        let sql = format!("UPDATE {table} SET {column} = $2 WHERE id = $1");
        let error = get_error(&fixture, &sql, &[id, foreign_id]).await;
        assert!(error.contains("org"), "{error}");
    }
}
