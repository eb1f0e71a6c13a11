use reqwest::StatusCode;
use serde_json::json;

use crate::support::{PASSWORD, RequestExt, TestApp};

#[tokio::test]
async fn health_is_ok_when_the_database_answers() {
    let app = TestApp::spawn().await;

    let body = app.get("/health").expect_json(StatusCode::OK).await;

    assert_eq!(body, json!({"status": "ok"}));
}

#[tokio::test]
async fn database_outage_answers_503_and_ends_no_session() {
    let (app, proxy) = TestApp::spawn_with_database_proxy(&[]).await;
    let organization = app.create_organization("ACME");
    let driver = app.create_driver(&organization, "ana").await;
    let build_requests = || {
        [
            app.get("/health"),
            app.build_login_request("ACME", "ana", PASSWORD),
            app.post("/auth/refresh")
                .json(&json!({"refresh_token": driver.refresh_token})),
            app.get("/manifest?date=2027-01-11")
                .bearer_auth(&driver.access_token),
            app.get("/admin/drivers")
                .bearer_auth(&organization.admin_api_key),
        ]
    };

    proxy.set_available(false);
    for request in build_requests() {
        request
            .expect_error(StatusCode::SERVICE_UNAVAILABLE, "unavailable")
            .await;
    }

    proxy.set_available(true);
    for request in build_requests() {
        request.expect_json(StatusCode::OK).await;
    }
}
