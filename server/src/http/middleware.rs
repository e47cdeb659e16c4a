use std::time::{Duration, Instant};

use anyhow::anyhow;
use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{HeaderValue, header};
use axum::middleware::{Next, from_fn};
use axum::response::{IntoResponse, Response};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::set_header::SetResponseHeaderLayer;
use tracing::Instrument;
use uuid::Uuid;

use super::unread_body::discard_unread_body;
use crate::error::{ApiError, ApiResult, ProblemCode};

const MAX_BODY_BYTES: usize = 64 * 1024;
pub const REQUEST_TIMEOUT: Duration = Duration::from_secs(60);
/// Raise this when older apps can no longer sync without losing data.
const MIN_SCHEMA_VERSION: u32 = 1;

pub fn add_middleware(router: Router) -> Router {
    router.layer((
        from_fn(trace_request),
        SetResponseHeaderLayer::overriding(header::CACHE_CONTROL, HeaderValue::from_static("no-store")),
        CatchPanicLayer::custom(|_| ApiError::Internal(anyhow!("the handler panicked")).into_response()),
        from_fn(enforce_timeout),
        from_fn(discard_unread_body),
        from_fn(check_schema_version),
        DefaultBodyLimit::max(MAX_BODY_BYTES),
    ))
}

/// Logs the route's pattern and a fresh ID, so that no text of the client's choice reaches the log.
async fn trace_request(request: Request, next: Next) -> impl IntoResponse {
    let request_id = Uuid::new_v4().to_string();
    let route = request.extensions().get::<MatchedPath>().map(MatchedPath::as_str);
    let span = tracing::info_span!("request", request_id, method = %request.method(), route);
    let started_at = Instant::now();

    let response = next.run(request).instrument(span.clone()).await;

    let duration_ms = started_at.elapsed().as_micros() as f64 / 1000.0;
    tracing::info!(parent: &span, status = response.status().as_u16(), duration_ms, "responded");
    ([("x-request-id", request_id)], response)
}

async fn enforce_timeout(request: Request, next: Next) -> ApiResult<Response> {
    tokio::time::timeout(REQUEST_TIMEOUT, next.run(request)).await.map_err(|_| ProblemCode::RequestTimeout.into())
}

/// Requests without the header pass: probes and the platforms' association checks do not send it.
async fn check_schema_version(request: Request, next: Next) -> ApiResult<Response> {
    if let Some(value) = request.headers().get("x-schema-version") {
        let version = value.to_str().ok().and_then(|text| text.parse::<u32>().ok());
        let version = version.ok_or_else(|| ApiError::Malformed("X-Schema-Version must be an integer".to_owned()))?;
        if version < MIN_SCHEMA_VERSION {
            return Err(ProblemCode::UpgradeRequired.into());
        }
    }
    Ok(next.run(request).await)
}
