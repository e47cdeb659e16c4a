use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::push_plan::PushPlan;
use super::push_request::PushRequest;
use super::push_result::{PushResult, Rejection};
use super::storage::{load_records_by_id, write_records};
use crate::accounts::{ConsentingUser, lock_user};
use crate::error::ApiResult;
use crate::http::Json;
use crate::photos::schedule_object_deletion;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
pub struct PushResponse {
    /// One result per change, in the same order.
    results: Vec<PushResult>,
}

/// Applies up to 500 changes and answers each one separately.
#[utoipa::path(post, path = "/sync/push", operation_id = "pushChanges", responses((status = 200, body = PushResponse)))]
pub async fn push_changes(
    State(state): State<AppState>,
    ConsentingUser(user): ConsentingUser,
    Json(request): Json<PushRequest>,
) -> ApiResult<Json<PushResponse>> {
    let changes = request.parse_changes(user.id);
    let ids: Vec<Uuid> = changes.iter().flatten().map(|change| change.id).collect();

    let mut transaction = state.pool.begin().await?;
    let row_count = lock_user(&mut transaction, user.id).await?.diary_row_count;
    let stored_records = load_records_by_id(&mut transaction, &user, &ids).await?;

    let mut plan = PushPlan::new(stored_records, state.config.limits.max_diary_row_count - row_count);
    let results = changes
        .into_iter()
        .map(|change| match change {
            Ok(change) => plan.add_change(change),
            Err(Rejection { code, field }) => PushResult::Rejected { code, field },
        })
        .collect();

    let records = plan.records_to_write;
    if !records.is_empty() {
        write_records(&mut transaction, &user, &records, plan.new_row_count).await?;
    }
    let deleted_photo_ids: Vec<Uuid> =
        records.iter().filter(|record| record.is_photo_tombstone()).map(|record| record.id).collect();
    if !deleted_photo_ids.is_empty() {
        schedule_object_deletion(&mut transaction, user.id, Some(&deleted_photo_ids)).await?;
    }
    transaction.commit().await?;
    Ok(Json(PushResponse { results }))
}
