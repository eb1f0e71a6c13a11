use reqwest::StatusCode;
use serde_json::json;
use uuid::Uuid;

use super::fixture::*;
use crate::support::*;

/// Converts a JSON pointer to the path in an error message: `/lines/0/sku` to `lines[0].sku`.
fn format_field_path(pointer: &str) -> String {
    let segments = pointer.split('/').skip(1);
    let path: String = segments
        .map(|segment| match segment.parse::<usize>() {
            Ok(index) => format!("[{index}]"),
            Err(_) => format!(".{segment}"),
        })
        .collect();
    path[1..].to_owned()
}

#[tokio::test]
async fn other_spellings_of_a_plan_are_the_same_plan() {
    let fixture = DispatchFixture::spawn().await;
    let ungeocoded = fixture
        .manifest
        .with_value(&format!("{PICKUP}/lat"), json!(0))
        .with_value(&format!("{PICKUP}/lng"), json!(0));
    assert!(!fixture.send_plan(&ungeocoded).await);

    let uppercase_id = fixture.manifest.get_id(DELIVERY).to_string().to_uppercase();
    for (object_pointer, key, value) in [
        ("", "status", json!(null)),
        ("/work_orders/0", "number", json!(" WO-1   ")),
        (PICKUP, "seq", json!(null)),
        (PICKUP, "note", json!(null)),
        (PICKUP, "name", json!("  ")),
        (PICKUP, "window_start", json!("")),
        (PICKUP, "pieces/0/barcode", json!("  pkg-1  ")),
        (PICKUP, "pieces/0/barcode", json!("\u{2}PKG-1\r\n")),
        (DELIVERY, "id", json!(uppercase_id)),
        (DELIVERY, "name", json!("Mercer\r\n\tDental")),
        (DELIVERY, "window_start", json!("2030-01-31T09:00:00-06:00")),
        (DELIVERY, "window_start", json!("2030-01-31T20:30:00+0530")),
        (DELIVERY, "window_start", json!("2030-01-31 15:00:00+00")),
        (DELIVERY, "window_start", json!("2030-01-31T09:00-06:00")),
        (
            DELIVERY,
            "window_start",
            json!("2030-01-31T15:00:00.0000000Z"),
        ),
    ] {
        let pointer = format!("{object_pointer}/{key}");
        let plan = fixture.manifest.with_value(&pointer, value.clone());
        assert!(!fixture.send_plan(&plan).await, "{pointer}: {value}");
    }
}

#[tokio::test]
async fn an_invalid_plan_changes_nothing_and_the_error_names_the_field() {
    let fixture = DispatchFixture::spawn().await;
    let manifest = fixture.manifest.with_value("/status", json!("closed"));
    let order = Plan::build_packing_order(&fixture.driver);
    let seats = Plan::build_seats();
    let pickup_id = json!(manifest.get_id(PICKUP));
    let delivery_id = json!(manifest.get_id(DELIVERY));
    let piece_id = json!(manifest.get_id(&format!("{PICKUP}/pieces/0")));
    let rows = fixture.dump_rows().await;

    #[rustfmt::skip]
    let cases = [
        (&manifest, "", "driver_id", json!(Uuid::new_v4()), "not a driver"),
        (&manifest, "", "date", json!("01/02/2030"), "YYYY-MM-DD"),
        (&manifest, "", "date", json!("30-01-02"), "YYYY-MM-DD"),
        (&manifest, "", "work_orders", json!(null), "expected a sequence"),
        (&manifest, "/work_orders/0", "kind", json!("Line haul"), "`line_haul`"),
        (&manifest, "/work_orders/0", "planned_minutes", json!(-1), "negative"),
        (&manifest, PICKUP, "adress", json!("1 Main St"), "unknown field"),
        (&manifest, PICKUP, "status", json!("completed"), "unknown field"),
        (&manifest, PICKUP, "address", json!(" "), "empty"),
        (&manifest, PICKUP, "note", json!("a\u{0}b"), "U+0000"),
        (&manifest, PICKUP, "note", json!("x".repeat(2_001)), "2000 characters"),
        (&manifest, PICKUP, "linked_pickup_stop_id", pickup_id.clone(), "only on a delivery"),
        (&manifest, DELIVERY, "id", pickup_id, "equals work_orders[0].stops[0].id"),
        (&manifest, DELIVERY, "linked_pickup_stop_id", delivery_id, "not a pickup"),
        (&manifest, DELIVERY, "linked_pickup_stop_id", json!(Uuid::new_v4()), "not a pickup"),
        (&manifest, DELIVERY, "lat", json!(91), "-90 to 90"),
        (&manifest, DELIVERY, "lng", json!(null), "required when lat"),
        (&manifest, DELIVERY, "window_start", json!("2030-01-31T09:00:00"), "UTC offset"),
        (&manifest, DELIVERY, "window_start", json!("0001-01-01T00:00:00Z"), "after 1970"),
        (&manifest, DELIVERY, "window_end", json!("2030-01-31T14:00:00Z"), "before window_start"),
        (&manifest, DELIVERY, "pieces/0/id", piece_id, "must be unique"),
        (&manifest, DELIVERY, "pieces/0/barcode", json!(36_000_291_452_u64), "expected a string"),
        (&manifest, DELIVERY, "pieces/0/barcode", json!("\u{200b} "), "a letter or a digit"),
        (&order, "", "driver_id", json!(Uuid::new_v4()), "not a driver"),
        (&order, "/lines/1", "qty_expected", json!(-1), "negative"),
        (&order, "/lines/1", "qty_expected", json!(1.5), "expected i32"),
        (&seats, "/seats/0", "label", json!(""), "empty"),
    ];
    for (plan, object_pointer, key, value, expected_cause) in cases {
        let pointer = format!("{object_pointer}/{key}");
        let request = fixture.build_put(&plan.with_value(&pointer, value));
        let error = request.expect_json(StatusCode::UNPROCESSABLE_ENTITY).await;

        let message = get_string(&error, "message");
        let expected_prefix = format!("{}: ", format_field_path(&pointer));
        assert!(
            message.starts_with(&expected_prefix),
            "{pointer}: {message}"
        );
        assert!(message.contains(expected_cause), "{pointer}: {message}");
    }
    assert_eq!(fixture.dump_rows().await, rows);
}

#[tokio::test]
async fn ids_of_another_organization_change_nothing() {
    let fixture = DispatchFixture::spawn().await;
    let order = Plan::build_packing_order(&fixture.driver);
    let seats = Plan::build_seats();
    fixture.send_plan(&order).await;
    fixture.send_plan(&seats).await;
    let other_organization = fixture.app.create_organization("OTHER");
    let other_driver = fixture
        .app
        .create_driver(&other_organization, "other")
        .await;
    let other_manifest = Plan::build_manifest(&other_driver);
    let other_order = Plan::build_packing_order(&other_driver);
    let send_other_plan = async |plan: Plan| {
        let request = fixture.app.put(&plan.path).json(&plan.body);
        let request = request.bearer_auth(&other_organization.dispatch_api_key);
        request.send().await.unwrap().text().await.unwrap()
    };
    let rows = fixture.dump_rows().await;

    for (other_plan, plan) in [(&other_manifest, &fixture.manifest), (&other_order, &order)] {
        let path = plan.path.clone();
        let error = send_other_plan(Plan {
            path,
            ..other_plan.clone()
        })
        .await;
        assert!(error.contains("\"id: is already in use\""), "{error}");
    }
    for (other_plan, plan, pointer) in [
        (&other_manifest, &fixture.manifest, "/work_orders/0/id"),
        (
            &other_manifest,
            &fixture.manifest,
            "/work_orders/0/stops/1/id",
        ),
        (
            &other_manifest,
            &fixture.manifest,
            "/work_orders/0/stops/1/pieces/0/id",
        ),
        (&other_order, &order, "/lines/1/id"),
        (&seats, &seats, "/seats/0/id"),
    ] {
        let error = send_other_plan(other_plan.with_value(pointer, plan.get_value(pointer))).await;
        let expected = format!("\"{}: is already in use\"", format_field_path(pointer));
        assert!(error.contains(&expected), "{error}");
    }
    for pointer in ["/driver_id", "/work_orders/0/stops/1/linked_pickup_stop_id"] {
        let foreign = other_manifest.with_value(pointer, fixture.manifest.get_value(pointer));
        let unknown = other_manifest.with_value(pointer, json!(Uuid::new_v4()));
        assert_eq!(
            send_other_plan(foreign).await,
            send_other_plan(unknown).await
        );
    }
    assert_eq!(fixture.dump_rows().await, rows);
}
