use crate::support::*;

async fn count_push_statements(phone: &Phone, change_count: usize) -> usize {
    count_statements(&phone.post("/sync/push", json!({ "changes": phone.create_weights(change_count) })).await)
}

#[tokio::test]
async fn lone_surrogate_rejects_only_its_change() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let changes = [phone.create_record("weight_entry", json!({ "note": "SURROGATE" })), phone.create_weight()];
    let body = json!({ "changes": changes }).to_string().replace("SURROGATE", r"\ud83d");

    let response = phone.post_text("/sync/push", body).await.into_json();

    assert_eq!(collect_values(&response["results"], "/status"), ["rejected", "applied"]);
}

#[tokio::test]
async fn repeated_row_rejects_only_the_repetition() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let weight = phone.create_weight();

    let results = phone.push_changes(json!([weight, weight, phone.create_weight()])).await;

    assert_eq!(collect_values(&results, "/status"), ["applied", "rejected", "applied"]);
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

        assert_eq!(collect_values(&results, "/status"), ["applied"; 500]);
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
async fn body_above_8_mebibytes_is_refused() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    let response = phone.post_text("/sync/push", " ".repeat(8 * 1024 * 1024 + 1)).await;

    response.assert_problem(StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large");
}
