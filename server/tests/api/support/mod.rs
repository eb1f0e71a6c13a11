mod accounts;
mod app;
mod database;
mod deployment;
mod files;
mod proxy;
mod request;
mod server;
mod smtp;

use std::time::Duration;

pub use self::accounts::*;
pub use self::app::*;
pub use self::database::*;
pub use self::deployment::*;
pub use self::files::*;
pub use self::proxy::*;
pub use self::request::*;
pub use self::server::*;
pub use self::smtp::*;

/// Bounds every wait, so that a failing test ends.
pub const TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let mut interval = tokio::time::interval(POLL_INTERVAL);
    let poll = async {
        while !condition().await {
            interval.tick().await;
        }
    };
    let result = tokio::time::timeout(TIMEOUT, poll).await;
    assert!(result.is_ok(), "timed out waiting until {description}");
}
