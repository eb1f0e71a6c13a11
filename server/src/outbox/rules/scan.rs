use super::check::RuleCheck;
use super::packing::set_quantities;
use super::piece::record_piece_scan;
use super::{Decision, decide_repeated_insert};
use crate::outbox::outcome::Target;
use crate::outbox::payloads::ScanEventInsert;
use crate::outbox::state::BatchState;
use crate::work::ScanResult;

pub fn insert_scan(state: &mut BatchState, base_revision: i64, scan: &ScanEventInsert) -> Decision {
    if let Some(author_id) = state.scan_event_authors.get(&scan.id) {
        return decide_repeated_insert(*author_id == Some(state.driver_id));
    }

    let conflict = match (scan.result, scan.piece_id, &scan.packing_line) {
        (ScanResult::Accepted | ScanResult::Undone, Some(piece_id), _) => {
            record_piece_scan(state, base_revision, scan, piece_id)?
        }
        (ScanResult::Accepted, _, Some(update)) => {
            set_quantities(state, base_revision, scan.target_id, update)?
        }
        _ => {
            let target = Target::new(scan.target_type, scan.target_id);
            RuleCheck::for_assigned(state, base_revision, target)?.into_conflict()
        }
    };

    // The stored event never refers to a row of another stop or order, which may be anyone's.
    let stored_scan = ScanEventInsert {
        piece_id: scan.piece_id.filter(|id| {
            let piece = state.pieces.find(*id);
            piece.is_some_and(|piece| piece.stop_id == scan.target_id)
        }),
        packing_line: scan.packing_line.filter(|update| {
            let line = state.packing_lines.find(update.id);
            line.is_some_and(|line| line.packing_order_id == scan.target_id)
        }),
        ..scan.clone()
    };
    state
        .scan_event_authors
        .insert(scan.id, Some(state.driver_id));
    state.inserts.scan_events.push(stored_scan);
    Ok(conflict)
}
