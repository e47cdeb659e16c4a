use axum::extract::State;
use axum::http::StatusCode;
use uuid::Uuid;

use super::membership::Membership;
use super::posts::{PostContent, find_post};
use crate::accounts::CurrentUser;
use crate::error::{ApiResult, ProblemCode};
use crate::http::Path;
use crate::mail::{Mail, enqueue_mail};
use crate::rate_limit::POST_REPORTS;
use crate::state::AppState;

/// Mails a post to the operator, with IDs in place of names and addresses.
#[utoipa::path(post, path = "/group/posts/{id}/report", operation_id = "reportPost", responses((status = 204)))]
pub async fn report_post(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let membership = Membership::load(&state, &state.pool, user.id).await?;
    let post = find_post(&state.pool, &membership, id).await?.ok_or(ProblemCode::NotFound)?;
    POST_REPORTS.consume(&state, user.id).await?;

    let content = match &post.content {
        PostContent::Message { text } => text,
        // The percentage is health data and cannot be abusive.
        PostContent::Milestone { .. } => "(a milestone)",
    };
    let mail = Mail {
        to: state.config.operator_email.to_string(),
        subject: "Etappe: a group post was reported".to_owned(),
        text: format!(
            "Post: {id}\nGroup: {}\nAuthor: {}\nReporter: {}\n\nEverything below this line is the post.\n\n{content}\n",
            membership.group_id, post.author_id, user.id,
        ),
    };
    let mut transaction = state.pool.begin().await?;
    enqueue_mail(&state, &mut transaction, &mail).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
