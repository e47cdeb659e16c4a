use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::CurrentUser;
use super::credential_change::{begin_credential_change, complete_credential_change};
use super::reauthentication::Reauthentication;
use super::users::{find_user_id_by_email, load_user, update_email};
use super::verification::{CodeSubmission, PendingAction, Verification, start_verification};
use crate::error::{ApiResult, ProblemCode};
use crate::http::Json;
use crate::mail::{CredentialChange, EmailAddress, Template};
use crate::rate_limit::ClientRateLimit;
use crate::state::AppState;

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
    let fallback = find_user_id_by_email(&state, &email).await?.map(|_| Template::AccountExists);
    let email_change = PendingEmailChange { user_id: user.id, email };
    Ok(Json(start_verification(&state, &email_change, &email_change.email, user.language, fallback).await?))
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

    let mut transaction = begin_credential_change(&state, &current_user).await?;
    update_email(&state, &mut transaction, &user, &email_change.email).await?;
    submission.consume(&mut transaction).await?;
    let change = CredentialChange::EmailChanged;
    complete_credential_change(&state, &mut transaction, &user, Some(current_user.session_id), change).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
