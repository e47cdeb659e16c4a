use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;

use super::ceremony::{PasskeyAssertion, PasskeyCeremony, finish_authentication, start_authentication};
use super::password::Password;
use super::sessions::{SignInResult, check_device_name, create_session};
use super::users::{User, hash_email, load_user};
use crate::error::{ApiResult, ProblemCode};
use crate::http::Json;
use crate::mail::{EmailAddress, Language};
use crate::rate_limit::{ClientRateLimit, SIGN_IN_ATTEMPTS};
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignInRequest {
    email: String,
    password: Password,
    language: Language,
    device_name: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeySignInRequest {
    passkey: PasskeyAssertion,
    language: Language,
    device_name: String,
}

/// Signs in with e-mail address and password.
#[utoipa::path(post, path = "/auth/sign-in", operation_id = "signIn", security(()),
    responses((status = 200, body = SignInResult)))]
pub async fn sign_in_with_password(
    State(state): State<AppState>,
    _: ClientRateLimit,
    Json(request): Json<SignInRequest>,
) -> ApiResult<Json<SignInResult>> {
    let email: EmailAddress = request.email.parse()?;
    check_device_name(&request.device_name)?;
    SIGN_IN_ATTEMPTS.consume(&state, &email).await?;

    let row = sqlx::query!("SELECT id, password_hash FROM users WHERE email_hash = $1", hash_email(&state, &email))
        .fetch_optional(&state.pool)
        .await?;
    let password_hash = row.as_ref().and_then(|row| row.password_hash.clone());
    let is_correct = request.password.verify(&state, password_hash).await?;
    let row = row.filter(|_| is_correct).ok_or(ProblemCode::InvalidCredentials)?;

    SIGN_IN_ATTEMPTS.reset(&state, &email).await?;
    let user = User { password_hash: row.password_hash, ..load_user(&state, row.id).await? };
    Ok(Json(complete_sign_in(&state, &user, request.language, &request.device_name).await?))
}

/// Returns the options for a passkey assertion, either to sign in or to reauthenticate.
#[utoipa::path(post, path = "/auth/passkey-options", operation_id = "startPasskeyAuthentication", security(()),
    responses((status = 200, body = PasskeyCeremony)))]
pub async fn start_passkey_authentication(
    State(state): State<AppState>,
    _: ClientRateLimit,
) -> ApiResult<Json<PasskeyCeremony>> {
    Ok(Json(start_authentication(&state).await?))
}

/// Signs in with a passkey, which identifies the account.
#[utoipa::path(post, path = "/auth/sign-in/passkey", operation_id = "signInWithPasskey", security(()),
    responses((status = 200, body = SignInResult)))]
pub async fn sign_in_with_passkey(
    State(state): State<AppState>,
    _: ClientRateLimit,
    Json(request): Json<PasskeySignInRequest>,
) -> ApiResult<Json<SignInResult>> {
    check_device_name(&request.device_name)?;
    let user = finish_authentication(&state, &request.passkey).await?;
    Ok(Json(complete_sign_in(&state, &user, request.language, &request.device_name).await?))
}

async fn complete_sign_in(
    state: &AppState,
    user: &User,
    language: Language,
    device_name: &str,
) -> ApiResult<SignInResult> {
    let mut transaction = state.pool.begin().await?;
    // The hash is compared because a sign-in that overlaps a password change must not outlive it.
    sqlx::query!(
        "UPDATE users SET language = $2 WHERE id = $1 AND password_hash IS NOT DISTINCT FROM $3 RETURNING id",
        user.id,
        language as Language,
        user.password_hash,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ProblemCode::InvalidCredentials)?;
    let result = create_session(state, &mut transaction, user, device_name).await?;
    transaction.commit().await?;
    Ok(result)
}
