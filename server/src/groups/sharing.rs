use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;

use super::membership::Membership;
use super::view::{Group, commit_group_change};
use crate::accounts::CurrentUser;
use crate::error::ApiResult;
use crate::http::Json;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SharingRequest {
    share_weight_percent: bool,
}

/// Switches the user's milestone sharing. Switching it off deletes their milestones.
#[utoipa::path(put, path = "/group/sharing", operation_id = "setSharing", responses((status = 200, body = Group)))]
pub async fn set_sharing(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<SharingRequest>,
) -> ApiResult<Json<Group>> {
    let (mut transaction, membership) = Membership::begin_write(&state, user.id).await?;
    let is_sharing = request.share_weight_percent;
    sqlx::query!("UPDATE group_members SET share_weight_percent = $2 WHERE user_id = $1", user.id, is_sharing)
        .execute(&mut *transaction)
        .await?;
    if !is_sharing {
        sqlx::query!(
            "DELETE FROM group_posts WHERE group_id = $1 AND author_id = $2 AND is_milestone",
            membership.group_id,
            user.id,
        )
        .execute(&mut *transaction)
        .await?;
    }
    commit_group_change(&state, transaction, user.id).await
}
