//! The files of cloud photos. A photo's date and caption are a synced record like any other.

mod deletion;
mod download;
mod upload;

use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::deletion::{delete_objects, schedule_object_deletion, sweep_objects};
use crate::state::AppState;

const FILE_ENTITY: &str = "photo_file";

#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct JpegFile(Vec<u8>);

pub fn create_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(upload::create_upload_target)).routes(routes!(
        upload::upload_photo,
        download::download_photo,
        deletion::delete_photo
    ))
}
