use uuid::Uuid;

use super::server_key::SERVER_ID;
use crate::state::AppState;

const BATCH_SIZE: i64 = 1000;

/// Rewraps every data key that the current master key does not wrap yet, and returns their number.
///
/// Each batch commits on its own, so an interrupted run resumes where it stopped. The data keys do not
/// change, so no content is re-encrypted and the server can keep running.
pub async fn rotate_master_key(state: &AppState) -> anyhow::Result<usize> {
    let key_ring = &state.config.key_ring;
    let mut key_count = 0;
    loop {
        let rows = sqlx::query!(
            r#"SELECT id AS "owner_id!", master_key_id AS "master_key_id!", wrapped_key AS "wrapped_key!"
               FROM (
                   SELECT id, master_key_id, wrapped_key FROM users
                   UNION ALL SELECT id, master_key_id, wrapped_key FROM groups
                   UNION ALL SELECT $1, master_key_id, wrapped_key FROM server_state
               ) AS data_keys
               WHERE master_key_id <> $2
               LIMIT $3"#,
            SERVER_ID,
            key_ring.current_id(),
            BATCH_SIZE,
        )
        .fetch_all(&state.pool)
        .await?;
        if rows.is_empty() {
            return Ok(key_count);
        }

        let owner_ids: Vec<Uuid> = rows.iter().map(|row| row.owner_id).collect();
        let wrapped_keys = rows
            .iter()
            .map(|row| key_ring.wrap_key(&key_ring.unwrap_key(row.owner_id, &row.master_key_id, &row.wrapped_key)?))
            .collect::<anyhow::Result<Vec<_>>>()?;
        sqlx::query!(
            "WITH batch AS (
                 SELECT * FROM unnest($3::uuid[], $4::bytea[]) AS batch (owner_id, wrapped_key)
             ), updated_users AS (
                 UPDATE users SET master_key_id = $2, wrapped_key = batch.wrapped_key
                 FROM batch WHERE id = batch.owner_id
             ), updated_groups AS (
                 UPDATE groups SET master_key_id = $2, wrapped_key = batch.wrapped_key
                 FROM batch WHERE id = batch.owner_id
             )
             UPDATE server_state SET master_key_id = $2, wrapped_key = batch.wrapped_key
             FROM batch WHERE batch.owner_id = $1",
            SERVER_ID,
            key_ring.current_id(),
            &owner_ids,
            &wrapped_keys,
        )
        .execute(&state.pool)
        .await?;
        key_count += rows.len();
    }
}
