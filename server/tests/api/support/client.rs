use std::net::SocketAddr;
use std::ops::Deref;

use jsonwebtoken::{EncodingKey, Header};
use reqwest::RequestBuilder;
use reqwest::header::HeaderMap;

use super::*;

#[derive(Clone)]
pub struct Client {
    pub address: SocketAddr,
    pub access_token: Option<String>,
    http: reqwest::Client,
}

/// A signed-in client.
pub struct Phone {
    pub user_id: Uuid,
    pub email: String,
    pub refresh_token: String,
    client: Client,
}

pub struct Response {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
}

impl Client {
    pub fn new(address: SocketAddr) -> Self {
        let http = reqwest::Client::builder().no_proxy().build().unwrap();
        Self { address, access_token: None, http }
    }

    pub fn with_token(&self, access_token: String) -> Self {
        Self { access_token: Some(access_token), ..self.clone() }
    }

    pub fn with_address(&self, address: SocketAddr) -> Self {
        Self { address, ..self.clone() }
    }

    /// Returns a client whose token is validly signed but expired one second ago.
    pub fn with_expired_token(&self) -> Self {
        let claims = jsonwebtoken::dangerous::insecure_decode_claims(self.access_token.as_ref().unwrap()).unwrap();
        let claims = merge_objects(&claims, json!({ "exp": chrono::Utc::now().timestamp() - 1 }));
        let key = EncodingKey::from_secret(TOKEN_SECRET.as_bytes()).unwrap();
        self.with_token(jsonwebtoken::encode(&Header::default(), &claims, &key).unwrap())
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self.http.request(method, format!("http://{}{path}", self.address));
        match &self.access_token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> Response {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> Response {
        self.post_text(path, body.to_string()).await
    }

    pub async fn post_text(&self, path: &str, body: String) -> Response {
        send_request(self.build_request(Method::POST, path).header("content-type", "application/json").body(body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> Response {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> Response {
        send_request(self.build_request(Method::DELETE, path)).await
    }
}

impl Phone {
    pub fn new(anonymous: &Client, sign_in_result: Value) -> Self {
        Self {
            user_id: get_string(&sign_in_result["userId"]).parse().unwrap(),
            email: get_string(&sign_in_result["email"]),
            refresh_token: get_string(&sign_in_result["tokens"]["refreshToken"]),
            client: anonymous.with_token(get_string(&sign_in_result["tokens"]["accessToken"])),
        }
    }
}

impl Deref for Phone {
    type Target = Client;

    fn deref(&self) -> &Client {
        &self.client
    }
}

impl Response {
    /// Returns null for a body that is not JSON.
    pub fn parse_body(&self) -> Value {
        serde_json::from_slice(&self.bytes).unwrap_or_default()
    }

    #[track_caller]
    pub fn into_json(self) -> Value {
        self.assert_success();
        self.parse_body()
    }

    #[track_caller]
    pub fn assert_success(&self) {
        assert!(self.status.is_success(), "expected success, got {}", self.parse_body());
    }

    #[track_caller]
    pub fn assert_problem(&self, expected_status: StatusCode, expected_code: &str) {
        assert_eq!((self.status, self.parse_body()["code"].as_str()), (expected_status, Some(expected_code)));
        assert_eq!(self.headers["content-type"], "application/problem+json");
    }

    #[track_caller]
    pub fn assert_unavailable(&self) {
        self.assert_problem(StatusCode::SERVICE_UNAVAILABLE, "service_unavailable");
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, expected_field: &str) {
        self.assert_problem(StatusCode::UNPROCESSABLE_ENTITY, "invalid_field");
        assert_eq!(self.parse_body()["field"], expected_field);
    }
}

pub async fn send_request(request: RequestBuilder) -> Response {
    let response = request.send().await.unwrap();
    let (status, headers) = (response.status(), response.headers().clone());
    Response { status, headers, bytes: response.bytes().await.unwrap().into() }
}
