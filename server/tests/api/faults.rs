use std::cell::RefCell;

use futures_util::future::join_all;

use crate::support::*;

async fn interrupt_database(app: &TestApp) {
    app.database.start_outage().await;
    app.anonymous.get("/health/ready").await.assert_unavailable();
    app.database.end_outage().await;
}

#[tokio::test]
async fn killed_process_loses_no_acknowledged_change() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let mut process = ServerProcess::start(&app.database).await;
    let client = phone.with_address(process.address);
    let acknowledged_ids = RefCell::new(Vec::new());
    let push_until_killed = async || loop {
        let weight = phone.create_weight();
        let request = client.build_request(Method::POST, "/sync/push").json(&json!({ "changes": [weight] }));
        let Ok(response) = request.send().await else { break };
        assert_eq!(response.status(), StatusCode::OK);
        acknowledged_ids.borrow_mut().push(weight["id"].clone());
    };

    tokio::join!(join_all((0..8).map(|_| push_until_killed())), async {
        wait_until(async || acknowledged_ids.borrow().len() >= 100).await;
        process.child.kill().await.unwrap();
    });

    let stored_ids = collect_values(&phone.pull_records().await, "/id");
    assert_eq!(acknowledged_ids.take().iter().find(|id| !stored_ids.contains(id)), None);
}

#[tokio::test]
async fn two_replicas_migrate_at_once() {
    let database = TestDatabase::create().await;

    let replicas = join_all((0..2).map(|_| ServerProcess::start(&database))).await;

    for replica in replicas {
        Client::new(replica.address).get("/health/ready").await.assert_success();
    }
}

#[tokio::test]
async fn requests_and_jobs_recover_after_database_outage() {
    let app = TestApp::start().await;
    app.create_user().await;

    interrupt_database(&app).await;

    assert_eq!(app.sign_up(EMAIL).await.email, EMAIL);
}

#[tokio::test]
async fn live_updates_recover_after_database_outage() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let mut interrupted_socket = EventSocket::subscribe(&phone).await;

    interrupt_database(&app).await;

    assert_eq!(interrupted_socket.receive_event().await, "close 1013");
    let mut socket = EventSocket::subscribe(&phone).await;
    phone.create_group("Sonntagsrunde").await.assert_success();
    assert_eq!(socket.receive_event().await, "group_changed");
}

#[tokio::test]
async fn sync_works_while_s3_and_smtp_are_unresponsive() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let (photo, _) = phone.upload_photo().await;
    let process = ServerProcess::start(&app.database).await;
    let client = phone.with_address(process.address);
    let changes = json!([phone.create_weight(), create_tombstone(&photo)]);

    client.push_changes(changes.clone()).await;

    assert_eq!(client.pull_records().await, changes);
}
