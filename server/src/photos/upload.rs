use axum::body::Body;
use axum::extract::State;
use axum::http::StatusCode;
use futures_util::StreamExt;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::deletion::{discard_upload, schedule_object_deletion};
use super::{FILE_ENTITY, JpegFile};
use crate::accounts::{ConsentingUser, CurrentUser, lock_user};
use crate::error::{ApiError, ApiResult, ProblemCode};
use crate::http::{Json, Path};
use crate::rate_limit::PHOTO_UPLOADS;
use crate::state::AppState;
use crate::sync::set_remote_key;
use crate::validation::check_field;

const MAX_PHOTO_BYTES: i64 = 10 * 1024 * 1024;
const QUOTA_BYTES: i64 = 1024 * 1024 * 1024;
const JPEG_SIGNATURE: [u8; 3] = [0xFF, 0xD8, 0xFF];

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UploadRequest {
    /// The ID of a photo record that has been pushed.
    photo_id: Uuid,
    size_bytes: i64,
}

/// The file goes to `PUT /photos/{key}` within an hour.
#[derive(Serialize, ToSchema)]
pub struct UploadTarget {
    key: Uuid,
}

/// Reserves a new key for a photo's file: at most 10 MiB per file and 1 GiB per account.
#[utoipa::path(post, path = "/photos", operation_id = "createUploadTarget",
    responses((status = 200, body = UploadTarget)))]
pub async fn create_upload_target(
    State(state): State<AppState>,
    ConsentingUser(user): ConsentingUser,
    Json(request): Json<UploadRequest>,
) -> ApiResult<Json<UploadTarget>> {
    check_field("sizeBytes", request.size_bytes > 0, "must be positive")?;
    if request.size_bytes > MAX_PHOTO_BYTES {
        return Err(ProblemCode::PhotoTooLarge.into());
    }
    PHOTO_UPLOADS.consume(&state, user.id).await?;

    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    if sum_other_photo_bytes(&mut transaction, user.id, request.photo_id).await? + request.size_bytes > QUOTA_BYTES {
        return Err(ProblemCode::PhotoQuotaExceeded.into());
    }
    let key = sqlx::query_scalar!(
        "INSERT INTO photo_objects (key, user_id, photo_id, size_bytes, status)
         SELECT gen_random_uuid(), user_id, id, $3, 'pending'
         FROM photos WHERE user_id = $1 AND id = $2 AND deleted_at IS NULL
         RETURNING key",
        user.id,
        request.photo_id,
        request.size_bytes,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ProblemCode::NotFound)?;
    transaction.commit().await?;
    Ok(Json(UploadTarget { key }))
}

/// Stores the file and sets the photo's `remoteKey`. Repeating a completed upload changes nothing.
#[utoipa::path(put, path = "/photos/{key}", operation_id = "uploadPhoto",
    request_body(content = JpegFile, content_type = "image/jpeg"), responses((status = 204)))]
pub async fn upload_photo(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(key): Path<Uuid>,
    body: Body,
) -> ApiResult<StatusCode> {
    let target = sqlx::query!(
        r#"SELECT photo_id, size_bytes, status = 'stored' AS "is_stored!"
           FROM photo_objects WHERE key = $1 AND user_id = $2 AND status <> 'deleting'"#,
        key,
        user.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or(ProblemCode::NotFound)?;
    if target.is_stored {
        return Ok(StatusCode::NO_CONTENT);
    }

    let permit = state.config.limits.photo_transfers.acquire().await?;
    let ciphertext = user.key.encrypt_bytes(FILE_ENTITY, key, &read_jpeg(body, target.size_bytes as usize).await?.0)?;
    state.services.object_store.put(key, ciphertext).await.map_err(ApiError::Unavailable)?;
    drop(permit);

    let result = complete_upload(&state, &user, target.photo_id, key).await;
    // The photo, the target or the account was deleted during the transfer.
    if matches!(result, Err(ApiError::Refused(_))) {
        discard_upload(&state, target.photo_id, key).await?;
    }
    result.map(|()| StatusCode::NO_CONTENT)
}

/// Counts each photo once, because a completed upload replaces the photo's previous file.
async fn sum_other_photo_bytes(transaction: &mut PgConnection, user_id: Uuid, photo_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT coalesce(sum(size_bytes), 0)::bigint AS "total!"
           FROM (
               SELECT max(size_bytes) AS size_bytes FROM photo_objects
               WHERE user_id = $1 AND photo_id <> $2 AND status <> 'deleting' GROUP BY photo_id
           ) AS photo_sizes"#,
        user_id,
        photo_id,
    )
    .fetch_one(transaction)
    .await
}

/// Fails at the first chunk that shows the body to be too long or no JPEG.
async fn read_jpeg(body: Body, expected_size: usize) -> ApiResult<JpegFile> {
    let mut chunks = body.into_data_stream();
    let mut bytes = Vec::with_capacity(expected_size);
    while let Some(Ok(chunk)) = chunks.next().await {
        if bytes.len() + chunk.len() > expected_size {
            return Err(ProblemCode::PhotoTooLarge.into());
        }
        bytes.extend_from_slice(&chunk);
        if bytes.iter().zip(JPEG_SIGNATURE).any(|(actual, expected)| *actual != expected) {
            return Err(ProblemCode::PhotoNotJpeg.into());
        }
    }
    if bytes.len() < expected_size {
        return Err(ApiError::Malformed(format!("sizeBytes is {expected_size}, but the body has {}", bytes.len())));
    }
    Ok(JpegFile(bytes))
}

async fn complete_upload(state: &AppState, user: &CurrentUser, photo_id: Uuid, key: Uuid) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, user.id).await?;
    let remote_key = sqlx::query_scalar!(
        "SELECT remote_key FROM photos WHERE user_id = $1 AND id = $2 AND deleted_at IS NULL",
        user.id,
        photo_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ProblemCode::NotFound)?;
    if remote_key == Some(key) {
        return Ok(());
    }

    schedule_object_deletion(&mut transaction, user.id, Some(&[photo_id])).await?;
    sqlx::query!("UPDATE photo_objects SET status = 'stored' WHERE key = $1 AND status = 'pending' RETURNING key", key)
        .fetch_optional(&mut *transaction)
        .await?
        .ok_or(ProblemCode::NotFound)?;
    set_remote_key(&mut transaction, user, photo_id, Some(key)).await?;
    Ok(transaction.commit().await?)
}
