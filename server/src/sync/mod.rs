//! Diary sync: phones push their changes and pull everyone's. The newer `updatedAt` wins.

mod entities;
mod pull;
mod push;
mod push_plan;
mod push_request;
mod push_result;
mod record;
mod rules;
mod storage;

use axum::extract::DefaultBodyLimit;
use sqlx::PgPool;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

pub(crate) use self::storage::{decrypt_display_name, set_remote_key};
use crate::state::AppState;

/// Fits a full batch of the largest valid records, even if every character takes a six-byte escape.
const MAX_PUSH_BYTES: usize = 8 * 1024 * 1024;

pub(crate) fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(push::push_changes))
        .routes(routes!(pull::pull_records))
        .layer(DefaultBodyLimit::max(MAX_PUSH_BYTES))
}

/// A phone that sees a new epoch resends its whole diary, which refills what a restored backup lacks.
pub async fn replace_sync_epoch(pool: &PgPool) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!("UPDATE server_state SET sync_epoch = DEFAULT RETURNING sync_epoch").fetch_one(pool).await
}
