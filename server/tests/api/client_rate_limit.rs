use crate::support::*;

/// Returns whether the second request counts against the same client as the first.
async fn is_same_client(trusted_proxy: &str, first_forwarded_for: &str, second_forwarded_for: &str) -> bool {
    let app = TestApp::start_with(|config, _| {
        config.client_request_limit = 1;
        config.trusted_proxies = vec![trusted_proxy.parse().unwrap()];
    })
    .await;
    let build_request = |value: &str| {
        app.anonymous.build_request(Method::POST, "/auth/passkey-options").header("x-forwarded-for", value)
    };
    send_request(build_request(first_forwarded_for)).await.assert_success();
    send_request(build_request(second_forwarded_for)).await.status == StatusCode::TOO_MANY_REQUESTS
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

#[tokio::test]
async fn forwarded_address_of_untrusted_peer_is_ignored() {
    assert!(is_same_client("192.0.2.0/24", "203.0.113.1", "203.0.113.2").await);
}

#[tokio::test]
async fn forwarded_address_of_trusted_proxy_identifies_client() {
    assert!(!is_same_client("127.0.0.1/32", "203.0.113.1", "203.0.113.2").await);
}

#[tokio::test]
async fn forwarded_entries_written_by_client_are_ignored() {
    assert!(is_same_client("127.0.0.1/32", "198.51.100.1, 203.0.113.1", "198.51.100.2, 203.0.113.1").await);
}

#[tokio::test]
async fn ipv6_addresses_of_one_network_share_rate_limit() {
    assert!(is_same_client("127.0.0.1/32", "2001:db8::1", "2001:db8::2").await);
}
