use chrono::{TimeDelta, Utc};

use crate::support::*;

#[tokio::test]
async fn entry_time_may_be_48_hours_ahead() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let changes = [47, 49].map(|hours| {
        phone.create_record("weight_entry", json!({ "measuredAt": Utc::now() + TimeDelta::hours(hours) }))
    });

    assert_eq!(collect_values(&phone.push_changes(json!(changes)).await, "/status"), ["applied", "rejected"]);
}

#[tokio::test]
async fn validation_agrees_with_shared_cases() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    for case in VALIDATION_CASES["cases"].as_array().unwrap() {
        let value = match case["repeat"].as_u64() {
            Some(count) => json!(get_string(&case["value"]).repeat(count as usize)),
            None => case["value"].clone(),
        };
        let record = phone.create_record(&get_string(&case["entity"]), json!({ get_string(&case["field"]): value }));

        let result = phone.push_change(&record).await;

        assert_eq!(case["isValid"], result["status"] != "rejected", "{case}");
        assert!(result["field"].is_null() || result["field"] == case["field"], "{case}: {result}");
    }
}

#[tokio::test]
async fn inconsistent_records_are_rejected() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let profile = phone.create_record("profile", json!({}));
    let check_in = phone.create_record("check_in", json!({}));
    let weight = phone.create_weight();
    let cases = [
        (merge_objects(&profile, json!({ "id": Uuid::new_v4() })), "id"),
        (merge_objects(&check_in, json!({ "id": Uuid::new_v4() })), "id"),
        (create_tombstone(&profile), "data"),
        (merge_objects(&weight, json!({ "data": null })), "data"),
        (merge_objects(&weight, json!({ "deletedAt": LATER_TIME })), "data"),
        (merge_objects(&create_tombstone(&weight), json!({ "deletionReason": "moved_to_device" })), "deletionReason"),
    ];

    for (record, field) in cases {
        let expected = json!({ "status": "rejected", "code": "invalid_field", "field": field });
        assert_eq!(phone.push_change(&record).await, expected, "{record}");
    }
}

#[tokio::test]
async fn unknown_field_is_rejected_instead_of_dropped() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    let result = phone.push_change(&phone.create_record("weight_entry", json!({ "waistCm": 90 }))).await;

    assert_eq!(result["code"], "malformed_change");
}

#[tokio::test]
async fn deeply_nested_change_is_rejected() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let body = format!(r#"{{"changes":[{{"data":{}{}}}]}}"#, "[".repeat(10_000), "]".repeat(10_000));

    let response = phone.post_text("/sync/push", body).await.into_json();

    assert_eq!(response["results"][0]["code"], "malformed_change");
}
