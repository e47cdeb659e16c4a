//! The passkeys of a signed-in user.

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;
use webauthn_rs::prelude::Passkey;

use super::CurrentUser;
use super::ceremony::{PasskeyAttestation, PasskeyCeremony, finish_registration, start_registration};
use super::credential_change::{begin_credential_change, complete_credential_change};
use super::reauthentication::Reauthentication;
use super::sessions::check_device_name;
use super::users::{User, load_user};
use crate::error::{ApiResult, ConstraintResultExt, ProblemCode};
use crate::http::{Json, Path};
use crate::mail::CredentialChange;
use crate::rate_limit::ClientRateLimit;
use crate::state::AppState;
use crate::timestamp::Timestamp;

pub const CREDENTIAL_ENTITY: &str = "passkey_credential";
const NAME_ENTITY: &str = "passkey_name";

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeySummary {
    id: Uuid,
    /// The phone on which the passkey was created.
    device_name: String,
    created_at: Timestamp,
    #[schema(required)]
    last_used_at: Option<Timestamp>,
}

#[derive(Deserialize, ToSchema)]
pub struct ReauthenticatedRequest {
    reauthentication: Reauthentication,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewPasskey {
    passkey: PasskeyAttestation,
    device_name: String,
}

pub fn hash_credential_id(state: &AppState, credential_id: &[u8]) -> Vec<u8> {
    state.server_key.hash(CREDENTIAL_ENTITY, credential_id)
}

pub async fn insert_passkey(
    state: &AppState,
    transaction: &mut PgConnection,
    user: &User,
    passkey: &Passkey,
    device_name: &str,
) -> ApiResult<()> {
    let id = Uuid::new_v4();
    sqlx::query!(
        "INSERT INTO passkeys (id, user_id, credential_id_hash, name_ciphertext, credential_ciphertext)
         VALUES ($1, $2, $3, $4, $5)",
        id,
        user.id,
        hash_credential_id(state, passkey.cred_id()),
        user.key.encrypt(NAME_ENTITY, id, device_name)?,
        user.key.encrypt(CREDENTIAL_ENTITY, id, passkey)?,
    )
    .execute(transaction)
    .await
    .map_constraint("passkeys_credential_unique", ProblemCode::InvalidPasskey)?;
    Ok(())
}

pub async fn load_passkey_summaries(state: &AppState, user: &CurrentUser) -> ApiResult<Vec<PasskeySummary>> {
    let rows = sqlx::query!(
        "SELECT id, name_ciphertext, created_at, last_used_at FROM passkeys WHERE user_id = $1 ORDER BY created_at",
        user.id,
    )
    .fetch_all(&state.pool)
    .await?;
    rows.into_iter()
        .map(|row| {
            Ok(PasskeySummary {
                id: row.id,
                device_name: user.key.decrypt(NAME_ENTITY, row.id, &row.name_ciphertext)?,
                created_at: Timestamp(row.created_at),
                last_used_at: row.last_used_at.map(Timestamp),
            })
        })
        .collect()
}

/// Lists the account's passkeys, the oldest first.
#[utoipa::path(get, path = "/account/passkeys", operation_id = "listPasskeys",
    responses((status = 200, body = Vec<PasskeySummary>)))]
pub async fn list_passkeys(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<Vec<PasskeySummary>>> {
    Ok(Json(load_passkey_summaries(&state, &user).await?))
}

/// Returns the options for creating another passkey.
///
/// Reauthentication comes first, so that a wrong password leaves no unusable passkey on the phone.
#[utoipa::path(post, path = "/account/passkeys/options", operation_id = "startPasskeyRegistration",
    responses((status = 200, body = PasskeyCeremony)))]
pub async fn start_passkey_registration(
    State(state): State<AppState>,
    current_user: CurrentUser,
    _: ClientRateLimit,
    Json(request): Json<ReauthenticatedRequest>,
) -> ApiResult<Json<PasskeyCeremony>> {
    let user = request.reauthentication.verify(&state, &current_user).await?;
    let existing_passkeys = sqlx::query!("SELECT id, credential_ciphertext FROM passkeys WHERE user_id = $1", user.id)
        .fetch_all(&state.pool)
        .await?
        .into_iter()
        .map(|row| user.key.decrypt(CREDENTIAL_ENTITY, row.id, &row.credential_ciphertext))
        .collect::<anyhow::Result<Vec<Passkey>>>()?;
    Ok(Json(start_registration(&state, user.id, &user.email, &existing_passkeys).await?))
}

/// Stores the passkey that was created with the options of `startPasskeyRegistration`.
#[utoipa::path(post, path = "/account/passkeys", operation_id = "addPasskey", responses((status = 204)))]
pub async fn add_passkey(
    State(state): State<AppState>,
    current_user: CurrentUser,
    _: ClientRateLimit,
    Json(request): Json<NewPasskey>,
) -> ApiResult<StatusCode> {
    check_device_name(&request.device_name)?;
    let passkey = finish_registration(&state, current_user.id, &request.passkey).await?;
    let user = load_user(&state, current_user.id).await?;

    let mut transaction = begin_credential_change(&state, &current_user).await?;
    insert_passkey(&state, &mut transaction, &user, &passkey, &request.device_name).await?;
    let change = CredentialChange::PasskeyAdded;
    complete_credential_change(&state, &mut transaction, &user, Some(current_user.session_id), change).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes a passkey, unless it is the account's only way to sign in.
#[utoipa::path(post, path = "/account/passkeys/{id}/remove", operation_id = "removePasskey", responses((status = 204)))]
pub async fn remove_passkey(
    State(state): State<AppState>,
    current_user: CurrentUser,
    _: ClientRateLimit,
    Path(id): Path<Uuid>,
    Json(request): Json<ReauthenticatedRequest>,
) -> ApiResult<StatusCode> {
    let user = request.reauthentication.verify(&state, &current_user).await?;

    let mut transaction = begin_credential_change(&state, &current_user).await?;
    // The transaction holds the user's lock, so two concurrent removals cannot each count the other's passkey.
    let has_other_passkey = sqlx::query_scalar!(
        r#"DELETE FROM passkeys WHERE user_id = $1 AND id = $2
           RETURNING EXISTS (SELECT FROM passkeys WHERE user_id = $1 AND id <> $2) AS "has_other_passkey!""#,
        user.id,
        id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ProblemCode::NotFound)?;
    if !has_other_passkey && user.password_hash.is_none() {
        return Err(ProblemCode::LastCredential.into());
    }
    let change = CredentialChange::PasskeyRemoved;
    complete_credential_change(&state, &mut transaction, &user, Some(current_user.session_id), change).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
