use std::time::Duration;

use anyhow::anyhow;
use axum::Router;
use axum::extract::DefaultBodyLimit;
use axum::http::{HeaderValue, StatusCode, header};
use axum::middleware::{from_fn, map_request, map_response};
use axum::response::{IntoResponse, Response};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::propagate_header::PropagateHeaderLayer;
use tower_http::set_header::{SetRequestHeaderLayer, SetResponseHeaderLayer};
use tower_http::timeout::TimeoutLayer;
use tower_http::trace::TraceLayer;

use super::request_log::{REQUEST_ID_HEADER, create_request_id, create_request_span, log_response};
use super::schema_version::check_schema_version;
use super::unread_body::discard_unread_body;
use crate::error::{ApiError, ApiResult, ProblemCode};

const MAX_BODY_BYTES: usize = 64 * 1024;

/// The first layer is the outermost.
pub fn add_middleware(router: Router, request_timeout: Duration) -> Router {
    router.layer((
        SetRequestHeaderLayer::overriding(REQUEST_ID_HEADER, create_request_id),
        PropagateHeaderLayer::new(REQUEST_ID_HEADER),
        // `on_failure` is disabled because `ApiError` logs a failure with its cause.
        TraceLayer::new_for_http().make_span_with(create_request_span).on_response(log_response).on_failure(()),
        SetResponseHeaderLayer::overriding(header::CACHE_CONTROL, HeaderValue::from_static("no-store")),
        CatchPanicLayer::custom(|_| ApiError::Internal(anyhow!("the handler panicked")).into_response()),
        map_response(convert_timeout_to_problem),
        TimeoutLayer::with_status_code(StatusCode::REQUEST_TIMEOUT, request_timeout),
        from_fn(discard_unread_body),
        map_request(check_schema_version),
        DefaultBodyLimit::max(MAX_BODY_BYTES),
    ))
}

/// `TimeoutLayer` responds without a body.
async fn convert_timeout_to_problem(response: Response) -> ApiResult<Response> {
    match response.status() {
        StatusCode::REQUEST_TIMEOUT => Err(ProblemCode::RequestTimeout.into()),
        _ => Ok(response),
    }
}
