use super::check::RuleCheck;
use super::{Decision, decide_repeated_insert};
use crate::outbox::outcome::{OutboxErrorCode, Target};
use crate::outbox::payloads::PdfUpdate;
use crate::outbox::state::{BatchState, DocumentState};
use crate::snapshot::rows::PaperworkDoc;
use crate::work::{PaperworkKind, StopStatus, TargetType, UploadState};

pub fn insert_document(
    state: &mut BatchState,
    base_revision: i64,
    document: &PaperworkDoc,
) -> Decision {
    if let Some(stored) = state.documents.find(document.id) {
        let is_same_author = stored.driver_id == Some(state.driver_id);
        if is_same_author && stored.stamped && !has_same_signature(stored, document) {
            return Err(OutboxErrorCode::SignatureStamped);
        }
        return decide_repeated_insert(is_same_author);
    }

    let (target_type, target_id) = match (document.stop_id, document.packing_order_id) {
        (Some(stop_id), _) => (TargetType::Stop, stop_id),
        (_, order_id) => (
            TargetType::PackingOrder,
            order_id.ok_or(OutboxErrorCode::InvalidItem)?,
        ),
    };
    let target = Target::new(target_type, target_id);
    let mut check = RuleCheck::for_assigned(state, base_revision, target)?;
    if !document
        .list_file_ids()
        .all(|id| state.file_ids.contains(id))
    {
        return Err(OutboxErrorCode::FileMissing);
    }
    let superseded = document
        .supersedes_id
        .and_then(|id| state.documents.find(id));
    if superseded.is_some_and(|superseded| superseded.target() != target) {
        return Err(OutboxErrorCode::NotAssigned);
    }

    let mut document = document.clone();
    if document.upload_state == UploadState::Failed {
        check.record_conflict(OutboxErrorCode::FileMissing);
    } else {
        document.upload_state = UploadState::Uploaded;
    }
    let stop = document.stop_id.and_then(|id| state.stops.find(id));
    if stop.is_some_and(|stop| stop.status == StopStatus::Refused) {
        document.kind = get_kind_after_refusal(document.kind);
    }
    let row = DocumentState {
        id: document.id,
        driver_id: Some(state.driver_id),
        target_type,
        target_id,
        kind: document.kind,
        pdf_path: document.pdf_path.clone(),
        file_name: document.file_name.clone(),
        previous_pdf_paths: Vec::new(),
        stamped: document.stamped,
        signer_name: document.signer_name.clone(),
        signature_path: document.signature_path.clone(),
        signature_box: document.signature_box,
    };
    state.documents.add(row.id, row);
    state.inserts.documents.push(document);
    Ok(check.into_conflict())
}

/// The document's author may attach its PDF whatever has happened to the assignment since.
pub fn attach_pdf(state: &mut BatchState, base_revision: i64, update: &PdfUpdate) -> Decision {
    let document = state.documents.get(update.id)?;
    if document.driver_id != Some(state.driver_id) {
        return Err(OutboxErrorCode::NotAssigned);
    }
    if !state.file_ids.contains(&update.pdf_path) {
        return Err(OutboxErrorCode::FileMissing);
    }
    let mut stored_pdf_paths = document.previous_pdf_paths.iter().chain(&document.pdf_path);
    if stored_pdf_paths.any(|pdf_path| *pdf_path == update.pdf_path) {
        return Ok(None);
    }

    let mut check = RuleCheck::new(state, base_revision, document.target())?;
    check.require_for_update(
        document.pdf_path.is_none(),
        OutboxErrorCode::SignatureStamped,
    )?;
    if check.can_update() {
        state.documents.update(update.id, |document| {
            document.pdf_path = Some(update.pdf_path.clone());
            document.file_name = Some(update.file_name.clone());
        });
    }
    Ok(check.into_conflict())
}

/// Leaves a refused stop with nothing that reads as a delivery. The phone then sends new PDFs,
/// which are marked as refused.
pub fn withdraw_proof_of_delivery(state: &mut BatchState, stop: Target) {
    state.documents.update_where(
        |document| document.target() == stop,
        |document| {
            document.kind = get_kind_after_refusal(document.kind);
            document.previous_pdf_paths.extend(document.pdf_path.take());
            document.file_name = None;
        },
    );
}

fn get_kind_after_refusal(kind: PaperworkKind) -> PaperworkKind {
    match kind {
        PaperworkKind::Pod => PaperworkKind::Other,
        kind => kind,
    }
}

fn has_same_signature(stored: &DocumentState, document: &PaperworkDoc) -> bool {
    stored.stamped == document.stamped
        && stored.signer_name == document.signer_name
        && stored.signature_path == document.signature_path
        && stored.signature_box == document.signature_box
}
