#[path = "../../../dev/local_database.rs"]
mod local_database;

use sqlx::{AssertSqlSafe, Connection, PgConnection};
use tokio::sync::{Semaphore, SemaphorePermit};
use url::Url;
use uuid::Uuid;

/// Keeps a machine with many cores within PostgreSQL's default of 100 connections.
static DATABASE_PERMITS: Semaphore = Semaphore::const_new(4);

/// An empty database that is dropped with this value.
pub struct TestDatabase {
    pub url: Url,
    name: String,
    _permit: SemaphorePermit<'static>,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let permit = DATABASE_PERMITS.acquire().await.unwrap();
        let name = format!("etappe_test_{}", Uuid::new_v4().simple());
        let mut url = local_database::resolve_database_url().await.unwrap();
        url.set_path(&name);
        local_database::create_database(&url).await.unwrap();
        Self { url, name, _permit: permit }
    }

    /// Terminates all connections and refuses new ones, as a PostgreSQL that restarts does.
    pub async fn start_outage(&self) {
        self.execute_as_admin(format!("ALTER DATABASE {} ALLOW_CONNECTIONS false", self.name)).await;
        let name = &self.name;
        self.execute_as_admin(format!(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '{name}'"
        ))
        .await;
    }

    pub async fn end_outage(&self) {
        self.execute_as_admin(format!("ALTER DATABASE {} ALLOW_CONNECTIONS true", self.name)).await;
    }

    async fn execute_as_admin(&self, statement: String) {
        let mut url = self.url.clone();
        url.set_path("postgres");
        let mut connection = PgConnection::connect(url.as_str()).await.unwrap();
        sqlx::raw_sql(AssertSqlSafe(statement)).execute(&mut connection).await.unwrap();
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // `drop` cannot await, and the test's runtime cannot be blocked from within.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let runtime = tokio::runtime::Builder::new_current_thread().enable_all().build().unwrap();
                runtime.block_on(self.execute_as_admin(format!("DROP DATABASE {} WITH (FORCE)", self.name)));
            });
        });
    }
}
