//! The enumerations and value types of the data model, shared by every route.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Declares an enumeration that is snake_case text in JSON and in PostgreSQL.
macro_rules! text_enum {
    ($name:ident { $($variant:ident),+ $(,)? }) => {
        #[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
        #[serde(rename_all = "snake_case")]
        #[sqlx(type_name = "text", rename_all = "snake_case")]
        pub enum $name {
            $($variant),+
        }
    };
}

text_enum! { ManifestStatus { Open, Closed } }
text_enum! { WorkOrderKind { Route, LineHaul } }
text_enum! { WorkOrderStatus { Pending, InProgress, Completed } }
text_enum! { StopKind { Pickup, Delivery } }
text_enum! { StopStatus { Pending, Held, Arrived, Completed, Partial, Refused } }
text_enum! { PackingOrderStatus { Assigned, Receiving, Received, Packing, Completed } }
text_enum! { TargetType { Stop, PackingOrder } }
text_enum! { ScanMethod { Camera, Typed } }
text_enum! { ScanResult { Accepted, Duplicate, Unknown, Undone } }
text_enum! { PaperworkKind { Pod, Bol, Receipt, Other } }
text_enum! { UploadState { Local, Uploading, Uploaded, Failed } }
text_enum! { ReceiptLineStatus { Confirmed, Short, Returned, NotCollected, Extra } }
text_enum! { AssignmentType { WorkOrder, Stop, PackingOrder } }
text_enum! { AssignmentStatus { Assigned, Removed, Reassigned } }

impl StopStatus {
    pub fn is_closed(self) -> bool {
        matches!(self, Self::Completed | Self::Partial | Self::Refused)
    }
}

/// Fractions of the upright page, from its top left corner. `page` counts from 0.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct SignatureBox {
    pub page: u32,
    pub x: f64,
    pub y: f64,
    pub w: f64,
    pub h: f64,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct ReceiptLine {
    pub code: String,
    pub description: String,
    #[schema(required)]
    pub seat_label: Option<String>,
    pub status: ReceiptLineStatus,
    pub quantity: u32,
    #[schema(required)]
    pub note: Option<String>,
}
