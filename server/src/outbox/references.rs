use uuid::Uuid;

use super::item::{OutboxOperation, ReceivedItem};
use super::payloads::{PackingOrderUpdate, StopUpdate};

/// The ids that a batch names, which determine the rows to lock and load.
#[derive(Default)]
pub struct References {
    pub item_ids: Vec<Uuid>,
    /// Work orders, stops and packing orders.
    pub target_ids: Vec<Uuid>,
    /// Rows that an item updates without naming their stop or packing order.
    pub child_ids: Vec<Uuid>,
    /// Stops whose pieces and documents are all needed.
    pub closing_stop_ids: Vec<Uuid>,
    pub scan_event_ids: Vec<Uuid>,
    pub piece_ids: Vec<Uuid>,
    pub packing_line_ids: Vec<Uuid>,
    pub document_ids: Vec<Uuid>,
    pub receipt_ids: Vec<Uuid>,
    pub file_ids: Vec<Uuid>,
    pub has_seat: bool,
}

impl References {
    pub fn collect(items: &[ReceivedItem]) -> Self {
        let mut references = Self::default();
        for item in items {
            references.item_ids.extend(item.id);
            if let Ok(parsed) = &item.parsed {
                references.add_operation(&parsed.operation);
            }
        }
        references.target_ids.sort_unstable();
        references.target_ids.dedup();
        references
    }

    fn add_operation(&mut self, operation: &OutboxOperation) {
        match operation {
            OutboxOperation::UpdateWorkOrder(update) => self.target_ids.push(update.id()),
            OutboxOperation::UpdateStop(update) => {
                self.target_ids.push(update.id());
                if let StopUpdate::Completed { receipt, .. }
                | StopUpdate::Partial { receipt, .. }
                | StopUpdate::Refused { receipt, .. } = update
                {
                    self.closing_stop_ids.push(update.id());
                    self.receipt_ids.push(receipt.id);
                }
            }
            OutboxOperation::InsertScanEvent(scan) => {
                self.target_ids.push(scan.target_id);
                self.scan_event_ids.push(scan.id);
                self.piece_ids.extend(scan.piece_id);
                self.packing_line_ids
                    .extend(scan.packing_line.map(|line| line.id));
            }
            OutboxOperation::InsertPiece(piece) => {
                self.target_ids.push(piece.stop_id);
                self.piece_ids.push(piece.id);
            }
            OutboxOperation::UpdatePiece(update) => {
                self.child_ids.push(update.id);
                self.piece_ids.push(update.id);
                self.has_seat |= update.seat_id.is_some();
            }
            OutboxOperation::UpdatePackingOrder(update) => {
                self.target_ids.push(update.id());
                if let PackingOrderUpdate::Completed { receipt, .. } = update {
                    self.receipt_ids.push(receipt.id);
                }
            }
            OutboxOperation::UpdatePackingLine(update) => self.child_ids.push(update.id),
            OutboxOperation::InsertDocument(document) => {
                self.target_ids
                    .extend(document.stop_id.or(document.packing_order_id));
                self.document_ids.push(document.id);
                self.document_ids.extend(document.supersedes_id);
                document.list_file_ids().for_each(|id| self.add_file(id));
            }
            OutboxOperation::UpdateDocument(update) => {
                self.child_ids.push(update.id);
                self.document_ids.push(update.id);
                self.add_file(&update.pdf_path);
            }
            OutboxOperation::UpdateReceipt(update) => {
                self.child_ids.push(update.id);
                self.receipt_ids.push(update.id);
                self.add_file(&update.pdf_path);
            }
        }
    }

    /// Text that is not a UUID names no stored file, and the rules report it as missing.
    fn add_file(&mut self, file_id: &str) {
        self.file_ids.extend(Uuid::try_parse(file_id).ok());
    }
}
