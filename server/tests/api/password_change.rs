use crate::support::*;

#[tokio::test]
async fn password_change_replaces_password() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    phone.change_password(PASSWORD).await.assert_success();

    app.anonymous.sign_in(&phone.email, NEW_PASSWORD).await.assert_success();
    app.anonymous.sign_in(&phone.email, PASSWORD).await.assert_problem(StatusCode::UNAUTHORIZED, "invalid_credentials");
}

#[tokio::test]
async fn password_change_signs_only_other_phones_out() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let second_phone = app.create_second_phone(&phone).await;

    phone.change_password(PASSWORD).await.assert_success();

    phone.get("/account").await.assert_success();
    second_phone.get("/account").await.assert_problem(StatusCode::UNAUTHORIZED, "invalid_access_token");
}

#[tokio::test]
async fn password_change_notifies_address() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    phone.change_password(PASSWORD).await.assert_success();

    assert!(app.take_mail(&phone.email).await.text.contains("Your password was changed."));
}

#[tokio::test]
async fn password_change_requires_current_password() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    phone.change_password("incorrect").await.assert_problem(StatusCode::FORBIDDEN, "reauthentication_failed");
}

#[tokio::test]
async fn eleventh_reauthentication_is_rate_limited() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    for _ in 0..10 {
        phone.change_password("incorrect").await;
    }

    phone.change_password(PASSWORD).await.assert_problem(StatusCode::TOO_MANY_REQUESTS, "rate_limited");
}
