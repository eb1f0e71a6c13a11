-- Creates the PostgreSQL login of a dispatch system. It can write plan columns, read results, and
-- read no credential. Run it with psql on the migrated database, as a user who may create roles:
--
--   psql "$DATABASE_URL" --set role=runsheet_dispatch --file dispatch_role.sql
--
-- The role reads and plans for every organization in the database.

\set ON_ERROR_STOP on
BEGIN;

SELECT format('CREATE ROLE %I LOGIN', :'role')
WHERE NOT EXISTS (SELECT FROM pg_roles WHERE rolname = :'role') \gexec

-- A transaction that has written a plan holds a lock that delays every phone's uploads.
ALTER ROLE :"role" IN DATABASE :"DBNAME" SET idle_in_transaction_session_timeout = '10s';

GRANT CONNECT ON DATABASE :"DBNAME" TO :"role";
GRANT USAGE ON SCHEMA public TO :"role";

GRANT SELECT ON
    organization, driver, manifest, work_order, stop, piece, package_seat, packing_order,
    packing_line, scan_event, paperwork_doc, piece_receipt, location_ping, stored_file,
    outbox_conflict, outbox_rejection, result_change, stop_owner, target_owner
TO :"role";

GRANT INSERT (id, org_id, driver_id, date, status),
    UPDATE (driver_id, date, status, removed_at)
ON manifest TO :"role";

GRANT INSERT (id, manifest_id, number, kind, seq, planned_minutes),
    UPDATE (manifest_id, number, kind, seq, planned_minutes, removed_at)
ON work_order TO :"role";

GRANT INSERT (
    id, work_order_id, seq, kind, linked_pickup_stop_id, name, address, contact_phone, note,
    lat, lng, window_start, window_end
), UPDATE (
    work_order_id, seq, kind, linked_pickup_stop_id, name, address, contact_phone, note,
    lat, lng, window_start, window_end, removed_at
) ON stop TO :"role";

GRANT INSERT (id, stop_id, barcode, description, expected),
    UPDATE (stop_id, barcode, description, removed_at)
ON piece TO :"role";

GRANT INSERT (id, org_id, vehicle_id, label, capacity),
    UPDATE (vehicle_id, label, capacity, removed_at)
ON package_seat TO :"role";

GRANT INSERT (id, driver_id, number),
    UPDATE (driver_id, number, removed_at)
ON packing_order TO :"role";

GRANT INSERT (id, packing_order_id, sku, description, qty_expected),
    UPDATE (packing_order_id, sku, description, qty_expected, removed_at)
ON packing_line TO :"role";

COMMIT;
