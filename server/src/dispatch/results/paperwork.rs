use std::collections::HashMap;

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::group_by_id;
use crate::error::ApiResult;
use crate::work::{PaperworkKind, ReceiptLine, SignatureBox, TargetType, UploadState};

/// Each `*_path` is a file id for `GET /files/{id}`.
#[derive(Serialize, ToSchema)]
pub struct DocumentResult {
    id: Uuid,
    #[serde(skip)]
    target_id: Uuid,
    #[schema(required)]
    driver_id: Option<Uuid>,
    kind: PaperworkKind,
    page_paths: Vec<String>,
    /// The signed record. Null until the phone has uploaded it.
    #[schema(required)]
    pdf_path: Option<String>,
    #[schema(required)]
    file_name: Option<String>,
    #[schema(required)]
    signer_name: Option<String>,
    #[schema(required)]
    signature_path: Option<String>,
    #[schema(required, value_type = Option<SignatureBox>)]
    signature_box: Option<Json<SignatureBox>>,
    #[schema(required)]
    signed_at: Option<DateTime<Utc>>,
    stamped: bool,
    upload_state: UploadState,
    /// The document that this one replaces.
    #[schema(required)]
    supersedes_id: Option<Uuid>,
    created_at: DateTime<Utc>,
    received_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct ReceiptResult {
    id: Uuid,
    #[serde(skip)]
    source_id: Uuid,
    /// The driver who closed the stop or completed the order.
    #[schema(required)]
    driver_id: Option<Uuid>,
    pieces_expected: i32,
    pieces_confirmed: i32,
    #[schema(value_type = Vec<ReceiptLine>)]
    lines: Json<Vec<ReceiptLine>>,
    /// A file id for `GET /files/{id}`. Null until the phone has uploaded the PDF.
    #[schema(required)]
    pdf_path: Option<String>,
    #[schema(required)]
    file_name: Option<String>,
    created_at: DateTime<Utc>,
    received_at: DateTime<Utc>,
}

/// Returns the documents by the id of their stop or packing order.
pub async fn load_documents(
    connection: &mut PgConnection,
    target_type: TargetType,
    target_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, Vec<DocumentResult>>> {
    let documents = sqlx::query_as!(
        DocumentResult,
        r#"SELECT id, coalesce(stop_id, packing_order_id) AS "target_id!", driver_id,
               kind AS "kind: _", page_paths, pdf_path, file_name, signer_name, signature_path,
               signature_box AS "signature_box: _", signed_at, stamped,
               upload_state AS "upload_state: _", supersedes_id, created_at, received_at
           FROM paperwork_doc
           WHERE ($1 = 'stop' AND stop_id = ANY ($2))
               OR ($1 = 'packing_order' AND packing_order_id = ANY ($2))
           ORDER BY created_at, id"#,
        target_type as _,
        target_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(group_by_id(documents, |document| document.target_id))
}

/// Returns the receipts by the id of their stop or packing order.
pub async fn load_receipts(
    connection: &mut PgConnection,
    source_type: TargetType,
    source_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, ReceiptResult>> {
    let receipts = sqlx::query_as!(
        ReceiptResult,
        r#"SELECT id, source_id, driver_id, pieces_expected, pieces_confirmed, lines AS "lines: _",
               pdf_path, file_name, created_at, received_at
           FROM piece_receipt WHERE source_type = $1 AND source_id = ANY ($2)"#,
        source_type as _,
        source_ids,
    )
    .fetch_all(connection)
    .await?;
    let receipts = receipts.into_iter();
    Ok(receipts
        .map(|receipt| (receipt.source_id, receipt))
        .collect())
}
