//! Rotating refresh tokens.

use axum::extract::State;
use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::sessions::delete_session;
use crate::error::{ApiResult, ProblemCode};
use crate::http::Json;
use crate::state::AppState;

const REFRESH_TOKEN_LIFETIME_DAYS: i32 = 90;

#[derive(Deserialize, Serialize)]
struct RefreshToken(String);

/// The only form of a refresh token that the server stores.
pub struct RefreshTokenHash(Vec<u8>);

impl RefreshToken {
    fn generate() -> Self {
        Self(BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>()))
    }

    fn hash(&self) -> RefreshTokenHash {
        RefreshTokenHash(Sha256::digest(&self.0).to_vec())
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Tokens {
    /// Valid for 15 minutes.
    access_token: String,
    /// Valid for 90 days, or until its successor is first used.
    #[schema(value_type = String)]
    refresh_token: RefreshToken,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefreshRequest {
    #[schema(value_type = String)]
    refresh_token: RefreshToken,
}

pub async fn issue_tokens(
    state: &AppState,
    transaction: &mut PgConnection,
    user_id: Uuid,
    session_id: Uuid,
    predecessor: Option<RefreshTokenHash>,
) -> ApiResult<Tokens> {
    let refresh_token = RefreshToken::generate();
    sqlx::query!(
        "INSERT INTO refresh_tokens (token_hash, session_id, predecessor_hash, expires_at)
         VALUES ($1, $2, $3, now() + make_interval(days => $4))",
        refresh_token.hash().0,
        session_id,
        predecessor.map(|hash| hash.0),
        REFRESH_TOKEN_LIFETIME_DAYS,
    )
    .execute(transaction)
    .await?;
    Ok(Tokens { access_token: state.config.token_keys.issue_token(user_id, session_id)?, refresh_token })
}

/// Exchanges a refresh token for new tokens.
///
/// The request can be repeated after a lost response. Once a successor has been used, presenting any
/// older token of the auth session revokes it.
#[utoipa::path(post, path = "/auth/refresh", operation_id = "refreshTokens", security(()),
    responses((status = 200, body = Tokens)))]
pub async fn refresh_tokens(
    State(state): State<AppState>,
    Json(request): Json<RefreshRequest>,
) -> ApiResult<Json<Tokens>> {
    let token_hash = request.refresh_token.hash();
    let mut transaction = state.pool.begin().await?;
    let token = sqlx::query!(
        "SELECT session_id, user_id, predecessor_hash, last_used_token_hash
         FROM refresh_tokens JOIN auth_sessions ON auth_sessions.id = session_id
         WHERE token_hash = $1 AND expires_at > now()
         FOR UPDATE OF auth_sessions",
        token_hash.0,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ProblemCode::InvalidRefreshToken)?;

    let is_successor = token.predecessor_hash == token.last_used_token_hash;
    let is_retry = token.last_used_token_hash.as_ref() == Some(&token_hash.0);
    if !is_successor && !is_retry {
        tracing::warn!(session_id = %token.session_id, "revoking an auth session after refresh token reuse");
        delete_session(&mut transaction, token.user_id, token.session_id).await?;
        transaction.commit().await?;
        return Err(ProblemCode::InvalidRefreshToken.into());
    }

    sqlx::query!(
        "UPDATE auth_sessions SET last_used_token_hash = $2, last_used_at = now() WHERE id = $1",
        token.session_id,
        token_hash.0,
    )
    .execute(&mut *transaction)
    .await?;
    let tokens = issue_tokens(&state, &mut transaction, token.user_id, token.session_id, Some(token_hash)).await?;
    transaction.commit().await?;
    Ok(Json(tokens))
}
