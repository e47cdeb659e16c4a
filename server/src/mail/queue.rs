use sqlx::PgConnection;
use uuid::Uuid;

use super::Mail;
use crate::error::ApiResult;
use crate::jobs::{Job, enqueue_job};
use crate::state::AppState;

const MAIL_ENTITY: &str = "outgoing_mail";

/// Stores `mail` encrypted, to be sent once the transaction commits.
pub async fn enqueue_mail(state: &AppState, transaction: &mut PgConnection, mail: &Mail) -> ApiResult<()> {
    let mail_id = Uuid::new_v4();
    let ciphertext = state.server_key.data_key.encrypt(MAIL_ENTITY, mail_id, mail)?;
    sqlx::query!("INSERT INTO outgoing_mails (id, ciphertext) VALUES ($1, $2)", mail_id, ciphertext)
        .execute(&mut *transaction)
        .await?;
    Ok(enqueue_job(transaction, &Job::SendMail { mail_id }).await?)
}

pub async fn send_queued_mail(state: &AppState, mail_id: Uuid) -> anyhow::Result<()> {
    let ciphertext = sqlx::query_scalar!("SELECT ciphertext FROM outgoing_mails WHERE id = $1", mail_id)
        .fetch_optional(&state.pool)
        .await?;
    // A job can run twice.
    let Some(ciphertext) = ciphertext else { return Ok(()) };

    let mail = state.server_key.data_key.decrypt(MAIL_ENTITY, mail_id, &ciphertext)?;
    state.services.mailer.send(&mail).await?;
    sqlx::query!("DELETE FROM outgoing_mails WHERE id = $1", mail_id).execute(&state.pool).await?;
    Ok(())
}
