use std::sync::Arc;
use std::time::Duration;

use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use crate::error::{ApiResult, ProblemCode};

/// Shorter than the app's 15 s request timeout, so that the app receives the refusal.
const QUEUE_TIMEOUT: Duration = Duration::from_secs(10);

/// Bounds how many requests run an expensive step at once.
pub struct ConcurrencyLimit(Arc<Semaphore>);

impl ConcurrencyLimit {
    pub fn new(permit_count: usize) -> Self {
        Self(Arc::new(Semaphore::new(permit_count)))
    }

    pub async fn acquire(&self) -> ApiResult<OwnedSemaphorePermit> {
        match tokio::time::timeout(QUEUE_TIMEOUT, self.0.clone().acquire_owned()).await {
            Ok(Ok(permit)) => Ok(permit),
            _ => Err(ProblemCode::ServiceUnavailable.into()),
        }
    }
}

#[cfg(test)]
mod tests {
    use futures_util::FutureExt;

    use super::*;

    #[tokio::test]
    async fn acquire_waits_while_all_permits_are_held() {
        let limit = ConcurrencyLimit::new(1);
        let _permit = limit.acquire().await;

        assert!(limit.acquire().now_or_never().is_none());
    }

    #[tokio::test]
    async fn acquire_succeeds_after_a_permit_is_dropped() {
        let limit = ConcurrencyLimit::new(1);
        drop(limit.acquire().await);

        assert!(matches!(limit.acquire().now_or_never(), Some(Ok(_))));
    }
}
