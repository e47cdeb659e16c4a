use super::*;

impl TestApp {
    /// Overlaps two requests of one user: both run until they need the user's row lock, which `first` then gets first.
    pub async fn overlap_requests<A, B>(
        &self,
        first: impl Future<Output = A>,
        second: impl Future<Output = B>,
    ) -> (A, B) {
        let mut transaction = self.state.pool.begin().await.unwrap();
        sqlx::query("SELECT FROM users FOR NO KEY UPDATE").execute(&mut *transaction).await.unwrap();
        let delayed_second = async {
            self.wait_for_blocked_statements(1).await;
            second.await
        };
        let release_lock = async {
            self.wait_for_blocked_statements(2).await;
            transaction.rollback().await.unwrap();
        };
        let (first_output, second_output, ()) = tokio::join!(first, delayed_second, release_lock);
        (first_output, second_output)
    }

    async fn wait_for_blocked_statements(&self, expected_count: i64) {
        let source = "pg_stat_activity WHERE datname = current_database() AND wait_event IN ('transactionid', 'tuple')
                      AND query LIKE '% users%'";
        wait_until(async || self.count_rows(source).await == expected_count).await;
    }
}
