use crate::support::*;

async fn start_with_row_limit(max_row_count: i32) -> TestApp {
    TestApp::start_with(|config, _| config.limits.max_diary_row_count = max_row_count).await
}

#[tokio::test]
async fn push_rejects_only_rows_beyond_250_000() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    app.execute_sql("UPDATE users SET diary_row_count = 249999").await;
    let weights = phone.create_weights(2);

    let results = phone.push_changes(weights.clone()).await;

    assert_eq!(
        results,
        json!([{ "status": "applied" }, { "status": "rejected", "code": "diary_full", "field": null }])
    );
    assert_eq!(phone.pull_records().await, json!([weights[0]]));
}

#[tokio::test]
async fn full_diary_accepts_edit() {
    let app = start_with_row_limit(1).await;
    let phone = app.create_user().await;
    let edit = edit_record(&phone.push_weight().await, json!({ "note": "edited" }));

    phone.push_changes(json!([phone.create_weight(), edit])).await;

    assert_eq!(phone.pull_records().await, json!([edit]));
}

#[tokio::test]
async fn full_diary_accepts_deletion() {
    let app = start_with_row_limit(1).await;
    let phone = app.create_user().await;
    let tombstone = create_tombstone(&phone.push_weight().await);

    phone.push_change(&tombstone).await;

    assert_eq!(phone.pull_records().await, json!([tombstone]));
}

#[tokio::test]
async fn full_diary_confirms_deletion_of_unknown_row_without_storing_it() {
    let app = start_with_row_limit(0).await;
    let phone = app.create_user().await;

    let result = phone.push_change(&create_tombstone(&phone.create_weight())).await;

    assert_eq!(result["status"], "applied");
    assert_eq!(phone.pull_records().await, json!([]));
}

#[tokio::test]
async fn edit_and_replay_do_not_count_as_rows() {
    let app = start_with_row_limit(2).await;
    let phone = app.create_user().await;
    let edit = edit_record(&phone.push_weight().await, json!({}));
    phone.push_change(&edit).await;
    phone.push_change(&edit).await;

    assert_eq!(phone.push_change(&phone.create_weight()).await["status"], "applied");
}

#[tokio::test]
async fn tombstone_counts_as_row() {
    let app = start_with_row_limit(1).await;
    let phone = app.create_user().await;
    phone.push_change(&create_tombstone(&phone.create_weight())).await;

    assert_eq!(phone.push_change(&phone.create_weight()).await["code"], "diary_full");
}

#[tokio::test]
async fn overlapping_pushes_cannot_exceed_limit() {
    let app = start_with_row_limit(1).await;
    let phone = app.create_user().await;
    let push_new_weight = async || phone.push_change(&phone.create_weight()).await;

    app.overlap_requests(push_new_weight(), push_new_weight()).await;

    assert_eq!(app.count_rows("diary_records").await, 1);
}
