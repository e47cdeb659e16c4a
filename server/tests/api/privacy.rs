use crate::support::*;

const MARKER: &str = "marker-";

/// Submits `MARKER` in every text field and a file, and returns it with the account's other secrets.
async fn submit_markers(app: &TestApp) -> Vec<String> {
    let email = "marker-address@example.com";
    let request = merge_objects(&create_credentials(email, Some(PASSWORD)), json!({ "deviceName": "marker-device" }));
    let submission = app.take_code_submission(app.anonymous.post("/auth/sign-up", request).await, email).await;
    let phone = app.create_phone(app.anonymous.post("/auth/sign-up/confirm", submission).await);
    phone.record_consent().await;

    // The text fields are those that have a case for their length.
    for case in VALIDATION_CASES["cases"].as_array().unwrap().iter().filter(|case| case["repeat"].is_number()) {
        let record = phone.create_record(&get_string(&case["entity"]), json!({ get_string(&case["field"]): MARKER }));
        phone.push_change(&record).await;
    }
    phone.push_change(&phone.create_record("weight_entry", json!({ "weightKg": "marker-invalid" }))).await;
    phone.get("/marker-path?since=marker-query").await;
    phone.upload_photo().await;
    let invite_code = get_string(&phone.create_group("marker-group").await.into_json()["inviteCode"]);

    // The outage keeps the following mails in the queue.
    app.mailer.outage.start();
    phone.add_passkey("marker-passkey").await;
    phone.report_post(&phone.post_message("marker-post").await).await;
    let request = json!({ "reauthentication": create_reauthentication(PASSWORD), "email": "marker-new@example.com" });
    phone.post("/account/email", request).await.assert_success();
    phone.start_sign_up("marker-pending@example.com", Some("marker-password")).await.assert_success();
    wait_until(async || app.mailer.outage.failure_count() >= 4).await;

    vec![MARKER.to_owned(), PASSWORD.to_owned(), invite_code, phone.access_token.clone().unwrap(), phone.refresh_token]
}

#[tokio::test]
async fn database_holds_no_plaintext() {
    let app = TestApp::start().await;

    for secret in submit_markers(&app).await {
        assert_eq!(app.find_tables_containing(&secret).await, [""; 0], "{secret}");
    }
}

#[tokio::test]
async fn logs_hold_no_plaintext() {
    let app = TestApp::start().await;

    for secret in submit_markers(&app).await {
        assert_eq!(read_logs().lines().find(|line| line.contains(&secret)), None);
    }
}

#[tokio::test]
async fn object_store_holds_no_plaintext() {
    let app = TestApp::start().await;

    app.create_user().await.upload_photo().await;

    let objects = app.object_store.objects.lock().unwrap();
    assert!(!String::from_utf8_lossy(objects.values().next().unwrap()).contains(MARKER));
}
