use utoipa_actix_web::service_config::ServiceConfig;

/// Registers every route, for both the server and the OpenAPI document.
pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(crate::health::get_health);
    config.configure(crate::auth::configure_routes);
    config.configure(crate::admin::configure_routes);
    config.configure(crate::dispatch::configure_routes);
    config.configure(crate::files::configure_routes);
    config.service(crate::snapshot::get_manifest);
    config.service(crate::outbox::apply_outbox);
    config.service(crate::pings::store_pings);
    config.service(crate::live::open_socket);
}
