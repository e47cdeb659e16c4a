use axum::extract::State;
use axum::http::StatusCode;
use uuid::Uuid;

use super::membership::Membership;
use crate::accounts::CurrentUser;
use crate::error::{ApiResult, ProblemCode};
use crate::events::{Event, publish_event};
use crate::http::Path;
use crate::state::AppState;

/// Hides a member's posts from the user. The member is not told.
#[utoipa::path(put, path = "/group/blocks/{id}", operation_id = "blockMember", responses((status = 204)))]
pub async fn block_member(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    set_block(&state, user.id, id, true).await
}

/// Shows a blocked member's posts again.
#[utoipa::path(delete, path = "/group/blocks/{id}", operation_id = "unblockMember", responses((status = 204)))]
pub async fn unblock_member(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    set_block(&state, user.id, id, false).await
}

async fn set_block(state: &AppState, user_id: Uuid, member_id: Uuid, is_blocked: bool) -> ApiResult<StatusCode> {
    let (mut transaction, membership) = Membership::begin_write(state, user_id).await?;
    let member = Membership::find(state, &mut *transaction, member_id).await?;
    if member_id == user_id || member.is_none_or(|member| member.group_id != membership.group_id) {
        return Err(ProblemCode::NotFound.into());
    }

    let statement = if is_blocked {
        sqlx::query!(
            "INSERT INTO user_blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
            user_id,
            member_id,
        )
    } else {
        sqlx::query!("DELETE FROM user_blocks WHERE blocker_id = $1 AND blocked_id = $2", user_id, member_id)
    };
    statement.execute(&mut *transaction).await?;
    publish_event(&mut transaction, vec![user_id], Event::GroupChanged).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
