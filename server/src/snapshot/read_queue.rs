use std::time::Duration;

use anyhow::anyhow;
use tokio::sync::{Semaphore, SemaphorePermit};
use tokio::time::timeout;

use crate::error::{ApiError, ApiResult};

const QUEUE_TIMEOUT: Duration = Duration::from_secs(15);

/// Limits full snapshot reads to half of the pool. When a fleet refetches at once, its reads wait
/// here, so that they neither time out on the pool nor delay drivers' writes.
pub struct SnapshotReadQueue(Semaphore);

impl SnapshotReadQueue {
    pub fn new(pool_size: u32) -> Self {
        Self(Semaphore::new(pool_size.div_ceil(2) as usize))
    }

    pub(super) async fn acquire_permit(&self) -> ApiResult<SemaphorePermit<'_>> {
        match timeout(QUEUE_TIMEOUT, self.0.acquire()).await {
            Ok(Ok(permit)) => Ok(permit),
            _ => Err(ApiError::Unavailable(anyhow!(
                "the snapshot read was queued for {QUEUE_TIMEOUT:?}"
            ))),
        }
    }
}
