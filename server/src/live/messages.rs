use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::snapshot::rows::{Piece, Stop, WorkOrder};

#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ClientMessage {
    /// The first message, and the way to present a refreshed token. Answered with `ready`.
    Authenticate { access_token: String },
    /// The heartbeat. Answered with `pong`.
    Ping,
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ServerMessage<'a> {
    Ready {
        revision: i64,
    },
    Pong,
    /// A client that holds `from_revision` can merge `rows`. Otherwise it has to refetch.
    #[serde(rename = "manifest:changed")]
    ManifestChanged {
        from_revision: i64,
        revision: i64,
        #[schema(required)]
        rows: Option<&'a ChangedRows>,
    },
}

/// Updated rows only: an insert, a removal or a change to any other table is sent without rows.
#[derive(Serialize, ToSchema)]
pub struct ChangedRows {
    pub work_orders: Vec<WorkOrder>,
    pub stops: Vec<Stop>,
    pub pieces: Vec<Piece>,
}
