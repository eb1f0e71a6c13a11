use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::Decision;
use super::check::RuleCheck;
use super::paperwork::withdraw_proof_of_delivery;
use super::receipt::close_with_receipt;
use crate::jobs::DispatchEvent;
use crate::outbox::outcome::{OutboxErrorCode, Target};
use crate::outbox::payloads::{ReceiptInsert, StopUpdate};
use crate::outbox::state::{BatchState, NewReceipt, StopState};
use crate::work::{StopStatus, TargetType};

struct Closing<'a> {
    stop_id: Uuid,
    status: StopStatus,
    closed_at: DateTime<Utc>,
    refusal_reason: Option<&'a str>,
    receipt: &'a ReceiptInsert,
}

pub fn update_stop(state: &mut BatchState, base_revision: i64, update: &StopUpdate) -> Decision {
    let (status, closed_at, refusal_reason, receipt) = match update {
        StopUpdate::Arrived {
            id,
            arrived_at,
            arrival_lat,
            arrival_lng,
        } => {
            let position = (*arrival_lat, *arrival_lng);
            return record_arrival(state, base_revision, *id, *arrived_at, position);
        }
        StopUpdate::Completed {
            closed_at, receipt, ..
        } => (StopStatus::Completed, *closed_at, None, receipt),
        StopUpdate::Partial {
            closed_at, receipt, ..
        } => (StopStatus::Partial, *closed_at, None, receipt),
        StopUpdate::Refused {
            closed_at,
            refusal_reason,
            receipt,
            ..
        } => (
            StopStatus::Refused,
            *closed_at,
            Some(refusal_reason.trim()),
            receipt,
        ),
    };
    let closing = Closing {
        stop_id: update.id(),
        status,
        closed_at,
        refusal_reason,
        receipt,
    };
    close_stop(state, base_revision, &closing)
}

/// Checks that the driver may scan, add and seat pieces at the stop.
pub fn check_workable_stop(
    state: &BatchState,
    base_revision: i64,
    stop_id: Uuid,
) -> Result<RuleCheck, OutboxErrorCode> {
    let mut check = check_open_stop(state, base_revision, stop_id)?;
    let is_held = state.stops.get(stop_id)?.status == StopStatus::Held;
    check.require(!is_held, OutboxErrorCode::StopHeld)?;
    Ok(check)
}

fn check_open_stop(
    state: &BatchState,
    base_revision: i64,
    stop_id: Uuid,
) -> Result<RuleCheck, OutboxErrorCode> {
    let target = Target::new(TargetType::Stop, stop_id);
    let mut check = RuleCheck::for_assigned(state, base_revision, target)?;
    let is_closed = state.stops.get(stop_id)?.status.is_closed();
    check.require_for_update(!is_closed, OutboxErrorCode::AlreadyClosed)?;
    Ok(check)
}

fn record_arrival(
    state: &mut BatchState,
    base_revision: i64,
    stop_id: Uuid,
    arrived_at: DateTime<Utc>,
    position: (Option<f64>, Option<f64>),
) -> Decision {
    let check = check_open_stop(state, base_revision, stop_id)?;
    if check.can_update() {
        state.stops.update(stop_id, |stop| {
            if stop.arrived_at.is_none() {
                stop.arrived_at = Some(arrived_at);
                (stop.arrival_lat, stop.arrival_lng) = position;
            }
            if stop.status == StopStatus::Pending {
                stop.status = StopStatus::Arrived;
            }
        });
    }
    Ok(check.into_conflict())
}

fn close_stop(state: &mut BatchState, base_revision: i64, closing: &Closing) -> Decision {
    let status = state.stops.get(closing.stop_id)?.status;
    let receipt = NewReceipt {
        content: closing.receipt.clone(),
        source_type: TargetType::Stop,
        source_id: closing.stop_id,
        created_at: closing.closed_at,
    };
    close_with_receipt(
        state,
        base_revision,
        receipt,
        status.is_closed(),
        |state, check| {
            check.require(status != StopStatus::Held, OutboxErrorCode::StopHeld)?;
            if closing.status == StopStatus::Completed {
                check_completion(state, check, closing.receipt)?;
            }
            if check.has_address_changed() {
                check.record_conflict(OutboxErrorCode::AddressChanged);
            }

            state.stops.update(closing.stop_id, |stop| {
                stop.status = closing.status;
                stop.closed_at = Some(closing.closed_at);
                stop.refusal_reason = closing.refusal_reason.map(str::to_owned);
            });
            if closing.status == StopStatus::Refused {
                withdraw_proof_of_delivery(state, check.target);
            } else if !check.is_target_removed() {
                release_deliveries(state, closing.stop_id);
            }
            state.dispatch_events.extend(create_dispatch_event(closing));
            Ok(())
        },
    )
}

fn create_dispatch_event(
    &Closing {
        stop_id, status, ..
    }: &Closing,
) -> Option<DispatchEvent> {
    match status {
        StopStatus::Refused => Some(DispatchEvent::StopRefused { stop_id }),
        StopStatus::Partial => Some(DispatchEvent::StopPartial { stop_id }),
        _ => None,
    }
}

fn check_completion(
    state: &BatchState,
    check: &mut RuleCheck,
    receipt: &ReceiptInsert,
) -> Result<(), OutboxErrorCode> {
    let target = check.target;
    let is_every_piece_scanned = state
        .pieces
        .values()
        .filter(|piece| piece.stop_id == target.target_id && piece.expected && !piece.is_removed)
        .all(|piece| piece.scanned_at.is_some());
    check.require(is_every_piece_scanned, OutboxErrorCode::PiecesMissing)?;

    let has_document = state
        .documents
        .values()
        .any(|document| document.target() == target);
    check.require(has_document, OutboxErrorCode::PaperworkMissing)?;

    if receipt.pieces_confirmed < receipt.pieces_expected {
        return Err(OutboxErrorCode::InvalidReceipt);
    }
    Ok(())
}

/// Releases the deliveries that later items of the batch may work on. A trigger releases the rest.
fn release_deliveries(state: &mut BatchState, pickup_id: Uuid) {
    let is_waiting = |stop: &StopState| {
        stop.linked_pickup_stop_id == Some(pickup_id) && stop.status == StopStatus::Held
    };
    state.stops.update_where(is_waiting, |delivery| {
        delivery.status = match delivery.arrived_at {
            Some(_) => StopStatus::Arrived,
            None => StopStatus::Pending,
        };
    });
}
