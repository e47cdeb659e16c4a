use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::credential_change::complete_credential_change;
use super::password::Password;
use super::sessions::{SignInResult, check_device_name, create_session};
use super::users::{find_user_id_by_email, load_user, update_password_hash};
use super::verification::{CodeSubmission, PendingAction, Verification, start_verification};
use crate::error::{ApiResult, ProblemCode};
use crate::http::Json;
use crate::mail::{CredentialChange, EmailAddress, Language, Template};
use crate::rate_limit::{ClientRateLimit, SIGN_IN_ATTEMPTS};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
pub struct PasswordResetRequest {
    email: String,
    language: Language,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasswordResetConfirmation {
    #[serde(flatten)]
    submission: CodeSubmission,
    new_password: Password,
    device_name: String,
}

#[derive(Deserialize, Serialize)]
struct PendingPasswordReset {
    /// `None` if the address has no account.
    user_id: Option<Uuid>,
}

impl PendingAction for PendingPasswordReset {
    const PURPOSE: &str = "password_reset";

    fn user_id(&self) -> Option<Uuid> {
        self.user_id
    }
}

/// Mails a code to the address. The response is the same if the address has no account.
#[utoipa::path(post, path = "/auth/password-reset", operation_id = "startPasswordReset", security(()),
    responses((status = 200, body = Verification)))]
pub async fn start_password_reset(
    State(state): State<AppState>,
    _: ClientRateLimit,
    Json(request): Json<PasswordResetRequest>,
) -> ApiResult<Json<Verification>> {
    let email: EmailAddress = request.email.parse()?;
    let reset = PendingPasswordReset { user_id: find_user_id_by_email(&state, &email).await? };
    let fallback = reset.user_id.is_none().then_some(Template::AccountMissing);
    Ok(Json(start_verification(&state, &reset, &email, request.language, fallback).await?))
}

/// Sets the new password, signs every phone out and signs this one in.
#[utoipa::path(post, path = "/auth/password-reset/confirm", operation_id = "confirmPasswordReset", security(()),
    responses((status = 200, body = SignInResult)))]
pub async fn confirm_password_reset(
    State(state): State<AppState>,
    _: ClientRateLimit,
    Json(request): Json<PasswordResetConfirmation>,
) -> ApiResult<Json<SignInResult>> {
    request.new_password.check_length("newPassword")?;
    check_device_name(&request.device_name)?;
    let reset: PendingPasswordReset = request.submission.verify(&state).await?;
    let user = load_user(&state, reset.user_id.ok_or(ProblemCode::InvalidCode)?).await?;
    let password_hash = request.new_password.hash(&state).await?;
    SIGN_IN_ATTEMPTS.reset(&state, &user.email).await?;

    let mut transaction = state.pool.begin().await?;
    update_password_hash(&mut transaction, user.id, &password_hash).await?;
    request.submission.consume(&mut transaction).await?;
    complete_credential_change(&state, &mut transaction, &user, None, CredentialChange::PasswordChanged).await?;
    let result = create_session(&state, &mut transaction, &user, &request.device_name).await?;
    transaction.commit().await?;
    Ok(Json(result))
}
