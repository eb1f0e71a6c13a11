//! The routes with which a dispatch system sends plans and reads results.

mod drivers;
mod plan;
mod results;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(drivers::list_dispatch_drivers)
        .service(drivers::list_positions)
        .configure(plan::configure_routes)
        .configure(results::configure_routes);
}
