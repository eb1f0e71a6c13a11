use std::fmt::Display;

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::work::{AssignmentType, TargetType};

/// Why an item is a conflict or was rejected.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type, thiserror::Error)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum OutboxErrorCode {
    #[error("the item is malformed")]
    InvalidItem,
    #[error("a count or length exceeds its limit")]
    LimitExceeded,
    #[error("the row was never assigned to the driver")]
    NotAssigned,
    #[error("dispatch removed the row")]
    Removed,
    #[error("dispatch reassigned the row")]
    Reassigned,
    #[error("the stop was closed before the phone received its new address")]
    AddressChanged,
    #[error("the stop is held until its linked pickup is collected")]
    StopHeld,
    #[error("the stop or packing order is already closed")]
    AlreadyClosed,
    #[error("completed requires a scan of every expected piece")]
    PiecesMissing,
    #[error("completed requires a document")]
    PaperworkMissing,
    #[error("a reason or note is required")]
    ReasonRequired,
    #[error("quantities must satisfy 0 <= qty_packed <= qty_received <= qty_expected")]
    InvalidQuantity,
    #[error("the receipt contradicts the outcome")]
    InvalidReceipt,
    #[error("seat_id is not a seat of the driver's vehicle")]
    UnknownSeat,
    #[error("a file of the document or receipt was not uploaded")]
    FileMissing,
    #[error("a stamped signature or a stored PDF cannot change")]
    SignatureStamped,
    #[error("the id belongs to another row")]
    IdInUse,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum OutboxStatus {
    Applied,
    Conflict,
    Rejected,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
pub struct OutboxResult {
    /// Null if the item has no readable id.
    #[schema(required)]
    pub id: Option<Uuid>,
    pub status: OutboxStatus,
    #[schema(required)]
    pub error_code: Option<OutboxErrorCode>,
}

/// The work order, stop or packing order through which an item's row is assigned.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize)]
pub struct Target {
    pub target_type: AssignmentType,
    pub target_id: Uuid,
}

impl Target {
    pub fn new(target_type: impl Into<AssignmentType>, target_id: Uuid) -> Self {
        Self {
            target_type: target_type.into(),
            target_id,
        }
    }
}

impl From<TargetType> for AssignmentType {
    fn from(target_type: TargetType) -> Self {
        match target_type {
            TargetType::Stop => Self::Stop,
            TargetType::PackingOrder => Self::PackingOrder,
        }
    }
}

#[derive(Clone, Copy, Debug, Serialize)]
pub struct Conflict {
    #[serde(flatten)]
    pub target: Target,
    pub error_code: OutboxErrorCode,
    /// The receipt that the item carries, if it is a close.
    pub receipt_id: Option<Uuid>,
}

#[derive(Clone, Debug, Serialize)]
pub struct Rejection {
    pub error_code: OutboxErrorCode,
    pub message: String,
}

impl Rejection {
    pub fn new(error_code: OutboxErrorCode, message: impl Display) -> Self {
        Self {
            error_code,
            // A parser's message can quote the input, and PostgreSQL cannot store NUL.
            message: message.to_string().replace('\0', "\\u0000"),
        }
    }

    pub fn invalid(message: impl Display) -> Self {
        Self::new(OutboxErrorCode::InvalidItem, message)
    }
}

impl From<OutboxErrorCode> for Rejection {
    fn from(error_code: OutboxErrorCode) -> Self {
        Self::new(error_code, error_code)
    }
}
