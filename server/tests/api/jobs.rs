use crate::support::*;

#[tokio::test]
async fn refused_mail_is_retried() {
    let app = TestApp::start().await;
    app.mailer.outage.start();
    app.anonymous.start_sign_up(EMAIL, None).await.assert_success();
    wait_until(async || app.mailer.outage.failure_count() >= 2).await;

    app.mailer.outage.end();

    assert!(find_code(&app.take_mail(EMAIL).await.text).is_some());
}

#[tokio::test]
async fn sent_mail_is_deleted() {
    let app = TestApp::start().await;

    app.request_sign_up_code(EMAIL, None).await;

    wait_until(async || app.count_rows("outgoing_mails").await == 0).await;
}

#[tokio::test]
async fn maintenance_purges_rows_once_expired() {
    let app = TestApp::start().await;
    app.create_user().await;
    app.request_sign_up_code(EMAIL, None).await;
    app.anonymous.post("/auth/passkey-options", Value::Null).await.assert_success();
    let tables = ["verifications", "passkey_ceremonies", "rate_limits", "refresh_tokens", "auth_sessions"];
    app.run_maintenance().await;
    for table in tables {
        assert_ne!(app.count_rows(table).await, 0, "{table}");
    }

    app.execute_sql(
        "UPDATE verifications SET expires_at = now(); UPDATE passkey_ceremonies SET expires_at = now();
         UPDATE rate_limits SET expires_at = now(); UPDATE refresh_tokens SET expires_at = now()",
    )
    .await;
    app.run_maintenance().await;

    for table in tables {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
}

#[tokio::test]
async fn maintenance_purges_finished_jobs() {
    let app = TestApp::start().await;
    app.request_sign_up_code(EMAIL, None).await;
    wait_until(async || app.count_rows("apalis.jobs WHERE status <> 'Done'").await == 0).await;

    app.run_maintenance().await;

    assert_eq!(app.count_rows("apalis.jobs").await, 0);
}

#[tokio::test]
async fn maintenance_keeps_old_tombstones() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let tombstone = create_tombstone(&phone.create_weight());
    phone.push_change(&tombstone).await;
    app.execute_sql("UPDATE diary_records SET synced_at = synced_at - interval '10 years'").await;

    app.run_maintenance().await;

    assert_eq!(phone.pull_records().await, json!([tombstone]));
}
