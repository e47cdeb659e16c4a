//! The account's own data: address, consent and their export.

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::CurrentUser;
use super::passkeys::{PasskeySummary, load_passkey_summaries};
use super::sessions::{AuthSession, load_sessions};
use super::users::{User, load_user};
use crate::error::ApiResult;
use crate::groups::{MembershipExport, export_membership};
use crate::http::Json;
use crate::mail::Language;
use crate::state::AppState;
use crate::timestamp::Timestamp;
use crate::validation::{check_field, check_required_text};

const MAX_CONSENT_VERSION_LENGTH: usize = 32;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    user_id: Uuid,
    email: String,
    language: Language,
    has_password: bool,
    #[schema(required)]
    consent: Option<Consent>,
    created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Consent {
    version: String,
    consented_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
pub struct ConsentRequest {
    /// Identifies the text that the user saw, such as `2027-01`.
    version: String,
}

/// The personal data that only the server holds.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccountExport {
    account: Account,
    passkeys: Vec<PasskeySummary>,
    auth_sessions: Vec<AuthSession>,
    #[schema(required)]
    group_membership: Option<MembershipExport>,
}

impl From<User> for Account {
    fn from(user: User) -> Self {
        Self {
            user_id: user.id,
            email: user.email.to_string(),
            language: user.language,
            has_password: user.password_hash.is_some(),
            consent: user.consent.map(|(version, time)| Consent { version, consented_at: Timestamp(time) }),
            created_at: Timestamp(user.created_at),
        }
    }
}

/// Returns the signed-in account.
#[utoipa::path(get, path = "/account", operation_id = "getAccount", responses((status = 200, body = Account)))]
pub async fn get_account(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<Account>> {
    Ok(Json(load_user(&state, user.id).await?.into()))
}

/// Records the consent to the processing of health data. Repeating it with the same version keeps its time.
#[utoipa::path(put, path = "/account/consent", operation_id = "recordConsent", responses((status = 204)))]
pub async fn record_consent(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<ConsentRequest>,
) -> ApiResult<StatusCode> {
    check_required_text("version", &request.version, MAX_CONSENT_VERSION_LENGTH)?;
    check_field("version", request.version.bytes().all(|byte| byte.is_ascii_graphic()), "must be printable ASCII")?;
    sqlx::query!(
        "UPDATE users SET consent_version = $2, consented_at = now()
         WHERE id = $1 AND consent_version IS DISTINCT FROM $2",
        user.id,
        request.version,
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the server's part of the full data export.
#[utoipa::path(get, path = "/account/export", operation_id = "exportAccount",
    responses((status = 200, body = AccountExport)))]
pub async fn export_account(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<AccountExport>> {
    Ok(Json(AccountExport {
        account: load_user(&state, user.id).await?.into(),
        passkeys: load_passkey_summaries(&state, &user).await?,
        auth_sessions: load_sessions(&state, &user).await?,
        group_membership: export_membership(&state, user.id).await?,
    }))
}
