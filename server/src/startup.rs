use std::time::Duration;

use actix_cors::Cors;
use actix_web::http::header;
use actix_web::middleware::{Compress, DefaultHeaders, from_fn};
use actix_web::{App, HttpResponse, HttpServer, web};
use anyhow::{Context, Result};
use futures_util::TryFutureExt;
use tokio_util::task::TaskTracker;
use utoipa_actix_web::AppExt;

use crate::auth::{PasswordHasher, TokenCodec};
use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::files::FileStore;
use crate::shutdown::{drain_requests, listen_for_shutdown, track_request};
use crate::sized_body::collect_json_body;
use crate::snapshot::SnapshotReadQueue;
use crate::unread_body::discard_unread_body;
use crate::{database, extract, jobs, live, routes, telemetry};

/// For the responses that are still being written after the requests have drained.
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 10;
/// Covers the TLS handshake and the request head, which are slow on a weak mobile signal.
const CLIENT_TIMEOUT: Duration = Duration::from_secs(20);
/// Spares a phone a TLS handshake between scans, and exceeds load balancers' usual 60 seconds.
const KEEP_ALIVE: Duration = Duration::from_secs(75);
/// A larger sized body bypasses the connection's write buffer.
const WRITE_BUFFER_BYTES: usize = 4096;
/// Jobs have their own pool, so that a backlog of them delays no request.
const JOB_POOL_SIZE: u32 = 2;
const CORS_MAX_AGE_SECONDS: usize = 3600;

/// Serves until SIGINT or SIGTERM, then lets the requests in progress finish.
pub async fn serve(config: Config) -> Result<()> {
    let file_store = FileStore::open(config.file_directory.clone())
        .await
        .with_context(|| format!("cannot write to FILE_DIRECTORY {:?}", config.file_directory))?;
    database::migrate_database(&config.database).await?;
    let pool = database::create_pool(config.database.clone(), config.database_pool_size);
    let shutdown = listen_for_shutdown()?;
    let job_pool = database::create_pool(config.database.clone(), JOB_POOL_SIZE);
    let workers = jobs::run_workers(job_pool, config.mail, file_store.clone(), shutdown.clone());

    let hub = live::start_hub(pool.clone());
    let socket_shutdown = web::Data::new(shutdown.clone());
    let requests = web::Data::new(TaskTracker::new());
    let drained = drain_requests(shutdown, requests.clone());
    let pool = web::Data::new(pool);
    let read_queue = web::Data::new(SnapshotReadQueue::new(config.database_pool_size));
    let file_store = web::Data::new(file_store);
    let token_codec = web::Data::new(TokenCodec::new(&config.jwt_secret)?);
    let password_hasher = web::Data::new(PasswordHasher::new()?);

    let server = HttpServer::new(move || {
        App::new()
            .app_data(pool.clone())
            .app_data(hub.clone())
            .app_data(read_queue.clone())
            .app_data(socket_shutdown.clone())
            .app_data(requests.clone())
            .app_data(file_store.clone())
            .app_data(token_codec.clone())
            .app_data(password_hasher.clone())
            .app_data(extract::create_query_config())
            .app_data(extract::create_path_config())
            .into_utoipa_app()
            .configure(routes::configure_routes)
            .into_app()
            .default_service(web::to(reject_unknown_route))
            .wrap(from_fn(track_request))
            .wrap(from_fn(discard_unread_body))
            .wrap(from_fn(telemetry::log_request))
            .wrap(Compress::default())
            .wrap(from_fn(collect_json_body))
            .wrap(create_default_headers())
            .wrap(create_cors(&config.cors_allowed_origins))
    })
    .keep_alive(KEEP_ALIVE)
    .tcp_nodelay(true)
    .h1_write_buffer_size(WRITE_BUFFER_BYTES)
    .client_request_timeout(CLIENT_TIMEOUT)
    .tls_handshake_timeout(CLIENT_TIMEOUT)
    .shutdown_signal(drained)
    .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS);

    let server = match config.tls {
        Some(tls_config) => server.bind_rustls_0_23(config.bind_address, tls_config),
        None => server.bind(config.bind_address),
    }
    .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
    for (address, scheme) in server.addrs_with_scheme() {
        tracing::info!("listening on {scheme}://{address}");
    }

    tokio::try_join!(server.run().err_into(), workers)?;
    tracing::info!("stopped");
    Ok(())
}

async fn reject_unknown_route() -> ApiResult<HttpResponse> {
    Err(ApiError::NotFound("route"))
}

fn create_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
}

fn create_cors(allowed_origins: &[String]) -> Cors {
    allowed_origins
        .iter()
        .fold(Cors::default(), |cors, origin| cors.allowed_origin(origin))
        .allow_any_method()
        .allow_any_header()
        .expose_headers([
            header::ETAG,
            header::CONTENT_DISPOSITION,
            header::RETRY_AFTER,
        ])
        .max_age(CORS_MAX_AGE_SECONDS)
}
