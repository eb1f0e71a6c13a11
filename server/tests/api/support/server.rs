use std::io::{BufRead, BufReader};
use std::process::{Child, Command, ExitStatus, Stdio};

use reqwest::{Client, Method, RequestBuilder};
use tokio::sync::watch;

use super::{TIMEOUT, wait_until};

/// A `runsheet-server serve` process on a free port, killed with this value.
pub struct TestServer {
    pub base_url: String,
    pub client: Client,
    process: Child,
    log: watch::Receiver<String>,
}

impl TestServer {
    pub async fn spawn(mut command: Command) -> Self {
        let mut process = command.arg("serve").stdout(Stdio::piped()).spawn().unwrap();
        let stdout = BufReader::new(process.stdout.take().unwrap());
        let (log_sender, log) = watch::channel(String::new());
        std::thread::spawn(move || {
            for line in stdout.lines().map_while(Result::ok) {
                // The test runner shows this output when the test fails.
                println!("{line}");
                log_sender.send_modify(|log| log.extend([line.as_str(), "\n"]));
            }
        });

        let client = Client::builder()
            .no_proxy()
            .timeout(TIMEOUT)
            .build()
            .unwrap();
        let mut server = Self {
            base_url: String::new(),
            client,
            process,
            log,
        };
        let log = server.wait_for_log("listening on ").await;
        let (_, rest) = log.split_once("listening on ").unwrap();
        server.base_url = rest.lines().next().unwrap().to_owned();
        server
    }

    /// Returns the whole log once it contains `text`.
    pub async fn wait_for_log(&self, text: &str) -> String {
        let mut log = self.log.clone();
        match tokio::time::timeout(TIMEOUT, log.wait_for(|log| log.contains(text))).await {
            Ok(Ok(log)) => log.clone(),
            _ => panic!("the server did not log {text:?}"),
        }
    }

    pub fn send_sigterm(&self) {
        let script = format!("kill -TERM {}", self.process.id());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .unwrap()
                .success()
        );
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        wait_until("the server exits", async || {
            self.process.try_wait().unwrap().is_some()
        })
        .await;
        self.process.wait().unwrap()
    }

    pub fn request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client
            .request(method, format!("{}{path}", self.base_url))
    }

    pub fn get(&self, path: &str) -> RequestBuilder {
        self.request(Method::GET, path)
    }

    pub fn post(&self, path: &str) -> RequestBuilder {
        self.request(Method::POST, path)
    }

    pub fn put(&self, path: &str) -> RequestBuilder {
        self.request(Method::PUT, path)
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        self.process.kill().unwrap();
        self.process.wait().unwrap();
    }
}
