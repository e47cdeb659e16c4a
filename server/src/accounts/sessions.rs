//! Auth sessions: one per signed-in phone.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::CurrentUser;
use super::refresh_token::{Tokens, issue_tokens};
use super::users::User;
use crate::error::ApiResult;
use crate::events::{Event, publish_event};
use crate::http::{Json, Path};
use crate::state::AppState;
use crate::timestamp::Timestamp;
use crate::validation::{FieldResult, check_required_text};

const DEVICE_NAME_ENTITY: &str = "device_name";
const MAX_DEVICE_NAME_LENGTH: usize = 100;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInResult {
    user_id: Uuid,
    email: String,
    /// True once the server holds the user's profile.
    is_onboarded: bool,
    tokens: Tokens,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuthSession {
    id: Uuid,
    device_name: String,
    is_current: bool,
    created_at: Timestamp,
    /// The time of the last token refresh.
    last_used_at: Timestamp,
}

pub fn check_device_name(device_name: &str) -> FieldResult {
    check_required_text("deviceName", device_name, MAX_DEVICE_NAME_LENGTH)
}

pub async fn create_session(
    state: &AppState,
    transaction: &mut PgConnection,
    user: &User,
    device_name: &str,
) -> ApiResult<SignInResult> {
    let session_id = Uuid::new_v4();
    sqlx::query!(
        "INSERT INTO auth_sessions (id, user_id, device_name_ciphertext) VALUES ($1, $2, $3)",
        session_id,
        user.id,
        user.key.encrypt(DEVICE_NAME_ENTITY, session_id, device_name)?,
    )
    .execute(&mut *transaction)
    .await?;
    let tokens = issue_tokens(state, transaction, user.id, session_id, None).await?;
    Ok(SignInResult { user_id: user.id, email: user.email.to_string(), is_onboarded: user.is_onboarded, tokens })
}

pub async fn delete_session(transaction: &mut PgConnection, user_id: Uuid, session_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM auth_sessions WHERE user_id = $1 AND id = $2", user_id, session_id)
        .execute(&mut *transaction)
        .await?;
    publish_event(transaction, vec![user_id], Event::SessionsRevoked).await
}

pub async fn delete_other_sessions(
    transaction: &mut PgConnection,
    user_id: Uuid,
    current_session_id: Option<Uuid>,
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM auth_sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        current_session_id
    )
    .execute(&mut *transaction)
    .await?;
    publish_event(transaction, vec![user_id], Event::SessionsRevoked).await
}

pub async fn load_sessions(state: &AppState, user: &CurrentUser) -> ApiResult<Vec<AuthSession>> {
    let rows = sqlx::query!(
        "SELECT id, device_name_ciphertext, created_at, last_used_at
         FROM auth_sessions WHERE user_id = $1 ORDER BY last_used_at DESC",
        user.id,
    )
    .fetch_all(&state.pool)
    .await?;
    rows.into_iter()
        .map(|row| {
            Ok(AuthSession {
                id: row.id,
                device_name: user.key.decrypt(DEVICE_NAME_ENTITY, row.id, &row.device_name_ciphertext)?,
                is_current: row.id == user.session_id,
                created_at: Timestamp(row.created_at),
                last_used_at: Timestamp(row.last_used_at),
            })
        })
        .collect()
}

/// Lists the signed-in phones, the most recently used first.
#[utoipa::path(get, path = "/account/sessions", operation_id = "listAuthSessions",
    responses((status = 200, body = Vec<AuthSession>)))]
pub async fn list_auth_sessions(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<Vec<AuthSession>>> {
    Ok(Json(load_sessions(&state, &user).await?))
}

/// Signs one of the user's phones out. Succeeds also if it is signed out already.
#[utoipa::path(delete, path = "/account/sessions/{id}", operation_id = "revokeAuthSession", responses((status = 204)))]
pub async fn revoke_auth_session(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    delete_session(&mut transaction, user.id, id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Revokes the auth session of the access token.
#[utoipa::path(post, path = "/auth/sign-out", operation_id = "signOut", responses((status = 204)))]
pub async fn sign_out(state: State<AppState>, user: CurrentUser) -> ApiResult<StatusCode> {
    let session_id = user.session_id;
    revoke_auth_session(state, user, Path(session_id)).await
}
