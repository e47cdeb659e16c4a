use crate::photos;
use crate::state::AppState;

/// Purges expired rows and sweeps the object store. Several replicas may run it at once.
pub async fn run_maintenance(state: &AppState) -> anyhow::Result<()> {
    let statements = [
        sqlx::query!("DELETE FROM verifications WHERE expires_at < now()"),
        sqlx::query!("DELETE FROM passkey_ceremonies WHERE expires_at < now()"),
        sqlx::query!("DELETE FROM rate_limits WHERE expires_at < now()"),
        sqlx::query!("DELETE FROM refresh_tokens WHERE expires_at < now()"),
        sqlx::query!("DELETE FROM auth_sessions WHERE NOT EXISTS (SELECT FROM refresh_tokens WHERE session_id = id)"),
        sqlx::query!("DELETE FROM outgoing_mails WHERE created_at < now() - interval '1 day'"),
        // Unchecked at compile time, because apalis creates its schema outside our migrations.
        sqlx::query("DELETE FROM apalis.jobs WHERE status = 'Done' OR done_at < now() - interval '1 day'"),
        sqlx::query(
            "DELETE FROM apalis.workers
             WHERE last_seen < now() - interval '1 day'
               AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)",
        ),
    ];
    for statement in statements {
        statement.execute(&state.pool).await?;
    }
    photos::sweep_objects(state).await
}
