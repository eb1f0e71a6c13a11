use reqwest::StatusCode;
use serde_json::json;

use super::fixture::*;
use crate::support::*;
use crate::sync::operations::*;

/// Sends a packing order whose first line the driver then packs.
async fn start_packing(fixture: &DispatchFixture) -> Plan {
    let order = Plan::build_packing_order(&fixture.driver);
    fixture.send_plan(&order).await;
    let update = build_line_update(order.get_id("/lines/0"), 2);
    fixture.send_operations(&[update], "applied").await;
    order
}

#[tokio::test]
async fn sending_an_order_and_seats_again_changes_no_row() {
    let fixture = DispatchFixture::spawn().await;
    let order = start_packing(&fixture).await;
    let seats = Plan::build_seats();
    fixture.send_plan(&seats).await;
    let rows = fixture.dump_rows().await;

    assert!(!fixture.send_plan(&order).await);
    assert!(!fixture.send_plan(&seats).await);

    assert_eq!(fixture.dump_rows().await, rows);
}

#[tokio::test]
async fn a_changed_order_keeps_the_drivers_quantities() {
    let fixture = DispatchFixture::spawn().await;
    let order = start_packing(&fixture).await;

    let plan = order.with_value("/lines/0/qty_expected", json!(5));
    fixture.send_plan(&plan.without_element("/lines/1")).await;

    let result = fixture.get_json(&order.path).await;
    assert_eq!(result["status"], "packing");
    assert_eq!(list_values(&result["lines"], "qty_expected"), [5, 2]);
    assert_eq!(list_values(&result["lines"], "qty_packed"), [2, 0]);
    assert_eq!(list_values(&result["lines"], "removed"), [false, true]);
}

#[tokio::test]
async fn a_received_quantity_never_carries_over_to_another_sku() {
    let fixture = DispatchFixture::spawn().await;
    let order = start_packing(&fixture).await;

    let message = fixture
        .build_put(&order.with_value("/lines/0/sku", json!("SKU-9")))
        .expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_request")
        .await;

    assert!(
        message.starts_with("lines[0].id: was received"),
        "{message}"
    );
}

#[tokio::test]
async fn a_completed_order_is_listed_with_its_receipt_and_keeps_its_lines() {
    let fixture = DispatchFixture::spawn().await;
    let order = start_packing(&fixture).await;
    let short_pack = json!({"short_pack_reason": "Out of stock"});
    let item = with_payload(build_order_completion(order.id), short_pack);
    fixture.send_operations(&[item], "applied").await;

    assert!(!fixture.send_plan(&order.without_element("/lines/0")).await);

    let change = &fixture.get_json("/dispatch/results").await["items"][0];
    assert_eq!(change["type"], "packing_order");
    assert_eq!(change["result"]["short_pack_reason"], "Out of stock");
    assert_eq!(change["result"]["receipt"]["pieces_confirmed"], 1);
}

#[tokio::test]
async fn a_removed_order_leaves_the_phone_and_a_put_gives_it_to_another_driver() {
    let fixture = DispatchFixture::spawn().await;
    let order = start_packing(&fixture).await;
    let organization = &fixture.organization;
    let second_driver = fixture.app.create_driver(organization, "second").await;

    fixture.remove_plan(&order).await;
    let snapshot = fixture.get_snapshot(&fixture.driver).await;
    assert_eq!(snapshot["packing_orders"], json!([]));

    let plan = order.with_value("/driver_id", json!(second_driver.id));
    fixture.send_plan(&plan).await;
    let snapshot = fixture.get_snapshot(&second_driver).await;
    assert_eq!(
        list_values(&snapshot["packing_orders"], "status"),
        ["packing"]
    );
}

#[tokio::test]
async fn a_seat_list_replaces_the_previous_one() {
    let fixture = DispatchFixture::spawn().await;
    fixture.send_plan(&Plan::build_seats()).await;

    let seats = Plan::build_seats().with_value("/seats/0/label", json!("R1"));
    fixture.send_plan(&seats).await;

    let snapshot = fixture.get_snapshot(&fixture.driver).await;
    assert_eq!(list_values(&snapshot["package_seats"], "label"), ["R1"]);
}
