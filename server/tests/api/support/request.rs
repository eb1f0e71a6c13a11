use reqwest::{RequestBuilder, StatusCode};
use serde_json::Value;
use uuid::Uuid;

pub trait RequestExt {
    /// Sends the request, asserts its status and returns its JSON body, or null if it has none.
    async fn expect_json(self, expected_status: StatusCode) -> Value;

    /// Sends the request, asserts its status and `error_code`, and returns the `message`.
    async fn expect_error(self, expected_status: StatusCode, expected_code: &str) -> String;
}

impl RequestExt for RequestBuilder {
    async fn expect_json(self, expected_status: StatusCode) -> Value {
        let response = self.send().await.unwrap();
        let (status, url) = (response.status(), response.url().clone());
        let body = response.text().await.unwrap();
        assert_eq!(status, expected_status, "{url}: {body}");
        if body.is_empty() {
            Value::Null
        } else {
            serde_json::from_str(&body).unwrap()
        }
    }

    async fn expect_error(self, expected_status: StatusCode, expected_code: &str) -> String {
        let body = self.expect_json(expected_status).await;
        assert_eq!(body["error_code"], expected_code, "{body}");
        get_string(&body, "message")
    }
}

pub fn get_string(object: &Value, key: &str) -> String {
    object[key]
        .as_str()
        .unwrap_or_else(|| panic!("{object} has no string {key}"))
        .to_owned()
}

pub fn get_id(row: &Value) -> Uuid {
    get_string(row, "id").parse().unwrap()
}
