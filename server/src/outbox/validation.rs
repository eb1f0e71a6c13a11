//! The checks that need only the item itself. An item that fails one is always rejected.

use chrono::{DateTime, Utc};

use super::item::OutboxOperation;
use super::outcome::{OutboxErrorCode, Rejection};
use super::payloads::{
    PackingLineUpdate, PackingOrderUpdate, PieceInsert, ReceiptInsert, ScanEventInsert, StopUpdate,
    WorkOrderUpdate,
};
use crate::error::ApiError;
use crate::limits::{MAX_CODE_LENGTH, MAX_DOCUMENT_PAGES, MAX_NOTE_LENGTH, MIN_REASON_LENGTH};
use crate::snapshot::rows::PaperworkDoc;
use crate::validation::{check_count, check_max_length, check_position, check_time};
use crate::work::{ReceiptLineStatus, ScanResult, SignatureBox, TargetType, UploadState};

/// Allows for rounding in a box that was dragged against the edge of the page.
const MAX_BOX_EDGE: f64 = 1.0 + 1e-6;

type Validation = Result<(), Rejection>;

impl From<ApiError> for Rejection {
    fn from(error: ApiError) -> Self {
        match error {
            ApiError::LimitExceeded(message) => Self::new(OutboxErrorCode::LimitExceeded, message),
            error => Self::invalid(error),
        }
    }
}

pub fn validate_operation(operation: &OutboxOperation) -> Validation {
    match operation {
        OutboxOperation::UpdateWorkOrder(update) => validate_work_order_update(update),
        OutboxOperation::UpdateStop(update) => validate_stop_update(update),
        OutboxOperation::InsertScanEvent(scan) => validate_scan_event(scan),
        OutboxOperation::InsertPiece(piece) => validate_extra_piece(piece),
        OutboxOperation::UpdatePiece(_) => Ok(()),
        OutboxOperation::UpdatePackingOrder(update) => validate_packing_order_update(update),
        OutboxOperation::UpdatePackingLine(update) => validate_quantities(update),
        OutboxOperation::InsertDocument(document) => validate_document(document),
        OutboxOperation::UpdateDocument(update) | OutboxOperation::UpdateReceipt(update) => {
            check_note("file_name", Some(&update.file_name))
        }
    }
}

pub fn is_valid_reason(reason: &str) -> bool {
    reason.trim().chars().count() >= MIN_REASON_LENGTH
}

fn validate_work_order_update(update: &WorkOrderUpdate) -> Validation {
    match *update {
        WorkOrderUpdate::InProgress {
            run_started_at,
            run_start_lat,
            run_start_lng,
            ..
        } => check_event(
            "run_started_at",
            run_started_at,
            run_start_lat,
            run_start_lng,
        ),
        WorkOrderUpdate::Completed {
            run_ended_at,
            run_end_lat,
            run_end_lng,
            ..
        } => check_event("run_ended_at", run_ended_at, run_end_lat, run_end_lng),
    }
}

fn validate_stop_update(update: &StopUpdate) -> Validation {
    match update {
        StopUpdate::Arrived {
            arrived_at,
            arrival_lat,
            arrival_lng,
            ..
        } => check_event("arrived_at", *arrived_at, *arrival_lat, *arrival_lng),
        StopUpdate::Completed {
            closed_at, receipt, ..
        }
        | StopUpdate::Partial {
            closed_at, receipt, ..
        } => {
            check_time("closed_at", *closed_at)?;
            validate_receipt(receipt)
        }
        StopUpdate::Refused {
            closed_at,
            refusal_reason,
            receipt,
            ..
        } => {
            check_time("closed_at", *closed_at)?;
            check_note("refusal_reason", Some(refusal_reason))?;
            require(
                is_valid_reason(refusal_reason),
                OutboxErrorCode::ReasonRequired,
            )?;
            validate_receipt(receipt)?;
            let mut statuses = receipt.lines.iter().map(|line| line.status);
            let confirms_nothing = receipt.pieces_confirmed == 0
                && statuses.all(|status| status != ReceiptLineStatus::Confirmed);
            require(confirms_nothing, OutboxErrorCode::InvalidReceipt)
        }
    }
}

fn validate_receipt(receipt: &ReceiptInsert) -> Validation {
    for line in &receipt.lines {
        check_text("receipt.lines.code", &line.code, MAX_CODE_LENGTH)?;
        check_note("receipt.lines.note", line.note.as_deref())?;
        // These are copies of dispatch's text, which has no length limit.
        check_no_nul("receipt.lines.description", &line.description)?;
        check_no_nul(
            "receipt.lines.seat_label",
            line.seat_label.as_deref().unwrap_or_default(),
        )?;
    }
    let is_count_valid = (0..=receipt.pieces_expected).contains(&receipt.pieces_confirmed);
    require(is_count_valid, OutboxErrorCode::InvalidReceipt)
}

fn validate_scan_event(scan: &ScanEventInsert) -> Validation {
    check_text("code", &scan.code, MAX_CODE_LENGTH)?;
    check_event("at", scan.at, scan.lat, scan.lng)?;
    match (
        scan.target_type,
        scan.result,
        scan.piece_id,
        &scan.packing_line,
    ) {
        (TargetType::Stop, _, _, Some(_)) => {
            Err(Rejection::invalid("packing_line: not allowed at a stop"))
        }
        (TargetType::Stop, ScanResult::Accepted | ScanResult::Undone, None, _) => Err(
            Rejection::invalid("piece_id: required for an accepted or undone scan at a stop"),
        ),
        (TargetType::PackingOrder, _, Some(_), _) => Err(Rejection::invalid(
            "piece_id: not allowed for a packing order",
        )),
        (TargetType::PackingOrder, ScanResult::Accepted, _, None) => Err(Rejection::invalid(
            "packing_line: required for an accepted scan of a packing order",
        )),
        (_, _, _, packing_line) => packing_line.iter().try_for_each(validate_quantities),
    }
}

fn validate_extra_piece(piece: &PieceInsert) -> Validation {
    check_text("barcode", &piece.barcode, MAX_CODE_LENGTH)?;
    if piece.barcode.trim().is_empty() {
        return Err(Rejection::invalid("barcode: must not be empty"));
    }
    check_time("scanned_at", piece.scanned_at)?;
    check_note("extra_note", Some(&piece.extra_note))?;
    require(
        !piece.extra_note.trim().is_empty(),
        OutboxErrorCode::ReasonRequired,
    )
}

fn validate_quantities(update: &PackingLineUpdate) -> Validation {
    let is_ordered = (0..=update.qty_received).contains(&update.qty_packed);
    require(is_ordered, OutboxErrorCode::InvalidQuantity)
}

fn validate_packing_order_update(update: &PackingOrderUpdate) -> Validation {
    match update {
        PackingOrderUpdate::Received { .. } => Ok(()),
        PackingOrderUpdate::Completed {
            completed_at,
            short_pack_reason,
            receipt,
            ..
        } => {
            check_time("completed_at", *completed_at)?;
            check_note("short_pack_reason", short_pack_reason.as_deref())?;
            validate_receipt(receipt)
        }
    }
}

fn validate_document(document: &PaperworkDoc) -> Validation {
    check_count(
        "page_paths",
        document.page_paths.len(),
        MAX_DOCUMENT_PAGES,
        "pages",
    )?;
    if document.stop_id.is_some() == document.packing_order_id.is_some() {
        return Err(Rejection::invalid(
            "exactly one of stop_id and packing_order_id is required",
        ));
    }
    if document.supersedes_id == Some(document.id) {
        return Err(Rejection::invalid("supersedes_id: must differ from id"));
    }
    check_note("file_name", document.file_name.as_deref())?;
    check_note("signer_name", document.signer_name.as_deref())?;
    check_time("created_at", document.created_at)?;
    if let Some(signed_at) = document.signed_at {
        check_time("signed_at", signed_at)?;
    }
    if document
        .signature_box
        .is_some_and(|json| !is_within_page(&json))
    {
        return Err(Rejection::invalid(
            "signature_box: must lie within the page",
        ));
    }
    // A failed document lacks whichever files the phone could not upload.
    if document.upload_state == UploadState::Failed {
        return Ok(());
    }
    validate_document_content(document)
}

fn validate_document_content(document: &PaperworkDoc) -> Validation {
    let page_count = document.page_paths.len();
    if page_count == 0 {
        return Err(Rejection::invalid("page_paths: must not be empty"));
    }
    if document
        .signature_box
        .is_some_and(|json| json.page as usize >= page_count)
    {
        return Err(Rejection::invalid(format!(
            "signature_box.page: must be below {page_count}"
        )));
    }
    let has_signature = document.signature_path.is_some()
        && document.signature_box.is_some()
        && document
            .signer_name
            .as_ref()
            .is_some_and(|name| !name.trim().is_empty());
    if document.stamped && !has_signature {
        return Err(Rejection::invalid(
            "stamped: requires signature_path, signature_box and signer_name",
        ));
    }
    Ok(())
}

fn is_within_page(&SignatureBox { x, y, w, h, .. }: &SignatureBox) -> bool {
    x >= 0.0 && y >= 0.0 && w > 0.0 && h > 0.0 && x + w <= MAX_BOX_EDGE && y + h <= MAX_BOX_EDGE
}

fn require(condition: bool, error_code: OutboxErrorCode) -> Validation {
    if condition {
        Ok(())
    } else {
        Err(error_code.into())
    }
}

fn check_event(field: &str, time: DateTime<Utc>, lat: Option<f64>, lng: Option<f64>) -> Validation {
    check_time(field, time)?;
    match (lat, lng) {
        (Some(lat), Some(lng)) => Ok(check_position("position", lat, lng)?),
        (None, None) => Ok(()),
        _ => Err(Rejection::invalid(
            "position: requires both latitude and longitude, or neither",
        )),
    }
}

fn check_note(field: &str, value: Option<&str>) -> Validation {
    check_text(field, value.unwrap_or_default(), MAX_NOTE_LENGTH)
}

fn check_text(field: &str, value: &str, max_length: usize) -> Validation {
    check_max_length(field, value, max_length)?;
    check_no_nul(field, value)
}

fn check_no_nul(field: &str, value: &str) -> Validation {
    if value.contains('\0') {
        return Err(Rejection::invalid(format!("{field}: contains U+0000")));
    }
    Ok(())
}
