use actix_web::App;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa::{OpenApi, ToSchema};
use utoipa_actix_web::AppExt;

use crate::error::ErrorBody;
use crate::live::{ClientMessage, ServerMessage};
use crate::routes::configure_routes;

const SECURITY_SCHEME_NAMES: [&str; 3] = ["access_token", "admin_api_key", "dispatch_api_key"];

/// Lists the schemas that no route refers to.
#[derive(OpenApi)]
#[openapi(
    info(title = "Runsheet API"),
    components(schemas(ErrorBody, ClientMessage, ServerMessage))
)]
struct BaseDocument;

pub fn build_document() -> utoipa::openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(configure_routes)
        .split_for_parts();
    document.info.license = None;

    let components = document.components.get_or_insert_default();
    for name in SECURITY_SCHEME_NAMES {
        components.add_security_scheme(
            name,
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    }

    let error_response = ResponseBuilder::new()
        .description("An error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name(ErrorBody::name()))),
        )
        .build();
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.patch,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".into(), error_response.clone().into());
        }
    }
    document
}
