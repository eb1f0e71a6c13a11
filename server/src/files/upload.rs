use std::io;

use actix_multipart::{Field, Multipart};
use actix_web::{post, web};
use anyhow::Context;
use serde::Serialize;
use sha2::{Digest, Sha256};
use sqlx::PgPool;
use tempfile::TempPath;
use tokio::io::{AsyncWriteExt, BufWriter};
use utoipa::ToSchema;
use uuid::Uuid;

use super::FileStore;
use super::media_type::{PREFIX_BYTES, detect_media_type};
use crate::auth::AuthenticatedDriver;
use crate::error::{ApiError, ApiResult};
use crate::extract::{read_body, read_next};
use crate::limits::MAX_FILE_BYTES;

const MAX_TEXT_FIELD_BYTES: usize = 256;
const WRITE_BUFFER_BYTES: usize = 256 * 1024;

#[derive(ToSchema)]
struct FileUpload {
    id: Uuid,
    /// The SHA-256 digest of `file`, in hexadecimal.
    sha256: String,
    /// A JPEG, PNG, PDF or SVG of at most 25 MiB.
    #[schema(value_type = String, format = Binary)]
    file: ReceivedFile,
}

struct ReceivedFile {
    temporary_path: TempPath,
    sha256: String,
    size_bytes: i64,
    media_type: Option<&'static str>,
}

#[derive(Serialize, ToSchema)]
struct FileResponse {
    id: Uuid,
    sha256: String,
    size_bytes: i64,
}

/// Stores a file, and answers once it is durable on disk.
///
/// Sending the same file again succeeds. The same id with other content gets 409.
#[utoipa::path(
    tag = "files",
    security(("access_token" = [])),
    request_body(content = FileUpload, content_type = "multipart/form-data"),
    responses((status = OK, body = FileResponse))
)]
#[post("/files")]
pub async fn upload_file(
    driver: AuthenticatedDriver,
    pool: web::Data<PgPool>,
    file_store: web::Data<FileStore>,
    multipart: Multipart,
) -> ApiResult<web::Json<FileResponse>> {
    let upload = receive_upload(&file_store, multipart).await?;
    // A task of its own, because a disconnect cancels the handler, and must not do so between
    // the file's rename and its row's commit.
    let task = tokio::spawn(async move { store_upload(&pool, &file_store, driver, upload).await });
    task.await
        .context("the storage task failed")?
        .map(web::Json)
}

async fn receive_upload(file_store: &FileStore, mut multipart: Multipart) -> ApiResult<FileUpload> {
    let (mut id, mut sha256, mut file) = (None, None, None);
    while let Some(mut field) = read_next(&mut multipart).await? {
        match field.name() {
            Some("id") if id.is_none() => id = Some(read_text(&mut field).await?),
            Some("sha256") if sha256.is_none() => sha256 = Some(read_text(&mut field).await?),
            Some("file") if file.is_none() => {
                file = Some(receive_file(file_store, &mut field).await?)
            }
            name => {
                return Err(ApiError::InvalidRequest(format!(
                    "{}: unknown or repeated field, expected id, sha256 and file",
                    name.unwrap_or_default()
                )));
            }
        }
    }
    let to_invalid = |message: &str| ApiError::InvalidRequest(message.into());
    Ok(FileUpload {
        id: id
            .and_then(|id| id.parse().ok())
            .ok_or_else(|| to_invalid("id: must be a UUID"))?,
        sha256: sha256.ok_or_else(|| to_invalid("sha256: is missing"))?,
        file: file.ok_or_else(|| to_invalid("file: is missing"))?,
    })
}

async fn read_text(field: &mut Field) -> ApiResult<String> {
    let bytes = read_body(field, MAX_TEXT_FIELD_BYTES).await?;
    Ok(String::from_utf8_lossy(&bytes).trim().to_ascii_lowercase())
}

async fn receive_file(file_store: &FileStore, field: &mut Field) -> ApiResult<ReceivedFile> {
    let (file, temporary_path) = file_store
        .create_temporary_file()
        .await
        .map_err(map_write_error)?;
    let mut writer = BufWriter::with_capacity(WRITE_BUFFER_BYTES, file);
    let mut hasher = Sha256::new();
    let mut prefix = Vec::new();
    let mut size_bytes = 0;
    while let Some(chunk) = read_next(field).await? {
        size_bytes += chunk.len();
        if size_bytes > MAX_FILE_BYTES {
            return Err(ApiError::PayloadTooLarge {
                max_bytes: MAX_FILE_BYTES,
            });
        }
        prefix.extend(chunk.iter().take(PREFIX_BYTES - prefix.len()));
        hasher.update(&chunk);
        writer.write_all(&chunk).await.map_err(map_write_error)?;
    }
    writer.flush().await.map_err(map_write_error)?;
    writer.get_ref().sync_all().await.map_err(map_write_error)?;
    Ok(ReceivedFile {
        temporary_path,
        sha256: hex::encode(hasher.finalize()),
        size_bytes: size_bytes as i64,
        media_type: detect_media_type(&prefix),
    })
}

async fn store_upload(
    pool: &PgPool,
    file_store: &FileStore,
    driver: AuthenticatedDriver,
    FileUpload { id, sha256, file }: FileUpload,
) -> ApiResult<FileResponse> {
    if file.sha256 != sha256 {
        return Err(ApiError::HashMismatch);
    }
    let media_type = file.media_type.ok_or(ApiError::UnsupportedFileType)?;

    // The row's lock serializes uploads of one id. The update changes nothing: it makes a repeated
    // upload count as a row, so that it also restores a file that is missing from the directory.
    let mut transaction = pool.begin().await?;
    let result = sqlx::query!(
        "INSERT INTO stored_file (id, org_id, driver_id, sha256, size_bytes, media_type)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (id) DO UPDATE SET sha256 = excluded.sha256
         WHERE stored_file.driver_id = excluded.driver_id AND stored_file.sha256 = excluded.sha256",
        id,
        driver.org_id,
        driver.driver_id,
        sha256,
        file.size_bytes,
        media_type,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 0 {
        return Err(ApiError::IdInUse(format!(
            "id: {id} already names another file"
        )));
    }
    file_store
        .persist_file(file.temporary_path, id)
        .await
        .map_err(map_write_error)?;
    transaction.commit().await?;
    Ok(FileResponse {
        id,
        sha256,
        size_bytes: file.size_bytes,
    })
}

/// A full or unmounted disk is the operator's to repair; until then the phone keeps the file.
fn map_write_error(error: io::Error) -> ApiError {
    ApiError::Unavailable(anyhow::Error::new(error).context("cannot write to FILE_DIRECTORY"))
}
