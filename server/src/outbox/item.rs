//! Parses outbox items one by one, so that a bad item never affects its batch.

use std::borrow::Cow;

use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::value::RawValue;
use utoipa::openapi::schema::{ObjectBuilder, OneOfBuilder, Schema, Type};
use utoipa::openapi::{Ref, RefOr};
use utoipa::{PartialSchema, ToSchema};
use uuid::Uuid;

use super::outcome::Rejection;
use super::payloads::{
    PackingLineUpdate, PackingOrderUpdate, PdfUpdate, PieceInsert, PieceUpdate, ScanEventInsert,
    StopUpdate, WorkOrderUpdate,
};
use super::validation::validate_operation;
use crate::snapshot::rows::PaperworkDoc;

/// Declares each operation once, for the parser and for the OpenAPI document.
macro_rules! declare_operations {
    ($(($table:literal, $op:literal) => $variant:ident($payload:ty)),+ $(,)?) => {
        #[derive(Debug)]
        pub enum OutboxOperation {
            $($variant($payload)),+
        }

        fn parse_operation(envelope: &Envelope) -> Result<OutboxOperation, Rejection> {
            match (envelope.table.as_ref(), envelope.op.as_ref()) {
                $(($table, $op) => parse_payload(envelope.payload).map(OutboxOperation::$variant),)+
                (table, op) => Err(Rejection::invalid(format!("table {table:?} has no op {op:?}"))),
            }
        }

        impl PartialSchema for OutboxOperation {
            fn schema() -> RefOr<Schema> {
                OneOfBuilder::new()$(.item(build_operation_schema::<$payload>($table, $op)))+.into()
            }
        }

        impl ToSchema for OutboxOperation {
            fn schemas(schemas: &mut Vec<(String, RefOr<Schema>)>) {
                $(
                    schemas.push((<$payload>::name().into(), <$payload>::schema()));
                    <$payload>::schemas(schemas);
                )+
            }
        }
    };
}

declare_operations! {
    ("work_order", "update") => UpdateWorkOrder(WorkOrderUpdate),
    ("stop", "update") => UpdateStop(StopUpdate),
    ("scan_event", "insert") => InsertScanEvent(ScanEventInsert),
    ("piece", "insert") => InsertPiece(PieceInsert),
    ("piece", "update") => UpdatePiece(PieceUpdate),
    ("packing_order", "update") => UpdatePackingOrder(PackingOrderUpdate),
    ("packing_line", "update") => UpdatePackingLine(PackingLineUpdate),
    ("paperwork_doc", "insert") => InsertDocument(PaperworkDoc),
    ("paperwork_doc", "update") => UpdateDocument(PdfUpdate),
    ("piece_receipt", "update") => UpdateReceipt(PdfUpdate),
}

#[derive(Debug, ToSchema)]
pub struct OutboxItem {
    /// The idempotency key.
    pub id: Uuid,
    /// The revision of the snapshot that the driver acted on.
    pub base_revision: i64,
    #[serde(flatten)]
    pub operation: OutboxOperation,
}

/// An element of `items`, valid or not.
pub struct ReceivedItem<'a> {
    pub id: Option<Uuid>,
    pub json: &'a str,
    pub parsed: Result<OutboxItem, Rejection>,
}

impl<'a> ReceivedItem<'a> {
    pub fn parse(json: &'a str) -> Self {
        let parsed = parse_item(json);
        let id = match &parsed {
            Ok(item) => Some(item.id),
            Err(_) => serde_json::from_str(json).ok().map(|ItemId { id }| id),
        };
        Self { id, json, parsed }
    }

    pub fn with_rejection(&self, rejection: Rejection) -> Self {
        Self {
            parsed: Err(rejection),
            ..*self
        }
    }
}

#[derive(Deserialize)]
struct ItemId {
    id: Uuid,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct Envelope<'a> {
    id: Uuid,
    #[serde(borrow)]
    table: Cow<'a, str>,
    #[serde(borrow)]
    op: Cow<'a, str>,
    base_revision: i64,
    payload: &'a RawValue,
}

fn parse_item(json: &str) -> Result<OutboxItem, Rejection> {
    let envelope: Envelope = serde_json::from_str(json).map_err(Rejection::invalid)?;
    if envelope.base_revision < 0 {
        return Err(Rejection::invalid("base_revision: must not be negative"));
    }
    let operation = parse_operation(&envelope)?;
    validate_operation(&operation)?;
    Ok(OutboxItem {
        id: envelope.id,
        base_revision: envelope.base_revision,
        operation,
    })
}

fn parse_payload<T: DeserializeOwned>(payload: &RawValue) -> Result<T, Rejection> {
    serde_json::from_str(payload.get())
        .map_err(|error| Rejection::invalid(format!("payload: {error}")))
}

fn build_operation_schema<Payload: ToSchema>(table: &str, op: &str) -> ObjectBuilder {
    let build_constant = |value| {
        ObjectBuilder::new()
            .schema_type(Type::String)
            .enum_values(Some([value]))
    };
    ObjectBuilder::new()
        .property("table", build_constant(table))
        .required("table")
        .property("op", build_constant(op))
        .required("op")
        .property("payload", Ref::from_schema_name(Payload::name()))
        .required("payload")
}
