use super::check::RuleCheck;
use super::{Decision, decide_repeated_insert};
use crate::outbox::outcome::{Conflict, OutboxErrorCode, Target};
use crate::outbox::payloads::PdfUpdate;
use crate::outbox::state::{BatchState, NewReceipt, ReceiptState};

/// Handles what closing a stop and completing a packing order have in common: the first close
/// wins and stores its receipt. `close` checks the remaining rules and then updates the row.
pub fn close_with_receipt(
    state: &mut BatchState,
    base_revision: i64,
    receipt: NewReceipt,
    is_closed: bool,
    close: impl FnOnce(&mut BatchState, &mut RuleCheck) -> Result<(), OutboxErrorCode>,
) -> Decision {
    let receipt_id = receipt.content.id;
    let target = Target::new(receipt.source_type, receipt.source_id);
    if let Some(stored) = state.receipts.find(receipt_id) {
        return decide_repeated_insert(
            stored.driver_id == Some(state.driver_id) && stored.target() == target,
        );
    }

    let mut check = RuleCheck::for_assigned(state, base_revision, target)?;
    if is_closed {
        check.record_conflict(OutboxErrorCode::AlreadyClosed);
    } else if check.can_update() {
        close(state, &mut check)?;
        insert_receipt(state, receipt);
    }

    let conflict = check.into_conflict().map(|conflict| Conflict {
        receipt_id: Some(receipt_id),
        ..conflict
    });
    state
        .conflicting_closes
        .extend(conflict.map(|conflict| (receipt_id, conflict)));
    Ok(conflict)
}

fn insert_receipt(state: &mut BatchState, receipt: NewReceipt) {
    let row = ReceiptState {
        id: receipt.content.id,
        driver_id: Some(state.driver_id),
        source_type: receipt.source_type,
        source_id: receipt.source_id,
        pdf_path: None,
        file_name: None,
    };
    state.receipts.add(row.id, row);
    state.inserts.receipts.push(receipt);
}

/// The receipt's author may attach its PDF whatever has happened to the assignment since.
pub fn attach_pdf(state: &mut BatchState, update: &PdfUpdate) -> Decision {
    let receipt = state.receipts.find(update.id);
    let Some(receipt) = receipt.filter(|receipt| receipt.driver_id == Some(state.driver_id)) else {
        // The PDF of a close that was not applied joins that close in the conflict records.
        let conflict = state.conflicting_closes.get(&update.id);
        return Ok(Some(*conflict.ok_or(OutboxErrorCode::NotAssigned)?));
    };
    if !state.file_ids.contains(&update.pdf_path) {
        return Err(OutboxErrorCode::FileMissing);
    }
    match &receipt.pdf_path {
        Some(pdf_path) if *pdf_path == update.pdf_path => {}
        Some(_) => return Err(OutboxErrorCode::SignatureStamped),
        None => state.receipts.update(update.id, |receipt| {
            receipt.pdf_path = Some(update.pdf_path.clone());
            receipt.file_name = Some(update.file_name.clone());
        }),
    }
    Ok(None)
}
