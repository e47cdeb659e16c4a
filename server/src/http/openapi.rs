use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, Ref, ResponseBuilder};

use crate::error::{PROBLEM_CONTENT_TYPE, Problem};
use crate::events::{ClientMessage, ServerMessage};

#[derive(OpenApi)]
#[openapi(
    info(title = "Etappe API", description = "The app sends its schema version in the `X-Schema-Version` header."),
    security(("accessToken" = [])),
    components(schemas(Problem, ClientMessage, ServerMessage)),
)]
pub struct ApiDocument;

/// Adds what all operations have in common: the bearer scheme and the error response.
pub fn complete_document(mut document: openapi::OpenApi) -> openapi::OpenApi {
    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document.components.get_or_insert_default().add_security_scheme("accessToken", bearer_scheme);

    let problem = Content::new(Some(Ref::from_schema_name("Problem")));
    let response = ResponseBuilder::new().description("An error").content(PROBLEM_CONTENT_TYPE, problem).build();
    for path in document.paths.paths.values_mut() {
        for operation in [&mut path.get, &mut path.post, &mut path.put, &mut path.delete].into_iter().flatten() {
            operation.responses.responses.insert("default".to_owned(), response.clone().into());
        }
    }
    document
}
