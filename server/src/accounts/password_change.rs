use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;

use super::CurrentUser;
use super::credential_change::{begin_credential_change, complete_credential_change};
use super::password::Password;
use super::reauthentication::Reauthentication;
use super::users::update_password_hash;
use crate::error::ApiResult;
use crate::http::Json;
use crate::mail::CredentialChange;
use crate::rate_limit::ClientRateLimit;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasswordChangeRequest {
    reauthentication: Reauthentication,
    new_password: Password,
}

/// Changes the password, or sets the first one of a passkey account.
#[utoipa::path(put, path = "/account/password", operation_id = "changePassword", responses((status = 204)))]
pub async fn change_password(
    State(state): State<AppState>,
    current_user: CurrentUser,
    _: ClientRateLimit,
    Json(request): Json<PasswordChangeRequest>,
) -> ApiResult<StatusCode> {
    request.new_password.check_length("newPassword")?;
    let user = request.reauthentication.verify(&state, &current_user).await?;
    let password_hash = request.new_password.hash(&state).await?;

    let mut transaction = begin_credential_change(&state, &current_user).await?;
    update_password_hash(&mut transaction, user.id, &password_hash).await?;
    let change = CredentialChange::PasswordChanged;
    complete_credential_change(&state, &mut transaction, &user, Some(current_user.session_id), change).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
