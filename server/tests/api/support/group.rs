use super::*;

pub struct TestGroup {
    pub owner: Phone,
    pub member: Phone,
    pub invite_code: String,
}

impl TestApp {
    pub async fn create_group(&self) -> TestGroup {
        let (owner, member) = tokio::join!(self.create_user(), self.create_user());
        let invite_code = get_string(&owner.create_group("Sonntagsrunde").await.into_json()["inviteCode"]);
        member.join_group(&invite_code).await.assert_success();
        TestGroup { owner, member, invite_code }
    }

    pub async fn add_member(&self, group: &TestGroup) -> Phone {
        let phone = self.create_user().await;
        phone.join_group(&group.invite_code).await.assert_success();
        phone
    }
}

impl Client {
    pub async fn create_group(&self, name: &str) -> Response {
        self.post("/group", json!({ "name": name, "acceptsRules": true })).await
    }

    pub async fn join_group(&self, invite_code: &str) -> Response {
        self.post("/group/join", json!({ "inviteCode": invite_code, "acceptsRules": true })).await
    }

    pub async fn get_group(&self) -> Value {
        self.get("/group").await.into_json()["group"].take()
    }

    pub async fn remove_member(&self, member: &Phone) {
        self.delete(&format!("/group/members/{}", member.user_id)).await.assert_success();
    }

    pub async fn block_member(&self, member: &Phone) {
        self.put(&format!("/group/blocks/{}", member.user_id), Value::Null).await.assert_success();
    }

    pub async fn set_sharing(&self, is_sharing: bool) {
        self.put("/group/sharing", json!({ "shareWeightPercent": is_sharing })).await.assert_success();
    }

    pub async fn post_message(&self, text: &str) -> Value {
        self.post("/group/posts", create_message(text)).await.into_json()
    }

    pub async fn post_milestone(&self, change_percent: f64) -> Response {
        let content = json!({ "kind": "milestone", "changePercent": change_percent });
        self.post("/group/posts", json!({ "id": Uuid::new_v4(), "content": content })).await
    }

    pub async fn report_post(&self, post: &Value) {
        self.post(&format!("{}/report", get_post_path(post)), Value::Null).await.assert_success();
    }

    pub async fn list_post_texts(&self) -> Vec<Value> {
        collect_values(&self.get("/group/posts").await.into_json()["posts"], "/content/text")
    }
}

pub fn create_message(text: &str) -> Value {
    json!({ "id": Uuid::new_v4(), "content": { "kind": "message", "text": text } })
}

pub fn get_post_path(post: &Value) -> String {
    format!("/group/posts/{}", get_string(&post["id"]))
}
