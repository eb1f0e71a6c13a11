use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

/// Every way that a request can fail. The `Display` text is the response's `message`.
#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    /// The request cannot be parsed.
    #[error("{0}")]
    MalformedRequest(String),
    /// A field is missing, unknown or invalid. The message starts with the field's path.
    #[error("{0}")]
    InvalidRequest(String),
    /// A count or length is above its limit. The message names the limit.
    #[error("{0}")]
    LimitExceeded(String),
    #[error("the request body exceeds the limit of {max_bytes} bytes")]
    PayloadTooLarge { max_bytes: usize },
    #[error("the request body stopped arriving")]
    RequestTimeout,
    #[error("the organization code, username or password is incorrect")]
    InvalidCredentials,
    #[error("the token is missing, invalid or expired")]
    InvalidToken,
    #[error("the session has ended")]
    SessionRevoked,
    #[error("the account is disabled")]
    AccountDisabled,
    #[error("this route requires the {0} API key")]
    WrongRole(&'static str),
    #[error("too many sign-in attempts; retry in {retry_after_seconds} seconds")]
    TooManyAttempts { retry_after_seconds: i64 },
    /// Holds the name of the resource, such as `"driver"`.
    #[error("{0} not found")]
    NotFound(&'static str),
    #[error("username is already in use in this organization")]
    UsernameInUse,
    #[error("{0}")]
    IdInUse(String),
    #[error("sha256 does not match the file's content")]
    HashMismatch,
    #[error("file is not a JPEG, PNG, PDF or SVG")]
    UnsupportedFileType,
    #[error("the service is temporarily unavailable")]
    Unavailable(#[source] anyhow::Error),
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    pub error_code: &'static str,
    pub message: String,
    /// Present, and true, only for `account_disabled`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub disabled: Option<bool>,
}

impl ApiError {
    fn get_status_and_code(&self) -> (StatusCode, &'static str) {
        match self {
            Self::MalformedRequest(_) => (StatusCode::BAD_REQUEST, "malformed_request"),
            Self::InvalidRequest(_) => (StatusCode::UNPROCESSABLE_ENTITY, "invalid_request"),
            Self::LimitExceeded(_) => (StatusCode::UNPROCESSABLE_ENTITY, "limit_exceeded"),
            Self::PayloadTooLarge { .. } => (StatusCode::PAYLOAD_TOO_LARGE, "limit_exceeded"),
            Self::RequestTimeout => (StatusCode::REQUEST_TIMEOUT, "request_timeout"),
            Self::InvalidCredentials => (StatusCode::UNAUTHORIZED, "invalid_credentials"),
            Self::InvalidToken => (StatusCode::UNAUTHORIZED, "invalid_token"),
            Self::SessionRevoked => (StatusCode::UNAUTHORIZED, "session_revoked"),
            Self::AccountDisabled => (StatusCode::FORBIDDEN, "account_disabled"),
            Self::WrongRole(_) => (StatusCode::FORBIDDEN, "wrong_role"),
            Self::TooManyAttempts { .. } => (StatusCode::TOO_MANY_REQUESTS, "too_many_attempts"),
            Self::NotFound(_) => (StatusCode::NOT_FOUND, "not_found"),
            Self::UsernameInUse => (StatusCode::CONFLICT, "username_in_use"),
            Self::IdInUse(_) => (StatusCode::CONFLICT, "id_in_use"),
            Self::HashMismatch => (StatusCode::UNPROCESSABLE_ENTITY, "hash_mismatch"),
            Self::UnsupportedFileType => {
                (StatusCode::UNPROCESSABLE_ENTITY, "unsupported_file_type")
            }
            Self::Unavailable(_) => (StatusCode::SERVICE_UNAVAILABLE, "unavailable"),
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, "internal_error"),
        }
    }

    pub fn code(&self) -> &'static str {
        self.get_status_and_code().1
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.get_status_and_code().0
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status_code());
        if self.status_code() == StatusCode::UNAUTHORIZED {
            response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
        }
        if let Self::TooManyAttempts {
            retry_after_seconds,
        } = self
        {
            response.insert_header((header::RETRY_AFTER, *retry_after_seconds));
        }
        response.json(ErrorBody {
            error_code: self.code(),
            message: self.to_string(),
            disabled: matches!(self, Self::AccountDisabled).then_some(true),
        })
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_transient(&error) {
            Self::Unavailable(error.into())
        } else {
            Self::Internal(error.into())
        }
    }
}

/// SQLSTATE classes and codes: connection exception, transaction rollback, insufficient
/// resources, operator intervention, lock timeout, and a read-only server during a failover.
const TRANSIENT_SQLSTATE_PREFIXES: [&str; 6] = ["08", "40", "53", "57", "55P03", "25006"];

/// Whether the same statement can succeed later, so that the client has to retry.
pub fn is_transient(error: &sqlx::Error) -> bool {
    match error {
        sqlx::Error::Database(error) => error.code().is_some_and(|code| {
            TRANSIENT_SQLSTATE_PREFIXES
                .iter()
                .any(|prefix| code.starts_with(prefix))
        }),
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::Protocol(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        _ => false,
    }
}
