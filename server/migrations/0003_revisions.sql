-- Per-driver revisions, assignment history and the locking order.
--
-- Locking order: a statement from dispatch takes one advisory lock exclusively before it locks any
-- row. An outbox transaction takes that lock shared, then its drivers' revisions in id order.

-- One revision is one transaction that changed the driver's snapshot. The row lock is held until
-- commit, so revisions increase in commit order.
CREATE TABLE driver_revision (
    driver_id uuid PRIMARY KEY REFERENCES driver ON DELETE CASCADE,
    revision bigint NOT NULL DEFAULT 0,
    -- The revision at which the driver's vehicle or its seats last changed.
    seat_revision bigint NOT NULL DEFAULT 0,
    -- The remaining columns describe the latest revision.
    transaction_id xid8,
    -- True if the updated rows below do not describe the whole change.
    requires_refetch boolean NOT NULL DEFAULT true,
    work_order_ids uuid[] NOT NULL DEFAULT '{}',
    stop_ids uuid[] NOT NULL DEFAULT '{}',
    piece_ids uuid[] NOT NULL DEFAULT '{}'
) WITH (fillfactor = 50);

INSERT INTO driver_revision (driver_id) SELECT id FROM driver;

-- Every driver to whom a work order, stop or packing order was ever assigned.
CREATE TABLE assignment (
    target_id uuid NOT NULL,
    target_type text NOT NULL CHECK (target_type IN ('work_order', 'stop', 'packing_order')),
    driver_id uuid NOT NULL REFERENCES driver,
    status text NOT NULL CHECK (status IN ('assigned', 'removed', 'reassigned')),
    -- The driver's revision at which the plan last changed.
    plan_revision bigint NOT NULL,
    -- The driver's revision at which a stop's address last changed.
    address_revision bigint NOT NULL DEFAULT 0,
    PRIMARY KEY (target_id, target_type, driver_id)
);

-- The current driver of each row, and whether the row or one of its ancestors is removed.
CREATE VIEW stop_owner AS
SELECT stop.id AS stop_id, manifest.driver_id, manifest.org_id,
    num_nonnulls(stop.removed_at, work_order.removed_at, manifest.removed_at) > 0 AS is_removed
FROM stop
JOIN work_order ON work_order.id = stop.work_order_id
JOIN manifest ON manifest.id = work_order.manifest_id;

CREATE VIEW target_owner AS
SELECT 'stop' AS target_type, stop_id AS target_id, driver_id, org_id, is_removed
FROM stop_owner
UNION ALL
SELECT 'work_order', work_order.id, manifest.driver_id, manifest.org_id,
    num_nonnulls(work_order.removed_at, manifest.removed_at) > 0
FROM work_order
JOIN manifest ON manifest.id = work_order.manifest_id
UNION ALL
SELECT 'packing_order', packing_order.id, driver.id, driver.org_id, packing_order.removed_at IS NOT NULL
FROM packing_order
JOIN driver ON driver.id = packing_order.driver_id;

CREATE FUNCTION get_plan_lock_key() RETURNS bigint
LANGUAGE sql IMMUTABLE
RETURN x'52756e7368656574'::bigint; -- "Runsheet" in ASCII.

CREATE FUNCTION is_outbox_transaction() RETURNS boolean
LANGUAGE sql STABLE
RETURN coalesce(current_setting('runsheet.is_outbox_transaction', true) = 'true', false);

-- Finds the work orders, stops and packing orders among named_target_ids, and above child_ids, that
-- were ever assigned to the sender. Locks the sender, their current drivers and the drivers of the
-- deliveries that are linked to them. Until commit, neither the plan nor those drivers' rows change.
CREATE FUNCTION begin_outbox_transaction(
    sender_id uuid, named_target_ids uuid[], child_ids uuid[], OUT target_ids uuid[], OUT driver_ids uuid[]
)
LANGUAGE plpgsql AS $$
DECLARE
    affected_ids uuid[];
BEGIN
    PERFORM set_config('runsheet.is_outbox_transaction', 'true', true),
        set_config('lock_timeout', '3s', true);
    PERFORM pg_advisory_xact_lock_shared(get_plan_lock_key());

    IF cardinality(child_ids) > 0 THEN
        named_target_ids := named_target_ids || ARRAY(
            SELECT stop_id FROM piece WHERE id = ANY (child_ids)
            UNION SELECT packing_order_id FROM packing_line WHERE id = ANY (child_ids)
            UNION SELECT coalesce(stop_id, packing_order_id) FROM paperwork_doc WHERE id = ANY (child_ids)
            UNION SELECT source_id FROM piece_receipt WHERE id = ANY (child_ids)
        );
    END IF;
    target_ids := ARRAY(
        SELECT target_id FROM assignment WHERE target_id = ANY (named_target_ids) AND driver_id = sender_id
    );
    affected_ids := target_ids || ARRAY(SELECT id FROM stop WHERE linked_pickup_stop_id = ANY (target_ids));
    driver_ids := sender_id || ARRAY(
        SELECT DISTINCT driver_id FROM assignment
        WHERE target_id = ANY (affected_ids) AND status <> 'reassigned' AND driver_id <> sender_id
    );
    PERFORM FROM driver_revision WHERE driver_id = ANY (driver_ids) ORDER BY driver_id FOR NO KEY UPDATE;

    -- Only a SELECT FOR UPDATE by dispatch can block from here on. A timeout below the default
    -- deadlock_timeout makes this transaction the one that is aborted.
    PERFORM set_config('lock_timeout', '500ms', true);
END
$$;

-- Returns the driver's revision for this transaction, and advances it on the first call.
CREATE FUNCTION advance_revision(changed_driver_id uuid) RETURNS bigint
LANGUAGE plpgsql AS $$
DECLARE
    current_revision bigint;
BEGIN
    SELECT revision INTO current_revision FROM driver_revision
    WHERE driver_id = changed_driver_id AND transaction_id = pg_current_xact_id();
    IF FOUND THEN
        RETURN current_revision;
    END IF;

    UPDATE driver_revision
    SET revision = revision + 1, transaction_id = pg_current_xact_id(), requires_refetch = false,
        work_order_ids = '{}', stop_ids = '{}', piece_ids = '{}'
    WHERE driver_id = changed_driver_id
    RETURNING revision INTO current_revision;

    -- NOTIFY serializes commits across the cluster, so the server sends its own after the commit.
    IF NOT is_outbox_transaction() THEN
        PERFORM pg_notify('revision_advanced', changed_driver_id::text);
    END IF;
    RETURN current_revision;
END
$$;

-- Records a change that updated rows cannot describe, and returns the driver's revision.
CREATE FUNCTION require_refetch(changed_driver_id uuid) RETURNS bigint
LANGUAGE plpgsql AS $$
DECLARE
    current_revision bigint := advance_revision(changed_driver_id);
BEGIN
    UPDATE driver_revision SET requires_refetch = true
    WHERE driver_id = changed_driver_id AND NOT requires_refetch;
    RETURN current_revision;
END
$$;

CREATE FUNCTION require_target_refetch(changed_type text, changed_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    IF cardinality(changed_ids) = 0 THEN
        RETURN;
    END IF;
    PERFORM require_refetch(driver_id) FROM assignment
    WHERE target_id = ANY (changed_ids) AND target_type = changed_type AND status <> 'reassigned'
    GROUP BY driver_id;
END
$$;

-- Records rows that manifest:changed can carry. Past 200 rows the compressed snapshot is cheaper.
CREATE FUNCTION record_updated_rows(
    changed_driver_id uuid,
    updated_work_order_ids uuid[] DEFAULT '{}',
    updated_stop_ids uuid[] DEFAULT '{}',
    updated_piece_ids uuid[] DEFAULT '{}'
) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM advance_revision(changed_driver_id);
    UPDATE driver_revision
    SET work_order_ids = work_order_ids || updated_work_order_ids,
        stop_ids = stop_ids || updated_stop_ids,
        piece_ids = piece_ids || updated_piece_ids,
        requires_refetch = cardinality(
            work_order_ids || stop_ids || piece_ids
            || updated_work_order_ids || updated_stop_ids || updated_piece_ids
        ) > 200
    WHERE driver_id = changed_driver_id AND NOT requires_refetch;
END
$$;

-- A delivery's driver sees another driver's pickup as a summary, which has no row of its own.
CREATE FUNCTION require_linked_driver_refetch(pickup_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM require_refetch(delivery_assignment.driver_id)
    FROM stop AS delivery
    JOIN assignment AS delivery_assignment
        ON delivery_assignment.target_id = delivery.id AND delivery_assignment.target_type = 'stop'
    WHERE delivery.linked_pickup_stop_id = ANY (pickup_ids)
        AND delivery_assignment.status = 'assigned'
        AND NOT EXISTS (
            SELECT FROM assignment
            WHERE target_id = delivery.linked_pickup_stop_id AND target_type = 'stop'
                AND driver_id = delivery_assignment.driver_id AND status = 'assigned'
        )
    GROUP BY delivery_assignment.driver_id;
END
$$;

-- Brings assignment up to date for rows whose plan changed, for their current and previous drivers.
CREATE FUNCTION record_plan_change(changed_type text, changed_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
    target record;
    previous_driver_id uuid;
BEGIN
    IF cardinality(changed_ids) = 0 THEN
        RETURN;
    END IF;
    FOR target IN
        SELECT * FROM target_owner WHERE target_type = changed_type AND target_id = ANY (changed_ids)
    LOOP
        UPDATE assignment SET status = 'reassigned', plan_revision = require_refetch(driver_id)
        WHERE target_id = target.target_id AND target_type = changed_type
            AND driver_id <> target.driver_id AND status <> 'reassigned'
        RETURNING driver_id INTO previous_driver_id;
        IF FOUND THEN
            IF (SELECT org_id FROM driver WHERE id = previous_driver_id) <> target.org_id THEN
                RAISE foreign_key_violation USING MESSAGE =
                    format('%s %s cannot move to another organization', changed_type, target.target_id);
            END IF;
        END IF;

        INSERT INTO assignment (target_id, target_type, driver_id, status, plan_revision)
        VALUES (
            target.target_id, changed_type, target.driver_id,
            CASE WHEN target.is_removed THEN 'removed' ELSE 'assigned' END,
            advance_revision(target.driver_id)
        )
        ON CONFLICT (target_id, target_type, driver_id) DO UPDATE
        SET status = excluded.status, plan_revision = excluded.plan_revision
        WHERE (assignment.status, assignment.plan_revision) <> (excluded.status, excluded.plan_revision);
    END LOOP;
END
$$;
