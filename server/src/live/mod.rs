//! `GET /ws`: tells phones about changes, whichever instance or SQL client made them.

mod hub;
mod listener;
mod messages;
mod publisher;
mod socket;

use std::time::Duration;

use actix_web::{HttpRequest, HttpResponse, get, rt, web};
use sqlx::PgPool;
use tokio::time::Instant;
use tokio_util::sync::CancellationToken;

pub use self::hub::Hub;
pub use self::listener::notify_drivers;
pub use self::messages::{ClientMessage, ServerMessage};
use self::socket::{AUTHENTICATION_TIMEOUT, Socket};
use crate::auth::TokenCodec;
use crate::error::{ApiError, ApiResult};

const RETRY_DELAY: Duration = Duration::from_millis(500);
const MAX_CLIENT_MESSAGE_BYTES: usize = 4096;

/// Starts the tasks that keep the returned hub current, for as long as the runtime lives.
pub fn start_hub(pool: PgPool) -> web::Data<Hub> {
    let pool_size = pool.options().get_max_connections() as usize;
    let hub = web::Data::new(Hub::new(pool_size.div_ceil(2)));
    let task_hub = hub.clone();
    tokio::spawn(async move {
        tokio::join!(
            listener::run_listener(&pool, &task_hub),
            publisher::run_publisher(&pool, &task_hub),
        )
    });
    hub
}

/// Opens a WebSocket that carries `ClientMessage` and `ServerMessage` as JSON text.
///
/// The client sends `authenticate` first and `ping` every 25 seconds. Close code 4401 means that
/// the access token is invalid or expired, and 4403 that the session has ended or the driver is
/// disabled. After any other code the client reconnects.
#[utoipa::path(
    tag = "driver",
    responses((status = SWITCHING_PROTOCOLS, description = "The WebSocket is open"))
)]
#[get("/ws")]
pub async fn open_socket(
    request: HttpRequest,
    payload: web::Payload,
    pool: web::Data<PgPool>,
    token_codec: web::Data<TokenCodec>,
    hub: web::Data<Hub>,
    shutdown: web::Data<CancellationToken>,
) -> ApiResult<HttpResponse> {
    let (response, session, stream) = actix_ws::handle(&request, payload)
        .map_err(|error| ApiError::MalformedRequest(format!("invalid handshake: {error}")))?;
    let socket = Socket {
        pool,
        token_codec,
        hub,
        session,
        stream: stream
            .max_frame_size(MAX_CLIENT_MESSAGE_BYTES)
            .aggregate_continuations()
            .max_continuation_size(MAX_CLIENT_MESSAGE_BYTES),
        receive_deadline: Instant::now() + AUTHENTICATION_TIMEOUT,
    };
    rt::spawn(async move { socket.run(&shutdown).await });
    Ok(response)
}
