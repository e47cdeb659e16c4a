use std::cell::Cell;

use futures_util::{StreamExt, stream};

use crate::support::*;

fn count_records(page: &Value) -> usize {
    page["records"].as_array().unwrap().len()
}

#[tokio::test]
async fn second_phone_receives_every_entity_unchanged() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let records = phone.create_record_of_each_entity();

    phone.push_changes(records.clone()).await;

    assert_eq!(app.create_second_phone(&phone).await.pull_records().await, records);
}

#[tokio::test]
async fn timestamps_are_normalised_to_utc_milliseconds() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    phone.push_record("weight_entry", json!({ "measuredAt": "2026-06-01T09:30:00.123456+02:00" })).await;

    assert_eq!(phone.pull_records().await[0]["data"]["measuredAt"], "2026-06-01T07:30:00.123Z");
}

#[tokio::test]
async fn records_of_different_entities_are_in_order_of_receipt() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let records = json!(["question", "weight_entry", "question"].map(|entity| phone.create_record(entity, json!({}))));

    phone.push_changes(records.clone()).await;

    assert_eq!(phone.pull_records().await, records);
}

#[tokio::test]
async fn old_change_pushed_late_follows_cursor() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    phone.push_change(&edit_record(&phone.create_weight(), json!({}))).await;
    let page = phone.pull_page(None).await;

    let offline_entry = phone.push_weight().await;

    assert_eq!(phone.pull_page(Some(&page)).await["records"], json!([offline_entry]));
}

#[tokio::test]
async fn change_follows_cursor_after_server_clock_moved_back() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    phone.push_weight().await;
    app.execute_sql(
        "UPDATE diary_records SET synced_at = synced_at + interval '1 hour';
         UPDATE users SET last_synced_at = last_synced_at + interval '1 hour'",
    )
    .await;
    let page = phone.pull_page(None).await;

    let weight = phone.push_weight().await;

    assert_eq!(phone.pull_page(Some(&page)).await["records"], json!([weight]));
}

#[tokio::test]
async fn change_follows_cursor_from_before_restore() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    phone.push_weight().await;
    let page = phone.pull_page(None).await;
    app.execute_sql("DELETE FROM diary_records; UPDATE users SET last_synced_at = DEFAULT").await;

    let weight = phone.push_weight().await;

    assert_eq!(phone.pull_page(Some(&page)).await["records"], json!([weight]));
}

#[tokio::test]
async fn edit_follows_cursor() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let edit = edit_record(&phone.push_weight().await, json!({ "note": "edited" }));
    let page = phone.pull_page(None).await;

    phone.push_change(&edit).await;

    assert_eq!(phone.pull_page(Some(&page)).await["records"], json!([edit]));
}

#[tokio::test]
async fn pull_without_changes_takes_one_statement() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    phone.push_weight().await;
    let cursor = get_string(&phone.pull_page(None).await["nextCursor"]);

    let response = phone.get(&format!("/sync/pull?since={cursor}")).await;

    assert_eq!(count_statements(&response), 1);
}

#[tokio::test]
async fn pull_without_changes_keeps_cursor() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    phone.push_weight().await;
    let page = phone.pull_page(None).await;

    assert_eq!(phone.pull_page(Some(&page)).await, merge_objects(&page, json!({ "records": [] })));
}

#[tokio::test]
async fn page_boundary_may_divide_a_push() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    for _ in 0..3 {
        phone.push_changes(phone.create_weights(400)).await;
    }

    let first_page = phone.pull_page(None).await;
    let second_page = phone.pull_page(Some(&first_page)).await;

    assert_eq!([&first_page, &second_page].map(count_records), [1000, 200]);
    let pages = json!([first_page, second_page]);
    assert_eq!(collect_values(&pages, "/hasMore"), [true, false]);
    assert_eq!(collect_values(&pages, "/remainingCount"), [200, 0]);
}

#[tokio::test]
async fn pulls_during_concurrent_pushes_skip_no_record() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let mut page = phone.pull_page(None).await;
    let is_pushing = Cell::new(true);
    let mut record_count = 0;

    tokio::join!(
        async {
            stream::iter(0..100).map(|_| phone.push_weight()).buffer_unordered(8).collect::<Vec<_>>().await;
            is_pushing.set(false);
        },
        async {
            while is_pushing.get() {
                page = phone.pull_page(Some(&page)).await;
                record_count += count_records(&page);
            }
        },
    );

    assert_eq!(record_count + count_records(&phone.pull_page(Some(&page)).await), 100);
}

#[tokio::test]
async fn malformed_cursor_is_refused() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    phone.get("/sync/pull?since=yesterday").await.assert_problem(StatusCode::BAD_REQUEST, "invalid_request");
}
