use uuid::Uuid;

use super::stop::check_workable_stop;
use super::{Decision, decide_repeated_insert};
use crate::outbox::outcome::OutboxErrorCode;
use crate::outbox::payloads::{PieceInsert, PieceUpdate, ScanEventInsert};
use crate::outbox::state::{BatchState, PieceState};
use crate::work::{ScanResult, StopKind};

/// Applies an `accepted` or `undone` scan to its piece.
pub fn record_piece_scan(
    state: &mut BatchState,
    base_revision: i64,
    scan: &ScanEventInsert,
    piece_id: Uuid,
) -> Decision {
    let mut check = check_workable_stop(state, base_revision, scan.target_id)?;
    let piece = state.pieces.get(piece_id)?;
    check.require_parent(piece.stop_id, &piece.former_stop_ids)?;
    check.require(!piece.is_removed, OutboxErrorCode::Removed)?;

    let is_pickup = state.stops.get(scan.target_id)?.kind == StopKind::Pickup;
    if check.can_update() {
        state.pieces.update(piece_id, |piece| {
            if scan.result == ScanResult::Accepted {
                piece.scanned_at = Some(scan.at);
                return;
            }
            piece.scanned_at = None;
            piece.is_removed |= !piece.expected;
            if is_pickup {
                piece.seat_id = None;
            }
        });
    }
    Ok(check.into_conflict())
}

pub fn insert_extra(state: &mut BatchState, base_revision: i64, extra: &PieceInsert) -> Decision {
    if let Some(stored) = state.pieces.find(extra.id) {
        return decide_repeated_insert(stored.added_by_driver_id == Some(state.driver_id));
    }
    let check = check_workable_stop(state, base_revision, extra.stop_id)?;

    let piece = PieceState {
        id: extra.id,
        stop_id: extra.stop_id,
        former_stop_ids: Vec::new(),
        expected: false,
        scanned_at: Some(extra.scanned_at),
        seat_id: None,
        added_by_driver_id: Some(state.driver_id),
        is_removed: false,
    };
    state.pieces.add(extra.id, piece);
    state.inserts.pieces.push(extra.clone());
    Ok(check.into_conflict())
}

pub fn assign_seat(state: &mut BatchState, base_revision: i64, update: &PieceUpdate) -> Decision {
    let piece = state.pieces.get(update.id)?;
    let mut check = check_workable_stop(state, base_revision, piece.stop_id)?;
    check.require(!piece.is_removed, OutboxErrorCode::Removed)?;

    if update
        .seat_id
        .is_some_and(|seat_id| !state.seat_ids.contains(&seat_id))
    {
        if state.seat_revision <= base_revision {
            return Err(OutboxErrorCode::UnknownSeat);
        }
        check.record_conflict(OutboxErrorCode::UnknownSeat);
    } else if check.can_update() {
        state
            .pieces
            .update(update.id, |piece| piece.seat_id = update.seat_id);
    }
    Ok(check.into_conflict())
}
