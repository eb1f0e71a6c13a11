use reqwest::StatusCode;
use tempfile::TempDir;

use crate::support::{
    RequestExt, TestApp, TestDatabase, TestServer, build_command, run_failing_command,
};

#[tokio::test]
async fn invalid_configuration_stops_startup_and_names_the_variable() {
    let app = TestApp::spawn().await;
    let mut missing_database_url = app.database.url.clone();
    missing_database_url.set_path("runsheet_no_such_database");
    let regular_file = env!("CARGO_MANIFEST_PATH");

    for variables in [
        &[("DATABASE_URL", "")][..],
        &[("DATABASE_URL", "localhost")],
        &[("DATABASE_URL", missing_database_url.as_str())],
        &[("DATABASE_POOL_SIZE", "0")],
        &[("JWT_SECRET", "")],
        &[("JWT_SECRET", "too short")],
        &[("FILE_DIRECTORY", "")],
        &[("FILE_DIRECTORY", regular_file)],
        &[("BIND_ADDRESS", "8080")],
        &[("BIND_ADDRESS", app.base_url.trim_start_matches("http://"))],
        &[("BEHIND_TLS_PROXY", "maybe")],
        &[("BEHIND_TLS_PROXY", "false"), ("BIND_ADDRESS", "0.0.0.0:0")],
        &[
            ("TLS_PRIVATE_KEY_PATH", ""),
            ("TLS_CERTIFICATE_PATH", regular_file),
        ],
        &[
            ("TLS_CERTIFICATE_PATH", "missing.pem"),
            ("TLS_PRIVATE_KEY_PATH", regular_file),
        ],
        &[
            ("TLS_PRIVATE_KEY_PATH", regular_file),
            ("TLS_CERTIFICATE_PATH", regular_file),
        ],
        &[("CORS_ALLOWED_ORIGINS", "*")],
        &[("CORS_ALLOWED_ORIGINS", "https://example.com/app")],
        &[("MAIL_FROM_ADDRESS", ""), ("SMTP_URL", "smtp://127.0.0.1")],
        &[
            ("MAIL_FROM_ADDRESS", "runsheet"),
            ("SMTP_URL", "smtp://127.0.0.1"),
        ],
        &[
            ("SMTP_URL", "http://127.0.0.1"),
            ("MAIL_FROM_ADDRESS", "a@example.com"),
        ],
    ] {
        let message = run_failing_command(
            app.build_command()
                .arg("serve")
                .envs(variables.iter().copied()),
        );

        assert!(message.contains(variables[0].0), "{variables:?}: {message}");
    }
}

#[tokio::test]
async fn configuration_error_does_not_repeat_a_password() {
    let app = TestApp::spawn().await;

    for (name, url) in [
        (
            "DATABASE_URL",
            "postgres://user:hunter2@127.0.0.1:port/runsheet",
        ),
        ("SMTP_URL", "http://user:hunter2@127.0.0.1"),
    ] {
        let mut command = app.build_command();
        let message = run_failing_command(
            command
                .arg("serve")
                .env("MAIL_FROM_ADDRESS", "a@example.com")
                .env(name, url),
        );

        assert!(
            message.contains(name) && !message.contains("hunter2"),
            "{message}"
        );
    }
}

#[tokio::test]
async fn instances_can_start_together_on_an_empty_database() {
    let database = TestDatabase::create().await;
    let directory = TempDir::new().unwrap();
    let spawn_server =
        || TestServer::spawn(build_command(&database, &directory.path().join("files")));

    let (first, second) = tokio::join!(spawn_server(), spawn_server());

    first.get("/health").expect_json(StatusCode::OK).await;
    second.get("/health").expect_json(StatusCode::OK).await;
}
