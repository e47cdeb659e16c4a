use crate::support::*;

const NEW_EMAIL: &str = "new@example.com";

async fn start_email_change(phone: &Phone, current_password: &str) -> Response {
    let request = json!({ "reauthentication": create_reauthentication(current_password), "email": NEW_EMAIL });
    phone.post("/account/email", request).await
}

async fn change_email(app: &TestApp, phone: &Phone) {
    let submission = app.take_code_submission(start_email_change(phone, PASSWORD).await, NEW_EMAIL).await;
    phone.post("/account/email/confirm", submission).await.assert_success();
}

#[tokio::test]
async fn email_change_requires_current_password() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    start_email_change(&phone, "incorrect").await.assert_problem(StatusCode::FORBIDDEN, "reauthentication_failed");
}

#[tokio::test]
async fn email_change_replaces_address() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    change_email(&app, &phone).await;

    app.anonymous.sign_in(NEW_EMAIL, PASSWORD).await.assert_success();
    app.anonymous.sign_in(&phone.email, PASSWORD).await.assert_problem(StatusCode::UNAUTHORIZED, "invalid_credentials");
}

#[tokio::test]
async fn email_change_notifies_old_address() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    change_email(&app, &phone).await;

    assert!(app.take_mail(&phone.email).await.text.contains("a different e-mail address"));
}

#[tokio::test]
async fn email_change_to_existing_address_sends_no_code() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    app.sign_up(NEW_EMAIL).await;

    start_email_change(&phone, PASSWORD).await.assert_success();

    assert_eq!(find_code(&app.take_mail(NEW_EMAIL).await.text), None);
}

#[tokio::test]
async fn email_change_cannot_be_confirmed_by_other_user() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let submission = app.take_code_submission(start_email_change(&phone, PASSWORD).await, NEW_EMAIL).await;

    let response = app.create_user().await.post("/account/email/confirm", submission).await;

    response.assert_problem(StatusCode::BAD_REQUEST, "code_expired");
}
