use std::ops::RangeInclusive;

use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use utoipa::ToSchema;

use crate::error::ApiResult;
use crate::state::AppState;
use crate::validation::{FieldResult, check_field};

const PASSWORD_LENGTHS: RangeInclusive<usize> = 10..=128;

/// A new password has 10 to 128 characters.
#[derive(Deserialize, ToSchema)]
#[schema(value_type = String, format = Password)]
pub struct Password(SecretString);

impl Password {
    pub fn check_length(&self, field: &'static str) -> FieldResult {
        let is_valid = PASSWORD_LENGTHS.contains(&self.0.expose_secret().chars().count());
        let (min_length, max_length) = PASSWORD_LENGTHS.into_inner();
        check_field(field, is_valid, format_args!("must have {min_length} to {max_length} characters"))
    }

    pub async fn hash(self, state: &AppState) -> ApiResult<String> {
        run_hashing(state, move || Ok(Argon2::default().hash_password(self.as_bytes())?.to_string())).await
    }

    /// Takes equally long without a `stored_hash`, so that timing does not reveal whether an account exists.
    pub async fn verify(self, state: &AppState, stored_hash: Option<String>) -> ApiResult<bool> {
        let Some(stored_hash) = stored_hash else { return self.hash(state).await.map(|_| false) };
        run_hashing(state, move || {
            Ok(Argon2::default().verify_password(self.as_bytes(), &PasswordHash::new(&stored_hash)?).is_ok())
        })
        .await
    }

    fn as_bytes(&self) -> &[u8] {
        self.0.expose_secret().as_bytes()
    }
}

async fn run_hashing<T: Send + 'static>(
    state: &AppState,
    operation: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
) -> ApiResult<T> {
    let permit = state.config.limits.password_hashing.acquire().await?;
    let task = tokio::task::spawn_blocking(move || {
        // The thread holds the permit because it keeps running when the client disconnects.
        let _permit = permit;
        operation()
    });
    Ok(task.await.map_err(anyhow::Error::from)??)
}
