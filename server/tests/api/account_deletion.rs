use crate::support::*;

/// Returns users who together have rows in every table.
async fn populate_tables(app: &TestApp) -> [Phone; 2] {
    let group = app.create_group().await;
    let removed_member = app.add_member(&group).await;
    group.owner.remove_member(&removed_member).await;
    group.owner.block_member(&group.member).await;

    let phone = group.member;
    phone.block_member(&group.owner).await;
    phone.push_changes(phone.create_record_of_each_entity()).await;
    phone.upload_photo().await;
    phone.add_passkey("Pixel").await;
    phone.start_passkey_registration(PASSWORD).await.assert_success();
    app.mailer.outage.start();
    phone.start_password_reset(&phone.email).await.assert_success();
    phone.report_post(&phone.post_message("Hallo").await).await;
    [phone, removed_member]
}

#[tokio::test]
async fn no_table_holds_user_id_after_deletion() {
    let app = TestApp::start().await;
    let phones = populate_tables(&app).await;
    for (table, rows) in app.dump_tables().await {
        assert!(!rows.is_empty(), "{table} is empty: add it to populate_tables, and to the export if it is personal");
    }
    // The outage keeps the rows of photo_objects.
    app.object_store.outage.start();

    for phone in phones {
        phone.delete("/account").await.assert_success();

        assert_eq!(app.find_tables_containing(&phone.user_id.to_string()).await, [""; 0]);
    }
}

#[tokio::test]
async fn deleted_account_cannot_sign_in() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    phone.delete("/account").await.assert_success();

    app.anonymous.sign_in(&phone.email, PASSWORD).await.assert_problem(StatusCode::UNAUTHORIZED, "invalid_credentials");
}

#[tokio::test]
async fn deletion_removes_own_photo_objects_before_responding() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    phone.upload_photo().await;
    let other_user = app.create_user().await;
    let (_, other_path) = other_user.upload_photo().await;

    phone.delete("/account").await.assert_success();

    assert_eq!(app.object_store.object_count(), 1);
    assert_eq!(other_user.get(&other_path).await.bytes, JPEG);
}

#[tokio::test]
async fn job_deletes_objects_after_store_outage() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    phone.upload_photo().await;
    app.object_store.outage.start();
    phone.delete("/account").await.assert_success();
    wait_until(async || app.object_store.outage.failure_count() >= 2).await;

    app.object_store.outage.end();

    wait_until(async || app.object_store.object_count() == 0).await;
}

#[tokio::test]
async fn sweep_deletes_objects_after_outage_longer_than_job_retries() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    phone.upload_photo().await;
    // A job that is never stored has the same effect as one that used up its retries.
    app.execute_sql("CREATE RULE discard_jobs AS ON INSERT TO apalis.jobs DO INSTEAD NOTHING").await;
    app.object_store.outage.start();
    phone.delete("/account").await.assert_success();
    app.object_store.outage.end();
    assert_eq!(app.object_store.object_count(), 1);

    app.run_maintenance().await;

    assert_eq!(app.object_store.object_count(), 0);
}

#[tokio::test]
async fn deletion_of_owner_dissolves_group() {
    let app = TestApp::start().await;
    let group = app.create_group().await;

    group.owner.delete("/account").await.assert_success();

    assert_eq!(group.member.get("/group").await.into_json(), json!({ "group": null, "departureReason": "dissolved" }));
}
