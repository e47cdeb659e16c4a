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
async fn push_notifies_neither_its_phone_nor_other_users() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    let mut socket = EventSocket::subscribe(&group.owner).await;

    group.owner.push_weight().await;
    group.member.push_weight().await;
    group.member.post_message("Hallo").await;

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
    let second_phone = app.create_second_phone(&group.member).await;
    let mut socket = EventSocket::subscribe(&second_phone).await;

    group.owner.remove_member(&group.member).await;
    group.owner.post_message("Hallo").await;
    group.member.push_weight().await;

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
