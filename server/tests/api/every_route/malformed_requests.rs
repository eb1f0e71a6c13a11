//! Seeded property: whatever a caller with a valid token sends, the server does not fail.

use proptest::strategy::{Strategy, ValueTree};
use proptest::test_runner::TestRunner;
use reqwest::header::CONTENT_TYPE;
use reqwest::{Method, RequestBuilder, StatusCode};
use serde_json::{Value, json};
use tokio_tungstenite::tungstenite::Message;
use uuid::Uuid;

use super::cases::{Body, RouteCase, build_cases};
use super::mutations::*;
use super::scenario::{Role, Scenario};
use crate::dispatch::fixture::*;
use crate::support::*;
use crate::sync::operations::build_items;
use crate::sync::socket::TestSocket;

const SAMPLES_PER_JSON_NODE: usize = 4;
const SAMPLES_PER_URL_PART: usize = 25;
const UPLOAD_SAMPLES: usize = 200;
const SOCKET_SAMPLES: usize = 60;
const INTERNAL_ERROR_CLOSE_CODE: u16 = 1011;
pub const MULTIPART_CONTENT_TYPE: &str = "multipart/form-data; boundary=separator";

/// Returns the same values on every run.
fn generate_samples<S: Strategy>(strategy: S, count: usize) -> Vec<S::Value> {
    let mut runner = TestRunner::deterministic();
    let mut generate = || strategy.new_tree(&mut runner).unwrap().current();
    (0..count).map(|_| generate()).collect()
}

fn list_mutations(body: &Value) -> Vec<Mutation> {
    let count = list_descendants(body, "").len() * SAMPLES_PER_JSON_NODE;
    let samples = generate_samples(generate_mutation(), count);
    [list_time_mutations(body), samples].concat()
}

/// A panic in a handler closes the connection, so it fails here too.
async fn assert_handled(request: RequestBuilder, description: &str) {
    let response = request.send().await.expect(description);
    let (status, body) = (response.status(), response.text().await.unwrap());
    assert!(!status.is_server_error(), "{description}: {status} {body}");
    if status.is_client_error() {
        assert!(body.contains(r#""error_code""#), "{description}: {body}");
    }
}

async fn send_body(scenario: &Scenario, case: &RouteCase, body: Vec<u8>) {
    let description = format!("{} {}", case.route, String::from_utf8_lossy(&body));
    let request = case.build_request(&scenario.fixture.app, case.get_owner_token(scenario));
    assert_handled(request.body(body), &description).await;
}

/// A value that was accepted must not make a later read fail.
async fn assert_readable(scenario: &Scenario) {
    for case in build_cases(scenario) {
        let token = case.get_owner_token(scenario);
        if case.get_method() == Method::GET && token.is_some() {
            let response = case
                .build_request(&scenario.fixture.app, token)
                .send()
                .await;
            assert_eq!(response.unwrap().status(), StatusCode::OK, "{}", case.route);
        }
    }
}

#[tokio::test]
async fn a_malformed_json_body_never_fails_the_server() {
    let scenario = Scenario::spawn().await;
    for case in build_cases(&scenario) {
        let Body::Json(body) = &case.body else {
            continue;
        };
        // The test below covers the outbox, where a repeated item would only be a replay.
        if case.route != "POST /outbox" {
            for mutation in list_mutations(body) {
                send_body(&scenario, &case, mutation.apply(body)).await;
            }
        }
    }
    assert_readable(&scenario).await;
}

#[tokio::test]
async fn a_malformed_outbox_item_never_fails_the_server() {
    let scenario = Scenario::spawn().await;
    let cases = build_cases(&scenario);
    let case = cases
        .iter()
        .find(|case| case.route == "POST /outbox")
        .unwrap();
    for index in 0..scenario.build_operations().len() {
        let build_body =
            || json!({"items": build_items(0, &scenario.build_operations()[index..=index])});
        for mutation in list_mutations(&build_body()) {
            send_body(&scenario, case, mutation.apply(&build_body())).await;
        }
        assert_readable(&scenario).await;
    }
}

#[tokio::test]
async fn a_malformed_path_or_query_never_fails_the_server() {
    let scenario = Scenario::spawn().await;
    let values = generate_samples(generate_url_value(), SAMPLES_PER_URL_PART);
    for value in &values {
        let with_path = build_cases(&scenario).into_iter();
        let with_path = with_path.filter(|case| case.route.contains('{'));
        let mut cases: Vec<_> = with_path.map(|case| case.with_parameter(value)).collect();
        for name in ["date", "limit", "cursor"] {
            let lists = build_cases(&scenario).into_iter();
            let lists = lists.filter(|case| case.get_method() == Method::GET);
            let lists = lists.filter(|case| case.path_parameter.is_empty());
            let date = if name == "date" {
                ""
            } else {
                "date=2030-01-31&"
            };
            cases.extend(lists.map(|case| case.with_query(&format!("{date}{name}={value}"))));
        }
        for case in cases {
            let request =
                case.build_request(&scenario.fixture.app, case.get_owner_token(&scenario));
            assert_handled(request, &case.get_path()).await;
        }
    }
}

/// Returns a multipart body up to the content of its file.
pub fn build_upload_head() -> String {
    let start_field =
        |name| format!("--separator\r\nContent-Disposition: form-data; name=\"{name}\"\r\n\r\n");
    let [id, sha256, file] = ["id", "sha256", "file"].map(start_field);
    let digest = compute_sha256(PDF_BYTES);
    format!("{id}{}\r\n{sha256}{digest}\r\n{file}", Uuid::new_v4())
}

#[tokio::test]
async fn a_malformed_upload_never_fails_the_server() {
    let fixture = DispatchFixture::spawn().await;
    let build_body = || {
        [
            build_upload_head().as_bytes(),
            PDF_BYTES,
            b"\r\n--separator--\r\n",
        ]
        .concat()
    };
    let build_request = |body: Vec<u8>| {
        let request = fixture.app.post("/files").body(body);
        let request = request.header(CONTENT_TYPE, MULTIPART_CONTENT_TYPE);
        request.bearer_auth(&fixture.driver.access_token)
    };
    build_request(build_body())
        .expect_json(StatusCode::OK)
        .await;

    for mutation in generate_samples(generate_byte_mutation(), UPLOAD_SAMPLES) {
        let body = mutation.apply(build_body());
        let description = String::from_utf8_lossy(&body).into_owned();
        assert_handled(build_request(body), &description).await;
    }
}

#[tokio::test]
async fn a_malformed_socket_message_is_answered_with_a_close_frame() {
    let scenario = Scenario::spawn().await;
    let app = &scenario.fixture.app;
    let message = json!({"type": "authenticate", "access_token": scenario.get_token(Role::Admin)});

    for mutation in generate_samples(generate_mutation(), SOCKET_SAMPLES) {
        let text = String::from_utf8_lossy(&mutation.apply(&message)).into_owned();
        let mut socket = TestSocket::open(app).await;

        socket.send(Message::text(&text)).await;

        assert_ne!(
            socket.receive_close_code().await,
            INTERNAL_ERROR_CLOSE_CODE,
            "{text}"
        );
    }
}
