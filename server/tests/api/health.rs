use reqwest::StatusCode;
use serde_json::json;

use crate::support::{RequestExt, TestApp};

#[tokio::test]
async fn health_is_ok_when_the_database_answers() {
    let app = TestApp::spawn().await;

    let body = app.get("/health").expect_json(StatusCode::OK).await;

    assert_eq!(body, json!({"status": "ok"}));
}
