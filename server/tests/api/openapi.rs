use crate::support::*;

const COMMITTED_DOCUMENT: &str = include_str!("../../openapi.json");

pub struct Operation {
    pub method: Method,
    pub path: String,
    is_public: bool,
    has_json_body: bool,
}

impl Operation {
    fn build_request(&self, client: &Client) -> reqwest::RequestBuilder {
        let id = Uuid::new_v4().to_string();
        client.build_request(self.method.clone(), &self.path.replace("{id}", &id).replace("{key}", &id))
    }
}

pub fn list_operations() -> Vec<Operation> {
    let document: Value = serde_json::from_str(COMMITTED_DOCUMENT).unwrap();
    let mut operations = Vec::new();
    for (path, path_item) in document["paths"].as_object().unwrap() {
        for (method, operation) in path_item.as_object().unwrap() {
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                is_public: operation["security"] == json!([{}]),
                has_json_body: operation["requestBody"]["content"]["application/json"].is_object(),
            });
        }
    }
    operations
}

async fn assert_protected_routes_refuse(client: &Client, expected_code: &str) {
    for operation in list_operations().iter().filter(|operation| !operation.is_public) {
        println!("{} {}", operation.method, operation.path);
        send_request(operation.build_request(client)).await.assert_problem(StatusCode::UNAUTHORIZED, expected_code);
    }
}

#[test]
fn committed_document_is_current() {
    let document = etappe_server::http::create_openapi().to_pretty_json().unwrap();

    assert!(COMMITTED_DOCUMENT.trim_end() == document, "openapi.json is stale; run `npm run generate:api`");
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

#[tokio::test]
async fn json_routes_refuse_malformed_body() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let bodies = [String::new(), "{}".to_owned(), "<html>".to_owned(), r#"{"a":"#.repeat(5000)];

    for operation in list_operations().iter().filter(|operation| operation.has_json_body) {
        for body in &bodies {
            println!("{} {} {body:.10}", operation.method, operation.path);
            let request = operation.build_request(&phone).header("content-type", "application/json").body(body.clone());
            send_request(request).await.assert_problem(StatusCode::BAD_REQUEST, "invalid_request");
        }
    }
}

#[tokio::test]
async fn credential_routes_are_rate_limited_per_client() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    app.execute_sql("UPDATE rate_limits SET request_count = 1000").await;
    let prefixes = ["/auth/sign-up", "/auth/sign-in", "/auth/pass", "/account/pass", "/account/email", "/group/join"];

    for operation in list_operations().iter().filter(|operation| operation.method != Method::GET) {
        if prefixes.iter().any(|prefix| operation.path.starts_with(prefix)) {
            println!("{} {}", operation.method, operation.path);
            send_request(operation.build_request(&phone))
                .await
                .assert_problem(StatusCode::TOO_MANY_REQUESTS, "rate_limited");
        }
    }
}
