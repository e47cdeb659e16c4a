use std::time::Duration;

use etappe_server::limits::ConcurrencyLimit;

use crate::support::*;

/// Returns a server with one permit for photo transfers, and its limit of one permit for password hashing.
async fn start_with_single_permits() -> (TestApp, ConcurrencyLimit) {
    let create_limit = || ConcurrencyLimit::new(1, Duration::from_millis(100));
    let password_hashing = create_limit();
    let app = TestApp::start_with(|config, _| {
        config.limits.photo_transfers = create_limit();
        config.limits.password_hashing = password_hashing.clone();
    })
    .await;
    (app, password_hashing)
}

#[tokio::test]
async fn sign_in_beyond_hashing_limit_is_refused() {
    let (app, password_hashing) = start_with_single_permits().await;
    app.sign_up(EMAIL).await;
    let _permit = password_hashing.acquire().await.unwrap();

    for email in [EMAIL, "unknown@example.com"] {
        app.anonymous.sign_in(email, PASSWORD).await.assert_unavailable();
    }
}

#[tokio::test]
async fn sign_up_beyond_hashing_limit_is_refused() {
    let (app, password_hashing) = start_with_single_permits().await;
    let _permit = password_hashing.acquire().await.unwrap();

    app.anonymous.start_sign_up(EMAIL, Some(PASSWORD)).await.assert_unavailable();
}

#[tokio::test]
async fn sync_works_at_hashing_limit() {
    let (app, password_hashing) = start_with_single_permits().await;
    let phone = app.create_user().await;
    let _permit = password_hashing.acquire().await.unwrap();

    let weight = phone.push_weight().await;

    assert_eq!(phone.pull_records().await, json!([weight]));
}

#[tokio::test]
async fn upload_beyond_transfer_limit_is_refused() {
    let (app, _) = start_with_single_permits().await;
    let phone = app.create_user().await;
    let (_, first_path) = phone.prepare_upload().await;
    let (_, second_path) = phone.prepare_upload().await;

    let (_, response) = app.interrupt_upload(&phone, &first_path, phone.put_file(&second_path, JPEG)).await;

    response.assert_unavailable();
}

#[tokio::test]
async fn download_beyond_transfer_limit_is_refused() {
    let (app, _) = start_with_single_permits().await;
    let phone = app.create_user().await;
    let (_, stored_path) = phone.upload_photo().await;
    let (_, upload_path) = phone.prepare_upload().await;

    let (_, response) = app.interrupt_upload(&phone, &upload_path, phone.get(&stored_path)).await;

    response.assert_unavailable();
}

#[tokio::test]
async fn failed_upload_releases_its_permit() {
    let (app, _) = start_with_single_permits().await;
    let phone = app.create_user().await;
    let (_, path) = phone.prepare_upload().await;
    phone.put_file(&path, &JPEG[..8]).await.assert_problem(StatusCode::BAD_REQUEST, "invalid_request");

    phone.put_file(&path, JPEG).await.assert_success();
}
