use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::NAME_ENTITY;
use super::membership::{GroupRole, Membership};
use super::posts::{GroupPost, PostRow};
use crate::error::ApiResult;
use crate::state::AppState;
use crate::timestamp::Timestamp;

/// The user's own part of a group. It holds nothing about other members.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MembershipExport {
    group_name: String,
    role: GroupRole,
    share_weight_percent: bool,
    joined_at: Timestamp,
    /// The oldest first.
    posts: Vec<GroupPost>,
}

pub async fn export_membership(state: &AppState, user_id: Uuid) -> ApiResult<Option<MembershipExport>> {
    let Some(membership) = Membership::find(state, &state.pool, user_id).await? else { return Ok(None) };
    let name_query = sqlx::query_scalar!("SELECT name_ciphertext FROM groups WHERE id = $1", membership.group_id);
    let Some(name_ciphertext) = name_query.fetch_optional(&state.pool).await? else { return Ok(None) };
    let rows = sqlx::query_as!(
        PostRow,
        "SELECT id, sequence, author_id, ciphertext, created_at FROM group_posts
         WHERE group_id = $1 AND author_id = $2 ORDER BY sequence",
        membership.group_id,
        user_id,
    )
    .fetch_all(&state.pool)
    .await?;

    Ok(Some(MembershipExport {
        group_name: membership.group_key.decrypt(NAME_ENTITY, membership.group_id, &name_ciphertext)?,
        role: membership.role(),
        share_weight_percent: membership.share_weight_percent,
        joined_at: Timestamp(membership.joined_at),
        posts: rows.iter().map(|row| row.decrypt(&membership)).collect::<ApiResult<_>>()?,
    }))
}
