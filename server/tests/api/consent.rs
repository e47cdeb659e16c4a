use crate::support::*;

#[tokio::test]
async fn repeated_consent_keeps_its_time() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let consent = phone.get("/account").await.into_json()["consent"].take();

    phone.record_consent().await;

    assert_eq!(consent["version"], "2027-01");
    assert_eq!(phone.get("/account").await.into_json()["consent"], consent);
}

#[tokio::test]
async fn push_requires_consent() {
    let app = TestApp::start().await;
    let phone = app.sign_up(EMAIL).await;

    let response = phone.post("/sync/push", json!({ "changes": [phone.create_weight()] })).await;

    response.assert_problem(StatusCode::FORBIDDEN, "consent_required");
}
