//! A user's access to a group. Every group route starts here.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::encryption::DataKey;
use crate::error::{ApiResult, ProblemCode};
use crate::events::{Event, publish_event};
use crate::state::AppState;

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum GroupRole {
    Owner,
    Member,
}

pub struct Membership {
    pub user_id: Uuid,
    pub group_id: Uuid,
    pub group_key: DataKey,
    pub share_weight_percent: bool,
    pub last_read_sequence: i32,
    pub joined_at: DateTime<Utc>,
    owner_id: Uuid,
}

impl Membership {
    pub async fn find(state: &AppState, executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<Option<Self>> {
        let row = sqlx::query!(
            "SELECT group_id, owner_id, master_key_id, wrapped_key, share_weight_percent, last_read_sequence, joined_at
             FROM group_members JOIN groups ON groups.id = group_id WHERE user_id = $1",
            user_id,
        )
        .fetch_optional(executor)
        .await?;
        let Some(row) = row else { return Ok(None) };

        Ok(Some(Self {
            user_id,
            group_id: row.group_id,
            group_key: state.config.key_ring.unwrap_key(row.group_id, &row.master_key_id, &row.wrapped_key)?,
            share_weight_percent: row.share_weight_percent,
            last_read_sequence: row.last_read_sequence,
            joined_at: row.joined_at,
            owner_id: row.owner_id,
        }))
    }

    pub async fn load(state: &AppState, executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<Self> {
        Ok(Self::find(state, executor, user_id).await?.ok_or(ProblemCode::NotInGroup)?)
    }

    /// Begins a transaction that is the only writer of the user's group.
    pub async fn begin_write(state: &AppState, user_id: Uuid) -> ApiResult<(PgTransaction<'static>, Self)> {
        let mut transaction = state.pool.begin().await?;
        let membership = Self::lock(state, &mut transaction, user_id).await?.ok_or(ProblemCode::NotInGroup)?;
        Ok((transaction, membership))
    }

    /// Reads the membership after taking the lock, because the previous holder may have removed the user.
    async fn lock(state: &AppState, transaction: &mut PgConnection, user_id: Uuid) -> ApiResult<Option<Self>> {
        let locked_id = sqlx::query_scalar!(
            "SELECT id FROM groups WHERE id = (SELECT group_id FROM group_members WHERE user_id = $1) FOR UPDATE",
            user_id,
        )
        .fetch_optional(&mut *transaction)
        .await?;
        Ok(Self::find(state, transaction, user_id).await?.filter(|membership| Some(membership.group_id) == locked_id))
    }

    pub fn role(&self) -> GroupRole {
        self.get_member_role(self.user_id)
    }

    pub fn get_member_role(&self, member_id: Uuid) -> GroupRole {
        if member_id == self.owner_id { GroupRole::Owner } else { GroupRole::Member }
    }

    pub fn require_owner(&self) -> Result<(), ProblemCode> {
        if self.role() == GroupRole::Owner { Ok(()) } else { Err(ProblemCode::NotGroupOwner) }
    }
}

/// Tells those who are members at this point of `transaction` to fetch the group again.
pub async fn notify_members(transaction: &mut PgConnection, group_id: Uuid) -> ApiResult<()> {
    let member_ids = sqlx::query_scalar!("SELECT user_id FROM group_members WHERE group_id = $1", group_id)
        .fetch_all(&mut *transaction)
        .await?;
    publish_event(transaction, member_ids, Event::GroupChanged).await
}

/// Deletes a member together with their posts.
pub async fn delete_member(transaction: &mut PgConnection, group_id: Uuid, member_id: Uuid) -> ApiResult<()> {
    notify_members(transaction, group_id).await?;
    sqlx::query!(
        "DELETE FROM group_members WHERE group_id = $1 AND user_id = $2 RETURNING user_id",
        group_id,
        member_id
    )
    .fetch_optional(transaction)
    .await?
    .ok_or(ProblemCode::NotFound)?;
    Ok(())
}

pub async fn delete_group(transaction: &mut PgConnection, owner: &Membership) -> ApiResult<()> {
    notify_members(transaction, owner.group_id).await?;
    sqlx::query!(
        "INSERT INTO group_departures (user_id, reason)
         SELECT user_id, 'dissolved' FROM group_members WHERE group_id = $1 AND user_id <> $2",
        owner.group_id,
        owner.user_id,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM groups WHERE id = $1", owner.group_id).execute(transaction).await?;
    Ok(())
}

/// Prepares the deletion of an account: a member leaves, and an owner's group is dissolved.
pub async fn end_membership(state: &AppState, transaction: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let Some(membership) = Membership::lock(state, transaction, user_id).await? else { return Ok(()) };
    match membership.role() {
        GroupRole::Owner => delete_group(transaction, &membership).await,
        GroupRole::Member => delete_member(transaction, membership.group_id, user_id).await,
    }
}
