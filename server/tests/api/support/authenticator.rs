use webauthn_authenticator_rs::AuthenticatorBackend;
use webauthn_authenticator_rs::softpasskey::SoftPasskey;

use super::*;

const TIMEOUT_MS: u32 = 60_000;

/// A software authenticator with one passkey. `SoftPasskey` has no discoverable credentials, so this type
/// remembers the credential ID and the user handle for it.
pub struct Authenticator {
    pub origin: String,
    backend: SoftPasskey,
    credential_id: Value,
    user_handle: Value,
}

impl Authenticator {
    pub fn new() -> Self {
        let backend = SoftPasskey::new(true);
        Self { origin: PUBLIC_URL.to_owned(), backend, credential_id: Value::Null, user_handle: Value::Null }
    }

    /// Answers a `PasskeyCeremony` with a `PasskeyAttestation`.
    pub fn create_attestation(&mut self, mut ceremony: Value) -> Value {
        ceremony["options"]["authenticatorSelection"]["requireResidentKey"] = json!(false);
        let options = serde_json::from_value(ceremony["options"].clone()).unwrap();
        let credential =
            json!(self.backend.perform_register(self.origin.parse().unwrap(), options, TIMEOUT_MS).unwrap());
        self.credential_id = credential["id"].clone();
        self.user_handle = ceremony["options"]["user"]["id"].take();
        json!({ "ceremonyId": ceremony["ceremonyId"], "credential": credential })
    }

    /// Starts a ceremony and answers it with a `PasskeyAssertion`.
    pub async fn create_assertion(&mut self, client: &Client) -> Value {
        let mut ceremony = client.post("/auth/passkey-options", Value::Null).await.into_json();
        ceremony["options"]["allowCredentials"] = json!([{ "type": "public-key", "id": self.credential_id }]);
        let options = serde_json::from_value(ceremony["options"].clone()).unwrap();
        let mut credential =
            json!(self.backend.perform_auth(self.origin.parse().unwrap(), options, TIMEOUT_MS).unwrap());
        credential["response"]["userHandle"] = self.user_handle.clone();
        json!({ "ceremonyId": ceremony["ceremonyId"], "credential": credential })
    }

    pub async fn create_reauthentication(&mut self, client: &Client) -> Value {
        json!({ "method": "passkey", "passkey": self.create_assertion(client).await })
    }
}

impl TestApp {
    pub async fn sign_up_with_passkey(&self, email: &str) -> (Phone, Authenticator) {
        let submission = self.request_sign_up_code(email, None).await;
        let ceremony = self.anonymous.post("/auth/sign-up/passkey-options", submission.clone()).await.into_json();
        let mut authenticator = Authenticator::new();
        let request = merge_objects(&submission, json!({ "passkey": authenticator.create_attestation(ceremony) }));
        (self.create_phone(self.anonymous.post("/auth/sign-up/confirm", request).await), authenticator)
    }
}

impl Client {
    pub async fn start_passkey_registration(&self, password: &str) -> Response {
        self.post("/account/passkeys/options", json!({ "reauthentication": create_reauthentication(password) })).await
    }

    pub async fn add_passkey(&self, device_name: &str) -> Authenticator {
        let mut authenticator = Authenticator::new();
        let passkey = authenticator.create_attestation(self.start_passkey_registration(PASSWORD).await.into_json());
        self.post("/account/passkeys", json!({ "passkey": passkey, "deviceName": device_name })).await.assert_success();
        authenticator
    }
}
