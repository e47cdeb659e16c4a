//! Sync records and photo uploads.

use std::sync::LazyLock;

use super::*;

pub const EARLIER: &str = "2026-06-01T08:00:00.000Z";
pub const LATER: &str = "2026-06-01T09:00:00.000Z";
pub const JPEG: &[u8] = b"\xFF\xD8\xFF\xE0 JFIF marker-pixels \xFF\xD9";

pub static VALIDATION_CASES: LazyLock<Value> =
    LazyLock::new(|| serde_json::from_str(include_str!("../../validation-cases.json")).unwrap());

impl Phone {
    /// Returns a valid record dated `EARLIER`, with `overrides` applied to its data.
    pub fn create_record(&self, entity: &str, overrides: Value) -> Value {
        let data = merge_objects(&VALIDATION_CASES["validData"][entity], overrides);
        let id = match entity {
            "profile" => self.user_id,
            "check_in" => Uuid::new_v5(&self.user_id, get_string(&data["date"]).as_bytes()),
            _ => Uuid::new_v4(),
        };
        json!({
            "id": id, "entity": entity, "updatedAt": EARLIER, "deletedAt": null, "deletionReason": null, "data": data,
        })
    }

    pub fn create_weight(&self) -> Value {
        self.create_record("weight_entry", json!({}))
    }

    pub fn create_weights(&self, count: usize) -> Value {
        (0..count).map(|_| self.create_weight()).collect()
    }

    pub fn create_record_of_each_entity(&self) -> Value {
        let entities = VALIDATION_CASES["validData"].as_object().unwrap().keys();
        entities.map(|entity| self.create_record(entity, json!({}))).collect()
    }

    pub async fn push_record(&self, entity: &str, overrides: Value) -> Value {
        let record = self.create_record(entity, overrides);
        assert_eq!(self.push_change(&record).await["status"], "applied");
        record
    }

    pub async fn push_weight(&self) -> Value {
        self.push_record("weight_entry", json!({})).await
    }

    /// Pushes a photo record, and returns it with the path of an upload target for `JPEG`.
    pub async fn prepare_upload(&self) -> (Value, String) {
        let photo = self.push_record("photo", json!({})).await;
        let path = get_photo_path(self.create_upload_target(&photo, JPEG.len()).await);
        (photo, path)
    }

    /// Returns the photo record and the path of its file.
    pub async fn upload_photo(&self) -> (Value, String) {
        let (photo, path) = self.prepare_upload().await;
        self.put_file(&path, JPEG).await.assert_success();
        (photo, path)
    }
}

impl Client {
    pub async fn push_changes(&self, changes: Value) -> Value {
        self.post("/sync/push", json!({ "changes": changes })).await.into_json()["results"].take()
    }

    pub async fn push_change(&self, change: &Value) -> Value {
        self.push_changes(json!([change])).await[0].take()
    }

    pub async fn pull_page(&self, previous_page: Option<&Value>) -> Value {
        let query = previous_page.map(|page| [("since", get_string(&page["nextCursor"]))]);
        send_request(self.build_request(Method::GET, "/sync/pull").query(&query)).await.into_json()
    }

    pub async fn pull_records(&self) -> Value {
        self.pull_page(None).await["records"].take()
    }

    pub async fn create_upload_target(&self, photo: &Value, size_bytes: usize) -> Response {
        self.post("/photos", json!({ "photoId": photo["id"], "sizeBytes": size_bytes })).await
    }

    pub async fn put_file(&self, path: &str, bytes: &[u8]) -> Response {
        send_request(self.build_request(Method::PUT, path).body(bytes.to_vec())).await
    }
}

pub fn get_photo_path(upload_target: Response) -> String {
    format!("/photos/{}", get_string(&upload_target.into_json()["key"]))
}

/// Returns a version of `record` dated `LATER`.
pub fn edit_record(record: &Value, overrides: Value) -> Value {
    merge_objects(record, json!({ "updatedAt": LATER, "data": merge_objects(&record["data"], overrides) }))
}

pub fn create_tombstone(record: &Value) -> Value {
    merge_objects(record, json!({ "updatedAt": LATER, "deletedAt": LATER, "data": null }))
}
