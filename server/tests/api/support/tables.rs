//! Direct access to the tables of a `TestApp`.

use sqlx::AssertSqlSafe;

use super::*;

impl TestApp {
    pub async fn execute_sql(&self, statements: &'static str) {
        sqlx::raw_sql(statements).execute(&self.state.pool).await.unwrap();
    }

    pub async fn count_rows(&self, source: &str) -> i64 {
        let query = AssertSqlSafe(format!("SELECT count(*) FROM {source}"));
        sqlx::query_scalar(query).fetch_one(&self.state.pool).await.unwrap()
    }

    /// Returns the name and the rows as text of every table, including apalis's. A `bytea` is hexadecimal.
    pub async fn dump_tables(&self) -> Vec<(String, String)> {
        let table_query =
            "SELECT schemaname || '.' || tablename FROM pg_tables WHERE schemaname IN ('public', 'apalis')";
        let mut tables = Vec::new();
        for name in sqlx::query_scalar::<_, String>(table_query).fetch_all(&self.state.pool).await.unwrap() {
            let row_query = AssertSqlSafe(format!("SELECT coalesce(string_agg(t::text, ' '), '') FROM {name} AS t"));
            tables.push((name, sqlx::query_scalar(row_query).fetch_one(&self.state.pool).await.unwrap()));
        }
        tables
    }

    pub async fn find_tables_containing(&self, text: &str) -> Vec<String> {
        let hex: String = text.bytes().map(|byte| format!("{byte:02x}")).collect();
        let tables = self.dump_tables().await.into_iter();
        tables.filter(|(_, rows)| rows.contains(text) || rows.contains(&hex)).map(|(name, _)| name).collect()
    }
}
