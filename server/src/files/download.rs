use actix_web::body::SizedStream;
use actix_web::http::header::{
    self, Charset, ContentDisposition, ContentEncoding, DispositionParam, DispositionType,
    ExtendedValue,
};
use actix_web::{HttpResponse, get, web};
use anyhow::Context;
use sqlx::PgPool;
use tokio_util::io::ReaderStream;
use uuid::Uuid;

use super::FileStore;
use super::media_type::get_extension;
use crate::auth::DriverOrDispatch;
use crate::error::{ApiError, ApiResult};

const READ_BUFFER_BYTES: usize = 256 * 1024;

/// Downloads a file as an attachment, for the driver who uploaded it or their organization's
/// dispatch key. A PDF has its document's file name.
#[utoipa::path(
    tag = "files",
    security(("access_token" = []), ("dispatch_api_key" = [])),
    responses((
        status = OK,
        description = "The file's content",
        content(("application/pdf"), ("image/jpeg"), ("image/png"), ("image/svg+xml"))
    ))
)]
#[get("/files/{id}")]
pub async fn download_file(
    reader: DriverOrDispatch,
    pool: web::Data<PgPool>,
    file_store: web::Data<FileStore>,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let id = id.into_inner();
    let record = sqlx::query!(
        "SELECT media_type, size_bytes,
                (SELECT file_name FROM paperwork_doc
                 WHERE pdf_path = f.id::text AND driver_id = f.driver_id
                 UNION ALL
                 SELECT file_name FROM piece_receipt
                 WHERE pdf_path = f.id::text AND driver_id = f.driver_id
                 LIMIT 1) AS file_name
         FROM stored_file f
         WHERE id = $1 AND org_id = $2 AND ($3::uuid IS NULL OR driver_id = $3)",
        id,
        reader.org_id,
        reader.driver_id,
    )
    .fetch_optional(pool.get_ref())
    .await?
    .ok_or(ApiError::NotFound("file"))?;
    let file = file_store
        .open_file(id)
        .await
        .context("cannot read from FILE_DIRECTORY")?;

    let file_name = record.file_name.unwrap_or_else(|| id.to_string());
    let file_name = sanitize_file_name(&file_name, get_extension(&record.media_type));
    Ok(HttpResponse::Ok()
        .content_type(record.media_type)
        .insert_header(create_attachment_header(file_name))
        // An SVG can hold scripts; they must not run if a client displays it all the same.
        .insert_header((
            header::CONTENT_SECURITY_POLICY,
            "default-src 'none'; sandbox",
        ))
        // Turns compression off, since images and PDFs are compressed already.
        .insert_header(ContentEncoding::Identity)
        .body(SizedStream::new(
            record.size_bytes.unsigned_abs(),
            ReaderStream::with_capacity(file, READ_BUFFER_BYTES),
        )))
}

/// Replaces what a file system would refuse or read as a path, and enforces `extension`.
fn sanitize_file_name(file_name: &str, extension: &str) -> String {
    let stem = file_name
        .strip_suffix(&format!(".{extension}"))
        .unwrap_or(file_name);
    let stem = stem.replace(
        |character: char| character.is_control() || r#"/\:*?"<>|"#.contains(character),
        "_",
    );
    format!("{stem}.{extension}")
}

/// Names the file in ASCII, and in UTF-8 too where that differs (RFC 6266).
fn create_attachment_header(file_name: String) -> ContentDisposition {
    let ascii_name = file_name.replace(|character: char| !character.is_ascii(), "_");
    let mut parameters = vec![DispositionParam::Filename(ascii_name)];
    if !file_name.is_ascii() {
        parameters.push(DispositionParam::FilenameExt(ExtendedValue {
            charset: Charset::Ext("UTF-8".into()),
            language_tag: None,
            value: file_name.into_bytes(),
        }));
    }
    ContentDisposition {
        disposition: DispositionType::Attachment,
        parameters,
    }
}
