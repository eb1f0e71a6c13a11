use reqwest::StatusCode;

use crate::support::{RequestExt, TestApp, get_string, run_failing_command};

#[tokio::test]
async fn invalid_organization_is_refused_with_the_cause() {
    let app = TestApp::spawn().await;
    app.create_organization("ACME");

    for (code, name, email, expected_message) in [
        ("acme", "Acme", "a@example.com", "already exists"),
        ("two words", "Acme", "a@example.com", "--code"),
        ("NEW", " ", "a@example.com", "--name"),
        ("NEW", "New", "dispatch", "--dispatch-email"),
    ] {
        let arguments = [
            "create-organization",
            "--code",
            code,
            "--name",
            name,
            "--dispatch-email",
            email,
        ];
        let message = run_failing_command(app.build_command().args(arguments));

        assert!(message.contains(expected_message), "{message}");
    }
    assert_eq!(app.count_rows("organization").await, 1);
}

#[tokio::test]
async fn update_organization_sets_keeps_and_clears_fields() {
    let app = TestApp::spawn().await;
    app.create_organization("ACME");

    app.run_command(&[
        "update-organization",
        "--code",
        "acme",
        "--dispatch-phone",
        "+1 555 0100",
    ]);
    app.run_command(&[
        "update-organization",
        "--code",
        "acme",
        "--dispatch-email",
        "",
    ]);

    let query = sqlx::query_as("SELECT name, dispatch_phone, dispatch_email FROM organization");
    let row: (String, String, Option<String>) = query.fetch_one(&app.pool).await.unwrap();
    assert_eq!(row, ("ACME Freight".into(), "+1 555 0100".into(), None));
}

#[tokio::test]
async fn rotation_replaces_only_the_named_key() {
    let app = TestApp::spawn().await;
    let organization = app.create_organization("ACME");

    let output = app.run_command(&["rotate-api-key", "--code", "acme", "--role", "admin"]);

    let list_drivers = |key: &str| app.get("/admin/drivers").bearer_auth(key);
    list_drivers(&get_string(&output, "api_key"))
        .expect_json(StatusCode::OK)
        .await;
    list_drivers(&organization.admin_api_key)
        .expect_error(StatusCode::UNAUTHORIZED, "invalid_token")
        .await;
    list_drivers(&organization.dispatch_api_key)
        .expect_error(StatusCode::FORBIDDEN, "wrong_role")
        .await;
}

#[tokio::test]
async fn rotation_names_an_unknown_organization() {
    let app = TestApp::spawn().await;

    let message = run_failing_command(app.build_command().args([
        "rotate-api-key",
        "--code",
        "NONE",
        "--role",
        "admin",
    ]));

    assert!(
        message.contains(r#"no organization has the code "NONE""#),
        "{message}"
    );
}
