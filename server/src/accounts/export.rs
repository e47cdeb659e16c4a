use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;

use super::CurrentUser;
use super::account::Account;
use super::passkeys::{PasskeySummary, load_passkey_summaries};
use super::sessions::{AuthSession, load_sessions};
use super::users::load_user;
use crate::error::ApiResult;
use crate::groups::{MembershipExport, export_membership};
use crate::http::Json;
use crate::state::AppState;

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
