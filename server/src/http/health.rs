use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(check_liveness)).routes(routes!(check_readiness))
}

/// Succeeds while the process serves requests.
#[utoipa::path(get, path = "/health/live", operation_id = "checkLiveness", security(()), responses((status = 200)))]
async fn check_liveness() -> StatusCode {
    StatusCode::OK
}

/// Succeeds while PostgreSQL answers. S3 and SMTP are not checked, because sync works without them.
#[utoipa::path(get, path = "/health/ready", operation_id = "checkReadiness", security(()), responses((status = 200)))]
async fn check_readiness(State(state): State<AppState>) -> ApiResult<StatusCode> {
    let result = sqlx::query!("SELECT is_singleton FROM server_state").fetch_one(&state.pool).await;
    result.map_err(|error| ApiError::Unavailable(error.into()))?;
    Ok(StatusCode::OK)
}
