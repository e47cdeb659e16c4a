//! Every group route as owner, member, removed member and outsider. The outsider owns another group.

use std::collections::BTreeSet;

use crate::support::*;

#[derive(Clone, Copy)]
enum Role {
    Owner,
    Member,
    RemovedMember,
    Outsider,
}

/// The expected outcome per `Role`.
const EXPECTED_OUTCOMES: [(&str, [&str; 4]); 17] = [
    ("GET /group", ["ok", "ok", "ok", "ok"]),
    ("DELETE /group/departure", ["ok", "ok", "ok", "ok"]),
    ("POST /group/join", ["already_in_group", "already_in_group", "invalid_invite_code", "already_in_group"]),
    ("PUT /group/name", ["ok", "not_group_owner", "not_in_group", "ok"]),
    ("POST /group/invite-code", ["ok", "not_group_owner", "not_in_group", "ok"]),
    ("PUT /group/sharing", ["ok", "ok", "not_in_group", "ok"]),
    ("GET /group/posts", ["ok", "ok", "not_in_group", "ok"]),
    ("POST /group/posts", ["ok", "ok", "not_in_group", "ok"]),
    ("PUT /group/read-marker", ["ok", "ok", "not_in_group", "ok"]),
    ("POST /group/posts/{id}/report", ["ok", "ok", "not_in_group", "not_found"]),
    ("PUT /group/blocks/{id}", ["ok", "ok", "not_in_group", "not_found"]),
    ("DELETE /group/blocks/{id}", ["ok", "ok", "not_in_group", "not_found"]),
    ("DELETE /group/posts/{id}", ["ok", "not_group_owner", "not_in_group", "not_found"]),
    ("DELETE /group/members/{id}", ["ok", "not_group_owner", "not_in_group", "not_found"]),
    ("POST /group/leave", ["owner_cannot_leave", "ok", "not_in_group", "owner_cannot_leave"]),
    ("DELETE /group", ["ok", "not_group_owner", "not_in_group", "ok"]),
    ("POST /group", ["already_in_group", "already_in_group", "ok", "already_in_group"]),
];

/// Calls each route on a new group. Every `{id}` refers to a third member or to their post.
async fn assert_outcomes(role: Role) {
    let app = TestApp::start().await;
    let (owner, author, other_user) = tokio::join!(app.create_user(), app.create_user(), app.create_user());

    for (route, outcomes) in EXPECTED_OUTCOMES {
        app.execute_sql("DELETE FROM groups; DELETE FROM rate_limits").await;
        let invite_code = get_string(&owner.create_group("private name").await.into_json()["inviteCode"]);
        author.join_group(&invite_code).await.assert_success();
        let post = author.post_message("private text").await;
        match role {
            Role::Owner => {}
            Role::Member => other_user.join_group(&invite_code).await.assert_success(),
            Role::RemovedMember => {
                other_user.join_group(&invite_code).await.assert_success();
                owner.remove_member(&other_user).await;
            }
            Role::Outsider => other_user.create_group("Other group").await.assert_success(),
        }

        let actor = if matches!(role, Role::Owner) { &owner } else { &other_user };
        let id = if route.contains("/posts/") { get_string(&post["id"]) } else { author.user_id.to_string() };
        let response = call_route(actor, &route.replace("{id}", &id), &invite_code).await;

        let body = response.parse_body();
        let outcome = if response.status.is_success() { "ok" } else { body["code"].as_str().unwrap() };
        assert_eq!(outcome, outcomes[role as usize], "{route}");
        if matches!(role, Role::RemovedMember | Role::Outsider) {
            assert!(!body.to_string().contains("private"), "{route} discloses the group");
            assert_eq!(owner.get_group().await["name"], "private name", "{route}");
            assert_eq!(owner.list_post_texts().await, ["private text"], "{route}");
        }
    }
}

/// Sends one body that is valid for every group route.
async fn call_route(client: &Client, route: &str, invite_code: &str) -> Response {
    let (method, path) = route.split_once(' ').unwrap();
    let fields = json!({
        "name": "New name", "acceptsRules": true, "inviteCode": invite_code, "shareWeightPercent": true, "sequence": 1,
    });
    let body = merge_objects(&create_message("Hallo"), fields);
    send_request(client.build_request(method.parse().unwrap(), path).json(&body)).await
}

#[test]
fn every_group_route_has_expected_outcomes() {
    let operations = list_operations().into_iter().filter(|operation| operation.path.starts_with("/group"));
    let routes: BTreeSet<_> = operations.map(|operation| format!("{} {}", operation.method, operation.path)).collect();

    assert_eq!(routes, BTreeSet::from(EXPECTED_OUTCOMES.map(|(route, _)| route.to_owned())));
}

#[tokio::test]
async fn owner_has_expected_access() {
    assert_outcomes(Role::Owner).await;
}

#[tokio::test]
async fn member_has_expected_access() {
    assert_outcomes(Role::Member).await;
}

#[tokio::test]
async fn removed_member_has_no_access() {
    assert_outcomes(Role::RemovedMember).await;
}

#[tokio::test]
async fn outsider_reaches_only_own_group() {
    assert_outcomes(Role::Outsider).await;
}
