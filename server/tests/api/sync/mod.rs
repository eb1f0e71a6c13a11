//! The routes that keep a phone in sync, and the database contract beneath them.

mod concurrency;
mod fixture;
mod invalid_items;
mod live;
mod manifest;
pub mod operations;
mod outbox;
mod packing_conflicts;
mod paperwork;
mod pings;
mod revisions;
mod rule_vectors;
mod schema;
pub mod socket;
mod stop_conflicts;
