use std::sync::LazyLock;

use super::*;

pub const EARLIER_TIME: &str = "2026-06-01T08:00:00.000Z";
pub const LATER_TIME: &str = "2026-06-01T09:00:00.000Z";

pub static VALIDATION_CASES: LazyLock<Value> =
    LazyLock::new(|| serde_json::from_str(include_str!("../../validation-cases.json")).unwrap());

impl Phone {
    /// Returns a valid record dated `EARLIER_TIME`, with `overrides` applied to its data.
    pub fn create_record(&self, entity: &str, overrides: Value) -> Value {
        let data = merge_objects(&VALIDATION_CASES["validData"][entity], overrides);
        let id = match entity {
            "profile" => self.user_id,
            "check_in" => Uuid::new_v5(&self.user_id, get_string(&data["date"]).as_bytes()),
            _ => Uuid::new_v4(),
        };
        json!({
            "id": id, "entity": entity, "updatedAt": EARLIER_TIME, "deletedAt": null, "deletionReason": null, "data": data,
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
}

/// Returns a version of `record` dated `LATER_TIME`.
pub fn edit_record(record: &Value, overrides: Value) -> Value {
    merge_objects(record, json!({ "updatedAt": LATER_TIME, "data": merge_objects(&record["data"], overrides) }))
}

pub fn create_tombstone(record: &Value) -> Value {
    merge_objects(record, json!({ "updatedAt": LATER_TIME, "deletedAt": LATER_TIME, "data": null }))
}
