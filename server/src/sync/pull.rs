use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::record::SyncRecord;
use super::storage::{count_rows_since, load_rows_since};
use crate::accounts::CurrentUser;
use crate::error::ApiResult;
use crate::http::{Json, Query};
use crate::state::AppState;

const PAGE_SIZE: usize = 1000;

#[derive(Deserialize, IntoParams)]
pub struct PullQuery {
    /// The `nextCursor` of the previous pull, unchanged. Omit it to start from the beginning.
    #[param(value_type = Option<String>, nullable = false)]
    since: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PullResponse {
    records: Vec<SyncRecord>,
    /// Opaque: it has microseconds, which JavaScript's `Date` would truncate.
    #[schema(value_type = String)]
    next_cursor: DateTime<Utc>,
    has_more: bool,
    /// The number of records after this page, for a progress display.
    remaining_count: i64,
    /// Changes when the server was restored from a backup.
    sync_epoch: Uuid,
}

/// Returns up to 1,000 records that the server received after `since`, in the order of receipt.
#[utoipa::path(get, path = "/sync/pull", operation_id = "pullRecords", params(PullQuery),
    responses((status = 200, body = PullResponse)))]
pub async fn pull_records(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(query): Query<PullQuery>,
) -> ApiResult<Json<PullResponse>> {
    let since = query.since.unwrap_or_default().max(DateTime::UNIX_EPOCH);
    let has_changes = since < user.last_synced_at;
    let rows = if has_changes { load_rows_since(&state.pool, user.id, since, PAGE_SIZE).await? } else { Vec::new() };
    let next_cursor = rows.last().map_or(since, |row| row.synced_at);
    let is_page_full = rows.len() == PAGE_SIZE;
    let remaining_count = if is_page_full { count_rows_since(&state.pool, user.id, next_cursor).await? } else { 0 };

    Ok(Json(PullResponse {
        records: rows.iter().map(|row| row.decrypt(&user.key)).collect::<ApiResult<_>>()?,
        next_cursor,
        has_more: remaining_count > 0,
        remaining_count,
        sync_epoch: user.sync_epoch,
    }))
}
