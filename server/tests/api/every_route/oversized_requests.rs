use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;
use tokio::time::timeout;

use super::cases::{Body, RouteCase, build_cases};
use super::malformed_requests::{MULTIPART_CONTENT_TYPE, build_upload_head};
use super::scenario::Scenario;
use crate::support::TIMEOUT;

const DECLARED_BYTES: u64 = 1 << 40;
/// More than any route's limit.
const SENT_BYTES: usize = 33 * 1024 * 1024;

/// Sends the start of a body that never ends, and returns the status. A route that buffered its
/// whole body would not answer.
async fn send_endless_body(scenario: &Scenario, case: &RouteCase, body_head: &str) -> u16 {
    let address = scenario.fixture.app.base_url.trim_start_matches("http://");
    let (reader, mut writer) = TcpStream::connect(address).await.unwrap().into_split();
    let head = format!(
        "{} {} HTTP/1.1\r\nHost: {address}\r\nAuthorization: Bearer {}\r\n\
         Content-Type: {MULTIPART_CONTENT_TYPE}\r\nContent-Length: {DECLARED_BYTES}\r\n\r\n{body_head}",
        case.get_method(),
        case.get_path(),
        case.get_owner_token(scenario).unwrap_or_default(),
    );
    let send = async {
        writer.write_all(head.as_bytes()).await.unwrap();
        // The server may close the connection once it has answered.
        let _ = writer.write_all(&vec![b'a'; SENT_BYTES]).await;
        std::future::pending().await
    };
    let mut lines = BufReader::new(reader).lines();
    let status_line = tokio::select! {
        line = timeout(TIMEOUT, lines.next_line()) => line.expect(case.route).expect(case.route),
        line = send => line,
    };
    let status_line = status_line.expect(case.route);
    status_line.split(' ').nth(1).unwrap().parse().unwrap()
}

#[tokio::test]
async fn no_route_waits_for_the_end_of_an_oversized_body() {
    let scenario = Scenario::spawn().await;
    for case in build_cases(&scenario) {
        let body_head = match case.body {
            Body::File(_) => build_upload_head(),
            _ => String::new(),
        };

        let status = send_endless_body(&scenario, &case, &body_head).await;

        match case.body {
            Body::Empty => assert!(status < 500, "{}: {status}", case.route),
            _ => assert_eq!(status, 413, "{}", case.route),
        }
    }
}

#[tokio::test]
async fn an_upload_with_an_endless_preamble_header_or_text_field_is_refused() {
    let scenario = Scenario::spawn().await;
    let cases = build_cases(&scenario);
    let case = cases
        .iter()
        .find(|case| case.route == "POST /files")
        .unwrap();
    for body_head in [
        "",
        "--separator\r\nContent-Disposition: ",
        "--separator\r\nContent-Disposition: form-data; name=\"id\"\r\n\r\n",
    ] {
        let status = send_endless_body(&scenario, case, body_head).await;

        assert!(matches!(status, 400 | 413), "{body_head:?}: {status}");
    }
}
