use axum::extract::State;
use axum::http::header::CONTENT_TYPE;
use axum::response::{IntoResponse, Response};
use uuid::Uuid;

use super::{FILE_ENTITY, JpegFile};
use crate::accounts::CurrentUser;
use crate::error::{ApiError, ApiResult, ProblemCode};
use crate::http::Path;
use crate::state::AppState;

impl IntoResponse for JpegFile {
    fn into_response(self) -> Response {
        ([(CONTENT_TYPE, "image/jpeg")], self.0).into_response()
    }
}

/// Returns a photo's file. Another user's key answers like a missing one.
#[utoipa::path(get, path = "/photos/{key}", operation_id = "downloadPhoto",
    responses((status = 200, body = JpegFile, content_type = "image/jpeg")))]
pub async fn download_photo(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(key): Path<Uuid>,
) -> ApiResult<JpegFile> {
    sqlx::query!("SELECT key FROM photo_objects WHERE key = $1 AND user_id = $2 AND status = 'stored'", key, user.id)
        .fetch_optional(&state.pool)
        .await?
        .ok_or(ProblemCode::NotFound)?;

    let _permit = state.config.limits.photo_transfers.acquire().await?;
    let ciphertext = state.services.object_store.get(key).await.map_err(ApiError::Unavailable)?;
    Ok(JpegFile(user.key.decrypt_bytes(FILE_ENTITY, key, &ciphertext.ok_or(ProblemCode::NotFound)?)?))
}
