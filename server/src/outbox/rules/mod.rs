//! Decides each item and applies it to the batch's state, with no I/O.
//!
//! Every function makes all its checks before its first change, so a rejected item changes nothing.

mod check;
mod packing;
mod paperwork;
mod piece;
mod receipt;
mod scan;
mod stop;
mod work_order;

use super::item::{OutboxItem, OutboxOperation};
use super::outcome::{Conflict, OutboxErrorCode};
use super::state::BatchState;

/// `Ok(None)` is `applied`, `Ok(Some(_))` is `conflict` and `Err(_)` is `rejected`.
pub type Decision = Result<Option<Conflict>, OutboxErrorCode>;

pub fn apply_item(state: &mut BatchState, item: &OutboxItem) -> Decision {
    let base_revision = item.base_revision;
    match &item.operation {
        OutboxOperation::UpdateWorkOrder(update) => {
            work_order::update_run(state, base_revision, update)
        }
        OutboxOperation::UpdateStop(update) => stop::update_stop(state, base_revision, update),
        OutboxOperation::InsertScanEvent(scan) => scan::insert_scan(state, base_revision, scan),
        OutboxOperation::InsertPiece(extra) => piece::insert_extra(state, base_revision, extra),
        OutboxOperation::UpdatePiece(update) => piece::assign_seat(state, base_revision, update),
        OutboxOperation::UpdatePackingOrder(update) => {
            packing::update_order(state, base_revision, update)
        }
        OutboxOperation::UpdatePackingLine(update) => {
            packing::update_line(state, base_revision, update)
        }
        OutboxOperation::InsertDocument(document) => {
            paperwork::insert_document(state, base_revision, document)
        }
        OutboxOperation::UpdateDocument(update) => {
            paperwork::attach_pdf(state, base_revision, update)
        }
        OutboxOperation::UpdateReceipt(update) => receipt::attach_pdf(state, update),
    }
}

/// An insert whose row exists counts as applied, but only for that row's author.
fn decide_repeated_insert(is_same_author: bool) -> Decision {
    if is_same_author {
        Ok(None)
    } else {
        Err(OutboxErrorCode::IdInUse)
    }
}
