use std::time::Duration;

use futures_util::TryStreamExt;
use reqwest::multipart::{Form, Part};
use reqwest::{RequestBuilder, StatusCode};
use sha2::{Digest, Sha256};
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;
use uuid::Uuid;

use super::{RequestExt, TestDriver, TestServer};

pub const JPEG_BYTES: &[u8] = b"\xFF\xD8\xFF\xE0\x00\x10JFIF\x00\xFF\xD9";
pub const PDF_BYTES: &[u8] = b"%PDF-1.7\n%%EOF\n";
pub const SVG_BYTES: &[u8] =
    br#"<svg xmlns="http://www.w3.org/2000/svg"><path d="M0 0L9 9"/></svg>"#;

pub fn compute_sha256(content: &[u8]) -> String {
    hex::encode(Sha256::digest(content))
}

pub fn build_upload_form(id: Uuid, sha256: &str, content: &[u8]) -> Form {
    Form::new()
        .text("id", id.to_string())
        .text("sha256", sha256.to_owned())
        .part("file", Part::bytes(content.to_vec()).file_name("upload"))
}

impl TestServer {
    pub fn build_upload_request(
        &self,
        driver: &TestDriver,
        id: Uuid,
        content: &[u8],
    ) -> RequestBuilder {
        let form = build_upload_form(id, &compute_sha256(content), content);
        self.post("/files")
            .bearer_auth(&driver.access_token)
            .multipart(form)
    }

    pub async fn upload_file(&self, driver: &TestDriver, content: &[u8]) -> Uuid {
        let id = Uuid::new_v4();
        self.build_upload_request(driver, id, content)
            .expect_json(StatusCode::OK)
            .await;
        id
    }
}

/// An upload over a bare socket, of which only the first half has been written.
pub struct PartialUpload {
    socket: TcpStream,
    remaining_bytes: Vec<u8>,
}

impl PartialUpload {
    pub async fn start(server: &TestServer, driver: &TestDriver, content: &[u8]) -> Self {
        let form = build_upload_form(Uuid::new_v4(), &compute_sha256(content), content);
        let content_type = format!("multipart/form-data; boundary={}", form.boundary());
        let mut body = form
            .into_stream()
            .try_collect::<Vec<_>>()
            .await
            .unwrap()
            .concat();
        let head = format!(
            "POST /files HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer {}\r\n\
             Content-Type: {content_type}\r\nContent-Length: {}\r\n\r\n",
            driver.access_token,
            body.len()
        );
        let remaining_bytes = body.split_off(body.len() / 2);
        let mut socket = TcpStream::connect(server.base_url.trim_start_matches("http://"))
            .await
            .unwrap();
        socket
            .write_all(&[head.as_bytes(), &body].concat())
            .await
            .unwrap();
        Self {
            socket,
            remaining_bytes,
        }
    }

    /// Writes at 10 bytes a second, for longer than Actix Web lingers by default.
    pub async fn write_slowly(&mut self) {
        let mut interval = tokio::time::interval(Duration::from_millis(100));
        for byte in self.remaining_bytes.drain(..20) {
            interval.tick().await;
            self.socket.write_u8(byte).await.unwrap();
        }
    }

    /// Writes the rest, and returns the response's status line.
    pub async fn finish(mut self) -> String {
        self.socket.write_all(&self.remaining_bytes).await.unwrap();
        BufReader::new(self.socket)
            .lines()
            .next_line()
            .await
            .unwrap()
            .unwrap()
    }
}
