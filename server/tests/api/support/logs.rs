use std::io::{self, Write};
use std::sync::Mutex;

use etappe_server::server::DEFAULT_LOG_FILTER;

use super::Response;

static LOG_BYTES: Mutex<Vec<u8>> = Mutex::new(Vec::new());

struct LogWriter;

impl Write for LogWriter {
    fn write(&mut self, bytes: &[u8]) -> io::Result<usize> {
        LOG_BYTES.lock().unwrap().write(bytes)
    }

    fn flush(&mut self) -> io::Result<()> {
        Ok(())
    }
}

/// Records the production log of all in-process servers, plus one line per SQL statement.
pub fn capture_logs() {
    let filter = format!("{DEFAULT_LOG_FILTER},sqlx::query=debug");
    // Only the first call of a process installs its subscriber.
    tracing_subscriber::fmt().json().with_env_filter(filter).with_writer(|| LogWriter).try_init().ok();
}

pub fn read_logs() -> String {
    String::from_utf8(LOG_BYTES.lock().unwrap().clone()).unwrap()
}

/// Returns the number of SQL statements that the request of `response` ran.
pub fn count_statements(response: &Response) -> usize {
    let request_id = response.headers["x-request-id"].to_str().unwrap();
    read_logs().lines().filter(|line| line.contains(request_id) && line.contains("sqlx::query")).count()
}
