//! The routes with which an administrator manages drivers and their credentials.

mod credentials;
mod drivers;

use utoipa_actix_web::service_config::ServiceConfig;

pub use self::drivers::{DriverAccount, find_driver_page};

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(drivers::create_driver)
        .service(drivers::list_drivers)
        .service(drivers::get_driver)
        .service(drivers::update_driver)
        .service(credentials::reset_password)
        .service(credentials::end_sessions);
}
