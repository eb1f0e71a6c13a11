use std::path::{Path, PathBuf};

use futures_util::future::join_all;
use reqwest::StatusCode;
use reqwest::multipart::{Form, Part};
use runsheet_server::limits::MAX_FILE_BYTES;
use uuid::Uuid;

use super::{build_pdf, download_file};
use crate::support::{
    JPEG_BYTES, PDF_BYTES, PartialUpload, RequestExt, TestApp, build_upload_form, compute_sha256,
    wait_until,
};

fn list_files(directory: &Path) -> Vec<PathBuf> {
    let paths = std::fs::read_dir(directory)
        .unwrap()
        .map(|entry| entry.unwrap().path());
    paths
        .flat_map(|path| {
            if path.is_dir() {
                list_files(&path)
            } else {
                vec![path]
            }
        })
        .collect()
}

fn count_files(app: &TestApp) -> usize {
    list_files(app.file_directory.path()).len()
}

async fn assert_nothing_stored(app: &TestApp) {
    assert_eq!(
        (count_files(app), app.count_rows("stored_file").await),
        (0, 0)
    );
}

#[tokio::test]
async fn file_above_the_size_limit_is_refused() {
    let (app, _, driver) = TestApp::spawn_with_driver().await;

    let request = app.build_upload_request(&driver, Uuid::new_v4(), &build_pdf(MAX_FILE_BYTES + 1));
    let message = request
        .expect_error(StatusCode::PAYLOAD_TOO_LARGE, "limit_exceeded")
        .await;

    assert!(message.contains(&MAX_FILE_BYTES.to_string()), "{message}");
    assert_nothing_stored(&app).await;
}

#[tokio::test]
async fn other_content_is_refused() {
    let (app, _, driver) = TestApp::spawn_with_driver().await;

    for content in [
        &b""[..],
        b"GIF89a",
        b"<html><svg></svg></html>",
        b"<?xml?><svgx/>",
    ] {
        let request = app.build_upload_request(&driver, Uuid::new_v4(), content);
        request
            .expect_error(StatusCode::UNPROCESSABLE_ENTITY, "unsupported_file_type")
            .await;
    }

    assert_nothing_stored(&app).await;
}

#[tokio::test]
async fn wrong_hash_is_refused() {
    let (app, _, driver) = TestApp::spawn_with_driver().await;
    let form = build_upload_form(Uuid::new_v4(), &compute_sha256(JPEG_BYTES), PDF_BYTES);

    let request = app
        .post("/files")
        .bearer_auth(&driver.access_token)
        .multipart(form);

    request
        .expect_error(StatusCode::UNPROCESSABLE_ENTITY, "hash_mismatch")
        .await;
    assert_nothing_stored(&app).await;
}

#[tokio::test]
async fn invalid_form_is_refused_with_the_fields_name() {
    let (app, _, driver) = TestApp::spawn_with_driver().await;
    let (id, sha256) = (Uuid::new_v4(), compute_sha256(PDF_BYTES));
    let build_file_form = || Form::new().part("file", Part::bytes(PDF_BYTES));

    for (form, field) in [
        (
            build_file_form()
                .text("id", "../page")
                .text("sha256", sha256.clone()),
            "id",
        ),
        (build_file_form().text("id", id.to_string()), "sha256"),
        (
            Form::new()
                .text("id", id.to_string())
                .text("sha256", sha256.clone()),
            "file",
        ),
        (
            build_upload_form(id, &sha256, PDF_BYTES).part("file", Part::bytes(PDF_BYTES)),
            "file",
        ),
        (
            build_upload_form(id, &sha256, PDF_BYTES).text("owner", "ben"),
            "owner",
        ),
    ] {
        let request = app
            .post("/files")
            .bearer_auth(&driver.access_token)
            .multipart(form);
        let message = request
            .expect_error(StatusCode::UNPROCESSABLE_ENTITY, "invalid_request")
            .await;

        assert!(message.starts_with(field), "{message}");
    }
    assert_nothing_stored(&app).await;
}

#[tokio::test]
async fn concurrent_repeats_of_an_upload_store_one_file() {
    let (app, _, driver) = TestApp::spawn_with_driver().await;
    let id = Uuid::new_v4();

    join_all((0..4).map(|_| {
        app.build_upload_request(&driver, id, PDF_BYTES)
            .expect_json(StatusCode::OK)
    }))
    .await;

    assert_eq!(
        (count_files(&app), app.count_rows("stored_file").await),
        (1, 1)
    );
}

#[tokio::test]
async fn used_id_is_refused_for_other_content_or_another_driver() {
    let (app, organization, driver) = TestApp::spawn_with_driver().await;
    let colleague = app.create_driver(&organization, "ben").await;
    let id = app.upload_file(&driver, PDF_BYTES).await;

    for (sender, content) in [(&driver, JPEG_BYTES), (&colleague, PDF_BYTES)] {
        app.build_upload_request(sender, id, content)
            .expect_error(StatusCode::CONFLICT, "id_in_use")
            .await;
    }

    assert_eq!(
        download_file(&app, &driver.access_token, id)
            .await
            .bytes()
            .await
            .unwrap(),
        PDF_BYTES
    );
    assert_eq!(count_files(&app), 1);
}

#[tokio::test]
async fn repeated_upload_restores_a_missing_file() {
    let (app, _, driver) = TestApp::spawn_with_driver().await;
    let id = app.upload_file(&driver, PDF_BYTES).await;
    std::fs::remove_file(&list_files(app.file_directory.path())[0]).unwrap();

    app.build_upload_request(&driver, id, PDF_BYTES)
        .expect_json(StatusCode::OK)
        .await;

    assert_eq!(
        download_file(&app, &driver.access_token, id)
            .await
            .bytes()
            .await
            .unwrap(),
        PDF_BYTES
    );
}

#[tokio::test]
async fn interrupted_upload_leaves_nothing_behind() {
    let (app, _, driver) = TestApp::spawn_with_driver().await;
    let upload = PartialUpload::start(&app, &driver, &build_pdf(100_000)).await;
    wait_until("the upload has begun", async || count_files(&app) == 1).await;

    drop(upload);

    wait_until("the partial file is deleted", async || {
        count_files(&app) == 0
    })
    .await;
    assert_nothing_stored(&app).await;
}

#[tokio::test]
async fn refused_token_is_reported_at_the_end_of_a_slow_upload() {
    let (app, _, mut driver) = TestApp::spawn_with_driver().await;
    driver.access_token = "expired".into();
    let mut upload = PartialUpload::start(&app, &driver, &build_pdf(100_000)).await;

    upload.write_slowly().await;
    let status_line = upload.finish().await;

    assert_eq!(status_line, "HTTP/1.1 401 Unauthorized");
}

#[tokio::test]
async fn unwritable_directory_answers_503() {
    let (app, _, driver) = TestApp::spawn_with_driver().await;
    std::fs::remove_dir(app.file_directory.path().join("incoming")).unwrap();

    let request = app.build_upload_request(&driver, Uuid::new_v4(), PDF_BYTES);

    request
        .expect_error(StatusCode::SERVICE_UNAVAILABLE, "unavailable")
        .await;
    assert_nothing_stored(&app).await;
}
