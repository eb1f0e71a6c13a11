use reqwest::StatusCode;

use crate::support::{PDF_BYTES, PartialUpload, RequestExt, TestApp, wait_until};
use crate::sync::socket::TestSocket;

const SERVICE_RESTART_CLOSE_CODE: u16 = 1012;

#[tokio::test]
async fn shutdown_refuses_new_requests_and_finishes_the_one_in_progress() {
    let (mut app, _, driver) = TestApp::spawn_with_driver().await;
    let upload = PartialUpload::start(&app, &driver, &PDF_BYTES.repeat(1_000)).await;
    let incoming_directory = app.file_directory.path().join("incoming");
    wait_until("the upload has begun", async || {
        incoming_directory.read_dir().unwrap().count() == 1
    })
    .await;

    app.send_sigterm();
    app.wait_for_log("shutting down").await;

    app.get("/health")
        .expect_error(StatusCode::SERVICE_UNAVAILABLE, "unavailable")
        .await;
    assert_eq!(upload.finish().await, "HTTP/1.1 200 OK");
    assert!(app.server.wait_for_exit().await.success());
}

#[tokio::test]
async fn shutdown_succeeds_during_a_database_outage() {
    let (mut app, proxy) = TestApp::spawn_with_database_proxy(&[]).await;
    proxy.set_available(false);
    app.wait_for_log("restarting the alert worker").await;

    app.send_sigterm();

    assert!(app.server.wait_for_exit().await.success());
}

#[tokio::test]
async fn shutdown_tells_sockets_to_reconnect() {
    let (mut app, _, driver) = TestApp::spawn_with_driver().await;
    let mut socket = TestSocket::connect(&app, &driver).await;

    app.send_sigterm();

    assert_eq!(
        socket.receive_close_code().await,
        SERVICE_RESTART_CLOSE_CODE
    );
    drop(socket);
    assert!(app.server.wait_for_exit().await.success());
}
