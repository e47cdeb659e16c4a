use serde::Deserialize;
use utoipa::ToSchema;

use super::CurrentUser;
use super::ceremony::{PasskeyAssertion, finish_authentication};
use super::password::Password;
use super::users::{User, load_user};
use crate::error::{ApiResult, ProblemCode};
use crate::rate_limit::REAUTHENTICATIONS;
use crate::state::AppState;

/// Proof that the account holder, and not just someone with their unlocked phone, makes the request.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "method", rename_all = "snake_case")]
pub enum Reauthentication {
    Password { password: Password },
    Passkey { passkey: Box<PasskeyAssertion> },
}

impl Reauthentication {
    pub async fn verify(self, state: &AppState, current_user: &CurrentUser) -> ApiResult<User> {
        REAUTHENTICATIONS.consume(state, current_user.id).await?;
        let user = load_user(state, current_user.id).await?;
        let is_verified = match self {
            Self::Password { password } => password.verify(state, user.password_hash.clone()).await?,
            Self::Passkey { passkey } => finish_authentication(state, &passkey).await?.id == user.id,
        };
        if is_verified { Ok(user) } else { Err(ProblemCode::ReauthenticationFailed.into()) }
    }
}
