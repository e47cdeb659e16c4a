//! Bounds on the resources that requests and accounts can use.

use std::num::NonZero;
use std::sync::Arc;
use std::time::Duration;

use anyhow::anyhow;
use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use crate::error::{ApiError, ApiResult};

const REQUEST_TIMEOUT: Duration = Duration::from_secs(60);
const SOCKET_SEND_TIMEOUT: Duration = Duration::from_secs(5);
/// Shorter than the app's 15 s request timeout, so that the app receives the error response.
const QUEUE_TIMEOUT: Duration = Duration::from_secs(10);
/// A transfer holds a file and its ciphertext in memory, so this bounds them to about 160 MB.
const MAX_CONCURRENT_TRANSFERS: usize = 8;
/// Ten years of daily entries are about 8,300 rows.
const MAX_DIARY_ROW_COUNT: i32 = 250_000;

pub struct ResourceLimits {
    pub request_timeout: Duration,
    /// A WebSocket whose peer blocks a send for longer is dropped.
    pub socket_send_timeout: Duration,
    pub password_hashing: ConcurrencyLimit,
    pub photo_transfers: ConcurrencyLimit,
    /// Per account, including tombstones.
    pub max_diary_row_count: i32,
}

impl Default for ResourceLimits {
    fn default() -> Self {
        let core_count = std::thread::available_parallelism().map_or(1, NonZero::get);
        Self {
            request_timeout: REQUEST_TIMEOUT,
            socket_send_timeout: SOCKET_SEND_TIMEOUT,
            // Half of the cores, so that concurrent sign-ins cannot starve sync.
            password_hashing: ConcurrencyLimit::new(core_count.div_ceil(2), QUEUE_TIMEOUT),
            photo_transfers: ConcurrencyLimit::new(MAX_CONCURRENT_TRANSFERS, QUEUE_TIMEOUT),
            max_diary_row_count: MAX_DIARY_ROW_COUNT,
        }
    }
}

/// Bounds how many requests of one replica run an expensive step at once. Clones share their permits.
#[derive(Clone)]
pub struct ConcurrencyLimit {
    semaphore: Arc<Semaphore>,
    queue_timeout: Duration,
}

impl ConcurrencyLimit {
    pub fn new(permit_count: usize, queue_timeout: Duration) -> Self {
        Self { semaphore: Arc::new(Semaphore::new(permit_count)), queue_timeout }
    }

    /// Fails with `service_unavailable` if no permit is released within `queue_timeout`.
    pub async fn acquire(&self) -> ApiResult<OwnedSemaphorePermit> {
        match tokio::time::timeout(self.queue_timeout, self.semaphore.clone().acquire_owned()).await {
            Ok(Ok(permit)) => Ok(permit),
            _ => Err(ApiError::Unavailable(anyhow!("no concurrency permit within {:?}", self.queue_timeout))),
        }
    }
}

#[cfg(test)]
mod tests {
    use std::pin::pin;

    use futures_util::FutureExt;

    use super::*;

    #[tokio::test]
    async fn acquire_waits_until_permit_is_released() {
        let limit = ConcurrencyLimit::new(1, QUEUE_TIMEOUT);
        let permit = limit.acquire().await.unwrap();
        let mut queued_acquire = pin!(limit.acquire());
        assert!(queued_acquire.as_mut().now_or_never().is_none());

        drop(permit);

        assert!(queued_acquire.await.is_ok());
    }
}
