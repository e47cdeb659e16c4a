//! The server over HTTP, against a real PostgreSQL with one database per test.

mod account_deletion;
mod auth_sessions;
mod credentials;
mod events;
mod faults;
mod group_access;
mod group_posts;
mod groups;
mod http;
mod jobs;
mod object_store;
mod openapi;
mod operations;
mod passkeys;
mod password_reset;
mod photos;
mod privacy;
mod services;
mod sign_in;
mod sign_up;
mod smtp;
mod support;
mod sync_pull;
mod sync_push;
