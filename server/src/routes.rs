use utoipa_actix_web::service_config::ServiceConfig;

/// Registers every route, for both the server and the OpenAPI document.
pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(crate::health::get_health);
    config.configure(crate::auth::configure_routes);
    config.configure(crate::admin::configure_routes);
    config.configure(crate::files::configure_routes);
}
