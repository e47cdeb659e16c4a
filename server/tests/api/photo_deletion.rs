use crate::support::*;

fn create_move_tombstone(photo: &Value) -> Value {
    merge_objects(&create_tombstone(photo), json!({ "deletionReason": "moved_to_device" }))
}

async fn wait_until_store_is_empty(app: &TestApp) {
    wait_until(async || app.object_store.object_count() == 0 && app.count_rows("photo_objects").await == 0).await;
}

#[tokio::test]
async fn deletion_removes_object_and_remote_key() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (photo, path) = phone.upload_photo().await;

    phone.delete(&path).await.assert_success();

    assert_eq!(app.object_store.object_count(), 0);
    assert_eq!(phone.pull_records().await, json!([photo]));
}

#[tokio::test]
async fn deletion_is_not_confirmed_while_store_holds_object() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (_, path) = phone.upload_photo().await;
    app.object_store.outage.start();

    for _ in 0..2 {
        phone.delete(&path).await.assert_unavailable();
    }
}

#[tokio::test]
async fn tombstone_deletes_object() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (photo, _) = phone.upload_photo().await;

    phone.push_change(&create_tombstone(&photo)).await;

    wait_until_store_is_empty(&app).await;
}

#[tokio::test]
async fn photo_restored_by_newer_edit_has_no_remote_key() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (photo, _) = phone.upload_photo().await;
    phone.push_change(&create_tombstone(&photo)).await;

    phone.push_change(&merge_objects(&photo, json!({ "updatedAt": chrono::Utc::now() }))).await;

    assert_eq!(phone.pull_records().await[0]["data"], photo["data"]);
}

#[tokio::test]
async fn tombstone_keeps_deletion_reason() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (photo, _) = phone.upload_photo().await;
    let tombstone = create_move_tombstone(&photo);

    phone.push_change(&tombstone).await;

    assert_eq!(phone.pull_records().await, json!([tombstone]));
}

#[tokio::test]
async fn newer_edit_does_not_restore_photo_moved_to_device() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (photo, _) = phone.upload_photo().await;
    let tombstone = create_move_tombstone(&photo);
    phone.push_change(&tombstone).await;

    let result = phone.push_change(&merge_objects(&photo, json!({ "updatedAt": chrono::Utc::now() }))).await;

    assert_eq!(result, json!({ "status": "stale", "record": tombstone }));
}

#[tokio::test]
async fn tombstone_during_upload_leaves_no_object() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (photo, path) = phone.prepare_upload().await;

    let (response, _) = app.interrupt_upload(&phone, &path, phone.push_change(&create_tombstone(&photo))).await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
    wait_until_store_is_empty(&app).await;
}

#[tokio::test]
async fn tombstone_overlapping_upload_completion_leaves_no_object() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (photo, path) = phone.prepare_upload().await;
    let tombstone = create_tombstone(&photo);

    let (_, response) = app.overlap_requests(phone.push_change(&tombstone), phone.put_file(&path, JPEG)).await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
    wait_until_store_is_empty(&app).await;
}

#[tokio::test]
async fn deletion_of_replaced_file_keeps_new_file() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (photo, old_path) = phone.upload_photo().await;
    let new_path = get_photo_path(phone.create_upload_target(&photo, JPEG.len()).await);

    let (_, deletion) = app.overlap_requests(phone.put_file(&new_path, JPEG), phone.delete(&old_path)).await;

    assert!([StatusCode::NO_CONTENT, StatusCode::NOT_FOUND].contains(&deletion.status));
    assert!(new_path.ends_with(&get_string(&phone.pull_records().await[0]["data"]["remoteKey"])));
    assert_eq!(phone.get(&new_path).await.bytes, JPEG);
}

#[tokio::test]
async fn account_deletion_during_upload_leaves_no_object() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (_, path) = phone.prepare_upload().await;

    let (response, _) = app.interrupt_upload(&phone, &path, phone.delete("/account")).await;

    response.assert_problem(StatusCode::UNAUTHORIZED, "account_deleted");
    wait_until_store_is_empty(&app).await;
}

#[tokio::test]
async fn sweep_removes_only_expired_incomplete_uploads() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (_, stored_path) = phone.upload_photo().await;
    let (_, expired_path) = phone.prepare_upload().await;
    app.execute_sql("UPDATE photo_objects SET created_at = now() - interval '61 minutes'").await;
    let (_, recent_path) = phone.prepare_upload().await;

    app.run_maintenance().await;

    phone.put_file(&expired_path, JPEG).await.assert_problem(StatusCode::NOT_FOUND, "not_found");
    phone.put_file(&recent_path, JPEG).await.assert_success();
    phone.get(&stored_path).await.assert_success();
}
