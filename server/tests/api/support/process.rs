//! The production binary as a child process.

use std::net::{SocketAddr, TcpListener};
use std::process::Stdio;
use std::sync::LazyLock;

use tokio::io::{AsyncBufReadExt, BufReader};
use tokio::process::{Child, Command};

use super::*;

/// The process's S3 and SMTP address: a socket that never answers.
static UNRESPONSIVE_LISTENER: LazyLock<TcpListener> = LazyLock::new(|| TcpListener::bind("127.0.0.1:0").unwrap());

/// Its worker takes mail jobs and cannot send them, so a test creates its users before starting one.
pub struct ServerProcess {
    pub address: SocketAddr,
    pub child: Child,
}

impl ServerProcess {
    pub async fn start(database: &TestDatabase) -> Self {
        Self::spawn(&mut create_command(database)).await
    }

    pub async fn spawn(command: &mut Command) -> Self {
        let mut child = command.arg("serve").stdout(Stdio::piped()).spawn().unwrap();
        let mut lines = BufReader::new(child.stdout.take().unwrap()).lines();
        let address = loop {
            let line = lines.next_line().await.unwrap().expect("the server exited before listening");
            if let Some(address) = serde_json::from_str::<Value>(&line).unwrap()["fields"]["address"].as_str() {
                break address.parse().unwrap();
            }
        };
        tokio::spawn(async move { tokio::io::copy(lines.get_mut(), &mut tokio::io::sink()).await });
        Self { address, child }
    }
}

pub fn create_command(database: &TestDatabase) -> Command {
    let unresponsive_address = UNRESPONSIVE_LISTENER.local_addr().unwrap();
    let mut command = Command::new(env!("CARGO_BIN_EXE_etappe-server"));
    command.kill_on_drop(true).env_remove("RUST_LOG").envs([
        ("BIND_ADDRESS", "127.0.0.1:0"),
        ("PUBLIC_URL", PUBLIC_URL),
        ("TRUSTED_PROXIES", "127.0.0.1/32"),
        ("DATABASE_URL", database.url.as_str()),
        ("MASTER_KEYS", MASTER_KEY),
        ("TOKEN_SECRET", TOKEN_SECRET),
        ("S3_ENDPOINT", &format!("http://{unresponsive_address}")),
        ("S3_REGION", "test"),
        ("S3_BUCKET", "photos"),
        ("S3_ACCESS_KEY_ID", "test"),
        ("S3_SECRET_ACCESS_KEY", "test"),
        ("S3_PATH_STYLE", "true"),
        ("SMTP_URL", &format!("smtp://{unresponsive_address}")),
        ("MAIL_FROM", "Etappe <hello@example.com>"),
        ("OPERATOR_EMAIL", OPERATOR_EMAIL),
        ("APPLE_APP_ID", "TEAMID0000.example.etappe"),
        ("ANDROID_PACKAGE", "example.etappe"),
        ("ANDROID_CERTIFICATE_FINGERPRINTS", &create_android_fingerprint()),
    ]);
    command
}

/// Returns the standard output on success and the standard error on failure.
pub async fn run_command(command: &mut Command) -> Result<String, String> {
    let program = command.as_std().get_program().to_owned();
    let output = command.output().await.unwrap_or_else(|error| panic!("cannot run {program:?}: {error}"));
    let decode = |bytes| String::from_utf8(bytes).unwrap().trim().to_owned();
    if output.status.success() { Ok(decode(output.stdout)) } else { Err(decode(output.stderr)) }
}
