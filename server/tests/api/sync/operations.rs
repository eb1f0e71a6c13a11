//! Builders of valid outbox operations.

use serde_json::{Value, json};
use uuid::Uuid;

pub const TIME: &str = "2026-03-02T10:00:00Z";

pub fn build_items(base_revision: i64, operations: &[Value]) -> Vec<Value> {
    let mut items = operations.to_vec();
    for item in &mut items {
        item["id"] = json!(Uuid::new_v4());
        item["base_revision"] = json!(base_revision);
    }
    items
}

/// Returns `operation` with the fields of `changes` set in its payload.
pub fn with_payload(mut operation: Value, changes: Value) -> Value {
    for (field, value) in changes.as_object().unwrap() {
        operation["payload"][field] = value.clone();
    }
    operation
}

pub fn build_update(table: &str, payload: Value) -> Value {
    json!({"table": table, "op": "update", "payload": payload})
}

fn build_insert(table: &str, payload: Value) -> Value {
    let operation = json!({"table": table, "op": "insert", "payload": payload});
    with_payload(operation, json!({"id": Uuid::new_v4()}))
}

pub fn build_run_start(work_order_id: Uuid, time: &str) -> Value {
    let payload = json!({
        "id": work_order_id, "status": "in_progress", "run_started_at": time,
        "run_start_lat": 41.5, "run_start_lng": -87.25,
    });
    build_update("work_order", payload)
}

pub fn build_run_end(work_order_id: Uuid, time: &str) -> Value {
    let payload = json!({
        "id": work_order_id, "status": "completed", "run_ended_at": time,
        "run_end_lat": null, "run_end_lng": null,
    });
    build_update("work_order", payload)
}

pub fn build_arrival(stop_id: Uuid) -> Value {
    let payload = json!({
        "id": stop_id, "status": "arrived", "arrived_at": TIME,
        "arrival_lat": 41.5, "arrival_lng": -87.25,
    });
    build_update("stop", payload)
}

pub fn build_scan(stop_id: Uuid, piece_id: Uuid) -> Value {
    let payload = json!({
        "target_type": "stop", "target_id": stop_id, "piece_id": piece_id, "code": "PKG-1",
        "method": "camera", "result": "accepted", "at": TIME, "lat": null, "lng": null,
    });
    build_insert("scan_event", payload)
}

pub fn build_packing_scan(
    order_id: Uuid,
    line_id: Uuid,
    qty_received: i32,
    qty_packed: i32,
) -> Value {
    let payload = json!({
        "target_type": "packing_order", "target_id": order_id, "code": "SKU-1",
        "method": "typed", "result": "accepted", "at": TIME, "lat": null, "lng": null,
        "packing_line": {"id": line_id, "qty_received": qty_received, "qty_packed": qty_packed},
    });
    build_insert("scan_event", payload)
}

pub fn build_extra_piece(stop_id: Uuid) -> Value {
    let payload = json!({
        "stop_id": stop_id, "barcode": "EXTRA-1", "extra_note": "Not listed", "scanned_at": TIME,
    });
    build_insert("piece", payload)
}

pub fn build_seat_update(piece_id: Uuid, seat_id: Uuid) -> Value {
    build_update("piece", json!({"id": piece_id, "seat_id": seat_id}))
}

pub fn build_document(stop_id: Uuid, page_id: Uuid) -> Value {
    let payload = json!({
        "stop_id": stop_id, "packing_order_id": null, "kind": "pod", "page_paths": [page_id],
        "pdf_path": null, "file_name": null, "signer_name": null, "signature_path": null,
        "signature_box": null, "signed_at": null, "stamped": false, "upload_state": "local",
        "supersedes_id": null, "created_at": TIME,
    });
    build_insert("paperwork_doc", payload)
}

pub fn build_pdf_update(table: &str, id: Uuid, pdf_id: Uuid) -> Value {
    build_update(
        table,
        json!({"id": id, "pdf_path": pdf_id, "file_name": "WO-1-1-pod.pdf"}),
    )
}

pub fn build_receipt(pieces_confirmed: i32) -> Value {
    let status = if pieces_confirmed == 1 {
        "confirmed"
    } else {
        "short"
    };
    json!({
        "id": Uuid::new_v4(), "pieces_expected": 1, "pieces_confirmed": pieces_confirmed,
        "lines": [{
            "code": "PKG-1", "description": "Carton", "seat_label": "L2-Front",
            "status": status, "quantity": 1, "note": null,
        }],
    })
}

pub fn build_close(stop_id: Uuid, status: &str) -> Value {
    let receipt = build_receipt((status == "completed").into());
    let mut payload =
        json!({"id": stop_id, "status": status, "closed_at": TIME, "receipt": receipt});
    if status == "refused" {
        payload["refusal_reason"] = json!("Damaged");
    }
    build_update("stop", payload)
}

pub fn build_order_completion(order_id: Uuid) -> Value {
    let payload = json!({
        "id": order_id, "status": "completed", "completed_at": TIME,
        "short_pack_reason": null, "receipt": build_receipt(1),
    });
    build_update("packing_order", payload)
}
