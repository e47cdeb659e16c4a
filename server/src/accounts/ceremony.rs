//! WebAuthn ceremonies. Their state stays in PostgreSQL, encrypted, and is used once.

use anyhow::Context;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use utoipa::ToSchema;
use uuid::Uuid;
use webauthn_rs::prelude::{
    DiscoverableAuthentication, Passkey, PasskeyRegistration, PublicKeyCredential, RegisterPublicKeyCredential,
};

use super::passkeys::{CREDENTIAL_ENTITY, hash_credential_id};
use super::users::{User, load_user};
use crate::error::{ApiResult, ProblemCode};
use crate::mail::EmailAddress;
use crate::state::AppState;

const CEREMONY_ENTITY: &str = "passkey_ceremony";
const CEREMONY_LIFETIME_MINUTES: i32 = 5;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyCeremony {
    ceremony_id: Uuid,
    /// WebAuthn's `PublicKeyCredentialCreationOptionsJSON` or `PublicKeyCredentialRequestOptionsJSON`.
    options: Value,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyAttestation {
    ceremony_id: Uuid,
    /// WebAuthn's `RegistrationResponseJSON`.
    #[schema(value_type = Value)]
    credential: RegisterPublicKeyCredential,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyAssertion {
    ceremony_id: Uuid,
    /// WebAuthn's `AuthenticationResponseJSON`.
    #[schema(value_type = Value)]
    credential: PublicKeyCredential,
}

#[derive(Deserialize, Serialize)]
enum CeremonyState {
    Registration { user_id: Uuid, registration: PasskeyRegistration },
    Authentication(DiscoverableAuthentication),
}

pub async fn start_registration(
    state: &AppState,
    user_id: Uuid,
    email: &EmailAddress,
    existing_passkeys: &[Passkey],
) -> ApiResult<PasskeyCeremony> {
    let excluded_ids = existing_passkeys.iter().map(|passkey| passkey.cred_id().clone()).collect();
    let webauthn = &state.services.webauthn;
    let (challenge, registration) = webauthn
        .start_passkey_registration(user_id, email.as_str(), email.as_str(), Some(excluded_ids))
        .context("cannot start a passkey registration")?;

    let mut options = json!(challenge.public_key);
    // With the library's default, Android creates a credential that a sign-in without an address cannot find.
    options["authenticatorSelection"]["residentKey"] = json!("required");
    options["authenticatorSelection"]["requireResidentKey"] = json!(true);
    store_ceremony(state, &CeremonyState::Registration { user_id, registration }, options).await
}

pub async fn finish_registration(
    state: &AppState,
    expected_user_id: Uuid,
    attestation: &PasskeyAttestation,
) -> ApiResult<Passkey> {
    let passkey = match take_ceremony(state, attestation.ceremony_id).await? {
        CeremonyState::Registration { user_id, registration } if user_id == expected_user_id => {
            state.services.webauthn.finish_passkey_registration(&attestation.credential, &registration).ok()
        }
        _ => None,
    };
    Ok(passkey.ok_or(ProblemCode::InvalidPasskey)?)
}

pub async fn start_authentication(state: &AppState) -> ApiResult<PasskeyCeremony> {
    let (challenge, authentication) =
        state.services.webauthn.start_discoverable_authentication().context("cannot start a passkey authentication")?;
    store_ceremony(state, &CeremonyState::Authentication(authentication), json!(challenge.public_key)).await
}

/// Verifies the assertion, records the passkey's use and returns its owner.
pub async fn finish_authentication(state: &AppState, assertion: &PasskeyAssertion) -> ApiResult<User> {
    let CeremonyState::Authentication(authentication) = take_ceremony(state, assertion.ceremony_id).await? else {
        return Err(ProblemCode::InvalidPasskey.into());
    };
    let webauthn = &state.services.webauthn;
    let (user_id, credential_id) = webauthn
        .identify_discoverable_authentication(&assertion.credential)
        .map_err(|_| ProblemCode::InvalidPasskey)?;
    let row = sqlx::query!(
        "SELECT id, credential_ciphertext FROM passkeys WHERE user_id = $1 AND credential_id_hash = $2",
        user_id,
        hash_credential_id(state, credential_id),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ProblemCode::InvalidPasskey)?;
    let user = load_user(state, user_id).await?;
    let mut passkey: Passkey = user.key.decrypt(CREDENTIAL_ENTITY, row.id, &row.credential_ciphertext)?;

    let result = webauthn.finish_discoverable_authentication_v2(&assertion.credential, authentication, &passkey);
    passkey.update_credential(&result.map_err(|_| ProblemCode::InvalidPasskey)?);
    sqlx::query!(
        "UPDATE passkeys SET credential_ciphertext = $2, last_used_at = now() WHERE id = $1",
        row.id,
        user.key.encrypt(CREDENTIAL_ENTITY, row.id, &passkey)?,
    )
    .execute(&state.pool)
    .await?;
    Ok(user)
}

async fn store_ceremony(state: &AppState, ceremony: &CeremonyState, options: Value) -> ApiResult<PasskeyCeremony> {
    let ceremony_id = Uuid::new_v4();
    sqlx::query!(
        "INSERT INTO passkey_ceremonies (id, state_ciphertext, expires_at)
         VALUES ($1, $2, now() + make_interval(mins => $3))",
        ceremony_id,
        state.server_key.data_key.encrypt(CEREMONY_ENTITY, ceremony_id, ceremony)?,
        CEREMONY_LIFETIME_MINUTES,
    )
    .execute(&state.pool)
    .await?;
    Ok(PasskeyCeremony { ceremony_id, options })
}

async fn take_ceremony(state: &AppState, ceremony_id: Uuid) -> ApiResult<CeremonyState> {
    let ciphertext = sqlx::query_scalar!(
        "DELETE FROM passkey_ceremonies WHERE id = $1 AND expires_at > now() RETURNING state_ciphertext",
        ceremony_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ProblemCode::InvalidPasskey)?;
    Ok(state.server_key.data_key.decrypt(CEREMONY_ENTITY, ceremony_id, &ciphertext)?)
}
