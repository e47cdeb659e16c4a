//! Changing the password or the address, and what all credential changes have in common.

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::CurrentUser;
use super::ceremony::{PasskeyAssertion, finish_authentication};
use super::password::Password;
use super::sessions::delete_other_sessions;
use super::users::{User, find_user_id_by_email, load_user, update_email, update_password_hash};
use super::verification::{CodeSubmission, PendingAction, Verification, start_verification};
use crate::error::{ApiResult, ProblemCode};
use crate::http::Json;
use crate::mail::{CredentialChange, EmailAddress, Template, enqueue_mail};
use crate::rate_limit::{ClientRateLimit, REAUTHENTICATIONS};
use crate::state::AppState;

/// Proof that the account holder, and not just someone with their unlocked phone, makes the request.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "method", rename_all = "snake_case")]
pub enum Reauthentication {
    Password { password: Password },
    Passkey { passkey: Box<PasskeyAssertion> },
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasswordChangeRequest {
    reauthentication: Reauthentication,
    new_password: Password,
}

#[derive(Deserialize, ToSchema)]
pub struct EmailChangeRequest {
    reauthentication: Reauthentication,
    /// The new address.
    email: String,
}

#[derive(Deserialize, Serialize)]
struct PendingEmailChange {
    user_id: Uuid,
    email: EmailAddress,
}

impl PendingAction for PendingEmailChange {
    const PURPOSE: &str = "email_change";

    fn user_id(&self) -> Option<Uuid> {
        Some(self.user_id)
    }
}

impl Reauthentication {
    pub async fn verify(self, state: &AppState, current_user: &CurrentUser) -> ApiResult<User> {
        REAUTHENTICATIONS.consume(state, current_user.id).await?;
        let user = load_user(state, current_user.id).await?;
        let is_verified = match self {
            Self::Password { password } => state.password_hasher.verify(password, user.password_hash.clone()).await?,
            Self::Passkey { passkey } => finish_authentication(state, &passkey).await?.id == user.id,
        };
        if is_verified { Ok(user) } else { Err(ProblemCode::ReauthenticationFailed.into()) }
    }
}

/// Signs the other phones out, cancels pending codes and notifies `user.email`.
pub async fn complete_credential_change(
    state: &AppState,
    transaction: &mut PgConnection,
    user: &User,
    current_session_id: Option<Uuid>,
    change: CredentialChange,
) -> ApiResult<()> {
    delete_other_sessions(transaction, user.id, current_session_id).await?;
    sqlx::query!("DELETE FROM verifications WHERE user_id = $1", user.id).execute(&mut *transaction).await?;
    enqueue_mail(state, transaction, &Template::CredentialChanged(change).render(&user.email, user.language)).await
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
    let password_hash = state.password_hasher.hash(request.new_password).await?;

    let mut transaction = state.pool.begin().await?;
    update_password_hash(&mut transaction, user.id, &password_hash).await?;
    let change = CredentialChange::PasswordChanged;
    complete_credential_change(&state, &mut transaction, &user, Some(current_user.session_id), change).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Mails a code to the new address. The response is the same if that address has an account.
#[utoipa::path(post, path = "/account/email", operation_id = "startEmailChange",
    responses((status = 200, body = Verification)))]
pub async fn start_email_change(
    State(state): State<AppState>,
    current_user: CurrentUser,
    _: ClientRateLimit,
    Json(request): Json<EmailChangeRequest>,
) -> ApiResult<Json<Verification>> {
    let email: EmailAddress = request.email.parse()?;
    let user = request.reauthentication.verify(&state, &current_user).await?;
    let refusal = find_user_id_by_email(&state, &email).await?.map(|_| Template::AccountExists);
    let email_change = PendingEmailChange { user_id: user.id, email };
    Ok(Json(start_verification(&state, &email_change, &email_change.email, user.language, refusal).await?))
}

/// Switches to the new address and notifies the old one.
#[utoipa::path(post, path = "/account/email/confirm", operation_id = "confirmEmailChange", responses((status = 204)))]
pub async fn confirm_email_change(
    State(state): State<AppState>,
    current_user: CurrentUser,
    _: ClientRateLimit,
    Json(submission): Json<CodeSubmission>,
) -> ApiResult<StatusCode> {
    let email_change: PendingEmailChange = submission.verify(&state).await?;
    if email_change.user_id != current_user.id {
        return Err(ProblemCode::CodeExpired.into());
    }
    let user = load_user(&state, current_user.id).await?;

    let mut transaction = state.pool.begin().await?;
    update_email(&state, &mut transaction, &user, &email_change.email).await?;
    submission.consume(&mut transaction).await?;
    let change = CredentialChange::EmailChanged;
    complete_credential_change(&state, &mut transaction, &user, Some(current_user.session_id), change).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
