//! One query per table of the snapshot. None returns a removed row.

use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::rows::{
    LinkedPickup, Manifest, PackageSeat, PackingLine, PackingOrder, PaperworkDoc, Piece,
    PieceReceipt, Stop, WorkOrder,
};

/// Returns the manifests of `date` and the next day, and earlier ones with unfinished work.
pub async fn list_manifests(
    connection: &mut PgConnection,
    driver_id: Uuid,
    date: NaiveDate,
) -> sqlx::Result<Vec<Manifest>> {
    sqlx::query_as!(
        Manifest,
        r#"SELECT id AS "id!", date AS "date!", status AS "status!: _" FROM manifest
           WHERE driver_id = $1 AND date BETWEEN $2::date - 7 AND $2::date + 1 AND removed_at IS NULL
               AND (date >= $2 OR status = 'open' AND EXISTS (
                   SELECT FROM work_order JOIN stop ON stop.work_order_id = work_order.id
                   WHERE work_order.manifest_id = manifest.id
                       AND work_order.removed_at IS NULL AND stop.removed_at IS NULL
                       AND (stop.status IN ('pending', 'held', 'arrived')
                           OR stop.closed_at >= ($2::date - 1)::timestamp AT TIME ZONE 'UTC')))
           UNION
           SELECT id, date, status FROM manifest
           WHERE driver_id = $1 AND has_run_in_progress AND removed_at IS NULL
           ORDER BY "date!", "id!""#,
        driver_id,
        date,
    )
    .fetch_all(connection)
    .await
}

/// Returns the work orders of `manifest_ids` and those with `ids`.
pub async fn list_work_orders(
    connection: &mut PgConnection,
    manifest_ids: &[Uuid],
    ids: &[Uuid],
) -> sqlx::Result<Vec<WorkOrder>> {
    sqlx::query_as!(
        WorkOrder,
        r#"SELECT id, manifest_id, number, kind AS "kind: _", seq, planned_minutes,
                  run_started_at, run_ended_at, status AS "status: _"
           FROM work_order WHERE (manifest_id = ANY ($1) OR id = ANY ($2)) AND removed_at IS NULL
           ORDER BY seq, id"#,
        manifest_ids,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// Returns the stops of `work_order_ids` and those with `ids`.
pub async fn list_stops(
    connection: &mut PgConnection,
    work_order_ids: &[Uuid],
    ids: &[Uuid],
) -> sqlx::Result<Vec<Stop>> {
    sqlx::query_as!(
        Stop,
        r#"SELECT id, work_order_id, seq, kind AS "kind: _", linked_pickup_stop_id, name, address,
                  contact_phone, note, lat, lng, window_start, window_end, status AS "status: _",
                  refusal_reason, arrived_at, closed_at
           FROM stop WHERE (work_order_id = ANY ($1) OR id = ANY ($2)) AND removed_at IS NULL
           ORDER BY seq, id"#,
        work_order_ids,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// Returns the pieces of `stop_ids` and those with `ids`.
pub async fn list_pieces(
    connection: &mut PgConnection,
    stop_ids: &[Uuid],
    ids: &[Uuid],
) -> sqlx::Result<Vec<Piece>> {
    sqlx::query_as!(
        Piece,
        r#"SELECT id, stop_id, barcode, description, expected, scanned_at, seat_id, extra_note
           FROM piece WHERE (stop_id = ANY ($1) OR id = ANY ($2)) AND removed_at IS NULL
           ORDER BY barcode COLLATE "C", id"#,
        stop_ids,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// Includes removed pickups, because they still hold their deliveries.
pub async fn list_linked_pickups(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<LinkedPickup>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        LinkedPickup,
        r#"SELECT stop.id, stop.seq, work_order.number AS work_order_number,
                  stop.status AS "status: _", stop_owner.is_removed AS "removed!",
                  ARRAY(SELECT barcode FROM piece
                        WHERE stop_id = stop.id AND stop.status IN ('completed', 'partial')
                            AND scanned_at IS NOT NULL AND removed_at IS NULL
                        ORDER BY barcode COLLATE "C") AS "collected_barcodes!"
           FROM stop
           JOIN work_order ON work_order.id = stop.work_order_id
           JOIN stop_owner ON stop_owner.stop_id = stop.id
           WHERE stop.id = ANY ($1) ORDER BY stop.id"#,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// Returns the seats of the driver's vehicle.
pub async fn list_package_seats(
    connection: &mut PgConnection,
    driver_id: Uuid,
) -> sqlx::Result<Vec<PackageSeat>> {
    sqlx::query_as!(
        PackageSeat,
        "SELECT seat.id, seat.vehicle_id, seat.label, seat.capacity
         FROM driver JOIN package_seat AS seat USING (org_id, vehicle_id)
         WHERE driver.id = $1 AND seat.removed_at IS NULL ORDER BY seat.label, seat.id",
        driver_id,
    )
    .fetch_all(connection)
    .await
}

/// Returns the open packing orders and those completed since the day before `date`. Each side of
/// the `OR` repeats the predicate of a partial index.
pub async fn list_packing_orders(
    connection: &mut PgConnection,
    driver_id: Uuid,
    date: NaiveDate,
) -> sqlx::Result<Vec<PackingOrder>> {
    sqlx::query_as!(
        PackingOrder,
        r#"SELECT id, number, status AS "status: _", short_pack_reason, completed_at
           FROM packing_order
           WHERE driver_id = $1 AND removed_at IS NULL AND (
               status <> 'completed'
               OR status = 'completed'
                   AND coalesce(completed_at, created_at) >= ($2::date - 1)::timestamp AT TIME ZONE 'UTC')
           ORDER BY number, id"#,
        driver_id,
        date,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_packing_lines(
    connection: &mut PgConnection,
    packing_order_ids: &[Uuid],
) -> sqlx::Result<Vec<PackingLine>> {
    if packing_order_ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query_as!(
        PackingLine,
        "SELECT id, packing_order_id, sku, description, qty_expected, qty_received, qty_packed
         FROM packing_line WHERE packing_order_id = ANY ($1) AND removed_at IS NULL ORDER BY sku, id",
        packing_order_ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_paperwork_docs(
    connection: &mut PgConnection,
    stop_ids: &[Uuid],
    packing_order_ids: &[Uuid],
) -> sqlx::Result<Vec<PaperworkDoc>> {
    sqlx::query_as!(
        PaperworkDoc,
        r#"SELECT id, stop_id, packing_order_id, kind AS "kind: _", page_paths, pdf_path, file_name,
                  signer_name, signature_path, signature_box AS "signature_box: _", signed_at,
                  stamped, upload_state AS "upload_state: _", supersedes_id, created_at
           FROM paperwork_doc WHERE stop_id = ANY ($1) OR packing_order_id = ANY ($2)
           ORDER BY created_at, id"#,
        stop_ids,
        packing_order_ids,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_piece_receipts(
    connection: &mut PgConnection,
    stop_ids: &[Uuid],
    packing_order_ids: &[Uuid],
) -> sqlx::Result<Vec<PieceReceipt>> {
    sqlx::query_as!(
        PieceReceipt,
        r#"SELECT id, source_type AS "source_type: _", source_id, pieces_expected, pieces_confirmed,
                  lines AS "lines: _", pdf_path, file_name, created_at, driver_id
           FROM piece_receipt
           WHERE source_type = 'stop' AND source_id = ANY ($1)
               OR source_type = 'packing_order' AND source_id = ANY ($2)
           ORDER BY created_at, id"#,
        stop_ids,
        packing_order_ids,
    )
    .fetch_all(connection)
    .await
}
