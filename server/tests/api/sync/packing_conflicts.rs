//! In each test, the phone works offline from `base_revision` while dispatch changes the order.

use super::fixture::Fixture;
use super::operations::{build_order_completion, build_packing_scan};

#[tokio::test]
async fn quantities_above_a_lowered_plan_are_an_applied_conflict() {
    let fixture = Fixture::spawn().await;
    let (order_id, line_id) = fixture.insert_packing_order(&fixture.route).await;
    let base_revision = fixture.get_revision(&fixture.route).await;
    fixture
        .execute_sql("UPDATE packing_line SET qty_expected = 2", &[])
        .await;

    let operations = [
        build_packing_scan(order_id, line_id, 3, 3),
        build_order_completion(order_id),
    ];
    let results = fixture
        .send_at_revision(&fixture.route, base_revision, &operations)
        .await;

    assert_eq!(results, ["conflict:invalid_quantity", "applied"]);
    assert_eq!(
        fixture.get_row("packing_line", line_id).await["qty_packed"],
        3
    );
}

#[tokio::test]
async fn work_on_a_reassigned_packing_order_leaves_it_unchanged() {
    let fixture = Fixture::spawn().await;
    let (order_id, line_id) = fixture.insert_packing_order(&fixture.route).await;
    let base_revision = fixture.get_revision(&fixture.route).await;
    let other_route = fixture.create_other_route().await;
    fixture
        .execute_sql(
            "UPDATE packing_order SET driver_id = $1",
            &[other_route.driver.id],
        )
        .await;
    let snapshot_before = fixture.get_snapshot(&other_route).await;

    let operations = [
        build_packing_scan(order_id, line_id, 3, 3),
        build_order_completion(order_id),
    ];
    let results = fixture
        .send_at_revision(&fixture.route, base_revision, &operations)
        .await;

    assert_eq!(results, ["conflict:reassigned"; 2]);
    assert_eq!(fixture.get_snapshot(&other_route).await, snapshot_before);
}
