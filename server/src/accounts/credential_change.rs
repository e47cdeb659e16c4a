//! What every change of the password, the address or a passkey has in common.

use sqlx::PgConnection;
use uuid::Uuid;

use super::sessions::delete_other_sessions;
use super::users::User;
use crate::error::ApiResult;
use crate::mail::{CredentialChange, Template, enqueue_mail};
use crate::state::AppState;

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
