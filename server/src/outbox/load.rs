//! Loads a batch's rows with at most one query per table, and none for a table that it does not name.

use std::collections::{HashMap, HashSet};

use sqlx::PgConnection;
use uuid::Uuid;

use super::outcome::{Conflict, OutboxErrorCode, OutboxResult, Target};
use super::references::References;
use super::state::{
    Assignment, BatchState, DocumentState, Inserts, PackingLineState, PackingOrderState,
    PieceState, ReceiptState, StopState, Table, WorkOrderState,
};
use crate::snapshot::queries::list_package_seats;
use crate::work::{AssignmentStatus, AssignmentType};

/// Runs a query, unless all the id lists that it selects by are empty.
macro_rules! fetch_by_ids {
    ($connection:expr, [$($ids:expr),+], $query:expr $(,)?) => {
        if $($ids.is_empty())&&+ {
            Vec::new()
        } else {
            $query.fetch_all(&mut *$connection).await?
        }
    };
}

/// Returns the results of the items that the driver has sent before, by item id.
pub async fn load_stored_results(
    connection: &mut PgConnection,
    driver_id: Uuid,
    item_ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, OutboxResult>> {
    let results = sqlx::query_as!(
        OutboxResult,
        r#"SELECT item_id AS "id?", status AS "status: _", error_code AS "error_code: _"
           FROM outbox_receipt WHERE driver_id = $1 AND item_id = ANY ($2)"#,
        driver_id,
        item_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(results
        .into_iter()
        .filter_map(|result| Some((result.id?, result)))
        .collect())
}

pub async fn load_state(
    connection: &mut PgConnection,
    driver_id: Uuid,
    target_ids: &[Uuid],
    references: &References,
) -> sqlx::Result<BatchState> {
    let assignments = load_assignments(connection, driver_id, target_ids).await?;
    let list_target_ids = |target_type| -> Vec<Uuid> {
        let targets = assignments
            .keys()
            .filter(|target| target.target_type == target_type);
        targets.map(|target| target.target_id).collect()
    };
    let work_order_ids = list_target_ids(AssignmentType::WorkOrder);
    let stop_ids = list_target_ids(AssignmentType::Stop);
    let order_ids = list_target_ids(AssignmentType::PackingOrder);
    let (seat_revision, seat_ids) = if references.has_seat {
        load_seats(connection, driver_id).await?
    } else {
        Default::default()
    };

    Ok(BatchState {
        driver_id,
        seat_revision,
        assignments,
        work_orders: load_work_orders(connection, &work_order_ids).await?,
        stops: load_stops(connection, &stop_ids).await?,
        pieces: load_pieces(connection, references).await?,
        packing_orders: load_packing_orders(connection, &order_ids).await?,
        packing_lines: load_packing_lines(connection, &order_ids, references).await?,
        documents: load_documents(connection, references).await?,
        receipts: load_receipts(connection, &references.receipt_ids).await?,
        scan_event_authors: load_scan_event_authors(connection, &references.scan_event_ids).await?,
        conflicting_closes: load_conflicting_closes(connection, driver_id, references).await?,
        seat_ids,
        file_ids: load_file_ids(connection, driver_id, &references.file_ids).await?,
        inserts: Inserts::default(),
        dispatch_events: Vec::new(),
    })
}

async fn load_assignments(
    connection: &mut PgConnection,
    driver_id: Uuid,
    target_ids: &[Uuid],
) -> sqlx::Result<HashMap<Target, Assignment>> {
    let query = sqlx::query!(
        r#"SELECT target_type AS "target_type: AssignmentType", target_id,
                  status AS "status: AssignmentStatus", plan_revision, address_revision
           FROM assignment WHERE driver_id = $1 AND target_id = ANY ($2)"#,
        driver_id,
        target_ids,
    );
    let rows = fetch_by_ids!(connection, [target_ids], query).into_iter();
    let entries = rows.map(|row| {
        let assignment = Assignment {
            status: row.status,
            plan_revision: row.plan_revision,
            address_revision: row.address_revision,
        };
        (Target::new(row.target_type, row.target_id), assignment)
    });
    Ok(entries.collect())
}

async fn load_seats(
    connection: &mut PgConnection,
    driver_id: Uuid,
) -> sqlx::Result<(i64, HashSet<Uuid>)> {
    let seats = list_package_seats(connection, driver_id).await?;
    let seat_revision = sqlx::query_scalar!(
        "SELECT seat_revision FROM driver_revision WHERE driver_id = $1",
        driver_id,
    )
    .fetch_one(connection)
    .await?;
    Ok((seat_revision, seats.iter().map(|seat| seat.id).collect()))
}

async fn load_work_orders(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Table<WorkOrderState>> {
    let query = sqlx::query_as!(
        WorkOrderState,
        r#"SELECT id, status AS "status: _", run_started_at, run_start_lat, run_start_lng,
                  run_ended_at, run_end_lat, run_end_lng
           FROM work_order WHERE id = ANY ($1)"#,
        ids,
    );
    Ok(Table::new(fetch_by_ids!(connection, [ids], query), |row| {
        row.id
    }))
}

async fn load_stops(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<Table<StopState>> {
    let query = sqlx::query_as!(
        StopState,
        r#"SELECT id, kind AS "kind: _", linked_pickup_stop_id, status AS "status: _",
                  refusal_reason, arrived_at, arrival_lat, arrival_lng, closed_at
           FROM stop WHERE id = ANY ($1)"#,
        ids,
    );
    Ok(Table::new(fetch_by_ids!(connection, [ids], query), |row| {
        row.id
    }))
}

async fn load_pieces(
    connection: &mut PgConnection,
    references: &References,
) -> sqlx::Result<Table<PieceState>> {
    let (ids, stop_ids) = (&references.piece_ids, &references.closing_stop_ids);
    let query = sqlx::query_as!(
        PieceState,
        r#"SELECT id, stop_id, former_stop_ids, expected, scanned_at, seat_id, added_by_driver_id,
                  removed_at IS NOT NULL AS "is_removed!"
           FROM piece WHERE id = ANY ($1) OR stop_id = ANY ($2)"#,
        ids,
        stop_ids,
    );
    Ok(Table::new(
        fetch_by_ids!(connection, [ids, stop_ids], query),
        |row| row.id,
    ))
}

async fn load_packing_orders(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Table<PackingOrderState>> {
    let query = sqlx::query_as!(
        PackingOrderState,
        r#"SELECT id, status AS "status: _", short_pack_reason, completed_at
           FROM packing_order WHERE id = ANY ($1)"#,
        ids,
    );
    Ok(Table::new(fetch_by_ids!(connection, [ids], query), |row| {
        row.id
    }))
}

async fn load_packing_lines(
    connection: &mut PgConnection,
    order_ids: &[Uuid],
    references: &References,
) -> sqlx::Result<Table<PackingLineState>> {
    let query = sqlx::query_as!(
        PackingLineState,
        r#"SELECT id, packing_order_id, former_packing_order_ids, qty_expected, qty_received,
                  qty_packed, removed_at IS NOT NULL AS "is_removed!"
           FROM packing_line WHERE packing_order_id = ANY ($1) OR id = ANY ($2)"#,
        order_ids,
        &references.packing_line_ids,
    );
    Ok(Table::new(
        fetch_by_ids!(connection, [order_ids], query),
        |row| row.id,
    ))
}

async fn load_documents(
    connection: &mut PgConnection,
    references: &References,
) -> sqlx::Result<Table<DocumentState>> {
    let (ids, stop_ids) = (&references.document_ids, &references.closing_stop_ids);
    let query = sqlx::query_as!(
        DocumentState,
        r#"SELECT id, driver_id,
                  CASE WHEN stop_id IS NULL THEN 'packing_order' ELSE 'stop' END AS "target_type!: _",
                  coalesce(stop_id, packing_order_id) AS "target_id!", kind AS "kind: _",
                  pdf_path, file_name, previous_pdf_paths, stamped, signer_name, signature_path,
                  signature_box AS "signature_box: _"
           FROM paperwork_doc WHERE id = ANY ($1) OR stop_id = ANY ($2)"#,
        ids,
        stop_ids,
    );
    Ok(Table::new(
        fetch_by_ids!(connection, [ids, stop_ids], query),
        |row| row.id,
    ))
}

async fn load_receipts(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Table<ReceiptState>> {
    let query = sqlx::query_as!(
        ReceiptState,
        r#"SELECT id, driver_id, source_type AS "source_type: _", source_id, pdf_path, file_name
           FROM piece_receipt WHERE id = ANY ($1)"#,
        ids,
    );
    Ok(Table::new(fetch_by_ids!(connection, [ids], query), |row| {
        row.id
    }))
}

async fn load_scan_event_authors(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<HashMap<Uuid, Option<Uuid>>> {
    let query = sqlx::query!(
        "SELECT id, driver_id FROM scan_event WHERE id = ANY ($1)",
        ids
    );
    let rows = fetch_by_ids!(connection, [ids], query);
    Ok(rows.iter().map(|row| (row.id, row.driver_id)).collect())
}

async fn load_conflicting_closes(
    connection: &mut PgConnection,
    driver_id: Uuid,
    references: &References,
) -> sqlx::Result<HashMap<Uuid, Conflict>> {
    let query = sqlx::query!(
        r#"SELECT receipt_id AS "receipt_id!", target_type AS "target_type: AssignmentType",
                  target_id, error_code AS "error_code: OutboxErrorCode"
           FROM outbox_conflict WHERE driver_id = $1 AND receipt_id = ANY ($2)"#,
        driver_id,
        &references.receipt_ids,
    );
    let rows = fetch_by_ids!(connection, [references.receipt_ids], query).into_iter();
    let entries = rows.map(|row| {
        let conflict = Conflict {
            target: Target::new(row.target_type, row.target_id),
            error_code: row.error_code,
            receipt_id: Some(row.receipt_id),
        };
        (row.receipt_id, conflict)
    });
    Ok(entries.collect())
}

async fn load_file_ids(
    connection: &mut PgConnection,
    driver_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<HashSet<String>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM stored_file WHERE driver_id = $1 AND id = ANY ($2)",
        driver_id,
        ids,
    );
    let stored_ids = fetch_by_ids!(connection, [ids], query);
    Ok(stored_ids.iter().map(Uuid::to_string).collect())
}
