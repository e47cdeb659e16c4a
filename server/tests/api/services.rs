//! Tests that need more than a PostgreSQL server. `npm run test:services` runs them.

use std::path::Path;
use std::sync::Arc;

use etappe_server::config::read_variable;
use etappe_server::mail::SmtpMailer;
use etappe_server::object_store::{ObjectStore, S3ObjectStore};
use tokio::process::Command;

use crate::object_store::assert_object_store_contract;
use crate::support::*;

/// Once it has a volume, SeaweedFS blocks writes until 15 s after its start. The write that creates the first volume
/// can succeed before that, so only a second write shows that the store is ready.
async fn wait_for_s3_store() -> S3ObjectStore {
    let store = S3ObjectStore::from_environment().unwrap();
    let key = Uuid::new_v4();
    let put_probe = async || store.put(key, b"probe".to_vec()).await.inspect_err(|error| println!("{error:#}")).is_ok();
    wait_until(&put_probe).await;
    wait_until(&put_probe).await;
    store.delete(key).await.unwrap();
    store
}

async fn wait_for_mailpit_message(recipient: &str) -> Value {
    let mailpit_url: String = read_variable("MAILPIT_URL").unwrap();
    let http = reqwest::Client::builder().no_proxy().build().unwrap();
    let get_json =
        async |path: String| send_request(http.get(format!("{mailpit_url}/api/v1/{path}"))).await.into_json();
    let summary = wait_for(async || get_json(format!("search?query=to:{recipient}")).await["messages"].get(0).cloned());
    get_json(format!("message/{}", get_string(&summary.await["ID"]))).await
}

#[tokio::test]
#[ignore = "needs the S3_* variables"]
async fn s3_store_meets_contract() {
    assert_object_store_contract(&wait_for_s3_store().await).await;
}

#[tokio::test]
#[ignore = "needs the S3_* variables"]
async fn s3_holds_photo_only_as_ciphertext() {
    let store = Arc::new(wait_for_s3_store().await);
    let app = TestApp::start_with(|_, services| services.object_store = store.clone()).await;
    let phone = app.create_user().await;

    let (_, path) = phone.upload_photo().await;

    let stored_bytes = store.get(path.strip_prefix("/photos/").unwrap().parse().unwrap()).await.unwrap().unwrap();
    assert!(!String::from_utf8_lossy(&stored_bytes).contains("JFIF"));
    assert_eq!(phone.get(&path).await.bytes, JPEG);
}

#[tokio::test]
#[ignore = "needs SMTP_URL and MAILPIT_URL"]
async fn smtp_delivers_code_with_umlauts_intact() {
    let smtp_url: String = read_variable("SMTP_URL").unwrap();
    let mailer = SmtpMailer::new(&smtp_url, "Etappe <hello@example.com>".parse().unwrap()).unwrap();
    let app = TestApp::start_with(|_, services| services.mailer = Arc::new(mailer)).await;
    let email = format!("{}@example.com", Uuid::new_v4());
    let request = merge_objects(&create_credentials(&email, Some(PASSWORD)), json!({ "language": "de" }));

    let verification = app.anonymous.post("/auth/sign-up", request).await.into_json();

    let message = wait_for_mailpit_message(&email).await;
    let text = get_string(&message["Text"]);
    assert_eq!(message["Subject"], "Dein Code für Etappe");
    assert!(text.contains("Viele Grüße"));
    let submission = merge_objects(&verification, json!({ "code": find_code(&text) }));
    app.anonymous.post("/auth/sign-up/confirm", submission).await.assert_success();
}

#[tokio::test]
#[ignore = "needs pg_dump and pg_restore"]
async fn phone_refills_gap_after_restore() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let database_url = app.database.url.as_str();
    let backup_path = Path::new(env!("CARGO_TARGET_TMPDIR")).join("backup.dump");
    let deleted_weight = phone.push_weight().await;
    run_command(
        Command::new("pg_dump").args(["--format=custom", "--dbname", database_url, "--file"]).arg(&backup_path),
    )
    .await
    .unwrap();
    let diary = json!([create_tombstone(&deleted_weight), phone.create_weight()]);
    phone.push_changes(diary.clone()).await;
    let page = phone.pull_page(None).await;

    let restored_database = TestDatabase::create().await;
    run_command(Command::new("pg_restore").args(["--dbname", restored_database.url.as_str()]).arg(&backup_path))
        .await
        .unwrap();
    run_command(create_command(&restored_database).arg("replace-sync-epoch")).await.unwrap();
    let process = ServerProcess::start(&restored_database).await;
    let client = phone.with_address(process.address);

    assert_eq!(client.pull_records().await, json!([deleted_weight]));
    assert_ne!(client.pull_page(Some(&page)).await["syncEpoch"], page["syncEpoch"]);
    client.push_changes(diary.clone()).await;
    assert_eq!(client.pull_records().await, diary);
}
