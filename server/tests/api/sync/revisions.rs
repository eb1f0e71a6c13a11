//! A driver's revision advances exactly when their snapshot changes.

use super::fixture::{Fixture, PLAN_TABLES, Route};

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
        fixture.execute_sql(&format!("UPDATE {update}"), &[]).await;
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

    for table in PLAN_TABLES {
        fixture
            .execute_sql(&format!("UPDATE {table} SET removed_at = NULL"), &[])
            .await;
    }

    assert_eq!(fixture.get_revision(&fixture.route).await, revision);
}
