//! The extractors that authenticate a request.

use axum::extract::FromRequestParts;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::AccessClaims;
use crate::encryption::DataKey;
use crate::error::{ApiError, ApiResult, ProblemCode};
use crate::state::AppState;

/// The bearer of a valid access token whose auth session is not revoked.
pub struct CurrentUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub key: DataKey,
    /// Read together with the auth session, so that a pull without changes costs one statement.
    pub last_synced_at: DateTime<Utc>,
    pub sync_epoch: Uuid,
    has_consented: bool,
}

/// A `CurrentUser` who has consented to the processing of health data.
pub struct ConsentingUser(pub CurrentUser);

/// Reports a deleted account before an expired token, so that a phone that was offline for long still learns of it.
pub async fn authenticate(state: &AppState, claims: &AccessClaims) -> ApiResult<CurrentUser> {
    let row = sqlx::query!(
        r#"SELECT master_key_id, wrapped_key, last_synced_at, consented_at IS NOT NULL AS "has_consented!",
                  EXISTS (SELECT FROM auth_sessions WHERE id = $2 AND user_id = $1) AS "has_session!",
                  (SELECT sync_epoch FROM server_state) AS "sync_epoch!"
           FROM users WHERE id = $1"#,
        claims.user_id,
        claims.session_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ProblemCode::AccountDeleted)?;
    if claims.is_expired() || !row.has_session {
        return Err(ProblemCode::InvalidAccessToken.into());
    }

    Ok(CurrentUser {
        id: claims.user_id,
        session_id: claims.session_id,
        key: state.config.key_ring.unwrap_key(claims.user_id, &row.master_key_id, &row.wrapped_key)?,
        last_synced_at: row.last_synced_at,
        sync_epoch: row.sync_epoch,
        has_consented: row.has_consented,
    })
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let header = parts.headers.get(AUTHORIZATION).and_then(|value| value.to_str().ok());
        let token = header.and_then(|value| value.strip_prefix("Bearer ")).ok_or(ProblemCode::InvalidAccessToken)?;
        authenticate(state, &state.config.token_keys.verify_signature(token)?).await
    }
}

impl FromRequestParts<AppState> for ConsentingUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let user = CurrentUser::from_request_parts(parts, state).await?;
        if user.has_consented { Ok(Self(user)) } else { Err(ProblemCode::ConsentRequired.into()) }
    }
}
