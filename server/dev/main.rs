//! The development entry point: the real server with a photo directory, a mail outbox and public keys.

mod directory_store;
mod local_database;
mod mail_outbox;

use std::net::SocketAddr;
use std::path::Path;
use std::sync::Arc;

use anyhow::Context;
use axum::http::{HeaderValue, header};
use etappe_server::accounts::AppIdentity;
use etappe_server::config::{Config, read_optional_variable};
use etappe_server::limits::ResourceLimits;
use etappe_server::state::{AppState, Services};
use etappe_server::{database, http, server};
use sqlx::ConnectOptions;
use tokio::net::TcpListener;
use tower_http::cors::{AllowHeaders, AllowOrigin, Any, CorsLayer};
use tracing_subscriber::EnvFilter;
use url::Url;
use webauthn_rs::WebauthnBuilder;

use self::directory_store::DirectoryStore;
use self::mail_outbox::MailOutbox;

const DEFAULT_ADDRESS: &str = "127.0.0.1:8080";
/// Without the line per request, which would scroll the e-mailed codes away.
const DEFAULT_LOG_FILTER: &str = "warn,sqlx=error,etappe_server::server=info";

#[tokio::main]
async fn main() -> std::process::ExitCode {
    let log_filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new(DEFAULT_LOG_FILTER));
    tracing_subscriber::fmt().with_env_filter(log_filter).init();
    server::report_exit(run_server().await)
}

async fn run_server() -> anyhow::Result<()> {
    let address: SocketAddr = read_optional_variable("BIND_ADDRESS")?.unwrap_or(DEFAULT_ADDRESS.parse()?);
    let mut database_url = local_database::resolve_database_url().await?;
    if let Some(name) = read_optional_variable::<String>("DATABASE_NAME")? {
        database_url.set_path(&name);
    }
    local_database::create_database(&database_url).await?;
    let pool = database::connect(ConnectOptions::from_url(&database_url)?).await?;

    let outbox = Arc::new(MailOutbox::default());
    let preview_origin = Url::parse("http://localhost")?;
    let services = Services {
        mailer: outbox.clone(),
        object_store: Arc::new(DirectoryStore::create(Path::new(env!("CARGO_MANIFEST_DIR")).join(".dev-photos"))?),
        webauthn: WebauthnBuilder::new("localhost", &preview_origin)?.rp_name("Etappe").allow_any_port(true).build()?,
    };
    let state = AppState::new(pool, create_config()?, services).await?;

    let router = http::create_router(state.clone()).merge(outbox.create_routes()).layer(create_cors_layer());
    let listener = TcpListener::bind(address).await.with_context(|| format!("Cannot listen on {address}"))?;
    server::serve(listener, router, state, server::wait_for_signal()).await
}

fn create_config() -> anyhow::Result<Config> {
    Ok(Config {
        key_ring: "dev:ZGV2ZWxvcG1lbnQtb25seS1tYXN0ZXIta2V5LTAwMDE=".parse()?,
        token_keys: "development-only-token-secret-0001".parse()?,
        trusted_proxies: Vec::new(),
        // End-to-end tests sign up all their users from one address.
        client_request_limit: 1_000_000,
        operator_email: "operator@etappe.example".parse()?,
        app_identity: AppIdentity {
            apple_app_id: "TEAMID0000.example.etappe".to_owned(),
            android_package: "example.etappe".to_owned(),
            android_fingerprints: Vec::new(),
        },
        limits: ResourceLimits::default(),
    })
}

/// Only the browser preview needs CORS; a phone sends no `Origin`.
fn create_cors_layer() -> CorsLayer {
    CorsLayer::new()
        .allow_origin(AllowOrigin::predicate(|origin, _| is_localhost(origin)))
        .allow_methods(Any)
        .allow_headers(AllowHeaders::mirror_request())
        .expose_headers([header::RETRY_AFTER])
}

fn is_localhost(origin: &HeaderValue) -> bool {
    let url = origin.to_str().ok().and_then(|text| Url::parse(text).ok());
    url.is_some_and(|url| url.host_str() == Some("localhost"))
}
