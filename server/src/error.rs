//! Every failure of a request becomes `application/problem+json` with a stable code.

use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

use crate::validation::FieldError;

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";

pub type ApiResult<T> = Result<T, ApiError>;

/// Why a request failed. The app translates these codes.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, thiserror::Error)]
#[serde(rename_all = "snake_case")]
pub enum ProblemCode {
    #[error("the request is malformed")]
    InvalidRequest,
    #[error("a field has an invalid value")]
    InvalidField,
    #[error("the resource does not exist")]
    NotFound,
    #[error("the route does not support this method")]
    MethodNotAllowed,
    #[error("the request body exceeds the limit of this route")]
    PayloadTooLarge,
    #[error("the request did not complete in time")]
    RequestTimeout,
    #[error("the app's schema version is no longer supported")]
    UpgradeRequired,
    #[error("the rate limit is exceeded")]
    RateLimited,
    #[error("the server failed unexpectedly")]
    InternalError,
    #[error("the server is overloaded or a dependency is down")]
    ServiceUnavailable,

    #[error("the access token is missing, invalid, expired or revoked")]
    InvalidAccessToken,
    #[error("the refresh token is invalid, expired or revoked")]
    InvalidRefreshToken,
    #[error("the account no longer exists")]
    AccountDeleted,
    #[error("the e-mail address or the password is incorrect")]
    InvalidCredentials,
    #[error("the current password or passkey is incorrect")]
    ReauthenticationFailed,
    #[error("the code is incorrect")]
    InvalidCode,
    #[error("the code has expired, was used, or had too many failed attempts")]
    CodeExpired,
    #[error("the passkey is unknown, or its ceremony is invalid or expired")]
    InvalidPasskey,
    #[error("the only credential of an account cannot be removed")]
    LastCredential,
    #[error("the account has not consented to the processing of health data")]
    ConsentRequired,

    #[error("the file is not a JPEG")]
    PhotoNotJpeg,
    #[error("the file exceeds the size limit for photos")]
    PhotoTooLarge,
    #[error("the account's photo quota is exhausted")]
    PhotoQuotaExceeded,

    #[error("the user is not in a group")]
    NotInGroup,
    #[error("the user is already in a group")]
    AlreadyInGroup,
    #[error("only the group's owner may do this")]
    NotGroupOwner,
    #[error("the owner can only dissolve the group")]
    OwnerCannotLeave,
    #[error("no group has this invite code")]
    InvalidInviteCode,
    #[error("Group is full")]
    GroupFull,
    #[error("a milestone requires shareWeightPercent to be true")]
    SharingDisabled,
}

impl ProblemCode {
    fn to_status(self) -> StatusCode {
        use ProblemCode::*;
        match self {
            InvalidRequest | InvalidCode | CodeExpired | InvalidPasskey => StatusCode::BAD_REQUEST,
            InvalidAccessToken | InvalidRefreshToken | AccountDeleted | InvalidCredentials => StatusCode::UNAUTHORIZED,
            ReauthenticationFailed | ConsentRequired | NotInGroup | NotGroupOwner | SharingDisabled => {
                StatusCode::FORBIDDEN
            }
            NotFound | InvalidInviteCode => StatusCode::NOT_FOUND,
            MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
            RequestTimeout => StatusCode::REQUEST_TIMEOUT,
            LastCredential | PhotoQuotaExceeded | AlreadyInGroup | OwnerCannotLeave | GroupFull => StatusCode::CONFLICT,
            PayloadTooLarge | PhotoTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
            PhotoNotJpeg => StatusCode::UNSUPPORTED_MEDIA_TYPE,
            InvalidField => StatusCode::UNPROCESSABLE_ENTITY,
            UpgradeRequired => StatusCode::UPGRADE_REQUIRED,
            RateLimited => StatusCode::TOO_MANY_REQUESTS,
            InternalError => StatusCode::INTERNAL_SERVER_ERROR,
            ServiceUnavailable => StatusCode::SERVICE_UNAVAILABLE,
        }
    }
}

/// An error response (RFC 9457).
#[derive(Serialize, ToSchema)]
pub struct Problem {
    status: u16,
    code: ProblemCode,
    /// For developers; never shown to users.
    detail: String,
    /// The request field that `invalid_field` refers to.
    #[schema(required)]
    field: Option<&'static str>,
}

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error(transparent)]
    Refused(#[from] ProblemCode),
    #[error("{0}")]
    Malformed(String),
    #[error(transparent)]
    InvalidField(#[from] FieldError),
    #[error("the rate limit is exceeded; retry in {retry_after_seconds} s")]
    RateLimited { retry_after_seconds: i32 },
    #[error("{0:#}")]
    Unavailable(anyhow::Error),
    #[error("{0:#}")]
    Internal(anyhow::Error),
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::Internal(error)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        // SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
        const TRANSIENT_CLASSES: [&str; 4] = ["08", "40", "53", "57"];
        let is_transient = match &error {
            sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut => true,
            sqlx::Error::Database(error) => {
                error.code().is_some_and(|code| TRANSIENT_CLASSES.iter().any(|class| code.starts_with(class)))
            }
            _ => false,
        };
        if is_transient { Self::Unavailable(error.into()) } else { Self::Internal(error.into()) }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (code, field) = match &self {
            Self::Refused(code) => (*code, None),
            Self::Malformed(_) => (ProblemCode::InvalidRequest, None),
            Self::InvalidField(error) => (ProblemCode::InvalidField, Some(error.field)),
            Self::RateLimited { .. } => (ProblemCode::RateLimited, None),
            Self::Unavailable(_) => (ProblemCode::ServiceUnavailable, None),
            Self::Internal(_) => (ProblemCode::InternalError, None),
        };
        let status = code.to_status();
        let detail = if status.is_server_error() {
            tracing::error!(error = %self, "request failed");
            code.to_string()
        } else {
            self.to_string()
        };

        let problem = axum::Json(Problem { status: status.as_u16(), code, detail, field });
        let mut response = (status, [(header::CONTENT_TYPE, PROBLEM_CONTENT_TYPE)], problem).into_response();
        if let Self::RateLimited { retry_after_seconds } = self {
            response.headers_mut().insert(header::RETRY_AFTER, HeaderValue::from(retry_after_seconds));
        }
        response
    }
}

pub trait ConstraintResultExt<T> {
    /// Turns a violation of the named database constraint into `code`.
    fn map_constraint(self, constraint: &str, code: ProblemCode) -> ApiResult<T>;
}

impl<T> ConstraintResultExt<T> for sqlx::Result<T> {
    fn map_constraint(self, constraint: &str, code: ProblemCode) -> ApiResult<T> {
        self.map_err(|error| match &error {
            sqlx::Error::Database(cause) if cause.constraint() == Some(constraint) => code.into(),
            _ => error.into(),
        })
    }
}
