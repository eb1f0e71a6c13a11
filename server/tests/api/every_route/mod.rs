//! Tests that run against every route of `openapi.json`.

mod cases;
mod isolation;
mod malformed_requests;
mod mutations;
mod oversized_requests;
mod scenario;
