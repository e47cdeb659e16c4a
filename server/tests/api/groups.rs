use futures_util::future::join_all;
use futures_util::{StreamExt, stream};

use crate::support::*;

#[tokio::test]
async fn member_list_shows_current_display_names_and_roles() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    let profile = group.owner.push_record("profile", json!({ "displayName": "Anna" })).await;
    group.owner.push_change(&edit_record(&profile, json!({ "displayName": "Anni" }))).await;

    let members = &group.member.get_group().await["members"];

    assert_eq!(collect_values(members, "/displayName"), [json!("Anni"), Value::Null]);
    assert_eq!(collect_values(members, "/role"), ["owner", "member"]);
}

#[tokio::test]
async fn only_owner_sees_invite_code() {
    let app = TestApp::start().await;
    let group = app.create_group().await;

    assert_eq!(get_string(&group.owner.get_group().await["inviteCode"]).len(), 8);
    assert_eq!(group.member.get_group().await["inviteCode"], Value::Null);
}

#[tokio::test]
async fn invite_code_ignores_case_spaces_and_hyphens() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    let (first_half, second_half) = group.invite_code.split_at(4);

    let response = app.create_user().await.join_group(&format!(" {first_half} - {second_half} ").to_lowercase()).await;

    assert_eq!(response.into_json()["name"], "Sonntagsrunde");
}

#[tokio::test]
async fn regeneration_replaces_invite_code() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    let phone = app.create_user().await;

    let new_code = get_string(&group.owner.post("/group/invite-code", Value::Null).await.into_json()["inviteCode"]);

    phone.join_group(&group.invite_code).await.assert_problem(StatusCode::NOT_FOUND, "invalid_invite_code");
    phone.join_group(&new_code).await.assert_success();
}

#[tokio::test]
async fn eleventh_invite_code_attempt_is_rate_limited() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;
    for _ in 0..10 {
        phone.join_group("AAAAAAAA").await.assert_problem(StatusCode::NOT_FOUND, "invalid_invite_code");
    }

    phone.join_group("AAAAAAAA").await.assert_problem(StatusCode::TOO_MANY_REQUESTS, "rate_limited");
}

#[tokio::test]
async fn joining_requires_accepted_rules() {
    let app = TestApp::start().await;
    let group = app.create_group().await;

    let request = json!({ "inviteCode": group.invite_code, "acceptsRules": false });

    app.create_user().await.post("/group/join", request).await.assert_invalid_field("acceptsRules");
}

#[tokio::test]
async fn name_has_at_most_40_characters() {
    let app = TestApp::start().await;
    let phone = app.create_user().await;

    phone.create_group(&"a".repeat(41)).await.assert_invalid_field("name");
    phone.create_group(&"😀".repeat(40)).await.assert_success();
}

#[tokio::test]
async fn members_see_new_name() {
    let app = TestApp::start().await;
    let group = app.create_group().await;

    group.owner.put("/group/name", json!({ "name": "Montagsrunde" })).await.assert_success();

    assert_eq!(group.member.get_group().await["name"], "Montagsrunde");
}

#[tokio::test]
async fn twelve_concurrent_joins_leave_ten_members() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let invite_code = get_string(&owner.create_group("Sonntagsrunde").await.into_json()["inviteCode"]);
    let phones: Vec<Phone> = stream::iter(0..12).then(|_| app.create_user()).collect().await;

    let responses = join_all(phones.iter().map(|phone| phone.join_group(&invite_code))).await;

    assert_eq!(responses.iter().filter(|response| response.parse_body()["code"] == "group_full").count(), 3);
    assert_eq!(owner.get_group().await["members"].as_array().unwrap().len(), 10);
}

#[tokio::test]
async fn removed_member_cannot_rejoin_with_old_code() {
    let app = TestApp::start().await;
    let group = app.create_group().await;

    group.owner.remove_member(&group.member).await;

    group.member.join_group(&group.invite_code).await.assert_problem(StatusCode::NOT_FOUND, "invalid_invite_code");
}

#[tokio::test]
async fn removal_is_reported_until_dismissed() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    group.owner.remove_member(&group.member).await;
    assert_eq!(group.member.get("/group").await.into_json(), json!({ "group": null, "departureReason": "removed" }));

    group.member.delete("/group/departure").await.assert_success();

    assert_eq!(group.member.get("/group").await.into_json()["departureReason"], Value::Null);
}

#[tokio::test]
async fn new_membership_clears_departure_reason() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    group.owner.remove_member(&group.member).await;

    group.member.create_group("Neue Runde").await.assert_success();

    assert_eq!(group.member.get("/group").await.into_json()["departureReason"], Value::Null);
}

#[tokio::test]
async fn dissolution_is_reported_to_members_only() {
    let app = TestApp::start().await;
    let group = app.create_group().await;

    group.owner.delete("/group").await.assert_success();

    assert_eq!(group.member.get("/group").await.into_json(), json!({ "group": null, "departureReason": "dissolved" }));
    assert_eq!(group.owner.get("/group").await.into_json(), json!({ "group": null, "departureReason": null }));
}

#[tokio::test]
async fn owner_cannot_remove_self() {
    let app = TestApp::start().await;
    let group = app.create_group().await;

    let response = group.owner.delete(&format!("/group/members/{}", group.owner.user_id)).await;

    response.assert_problem(StatusCode::CONFLICT, "owner_cannot_leave");
}

#[tokio::test]
async fn responses_contain_no_diary_data_or_address() {
    let app = TestApp::start().await;
    let group = app.create_group().await;
    group.owner.push_record("profile", json!({ "startWeightKg": 104.25 })).await;
    group.owner.push_record("weight_entry", json!({ "weightKg": 92.45, "note": "private note" })).await;
    group.owner.post_message("Hallo").await;

    for path in ["/group", "/group/posts", "/account/export"] {
        let body = group.member.get(path).await.into_json().to_string();

        for secret in ["104.25", "92.45", "private note", &group.owner.email] {
            assert!(!body.contains(secret), "{path} contains {secret}");
        }
    }
}
