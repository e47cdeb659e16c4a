//! Events arrive in commit order, so a test shows that one was not sent by receiving a later one first.

use crate::support::*;

#[tokio::test]
async fn push_notifies_other_phone() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let second_phone = app.create_second_phone(&phone).await;
    let mut socket = EventSocket::subscribe(&second_phone).await;

    phone.push_weight().await;

    assert_eq!(socket.receive_event().await, "diary_changed");
}

#[tokio::test]
async fn push_does_not_notify_its_own_phone() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let mut socket = EventSocket::subscribe(&phone).await;

    phone.push_weight().await;
    phone.create_group("Sonntagsrunde").await.assert_success();

    assert_eq!(socket.receive_event().await, "group_changed");
}

#[tokio::test]
async fn push_does_not_notify_other_user() {
    let app = TestApp::start().await;
    let other_user = app.create_user().await;
    let mut socket = EventSocket::subscribe(&other_user).await;

    app.create_user().await.push_weight().await;
    other_user.create_group("Sonntagsrunde").await.assert_success();

    assert_eq!(socket.receive_event().await, "group_changed");
}

#[tokio::test]
async fn post_reaches_member_connected_to_other_process() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    let replica = ServerProcess::start(&app.database).await;
    let mut socket = EventSocket::subscribe(&group.member.with_address(replica.address)).await;

    group.owner.post_message("Hallo").await;

    assert_eq!(socket.receive_event().await, "group_changed");
}

#[tokio::test]
async fn removal_is_last_group_event_of_member() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    let member = app.create_user().await;
    let second_phone = app.create_second_phone(&member).await;
    let mut socket = EventSocket::subscribe(&second_phone).await;
    member.join_group(&group.invite_code).await.assert_success();
    assert_eq!(socket.receive_event().await, "group_changed");

    group.owner.remove_member(&member).await;
    group.owner.post_message("Hallo").await;
    member.push_weight().await;

    assert_eq!(socket.receive_event().await, "group_changed");
    assert_eq!(socket.receive_event().await, "diary_changed");
}

#[tokio::test]
async fn sign_out_closes_socket() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let mut socket = EventSocket::subscribe(&phone).await;

    phone.post("/auth/sign-out", Value::Null).await.assert_success();

    assert_eq!(socket.receive_event().await, "close 4401");
}

#[tokio::test]
async fn invalid_expired_or_revoked_token_closes_socket() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    let revoked_phone = app.create_second_phone(&phone).await;
    revoked_phone.post("/auth/sign-out", Value::Null).await.assert_success();

    for client in [&phone.with_token("invalid".to_owned()), &phone.with_expired_token(), &revoked_phone] {
        assert_eq!(EventSocket::connect(client).await.receive_event().await, "close 4401");
    }
}

#[tokio::test]
async fn socket_without_authentication_is_closed() {
    let app = TestApp::start().await;

    let mut socket = EventSocket::connect(&app.anonymous).await;

    assert_eq!(socket.receive_event().await, "close 4401");
}
