use chrono::Utc;
use jsonwebtoken::{DecodingKey, EncodingKey, Header, Validation};
use reqwest::StatusCode;
use serde_json::{Value, json};
use tokio_tungstenite::tungstenite::Message;

use super::fixture::{Fixture, assert_fields, list_ids};
use super::operations::{TIME, build_close, build_run_start, build_scan};
use super::socket::TestSocket;
use crate::support::{JWT_SECRET, RequestExt, TcpProxy, TestApp, TestDatabase};

async fn connect(fixture: &Fixture) -> TestSocket {
    TestSocket::connect(&fixture.app, &fixture.route.driver).await
}

fn with_lifetime(access_token: &str, lifetime_seconds: i64) -> String {
    let secret = JWT_SECRET.as_bytes();
    let decoded = jsonwebtoken::decode(
        access_token,
        &DecodingKey::from_secret(secret).unwrap(),
        &Validation::default(),
    );
    let mut claims: Value = decoded.unwrap().claims;
    claims["exp"] = json!(Utc::now().timestamp() + lifetime_seconds);
    jsonwebtoken::encode(
        &Header::default(),
        &claims,
        &EncodingKey::from_secret(secret).unwrap(),
    )
    .unwrap()
}

#[tokio::test]
async fn each_authentication_is_answered_with_the_current_revision() {
    let fixture = Fixture::spawn().await;
    let expected = json!({"type": "ready", "revision": fixture.get_revision(&fixture.route).await});
    let mut socket = TestSocket::open(&fixture.app).await;

    for _ in 0..2 {
        socket
            .authenticate(&fixture.route.driver.access_token)
            .await;
        assert_eq!(socket.receive_json().await, expected);
    }
    socket.assert_idle().await;
}

#[tokio::test]
async fn a_dispatch_update_arrives_with_its_row_and_only_for_its_driver() {
    let fixture = Fixture::spawn().await;
    fixture.insert_pickup(&fixture.route).await;
    let other_route = fixture.create_other_route().await;
    let mut other_socket = TestSocket::connect(&fixture.app, &other_route.driver).await;
    let mut socket = connect(&fixture).await;
    let from_revision = fixture.get_revision(&fixture.route).await;

    fixture
        .execute_sql("UPDATE stop SET note = 'Gate 4'", &[])
        .await;

    let snapshot = fixture.get_snapshot(&fixture.route).await;
    let expected = json!({
        "type": "manifest:changed", "from_revision": from_revision, "revision": snapshot["revision"],
        "rows": {"work_orders": [], "stops": snapshot["stops"], "pieces": []},
    });
    assert_eq!(socket.receive_json().await, expected);
    other_socket.assert_idle().await;
}

#[tokio::test]
async fn the_drivers_own_writes_arrive_with_their_rows_on_another_instance() {
    let fixture = Fixture::spawn().await;
    let route = &fixture.route;
    let (stop_id, piece_id) = fixture.insert_pickup_with_piece().await;
    let instance = fixture.app.spawn_instance().await;
    let mut socket = TestSocket::connect(&instance, &route.driver).await;

    fixture
        .send_operations(
            route,
            &[
                build_run_start(route.work_order_id, TIME),
                build_scan(stop_id, piece_id),
            ],
        )
        .await;

    let rows = &socket.receive_json().await["rows"];
    assert_eq!(list_ids(&rows["work_orders"]), [route.work_order_id]);
    assert_fields(
        &rows["pieces"][0],
        json!({"id": piece_id, "scanned_at": TIME}),
    );
}

#[tokio::test]
async fn a_change_that_rows_cannot_describe_arrives_without_rows() {
    let fixture = Fixture::spawn().await;
    let (stop_id, _) = fixture.insert_pickup_with_piece().await;
    fixture.insert_packing_order(&fixture.route).await;
    let mut socket = connect(&fixture).await;
    let statements = [
        "INSERT INTO piece (stop_id, barcode) SELECT $1, 'PKG' FROM generate_series(1, 200)",
        "UPDATE piece SET description = 'More rows than a message carries'",
        "UPDATE packing_line SET qty_expected = 4",
        "UPDATE piece SET removed_at = now() WHERE barcode = 'PKG-1'",
        "UPDATE stop SET removed_at = now()",
    ];

    for sql in statements {
        fixture.execute_sql(sql, &[stop_id]).await;
        let expected =
            json!({"revision": fixture.get_revision(&fixture.route).await, "rows": null});
        assert_fields(&socket.receive_json().await, expected);
    }
}

#[tokio::test]
async fn a_reassignment_reaches_both_drivers() {
    let fixture = Fixture::spawn().await;
    let stop_id = fixture.insert_pickup(&fixture.route).await;
    let other_route = fixture.create_other_route().await;
    let sockets = [
        connect(&fixture).await,
        TestSocket::connect(&fixture.app, &other_route.driver).await,
    ];

    fixture.move_stop(stop_id, &other_route).await;

    for mut socket in sockets {
        assert_fields(
            &socket.receive_json().await,
            json!({"type": "manifest:changed", "rows": null}),
        );
    }
}

#[tokio::test]
async fn another_drivers_pickup_reaches_the_driver_of_its_delivery() {
    let fixture = Fixture::spawn().await;
    let other_route = fixture.create_other_route().await;
    let pickup_id = fixture.insert_pickup(&other_route).await;
    fixture.insert_delivery(&fixture.route, pickup_id).await;
    let mut socket = connect(&fixture).await;

    fixture
        .send_operations(&other_route, &[build_close(pickup_id, "partial")])
        .await;

    let expected = json!({"revision": fixture.get_revision(&fixture.route).await, "rows": null});
    assert_fields(&socket.receive_json().await, expected);
}

#[tokio::test]
async fn changes_during_and_after_a_database_outage_arrive_on_the_same_socket() {
    let database = TestDatabase::create().await;
    let proxy = TcpProxy::spawn(&database.url).await;
    let app = TestApp::spawn_with(database, &[("DATABASE_URL", proxy.url.as_str())]).await;
    let fixture = Fixture::create(app).await;
    fixture.insert_pickup(&fixture.route).await;
    let mut socket = connect(&fixture).await;
    proxy.set_available(false);
    fixture.app.wait_for_log("listener is disconnected").await;

    fixture
        .execute_sql("UPDATE stop SET note = 'During'", &[])
        .await;
    socket.assert_idle().await;
    proxy.set_available(true);
    assert_eq!(
        socket.receive_json().await["rows"]["stops"][0]["note"],
        "During"
    );

    fixture
        .execute_sql("UPDATE stop SET note = 'After'", &[])
        .await;
    assert_eq!(
        socket.receive_json().await["rows"]["stops"][0]["note"],
        "After"
    );
}

#[tokio::test]
async fn signing_out_closes_only_that_sessions_socket() {
    let fixture = Fixture::spawn().await;
    let driver = &fixture.route.driver;
    let other_session = fixture.app.log_in(&fixture.organization, "first").await;
    let mut other_socket = TestSocket::connect(&fixture.app, &other_session).await;
    let mut socket = connect(&fixture).await;

    let request = fixture
        .app
        .post("/auth/logout")
        .json(&json!({"refresh_token": driver.refresh_token}));
    request.expect_json(StatusCode::NO_CONTENT).await;

    assert_eq!(socket.receive_close_code().await, 4403);
    other_socket.assert_idle().await;
}

#[tokio::test]
async fn disabling_a_driver_closes_their_socket() {
    let fixture = Fixture::spawn().await;
    let mut socket = connect(&fixture).await;

    fixture
        .execute_sql("UPDATE driver SET active = false", &[])
        .await;

    assert_eq!(socket.receive_close_code().await, 4403);
}

#[tokio::test]
async fn a_socket_closes_when_its_token_expires_unless_it_presented_a_new_one() {
    let fixture = Fixture::spawn().await;
    let access_token = &fixture.route.driver.access_token;
    let (mut refreshed, mut expiring) = (connect(&fixture).await, connect(&fixture).await);
    let short_token = with_lifetime(access_token, 3);

    refreshed.authenticate(&short_token).await;
    refreshed.authenticate(access_token).await;
    expiring.authenticate(&short_token).await;

    assert_eq!(expiring.receive_json().await["type"], "ready");
    assert_eq!(expiring.receive_close_code().await, 4401);
    for _ in 0..2 {
        assert_eq!(refreshed.receive_json().await["type"], "ready");
    }
    refreshed.assert_idle().await;
}

#[tokio::test]
async fn a_first_message_that_is_not_a_valid_authentication_closes_the_socket() {
    let fixture = Fixture::spawn().await;
    let build_authentication = |token: &str| {
        Message::text(json!({"type": "authenticate", "access_token": token}).to_string())
    };
    let cases = [
        (build_authentication("not a token"), 4401),
        (
            build_authentication(&fixture.route.driver.refresh_token),
            4401,
        ),
        (Message::text(r#"{"type": "ping"}"#), 4401),
        (Message::text("not JSON"), 1007),
        (Message::binary(vec![0]), 1003),
        (build_authentication(&"x".repeat(5_000)), 1002),
    ];

    for (message, expected_code) in cases {
        let mut socket = TestSocket::open(&fixture.app).await;
        socket.send(message).await;
        assert_eq!(socket.receive_close_code().await, expected_code);
    }
}

#[tokio::test]
async fn a_request_without_a_handshake_is_refused() {
    let app = TestApp::spawn().await;

    app.get("/ws")
        .expect_error(StatusCode::BAD_REQUEST, "malformed_request")
        .await;
}
