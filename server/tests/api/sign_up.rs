use crate::support::*;

async fn confirm_sign_up(app: &TestApp, submission: &Value) -> Response {
    app.anonymous.post("/auth/sign-up/confirm", submission.clone()).await
}

fn set_incorrect_code(submission: &Value) -> Value {
    merge_objects(submission, json!({ "code": "incorrect" }))
}

#[tokio::test]
async fn confirmation_creates_account_and_signs_in() {
    let app = TestApp::start().await;

    let phone = app.sign_up(EMAIL).await;

    let account = phone.get("/account").await.into_json();
    assert_eq!(account["email"], EMAIL);
    assert_eq!(account["consent"], Value::Null);
}

#[tokio::test]
async fn unconfirmed_address_cannot_sign_in() {
    let app = TestApp::start().await;
    app.request_sign_up_code(EMAIL, Some(PASSWORD)).await;

    app.anonymous.sign_in(EMAIL, PASSWORD).await.assert_problem(StatusCode::UNAUTHORIZED, "invalid_credentials");
}

#[tokio::test]
async fn code_is_single_use() {
    let app = TestApp::start().await;
    let submission = app.request_sign_up_code(EMAIL, Some(PASSWORD)).await;
    confirm_sign_up(&app, &submission).await.assert_success();

    confirm_sign_up(&app, &submission).await.assert_problem(StatusCode::BAD_REQUEST, "code_expired");
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let app = TestApp::start().await;
    let submission = app.request_sign_up_code(EMAIL, Some(PASSWORD)).await;
    app.execute_sql("UPDATE verifications SET expires_at = expires_at - interval '10 minutes'").await;

    confirm_sign_up(&app, &submission).await.assert_problem(StatusCode::BAD_REQUEST, "code_expired");
}

#[tokio::test]
async fn code_expires_after_five_failed_attempts() {
    let app = TestApp::start().await;
    let submission = app.request_sign_up_code(EMAIL, Some(PASSWORD)).await;
    for _ in 0..5 {
        confirm_sign_up(&app, &set_incorrect_code(&submission))
            .await
            .assert_problem(StatusCode::BAD_REQUEST, "invalid_code");
    }

    confirm_sign_up(&app, &submission).await.assert_problem(StatusCode::BAD_REQUEST, "code_expired");
}

#[tokio::test]
async fn later_sign_up_does_not_replace_pending_password() {
    let app = TestApp::start().await;
    let submission = app.request_sign_up_code(EMAIL, Some(PASSWORD)).await;
    app.request_sign_up_code(EMAIL, Some(NEW_PASSWORD)).await;

    confirm_sign_up(&app, &submission).await.assert_success();

    app.anonymous.sign_in(EMAIL, NEW_PASSWORD).await.assert_problem(StatusCode::UNAUTHORIZED, "invalid_credentials");
}

#[tokio::test]
async fn pending_sign_up_expires_when_address_is_taken() {
    let app = TestApp::start().await;
    let submission = app.request_sign_up_code(EMAIL, Some(NEW_PASSWORD)).await;
    app.sign_up(EMAIL).await;

    confirm_sign_up(&app, &submission).await.assert_problem(StatusCode::BAD_REQUEST, "code_expired");
}

#[tokio::test]
async fn existing_address_responds_like_new_address() {
    let app = TestApp::start().await;
    app.sign_up(EMAIL).await;

    let verification = app.anonymous.start_sign_up(EMAIL, Some(PASSWORD)).await.into_json();

    confirm_sign_up(&app, &set_incorrect_code(&verification))
        .await
        .assert_problem(StatusCode::BAD_REQUEST, "invalid_code");
}

#[tokio::test]
async fn existing_address_receives_notice_without_code() {
    let app = TestApp::start().await;
    app.sign_up(EMAIL).await;

    app.anonymous.start_sign_up(EMAIL, Some(PASSWORD)).await.assert_success();

    let text = app.take_mail(EMAIL).await.text;
    assert!(text.contains("already has an account"));
    assert_eq!(find_code(&text), None);
}

#[tokio::test]
async fn invalid_fields_are_named() {
    let app = TestApp::start().await;
    let cases = [
        ("email", "anna".to_owned()),
        ("email", "anna@example".to_owned()),
        ("email", "anna@example.com\r\nBcc: other@example.com".to_owned()),
        ("password", "x".repeat(9)),
        ("password", "x".repeat(129)),
        ("deviceName", " ".to_owned()),
    ];

    for (field, value) in cases {
        let request = merge_objects(&create_credentials(EMAIL, Some(PASSWORD)), json!({ field: value }));
        app.anonymous.post("/auth/sign-up", request).await.assert_invalid_field(field);
    }
}

#[tokio::test]
async fn sixth_code_mail_in_an_hour_is_rate_limited() {
    let app = TestApp::start().await;
    for _ in 0..5 {
        app.anonymous.start_sign_up(EMAIL, None).await.assert_success();
    }

    app.anonymous.start_sign_up(EMAIL, None).await.assert_problem(StatusCode::TOO_MANY_REQUESTS, "rate_limited");
}
