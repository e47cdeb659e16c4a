use crate::support::*;

async fn request_reset_code(app: &TestApp, email: &str) -> Value {
    app.take_code_submission(app.anonymous.start_password_reset(email).await, email).await
}

async fn confirm_reset(app: &TestApp, submission: &Value, new_password: &str) -> Response {
    let request = merge_objects(submission, json!({ "newPassword": new_password, "deviceName": "New phone" }));
    app.anonymous.post("/auth/password-reset/confirm", request).await
}

#[tokio::test]
async fn reset_replaces_password() {
    let app = TestApp::start().await;
    app.sign_up(EMAIL).await;

    confirm_reset(&app, &request_reset_code(&app, EMAIL).await, NEW_PASSWORD).await.assert_success();

    app.anonymous.sign_in(EMAIL, NEW_PASSWORD).await.assert_success();
    app.anonymous.sign_in(EMAIL, PASSWORD).await.assert_problem(StatusCode::UNAUTHORIZED, "invalid_credentials");
}

#[tokio::test]
async fn reset_leaves_only_new_phone_signed_in() {
    let app = TestApp::start().await;
    let old_phone = app.sign_up(EMAIL).await;

    let new_phone = app.create_phone(confirm_reset(&app, &request_reset_code(&app, EMAIL).await, NEW_PASSWORD).await);

    new_phone.get("/account").await.assert_success();
    old_phone.get("/account").await.assert_problem(StatusCode::UNAUTHORIZED, "invalid_access_token");
}

#[tokio::test]
async fn code_is_single_use() {
    let app = TestApp::start().await;
    app.sign_up(EMAIL).await;
    let submission = request_reset_code(&app, EMAIL).await;
    confirm_reset(&app, &submission, NEW_PASSWORD).await.assert_success();

    confirm_reset(&app, &submission, PASSWORD).await.assert_problem(StatusCode::BAD_REQUEST, "code_expired");
}

#[tokio::test]
async fn invalid_password_does_not_consume_code() {
    let app = TestApp::start().await;
    app.sign_up(EMAIL).await;
    let submission = request_reset_code(&app, EMAIL).await;
    confirm_reset(&app, &submission, "short").await.assert_invalid_field("newPassword");

    confirm_reset(&app, &submission, NEW_PASSWORD).await.assert_success();
}

#[tokio::test]
async fn unknown_address_responds_like_known_address() {
    let app = TestApp::start().await;

    let verification = app.anonymous.start_password_reset(EMAIL).await.into_json();

    let submission = merge_objects(&verification, json!({ "code": "123456" }));
    confirm_reset(&app, &submission, NEW_PASSWORD).await.assert_problem(StatusCode::BAD_REQUEST, "invalid_code");
}

#[tokio::test]
async fn sign_up_code_cannot_reset_password() {
    let app = TestApp::start().await;
    let submission = app.request_sign_up_code(EMAIL, None).await;
    app.sign_up(EMAIL).await;

    confirm_reset(&app, &submission, NEW_PASSWORD).await.assert_problem(StatusCode::BAD_REQUEST, "code_expired");
}

#[tokio::test]
async fn credential_change_cancels_pending_reset() {
    let app = TestApp::start().await;
    let phone = app.sign_up(EMAIL).await;
    let submission = request_reset_code(&app, EMAIL).await;

    phone.add_passkey("Pixel").await;

    confirm_reset(&app, &submission, NEW_PASSWORD).await.assert_problem(StatusCode::BAD_REQUEST, "code_expired");
}

#[tokio::test]
async fn overlapping_password_change_cannot_undo_reset() {
    let app = TestApp::start().await;
    let old_phone = app.sign_up(EMAIL).await;
    let submission = request_reset_code(&app, EMAIL).await;
    let reset = confirm_reset(&app, &submission, "the password of the reset");

    let (_, change_response) = app.overlap_requests(reset, old_phone.change_password(PASSWORD)).await;

    change_response.assert_problem(StatusCode::UNAUTHORIZED, "invalid_access_token");
    app.anonymous.sign_in(EMAIL, "the password of the reset").await.assert_success();
}
