mod documentation;
pub mod fixture;
mod manifests;
mod packing_orders;
mod plan_input;
mod results;
mod role;
