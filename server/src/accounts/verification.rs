//! Six-digit codes that prove access to an e-mail address.

use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiResult, ProblemCode};
use crate::mail::{EmailAddress, Language, Template, enqueue_mail};
use crate::rate_limit::{DAILY_CODE_MAILS, HOURLY_CODE_MAILS};
use crate::state::AppState;

const CODE_LIFETIME_MINUTES: i32 = 10;
const MAX_FAILED_ATTEMPTS: i32 = 5;

/// What a code confirms. It is stored encrypted until then.
pub trait PendingAction: Serialize + DeserializeOwned {
    const PURPOSE: &str;

    /// The existing user whom the action concerns. A change of their credentials cancels the action.
    fn user_id(&self) -> Option<Uuid>;
}

/// A code is valid only together with its ID, so it cannot confirm a request that someone else made for the address.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Verification {
    verification_id: Uuid,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CodeSubmission {
    verification_id: Uuid,
    code: String,
}

/// Mails a code for `action` to `recipient`.
///
/// If the action is impossible for this address, pass a `fallback` template to mail instead of the code. The
/// verification is stored in both cases, so only the owner of the inbox can distinguish them.
pub async fn start_verification<A: PendingAction>(
    state: &AppState,
    action: &A,
    recipient: &EmailAddress,
    language: Language,
    fallback: Option<Template<'static>>,
) -> ApiResult<Verification> {
    HOURLY_CODE_MAILS.consume(state, recipient).await?;
    DAILY_CODE_MAILS.consume(state, recipient).await?;
    let verification_id = Uuid::new_v4();
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let template = fallback.unwrap_or(Template::Code { code: &code, lifetime_minutes: CODE_LIFETIME_MINUTES });

    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "INSERT INTO verifications (id, purpose, user_id, code_hash, action_ciphertext, expires_at)
         VALUES ($1, $2, $3, $4, $5, now() + make_interval(mins => $6))",
        verification_id,
        A::PURPOSE,
        action.user_id(),
        hash_code(state, verification_id, &code),
        state.server_key.data_key.encrypt(A::PURPOSE, verification_id, action)?,
        CODE_LIFETIME_MINUTES,
    )
    .execute(&mut *transaction)
    .await?;
    enqueue_mail(state, &mut transaction, &template.render(recipient, language)).await?;
    transaction.commit().await?;
    Ok(Verification { verification_id })
}

impl CodeSubmission {
    /// Returns the action if the code is correct, and counts a failed attempt otherwise.
    pub async fn verify<A: PendingAction>(&self, state: &AppState) -> ApiResult<A> {
        // One statement compares and counts, so parallel guesses cannot exceed the limit.
        let row = sqlx::query!(
            r#"UPDATE verifications SET failed_attempt_count = failed_attempt_count + (code_hash <> $3)::integer
               WHERE id = $1 AND purpose = $2 AND failed_attempt_count < $4 AND expires_at > now()
               RETURNING code_hash = $3 AS "is_correct!", action_ciphertext"#,
            self.verification_id,
            A::PURPOSE,
            hash_code(state, self.verification_id, self.code.trim()),
            MAX_FAILED_ATTEMPTS,
        )
        .fetch_optional(&state.pool)
        .await?
        .ok_or(ProblemCode::CodeExpired)?;
        if !row.is_correct {
            return Err(ProblemCode::InvalidCode.into());
        }
        Ok(state.server_key.data_key.decrypt(A::PURPOSE, self.verification_id, &row.action_ciphertext)?)
    }

    /// Invalidates a verified code, in the transaction that performs its action.
    pub async fn consume(&self, transaction: &mut PgConnection) -> ApiResult<()> {
        let query = sqlx::query!("DELETE FROM verifications WHERE id = $1 RETURNING id", self.verification_id);
        query.fetch_optional(transaction).await?.ok_or(ProblemCode::CodeExpired)?;
        Ok(())
    }
}

fn hash_code(state: &AppState, verification_id: Uuid, code: &str) -> Vec<u8> {
    state.server_key.hash("code", format!("{verification_id}:{code}"))
}
