use crate::support::*;

async fn fail_sign_ins(app: &TestApp, attempt_count: usize) {
    for _ in 0..attempt_count {
        app.anonymous.sign_in(EMAIL, "incorrect").await.assert_problem(StatusCode::UNAUTHORIZED, "invalid_credentials");
    }
}

#[tokio::test]
async fn address_ignores_case_and_surrounding_spaces() {
    let app = TestApp::start().await;
    let phone = app.sign_up(EMAIL).await;

    let result = app.anonymous.sign_in(" Anna@Example.com ", PASSWORD).await.into_json();

    assert_eq!(result["userId"], json!(phone.user_id));
}

#[tokio::test]
async fn unknown_address_responds_like_incorrect_password() {
    let app = TestApp::start().await;
    app.sign_up(EMAIL).await;

    let known = app.anonymous.sign_in(EMAIL, "incorrect").await;
    let unknown = app.anonymous.sign_in("unknown@example.com", "incorrect").await;

    known.assert_problem(StatusCode::UNAUTHORIZED, "invalid_credentials");
    assert_eq!(known.bytes, unknown.bytes);
}

#[tokio::test]
async fn is_onboarded_once_profile_exists() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    assert_eq!(app.anonymous.sign_in(&phone.email, PASSWORD).await.into_json()["isOnboarded"], false);

    phone.push_record("profile", json!({})).await;

    assert_eq!(app.anonymous.sign_in(&phone.email, PASSWORD).await.into_json()["isOnboarded"], true);
}

#[tokio::test]
async fn eleventh_attempt_is_rate_limited_with_retry_after() {
    let app = TestApp::start().await;
    app.sign_up(EMAIL).await;
    fail_sign_ins(&app, 10).await;

    let response = app.anonymous.sign_in(EMAIL, PASSWORD).await;

    response.assert_problem(StatusCode::TOO_MANY_REQUESTS, "rate_limited");
    let retry_after_seconds: u32 = response.headers["retry-after"].to_str().unwrap().parse().unwrap();
    assert!((1..=900).contains(&retry_after_seconds));
}

#[tokio::test]
async fn rate_limit_ends_with_its_window() {
    let app = TestApp::start().await;
    app.sign_up(EMAIL).await;
    fail_sign_ins(&app, 10).await;
    app.execute_sql("UPDATE rate_limits SET expires_at = now()").await;

    app.anonymous.sign_in(EMAIL, PASSWORD).await.assert_success();
}

#[tokio::test]
async fn successful_sign_in_resets_rate_limit() {
    let app = TestApp::start().await;
    app.sign_up(EMAIL).await;
    fail_sign_ins(&app, 9).await;
    app.anonymous.sign_in(EMAIL, PASSWORD).await.assert_success();

    app.anonymous.sign_in(EMAIL, PASSWORD).await.assert_success();
}

#[tokio::test]
async fn sign_in_overlapping_password_change_is_refused() {
    let app = TestApp::start().await;
    let phone = app.sign_up(EMAIL).await;

    let (_, response) = app.overlap_requests(phone.change_password(PASSWORD), phone.sign_in(EMAIL, PASSWORD)).await;

    response.assert_problem(StatusCode::UNAUTHORIZED, "invalid_credentials");
}
