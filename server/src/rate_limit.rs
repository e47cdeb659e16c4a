//! Fixed-window rate limits, counted in PostgreSQL so that all replicas share them.

use std::fmt::Display;

use axum::extract::FromRequestParts;
use axum::http::request::Parts;

use crate::error::{ApiError, ApiResult};
use crate::http::get_client_network;
use crate::state::AppState;

const CLIENT_WINDOW_MINUTES: i32 = 10;
const MINUTES_PER_DAY: i32 = 24 * 60;

/// Per e-mail address; a successful sign-in resets it.
pub const SIGN_IN_ATTEMPTS: RateLimit = RateLimit { name: "sign_in", max_count: 10, window_minutes: 15 };
/// Per recipient. With five attempts per code, these two also bound the guessing of codes.
pub const HOURLY_CODE_MAILS: RateLimit = RateLimit { name: "hourly_code", max_count: 5, window_minutes: 60 };
pub const DAILY_CODE_MAILS: RateLimit =
    RateLimit { name: "daily_code", max_count: 10, window_minutes: MINUTES_PER_DAY };
// The remaining limits are per user.
pub const REAUTHENTICATIONS: RateLimit = RateLimit { name: "reauthentication", max_count: 10, window_minutes: 15 };
pub const INVITE_CODE_ATTEMPTS: RateLimit = RateLimit { name: "invite_code", max_count: 10, window_minutes: 60 };
pub const POSTS: RateLimit = RateLimit { name: "post", max_count: 100, window_minutes: 60 };
pub const POST_REPORTS: RateLimit = RateLimit { name: "post_report", max_count: 10, window_minutes: MINUTES_PER_DAY };
pub const PHOTO_UPLOADS: RateLimit = RateLimit { name: "photo_upload", max_count: 2000, window_minutes: 60 };

pub struct RateLimit {
    name: &'static str,
    max_count: i32,
    window_minutes: i32,
}

impl RateLimit {
    /// Counts one request of `subject` and fails once the window is exhausted.
    pub async fn consume(&self, state: &AppState, subject: impl Display) -> ApiResult<()> {
        let counter = sqlx::query!(
            r#"INSERT INTO rate_limits AS stored (key_hash, request_count, expires_at)
               VALUES ($1, 1, now() + make_interval(mins => $2))
               ON CONFLICT (key_hash) DO UPDATE SET
                   request_count = CASE WHEN stored.expires_at > now() THEN stored.request_count + 1 ELSE 1 END,
                   expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
               RETURNING request_count, ceil(extract(epoch FROM expires_at - now()))::integer AS "remaining_seconds!""#,
            self.hash_key(state, subject),
            self.window_minutes,
        )
        .fetch_one(&state.pool)
        .await?;

        if counter.request_count > self.max_count {
            return Err(ApiError::RateLimited { retry_after_seconds: counter.remaining_seconds });
        }
        Ok(())
    }

    pub async fn reset(&self, state: &AppState, subject: impl Display) -> ApiResult<()> {
        let key_hash = self.hash_key(state, subject);
        sqlx::query!("DELETE FROM rate_limits WHERE key_hash = $1", key_hash).execute(&state.pool).await?;
        Ok(())
    }

    fn hash_key(&self, state: &AppState, subject: impl Display) -> Vec<u8> {
        state.server_key.hash("rate_limit", format!("{}:{subject}", self.name))
    }
}

/// An extractor that counts the request against the limit of its client address.
pub struct ClientRateLimit;

impl FromRequestParts<AppState> for ClientRateLimit {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let max_count = state.config.client_request_limit;
        let limit = RateLimit { name: "client", max_count, window_minutes: CLIENT_WINDOW_MINUTES };
        limit.consume(state, get_client_network(parts, &state.config.trusted_proxies)?).await?;
        Ok(Self)
    }
}
