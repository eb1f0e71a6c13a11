use std::io;

use mail_parser::MessageParser;
use reqwest::Url;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::mpsc;

use super::TIMEOUT;

#[derive(Debug)]
pub struct ReceivedMail {
    pub recipients: Vec<String>,
    pub subject: String,
    pub body: String,
}

impl ReceivedMail {
    pub fn assert_lines(&self, expected_lines: &[&str]) {
        for expected in expected_lines {
            assert!(
                self.body.lines().any(|line| line.trim() == *expected),
                "{expected:?} is not in:\n{}",
                self.body
            );
        }
    }
}

/// An SMTP server on loopback that accepts every message.
pub struct SmtpServer {
    pub url: Url,
    mails: mpsc::UnboundedReceiver<ReceivedMail>,
}

impl SmtpServer {
    pub async fn spawn() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap())
            .parse()
            .unwrap();
        let (sender, mails) = mpsc::unbounded_channel();
        tokio::spawn(async move {
            while let Ok((socket, _)) = listener.accept().await {
                tokio::spawn(serve_connection(socket, sender.clone()));
            }
        });
        Self { url, mails }
    }

    pub async fn receive_mail(&mut self) -> ReceivedMail {
        tokio::time::timeout(TIMEOUT, self.mails.recv())
            .await
            .expect("no mail arrived")
            .unwrap()
    }
}

async fn serve_connection(
    socket: TcpStream,
    mails: mpsc::UnboundedSender<ReceivedMail>,
) -> io::Result<()> {
    let (reader, mut writer) = socket.into_split();
    let mut lines = BufReader::new(reader).lines();
    let mut recipients = Vec::new();
    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if let Some(recipient) = command.strip_prefix("RCPT TO:") {
            recipients.push(recipient.trim_matches(['<', '>']).to_owned());
        } else if command == "DATA" {
            writer.write_all(b"354 Continue\r\n").await?;
            let mut data = String::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                data.extend([line.strip_prefix('.').unwrap_or(&line), "\n"]);
            }
            let message = MessageParser::new().parse(&data).unwrap();
            let mail = ReceivedMail {
                recipients: std::mem::take(&mut recipients),
                subject: message.subject().unwrap().to_owned(),
                body: message.body_text(0).unwrap().replace("\r\n", "\n"),
            };
            mails.send(mail).unwrap();
        }
        writer.write_all(b"250 OK\r\n").await?;
    }
    Ok(())
}
