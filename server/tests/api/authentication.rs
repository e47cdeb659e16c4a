use crate::support::*;

async fn assert_protected_routes_refuse(client: &Client, expected_code: &str) {
    for operation in list_operations().iter().filter(|operation| !operation.is_public) {
        println!("{} {}", operation.method, operation.path);
        send_request(operation.build_request(client)).await.assert_problem(StatusCode::UNAUTHORIZED, expected_code);
    }
}

#[test]
fn public_routes_are_limited_to_known_prefixes() {
    for operation in list_operations().iter().filter(|operation| operation.is_public) {
        let prefixes = ["/auth/", "/health/", "/.well-known/", "/events"];
        assert!(prefixes.iter().any(|prefix| operation.path.starts_with(prefix)), "{} is public", operation.path);
    }
}

#[tokio::test]
async fn protected_routes_refuse_missing_token() {
    let app = TestApp::start().await;

    assert_protected_routes_refuse(&app.anonymous, "invalid_access_token").await;
}

#[tokio::test]
async fn protected_routes_refuse_expired_token() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    assert_protected_routes_refuse(&phone.with_expired_token(), "invalid_access_token").await;
}

#[tokio::test]
async fn protected_routes_refuse_revoked_token() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    phone.post("/auth/sign-out", Value::Null).await.assert_success();

    assert_protected_routes_refuse(&phone, "invalid_access_token").await;
}

#[tokio::test]
async fn protected_routes_refuse_invalid_signature() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (unsigned_token, _) = phone.access_token.as_ref().unwrap().rsplit_once('.').unwrap();
    let client = phone.with_token(format!("{unsigned_token}.{}", "A".repeat(43)));

    assert_protected_routes_refuse(&client, "invalid_access_token").await;
}

#[tokio::test]
async fn protected_routes_report_deleted_account_to_expired_token() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    phone.delete("/account").await.assert_success();

    assert_protected_routes_refuse(&phone.with_expired_token(), "account_deleted").await;
}
