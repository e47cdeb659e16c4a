use tokio::process::Command;

use crate::support::*;

const NEW_MASTER_KEY: &str = "second:AgICAgICAgICAgICAgICAgICAgICAgICAgICAgICAgI=";

/// Returns the last line of the output. Log lines, such as a warning about a slow statement, can precede it.
async fn rotate_master_key(app: &TestApp) -> String {
    let key_ring = format!("{NEW_MASTER_KEY},{MASTER_KEY}");
    let output = run_command(create_command(&app.database).env("MASTER_KEYS", key_ring).arg("rotate-master-key")).await;
    output.unwrap().lines().last().unwrap().to_owned()
}

#[tokio::test]
async fn invalid_configuration_names_variable() {
    let database = TestDatabase::create().await;
    let cases = [
        ("MASTER_KEYS", "2027-01:AAAAAAAAAAAAAAAAAAAAAA==", r#"MASTER_KEYS: key "2027-01" must be 32 bytes, got 16"#),
        ("TOKEN_SECRET", "short", "TOKEN_SECRET: must be at least 32 bytes, got 5"),
        ("PUBLIC_URL", "http://etappe.example", "PUBLIC_URL: must be an https URL, got http://etappe.example/"),
        ("S3_BUCKET", "", "S3_BUCKET is not set"),
    ];

    for (name, value, expected_error) in cases {
        let result = run_command(create_command(&database).env(name, value).arg("serve")).await;

        assert_eq!(result.unwrap_err(), expected_error);
    }
}

#[tokio::test]
async fn start_fails_without_master_key_of_database() {
    let app = TestApp::start().await;

    let result = run_command(create_command(&app.database).env("MASTER_KEYS", NEW_MASTER_KEY).arg("serve")).await;

    assert_eq!(result.unwrap_err(), r#"MASTER_KEYS: key "first" is in use but not configured"#);
}

#[tokio::test]
async fn sigterm_exits_successfully_despite_open_socket() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let mut process = ServerProcess::start(&app.database).await;
    let _socket = EventSocket::subscribe(&phone.with_address(process.address)).await;

    let script = format!("kill -TERM {}", process.child.id().unwrap());
    run_command(Command::new("sh").args(["-c", &script])).await.unwrap();

    assert!(wait_for(async || process.child.try_wait().unwrap()).await.success());
}

#[tokio::test]
async fn data_is_readable_without_old_key_after_rotation() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    let weight = group.owner.push_weight().await;
    group.owner.post_message("Hallo").await;

    rotate_master_key(&app).await;

    let process = ServerProcess::spawn(create_command(&app.database).env("MASTER_KEYS", NEW_MASTER_KEY)).await;
    let client = group.owner.with_address(process.address);
    client.sign_in(&group.owner.email, PASSWORD).await.assert_success();
    assert_eq!(client.pull_records().await, json!([weight]));
    assert_eq!(client.list_post_texts().await, ["Hallo"]);
}

#[tokio::test]
async fn rotation_skips_keys_that_are_already_rewrapped() {
    let app = TestApp::start().await;
    app.create_group().await;

    assert_eq!(rotate_master_key(&app).await, "Rewrapped 4 data keys.");
    assert_eq!(rotate_master_key(&app).await, "Rewrapped 0 data keys.");
}

#[tokio::test]
async fn delete_account_accepts_id_or_address() {
    let app = TestApp::start().await;
    let group = app.create_group().await;

    for account in [group.member.user_id.to_string(), group.owner.email] {
        run_command(create_command(&app.database).args(["delete-account", &account])).await.unwrap();
    }

    assert_eq!(app.count_rows("users").await, 0);
}

#[tokio::test]
async fn delete_account_logs_user_id_for_restore_procedure() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    let output = run_command(create_command(&app.database).args(["delete-account", &phone.email])).await.unwrap();

    let log_entries: Value = output.lines().flat_map(serde_json::from_str::<Value>).collect();
    let expected_fields = json!({ "message": "account deleted", "user_id": phone.user_id });
    assert!(collect_values(&log_entries, "/fields").contains(&expected_fields), "{output}");
}

#[tokio::test]
async fn delete_account_fails_for_unknown_account() {
    let app = TestApp::start().await;

    let result = run_command(create_command(&app.database).args(["delete-account", EMAIL])).await;

    assert_eq!(result.unwrap_err(), r#"no account has the ID or address "anna@example.com""#);
}

#[tokio::test]
async fn replace_sync_epoch_changes_epoch_of_pulls() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let page = phone.pull_page(None).await;

    run_command(create_command(&app.database).arg("replace-sync-epoch")).await.unwrap();

    assert_ne!(phone.pull_page(None).await["syncEpoch"], page["syncEpoch"]);
}
