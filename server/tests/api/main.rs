//! Drives the server binary over HTTP. Each test has a PostgreSQL database of its own, on the
//! server that `DATABASE_URL` names.

// Clippy's exemption for tests does not cover their helper functions.
#![allow(clippy::expect_used, clippy::unwrap_used)]

mod admin;
mod alerts;
mod backup;
mod cleanup;
mod cli;
mod configuration;
mod dispatch;
mod every_route;
mod files;
mod health;
mod http;
mod login;
mod openapi;
mod sessions;
mod shutdown;
mod support;
mod sync;
mod tls;
