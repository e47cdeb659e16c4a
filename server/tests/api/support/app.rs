use std::sync::Arc;

use etappe_server::accounts::{AppIdentity, create_webauthn};
use etappe_server::config::Config;
use etappe_server::limits::ResourceLimits;
use etappe_server::mail::Mail;
use etappe_server::state::{AppState, Services};
use etappe_server::{database, http, server};
use sqlx::ConnectOptions;
use sqlx::postgres::PgConnectOptions;
use tokio::net::TcpListener;

use super::*;

pub const OPERATOR_EMAIL: &str = "operator@example.com";
pub const PUBLIC_URL: &str = "https://api.etappe.example";
pub const MASTER_KEY: &str = "first:AQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQE=";
pub const TOKEN_SECRET: &str = "a token secret that only tests use";

/// A server in this process, with its own database and with fakes for SMTP and S3.
pub struct TestApp {
    pub state: AppState,
    pub anonymous: Client,
    pub mailer: Arc<FakeMailer>,
    pub object_store: Arc<FakeObjectStore>,
    pub database: TestDatabase,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with(|_, _| {}).await
    }

    pub async fn start_with(configure: impl FnOnce(&mut Config, &mut Services)) -> Self {
        capture_logs();
        let database = TestDatabase::create().await;
        let options = PgConnectOptions::from_url(&database.url).unwrap().options([("synchronous_commit", "off")]);
        let pool = database::connect(options).await.unwrap();

        let mailer = Arc::new(FakeMailer::default());
        let object_store = Arc::new(FakeObjectStore::default());
        let mut config = create_config();
        let webauthn = create_webauthn(&PUBLIC_URL.parse().unwrap(), &config.app_identity).unwrap();
        let mut services = Services { mailer: mailer.clone(), object_store: object_store.clone(), webauthn };
        configure(&mut config, &mut services);
        let state = AppState::new(pool, config, services).await.unwrap();

        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let anonymous = Client::new(listener.local_addr().unwrap());
        tokio::spawn(server::serve(
            listener,
            http::create_router(state.clone()),
            state.clone(),
            std::future::pending(),
        ));
        Self { state, anonymous, mailer, object_store, database }
    }

    /// Waits for the oldest mail to `recipient` and removes it.
    pub async fn take_mail(&self, recipient: &str) -> Mail {
        wait_for(async || {
            let mut mails = self.mailer.mails.lock().unwrap();
            mails.iter().position(|mail| mail.to == recipient).map(|index| mails.remove(index))
        })
        .await
    }

    pub async fn run_maintenance(&self) {
        etappe_server::jobs::run_maintenance(&self.state).await.unwrap();
    }
}

pub fn create_android_fingerprint() -> String {
    ["FB"; 32].join(":")
}

fn create_config() -> Config {
    Config {
        key_ring: MASTER_KEY.parse().unwrap(),
        token_keys: TOKEN_SECRET.parse().unwrap(),
        trusted_proxies: Vec::new(),
        client_request_limit: 1000,
        operator_email: OPERATOR_EMAIL.parse().unwrap(),
        app_identity: AppIdentity {
            apple_app_id: "TEAMID0000.example.etappe".to_owned(),
            android_package: "example.etappe".to_owned(),
            android_fingerprints: vec![create_android_fingerprint().parse().unwrap()],
        },
        limits: ResourceLimits::default(),
    }
}
