use std::num::NonZero;
use std::ops::RangeInclusive;

use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher as _, PasswordVerifier};
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;
use utoipa::ToSchema;

use crate::error::ApiResult;
use crate::http::ConcurrencyLimit;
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

    fn as_bytes(&self) -> &[u8] {
        self.0.expose_secret().as_bytes()
    }
}

/// Argon2id on at most half of the cores, so that a flood of sign-ins cannot starve sync.
pub struct PasswordHasher(ConcurrencyLimit);

impl PasswordHasher {
    pub fn new() -> Self {
        let core_count = std::thread::available_parallelism().map_or(1, NonZero::get);
        Self(ConcurrencyLimit::new(core_count.div_ceil(2)))
    }

    pub(super) async fn hash(&self, password: Password) -> ApiResult<String> {
        self.run_blocking(move || Ok(Argon2::default().hash_password(password.as_bytes())?.to_string())).await
    }

    /// Takes equally long without a `stored_hash`, so that timing does not reveal whether an account exists.
    pub(super) async fn verify(&self, password: Password, stored_hash: Option<String>) -> ApiResult<bool> {
        self.run_blocking(move || match stored_hash {
            Some(hash) => {
                Ok(Argon2::default().verify_password(password.as_bytes(), &PasswordHash::new(&hash)?).is_ok())
            }
            None => Ok(Argon2::default().hash_password(password.as_bytes()).map(|_| false)?),
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        operation: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = self.0.acquire().await?;
        let task = tokio::task::spawn_blocking(move || {
            // The thread holds the permit because it keeps running when the client disconnects.
            let _permit = permit;
            operation()
        });
        Ok(task.await.map_err(anyhow::Error::from)??)
    }
}
