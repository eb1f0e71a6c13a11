use uuid::Uuid;

use super::Decision;
use super::check::RuleCheck;
use super::receipt::close_with_receipt;
use crate::jobs::DispatchEvent;
use crate::outbox::outcome::{OutboxErrorCode, Target};
use crate::outbox::payloads::{PackingLineUpdate, PackingOrderUpdate};
use crate::outbox::state::{BatchState, NewReceipt};
use crate::outbox::validation::is_valid_reason;
use crate::work::{PackingOrderStatus, TargetType};

pub fn update_line(
    state: &mut BatchState,
    base_revision: i64,
    update: &PackingLineUpdate,
) -> Decision {
    let order_id = state.packing_lines.get(update.id)?.packing_order_id;
    set_quantities(state, base_revision, order_id, update)
}

pub fn set_quantities(
    state: &mut BatchState,
    base_revision: i64,
    order_id: Uuid,
    update: &PackingLineUpdate,
) -> Decision {
    let target = Target::new(TargetType::PackingOrder, order_id);
    let mut check = RuleCheck::for_assigned(state, base_revision, target)?;
    check.require_for_update(
        !is_completed(state, order_id)?,
        OutboxErrorCode::AlreadyClosed,
    )?;
    let line = state.packing_lines.get(update.id)?;
    check.require_parent(line.packing_order_id, &line.former_packing_order_ids)?;
    check.require(!line.is_removed, OutboxErrorCode::Removed)?;
    check.require(
        update.qty_received <= line.qty_expected,
        OutboxErrorCode::InvalidQuantity,
    )?;

    if check.can_update() {
        state.packing_lines.update(update.id, |line| {
            line.qty_received = update.qty_received;
            line.qty_packed = update.qty_packed;
        });
        state.packing_orders.update(order_id, |order| {
            if update.qty_packed > 0 {
                order.status = PackingOrderStatus::Packing;
            } else if order.status == PackingOrderStatus::Assigned {
                order.status = PackingOrderStatus::Receiving;
            }
        });
    }
    Ok(check.into_conflict())
}

pub fn update_order(
    state: &mut BatchState,
    base_revision: i64,
    update: &PackingOrderUpdate,
) -> Decision {
    match update {
        PackingOrderUpdate::Received { id } => finish_receiving(state, base_revision, *id),
        PackingOrderUpdate::Completed {
            id,
            completed_at,
            short_pack_reason,
            receipt,
        } => {
            let receipt = NewReceipt {
                content: receipt.clone(),
                source_type: TargetType::PackingOrder,
                source_id: *id,
                created_at: *completed_at,
            };
            complete_order(state, base_revision, receipt, short_pack_reason.as_deref())
        }
    }
}

fn finish_receiving(state: &mut BatchState, base_revision: i64, order_id: Uuid) -> Decision {
    let target = Target::new(TargetType::PackingOrder, order_id);
    let check = RuleCheck::for_assigned(state, base_revision, target)?;
    let is_receiving = matches!(
        state.packing_orders.get(order_id)?.status,
        PackingOrderStatus::Assigned | PackingOrderStatus::Receiving
    );
    if is_receiving && check.can_update() {
        state.packing_orders.update(order_id, |order| {
            order.status = PackingOrderStatus::Received
        });
    }
    Ok(check.into_conflict())
}

fn complete_order(
    state: &mut BatchState,
    base_revision: i64,
    receipt: NewReceipt,
    short_pack_reason: Option<&str>,
) -> Decision {
    let (order_id, completed_at) = (receipt.source_id, receipt.created_at);
    let is_closed = is_completed(state, order_id)?;
    close_with_receipt(state, base_revision, receipt, is_closed, |state, check| {
        let is_fully_packed = state
            .packing_lines
            .values()
            .filter(|line| line.packing_order_id == order_id && !line.is_removed)
            .all(|line| line.qty_packed >= line.qty_expected);
        let has_reason = short_pack_reason.is_some_and(is_valid_reason);
        check.require(
            is_fully_packed || has_reason,
            OutboxErrorCode::ReasonRequired,
        )?;

        state.packing_orders.update(order_id, |order| {
            order.status = PackingOrderStatus::Completed;
            order.completed_at = Some(completed_at);
            order.short_pack_reason = short_pack_reason.map(|reason| reason.trim().to_owned());
        });
        if !is_fully_packed {
            state.dispatch_events.push(DispatchEvent::OrderShortPacked {
                packing_order_id: order_id,
            });
        }
        Ok(())
    })
}

fn is_completed(state: &BatchState, order_id: Uuid) -> Result<bool, OutboxErrorCode> {
    Ok(state.packing_orders.get(order_id)?.status == PackingOrderStatus::Completed)
}
