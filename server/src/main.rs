//! The production entry point and the operator's subcommands.

use std::sync::Arc;

use anyhow::Context;
use clap::{Parser, Subcommand};
use etappe_server::accounts::{create_webauthn, delete_user, find_user_id};
use etappe_server::config::{Config, read_variable};
use etappe_server::encryption::rotate_master_key;
use etappe_server::mail::SmtpMailer;
use etappe_server::object_store::S3ObjectStore;
use etappe_server::state::{AppState, Services};
use etappe_server::{database, http, server, sync};
use tokio::net::TcpListener;
use tracing_subscriber::EnvFilter;

/// The Etappe server. It is configured through the environment; see docs/operations.md.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Migrate the database, then serve the API and run the background jobs
    Serve,
    /// Print the OpenAPI document
    Openapi,
    /// Rewrap every data key with the first key of MASTER_KEYS; safe to interrupt and repeat
    RotateMasterKey,
    /// Delete an account with all its data
    DeleteAccount {
        /// The account's user ID or e-mail address
        account: String,
    },
    /// Make every phone resend its diary; run after restoring a backup
    ReplaceSyncEpoch,
}

#[tokio::main]
async fn main() -> std::process::ExitCode {
    let command = Arguments::parse().command;
    let log_filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new(server::DEFAULT_LOG_FILTER));
    tracing_subscriber::fmt().json().with_span_list(false).with_env_filter(log_filter).init();
    server::report_exit(run_command(command).await)
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Serve => {
            let address: std::net::SocketAddr = read_variable("BIND_ADDRESS")?;
            let state = create_state().await?;
            let listener = TcpListener::bind(address).await.with_context(|| format!("BIND_ADDRESS: {address}"))?;
            server::serve(listener, http::create_router(state.clone()), state, server::wait_for_signal()).await?;
        }
        Command::Openapi => println!("{}", http::create_openapi().to_pretty_json()?),
        Command::RotateMasterKey => {
            let key_count = rotate_master_key(&create_state().await?).await?;
            println!("Rewrapped {key_count} data keys.");
        }
        Command::DeleteAccount { account } => {
            let state = create_state().await?;
            match find_user_id(&state, &account).await? {
                Some(user_id) => {
                    delete_user(&state, user_id).await?;
                    println!("Deleted account {user_id}.");
                }
                None => anyhow::bail!("no account has the ID or address {account:?}"),
            }
        }
        Command::ReplaceSyncEpoch => {
            let epoch = sync::replace_sync_epoch(&create_state().await?.pool).await?;
            println!("The sync epoch is now {epoch}.");
        }
    }
    Ok(())
}

/// Validates the whole configuration before it connects to anything.
async fn create_state() -> anyhow::Result<AppState> {
    let config = Config::from_environment()?;
    let services = Services {
        mailer: Arc::new(SmtpMailer::from_environment()?),
        object_store: Arc::new(S3ObjectStore::from_environment()?),
        webauthn: create_webauthn(&read_variable("PUBLIC_URL")?, &config.app_identity).context("PUBLIC_URL")?,
    };
    let pool = database::connect(read_variable("DATABASE_URL")?).await.context("DATABASE_URL")?;
    AppState::new(pool, config, services).await
}
