//! The Etappe server: accounts, diary sync, cloud photos and groups.

pub mod accounts;
pub mod config;
pub mod database;
pub mod encryption;
mod error;
mod events;
mod groups;
pub mod http;
pub mod jobs;
pub mod limits;
pub mod mail;
pub mod object_store;
mod photos;
mod rate_limit;
pub mod server;
pub mod state;
pub mod sync;
mod timestamp;
mod validation;

// glibc's allocator does not reuse Argon2's aligned 19 MiB blocks, so the process would grow with every sign-in.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;
