//! Request extractors that fail with an [`ApiError`].

use std::fmt::Display;
use std::time::Duration;

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest, web};
use anyhow::anyhow;
use futures_util::future::LocalBoxFuture;
use futures_util::{Stream, TryStreamExt};
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult};
use crate::limits::MAX_JSON_BODY_BYTES;

const BODY_INACTIVITY_TIMEOUT: Duration = Duration::from_secs(60);
const UTF8_BYTE_ORDER_MARK: &[u8] = b"\xEF\xBB\xBF";

/// A JSON request body of at most `MAX_BYTES`. Unlike `web::Json`, its errors name the path of
/// the offending field, and its limit is set per handler.
pub struct JsonBody<T, const MAX_BYTES: usize = MAX_JSON_BODY_BYTES>(pub T);

impl<T: DeserializeOwned, const MAX_BYTES: usize> FromRequest for JsonBody<T, MAX_BYTES> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(_: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let mut payload = payload.take();
        Box::pin(async move { parse_json(&read_body(&mut payload, MAX_BYTES).await?).map(Self) })
    }
}

fn parse_json<T: DeserializeOwned>(body: &[u8]) -> ApiResult<T> {
    let to_malformed =
        |error: &dyn Display| ApiError::MalformedRequest(format!("invalid JSON: {error}"));
    let body = body.strip_prefix(UTF8_BYTE_ORDER_MARK).unwrap_or(body);
    let mut deserializer = serde_json::Deserializer::from_slice(body);
    let value = serde_path_to_error::deserialize(&mut deserializer).map_err(|error| {
        if error.inner().is_data() {
            ApiError::InvalidRequest(error.to_string())
        } else {
            to_malformed(&error)
        }
    })?;
    deserializer.end().map_err(|error| to_malformed(&error))?;
    Ok(value)
}

/// Reads the next element of a request body, and gives up on a client that has stopped sending.
pub async fn read_next<T, E: Display>(
    stream: &mut (impl Stream<Item = Result<T, E>> + Unpin),
) -> ApiResult<Option<T>> {
    tokio::time::timeout(BODY_INACTIVITY_TIMEOUT, stream.try_next())
        .await
        .map_err(|_| ApiError::RequestTimeout)?
        .map_err(|error| ApiError::MalformedRequest(format!("invalid request body: {error}")))
}

pub async fn read_body<E: Display>(
    stream: &mut (impl Stream<Item = Result<web::Bytes, E>> + Unpin),
    max_bytes: usize,
) -> ApiResult<Vec<u8>> {
    let mut body = Vec::new();
    while let Some(chunk) = read_next(stream).await? {
        if body.len() + chunk.len() > max_bytes {
            return Err(ApiError::PayloadTooLarge { max_bytes });
        }
        body.extend_from_slice(&chunk);
    }
    Ok(body)
}

pub fn get_app_data<T: 'static>(request: &HttpRequest) -> ApiResult<&T> {
    let data = request.app_data::<web::Data<T>>();
    let data = data.ok_or_else(|| anyhow!("{} is not registered", std::any::type_name::<T>()))?;
    Ok(data.get_ref())
}

pub fn create_query_config() -> web::QueryConfig {
    web::QueryConfig::default().error_handler(|error, _| {
        ApiError::MalformedRequest(format!("invalid query string: {error}")).into()
    })
}

pub fn create_path_config() -> web::PathConfig {
    web::PathConfig::default().error_handler(|error, _| {
        ApiError::MalformedRequest(format!("invalid path parameter: {error}")).into()
    })
}
