use std::sync::Arc;

use etappe_server::accounts::{AppIdentity, create_webauthn};
use etappe_server::config::Config;
use etappe_server::mail::Mail;
use etappe_server::state::{AppState, Services};
use etappe_server::{database, http, server};
use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, ConnectOptions};
use tokio::net::TcpListener;

use super::*;

pub const EMAIL: &str = "anna@example.com";
pub const PASSWORD: &str = "correct horse battery";
pub const NEW_PASSWORD: &str = "a different password";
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

    /// Combines a `Verification` response with the code that was mailed for it.
    pub async fn take_code_submission(&self, response: Response, recipient: &str) -> Value {
        let verification = response.into_json();
        let code = find_code(&self.take_mail(recipient).await.text).expect("the mail has no code");
        merge_objects(&verification, json!({ "code": code }))
    }

    pub async fn request_sign_up_code(&self, email: &str, password: Option<&str>) -> Value {
        self.take_code_submission(self.anonymous.start_sign_up(email, password).await, email).await
    }

    pub async fn sign_up(&self, email: &str) -> Phone {
        let submission = self.request_sign_up_code(email, Some(PASSWORD)).await;
        self.create_phone(self.anonymous.post("/auth/sign-up/confirm", submission).await)
    }

    /// Signs up with a random address and consents.
    pub async fn create_user(&self) -> Phone {
        let phone = self.sign_up(&format!("{}@example.com", Uuid::new_v4())).await;
        phone.record_consent().await;
        phone
    }

    pub async fn create_second_phone(&self, first_phone: &Phone) -> Phone {
        self.create_phone(self.anonymous.sign_in(&first_phone.email, PASSWORD).await)
    }

    pub fn create_phone(&self, sign_in_response: Response) -> Phone {
        Phone::new(&self.anonymous, sign_in_response.into_json())
    }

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

    pub async fn run_maintenance(&self) {
        etappe_server::jobs::run_maintenance(&self.state).await.unwrap();
    }
}

pub fn find_code(mail_text: &str) -> Option<String> {
    mail_text.lines().find(|line| line.len() == 6 && line.bytes().all(|byte| byte.is_ascii_digit())).map(str::to_owned)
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
    }
}
