//! The routes that keep a phone in sync, and the database contract beneath them.

mod concurrency;
mod conflicts;
mod fixture;
mod invalid_items;
mod live;
mod manifest;
pub mod operations;
mod outbox;
mod paperwork;
mod pings;
mod rule_vectors;
mod schema;
pub mod socket;
