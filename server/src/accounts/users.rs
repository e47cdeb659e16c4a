//! The `users` table.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::encryption::DataKey;
use crate::error::{ApiResult, ConstraintResultExt, ProblemCode};
use crate::mail::{EmailAddress, Language};
use crate::state::AppState;

const EMAIL_ENTITY: &str = "email";

pub struct User {
    pub id: Uuid,
    pub key: DataKey,
    pub email: EmailAddress,
    pub password_hash: Option<String>,
    pub language: Language,
    /// The version of the consent text and the time of consent.
    pub consent: Option<(String, DateTime<Utc>)>,
    pub is_onboarded: bool,
    pub created_at: DateTime<Utc>,
}

pub struct LockedUser {
    pub diary_row_count: i32,
}

pub async fn find_user(state: &AppState, user_id: Uuid) -> ApiResult<Option<User>> {
    let row = sqlx::query!(
        r#"SELECT email_ciphertext, password_hash, language AS "language: Language", master_key_id, wrapped_key,
                  consent_version, consented_at, created_at,
                  EXISTS (SELECT FROM profiles WHERE user_id = $1) AS "has_profile!"
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(row) = row else { return Ok(None) };

    let key = state.config.key_ring.unwrap_key(user_id, &row.master_key_id, &row.wrapped_key)?;
    Ok(Some(User {
        id: user_id,
        email: key.decrypt(EMAIL_ENTITY, user_id, &row.email_ciphertext)?,
        key,
        password_hash: row.password_hash,
        language: row.language,
        consent: row.consent_version.zip(row.consented_at),
        is_onboarded: row.has_profile,
        created_at: row.created_at,
    }))
}

pub async fn load_user(state: &AppState, user_id: Uuid) -> ApiResult<User> {
    Ok(find_user(state, user_id).await?.ok_or(ProblemCode::AccountDeleted)?)
}

pub async fn find_user_id_by_email(state: &AppState, email: &EmailAddress) -> ApiResult<Option<Uuid>> {
    let query = sqlx::query_scalar!("SELECT id FROM users WHERE email_hash = $1", hash_email(state, email));
    Ok(query.fetch_optional(&state.pool).await?)
}

/// Fails with `code_expired` if another account took the address after the code was sent.
pub async fn insert_user(state: &AppState, transaction: &mut PgConnection, user: &User) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO users (id, email_hash, email_ciphertext, password_hash, language, master_key_id, wrapped_key)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        user.id,
        hash_email(state, &user.email),
        user.key.encrypt(EMAIL_ENTITY, user.id, &user.email)?,
        user.password_hash,
        user.language as Language,
        state.config.key_ring.current_id(),
        state.config.key_ring.wrap_key(&user.key)?,
    )
    .execute(transaction)
    .await
    .map_constraint("users_email_unique", ProblemCode::CodeExpired)?;
    Ok(())
}

/// Fails with `code_expired` if another account took the address after the code was sent.
pub async fn update_email(
    state: &AppState,
    transaction: &mut PgConnection,
    user: &User,
    email: &EmailAddress,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users SET email_hash = $2, email_ciphertext = $3 WHERE id = $1",
        user.id,
        hash_email(state, email),
        user.key.encrypt(EMAIL_ENTITY, user.id, email)?,
    )
    .execute(transaction)
    .await
    .map_constraint("users_email_unique", ProblemCode::CodeExpired)?;
    Ok(())
}

pub async fn update_password_hash(transaction: &mut PgConnection, user_id: Uuid, hash: &str) -> ApiResult<()> {
    sqlx::query!("UPDATE users SET password_hash = $2 WHERE id = $1", user_id, hash).execute(transaction).await?;
    Ok(())
}

/// Makes `transaction` the only writer of the user's data until it ends.
pub async fn lock_user(transaction: &mut PgConnection, user_id: Uuid) -> ApiResult<LockedUser> {
    let query =
        sqlx::query_as!(LockedUser, "SELECT diary_row_count FROM users WHERE id = $1 FOR NO KEY UPDATE", user_id);
    Ok(query.fetch_optional(transaction).await?.ok_or(ProblemCode::AccountDeleted)?)
}

pub fn hash_email(state: &AppState, email: &EmailAddress) -> Vec<u8> {
    state.server_key.hash(EMAIL_ENTITY, email.as_str())
}
