//! The router, its middleware and the extractors that all resources share.

mod client_address;
mod extract;
mod health;
mod middleware;
mod openapi;
mod request_log;
mod schema_version;
mod unread_body;

use axum::Router;
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;

pub(crate) use self::client_address::get_client_network;
pub(crate) use self::extract::{Json, Path, Query};
use crate::error::{ApiError, ProblemCode};
use crate::state::AppState;
use crate::{accounts, events, groups, photos, sync};

pub fn create_router(state: AppState) -> Router {
    let request_timeout = state.config.limits.request_timeout;
    let router = Router::from(create_routes())
        .fallback(async || ApiError::from(ProblemCode::NotFound))
        .method_not_allowed_fallback(async || ApiError::from(ProblemCode::MethodNotAllowed));
    middleware::add_middleware(router.with_state(state), request_timeout)
}

pub fn create_openapi() -> utoipa::openapi::OpenApi {
    openapi::complete_document(create_routes().into_openapi())
}

fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(openapi::ApiDocument::openapi())
        .merge(health::create_routes())
        .merge(accounts::create_routes())
        .merge(sync::create_routes())
        .merge(photos::create_routes())
        .merge(groups::create_routes())
        .merge(events::create_routes())
}
