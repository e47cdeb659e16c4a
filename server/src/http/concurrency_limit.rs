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
