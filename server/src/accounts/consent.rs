use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;

use super::CurrentUser;
use crate::error::ApiResult;
use crate::http::Json;
use crate::state::AppState;
use crate::validation::{check_field, check_required_text};

const MAX_CONSENT_VERSION_LENGTH: usize = 32;

#[derive(Deserialize, ToSchema)]
pub struct ConsentRequest {
    /// Identifies the text that the user saw, such as `2027-01`.
    version: String,
}

/// Records the consent to the processing of health data. Repeating it with the same version keeps its time.
#[utoipa::path(put, path = "/account/consent", operation_id = "recordConsent", responses((status = 204)))]
pub async fn record_consent(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<ConsentRequest>,
) -> ApiResult<StatusCode> {
    check_required_text("version", &request.version, MAX_CONSENT_VERSION_LENGTH)?;
    check_field("version", request.version.bytes().all(|byte| byte.is_ascii_graphic()), "must be printable ASCII")?;
    sqlx::query!(
        "UPDATE users SET consent_version = $2, consented_at = now()
         WHERE id = $1 AND consent_version IS DISTINCT FROM $2",
        user.id,
        request.version,
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
