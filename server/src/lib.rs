//! The HTTP and WebSocket API of the Runsheet driver app.

pub mod admin;
pub mod auth;
pub mod cli;
pub mod config;
pub mod database;
pub mod dispatch;
pub mod error;
pub mod extract;
pub mod files;
pub mod health;
pub mod jobs;
pub mod limits;
pub mod live;
pub mod openapi;
pub mod organizations;
pub mod outbox;
pub mod pagination;
pub mod pings;
pub mod routes;
pub mod shutdown;
pub mod snapshot;
pub mod startup;
pub mod telemetry;
pub mod tls;
pub mod validation;
pub mod work;
