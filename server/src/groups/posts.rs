//! The feed.

use std::ops::RangeInclusive;

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::membership::{Membership, notify_members};
use crate::accounts::CurrentUser;
use crate::error::{ApiResult, ProblemCode};
use crate::http::{Json, Path, Query};
use crate::rate_limit::POSTS;
use crate::state::AppState;
use crate::timestamp::Timestamp;
use crate::validation::{FieldResult, check_decimal_count, check_field, check_range, check_required_text};

const POST_ENTITY: &str = "group_post";
const PAGE_SIZE: usize = 50;
const MAX_MESSAGE_LENGTH: usize = 280;
/// The changes that are possible between 20 kg and 400 kg.
const PERCENT_RANGE: RangeInclusive<f64> = -95.0..=1900.0;
const MAX_PERCENT_DECIMALS: i32 = 1;

/// A milestone is a number, so that each reader sees it in their own language.
#[derive(Deserialize, Serialize, ToSchema)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum PostContent {
    Message {
        text: String,
    },
    #[serde(rename_all = "camelCase")]
    Milestone {
        change_percent: f64,
    },
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GroupPost {
    id: Uuid,
    /// Increases with each post of the group.
    sequence: i32,
    pub author_id: Uuid,
    pub content: PostContent,
    created_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
pub struct NewPost {
    /// Chosen by the client and kept for retries.
    id: Uuid,
    content: PostContent,
}

#[derive(Deserialize, IntoParams)]
pub struct PostsQuery {
    /// Returns only posts with a lower `sequence`.
    #[param(nullable = false)]
    before: Option<i32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostPage {
    posts: Vec<GroupPost>,
    has_more: bool,
}

pub struct PostRow {
    pub id: Uuid,
    pub sequence: i32,
    pub author_id: Uuid,
    pub ciphertext: Vec<u8>,
    pub created_at: DateTime<Utc>,
}

impl PostRow {
    pub fn decrypt(&self, reader: &Membership) -> ApiResult<GroupPost> {
        Ok(GroupPost {
            id: self.id,
            sequence: self.sequence,
            author_id: self.author_id,
            content: reader.group_key.decrypt(POST_ENTITY, self.id, &self.ciphertext)?,
            created_at: Timestamp(self.created_at),
        })
    }
}

pub async fn find_post(executor: impl PgExecutor<'_>, reader: &Membership, id: Uuid) -> ApiResult<Option<GroupPost>> {
    let query = sqlx::query_as!(
        PostRow,
        "SELECT id, sequence, author_id, ciphertext, created_at FROM group_posts WHERE group_id = $1 AND id = $2",
        reader.group_id,
        id,
    );
    query.fetch_optional(executor).await?.map(|row| row.decrypt(reader)).transpose()
}

/// Returns up to 50 posts, the newest first, without those of blocked members.
#[utoipa::path(get, path = "/group/posts", operation_id = "listPosts", params(PostsQuery),
    responses((status = 200, body = PostPage)))]
pub async fn list_posts(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(query): Query<PostsQuery>,
) -> ApiResult<Json<PostPage>> {
    let membership = Membership::load(&state, &state.pool, user.id).await?;
    let rows = sqlx::query_as!(
        PostRow,
        "SELECT id, sequence, author_id, ciphertext, created_at FROM group_posts
         WHERE group_id = $1 AND sequence < $3
           AND author_id NOT IN (SELECT blocked_id FROM user_blocks WHERE blocker_id = $2)
         ORDER BY sequence DESC LIMIT $4",
        membership.group_id,
        user.id,
        query.before.unwrap_or(i32::MAX),
        PAGE_SIZE as i64 + 1,
    )
    .fetch_all(&state.pool)
    .await?;
    let posts = rows.iter().take(PAGE_SIZE).map(|row| row.decrypt(&membership)).collect::<ApiResult<_>>()?;
    Ok(Json(PostPage { posts, has_more: rows.len() > PAGE_SIZE }))
}

/// Posts a message or a milestone. Repeating the request with the same `id` returns the first post.
#[utoipa::path(post, path = "/group/posts", operation_id = "createPost", responses((status = 200, body = GroupPost)))]
pub async fn create_post(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<NewPost>,
) -> ApiResult<Json<GroupPost>> {
    check_content(&request.content)?;
    POSTS.consume(&state, user.id).await?;
    let (mut transaction, membership) = Membership::begin_write(&state, user.id).await?;
    if let Some(post) = find_post(&mut *transaction, &membership, request.id).await? {
        check_field("id", post.author_id == user.id, "belongs to another member's post")?;
        return Ok(Json(post));
    }
    let is_milestone = matches!(request.content, PostContent::Milestone { .. });
    if is_milestone && !membership.share_weight_percent {
        return Err(ProblemCode::SharingDisabled.into());
    }

    let row = sqlx::query_as!(
        PostRow,
        "WITH counter AS (
             UPDATE groups SET last_post_sequence = last_post_sequence + 1 WHERE id = $1 RETURNING last_post_sequence
         )
         INSERT INTO group_posts (group_id, id, author_id, is_milestone, ciphertext, sequence)
         SELECT $1, $2, $3, $4, $5, last_post_sequence FROM counter
         RETURNING id, sequence, author_id, ciphertext, created_at",
        membership.group_id,
        request.id,
        user.id,
        is_milestone,
        membership.group_key.encrypt(POST_ENTITY, request.id, &request.content)?,
    )
    .fetch_one(&mut *transaction)
    .await?;
    notify_members(&mut transaction, membership.group_id).await?;
    transaction.commit().await?;
    Ok(Json(row.decrypt(&membership)?))
}

/// Deletes a post. A member can delete their own, the owner any.
#[utoipa::path(delete, path = "/group/posts/{id}", operation_id = "deletePost", responses((status = 204)))]
pub async fn delete_post(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let (mut transaction, membership) = Membership::begin_write(&state, user.id).await?;
    let post = find_post(&mut *transaction, &membership, id).await?.ok_or(ProblemCode::NotFound)?;
    if post.author_id != user.id {
        membership.require_owner()?;
    }
    sqlx::query!("DELETE FROM group_posts WHERE group_id = $1 AND id = $2", membership.group_id, id)
        .execute(&mut *transaction)
        .await?;
    notify_members(&mut transaction, membership.group_id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

fn check_content(content: &PostContent) -> FieldResult {
    match content {
        PostContent::Message { text } => check_required_text("text", text, MAX_MESSAGE_LENGTH),
        PostContent::Milestone { change_percent } => {
            check_range("changePercent", *change_percent, PERCENT_RANGE)?;
            check_decimal_count("changePercent", *change_percent, MAX_PERCENT_DECIMALS)
        }
    }
}
