use reqwest::{Method, StatusCode};
use serde_json::json;

use crate::support::{PASSWORD, RequestExt, TestApp, TestDatabase};

#[tokio::test]
async fn unreadable_request_gets_a_specific_error() {
    let (app, organization, _) = TestApp::spawn_with_driver().await;
    let post_login = |body: &str| app.post("/auth/login").body(body.to_owned());
    let get_as_admin = |path| app.get(path).bearer_auth(&organization.admin_api_key);

    for (request, status, code) in [
        (post_login(""), 400, "malformed_request"),
        (post_login(r#"{"username": "#), 400, "malformed_request"),
        (
            post_login(r#"{"username": "\ud83d"}"#),
            400,
            "malformed_request",
        ),
        (post_login("{}"), 422, "invalid_request"),
        (post_login(&" ".repeat(70_000)), 413, "limit_exceeded"),
        (get_as_admin("/admin/drivers/7"), 400, "malformed_request"),
        (
            get_as_admin("/admin/drivers?limit=many"),
            400,
            "malformed_request",
        ),
        (app.get("/no/such/route"), 404, "not_found"),
    ] {
        request
            .expect_error(StatusCode::from_u16(status).unwrap(), code)
            .await;
    }
}

#[tokio::test]
async fn json_body_may_start_with_a_byte_order_mark() {
    let (app, _, _) = TestApp::spawn_with_driver().await;
    let body = json!({"organization_code": "ACME", "username": "ana", "password": PASSWORD});

    app.post("/auth/login")
        .body(format!("\u{feff}{body}"))
        .expect_json(StatusCode::OK)
        .await;
}

#[tokio::test]
async fn successes_and_errors_are_not_cacheable() {
    let app = TestApp::spawn().await;

    for path in ["/health", "/admin/drivers", "/no/such/route"] {
        let response = app.get(path).send().await.unwrap();

        assert_eq!(response.headers()["cache-control"], "no-store");
    }
}

#[tokio::test]
async fn cors_admits_only_the_configured_origins() {
    let variables = [(
        "CORS_ALLOWED_ORIGINS",
        "https://a.example, http://localhost:5173/",
    )];
    let app = TestApp::spawn_with(TestDatabase::create().await, &variables).await;

    for (origin, is_allowed) in [
        ("https://a.example", true),
        ("http://localhost:5173", true),
        ("https://b.example", false),
    ] {
        let request = app
            .request(Method::OPTIONS, "/auth/login")
            .header("origin", origin)
            .header("access-control-request-method", "POST")
            .header("access-control-request-headers", "authorization");
        let response = request.send().await.unwrap();

        assert_eq!(
            response
                .headers()
                .contains_key("access-control-allow-origin"),
            is_allowed
        );
    }
}

#[tokio::test]
async fn cors_exposes_errors_and_the_etag() {
    let variables = [("CORS_ALLOWED_ORIGINS", "https://a.example")];
    let app = TestApp::spawn_with(TestDatabase::create().await, &variables).await;

    let response = app
        .get("/admin/drivers")
        .header("origin", "https://a.example")
        .send()
        .await
        .unwrap();

    assert_eq!(response.status(), StatusCode::UNAUTHORIZED);
    assert_eq!(
        response.headers()["access-control-allow-origin"],
        "https://a.example"
    );
    assert!(
        response.headers()["access-control-expose-headers"]
            .to_str()
            .unwrap()
            .contains("etag")
    );
}

#[tokio::test]
async fn log_records_requests_without_credentials() {
    let (app, organization, driver) = TestApp::spawn_with_driver().await;
    let requests = [
        app.post("/auth/refresh")
            .json(&json!({"refresh_token": driver.refresh_token})),
        app.post("/auth/login").json(&json!(PASSWORD)),
        app.build_login_request("ACME", PASSWORD, PASSWORD),
        app.get("/admin/drivers").bearer_auth(&driver.access_token),
        app.get("/last").query(&[("token", &driver.access_token)]),
    ];

    for request in requests {
        request.send().await.unwrap();
    }

    let log = app.wait_for_log(r#"path="/last" status=404"#).await;
    for secret in [
        PASSWORD,
        &organization.admin_api_key,
        &driver.access_token,
        &driver.refresh_token,
    ] {
        assert!(!log.contains(secret), "{log}");
    }
}
