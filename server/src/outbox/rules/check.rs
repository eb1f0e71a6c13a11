use uuid::Uuid;

use crate::outbox::outcome::{Conflict, OutboxErrorCode, Target};
use crate::outbox::state::{Assignment, BatchState};
use crate::work::AssignmentStatus;

/// Checks one item's rules. A broken rule is a conflict if the plan changed after the item's base
/// revision, because the driver could not have known, and otherwise rejects the item.
pub struct RuleCheck {
    pub target: Target,
    assignment: Assignment,
    base_revision: i64,
    can_update: bool,
    conflict_code: Option<OutboxErrorCode>,
}

impl RuleCheck {
    /// Requires only that `target` was assigned to the driver at some time.
    pub fn new(
        state: &BatchState,
        base_revision: i64,
        target: Target,
    ) -> Result<Self, OutboxErrorCode> {
        let assignment = state.assignments.get(&target);
        Ok(Self {
            target,
            assignment: *assignment.ok_or(OutboxErrorCode::NotAssigned)?,
            base_revision,
            can_update: true,
            conflict_code: None,
        })
    }

    /// Also requires that `target` is still assigned to the driver.
    pub fn for_assigned(
        state: &BatchState,
        base_revision: i64,
        target: Target,
    ) -> Result<Self, OutboxErrorCode> {
        let mut check = Self::new(state, base_revision, target)?;
        let status = check.assignment.status;
        check.require(
            status != AssignmentStatus::Removed,
            OutboxErrorCode::Removed,
        )?;
        check.require_for_update(
            status != AssignmentStatus::Reassigned,
            OutboxErrorCode::Reassigned,
        )?;
        Ok(check)
    }

    /// If this rule is broken in a conflict, the item's update still applies.
    pub fn require(&mut self, is_met: bool, code: OutboxErrorCode) -> Result<(), OutboxErrorCode> {
        if is_met {
            return Ok(());
        }
        if self.assignment.plan_revision <= self.base_revision {
            return Err(code);
        }
        self.record_conflict(code);
        Ok(())
    }

    /// If this rule is broken in a conflict, the item's update stays in the conflict record.
    pub fn require_for_update(
        &mut self,
        is_met: bool,
        code: OutboxErrorCode,
    ) -> Result<(), OutboxErrorCode> {
        self.can_update &= is_met;
        self.require(is_met, code)
    }

    /// Requires that a piece or packing line belongs to the target.
    pub fn require_parent(
        &mut self,
        parent_id: Uuid,
        former_parent_ids: &[Uuid],
    ) -> Result<(), OutboxErrorCode> {
        let is_parent = parent_id == self.target.target_id;
        if !is_parent && !former_parent_ids.contains(&self.target.target_id) {
            return Err(OutboxErrorCode::NotAssigned);
        }
        self.require_for_update(is_parent, OutboxErrorCode::Reassigned)
    }

    /// Makes the item a conflict whether or not the plan changed. The first code is reported.
    pub fn record_conflict(&mut self, code: OutboxErrorCode) {
        self.conflict_code.get_or_insert(code);
    }

    pub fn can_update(&self) -> bool {
        self.can_update
    }

    pub fn is_target_removed(&self) -> bool {
        self.assignment.status == AssignmentStatus::Removed
    }

    pub fn has_address_changed(&self) -> bool {
        self.assignment.address_revision > self.base_revision
    }

    pub fn into_conflict(self) -> Option<Conflict> {
        self.conflict_code.map(|error_code| Conflict {
            target: self.target,
            error_code,
            receipt_id: None,
        })
    }
}
