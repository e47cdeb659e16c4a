use std::time::Duration;

use axum::extract::State;
use axum::http::StatusCode;
use uuid::Uuid;

use super::CurrentUser;
use super::users::{find_user, find_user_id_by_email, lock_user};
use crate::error::ApiResult;
use crate::events::{Event, publish_event};
use crate::state::AppState;
use crate::{groups, photos};

/// Well within the app's 15 s request timeout.
const OBJECT_DELETION_TIMEOUT: Duration = Duration::from_secs(5);

/// Deletes the account with all its rows, its data key and its photos, and dissolves a group that it owns.
#[utoipa::path(delete, path = "/account", operation_id = "deleteAccount", responses((status = 204)))]
pub async fn delete_account(State(state): State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    delete_user(&state, user.id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The deletion that both the route and the operator's subcommand perform.
pub async fn delete_user(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user_id).await?;
    groups::end_membership(state, &mut transaction, user_id).await?;
    let object_keys = photos::schedule_object_deletion(&mut transaction, user_id, None).await?;
    sqlx::query!("DELETE FROM users WHERE id = $1", user_id).execute(&mut *transaction).await?;
    publish_event(&mut transaction, vec![user_id], Event::SessionsRevoked).await?;
    transaction.commit().await?;
    // After a restore, the operator repeats the deletions from these lines.
    tracing::info!(%user_id, "account deleted");

    // The objects are unreadable without the data key, so an outage of the store does not fail the deletion.
    let result = tokio::time::timeout(OBJECT_DELETION_TIMEOUT, photos::delete_objects(state, &object_keys)).await;
    if !matches!(result, Ok(Ok(()))) {
        tracing::warn!("left the deletion of photo objects to a job");
    }
    Ok(())
}

/// Resolves a user ID or an e-mail address.
pub async fn find_user_id(state: &AppState, id_or_email: &str) -> ApiResult<Option<Uuid>> {
    match id_or_email.parse() {
        Ok(user_id) => Ok(find_user(state, user_id).await?.map(|user| user.id)),
        Err(_) => find_user_id_by_email(state, &id_or_email.parse()?).await,
    }
}
