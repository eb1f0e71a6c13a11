//! Many clients read no response until they have written the whole request. If the server answers
//! early, it resets the connection or HTTP/2 stream, and they report a network error in place of
//! the status. A phone would then retry an upload without refreshing its expired token.

use std::cell::RefCell;
use std::rc::Rc;

use actix_web::HttpMessage;
use actix_web::body::MessageBody;
use actix_web::dev::{Payload, ServiceRequest, ServiceResponse};
use actix_web::http::{StatusCode, header};
use actix_web::middleware::Next;
use futures_util::{StreamExt, stream};

use crate::extract::read_next;
use crate::limits::MAX_DISCARDED_BODY_BYTES;

/// Reads what the handler left of the request body before the response is sent.
pub async fn discard_unread_body(
    mut request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let declared_bytes = request
        .get_header::<header::ContentLength>()
        .map_or(0, usize::from);
    // The payload of a GET is empty, or is a WebSocket's frames.
    if request.method().is_safe() || declared_bytes > MAX_DISCARDED_BODY_BYTES {
        return next.call(request).await;
    }

    let payload = Rc::new(RefCell::new(request.take_payload().fuse()));
    let share_payload = || {
        let payload = payload.clone();
        stream::poll_fn(move |context| payload.borrow_mut().poll_next_unpin(context)).boxed_local()
    };
    request.set_payload(Payload::from(share_payload()));
    let response = next.call(request).await?;

    if response.status() != StatusCode::REQUEST_TIMEOUT {
        let mut unread_body = share_payload();
        let mut discarded_bytes = 0;
        while discarded_bytes <= MAX_DISCARDED_BODY_BYTES
            && let Ok(Some(chunk)) = read_next(&mut unread_body).await
        {
            discarded_bytes += chunk.len();
        }
    }
    Ok(response)
}
