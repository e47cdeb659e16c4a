//! Blocking a member and reporting a post.

use axum::extract::State;
use axum::http::StatusCode;
use uuid::Uuid;

use super::membership::Membership;
use super::posts::{PostContent, find_post};
use crate::accounts::CurrentUser;
use crate::error::{ApiResult, ProblemCode};
use crate::events::{Event, publish_event};
use crate::http::Path;
use crate::mail::{Mail, enqueue_mail};
use crate::rate_limit::POST_REPORTS;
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

/// Mails a post to the operator, with IDs in place of names and addresses.
#[utoipa::path(post, path = "/group/posts/{id}/report", operation_id = "reportPost", responses((status = 204)))]
pub async fn report_post(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let membership = Membership::load(&state, &state.pool, user.id).await?;
    let post = find_post(&state.pool, &membership, id).await?.ok_or(ProblemCode::NotFound)?;
    POST_REPORTS.consume(&state, user.id).await?;

    let content = match &post.content {
        PostContent::Message { text } => text,
        // The percentage is health data and cannot be abusive.
        PostContent::Milestone { .. } => "(a milestone)",
    };
    let mail = Mail {
        to: state.config.operator_email.to_string(),
        subject: "Etappe: a group post was reported".to_owned(),
        text: format!(
            "Post: {id}\nGroup: {}\nAuthor: {}\nReporter: {}\n\nEverything below this line is the post.\n\n{content}\n",
            membership.group_id, post.author_id, user.id,
        ),
    };
    let mut transaction = state.pool.begin().await?;
    enqueue_mail(&state, &mut transaction, &mail).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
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
