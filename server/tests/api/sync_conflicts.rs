use chrono::{TimeDelta, Utc};

use crate::support::*;

fn postdate_record(record: &Value, offset: TimeDelta) -> Value {
    merge_objects(record, json!({ "updatedAt": Utc::now() + offset }))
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
async fn newer_change_restores_deleted_record() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let weight = phone.create_weight();
    phone.push_change(&create_tombstone(&weight)).await;

    phone.push_change(&postdate_record(&weight, TimeDelta::zero())).await;

    assert_eq!(phone.pull_records().await[0]["data"], weight["data"]);
}

#[tokio::test]
async fn older_change_does_not_overwrite_overlapping_newer_change() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let original = phone.create_weight();
    let edit = edit_record(&original, json!({ "note": "newer" }));

    app.overlap_requests(phone.push_change(&edit), phone.push_change(&original)).await;

    assert_eq!(phone.pull_records().await, json!([edit]));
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
async fn same_id_of_other_user_is_separate_record() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let weight = phone.push_weight().await;

    app.create_user().await.push_change(&create_tombstone(&weight)).await;

    assert_eq!(phone.pull_records().await, json!([weight]));
}
