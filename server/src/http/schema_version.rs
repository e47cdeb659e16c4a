use axum::extract::Request;

use crate::error::{ApiError, ApiResult, ProblemCode};

/// Raise this when older apps can no longer sync without losing data.
const MIN_SCHEMA_VERSION: u32 = 1;

/// Requests without the header pass: probes and the platforms' association checks do not send it.
pub async fn check_schema_version(request: Request) -> ApiResult<Request> {
    if let Some(value) = request.headers().get("x-schema-version") {
        let version = value.to_str().ok().and_then(|text| text.parse::<u32>().ok());
        let version = version.ok_or_else(|| ApiError::Malformed("X-Schema-Version must be an integer".to_owned()))?;
        if version < MIN_SCHEMA_VERSION {
            return Err(ProblemCode::UpgradeRequired.into());
        }
    }
    Ok(request)
}
