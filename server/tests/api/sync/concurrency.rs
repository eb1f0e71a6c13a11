use futures_util::future::join_all;
use reqwest::StatusCode;
use serde_json::json;
use uuid::Uuid;

use super::fixture::{Fixture, Route, summarize_results};
use super::operations::{build_arrival, build_close, build_items, build_scan};
use crate::support::{RequestExt, wait_until};

const ROUND_COUNT: usize = 25;

async fn wait_for_blocked_session(fixture: &Fixture) {
    let sql = "SELECT EXISTS (SELECT FROM pg_stat_activity
                              WHERE datname = current_database() AND wait_event_type = 'Lock')";
    wait_until("a session waits for a lock", async || {
        sqlx::query_scalar(sql)
            .fetch_one(&fixture.app.pool)
            .await
            .unwrap()
    })
    .await;
}

/// Returns the ids of a pickup on `pickup_route` and of its delivery on `delivery_route`.
async fn insert_pair(
    fixture: &Fixture,
    pickup_route: &Route,
    delivery_route: &Route,
) -> (Uuid, Uuid) {
    let pickup_id = fixture.insert_pickup(pickup_route).await;
    (
        pickup_id,
        fixture.insert_delivery(delivery_route, pickup_id).await,
    )
}

#[tokio::test]
async fn drivers_and_dispatch_writing_at_once_cause_no_deadlock_and_no_stale_hold() {
    let fixture = Fixture::spawn().await;
    let (first, second) = (&fixture.route, &fixture.create_other_route().await);

    for _ in 0..ROUND_COUNT {
        let (first_pickup_id, second_delivery_id) = insert_pair(&fixture, first, second).await;
        let (second_pickup_id, first_delivery_id) = insert_pair(&fixture, second, first).await;
        let first_work = [
            build_arrival(first_delivery_id),
            build_close(first_pickup_id, "partial"),
        ];
        let second_work = [
            build_arrival(second_delivery_id),
            build_close(second_pickup_id, "partial"),
        ];

        let (first_results, second_results, ..) = tokio::join!(
            fixture.send_at_revision(first, i64::MAX, &first_work),
            fixture.send_at_revision(second, i64::MAX, &second_work),
            fixture.insert_delivery(second, first_pickup_id),
            fixture.insert_delivery(first, second_pickup_id),
            fixture.execute_sql("UPDATE stop SET seq = seq + 1", &[]),
        );

        assert_eq!([first_results, second_results], [["applied"; 2]; 2]);
        let stops = fixture.list_rows("stop").await;
        assert!(stops.iter().all(|stop| stop["status"] != "held"));
    }
}

#[tokio::test]
async fn a_delivery_that_dispatch_commits_after_its_pickup_was_sent_is_released() {
    let fixture = Fixture::spawn().await;
    let (pickup_id, delivery_id) = insert_pair(&fixture, &fixture.route, &fixture.route).await;
    fixture
        .execute_sql("UPDATE stop SET linked_pickup_stop_id = NULL", &[])
        .await;
    let mut dispatch = fixture.app.pool.begin().await.unwrap();
    let link = sqlx::query("UPDATE stop SET linked_pickup_stop_id = $1 WHERE kind = 'delivery'");
    link.bind(pickup_id).execute(&mut *dispatch).await.unwrap();

    let close = [build_close(pickup_id, "partial")];
    let (results, ()) = tokio::join!(fixture.send_operations(&fixture.route, &close), async {
        wait_for_blocked_session(&fixture).await;
        dispatch.commit().await.unwrap();
    });

    assert_eq!(results, ["applied"]);
    assert_eq!(
        fixture.get_row("stop", delivery_id).await["status"],
        "pending"
    );
}

#[tokio::test]
async fn a_row_that_dispatch_locked_makes_the_outbox_retry_and_never_aborts_dispatch() {
    let fixture = Fixture::spawn().await;
    let stop_id = fixture.insert_pickup(&fixture.route).await;
    let items = build_items(0, &[build_arrival(stop_id)]);
    let mut dispatch = fixture.app.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM stop FOR UPDATE")
        .execute(&mut *dispatch)
        .await
        .unwrap();

    let request = fixture
        .build_outbox_request(&fixture.route)
        .json(&json!({"items": items}));
    let mut response =
        Box::pin(request.expect_error(StatusCode::SERVICE_UNAVAILABLE, "unavailable"));
    // The request may time out before the poll sees it waiting.
    let has_responded = tokio::select! {
        _ = &mut response => true,
        () = wait_for_blocked_session(&fixture) => false,
    };
    sqlx::query("UPDATE stop SET seq = 9")
        .execute(&mut *dispatch)
        .await
        .unwrap();
    dispatch.commit().await.unwrap();
    if !has_responded {
        response.await;
    }

    assert_eq!(
        summarize_results(&fixture.post_items(&fixture.route, &items).await),
        ["applied"]
    );
}

#[tokio::test]
async fn copies_of_one_batch_that_arrive_together_take_effect_once() {
    let fixture = Fixture::spawn().await;
    let (stop_id, piece_id) = fixture.insert_pickup_with_piece().await;
    let items = build_items(
        0,
        &[
            build_scan(stop_id, piece_id),
            build_close(stop_id, "partial"),
        ],
    );

    let responses = join_all((0..4).map(|_| fixture.post_items(&fixture.route, &items))).await;

    for response in &responses {
        assert_eq!(summarize_results(response), ["applied"; 2]);
    }
    assert_eq!(fixture.list_rows("scan_event").await.len(), 1);
    assert_eq!(fixture.list_rows("piece_receipt").await.len(), 1);
}
