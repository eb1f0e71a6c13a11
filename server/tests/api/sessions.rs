use jsonwebtoken::{EncodingKey, Header};
use reqwest::{Method, RequestBuilder, StatusCode};
use serde_json::{Value, json};

use crate::support::{
    JWT_SECRET, PASSWORD, RequestExt, TestApp, TestDriver, TestServer, get_string,
};

fn build_refresh_request(server: &TestServer, refresh_token: &str) -> RequestBuilder {
    server
        .post("/auth/refresh")
        .json(&json!({"refresh_token": refresh_token}))
}

/// Returns the next refresh token.
async fn refresh_session(server: &TestServer, refresh_token: &str) -> String {
    let body = build_refresh_request(server, refresh_token)
        .expect_json(StatusCode::OK)
        .await;
    get_string(&body, "refresh_token")
}

fn build_driver_request(server: &TestServer, access_token: &str) -> RequestBuilder {
    server
        .get("/manifest?date=2027-01-11")
        .bearer_auth(access_token)
}

async fn assert_tokens_refused(
    server: &TestServer,
    driver: &TestDriver,
    status: StatusCode,
    code: &str,
) {
    build_driver_request(server, &driver.access_token)
        .expect_error(status, code)
        .await;
    build_refresh_request(server, &driver.refresh_token)
        .expect_error(status, code)
        .await;
}

async fn assert_session_revoked(server: &TestServer, driver: &TestDriver) {
    assert_tokens_refused(server, driver, StatusCode::UNAUTHORIZED, "session_revoked").await;
}

fn resign_token(token: &str, secret: &str, lifetime_seconds: i64) -> String {
    let mut claims = jsonwebtoken::dangerous::insecure_decode::<Value>(token)
        .unwrap()
        .claims;
    claims["exp"] = json!(chrono::Utc::now().timestamp() + lifetime_seconds);
    let key = EncodingKey::from_secret(secret.as_bytes()).unwrap();
    jsonwebtoken::encode(&Header::default(), &claims, &key).unwrap()
}

#[tokio::test]
async fn refresh_returns_a_working_access_token() {
    let (app, _, driver) = TestApp::spawn_with_driver().await;

    let body = build_refresh_request(&app, &driver.refresh_token)
        .expect_json(StatusCode::OK)
        .await;

    build_driver_request(&app, &get_string(&body, "access_token"))
        .expect_json(StatusCode::OK)
        .await;
}

#[tokio::test]
async fn refresh_token_works_again_after_a_lost_response() {
    let (app, _, driver) = TestApp::spawn_with_driver().await;
    refresh_session(&app, &driver.refresh_token).await;

    let next_token = refresh_session(&app, &driver.refresh_token).await;

    build_refresh_request(&app, &next_token)
        .expect_json(StatusCode::OK)
        .await;
}

#[tokio::test]
async fn superseded_refresh_token_is_refused_without_ending_the_session() {
    let (app, _, driver) = TestApp::spawn_with_driver().await;
    let second_token = refresh_session(&app, &driver.refresh_token).await;
    let third_token = refresh_session(&app, &second_token).await;

    let superseded = build_refresh_request(&app, &driver.refresh_token);

    superseded
        .expect_error(StatusCode::UNAUTHORIZED, "invalid_token")
        .await;
    build_refresh_request(&app, &third_token)
        .expect_json(StatusCode::OK)
        .await;
}

#[tokio::test]
async fn refresh_extends_the_session() {
    let (app, _, driver) = TestApp::spawn_with_driver().await;
    app.execute_sql("UPDATE driver_session SET expires_at = now() + interval '1 hour'")
        .await;

    refresh_session(&app, &driver.refresh_token).await;

    assert_eq!(
        app.count_rows("driver_session WHERE expires_at > now() + interval '29 days'")
            .await,
        1
    );
}

#[tokio::test]
async fn access_and_refresh_tokens_are_not_interchangeable() {
    let (app, _, mut driver) = TestApp::spawn_with_driver().await;

    std::mem::swap(&mut driver.access_token, &mut driver.refresh_token);

    assert_tokens_refused(&app, &driver, StatusCode::UNAUTHORIZED, "invalid_token").await;
}

#[tokio::test]
async fn access_token_needs_the_servers_signature_and_a_future_expiry() {
    let (app, _, driver) = TestApp::spawn_with_driver().await;

    for (secret, lifetime_seconds, expected_status) in [
        (JWT_SECRET, 600, StatusCode::OK),
        (JWT_SECRET, -2, StatusCode::UNAUTHORIZED),
        (
            "another-secret-that-is-long-enough-too",
            600,
            StatusCode::UNAUTHORIZED,
        ),
    ] {
        let token = resign_token(&driver.access_token, secret, lifetime_seconds);

        build_driver_request(&app, &token)
            .expect_json(expected_status)
            .await;
    }
}

#[tokio::test]
async fn expired_session_is_refused() {
    let (app, _, driver) = TestApp::spawn_with_driver().await;

    app.execute_sql("UPDATE driver_session SET expires_at = now()")
        .await;

    assert_session_revoked(&app, &driver).await;
}

#[tokio::test]
async fn logout_ends_only_its_own_session_and_can_be_repeated() {
    let (app, organization, first_phone) = TestApp::spawn_with_driver().await;
    let second_phone = app.log_in(&organization, "ana").await;

    for _ in 0..2 {
        let request = app
            .post("/auth/logout")
            .json(&json!({"refresh_token": first_phone.refresh_token}));
        request.expect_json(StatusCode::NO_CONTENT).await;
    }

    assert_session_revoked(&app, &first_phone).await;
    build_driver_request(&app, &second_phone.access_token)
        .expect_json(StatusCode::OK)
        .await;
}

#[tokio::test]
async fn ending_sessions_takes_effect_at_once_on_another_instance() {
    let (app, organization, driver) = TestApp::spawn_with_driver().await;
    let colleague = app.create_driver(&organization, "ben").await;
    let second_instance = app.spawn_instance().await;
    build_driver_request(&second_instance, &driver.access_token)
        .expect_json(StatusCode::OK)
        .await;

    app.request(
        Method::DELETE,
        &format!("/admin/drivers/{}/sessions", driver.id),
    )
    .bearer_auth(&organization.admin_api_key)
    .expect_json(StatusCode::NO_CONTENT)
    .await;

    assert_session_revoked(&second_instance, &driver).await;
    build_driver_request(&second_instance, &colleague.access_token)
        .expect_json(StatusCode::OK)
        .await;
}

#[tokio::test]
async fn password_reset_ends_sessions_and_the_old_password() {
    let (app, organization, driver) = TestApp::spawn_with_driver().await;

    app.put(&format!("/admin/drivers/{}/password", driver.id))
        .bearer_auth(&organization.admin_api_key)
        .json(&json!({"password": "a new password"}))
        .expect_json(StatusCode::NO_CONTENT)
        .await;

    assert_session_revoked(&app, &driver).await;
    app.build_login_request("ACME", "ana", PASSWORD)
        .expect_json(StatusCode::UNAUTHORIZED)
        .await;
}

#[tokio::test]
async fn disabled_drivers_tokens_get_403() {
    let (app, organization, driver) = TestApp::spawn_with_driver().await;

    app.update_driver(&organization, driver.id, json!({"active": false}))
        .await;

    assert_tokens_refused(&app, &driver, StatusCode::FORBIDDEN, "account_disabled").await;
}

#[tokio::test]
async fn enabling_a_driver_allows_a_new_login_but_revives_no_session() {
    let (app, organization, driver) = TestApp::spawn_with_driver().await;
    app.update_driver(&organization, driver.id, json!({"active": false}))
        .await;

    app.update_driver(&organization, driver.id, json!({"active": true}))
        .await;

    assert_session_revoked(&app, &driver).await;
    assert_eq!(app.log_in(&organization, "ana").await.id, driver.id);
}
