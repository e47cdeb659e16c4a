use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::CurrentUser;
use super::users::{User, load_user};
use crate::error::ApiResult;
use crate::http::Json;
use crate::mail::Language;
use crate::state::AppState;
use crate::timestamp::Timestamp;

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
