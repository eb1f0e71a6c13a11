//! Checks of a manifest against stored rows. Triggers enforce most of the same rules, but their
//! errors cannot name a field's path.

use std::collections::HashSet;

use sqlx::PgConnection;
use uuid::Uuid;

use super::fields::normalize_code;
use super::manifest_request::ManifestRows;
use crate::error::ApiResult;
use crate::work::StopKind;

pub async fn check_stored_rows(
    connection: &mut PgConnection,
    org_id: Uuid,
    rows: &ManifestRows,
) -> ApiResult<()> {
    check_ids_available(connection, org_id, rows).await?;
    check_linked_pickups(connection, org_id, rows).await?;
    check_scanned_pieces(connection, rows).await
}

async fn check_ids_available(
    connection: &mut PgConnection,
    org_id: Uuid,
    rows: &ManifestRows,
) -> ApiResult<()> {
    let foreign = sqlx::query!(
        "SELECT
             (SELECT work_order.id FROM work_order JOIN manifest ON manifest.id = manifest_id
              WHERE work_order.id IN (SELECT unnest($2::uuid[])) AND org_id <> $1
              LIMIT 1) AS work_order_id,
             (SELECT stop_id FROM stop_owner
              WHERE stop_id IN (SELECT unnest($3::uuid[])) AND org_id <> $1 LIMIT 1) AS stop_id,
             (SELECT id FROM piece JOIN stop_owner USING (stop_id)
              WHERE id IN (SELECT unnest($4::uuid[])) AND (org_id <> $1 OR NOT expected)
              LIMIT 1) AS piece_id",
        org_id,
        &rows.work_order_ids.to_vec(),
        &rows.stop_ids.to_vec(),
        &rows.pieces.ids,
    )
    .fetch_one(connection)
    .await?;
    rows.work_order_ids.check_available(foreign.work_order_id)?;
    rows.stop_ids.check_available(foreign.stop_id)?;
    rows.piece_ids.check_available(foreign.piece_id)
}

async fn check_linked_pickups(
    connection: &mut PgConnection,
    org_id: Uuid,
    rows: &ManifestRows,
) -> ApiResult<()> {
    let links = || {
        let stops = rows.stops.iter();
        stops.filter_map(|stop| Some((stop.id, stop.linked_pickup_stop_id?)))
    };
    let external_ids: Vec<Uuid> = links()
        .map(|(_, pickup_id)| pickup_id)
        .filter(|pickup_id| !rows.stop_ids.contains(*pickup_id))
        .collect();
    let external_pickup_ids = sqlx::query_scalar!(
        "SELECT id FROM stop JOIN stop_owner ON stop_id = id
         WHERE id = ANY ($2) AND org_id = $1 AND kind = 'pickup'",
        org_id,
        &external_ids,
    )
    .fetch_all(connection)
    .await?;

    let pickup_ids: HashSet<Uuid> = list_stop_ids(rows, StopKind::Pickup)
        .chain(external_pickup_ids)
        .collect();
    match links().find(|(_, pickup_id)| !pickup_ids.contains(pickup_id)) {
        Some((stop_id, _)) => Err(rows.stop_ids.get_path(stop_id).reject(
            "linked_pickup_stop_id",
            "is not a pickup of this plan or of an earlier one",
        )),
        None => Ok(()),
    }
}

/// A scan is proof of one barcode at one stop, so it must not carry over to another.
async fn check_scanned_pieces(connection: &mut PgConnection, rows: &ManifestRows) -> ApiResult<()> {
    let changed_pieces = sqlx::query!(
        r#"SELECT id AS "id!", piece.barcode AS stored_barcode, planned.barcode AS "planned_barcode!",
               piece.stop_id <> planned.stop_id AS "is_moved!"
           FROM unnest($1::uuid[], $2::uuid[], $3::text[]) AS planned (id, stop_id, barcode)
           JOIN piece USING (id)
           WHERE scanned_at IS NOT NULL
               AND (piece.stop_id, piece.barcode) <> (planned.stop_id, planned.barcode)"#,
        &rows.pieces.ids,
        &rows.pieces.stop_ids,
        &rows.pieces.barcodes,
    )
    .fetch_all(connection)
    .await?;

    // A barcode that was written with SQL may differ only in padding or case.
    let changed_piece = changed_pieces.iter().find(|piece| {
        piece.is_moved || normalize_code(&piece.stored_barcode) != piece.planned_barcode
    });
    match changed_piece {
        Some(piece) => Err(rows.piece_ids.get_path(piece.id).reject(
            "id",
            "was scanned with another barcode or at another stop; give this piece a new id",
        )),
        None => Ok(()),
    }
}

/// Runs after the omitted stops are removed, since a removed delivery's link does not count.
pub async fn check_no_dependent_deliveries(
    connection: &mut PgConnection,
    rows: &ManifestRows,
) -> ApiResult<()> {
    let delivery_ids: Vec<Uuid> = list_stop_ids(rows, StopKind::Delivery).collect();
    let dependent = sqlx::query!(
        r#"SELECT id, linked_pickup_stop_id AS "pickup_id!" FROM stop
           WHERE linked_pickup_stop_id IN (SELECT unnest($1::uuid[]))
               AND id NOT IN (SELECT unnest($2::uuid[])) AND removed_at IS NULL
           LIMIT 1"#,
        &delivery_ids,
        &rows.stop_ids.to_vec(),
    )
    .fetch_optional(connection)
    .await?;
    match dependent {
        Some(delivery) => Err(rows.stop_ids.get_path(delivery.pickup_id).reject(
            "kind",
            &format!("must stay pickup while stop {} links to it", delivery.id),
        )),
        None => Ok(()),
    }
}

fn list_stop_ids(rows: &ManifestRows, kind: StopKind) -> impl Iterator<Item = Uuid> {
    let stops = rows.stops.iter();
    stops.filter_map(move |stop| (stop.kind == kind).then_some(stop.id))
}
