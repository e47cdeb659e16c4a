//! One log line per request. It has the route's pattern and a generated ID, never the client's path or headers.

use std::time::Duration;

use axum::extract::{MatchedPath, Request};
use axum::http::{HeaderName, HeaderValue, Response};
use tracing::Span;

pub const REQUEST_ID_HEADER: HeaderName = HeaderName::from_static("x-request-id");

pub fn create_request_id(_: &Request) -> Option<HeaderValue> {
    format!("{:016x}", rand::random::<u64>()).try_into().ok()
}

pub fn create_request_span(request: &Request) -> Span {
    let request_id = request.headers().get(REQUEST_ID_HEADER).and_then(|value| value.to_str().ok());
    let route = request.extensions().get::<MatchedPath>().map(MatchedPath::as_str);
    tracing::info_span!("request", request_id, method = request.method().as_str(), route)
}

pub fn log_response<B>(response: &Response<B>, duration: Duration, _: &Span) {
    let duration_ms = duration.as_micros() as f64 / 1000.0;
    tracing::info!(status = response.status().as_u16(), duration_ms, "responded");
}
