//! Finds the developer's PostgreSQL and creates databases on it. The integration tests use this module too.

use anyhow::Context;
use etappe_server::config::read_optional_variable;
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use url::Url;

/// Homebrew and Postgres.app create a role for the OS user; Debian and Docker create `postgres`.
const DEFAULT_URLS: [&str; 2] = ["postgres:///etappe_dev", "postgres://postgres@127.0.0.1/etappe_dev"];

/// Returns `DATABASE_URL`, or else the first default URL whose server accepts a connection.
pub async fn resolve_database_url() -> anyhow::Result<Url> {
    if let Some(url) = read_optional_variable("DATABASE_URL")? {
        return Ok(url);
    }
    for url in DEFAULT_URLS {
        if Postgres::database_exists(url).await.is_ok() {
            return Ok(url.parse()?);
        }
    }
    anyhow::bail!("Cannot connect to the local PostgreSQL: start it, or set DATABASE_URL.")
}

/// Does nothing if the database exists.
pub async fn create_database(url: &Url) -> anyhow::Result<()> {
    let exists = Postgres::database_exists(url.as_str()).await;
    if !exists.map_err(|error| anyhow::anyhow!("Cannot connect to the PostgreSQL of DATABASE_URL ({error})."))? {
        Postgres::create_database(url.as_str()).await.context("Cannot create the PostgreSQL database")?;
    }
    Ok(())
}
