//! What drivers did, for dispatch. Removed rows stay readable, since they may hold a driver's work.
//!
//! A result is read in one transaction, so that it never shows a closed stop without its receipt.

mod changes;
mod manifest;
mod packing_order;
mod paperwork;
mod review;
mod stop;
mod work_order;

use std::collections::HashMap;

use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(changes::list_results)
        .service(manifest::list_manifests)
        .service(manifest::get_manifest_result)
        .service(stop::get_stop_result)
        .service(packing_order::get_packing_order_result)
        .service(review::list_conflicts)
        .service(review::list_rejections);
}

fn group_by_id<T>(rows: Vec<T>, get_id: impl Fn(&T) -> Uuid) -> HashMap<Uuid, Vec<T>> {
    let mut groups: HashMap<Uuid, Vec<T>> = HashMap::new();
    for row in rows {
        groups.entry(get_id(&row)).or_default().push(row);
    }
    groups
}
