//! The HTTP and WebSocket API of the Runsheet driver app.

mod admin;
mod auth;
pub mod cli;
mod config;
mod database;
mod dispatch;
mod error;
mod extract;
pub mod files;
mod health;
pub mod jobs;
pub mod limits;
mod live;
pub mod openapi;
mod organizations;
mod outbox;
mod pagination;
mod pings;
mod routes;
mod shutdown;
mod snapshot;
mod startup;
mod telemetry;
mod tls;
mod unread_body;
mod validation;
mod work;
