use std::path::Path;

use reqwest::StatusCode;
use tempfile::TempDir;

use crate::support::{
    PDF_BYTES, RequestExt, TestApp, TestDatabase, TestServer, build_command, run_deployment_steps,
};

fn run_steps(
    heading: &str,
    database: &TestDatabase,
    file_directory: &Path,
    working_directory: &Path,
) {
    let variables = [
        ("DATABASE_URL", database.url.as_str()),
        ("FILE_DIRECTORY", file_directory.to_str().unwrap()),
        ("BACKUP_DIRECTORY", "backup"),
    ];
    run_deployment_steps(heading, working_directory, &variables);
}

#[tokio::test]
async fn documented_restore_brings_back_rows_and_files_and_ends_sessions() {
    let (app, organization, driver) = TestApp::spawn_with_driver().await;
    let file_path = format!("/files/{}", app.upload_file(&driver, PDF_BYTES).await);
    let directory = TempDir::new().unwrap();
    let restored_database = TestDatabase::create().await;
    let restored_files = directory.path().join("files");

    run_steps(
        "Backup",
        &app.database,
        app.file_directory.path(),
        directory.path(),
    );
    drop(app);
    run_steps(
        "Restore",
        &restored_database,
        &restored_files,
        directory.path(),
    );

    let server = TestServer::spawn(build_command(&restored_database, &restored_files)).await;
    let old_session_request = server.get(&file_path).bearer_auth(&driver.access_token);
    old_session_request
        .expect_error(StatusCode::UNAUTHORIZED, "session_revoked")
        .await;
    let driver = server.log_in(&organization, "ana").await;
    let response = server
        .get(&file_path)
        .bearer_auth(&driver.access_token)
        .send()
        .await
        .unwrap();
    assert_eq!(response.bytes().await.unwrap(), PDF_BYTES);
}
