use crate::support::*;

/// Sets every existing counter, so that a test need not send `request_count` requests.
async fn set_request_counts(app: &TestApp, request_count: i32) {
    let statement = sqlx::query("UPDATE rate_limits SET request_count = $1").bind(request_count);
    statement.execute(&app.state.pool).await.unwrap();
}

async fn assert_rate_limit(app: &TestApp, max_count: i32, send: impl AsyncFn() -> Response) {
    send().await.assert_success();
    set_request_counts(app, max_count - 1).await;

    send().await.assert_success();
    send().await.assert_problem(StatusCode::TOO_MANY_REQUESTS, "rate_limited");
}

#[tokio::test]
async fn posts_are_limited_to_100() {
    let app = TestApp::start().await;
    let group = app.create_group().await;

    assert_rate_limit(&app, 100, async || group.member.post("/group/posts", create_message("Hallo")).await).await;
}

#[tokio::test]
async fn post_reports_are_limited_to_10() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    let path = format!("{}/report", get_post_path(&group.owner.post_message("Hallo").await));

    assert_rate_limit(&app, 10, async || group.member.post(&path, Value::Null).await).await;
}

#[tokio::test]
async fn upload_targets_are_limited_to_2000() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let photo = phone.push_record("photo", json!({})).await;

    assert_rate_limit(&app, 2000, async || phone.create_upload_target(&photo, JPEG.len()).await).await;
}
