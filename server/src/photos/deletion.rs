//! An object's row stays in `photo_objects` until the store confirms its deletion, so no outage leaves a file behind.

use axum::extract::State;
use axum::http::StatusCode;
use futures_util::{StreamExt, TryStreamExt, stream};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::accounts::{CurrentUser, lock_user};
use crate::error::{ApiError, ApiResult, ProblemCode};
use crate::http::Path;
use crate::jobs::{Job, enqueue_job};
use crate::state::AppState;
use crate::sync::set_remote_key;

const MAX_CONCURRENT_DELETIONS: usize = 4;

/// Deletes a photo's file and clears its `remoteKey`.
///
/// Both 204 and `not_found` mean that the server does not hold the file. After `service_unavailable`
/// the file can no longer be downloaded, but its deletion is not confirmed yet.
#[utoipa::path(delete, path = "/photos/{key}", operation_id = "deletePhoto", responses((status = 204)))]
pub async fn delete_photo(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(key): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    let object = sqlx::query!(
        r#"SELECT photo_id, status = 'stored' AS "is_stored!" FROM photo_objects WHERE key = $1 AND user_id = $2"#,
        key,
        user.id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ProblemCode::NotFound)?;
    if object.is_stored {
        schedule_object_deletion(&mut transaction, user.id, Some(&[object.photo_id])).await?;
        set_remote_key(&mut transaction, &user, object.photo_id, None).await?;
    } else {
        // Keeps an upload that is in flight from completing.
        sqlx::query!("UPDATE photo_objects SET status = 'deleting' WHERE key = $1", key)
            .execute(&mut *transaction)
            .await?;
    }
    transaction.commit().await?;

    delete_objects(&state, &[key]).await.map_err(ApiError::Unavailable)?;
    Ok(StatusCode::NO_CONTENT)
}

/// Enqueues the deletion of the stored files of `photo_ids`, or of all the user's photos, and returns their keys.
pub async fn schedule_object_deletion(
    transaction: &mut PgConnection,
    user_id: Uuid,
    photo_ids: Option<&[Uuid]>,
) -> ApiResult<Vec<Uuid>> {
    let keys = sqlx::query_scalar!(
        "UPDATE photo_objects SET status = 'deleting'
         WHERE user_id = $1 AND status = 'stored' AND ($2::uuid[] IS NULL OR photo_id = ANY($2))
         RETURNING key",
        user_id,
        photo_ids,
    )
    .fetch_all(&mut *transaction)
    .await?;
    if !keys.is_empty() {
        enqueue_job(transaction, &Job::DeleteObjects { keys: keys.clone() }).await?;
    }
    Ok(keys)
}

/// Enqueues the deletion of a file that was stored but could not be attached to its photo. Its row may be gone.
pub async fn discard_upload(state: &AppState, photo_id: Uuid, key: Uuid) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "INSERT INTO photo_objects (key, photo_id, size_bytes, status) VALUES ($1, $2, 0, 'deleting')
         ON CONFLICT (key) DO UPDATE SET status = 'deleting'",
        key,
        photo_id,
    )
    .execute(&mut *transaction)
    .await?;
    enqueue_job(&mut transaction, &Job::DeleteObjects { keys: vec![key] }).await?;
    Ok(transaction.commit().await?)
}

/// Deletes objects whose status is `deleting` from the store, and then their rows.
pub async fn delete_objects(state: &AppState, keys: &[Uuid]) -> anyhow::Result<()> {
    stream::iter(keys.iter().copied())
        .map(Ok)
        .try_for_each_concurrent(MAX_CONCURRENT_DELETIONS, |key| async move {
            state.services.object_store.delete(key).await?;
            sqlx::query!("DELETE FROM photo_objects WHERE key = $1", key).execute(&state.pool).await?;
            Ok(())
        })
        .await
}

/// Deletes uploads that never completed, and objects whose deletion job ran out of retries.
pub async fn sweep_objects(state: &AppState) -> anyhow::Result<()> {
    let keys = sqlx::query_scalar!(
        "UPDATE photo_objects SET status = 'deleting'
         WHERE status = 'deleting' OR (status = 'pending' AND created_at < now() - interval '1 hour')
         RETURNING key",
    )
    .fetch_all(&state.pool)
    .await?;
    delete_objects(state, &keys).await
}
