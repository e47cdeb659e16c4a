use crate::support::*;

async fn sign_in(app: &TestApp, assertion: &Value) -> Response {
    let request = json!({ "passkey": assertion, "language": "en", "deviceName": "Test phone" });
    app.anonymous.post("/auth/sign-in/passkey", request).await
}

async fn remove_first_passkey(phone: &Phone, reauthentication: Value) -> Response {
    let id = get_string(&phone.get("/account/passkeys").await.into_json()[0]["id"]);
    phone.post(&format!("/account/passkeys/{id}/remove"), json!({ "reauthentication": reauthentication })).await
}

#[tokio::test]
async fn passkey_signs_in_without_address() {
    let app = TestApp::start().await;
    let (phone, mut authenticator) = app.sign_up_with_passkey(EMAIL).await;

    let result = sign_in(&app, &authenticator.create_assertion(&app.anonymous).await).await.into_json();

    assert_eq!(result["userId"], json!(phone.user_id));
}

#[tokio::test]
async fn sign_up_without_password_requires_passkey() {
    let app = TestApp::start().await;
    let submission = app.request_sign_up_code(EMAIL, None).await;

    app.anonymous.post("/auth/sign-up/confirm", submission).await.assert_invalid_field("passkey");
}

#[tokio::test]
async fn passkey_account_accepts_no_password() {
    let app = TestApp::start().await;
    app.sign_up_with_passkey(EMAIL).await;

    app.anonymous.sign_in(EMAIL, "").await.assert_problem(StatusCode::UNAUTHORIZED, "invalid_credentials");
}

#[tokio::test]
async fn registration_requires_discoverable_credential() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    let ceremony = phone.start_passkey_registration(PASSWORD).await.into_json();

    assert_eq!(ceremony["options"]["authenticatorSelection"]["residentKey"], "required");
}

#[tokio::test]
async fn registration_requires_current_password() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    let response = phone.start_passkey_registration("incorrect").await;

    response.assert_problem(StatusCode::FORBIDDEN, "reauthentication_failed");
}

#[tokio::test]
async fn registration_of_other_user_is_refused() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let passkey = Authenticator::new().create_attestation(phone.start_passkey_registration(PASSWORD).await.into_json());

    let request = json!({ "passkey": passkey, "deviceName": "Pixel" });
    let response = app.create_user().await.post("/account/passkeys", request).await;

    response.assert_problem(StatusCode::BAD_REQUEST, "invalid_passkey");
}

#[tokio::test]
async fn assertion_is_single_use() {
    let app = TestApp::start().await;
    let (phone, mut authenticator) = app.sign_up_with_passkey(EMAIL).await;
    let assertion = authenticator.create_assertion(&phone).await;
    sign_in(&app, &assertion).await.assert_success();

    sign_in(&app, &assertion).await.assert_problem(StatusCode::BAD_REQUEST, "invalid_passkey");
}

#[tokio::test]
async fn assertion_from_other_origin_is_refused() {
    let app = TestApp::start().await;
    let (phone, mut authenticator) = app.sign_up_with_passkey(EMAIL).await;
    authenticator.origin = "https://other.api.etappe.example".to_owned();

    sign_in(&app, &authenticator.create_assertion(&phone).await)
        .await
        .assert_problem(StatusCode::BAD_REQUEST, "invalid_passkey");
}

#[tokio::test]
async fn assertion_from_android_app_is_accepted() {
    let app = TestApp::start().await;
    let (phone, mut authenticator) = app.sign_up_with_passkey(EMAIL).await;
    // The configured fingerprint in unpadded base64url.
    authenticator.origin = format!("android:apk-key-hash:{}-_s", "-_v7".repeat(10));

    sign_in(&app, &authenticator.create_assertion(&phone).await).await.assert_success();
}

#[tokio::test]
async fn added_passkey_is_listed() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    phone.add_passkey("Pixel").await;

    assert_eq!(collect_values(&phone.get("/account/passkeys").await.into_json(), "/deviceName"), ["Pixel"]);
}

#[tokio::test]
async fn removed_passkey_cannot_sign_in() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let mut authenticator = phone.add_passkey("Pixel").await;

    remove_first_passkey(&phone, create_reauthentication(PASSWORD)).await.assert_success();

    sign_in(&app, &authenticator.create_assertion(&phone).await)
        .await
        .assert_problem(StatusCode::BAD_REQUEST, "invalid_passkey");
}

#[tokio::test]
async fn last_credential_cannot_be_removed() {
    let app = TestApp::start().await;
    let (phone, mut authenticator) = app.sign_up_with_passkey(EMAIL).await;

    let response = remove_first_passkey(&phone, authenticator.create_reauthentication(&phone).await).await;

    response.assert_problem(StatusCode::CONFLICT, "last_credential");
    sign_in(&app, &authenticator.create_assertion(&phone).await).await.assert_success();
}

#[tokio::test]
async fn passkey_of_other_user_does_not_reauthenticate() {
    let app = TestApp::start().await;
    let (_, mut other_authenticator) = app.sign_up_with_passkey(EMAIL).await;
    let phone = app.create_user().await;
    phone.add_passkey("Pixel").await;

    let response = remove_first_passkey(&phone, other_authenticator.create_reauthentication(&phone).await).await;

    response.assert_problem(StatusCode::FORBIDDEN, "reauthentication_failed");
}
