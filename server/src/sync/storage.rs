//! The `diary_records` table. Every write requires that the transaction holds `lock_user`: the lock makes
//! the order of `synced_at` equal to the order of commits, so that no pull skips a row.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::record::{DeletionReason, RecordContent, RecordKey, SyncRecord};
use crate::accounts::CurrentUser;
use crate::encryption::DataKey;
use crate::error::ApiResult;
use crate::events::{Event, publish_event};
use crate::timestamp::Timestamp;

pub struct RecordRow {
    entity: String,
    id: Uuid,
    updated_at: DateTime<Utc>,
    deleted_at: Option<DateTime<Utc>>,
    is_moved_to_device: bool,
    pub synced_at: DateTime<Utc>,
    ciphertext: Vec<u8>,
    remote_key: Option<Uuid>,
}

impl RecordRow {
    pub fn decrypt(&self, key: &DataKey) -> ApiResult<SyncRecord> {
        let mut content = key.decrypt(&self.entity, self.id, &self.ciphertext)?;
        if let RecordContent::Photo(Some(photo)) = &mut content {
            photo.remote_key = self.remote_key;
        }
        Ok(SyncRecord {
            id: self.id,
            updated_at: Timestamp(self.updated_at),
            deleted_at: self.deleted_at.map(Timestamp),
            deletion_reason: self.is_moved_to_device.then_some(DeletionReason::MovedToDevice),
            content,
        })
    }
}

/// Reads the only part of a diary that a group may see from the ciphertext of the user's profile.
pub fn decrypt_display_name(key: &DataKey, user_id: Uuid, ciphertext: &[u8]) -> anyhow::Result<String> {
    match key.decrypt("profile", user_id, ciphertext)? {
        RecordContent::Profile(Some(profile)) => Ok(profile.display_name),
        _ => anyhow::bail!("profile {user_id} has no data"),
    }
}

pub async fn load_rows_since(
    pool: &PgPool,
    user_id: Uuid,
    since: DateTime<Utc>,
    row_limit: usize,
) -> sqlx::Result<Vec<RecordRow>> {
    sqlx::query_as!(
        RecordRow,
        "SELECT entity, id, updated_at, deleted_at, is_moved_to_device, synced_at, ciphertext, remote_key
         FROM diary_records WHERE user_id = $1 AND synced_at > $2 ORDER BY synced_at LIMIT $3",
        user_id,
        since,
        row_limit as i64,
    )
    .fetch_all(pool)
    .await
}

pub async fn count_rows_since(pool: &PgPool, user_id: Uuid, since: DateTime<Utc>) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM diary_records WHERE user_id = $1 AND synced_at > $2"#,
        user_id,
        since,
    )
    .fetch_one(pool)
    .await
}

pub async fn load_records_by_id(
    transaction: &mut PgConnection,
    user: &CurrentUser,
    ids: &[Uuid],
) -> ApiResult<HashMap<RecordKey, SyncRecord>> {
    let rows = sqlx::query_as!(
        RecordRow,
        "SELECT entity, id, updated_at, deleted_at, is_moved_to_device, synced_at, ciphertext, remote_key
         FROM diary_records WHERE user_id = $1 AND id = ANY($2)",
        user.id,
        ids,
    )
    .fetch_all(transaction)
    .await?;
    rows.iter().map(|row| row.decrypt(&user.key).map(|record| (record.key(), record))).collect()
}

/// Overwrites the stored versions of `records`, which must be distinct rows, in a constant number of statements.
/// `new_row_count` of them have no stored version.
pub async fn write_records(
    transaction: &mut PgConnection,
    user: &CurrentUser,
    records: &[SyncRecord],
    new_row_count: i32,
) -> ApiResult<()> {
    let ciphertexts = records
        .iter()
        .map(|record| user.key.encrypt(record.entity(), record.id, &record.content))
        .collect::<anyhow::Result<Vec<_>>>()?;
    let last_synced_at = register_write(transaction, user, records.len(), new_row_count).await?;

    sqlx::query!(
        "INSERT INTO diary_records AS stored
             (user_id, entity, id, updated_at, deleted_at, is_moved_to_device, ciphertext, synced_at)
         SELECT $1, entity, id, updated_at, deleted_at, is_moved_to_device, ciphertext,
                $2::timestamptz - (cardinality($3) - position) * interval '1 microsecond'
         FROM unnest($3::text[], $4::uuid[], $5::timestamptz[], $6::timestamptz[], $7::boolean[], $8::bytea[])
              WITH ORDINALITY AS change (entity, id, updated_at, deleted_at, is_moved_to_device, ciphertext, position)
         ON CONFLICT (user_id, id, entity) DO UPDATE SET
             updated_at = excluded.updated_at,
             deleted_at = excluded.deleted_at,
             is_moved_to_device = excluded.is_moved_to_device,
             ciphertext = excluded.ciphertext,
             synced_at = excluded.synced_at,
             remote_key = CASE WHEN excluded.deleted_at IS NULL THEN stored.remote_key END",
        user.id,
        last_synced_at,
        &collect_column(records, |record| record.entity().to_owned()),
        &collect_column(records, |record| record.id),
        &collect_column(records, |record| record.updated_at.0),
        &collect_column(records, |record| record.deleted_at.map(|time| time.0)) as &[Option<DateTime<Utc>>],
        &collect_column(records, |record| record.deletion_reason.is_some()),
        &ciphertexts,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Keeps `updated_at`, so that an upload never wins against an edit of the caption.
pub async fn set_remote_key(
    transaction: &mut PgConnection,
    user: &CurrentUser,
    photo_id: Uuid,
    remote_key: Option<Uuid>,
) -> ApiResult<()> {
    let synced_at = register_write(transaction, user, 1, 0).await?;
    sqlx::query!(
        "UPDATE photos SET remote_key = $3, synced_at = $4 WHERE user_id = $1 AND id = $2",
        user.id,
        photo_id,
        remote_key,
        synced_at,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Records a write on the user's row and notifies the user's other phones.
///
/// Reserves `row_count` consecutive microseconds after the user's previous `synced_at` and returns the last one.
async fn register_write(
    transaction: &mut PgConnection,
    user: &CurrentUser,
    row_count: usize,
    new_row_count: i32,
) -> ApiResult<DateTime<Utc>> {
    publish_event(transaction, vec![user.id], Event::DiaryChanged { origin_session_id: user.session_id }).await?;
    let query = sqlx::query_scalar!(
        "UPDATE users
         SET last_synced_at = greatest(last_synced_at, clock_timestamp()) + $2::bigint * interval '1 microsecond',
             diary_row_count = diary_row_count + $3
         WHERE id = $1 RETURNING last_synced_at",
        user.id,
        row_count as i64,
        new_row_count,
    );
    Ok(query.fetch_one(transaction).await?)
}

fn collect_column<T>(records: &[SyncRecord], get_value: impl Fn(&SyncRecord) -> T) -> Vec<T> {
    records.iter().map(get_value).collect()
}
