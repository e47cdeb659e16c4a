use std::cell::Cell;

use futures_util::future::join_all;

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
async fn old_change_pushed_late_follows_cursor() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    phone.push_change(&edit_record(&phone.create_weight(), json!({}))).await;
    let page = phone.pull_page(None).await;

    let offline_entry = phone.push_weight().await;

    assert_eq!(phone.pull_page(Some(&page)).await["records"], json!([offline_entry]));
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
            join_all((0..100).map(|_| phone.push_weight())).await;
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
