use chrono::{TimeDelta, Utc};

use crate::support::*;

fn postdate_record(record: &Value, offset: TimeDelta) -> Value {
    merge_objects(record, json!({ "updatedAt": Utc::now() + offset }))
}

async fn count_push_statements(phone: &Phone, change_count: usize) -> usize {
    let response = phone.post("/sync/push", json!({ "changes": phone.create_weights(change_count) })).await;
    let request_id = response.headers["x-request-id"].to_str().unwrap();
    read_logs().lines().filter(|line| line.contains(request_id) && line.contains("sqlx::query")).count()
}

#[tokio::test]
async fn push_requires_consent() {
    let app = TestApp::start().await;
    let phone = app.sign_up(EMAIL).await;

    let response = phone.post("/sync/push", json!({ "changes": [phone.create_weight()] })).await;

    response.assert_problem(StatusCode::FORBIDDEN, "consent_required");
}

#[tokio::test]
async fn newer_change_replaces_record() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let edit = edit_record(&phone.push_weight().await, json!({ "weightKg": 68.04 }));

    assert_eq!(phone.push_change(&edit).await, json!({ "status": "applied" }));
    assert_eq!(phone.pull_records().await, json!([edit]));
}

#[tokio::test]
async fn older_change_is_stale_and_returns_stored_record() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let original = phone.create_weight();
    let edit = edit_record(&original, json!({ "note": "newer" }));
    phone.push_change(&edit).await;

    assert_eq!(phone.push_change(&original).await, json!({ "status": "stale", "record": edit }));
}

#[tokio::test]
async fn replay_changes_nothing() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let weight = phone.push_weight().await;
    let page = phone.pull_page(None).await;

    assert_eq!(phone.push_change(&weight).await["status"], "stale");
    assert_eq!(phone.pull_page(Some(&page)).await["records"], json!([]));
}

#[tokio::test]
async fn older_change_does_not_restore_deleted_record() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let weight = phone.create_weight();
    phone.push_change(&create_tombstone(&weight)).await;

    phone.push_change(&weight).await;

    assert_eq!(phone.pull_records().await, json!([create_tombstone(&weight)]));
}

#[tokio::test]
async fn change_from_fast_clock_is_not_stored() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    let result = phone.push_change(&postdate_record(&phone.create_weight(), TimeDelta::minutes(6))).await;

    assert_eq!(result["status"], "clock_skew");
    assert_eq!(phone.pull_records().await, json!([]));
}

#[tokio::test]
async fn clock_skew_replacement_is_newer_than_stored_record() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let weight = phone.create_weight();
    phone.push_change(&postdate_record(&weight, TimeDelta::minutes(4))).await;
    let result = phone.push_change(&postdate_record(&weight, TimeDelta::days(1))).await;

    let corrected = merge_objects(&weight, json!({ "updatedAt": result["updatedAt"] }));

    assert_eq!(phone.push_change(&corrected).await["status"], "applied");
}

#[tokio::test]
async fn entry_time_may_be_48_hours_ahead() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let changes = [47, 49].map(|hours| {
        phone.create_record("weight_entry", json!({ "measuredAt": Utc::now() + TimeDelta::hours(hours) }))
    });

    assert_eq!(pluck_values(&phone.push_changes(json!(changes)).await, "/status"), ["applied", "rejected"]);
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
        (merge_objects(&weight, json!({ "deletedAt": LATER })), "data"),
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
async fn lone_surrogate_rejects_only_its_change() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let changes = [phone.create_record("weight_entry", json!({ "note": "SURROGATE" })), phone.create_weight()];
    let body = json!({ "changes": changes }).to_string().replace("SURROGATE", r"\ud83d");

    let response = phone.post_text("/sync/push", body).await.into_json();

    assert_eq!(pluck_values(&response["results"], "/status"), ["rejected", "applied"]);
}

#[tokio::test]
async fn deeply_nested_change_is_rejected() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let body = format!(r#"{{"changes":[{{"data":{}{}}}]}}"#, "[".repeat(10_000), "]".repeat(10_000));

    let response = phone.post_text("/sync/push", body).await.into_json();

    assert_eq!(response["results"][0]["code"], "malformed_change");
}

#[tokio::test]
async fn repeated_row_rejects_only_the_repetition() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let weight = phone.create_weight();

    let results = phone.push_changes(json!([weight, weight, phone.create_weight()])).await;

    assert_eq!(pluck_values(&results, "/status"), ["applied", "rejected", "applied"]);
    assert_eq!(results[1]["code"], "duplicate_change");
}

#[tokio::test]
async fn full_batch_of_largest_records_is_applied() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    // A control character takes six bytes in JSON.
    for character in ["語", "\u{1}"] {
        let data = json!({ "text": character.repeat(500), "answer": character.repeat(1000) });
        let results =
            phone.push_changes((0..500).map(|_| phone.create_record("question", data.clone())).collect()).await;

        assert_eq!(pluck_values(&results, "/status"), ["applied"; 500]);
    }
}

#[tokio::test]
async fn batch_of_501_changes_is_refused() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    let response = phone.post("/sync/push", json!({ "changes": phone.create_weights(501) })).await;

    response.assert_problem(StatusCode::BAD_REQUEST, "invalid_request");
}

#[tokio::test]
async fn statement_count_is_independent_of_batch_size() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    let statement_count = count_push_statements(&phone, 1).await;

    assert!(statement_count > 0);
    assert_eq!(count_push_statements(&phone, 500).await, statement_count);
}

#[tokio::test]
async fn same_id_of_other_user_is_separate_record() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let weight = phone.push_weight().await;

    app.create_user().await.push_change(&create_tombstone(&weight)).await;

    assert_eq!(phone.pull_records().await, json!([weight]));
}
