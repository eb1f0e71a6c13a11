use futures_util::future::join_all;
use reqwest::StatusCode;
use serde_json::json;

use crate::support::{PASSWORD, RequestExt, TestApp, TestServer, VEHICLE_ID};

const MAX_ATTEMPTS: usize = 10;

async fn fail_logins(server: &TestServer, username: &str, attempt_count: usize) {
    for _ in 0..attempt_count {
        let request = server.build_login_request("ACME", username, "wrong password");
        request
            .expect_error(StatusCode::UNAUTHORIZED, "invalid_credentials")
            .await;
    }
}

#[tokio::test]
async fn login_returns_the_driver_and_organization() {
    let (app, organization, driver) = TestApp::spawn_with_driver().await;

    let body = app
        .build_login_request("ACME", "ana", PASSWORD)
        .expect_json(StatusCode::OK)
        .await;

    assert_eq!(
        body["driver"],
        json!({"id": driver.id, "display_name": "Driver ana", "vehicle_id": VEHICLE_ID})
    );
    assert_eq!(
        body["organization"],
        json!({"id": organization.id, "code": "ACME", "name": "ACME Freight", "dispatch_phone": null})
    );
}

#[tokio::test]
async fn code_and_username_ignore_case_spaces_and_unicode_form() {
    let app = TestApp::spawn().await;
    let organization = app.create_organization("ACME");
    let driver = app.create_driver(&organization, "José").await;

    for (code, username) in [
        (" acme ", " JOSÉ\n"),
        ("Acme\u{a0}", "Jose\u{301}"),
        ("ＡＣＭＥ", "josé"),
    ] {
        let body = app
            .build_login_request(code, username, PASSWORD)
            .expect_json(StatusCode::OK)
            .await;

        assert_eq!(body["driver"]["id"], json!(driver.id));
    }
}

#[tokio::test]
async fn password_matches_however_a_keyboard_encodes_it() {
    let (app, organization, driver) = TestApp::spawn_with_driver().await;
    app.put(&format!("/admin/drivers/{}/password", driver.id))
        .bearer_auth(&organization.admin_api_key)
        .json(&json!({"password": "contraseña 🚚❤\u{fe0f}"}))
        .expect_json(StatusCode::NO_CONTENT)
        .await;

    for password in [
        "contraseña 🚚❤\u{fe0f}",
        "contrasen\u{303}a 🚚❤",
        " contraseña\u{a0}🚚❤ ",
    ] {
        app.build_login_request("ACME", "ana", password)
            .expect_json(StatusCode::OK)
            .await;
    }
    for password in ["contrasena 🚚❤", "Contraseña 🚚❤", "contraseña 🚛❤"] {
        app.build_login_request("ACME", "ana", password)
            .expect_json(StatusCode::UNAUTHORIZED)
            .await;
    }
}

#[tokio::test]
async fn every_wrong_credential_gets_the_same_response() {
    let (app, _, _) = TestApp::spawn_with_driver().await;
    app.create_organization("OTHER");
    let wrong_password = app.build_login_request("ACME", "ana", "wrong password");
    let expected = wrong_password.expect_json(StatusCode::UNAUTHORIZED).await;

    for (code, username, password) in [
        ("ACME", "nobody", PASSWORD),
        ("ACME", "nobody", ""),
        ("NONE", "ana", PASSWORD),
        ("OTHER", "ana", PASSWORD),
        ("ACME\0", "ana", PASSWORD),
        ("ACME", "ana\0", PASSWORD),
        ("ACME", "ana", &format!("{PASSWORD}\0")),
        ("", "", ""),
    ] {
        let request = app.build_login_request(code, username, password);

        assert_eq!(
            request.expect_json(StatusCode::UNAUTHORIZED).await,
            expected
        );
    }
}

#[tokio::test]
async fn disabled_account_is_reported_only_after_the_correct_password() {
    let (app, _, _) = TestApp::spawn_with_driver().await;
    app.execute_sql("UPDATE driver SET active = false").await;

    fail_logins(&app, "ana", 1).await;
    let body = app
        .build_login_request("ACME", "ana", PASSWORD)
        .expect_json(StatusCode::FORBIDDEN)
        .await;

    assert_eq!(body["error_code"], "account_disabled");
    assert_eq!(body["disabled"], true);
}

#[tokio::test]
async fn throttle_counts_attempts_across_instances_and_spellings() {
    let (app, _, _) = TestApp::spawn_with_driver().await;
    let second_instance = app.spawn_instance().await;
    fail_logins(&app, "ana", MAX_ATTEMPTS / 2).await;
    fail_logins(&second_instance, " ANA", MAX_ATTEMPTS / 2).await;

    let response = app
        .build_login_request("acme", "ana", PASSWORD)
        .send()
        .await
        .unwrap();

    assert_eq!(response.status(), StatusCode::TOO_MANY_REQUESTS);
    let retry_after_seconds: u32 = response.headers()["retry-after"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap();
    assert!((1..=900).contains(&retry_after_seconds));
}

#[tokio::test]
async fn concurrent_guesses_at_an_unknown_account_stop_at_the_limit() {
    let app = TestApp::spawn().await;

    let requests =
        (0..MAX_ATTEMPTS + 5).map(|_| app.build_login_request("ACME", "nobody", "guess").send());
    let responses = join_all(requests).await;

    let statuses = responses
        .into_iter()
        .map(|response| response.unwrap().status());
    assert_eq!(
        statuses
            .filter(|status| *status == StatusCode::TOO_MANY_REQUESTS)
            .count(),
        5
    );
}

#[tokio::test]
async fn throttle_spares_other_accounts_at_the_same_address() {
    let (app, _, _) = TestApp::spawn_with_driver().await;
    fail_logins(&app, "ben", MAX_ATTEMPTS).await;

    app.build_login_request("ACME", "ana", PASSWORD)
        .expect_json(StatusCode::OK)
        .await;
}

#[tokio::test]
async fn throttle_lifts_when_its_window_ends() {
    let (app, _, _) = TestApp::spawn_with_driver().await;
    fail_logins(&app, "ana", MAX_ATTEMPTS).await;

    app.execute_sql("UPDATE login_throttle SET expires_at = now()")
        .await;

    app.build_login_request("ACME", "ana", PASSWORD)
        .expect_json(StatusCode::OK)
        .await;
}

#[tokio::test]
async fn successful_login_resets_the_attempt_count() {
    let (app, organization, _) = TestApp::spawn_with_driver().await;
    fail_logins(&app, "ana", MAX_ATTEMPTS - 1).await;

    app.log_in(&organization, "ana").await;

    fail_logins(&app, "ana", MAX_ATTEMPTS).await;
}

#[tokio::test]
async fn password_reset_lifts_the_throttle() {
    let (app, organization, driver) = TestApp::spawn_with_driver().await;
    fail_logins(&app, "ana", MAX_ATTEMPTS).await;

    app.put(&format!("/admin/drivers/{}/password", driver.id))
        .bearer_auth(&organization.admin_api_key)
        .json(&json!({"password": "a new password"}))
        .expect_json(StatusCode::NO_CONTENT)
        .await;

    app.build_login_request("ACME", "ana", "a new password")
        .expect_json(StatusCode::OK)
        .await;
}
