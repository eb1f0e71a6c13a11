mod download;
mod upload;

use reqwest::Response;
use uuid::Uuid;

use crate::support::{PDF_BYTES, TestApp};

fn build_pdf(size_bytes: usize) -> Vec<u8> {
    let mut content = PDF_BYTES.to_vec();
    content.resize(size_bytes, b'x');
    content
}

async fn download_file(app: &TestApp, token: &str, id: Uuid) -> Response {
    let response = app
        .get(&format!("/files/{id}"))
        .bearer_auth(token)
        .send()
        .await
        .unwrap();
    response.error_for_status().unwrap()
}
