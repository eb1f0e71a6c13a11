//! Drivers' sessions and organizations' API keys.

mod api_key;
mod driver_or_dispatch;
mod identifier;
mod login;
mod password;
mod session;
mod throttle;
mod token;

use actix_web::HttpRequest;
use actix_web::http::header::Header;
use actix_web_httpauth::headers::authorization::{Authorization, Bearer};
use utoipa_actix_web::service_config::ServiceConfig;

pub use self::api_key::{AdminKey, ApiKeyRole, DispatchKey, issue_api_key};
pub use self::driver_or_dispatch::DriverOrDispatch;
pub use self::identifier::normalize_identifier;
pub use self::login::Driver;
pub use self::password::{PasswordHasher, check_new_password};
pub use self::session::{
    AuthenticatedDriver, authenticate_access_token, check_session, revoke_sessions,
};
pub use self::throttle::LoginThrottle;
pub use self::token::TokenCodec;
use crate::error::{ApiError, ApiResult};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(login::log_in)
        .service(session::refresh_session)
        .service(session::log_out);
}

fn parse_bearer_token(request: &HttpRequest) -> ApiResult<Bearer> {
    let header = Authorization::<Bearer>::parse(request).map_err(|_| ApiError::InvalidToken)?;
    Ok(header.into_scheme())
}
