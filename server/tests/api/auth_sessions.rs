use crate::support::*;

async fn rotate_token(client: &Client, refresh_token: &str) -> String {
    get_string(&client.refresh_tokens(refresh_token).await.into_json()["refreshToken"])
}

#[tokio::test]
async fn refresh_issues_valid_access_token() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    let tokens = app.anonymous.refresh_tokens(&phone.refresh_token).await.into_json();

    app.anonymous.with_token(get_string(&tokens["accessToken"])).get("/account").await.assert_success();
}

#[tokio::test]
async fn refresh_can_be_repeated_after_lost_response() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    rotate_token(&phone, &phone.refresh_token).await;

    let successor = rotate_token(&phone, &phone.refresh_token).await;

    phone.refresh_tokens(&successor).await.assert_success();
}

#[tokio::test]
async fn reuse_after_successor_was_used_revokes_auth_session() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let successor = rotate_token(&phone, &phone.refresh_token).await;
    let latest = rotate_token(&phone, &successor).await;

    phone.refresh_tokens(&phone.refresh_token).await.assert_problem(StatusCode::UNAUTHORIZED, "invalid_refresh_token");

    phone.refresh_tokens(&latest).await.assert_problem(StatusCode::UNAUTHORIZED, "invalid_refresh_token");
}

#[tokio::test]
async fn only_one_successor_of_a_token_is_usable() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let first_successor = rotate_token(&phone, &phone.refresh_token).await;
    let second_successor = rotate_token(&phone, &phone.refresh_token).await;
    rotate_token(&phone, &first_successor).await;

    phone.refresh_tokens(&second_successor).await.assert_problem(StatusCode::UNAUTHORIZED, "invalid_refresh_token");
}

#[tokio::test]
async fn expired_refresh_token_is_refused() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    app.execute_sql("UPDATE refresh_tokens SET expires_at = now()").await;

    phone.refresh_tokens(&phone.refresh_token).await.assert_problem(StatusCode::UNAUTHORIZED, "invalid_refresh_token");
}

#[tokio::test]
async fn sign_out_revokes_only_this_phone() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let second_phone = app.create_second_phone(&phone).await;

    phone.post("/auth/sign-out", Value::Null).await.assert_success();

    phone.refresh_tokens(&phone.refresh_token).await.assert_problem(StatusCode::UNAUTHORIZED, "invalid_refresh_token");
    second_phone.get("/account").await.assert_success();
}

#[tokio::test]
async fn list_names_phones_and_marks_current_one() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    app.create_second_phone(&phone).await;

    let sessions = phone.get("/account/sessions").await.into_json();

    assert_eq!(collect_values(&sessions, "/deviceName"), ["Test phone", "Test phone"]);
    assert_eq!(collect_values(&sessions, "/isCurrent"), [false, true]);
}

#[tokio::test]
async fn revocation_signs_other_phone_out() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let session_id = get_string(&phone.get("/account/sessions").await.into_json()[0]["id"]);
    let second_phone = app.create_second_phone(&phone).await;

    second_phone.delete(&format!("/account/sessions/{session_id}")).await.assert_success();

    phone.get("/account").await.assert_problem(StatusCode::UNAUTHORIZED, "invalid_access_token");
}

#[tokio::test]
async fn revocation_ignores_auth_session_of_other_user() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let session_id = get_string(&phone.get("/account/sessions").await.into_json()[0]["id"]);

    app.create_user().await.delete(&format!("/account/sessions/{session_id}")).await;

    phone.get("/account").await.assert_success();
}
