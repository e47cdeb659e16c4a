use std::time::Duration;

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use crate::support::*;

#[tokio::test]
async fn unknown_route_is_problem() {
    let app = TestApp::start().await;

    app.anonymous.get("/unknown").await.assert_problem(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn unsupported_method_is_problem() {
    let app = TestApp::start().await;

    app.anonymous.get("/auth/sign-in").await.assert_problem(StatusCode::METHOD_NOT_ALLOWED, "method_not_allowed");
}

#[tokio::test]
async fn oversized_body_is_problem() {
    let app = TestApp::start().await;

    let response = app.anonymous.sign_in(EMAIL, &"x".repeat(64 * 1024)).await;

    response.assert_problem(StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large");
}

#[tokio::test]
async fn malformed_path_parameter_is_problem() {
    let app = TestApp::start().await;

    app.create_user().await.get("/photos/not-a-uuid").await.assert_problem(StatusCode::NOT_FOUND, "not_found");
}

#[tokio::test]
async fn outdated_schema_version_requires_upgrade() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let build_request =
        |version: u32| phone.build_request(Method::GET, "/sync/pull").header("x-schema-version", version);

    send_request(build_request(0)).await.assert_problem(StatusCode::UPGRADE_REQUIRED, "upgrade_required");
    send_request(build_request(1)).await.assert_success();
}

#[tokio::test]
async fn responses_forbid_caching() {
    let app = TestApp::start().await;

    for path in ["/health/live", "/account", "/unknown"] {
        assert_eq!(app.anonymous.get(path).await.headers["cache-control"], "no-store", "{path}");
    }
}

#[tokio::test]
async fn failed_request_is_logged_with_its_id_and_route_pattern() {
    let app = TestApp::start().await;

    let response = app.anonymous.get(&format!("/photos/{}", Uuid::new_v4())).await;

    let request_id = response.headers["x-request-id"].to_str().unwrap();
    assert!(read_logs().lines().any(|line| line.contains(request_id) && line.contains(r#""route":"/photos/{key}""#)));
}

#[tokio::test]
async fn refusal_reaches_client_that_sends_large_body_before_reading() {
    let app = TestApp::start().await;
    let body = " ".repeat(8_000_000);
    let request = format!("POST /sync/push HTTP/1.1\r\nHost: test\r\nContent-Length: {}\r\n\r\n{body}", body.len());
    let mut stream = BufReader::new(TcpStream::connect(app.anonymous.address).await.unwrap());

    stream.write_all(request.as_bytes()).await.unwrap();

    assert_eq!(stream.lines().next_line().await.unwrap().unwrap(), "HTTP/1.1 401 Unauthorized");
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
async fn request_id_of_client_is_replaced() {
    let app = TestApp::start().await;
    let request = app.anonymous.build_request(Method::GET, "/account").header("x-request-id", "client-text");

    let response = send_request(request).await;

    assert_ne!(response.headers["x-request-id"], "client-text");
    assert!(!read_logs().contains("client-text"));
}

#[tokio::test]
async fn blocked_request_times_out_with_problem() {
    let app = TestApp::start_with(|config, _| config.limits.request_timeout = Duration::from_millis(100)).await;
    let mut transaction = app.state.pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE server_state").execute(&mut *transaction).await.unwrap();

    app.anonymous.get("/health/ready").await.assert_problem(StatusCode::REQUEST_TIMEOUT, "request_timeout");
}
