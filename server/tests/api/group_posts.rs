use crate::support::*;

#[tokio::test]
async fn feed_is_paged_newest_first() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    for index in 0..52 {
        group.owner.post_message(&index.to_string()).await;
    }

    let first_page = group.member.get("/group/posts").await.into_json();
    let before = &first_page["posts"][49]["sequence"];
    let second_page = group.member.get(&format!("/group/posts?before={before}")).await.into_json();

    assert_eq!(first_page["hasMore"], true);
    assert_eq!(second_page["hasMore"], false);
    assert_eq!(collect_values(&second_page["posts"], "/content/text"), ["1", "0"]);
}

#[tokio::test]
async fn retry_does_not_post_twice() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    let message = create_message("Hallo");

    let first_post = group.member.post("/group/posts", message.clone()).await.into_json();
    let second_post = group.member.post("/group/posts", message).await.into_json();

    assert_eq!(first_post, second_post);
    assert_eq!(group.owner.list_post_texts().await, ["Hallo"]);
}

#[tokio::test]
async fn message_has_1_to_280_characters() {
    let app = TestApp::start().await;
    let group = app.create_group().await;

    group.member.post("/group/posts", create_message(&"😀".repeat(280))).await.assert_success();
    group.member.post("/group/posts", create_message(&"a".repeat(281))).await.assert_invalid_field("text");
    group.member.post("/group/posts", create_message(" ")).await.assert_invalid_field("text");
}

#[tokio::test]
async fn milestone_is_refused_by_default() {
    let app = TestApp::start().await;
    let group = app.create_group().await;

    group.member.post_milestone(-5.0).await.assert_problem(StatusCode::FORBIDDEN, "sharing_disabled");
}

#[tokio::test]
async fn milestone_has_at_most_one_decimal() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    group.member.set_sharing(true).await;

    assert_eq!(group.member.post_milestone(-5.3).await.into_json()["content"]["changePercent"], -5.3);
    group.member.post_milestone(-5.34).await.assert_invalid_field("changePercent");
}

#[tokio::test]
async fn disabling_sharing_deletes_only_own_milestones() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    for phone in [&group.owner, &group.member] {
        phone.set_sharing(true).await;
        phone.post_milestone(-5.0).await.assert_success();
    }
    group.member.post_message("Hallo").await;

    group.member.set_sharing(false).await;

    let posts = &group.owner.get("/group/posts").await.into_json()["posts"];
    assert_eq!(collect_values(posts, "/content/kind"), ["message", "milestone"]);
    assert_eq!(posts[1]["authorId"], json!(group.owner.user_id));
}

#[tokio::test]
async fn leaving_deletes_posts_of_member() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    group.owner.post_message("from owner").await;
    group.member.post_message("from member").await;

    group.member.post("/group/leave", Value::Null).await.assert_success();

    assert_eq!(group.owner.list_post_texts().await, ["from owner"]);
}

#[tokio::test]
async fn unread_count_covers_posts_of_others_after_read_marker() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    let read_post = group.owner.post_message("read").await;
    group.owner.post_message("unread").await;
    group.member.post_message("own").await;

    group.member.put("/group/read-marker", json!({ "sequence": read_post["sequence"] })).await.assert_success();

    assert_eq!(group.member.get_group().await["unreadCount"], 1);
}

#[tokio::test]
async fn export_holds_membership_and_own_posts() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    group.owner.post_message("from owner").await;
    let own_post = group.member.post_message("from member").await;

    let membership = &group.member.get("/account/export").await.into_json()["groupMembership"];

    assert_eq!(membership["groupName"], "Sonntagsrunde");
    assert_eq!(membership["posts"], json!([own_post]));
}
