//! Immutable files: document pages, signatures and PDFs.

mod download;
mod media_type;
mod store;
mod upload;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::store::FileStore;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(upload::upload_file)
        .service(download::download_file);
}
