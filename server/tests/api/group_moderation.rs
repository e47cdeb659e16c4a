use crate::support::*;

#[tokio::test]
async fn block_hides_posts_from_blocker_only() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    let third_member = app.add_member(&group).await;
    group.owner.post_message("Hallo").await;

    group.member.block_member(&group.owner).await;

    assert!(group.member.list_post_texts().await.is_empty());
    assert_eq!(group.member.get_group().await["unreadCount"], 0);
    assert_eq!(third_member.list_post_texts().await, ["Hallo"]);
}

#[tokio::test]
async fn unblock_shows_posts_again() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    group.owner.post_message("Hallo").await;
    group.member.block_member(&group.owner).await;

    group.member.delete(&format!("/group/blocks/{}", group.owner.user_id)).await.assert_success();

    assert_eq!(group.member.list_post_texts().await, ["Hallo"]);
}

#[tokio::test]
async fn report_mails_post_and_author_id_to_operator() {
    let app = TestApp::start().await;
    let group = app.create_group().await;

    group.member.report_post(&group.owner.post_message("offensive text").await).await;

    let text = app.take_mail(OPERATOR_EMAIL).await.text;
    assert!(text.contains("offensive text"));
    assert!(text.contains(&format!("Author: {}", group.owner.user_id)));
}
