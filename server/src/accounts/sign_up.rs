//! Sign-up. The account exists only once the e-mailed code is confirmed.

use axum::extract::State;
use chrono::Utc;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::ceremony::{PasskeyAttestation, PasskeyCeremony, finish_registration, start_registration};
use super::passkeys::insert_passkey;
use super::password::Password;
use super::sessions::{SignInResult, check_device_name, create_session};
use super::users::{User, find_user_id_by_email, insert_user};
use super::verification::{CodeSubmission, PendingAction, Verification, start_verification};
use crate::encryption::DataKey;
use crate::error::ApiResult;
use crate::http::Json;
use crate::mail::{EmailAddress, Language, Template};
use crate::rate_limit::ClientRateLimit;
use crate::state::AppState;
use crate::validation::check_field;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignUpRequest {
    email: String,
    /// Null to sign up with a passkey.
    #[schema(required)]
    password: Option<Password>,
    language: Language,
    device_name: String,
}

#[derive(Deserialize, ToSchema)]
pub struct SignUpConfirmation {
    #[serde(flatten)]
    submission: CodeSubmission,
    /// Required if the sign-up has no password.
    #[schema(required)]
    passkey: Option<PasskeyAttestation>,
}

#[derive(Deserialize, Serialize)]
struct PendingSignUp {
    new_user_id: Uuid,
    email: EmailAddress,
    password_hash: Option<String>,
    language: Language,
    device_name: String,
}

impl PendingAction for PendingSignUp {
    const PURPOSE: &str = "sign_up";

    fn user_id(&self) -> Option<Uuid> {
        None
    }
}

/// Mails a code to the address. The response is the same if the address has an account.
#[utoipa::path(post, path = "/auth/sign-up", operation_id = "startSignUp", security(()),
    responses((status = 200, body = Verification)))]
pub async fn start_sign_up(
    State(state): State<AppState>,
    _: ClientRateLimit,
    Json(request): Json<SignUpRequest>,
) -> ApiResult<Json<Verification>> {
    let SignUpRequest { email, password, language, device_name } = request;
    let email: EmailAddress = email.parse()?;
    check_device_name(&device_name)?;
    let password_hash = match password {
        Some(password) => {
            password.check_length("password")?;
            Some(password.hash(&state).await?)
        }
        None => None,
    };

    let fallback = find_user_id_by_email(&state, &email).await?.map(|_| Template::AccountExists);
    let sign_up = PendingSignUp { new_user_id: Uuid::new_v4(), email, password_hash, language, device_name };
    Ok(Json(start_verification(&state, &sign_up, &sign_up.email, language, fallback).await?))
}

/// Checks the code without using it up, and returns the options for creating the account's first passkey.
#[utoipa::path(post, path = "/auth/sign-up/passkey-options", operation_id = "startSignUpPasskey", security(()),
    responses((status = 200, body = PasskeyCeremony)))]
pub async fn start_sign_up_passkey(
    State(state): State<AppState>,
    _: ClientRateLimit,
    Json(submission): Json<CodeSubmission>,
) -> ApiResult<Json<PasskeyCeremony>> {
    let sign_up: PendingSignUp = submission.verify(&state).await?;
    Ok(Json(start_registration(&state, sign_up.new_user_id, &sign_up.email, &[]).await?))
}

/// Creates the account and signs in.
#[utoipa::path(post, path = "/auth/sign-up/confirm", operation_id = "confirmSignUp", security(()),
    responses((status = 200, body = SignInResult)))]
pub async fn confirm_sign_up(
    State(state): State<AppState>,
    _: ClientRateLimit,
    Json(request): Json<SignUpConfirmation>,
) -> ApiResult<Json<SignInResult>> {
    let sign_up: PendingSignUp = request.submission.verify(&state).await?;
    let has_credential = sign_up.password_hash.is_some() || request.passkey.is_some();
    check_field("passkey", has_credential, "is required for a sign-up without a password")?;
    let passkey = match &request.passkey {
        Some(attestation) => Some(finish_registration(&state, sign_up.new_user_id, attestation).await?),
        None => None,
    };
    let user = User {
        id: sign_up.new_user_id,
        key: DataKey::generate(sign_up.new_user_id),
        email: sign_up.email,
        password_hash: sign_up.password_hash,
        language: sign_up.language,
        consent: None,
        is_onboarded: false,
        created_at: Utc::now(),
    };

    let mut transaction = state.pool.begin().await?;
    request.submission.consume(&mut transaction).await?;
    insert_user(&state, &mut transaction, &user).await?;
    if let Some(passkey) = passkey {
        insert_passkey(&state, &mut transaction, &user, &passkey, &sign_up.device_name).await?;
    }
    let result = create_session(&state, &mut transaction, &user, &sign_up.device_name).await?;
    transaction.commit().await?;
    Ok(Json(result))
}
