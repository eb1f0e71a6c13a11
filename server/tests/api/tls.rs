use std::process::Command;
use std::sync::Arc;

use futures_util::{SinkExt, StreamExt};
use reqwest::{Certificate, Client, StatusCode};
use rustls::pki_types::CertificateDer;
use rustls::pki_types::pem::PemObject;
use rustls::{ClientConfig, RootCertStore};
use serde_json::{Value, json};
use tempfile::TempDir;
use tokio_tungstenite::{Connector, connect_async_tls_with_config};

use crate::support::{
    JPEG_BYTES, RequestExt, TestApp, TestDatabase, run_deployment_steps, run_failing_command,
};

/// Generates the documented trial certificate, and returns its directory.
fn generate_certificate() -> TempDir {
    let directory = TempDir::new().unwrap();
    run_deployment_steps("TLS", directory.path(), &[]);
    directory
}

/// Returns an app whose client trusts its certificate, and that certificate.
async fn spawn_tls_app(directory: &TempDir) -> (TestApp, CertificateDer<'static>) {
    let certificate_path = directory.path().join("certificate.pem");
    let key_path = directory.path().join("private-key.pem");
    let variables = [
        ("TLS_CERTIFICATE_PATH", certificate_path.to_str().unwrap()),
        ("TLS_PRIVATE_KEY_PATH", key_path.to_str().unwrap()),
    ];
    let mut app = TestApp::spawn_with(TestDatabase::create().await, &variables).await;
    let certificate = CertificateDer::from_pem_file(certificate_path).unwrap();
    let builder =
        Client::builder().add_root_certificate(Certificate::from_der(&certificate).unwrap());
    app.server.client = builder.no_proxy().build().unwrap();
    (app, certificate)
}

#[tokio::test]
async fn driver_signs_in_and_uploads_over_https() {
    let (app, _) = spawn_tls_app(&generate_certificate()).await;
    let organization = app.create_organization("ACME");

    let driver = app.create_driver(&organization, "ana").await;
    app.upload_file(&driver, JPEG_BYTES).await;

    assert!(app.base_url.starts_with("https://"));
    assert_eq!(app.count_rows("stored_file").await, 1);
}

#[tokio::test]
async fn plain_http_is_not_served_on_the_tls_port() {
    let (app, _) = spawn_tls_app(&generate_certificate()).await;

    let result = app
        .client
        .get(app.base_url.replace("https", "http") + "/health")
        .send()
        .await;

    assert!(result.is_err());
    app.get("/health").expect_json(StatusCode::OK).await;
}

#[tokio::test]
async fn socket_authenticates_over_wss() {
    let (app, certificate) = spawn_tls_app(&generate_certificate()).await;
    let driver = app
        .create_driver(&app.create_organization("ACME"), "ana")
        .await;
    let mut roots = RootCertStore::empty();
    roots.add(certificate).unwrap();
    #[allow(deprecated, reason = "it uses the only provider that is compiled in")]
    let config = ClientConfig::builder()
        .with_root_certificates(roots)
        .with_no_client_auth();
    let url = app.base_url.replace("https", "wss") + "/ws";

    let connector = Some(Connector::Rustls(Arc::new(config)));
    let (mut socket, _) = connect_async_tls_with_config(url, None, true, connector)
        .await
        .unwrap();
    let message = json!({"type": "authenticate", "access_token": driver.access_token});
    socket.send(message.to_string().into()).await.unwrap();

    let reply = socket.next().await.unwrap().unwrap().into_data();
    assert_eq!(
        serde_json::from_slice::<Value>(&reply).unwrap()["type"],
        "ready"
    );
}

#[tokio::test]
async fn key_of_another_certificate_stops_startup() {
    let app = TestApp::spawn().await;
    let (first, second) = (generate_certificate(), generate_certificate());

    let message = run_failing_command(
        app.build_command()
            .arg("serve")
            .env("TLS_CERTIFICATE_PATH", first.path().join("certificate.pem"))
            .env(
                "TLS_PRIVATE_KEY_PATH",
                second.path().join("private-key.pem"),
            ),
    );

    assert!(message.contains("TLS_PRIVATE_KEY_PATH"), "{message}");
}

#[tokio::test]
async fn curl_receives_the_status_of_a_refused_http2_upload() {
    let directory = generate_certificate();
    let (app, _) = spawn_tls_app(&directory).await;
    std::fs::write(directory.path().join("page"), JPEG_BYTES.repeat(500_000)).unwrap();

    let output = Command::new("curl")
        .args([
            "--silent",
            "--http2",
            "--noproxy",
            "*",
            "--cacert",
            "certificate.pem",
            "--form",
            "file=@page",
        ])
        .args([
            "--output",
            "response",
            "--write-out",
            "HTTP/%{http_version} %{http_code}",
        ])
        .arg(format!("{}/files", app.base_url))
        .current_dir(&directory)
        .output()
        .unwrap();

    assert_eq!(String::from_utf8(output.stdout).unwrap(), "HTTP/2 401");
}
