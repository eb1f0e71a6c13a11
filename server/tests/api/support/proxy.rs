use std::net::SocketAddr;

use reqwest::Url;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

/// A loopback TCP proxy that simulates an outage of the server behind it.
pub struct TcpProxy {
    /// The upstream URL with the proxy's address.
    pub url: Url,
    is_available: watch::Sender<bool>,
}

impl TcpProxy {
    pub async fn spawn(upstream_url: &Url) -> Self {
        let upstream = upstream_url.socket_addrs(|| Some(5432)).unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let mut url = upstream_url.clone();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();

        let (is_available, receiver) = watch::channel(true);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(
                    client,
                    upstream.clone(),
                    receiver.clone(),
                ));
            }
        });
        Self { url, is_available }
    }

    /// While unavailable, the proxy closes open connections and every new one.
    pub fn set_available(&self, is_available: bool) {
        self.is_available.send_replace(is_available);
    }
}

async fn forward_connection(
    mut client: TcpStream,
    upstream: Vec<SocketAddr>,
    mut is_available: watch::Receiver<bool>,
) {
    if !*is_available.borrow_and_update() {
        return;
    }
    let copy = async {
        let mut server = TcpStream::connect(upstream.as_slice()).await?;
        client.set_nodelay(true)?;
        server.set_nodelay(true)?;
        tokio::io::copy_bidirectional(&mut client, &mut server).await
    };
    tokio::select! {
        biased;
        _ = is_available.changed() => {}
        _ = copy => {}
    }
}
