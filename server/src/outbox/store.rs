//! Writes a batch's effects with at most one statement per table and operation. Each statement
//! receives its rows as one JSON array, in `$1`.

use sqlx::PgConnection;
use sqlx::types::Json;

use super::batch::ItemRecords;
use super::state::BatchState;
use crate::auth::AuthenticatedDriver;

/// Runs a statement, unless it has no rows to write.
macro_rules! write_rows {
    ($connection:expr, $rows:expr, $statement:literal $(, $argument:expr)* $(,)?) => {
        let rows = &$rows;
        if !rows.is_empty() {
            sqlx::query!($statement, Json(rows) as _ $(, $argument)*)
                .execute(&mut *$connection)
                .await?;
        }
    };
}

pub async fn store_inserts(connection: &mut PgConnection, state: &BatchState) -> sqlx::Result<()> {
    write_rows!(
        connection,
        state.inserts.pieces,
        "INSERT INTO piece (id, stop_id, barcode, expected, scanned_at, extra_note, added_by_driver_id)
         SELECT id, stop_id, barcode, false, scanned_at, extra_note, $2
         FROM jsonb_populate_recordset(NULL::piece, $1)",
        state.driver_id,
    );
    write_rows!(
        connection,
        state.inserts.scan_events,
        "INSERT INTO scan_event (id, driver_id, target_type, target_id, piece_id, packing_line_id,
                                 code, method, result, at, lat, lng)
         SELECT id, $2, target_type, target_id, piece_id, (packing_line ->> 'id')::uuid,
                code, method, result, at, lat, lng
         FROM jsonb_to_recordset($1) AS sent (
             id uuid, target_type text, target_id uuid, piece_id uuid, packing_line jsonb,
             code text, method text, result text, at timestamptz, lat float8, lng float8)",
        state.driver_id,
    );
    write_rows!(
        connection,
        state.inserts.documents,
        "INSERT INTO paperwork_doc (id, driver_id, stop_id, packing_order_id, kind, page_paths,
                                    pdf_path, file_name, signer_name, signature_path, signature_box,
                                    signed_at, stamped, upload_state, supersedes_id, created_at)
         SELECT id, $2, stop_id, packing_order_id, kind, page_paths,
                pdf_path, file_name, signer_name, signature_path, signature_box,
                signed_at, stamped, upload_state, supersedes_id, created_at
         FROM jsonb_populate_recordset(NULL::paperwork_doc, $1)",
        state.driver_id,
    );
    write_rows!(
        connection,
        state.inserts.receipts,
        "INSERT INTO piece_receipt (id, driver_id, source_type, source_id, pieces_expected,
                                    pieces_confirmed, lines, created_at)
         SELECT id, $2, source_type, source_id, pieces_expected, pieces_confirmed, lines, created_at
         FROM jsonb_populate_recordset(NULL::piece_receipt, $1)",
        state.driver_id,
    );
    Ok(())
}

/// Sets execution columns only.
pub async fn store_updates(connection: &mut PgConnection, state: &BatchState) -> sqlx::Result<()> {
    write_rows!(
        connection,
        state.work_orders.list_updated(),
        "UPDATE work_order
         SET status = new.status, run_started_at = new.run_started_at,
             run_start_lat = new.run_start_lat, run_start_lng = new.run_start_lng,
             run_ended_at = new.run_ended_at, run_end_lat = new.run_end_lat,
             run_end_lng = new.run_end_lng, received_at = now()
         FROM jsonb_populate_recordset(NULL::work_order, $1) AS new WHERE work_order.id = new.id",
    );
    write_rows!(
        connection,
        state.pieces.list_updated(),
        "UPDATE piece
         SET scanned_at = new.scanned_at, seat_id = new.seat_id,
             removed_at = CASE WHEN new.is_removed THEN coalesce(piece.removed_at, now()) END
         FROM jsonb_to_recordset($1) AS new (id uuid, scanned_at timestamptz, seat_id uuid, is_removed bool)
         WHERE piece.id = new.id",
    );
    write_rows!(
        connection,
        state.stops.list_updated(),
        "UPDATE stop
         SET status = new.status, refusal_reason = new.refusal_reason, arrived_at = new.arrived_at,
             arrival_lat = new.arrival_lat, arrival_lng = new.arrival_lng,
             closed_at = new.closed_at, received_at = now()
         FROM jsonb_populate_recordset(NULL::stop, $1) AS new WHERE stop.id = new.id",
    );
    write_rows!(
        connection,
        state.packing_lines.list_updated(),
        "UPDATE packing_line SET qty_received = new.qty_received, qty_packed = new.qty_packed
         FROM jsonb_populate_recordset(NULL::packing_line, $1) AS new WHERE packing_line.id = new.id",
    );
    write_rows!(
        connection,
        state.packing_orders.list_updated(),
        "UPDATE packing_order
         SET status = new.status, short_pack_reason = new.short_pack_reason,
             completed_at = new.completed_at, received_at = now()
         FROM jsonb_populate_recordset(NULL::packing_order, $1) AS new WHERE packing_order.id = new.id",
    );
    write_rows!(
        connection,
        state.documents.list_updated(),
        "UPDATE paperwork_doc
         SET kind = new.kind, pdf_path = new.pdf_path, file_name = new.file_name,
             previous_pdf_paths = new.previous_pdf_paths
         FROM jsonb_populate_recordset(NULL::paperwork_doc, $1) AS new WHERE paperwork_doc.id = new.id",
    );
    write_rows!(
        connection,
        state.receipts.list_updated(),
        "UPDATE piece_receipt SET pdf_path = new.pdf_path, file_name = new.file_name
         FROM jsonb_populate_recordset(NULL::piece_receipt, $1) AS new WHERE piece_receipt.id = new.id",
    );
    Ok(())
}

pub async fn store_item_records(
    connection: &mut PgConnection,
    driver: &AuthenticatedDriver,
    records: &ItemRecords<'_>,
) -> sqlx::Result<()> {
    write_rows!(
        connection,
        records.results,
        "INSERT INTO outbox_receipt (driver_id, item_id, status, error_code)
         SELECT $2, id, status, error_code
         FROM jsonb_to_recordset($1) AS result (id uuid, status text, error_code text)",
        driver.driver_id,
    );
    write_rows!(
        connection,
        records.conflicts,
        "INSERT INTO outbox_conflict (id, org_id, driver_id, item_id, target_type, target_id,
                                      error_code, receipt_id, payload)
         SELECT id, $2, $3, item_id, target_type, target_id, error_code, receipt_id, payload
         FROM jsonb_populate_recordset(NULL::outbox_conflict, $1)",
        driver.org_id,
        driver.driver_id,
    );
    write_rows!(
        connection,
        records.rejections,
        "INSERT INTO outbox_rejection (id, org_id, driver_id, item_id, error_code, message, payload)
         SELECT id, $2, $3, item_id, error_code, message, payload
         FROM jsonb_populate_recordset(NULL::outbox_rejection, $1)",
        driver.org_id,
        driver.driver_id,
    );
    Ok(())
}
