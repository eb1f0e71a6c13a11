use super::Decision;
use super::check::RuleCheck;
use crate::outbox::outcome::Target;
use crate::outbox::payloads::WorkOrderUpdate;
use crate::outbox::state::{BatchState, WorkOrderState};
use crate::work::{AssignmentType, WorkOrderStatus};

pub fn update_run(
    state: &mut BatchState,
    base_revision: i64,
    update: &WorkOrderUpdate,
) -> Decision {
    let target = Target::new(AssignmentType::WorkOrder, update.id());
    let check = RuleCheck::for_assigned(state, base_revision, target)?;
    if check.can_update() {
        state
            .work_orders
            .update(update.id(), |work_order| apply_update(work_order, update));
    }
    Ok(check.into_conflict())
}

fn apply_update(work_order: &mut WorkOrderState, update: &WorkOrderUpdate) {
    match *update {
        WorkOrderUpdate::InProgress {
            run_started_at,
            run_start_lat,
            run_start_lng,
            ..
        } => {
            work_order.status = WorkOrderStatus::InProgress;
            if work_order.run_started_at.is_none() {
                work_order.run_started_at = Some(run_started_at);
                work_order.run_start_lat = run_start_lat;
                work_order.run_start_lng = run_start_lng;
            }
            work_order.run_ended_at = None;
            work_order.run_end_lat = None;
            work_order.run_end_lng = None;
        }
        WorkOrderUpdate::Completed {
            run_ended_at,
            run_end_lat,
            run_end_lng,
            ..
        } => {
            work_order.status = WorkOrderStatus::Completed;
            work_order.run_ended_at = Some(run_ended_at);
            work_order.run_end_lat = run_end_lat;
            work_order.run_end_lng = run_end_lng;
        }
    }
}
