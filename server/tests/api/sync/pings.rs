use reqwest::{RequestBuilder, StatusCode};
use serde_json::{Value, json};
use uuid::Uuid;

use super::fixture::{Fixture, Route, assert_fields};
use super::operations::TIME;
use crate::support::RequestExt;

fn build_ping() -> Value {
    json!({"id": Uuid::new_v4(), "lat": 41.878113, "lng": -87.629799, "accuracy_m": 4.5, "at": TIME})
}

fn post_pings(fixture: &Fixture, route: &Route, pings: &[Value]) -> RequestBuilder {
    let request = fixture
        .app
        .post("/pings")
        .bearer_auth(&route.driver.access_token);
    request.json(&json!({"pings": pings}))
}

#[tokio::test]
async fn a_ping_is_stored_once_for_the_driver_who_sent_it_first() {
    let fixture = Fixture::spawn().await;
    let other_route = fixture.create_other_route().await;
    let pings = vec![build_ping(); 2];

    let first = post_pings(&fixture, &fixture.route, &pings)
        .expect_json(StatusCode::OK)
        .await;
    let second = post_pings(&fixture, &other_route, &pings)
        .expect_json(StatusCode::OK)
        .await;

    assert_eq!(
        [first, second],
        [json!({"stored_count": 1}), json!({"stored_count": 0})]
    );
    let expected =
        json!({"driver_id": fixture.route.driver.id, "lat": 41.878113, "accuracy_m": 4.5});
    assert_fields(&fixture.list_rows("location_ping").await[0], expected);
}

#[tokio::test]
async fn a_batch_holds_at_most_1000_pings() {
    let fixture = Fixture::spawn().await;
    let pings: Vec<_> = (0..1_001).map(|_| build_ping()).collect();
    let post = |count| post_pings(&fixture, &fixture.route, &pings[..count]);

    let message = post(1_001)
        .expect_error(StatusCode::UNPROCESSABLE_ENTITY, "limit_exceeded")
        .await;

    assert!(message.contains("1000"), "{message}");
    assert_eq!(
        post(1_000).expect_json(StatusCode::OK).await["stored_count"],
        1_000
    );
}

#[tokio::test]
async fn an_invalid_ping_is_named_and_nothing_is_stored() {
    let fixture = Fixture::spawn().await;
    let cases = [
        ("lat", json!(91)),
        ("lng", Value::Null),
        ("accuracy_m", json!(-1)),
        ("at", json!("+100000-01-01T00:00:00Z")),
        ("driver_id", json!(Uuid::new_v4())),
    ];

    for (field, value) in cases {
        let mut pings = [build_ping(), build_ping()];
        pings[1][field] = value;
        let request = post_pings(&fixture, &fixture.route, &pings);
        let message = request
            .expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_request")
            .await;
        assert!(message.starts_with("pings[1]"), "{message}");
    }

    assert!(fixture.list_rows("location_ping").await.is_empty());
}
