//! The start and the end of a membership.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::invite_code::{InviteCode, replace_invite_code};
use super::membership::{GroupRole, Membership, delete_member};
use super::view::{Group, commit_group_change};
use crate::accounts::{ConsentingUser, CurrentUser};
use crate::error::{ApiResult, ConstraintResultExt, ProblemCode};
use crate::http::{Json, Path};
use crate::rate_limit::{ClientRateLimit, INVITE_CODE_ATTEMPTS};
use crate::state::AppState;
use crate::validation::{FieldResult, check_field};

const MAX_MEMBER_COUNT: i64 = 10;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JoinRequest {
    /// In any case, with or without spaces and hyphens.
    invite_code: String,
    accepts_rules: bool,
}

pub fn check_rules_accepted(accepts_rules: bool) -> FieldResult {
    check_field("acceptsRules", accepts_rules, "must be true")
}

/// Posts from before the user joined count as read.
pub async fn insert_member(transaction: &mut PgConnection, group_id: Uuid, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO group_members (user_id, group_id, last_read_sequence)
         SELECT $1, id, last_post_sequence FROM groups WHERE id = $2",
        user_id,
        group_id,
    )
    .execute(&mut *transaction)
    .await
    .map_constraint("group_members_one_group_per_user", ProblemCode::AlreadyInGroup)?;
    sqlx::query!("DELETE FROM group_departures WHERE user_id = $1", user_id).execute(transaction).await?;
    Ok(())
}

/// Joins the group of an invite code.
#[utoipa::path(post, path = "/group/join", operation_id = "joinGroup", responses((status = 200, body = Group)))]
pub async fn join_group(
    State(state): State<AppState>,
    ConsentingUser(user): ConsentingUser,
    _: ClientRateLimit,
    Json(request): Json<JoinRequest>,
) -> ApiResult<Json<Group>> {
    check_rules_accepted(request.accepts_rules)?;
    INVITE_CODE_ATTEMPTS.consume(&state, user.id).await?;
    let code_hash = InviteCode::from_input(&request.invite_code).hash(&state);

    let mut transaction = state.pool.begin().await?;
    // The lock serialises concurrent joins, so each one counts its predecessors.
    let group_id = sqlx::query_scalar!("SELECT id FROM groups WHERE invite_code_hash = $1 FOR UPDATE", code_hash)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or(ProblemCode::InvalidInviteCode)?;
    insert_member(&mut transaction, group_id, user.id).await?;
    let member_count =
        sqlx::query_scalar!(r#"SELECT count(*) AS "count!" FROM group_members WHERE group_id = $1"#, group_id)
            .fetch_one(&mut *transaction)
            .await?;
    if member_count > MAX_MEMBER_COUNT {
        return Err(ProblemCode::GroupFull.into());
    }
    commit_group_change(&state, transaction, user.id).await
}

/// Leaves the group and deletes the user's posts.
#[utoipa::path(post, path = "/group/leave", operation_id = "leaveGroup", responses((status = 204)))]
pub async fn leave_group(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    let (mut transaction, membership) = Membership::begin_write(&state, user.id).await?;
    if membership.role() == GroupRole::Owner {
        return Err(ProblemCode::OwnerCannotLeave.into());
    }
    delete_member(&mut transaction, membership.group_id, user.id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes a member with their posts, and replaces the invite code that they know. Owner only.
#[utoipa::path(delete, path = "/group/members/{id}", operation_id = "removeMember",
    responses((status = 200, body = Group)))]
pub async fn remove_member(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Group>> {
    let (mut transaction, membership) = Membership::begin_write(&state, user.id).await?;
    membership.require_owner()?;
    if id == user.id {
        return Err(ProblemCode::OwnerCannotLeave.into());
    }
    delete_member(&mut transaction, membership.group_id, id).await?;
    sqlx::query!("INSERT INTO group_departures (user_id, reason) VALUES ($1, 'removed')", id)
        .execute(&mut *transaction)
        .await?;
    replace_invite_code(&state, &mut transaction, &membership).await?;
    commit_group_change(&state, transaction, user.id).await
}
