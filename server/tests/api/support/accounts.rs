use super::*;

pub const EMAIL: &str = "anna@example.com";
pub const PASSWORD: &str = "correct horse battery";
pub const NEW_PASSWORD: &str = "a different password";

impl TestApp {
    /// Combines a `Verification` response with the code that was mailed for it.
    pub async fn take_code_submission(&self, response: Response, recipient: &str) -> Value {
        let verification = response.into_json();
        let code = find_code(&self.take_mail(recipient).await.text).expect("the mail has no code");
        merge_objects(&verification, json!({ "code": code }))
    }

    pub async fn request_sign_up_code(&self, email: &str, password: Option<&str>) -> Value {
        self.take_code_submission(self.anonymous.start_sign_up(email, password).await, email).await
    }

    pub async fn sign_up(&self, email: &str) -> Phone {
        let submission = self.request_sign_up_code(email, Some(PASSWORD)).await;
        self.create_phone(self.anonymous.post("/auth/sign-up/confirm", submission).await)
    }

    /// Signs up with a random address and consents.
    pub async fn create_user(&self) -> Phone {
        let phone = self.sign_up(&format!("{}@example.com", Uuid::new_v4())).await;
        phone.record_consent().await;
        phone
    }

    pub async fn create_second_phone(&self, first_phone: &Phone) -> Phone {
        self.create_phone(self.anonymous.sign_in(&first_phone.email, PASSWORD).await)
    }

    pub fn create_phone(&self, sign_in_response: Response) -> Phone {
        Phone::new(&self.anonymous, sign_in_response.into_json())
    }
}

impl Client {
    pub async fn start_sign_up(&self, email: &str, password: Option<&str>) -> Response {
        self.post("/auth/sign-up", create_credentials(email, password)).await
    }

    pub async fn sign_in(&self, email: &str, password: &str) -> Response {
        self.post("/auth/sign-in", create_credentials(email, Some(password))).await
    }

    pub async fn start_password_reset(&self, email: &str) -> Response {
        self.post("/auth/password-reset", json!({ "email": email, "language": "en" })).await
    }

    pub async fn change_password(&self, current_password: &str) -> Response {
        let request =
            json!({ "reauthentication": create_reauthentication(current_password), "newPassword": NEW_PASSWORD });
        self.put("/account/password", request).await
    }

    pub async fn refresh_tokens(&self, refresh_token: &str) -> Response {
        self.post("/auth/refresh", json!({ "refreshToken": refresh_token })).await
    }

    pub async fn record_consent(&self) {
        self.put("/account/consent", json!({ "version": "2027-01" })).await.assert_success();
    }
}

pub fn create_credentials(email: &str, password: Option<&str>) -> Value {
    json!({ "email": email, "password": password, "language": "en", "deviceName": "Test phone" })
}

pub fn create_reauthentication(password: &str) -> Value {
    json!({ "method": "password", "password": password })
}

pub fn find_code(mail_text: &str) -> Option<String> {
    mail_text.lines().find(|line| line.len() == 6 && line.bytes().all(|byte| byte.is_ascii_digit())).map(str::to_owned)
}
