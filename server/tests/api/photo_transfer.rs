use crate::support::*;

const MAX_PHOTO_BYTES: usize = 10 * 1024 * 1024;

#[tokio::test]
async fn second_phone_downloads_uploaded_file() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    phone.upload_photo().await;
    let second_phone = app.create_second_phone(&phone).await;

    let remote_key = get_string(&second_phone.pull_records().await[0]["data"]["remoteKey"]);
    let response = second_phone.get(&format!("/photos/{remote_key}")).await;

    assert_eq!(response.headers["content-type"], "image/jpeg");
    assert_eq!(response.bytes, JPEG);
}

#[tokio::test]
async fn completed_upload_appears_in_next_pull_with_same_updated_at() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (photo, path) = phone.prepare_upload().await;
    let page = phone.pull_page(None).await;

    phone.put_file(&path, JPEG).await.assert_success();

    let record = &phone.pull_page(Some(&page)).await["records"][0];
    assert!(path.ends_with(&get_string(&record["data"]["remoteKey"])));
    assert_eq!(record["updatedAt"], photo["updatedAt"]);
}

#[tokio::test]
async fn pushed_remote_key_is_ignored() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (photo, path) = phone.upload_photo().await;

    phone.push_change(&edit_record(&photo, json!({ "remoteKey": Uuid::new_v4() }))).await;

    assert!(path.ends_with(&get_string(&phone.pull_records().await[0]["data"]["remoteKey"])));
}

#[tokio::test]
async fn key_of_other_user_responds_like_missing_key() {
    let app = TestApp::start().await;
    let (_, path) = app.create_user().await.upload_photo().await;
    let other_user = app.create_user().await;

    other_user.get(&path).await.assert_problem(StatusCode::NOT_FOUND, "not_found");
    other_user.put_file(&path, JPEG).await.assert_problem(StatusCode::NOT_FOUND, "not_found");
    other_user.delete(&path).await.assert_problem(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn upload_target_requires_photo_record() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    let response = phone.create_upload_target(&phone.create_record("photo", json!({})), JPEG.len()).await;

    response.assert_problem(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn upload_target_allows_at_most_ten_megabytes() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let photo = phone.push_record("photo", json!({})).await;

    phone.create_upload_target(&photo, MAX_PHOTO_BYTES).await.assert_success();
    phone
        .create_upload_target(&photo, MAX_PHOTO_BYTES + 1)
        .await
        .assert_problem(StatusCode::PAYLOAD_TOO_LARGE, "photo_too_large");
}

#[tokio::test]
async fn upload_target_beyond_quota_is_refused() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    phone.upload_photo().await;
    app.execute_sql("UPDATE photo_objects SET size_bytes = 1024 * 1024 * 1024").await;

    let response = phone.create_upload_target(&phone.push_record("photo", json!({})).await, 1).await;

    response.assert_problem(StatusCode::CONFLICT, "photo_quota_exceeded");
}

#[tokio::test]
async fn file_other_than_jpeg_is_refused() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (_, path) = phone.prepare_upload().await;

    phone.put_file(&path, b"\x89PNG\r\n").await.assert_problem(StatusCode::UNSUPPORTED_MEDIA_TYPE, "photo_not_jpeg");
}

#[tokio::test]
async fn file_must_have_declared_size() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (_, path) = phone.prepare_upload().await;

    phone.put_file(&path, &JPEG.repeat(2)).await.assert_problem(StatusCode::PAYLOAD_TOO_LARGE, "photo_too_large");
    phone.put_file(&path, &JPEG[..8]).await.assert_problem(StatusCode::BAD_REQUEST, "invalid_request");
    assert_eq!(app.object_store.object_count(), 0);
}

#[tokio::test]
async fn repeated_upload_keeps_file() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (_, path) = phone.upload_photo().await;

    phone.put_file(&path, JPEG).await.assert_success();

    assert_eq!(phone.get(&path).await.bytes, JPEG);
}

#[tokio::test]
async fn upload_to_new_target_replaces_previous_file() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (photo, _) = phone.upload_photo().await;
    let new_path = get_photo_path(phone.create_upload_target(&photo, JPEG.len()).await);

    phone.put_file(&new_path, JPEG).await.assert_success();

    wait_until(async || app.object_store.object_count() == 1).await;
    assert_eq!(phone.get(&new_path).await.bytes, JPEG);
}

#[tokio::test]
async fn upload_can_be_retried_after_store_outage() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (_, path) = phone.prepare_upload().await;
    app.object_store.outage.start();
    phone.put_file(&path, JPEG).await.assert_unavailable();

    app.object_store.outage.end();

    phone.put_file(&path, JPEG).await.assert_success();
}
