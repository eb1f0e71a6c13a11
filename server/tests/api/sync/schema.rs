//! What a dispatch system can rely on when it writes plain SQL.

use serde_json::Value;
use uuid::Uuid;

use super::fixture::{Fixture, Route};
use super::operations::{build_arrival, build_close};

async fn get_error(fixture: &Fixture, sql: &str, ids: &[Uuid]) -> String {
    fixture
        .try_execute(sql, ids)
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
            .execute(&format!("INSERT INTO {insert}"), &ids)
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
    fixture.execute(sql, &ids).await;

    assert_eq!(get_status(&fixture, ids[0]).await, "held");
}

#[tokio::test]
async fn only_changing_the_link_releases_a_delivery_behind_an_open_pickup() {
    let fixture = Fixture::spawn().await;
    let pickup_id = fixture.insert_pickup(&fixture.route).await;
    let delivery_id = fixture.insert_delivery(&fixture.route, pickup_id).await;
    fixture
        .send(&fixture.route, &[build_arrival(delivery_id)])
        .await;

    fixture
        .execute("UPDATE stop SET status = 'pending'", &[])
        .await;
    assert_eq!(get_status(&fixture, delivery_id).await, "held");

    fixture
        .execute("UPDATE stop SET linked_pickup_stop_id = NULL", &[])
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
        .send(&route, &[build_close(pickup_id, "partial")])
        .await;

    for (table, id) in [
        ("stop", pickup_id),
        ("work_order", route.work_order_id),
        ("manifest", route.manifest_id),
    ] {
        fixture.remove_row(table, id).await;
        assert_eq!(get_status(&fixture, delivery_id).await, "held", "{table}");

        fixture
            .execute(&format!("UPDATE {table} SET removed_at = NULL"), &[])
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

    for table in [
        "manifest",
        "work_order",
        "stop",
        "piece",
        "package_seat",
        "packing_order",
        "packing_line",
    ] {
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
        .send(&fixture.route, &[build_close(pickup_id, "refused")])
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

#[tokio::test]
async fn every_change_to_a_snapshot_advances_its_revision() {
    let fixture = Fixture::spawn().await;
    let routes = [&fixture.route, &fixture.create_other_route().await];
    let (pickup_id, _) = fixture.insert_pickup_with_piece().await;
    let delivery_id = fixture.insert_delivery(routes[1], pickup_id).await;
    fixture.insert_seat(routes[0]).await;
    fixture.insert_packing_order(routes[0]).await;
    let [
        Route {
            driver,
            manifest_id,
            work_order_id,
        },
        other,
    ] = routes;
    let other_driver_id = other.driver.id;
    let updates = [
        "organization SET dispatch_phone = '555-0100'".to_owned(),
        "driver SET display_name = 'Renamed'".to_owned(),
        "package_seat SET label = 'R1'".to_owned(),
        format!("driver SET vehicle_id = NULL WHERE id = '{other_driver_id}'"),
        "package_seat SET vehicle_id = 'VAN-2'".to_owned(),
        "packing_line SET qty_expected = 9".to_owned(),
        format!("packing_order SET driver_id = '{other_driver_id}'"),
        "packing_line SET removed_at = now()".to_owned(),
        format!("work_order SET number = 'WO-9' WHERE id = '{work_order_id}'"),
        format!("stop SET seq = 5 WHERE id = '{pickup_id}'"),
        "piece SET scanned_at = now()".to_owned(),
        format!("stop SET status = 'completed' WHERE id = '{pickup_id}'"),
        "piece SET barcode = 'PKG-2'".to_owned(),
        format!("piece SET stop_id = '{delivery_id}'"),
        format!("manifest SET removed_at = now() WHERE id = '{manifest_id}'"),
        "manifest SET removed_at = NULL, status = 'closed'".to_owned(),
        format!("stop SET work_order_id = '{work_order_id}'"),
        format!("work_order SET manifest_id = '{}'", other.manifest_id),
        format!("manifest SET driver_id = '{}'", driver.id),
        "manifest SET date = '2026-03-03'".to_owned(),
    ];

    for update in updates {
        let before = [
            fixture.get_snapshot(routes[0]).await,
            fixture.get_snapshot(routes[1]).await,
        ];
        fixture.execute(&format!("UPDATE {update}"), &[]).await;
        let after = [
            fixture.get_snapshot(routes[0]).await,
            fixture.get_snapshot(routes[1]).await,
        ];

        assert_ne!(before, after, "{update}");
        for (before, after) in before.iter().zip(&after) {
            let has_advanced = after["revision"].as_i64() > before["revision"].as_i64();
            assert!(before == after || has_advanced, "{update}");
        }
    }
}

#[tokio::test]
async fn an_update_that_changes_no_value_keeps_the_revision() {
    let fixture = Fixture::spawn().await;
    fixture.insert_pickup_with_piece().await;
    fixture.insert_seat(&fixture.route).await;
    fixture.insert_packing_order(&fixture.route).await;
    let revision = fixture.get_revision(&fixture.route).await;

    for table in [
        "manifest",
        "work_order",
        "stop",
        "piece",
        "package_seat",
        "packing_order",
        "packing_line",
    ] {
        fixture
            .execute(&format!("UPDATE {table} SET removed_at = NULL"), &[])
            .await;
    }

    assert_eq!(fixture.get_revision(&fixture.route).await, revision);
}
