use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use crate::support::{TIMEOUT, TestDriver, TestServer};

pub struct TestSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl TestSocket {
    pub async fn open(server: &TestServer) -> Self {
        let url = format!("{}/ws", server.base_url.replace("http", "ws"));
        Self(connect_async(url).await.unwrap().0)
    }

    /// Opens a socket and waits until it is ready.
    pub async fn connect(server: &TestServer, driver: &TestDriver) -> Self {
        let mut socket = Self::open(server).await;
        socket.authenticate(&driver.access_token).await;
        assert_eq!(socket.receive_json().await["type"], "ready");
        socket
    }

    pub async fn authenticate(&mut self, access_token: &str) {
        self.send_json(json!({"type": "authenticate", "access_token": access_token}))
            .await;
    }

    pub async fn send_json(&mut self, message: Value) {
        self.send(Message::text(message.to_string())).await;
    }

    pub async fn send(&mut self, message: Message) {
        self.0.send(message).await.unwrap();
    }

    pub async fn receive_json(&mut self) -> Value {
        match self.receive().await {
            Message::Text(text) => serde_json::from_str(&text).unwrap(),
            message => panic!("expected a text message, received {message:?}"),
        }
    }

    pub async fn receive_close_code(&mut self) -> u16 {
        match self.receive().await {
            Message::Close(Some(frame)) => frame.code.into(),
            message => panic!("expected a close frame, received {message:?}"),
        }
    }

    /// Asserts that the socket is open and that no other message precedes a pong.
    pub async fn assert_idle(&mut self) {
        self.send_json(json!({"type": "ping"})).await;
        assert_eq!(self.receive_json().await, json!({"type": "pong"}));
    }

    async fn receive(&mut self) -> Message {
        timeout(TIMEOUT, self.0.next())
            .await
            .unwrap()
            .unwrap()
            .unwrap()
    }
}
