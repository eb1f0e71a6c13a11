//! Actix copies a streamed body, such as `Compress` returns, into the connection's write buffer,
//! and an idle connection keeps that buffer at its largest size. It writes a sized body directly.

use actix_web::body::{self, MessageBody};
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::error::ErrorInternalServerError;
use actix_web::http::header::CONTENT_TYPE;
use actix_web::middleware::Next;
use actix_web::web::Bytes;

/// Collects a JSON response into a sized body. Files stay streamed.
pub async fn collect_json_body(
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let response = next.call(request).await?;
    let content_type = response.headers().get(CONTENT_TYPE);
    if content_type.is_none_or(|value| value != "application/json") {
        return Ok(response.map_into_left_body());
    }

    let (request, response) = response.into_parts();
    let (head, stream) = response.into_parts();
    let bytes = body::to_bytes(stream)
        .await
        .map_err(|error| ErrorInternalServerError(error.into()))?;
    // The copy has no spare capacity, which Actix also requires for a direct write.
    let response = head.set_body(Bytes::copy_from_slice(&bytes));
    Ok(ServiceResponse::new(request, response).map_into_right_body())
}
