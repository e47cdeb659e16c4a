use std::str::FromStr;

use anyhow::ensure;
use chrono::{TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::{ApiResult, ProblemCode};

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const MIN_SECRET_BYTES: usize = 32;

#[derive(Deserialize, Serialize)]
pub struct AccessClaims {
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    #[serde(rename = "exp")]
    expires_at_seconds: i64,
}

impl AccessClaims {
    pub fn is_expired(&self) -> bool {
        self.expires_at_seconds <= Utc::now().timestamp()
    }
}

/// Signs and verifies access tokens (JWT, HS256). Parsed from the secret.
pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub(super) fn issue_token(&self, user_id: Uuid, session_id: Uuid) -> anyhow::Result<String> {
        let expires_at_seconds = (Utc::now() + ACCESS_TOKEN_LIFETIME).timestamp();
        let claims = AccessClaims { user_id, session_id, expires_at_seconds };
        Ok(jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)?)
    }

    /// Accepts an expired token; `authenticate` checks the expiry.
    pub(crate) fn verify_signature(&self, token: &str) -> ApiResult<AccessClaims> {
        let decoded = jsonwebtoken::decode(token, &self.decoding_key, &self.validation);
        Ok(decoded.map_err(|_| ProblemCode::InvalidAccessToken)?.claims)
    }
}

impl FromStr for TokenKeys {
    type Err = anyhow::Error;

    fn from_str(secret: &str) -> anyhow::Result<Self> {
        ensure!(secret.len() >= MIN_SECRET_BYTES, "must be at least {MIN_SECRET_BYTES} bytes, got {}", secret.len());
        let mut validation = Validation::new(Algorithm::HS256);
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }
}
