//! Private motivation groups. A user is in at most one, so the routes name no group ID.

mod blocks;
mod export;
mod invite_code;
mod lifecycle;
mod members;
mod membership;
mod posts;
mod read_marker;
mod reports;
mod sharing;
mod view;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::export::{MembershipExport, export_membership};
pub use self::membership::end_membership;
use crate::state::AppState;

const NAME_ENTITY: &str = "group_name";

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(view::get_group_state, lifecycle::create_group, lifecycle::dissolve_group))
        .routes(routes!(view::dismiss_departure))
        .routes(routes!(lifecycle::rename_group))
        .routes(routes!(lifecycle::regenerate_invite_code))
        .routes(routes!(members::join_group))
        .routes(routes!(members::leave_group))
        .routes(routes!(members::remove_member))
        .routes(routes!(sharing::set_sharing))
        .routes(routes!(posts::list_posts, posts::create_post))
        .routes(routes!(posts::delete_post))
        .routes(routes!(read_marker::mark_posts_read))
        .routes(routes!(blocks::block_member, blocks::unblock_member))
        .routes(routes!(reports::report_post))
}
