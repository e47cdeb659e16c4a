//! What an owner does to the group itself.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::NAME_ENTITY;
use super::invite_code::{INVITE_CODE_ENTITY, InviteCode, replace_invite_code};
use super::members::{check_rules_accepted, insert_member};
use super::membership::{Membership, delete_group};
use super::view::{Group, commit_group_change};
use crate::accounts::{ConsentingUser, CurrentUser};
use crate::encryption::DataKey;
use crate::error::ApiResult;
use crate::http::Json;
use crate::state::AppState;
use crate::validation::check_required_text;

const MAX_NAME_LENGTH: usize = 40;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewGroup {
    name: String,
    accepts_rules: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct RenameRequest {
    name: String,
}

/// Creates a group with the user as its owner.
#[utoipa::path(post, path = "/group", operation_id = "createGroup", responses((status = 200, body = Group)))]
pub async fn create_group(
    State(state): State<AppState>,
    ConsentingUser(user): ConsentingUser,
    Json(request): Json<NewGroup>,
) -> ApiResult<Json<Group>> {
    check_required_text("name", &request.name, MAX_NAME_LENGTH)?;
    check_rules_accepted(request.accepts_rules)?;
    let group_id = Uuid::new_v4();
    let group_key = DataKey::generate(group_id);
    let invite_code = InviteCode::generate();

    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "INSERT INTO groups
             (id, owner_id, master_key_id, wrapped_key, name_ciphertext, invite_code_hash, invite_code_ciphertext)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        group_id,
        user.id,
        state.config.key_ring.current_id(),
        state.config.key_ring.wrap_key(&group_key)?,
        group_key.encrypt(NAME_ENTITY, group_id, &request.name)?,
        invite_code.hash(&state),
        group_key.encrypt(INVITE_CODE_ENTITY, group_id, &invite_code)?,
    )
    .execute(&mut *transaction)
    .await?;
    insert_member(&mut transaction, group_id, user.id).await?;
    commit_group_change(&state, transaction, user.id).await
}

/// Renames the group. Owner only.
#[utoipa::path(put, path = "/group/name", operation_id = "renameGroup", responses((status = 200, body = Group)))]
pub async fn rename_group(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<RenameRequest>,
) -> ApiResult<Json<Group>> {
    check_required_text("name", &request.name, MAX_NAME_LENGTH)?;
    let (mut transaction, membership) = Membership::begin_write(&state, user.id).await?;
    membership.require_owner()?;
    let ciphertext = membership.group_key.encrypt(NAME_ENTITY, membership.group_id, &request.name)?;
    sqlx::query!("UPDATE groups SET name_ciphertext = $2 WHERE id = $1", membership.group_id, ciphertext)
        .execute(&mut *transaction)
        .await?;
    commit_group_change(&state, transaction, user.id).await
}

/// Replaces the invite code. Owner only.
#[utoipa::path(post, path = "/group/invite-code", operation_id = "regenerateInviteCode",
    responses((status = 200, body = Group)))]
pub async fn regenerate_invite_code(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<Group>> {
    let (mut transaction, membership) = Membership::begin_write(&state, user.id).await?;
    membership.require_owner()?;
    replace_invite_code(&state, &mut transaction, &membership).await?;
    commit_group_change(&state, transaction, user.id).await
}

/// Deletes the group with its key and all posts. Owner only.
#[utoipa::path(delete, path = "/group", operation_id = "dissolveGroup", responses((status = 204)))]
pub async fn dissolve_group(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    let (mut transaction, membership) = Membership::begin_write(&state, user.id).await?;
    membership.require_owner()?;
    delete_group(&mut transaction, &membership).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
