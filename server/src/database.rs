use std::time::Duration;

use apalis_postgres::PostgresStorage;
use sqlx::PgPool;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};

const MAX_CONNECTIONS: u32 = 16;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);

/// Connects and applies pending migrations. An advisory lock serialises replicas that start together.
pub async fn connect(options: PgConnectOptions) -> anyhow::Result<PgPool> {
    let pool_options = PgPoolOptions::new().max_connections(MAX_CONNECTIONS).acquire_timeout(ACQUIRE_TIMEOUT);
    let pool = pool_options.connect_with(options).await?;
    sqlx::migrate!().run(&pool).await?;
    PostgresStorage::setup(&pool).await?;
    Ok(pool)
}
