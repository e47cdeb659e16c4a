use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::accounts::CurrentUser;
use crate::error::{ApiResult, ProblemCode};
use crate::http::Json;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
pub struct ReadMarker {
    /// The `sequence` of the newest post that the user has seen.
    sequence: i32,
}

/// Marks the posts up to a sequence number as read. The marker never moves back.
#[utoipa::path(put, path = "/group/read-marker", operation_id = "markPostsRead", responses((status = 204)))]
pub async fn mark_posts_read(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(marker): Json<ReadMarker>,
) -> ApiResult<StatusCode> {
    sqlx::query!(
        "UPDATE group_members SET last_read_sequence = greatest(last_read_sequence, least($2, last_post_sequence))
         FROM groups WHERE groups.id = group_id AND user_id = $1 RETURNING user_id",
        user.id,
        marker.sequence,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ProblemCode::NotInGroup)?;
    Ok(StatusCode::NO_CONTENT)
}
