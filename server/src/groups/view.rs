//! The group as one member sees it.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use sqlx::{PgConnection, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::NAME_ENTITY;
use super::invite_code::INVITE_CODE_ENTITY;
use super::membership::{GroupRole, Membership, notify_members};
use crate::accounts::CurrentUser;
use crate::error::ApiResult;
use crate::http::Json;
use crate::state::AppState;
use crate::sync::decrypt_display_name;
use crate::timestamp::Timestamp;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupState {
    #[schema(required)]
    group: Option<Group>,
    /// Why someone else ended the user's last membership, until the user dismisses it.
    #[schema(required)]
    departure_reason: Option<DepartureReason>,
}

#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "departure_reason", rename_all = "snake_case")]
enum DepartureReason {
    Removed,
    Dissolved,
}

/// `role`, `shareWeightPercent` and `unreadCount` are those of the requesting user.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Group {
    id: Uuid,
    name: String,
    role: GroupRole,
    /// Null for everyone but the owner.
    #[schema(required)]
    invite_code: Option<String>,
    share_weight_percent: bool,
    unread_count: i64,
    /// In the order of joining.
    members: Vec<GroupMember>,
    created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct GroupMember {
    user_id: Uuid,
    /// Null until the member's profile has been synced.
    #[schema(required)]
    display_name: Option<String>,
    role: GroupRole,
    /// Whether the requesting user has blocked this member.
    is_blocked: bool,
    joined_at: Timestamp,
}

/// Returns the user's group, if any.
#[utoipa::path(get, path = "/group", operation_id = "getGroupState", responses((status = 200, body = GroupState)))]
pub async fn get_group_state(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<GroupState>> {
    // One snapshot, so that a group that is being dissolved is either whole or gone.
    let mut snapshot = state.pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY").await?;
    let group = match Membership::find(&state, &mut *snapshot, user.id).await? {
        Some(membership) => Some(load_group(&state, &mut snapshot, &membership).await?),
        None => None,
    };
    let departure_reason = sqlx::query_scalar!(
        r#"SELECT reason AS "reason: DepartureReason" FROM group_departures WHERE user_id = $1"#,
        user.id,
    )
    .fetch_optional(&mut *snapshot)
    .await?;
    snapshot.commit().await?;
    Ok(Json(GroupState { group, departure_reason }))
}

/// Clears `departureReason`.
#[utoipa::path(delete, path = "/group/departure", operation_id = "dismissDeparture", responses((status = 204)))]
pub async fn dismiss_departure(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM group_departures WHERE user_id = $1", user.id).execute(&state.pool).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Notifies the members, commits, and returns the changed group as `user_id` sees it.
pub async fn commit_group_change(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    user_id: Uuid,
) -> ApiResult<Json<Group>> {
    let membership = Membership::load(state, &mut *transaction, user_id).await?;
    let group = load_group(state, &mut transaction, &membership).await?;
    notify_members(&mut transaction, membership.group_id).await?;
    transaction.commit().await?;
    Ok(Json(group))
}

async fn load_group(state: &AppState, connection: &mut PgConnection, viewer: &Membership) -> ApiResult<Group> {
    let row = sqlx::query!(
        r#"SELECT name_ciphertext, invite_code_ciphertext, created_at, (
               SELECT count(*) FROM group_posts
               WHERE group_id = $1 AND sequence > $3 AND author_id <> $2
                 AND author_id NOT IN (SELECT blocked_id FROM user_blocks WHERE blocker_id = $2)
           ) AS "unread_count!"
           FROM groups WHERE id = $1"#,
        viewer.group_id,
        viewer.user_id,
        viewer.last_read_sequence,
    )
    .fetch_one(&mut *connection)
    .await?;

    let decrypt = |entity, ciphertext| viewer.group_key.decrypt::<String>(entity, viewer.group_id, ciphertext);
    Ok(Group {
        id: viewer.group_id,
        name: decrypt(NAME_ENTITY, &row.name_ciphertext)?,
        role: viewer.role(),
        invite_code: match viewer.role() {
            GroupRole::Owner => Some(decrypt(INVITE_CODE_ENTITY, &row.invite_code_ciphertext)?),
            GroupRole::Member => None,
        },
        share_weight_percent: viewer.share_weight_percent,
        unread_count: row.unread_count,
        members: load_members(state, connection, viewer).await?,
        created_at: Timestamp(row.created_at),
    })
}

async fn load_members(
    state: &AppState,
    connection: &mut PgConnection,
    viewer: &Membership,
) -> ApiResult<Vec<GroupMember>> {
    let rows = sqlx::query!(
        r#"SELECT users.id, joined_at, master_key_id, wrapped_key,
                  (SELECT ciphertext FROM profiles WHERE user_id = users.id) AS profile_ciphertext,
                  EXISTS (SELECT FROM user_blocks WHERE blocker_id = $2 AND blocked_id = users.id) AS "is_blocked!"
           FROM group_members JOIN users ON users.id = user_id
           WHERE group_id = $1 ORDER BY joined_at"#,
        viewer.group_id,
        viewer.user_id,
    )
    .fetch_all(connection)
    .await?;

    rows.into_iter()
        .map(|row| {
            let key = state.config.key_ring.unwrap_key(row.id, &row.master_key_id, &row.wrapped_key)?;
            let display_name = row.profile_ciphertext.map(|ciphertext| decrypt_display_name(&key, row.id, &ciphertext));
            Ok(GroupMember {
                user_id: row.id,
                display_name: display_name.transpose()?,
                role: viewer.get_member_role(row.id),
                is_blocked: row.is_blocked,
                joined_at: Timestamp(row.joined_at),
            })
        })
        .collect()
}
