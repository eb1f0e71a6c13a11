use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use uuid::Uuid;

use super::api_key::API_KEY_PREFIX;
use super::{AuthenticatedDriver, DispatchKey, parse_bearer_token};
use crate::error::{ApiError, ApiResult};

/// Extracts either a driver's access token or a dispatch API key.
pub struct DriverOrDispatch {
    pub org_id: Uuid,
    /// `None` for the dispatch key.
    pub driver_id: Option<Uuid>,
}

impl FromRequest for DriverOrDispatch {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            if parse_bearer_token(&request)?
                .token()
                .starts_with(API_KEY_PREFIX)
            {
                let key = DispatchKey::extract(&request).await?;
                Ok(Self {
                    org_id: key.org_id,
                    driver_id: None,
                })
            } else {
                let driver = AuthenticatedDriver::extract(&request).await?;
                Ok(Self {
                    org_id: driver.org_id,
                    driver_id: Some(driver.driver_id),
                })
            }
        })
    }
}
