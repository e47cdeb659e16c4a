//! The request log. A line has the route's pattern and a generated ID, never the client's path or headers.

use std::time::Duration;

use axum::extract::{MatchedPath, Request};
use axum::http::{HeaderName, HeaderValue, Response};
use tracing::Span;

pub const REQUEST_ID_HEADER: HeaderName = HeaderName::from_static("x-request-id");
const SLOW_REQUEST_THRESHOLD: Duration = Duration::from_secs(1);

pub fn create_request_id(_: &Request) -> Option<HeaderValue> {
    format!("{:016x}", rand::random::<u64>()).try_into().ok()
}

pub fn create_request_span(request: &Request) -> Span {
    let request_id = request.headers().get(REQUEST_ID_HEADER).and_then(|value| value.to_str().ok());
    let route = request.extensions().get::<MatchedPath>().map(MatchedPath::as_str);
    tracing::info_span!("request", request_id, method = request.method().as_str(), route)
}

/// A fast success is logged only at `debug`: its line would add a third to the cost of a pull without changes.
pub fn log_response<B>(response: &Response<B>, duration: Duration, _: &Span) {
    let status = response.status().as_u16();
    let duration_ms = duration.as_micros() as f64 / 1000.0;
    if status >= 400 || duration >= SLOW_REQUEST_THRESHOLD {
        tracing::info!(status, duration_ms, "responded");
    } else {
        tracing::debug!(status, duration_ms, "responded");
    }
}
