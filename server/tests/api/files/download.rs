use reqwest::StatusCode;
use runsheet_server::limits::MAX_FILE_BYTES;
use serde_json::json;
use uuid::Uuid;

use super::{build_pdf, download_file};
use crate::support::{JPEG_BYTES, PDF_BYTES, RequestExt, SVG_BYTES, TestApp, compute_sha256};

#[tokio::test]
async fn file_at_the_size_limit_is_returned_intact_to_its_driver_and_dispatch() {
    let (app, organization, driver) = TestApp::spawn_with_driver().await;
    let (id, content) = (Uuid::new_v4(), build_pdf(MAX_FILE_BYTES));

    let body = app
        .build_upload_request(&driver, id, &content)
        .expect_json(StatusCode::OK)
        .await;

    assert_eq!(
        body,
        json!({"id": id, "sha256": compute_sha256(&content), "size_bytes": MAX_FILE_BYTES})
    );
    for token in [&driver.access_token, &organization.dispatch_api_key] {
        assert!(download_file(&app, token, id).await.bytes().await.unwrap() == content);
    }
}

#[tokio::test]
async fn every_type_is_detected_by_content_and_served_as_an_attachment() {
    let (app, _, driver) = TestApp::spawn_with_driver().await;

    for (content, media_type, extension) in [
        (JPEG_BYTES, "image/jpeg", "jpg"),
        (b"\x89PNG\r\n\x1A\n", "image/png", "png"),
        (PDF_BYTES, "application/pdf", "pdf"),
        (SVG_BYTES, "image/svg+xml", "svg"),
        (
            b"\xEF\xBB\xBF<?xml version=\"1.0\"?>\n<!-- signature -->\n<svg/>",
            "image/svg+xml",
            "svg",
        ),
    ] {
        let id = app.upload_file(&driver, content).await;
        let response = download_file(&app, &driver.access_token, id).await;

        let headers = response.headers();
        assert_eq!(headers["content-type"], media_type);
        assert_eq!(
            headers["content-disposition"],
            format!(r#"attachment; filename="{id}.{extension}""#)
        );
        assert_eq!(
            headers["content-security-policy"],
            "default-src 'none'; sandbox"
        );
        assert_eq!(headers["x-content-type-options"], "nosniff");
    }
}

#[tokio::test]
async fn download_has_its_documents_sanitized_file_name() {
    let (app, organization, driver) = TestApp::spawn_with_driver().await;

    for (file_name, expected_parameters) in [
        ("WO-7-2-pod.pdf", r#"filename="WO-7-2-pod.pdf""#),
        ("../a\"b\r\nc.html", r#"filename=".._a_b__c.html.pdf""#),
        (
            "Łódź.pdf",
            r#"filename="__d_.pdf"; filename*=UTF-8''%C5%81%C3%B3d%C5%BA.pdf"#,
        ),
    ] {
        let id = app.upload_file(&driver, PDF_BYTES).await;
        sqlx::query(
            "WITH parent AS (INSERT INTO packing_order (driver_id, number) VALUES ($1, 'PO-1') RETURNING id)
             INSERT INTO paperwork_doc (driver_id, packing_order_id, kind, pdf_path, file_name)
             SELECT $1, id, 'other', $2::text, $3 FROM parent",
        )
        .bind(driver.id)
        .bind(id)
        .bind(file_name)
        .execute(&app.pool)
        .await
        .unwrap();

        let response = download_file(&app, &organization.dispatch_api_key, id).await;

        assert_eq!(
            response.headers()["content-disposition"],
            format!("attachment; {expected_parameters}")
        );
    }
}
