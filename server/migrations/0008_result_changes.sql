-- The order in which results changed, for dispatch systems that poll.
--
-- A timestamp cannot serve as the cursor: a transaction that starts first may commit last, after a
-- reader has moved past its time. The triggers below are deferred, so they lock the organization's
-- counter only while the transaction commits, and sequence numbers become visible in order.

CREATE TABLE result_counter (
    org_id uuid PRIMARY KEY REFERENCES organization,
    last_sequence bigint NOT NULL
) WITH (fillfactor = 50);

-- One row per result, with the sequence number of its latest change.
CREATE TABLE result_change (
    result_type text NOT NULL
        CHECK (result_type IN ('work_order', 'stop', 'packing_order', 'conflict', 'rejection')),
    result_id uuid NOT NULL,
    org_id uuid NOT NULL,
    sequence bigint NOT NULL,
    PRIMARY KEY (result_id, result_type)
);

CREATE INDEX result_change_org_id_sequence_idx ON result_change (org_id, sequence);
CREATE INDEX result_change_review_idx ON result_change (org_id, result_type, sequence)
    WHERE result_type IN ('conflict', 'rejection');

CREATE FUNCTION record_result_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    changed_type text := TG_TABLE_NAME;
    changed_id uuid := NEW.id;
    changed_org_id uuid;
    next_sequence bigint;
BEGIN
    IF TG_TABLE_NAME = 'paperwork_doc' THEN
        changed_type := CASE WHEN NEW.stop_id IS NULL THEN 'packing_order' ELSE 'stop' END;
        changed_id := coalesce(NEW.stop_id, NEW.packing_order_id);
    ELSIF TG_TABLE_NAME = 'piece_receipt' THEN
        changed_type := NEW.source_type;
        changed_id := NEW.source_id;
    END IF;

    IF TG_TABLE_NAME IN ('outbox_conflict', 'outbox_rejection') THEN
        changed_type := replace(TG_TABLE_NAME, 'outbox_', '');
        changed_org_id := NEW.org_id;
    ELSE
        SELECT org_id INTO STRICT changed_org_id FROM target_owner
        WHERE target_type = changed_type AND target_id = changed_id;
    END IF;

    INSERT INTO result_counter VALUES (changed_org_id, 1)
    ON CONFLICT (org_id) DO UPDATE SET last_sequence = result_counter.last_sequence + 1
    RETURNING last_sequence INTO next_sequence;

    INSERT INTO result_change VALUES (changed_type, changed_id, changed_org_id, next_sequence)
    ON CONFLICT (result_id, result_type) DO UPDATE SET sequence = excluded.sequence;
    RETURN NULL;
END
$$;

CREATE CONSTRAINT TRIGGER record_result_change AFTER UPDATE ON work_order INITIALLY DEFERRED
    FOR EACH ROW WHEN (
        (OLD.status, OLD.run_started_at, OLD.run_ended_at)
        IS DISTINCT FROM (NEW.status, NEW.run_started_at, NEW.run_ended_at)
    )
    EXECUTE FUNCTION record_result_change();

CREATE CONSTRAINT TRIGGER record_result_change AFTER UPDATE ON stop INITIALLY DEFERRED
    FOR EACH ROW WHEN ((OLD.arrived_at, OLD.closed_at) IS DISTINCT FROM (NEW.arrived_at, NEW.closed_at))
    EXECUTE FUNCTION record_result_change();

CREATE CONSTRAINT TRIGGER record_result_change AFTER UPDATE ON packing_order INITIALLY DEFERRED
    FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION record_result_change();

CREATE CONSTRAINT TRIGGER record_result_change AFTER INSERT OR UPDATE ON paperwork_doc INITIALLY DEFERRED
    FOR EACH ROW EXECUTE FUNCTION record_result_change();

CREATE CONSTRAINT TRIGGER record_result_change AFTER INSERT OR UPDATE ON piece_receipt INITIALLY DEFERRED
    FOR EACH ROW EXECUTE FUNCTION record_result_change();

CREATE CONSTRAINT TRIGGER record_result_change AFTER INSERT ON outbox_conflict INITIALLY DEFERRED
    FOR EACH ROW EXECUTE FUNCTION record_result_change();

CREATE CONSTRAINT TRIGGER record_result_change AFTER INSERT ON outbox_rejection INITIALLY DEFERRED
    FOR EACH ROW EXECUTE FUNCTION record_result_change();
