//! What every change of the password, the address or a passkey has in common.

use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::CurrentUser;
use super::sessions::delete_other_sessions;
use super::users::{User, lock_user};
use crate::error::{ApiResult, ProblemCode};
use crate::mail::{CredentialChange, Template, enqueue_mail};
use crate::state::AppState;

/// Checks the auth session again under the user's lock. Otherwise a request that overlaps a password reset could
/// commit after it and sign the account holder out.
pub async fn begin_credential_change(state: &AppState, user: &CurrentUser) -> ApiResult<PgTransaction<'static>> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    sqlx::query!("SELECT id FROM auth_sessions WHERE id = $1", user.session_id)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or(ProblemCode::InvalidAccessToken)?;
    Ok(transaction)
}

/// Signs the other phones out, cancels pending codes and notifies `user.email`.
pub async fn complete_credential_change(
    state: &AppState,
    transaction: &mut PgConnection,
    user: &User,
    current_session_id: Option<Uuid>,
    change: CredentialChange,
) -> ApiResult<()> {
    delete_other_sessions(transaction, user.id, current_session_id).await?;
    sqlx::query!("DELETE FROM verifications WHERE user_id = $1", user.id).execute(&mut *transaction).await?;
    enqueue_mail(state, transaction, &Template::CredentialChanged(change).render(&user.email, user.language)).await
}
