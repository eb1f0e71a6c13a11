-- The stops and packing orders from which dispatch moved a piece or a line. A scan that names one
-- of them was made on an earlier plan, whereas a scan that names any other parent is invalid.

ALTER TABLE piece ADD former_stop_ids uuid[] NOT NULL DEFAULT '{}';
ALTER TABLE packing_line ADD former_packing_order_ids uuid[] NOT NULL DEFAULT '{}';

CREATE FUNCTION record_former_parent() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    IF TG_TABLE_NAME = 'piece' THEN
        NEW.former_stop_ids := OLD.former_stop_ids || OLD.stop_id;
    ELSE
        NEW.former_packing_order_ids := OLD.former_packing_order_ids || OLD.packing_order_id;
    END IF;
    RETURN NEW;
END
$$;

CREATE TRIGGER record_former_parent BEFORE UPDATE OF stop_id ON piece
    FOR EACH ROW WHEN (OLD.stop_id <> NEW.stop_id) EXECUTE FUNCTION record_former_parent();

CREATE TRIGGER record_former_parent BEFORE UPDATE OF packing_order_id ON packing_line
    FOR EACH ROW WHEN (OLD.packing_order_id <> NEW.packing_order_id)
    EXECUTE FUNCTION record_former_parent();
