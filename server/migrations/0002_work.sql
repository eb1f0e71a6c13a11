-- The work that dispatch plans and the records that drivers make of it.
-- Dispatch owns the plan columns and drivers own the execution columns.

-- Excludes infinity and years that RFC 3339 cannot express, which no phone could read.
CREATE FUNCTION is_rfc3339_instant(instant timestamptz) RETURNS boolean
LANGUAGE sql IMMUTABLE
RETURN instant >= '0001-01-01 00:00Z BC' AND instant < '10000-01-01 00:00Z';

CREATE TABLE manifest (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    driver_id uuid NOT NULL,
    date date NOT NULL CHECK (date BETWEEN '0001-01-01' AND '9999-12-31'),
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
    updated_at timestamptz NOT NULL DEFAULT now(),
    removed_at timestamptz,
    -- Derived by a trigger, so that finding a driver's runs reads none of their other manifests.
    has_run_in_progress boolean NOT NULL DEFAULT false,
    FOREIGN KEY (org_id, driver_id) REFERENCES driver (org_id, id)
);

CREATE INDEX manifest_driver_id_date_idx ON manifest (driver_id, date);
CREATE INDEX manifest_org_id_date_idx ON manifest (org_id, date, id);
CREATE INDEX manifest_run_in_progress_idx ON manifest (driver_id) WHERE has_run_in_progress;

CREATE TABLE work_order (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    manifest_id uuid NOT NULL REFERENCES manifest,
    number text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('route', 'line_haul')),
    seq integer NOT NULL,
    planned_minutes integer NOT NULL CHECK (planned_minutes >= 0),
    removed_at timestamptz,
    -- Execution columns.
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'in_progress', 'completed')),
    run_started_at timestamptz CHECK (is_rfc3339_instant(run_started_at)),
    run_start_lat double precision,
    run_start_lng double precision,
    run_ended_at timestamptz CHECK (is_rfc3339_instant(run_ended_at)),
    run_end_lat double precision,
    run_end_lng double precision,
    received_at timestamptz
);

CREATE INDEX work_order_manifest_id_idx ON work_order (manifest_id);

CREATE TABLE stop (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    work_order_id uuid NOT NULL REFERENCES work_order,
    seq integer NOT NULL,
    kind text NOT NULL CHECK (kind IN ('pickup', 'delivery')),
    linked_pickup_stop_id uuid REFERENCES stop,
    name text,
    address text NOT NULL,
    contact_phone text,
    note text,
    lat double precision CHECK (lat BETWEEN -90 AND 90),
    lng double precision CHECK (lng BETWEEN -180 AND 180),
    window_start timestamptz CHECK (is_rfc3339_instant(window_start)),
    window_end timestamptz CHECK (is_rfc3339_instant(window_end)),
    removed_at timestamptz,
    -- Execution columns. A trigger derives pending, held and arrived.
    status text NOT NULL DEFAULT 'pending'
        CHECK (status IN ('pending', 'held', 'arrived', 'completed', 'partial', 'refused')),
    refusal_reason text,
    arrived_at timestamptz CHECK (is_rfc3339_instant(arrived_at)),
    arrival_lat double precision,
    arrival_lng double precision,
    closed_at timestamptz CHECK (is_rfc3339_instant(closed_at)),
    received_at timestamptz,
    CONSTRAINT stop_link_requires_delivery CHECK (linked_pickup_stop_id IS NULL OR kind = 'delivery'),
    CONSTRAINT stop_refusal_requires_reason CHECK (
        status <> 'refused' OR char_length(btrim(coalesce(refusal_reason, ''), E' \t\r\n')) >= 3
    )
);

CREATE INDEX stop_work_order_id_idx ON stop (work_order_id);
CREATE INDEX stop_linked_pickup_stop_id_idx ON stop (linked_pickup_stop_id)
    WHERE linked_pickup_stop_id IS NOT NULL;

CREATE TABLE package_seat (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organization,
    vehicle_id text NOT NULL,
    label text NOT NULL,
    capacity integer NOT NULL CHECK (capacity >= 0),
    removed_at timestamptz
);

CREATE INDEX package_seat_org_id_vehicle_id_idx ON package_seat (org_id, vehicle_id);

-- The fill factor leaves room for the scan and seat updates to stay on the row's page.
CREATE TABLE piece (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    stop_id uuid NOT NULL REFERENCES stop,
    barcode text NOT NULL CHECK (char_length(barcode) BETWEEN 1 AND 512),
    description text NOT NULL DEFAULT '',
    expected boolean NOT NULL DEFAULT true,
    removed_at timestamptz,
    -- Execution columns.
    scanned_at timestamptz CHECK (is_rfc3339_instant(scanned_at)),
    seat_id uuid REFERENCES package_seat,
    extra_note text,
    added_by_driver_id uuid REFERENCES driver
) WITH (fillfactor = 80);

CREATE INDEX piece_stop_id_idx ON piece (stop_id);

CREATE TABLE packing_order (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    driver_id uuid NOT NULL REFERENCES driver,
    number text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    removed_at timestamptz,
    -- Execution columns.
    status text NOT NULL DEFAULT 'assigned'
        CHECK (status IN ('assigned', 'receiving', 'received', 'packing', 'completed')),
    short_pack_reason text,
    completed_at timestamptz CHECK (is_rfc3339_instant(completed_at)),
    received_at timestamptz
);

CREATE INDEX packing_order_open_idx ON packing_order (driver_id) WHERE status <> 'completed';
CREATE INDEX packing_order_completed_idx ON packing_order (driver_id, coalesce(completed_at, created_at))
    WHERE status = 'completed';

-- No constraint ties qty_received to qty_expected: dispatch may lower the plan below what was received.
CREATE TABLE packing_line (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    packing_order_id uuid NOT NULL REFERENCES packing_order,
    sku text NOT NULL CHECK (char_length(sku) BETWEEN 1 AND 512),
    description text,
    qty_expected integer NOT NULL CHECK (qty_expected >= 0),
    removed_at timestamptz,
    -- Execution columns.
    qty_received integer NOT NULL DEFAULT 0,
    qty_packed integer NOT NULL DEFAULT 0,
    CONSTRAINT packing_line_packed_within_received CHECK (qty_packed BETWEEN 0 AND qty_received)
);

CREATE INDEX packing_line_packing_order_id_idx ON packing_line (packing_order_id);

CREATE TABLE scan_event (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    driver_id uuid REFERENCES driver,
    target_type text NOT NULL CHECK (target_type IN ('stop', 'packing_order')),
    target_id uuid NOT NULL,
    piece_id uuid,
    packing_line_id uuid,
    code text NOT NULL,
    method text NOT NULL CHECK (method IN ('camera', 'typed')),
    result text NOT NULL CHECK (result IN ('accepted', 'duplicate', 'unknown', 'undone')),
    at timestamptz NOT NULL,
    lat double precision,
    lng double precision,
    received_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX scan_event_target_id_idx ON scan_event (target_id);

-- The *_path columns hold ids of stored_file.
CREATE TABLE paperwork_doc (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    driver_id uuid REFERENCES driver,
    stop_id uuid REFERENCES stop,
    packing_order_id uuid REFERENCES packing_order,
    kind text NOT NULL CHECK (kind IN ('pod', 'bol', 'receipt', 'other')),
    page_paths text[] NOT NULL DEFAULT '{}',
    pdf_path text,
    file_name text,
    -- PDFs that a refusal withdrew.
    previous_pdf_paths text[] NOT NULL DEFAULT '{}',
    signer_name text,
    signature_path text,
    signature_box jsonb,
    signed_at timestamptz,
    stamped boolean NOT NULL DEFAULT false,
    upload_state text NOT NULL DEFAULT 'uploaded'
        CHECK (upload_state IN ('local', 'uploading', 'uploaded', 'failed')),
    -- Not a foreign key: a recapture is stored even if the document that it replaces was rejected.
    supersedes_id uuid,
    created_at timestamptz NOT NULL DEFAULT now(),
    received_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT paperwork_doc_has_one_target CHECK (num_nonnulls(stop_id, packing_order_id) = 1)
);

CREATE INDEX paperwork_doc_stop_id_idx ON paperwork_doc (stop_id) WHERE stop_id IS NOT NULL;
CREATE INDEX paperwork_doc_packing_order_id_idx ON paperwork_doc (packing_order_id)
    WHERE packing_order_id IS NOT NULL;

CREATE TABLE piece_receipt (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    driver_id uuid REFERENCES driver,
    source_type text NOT NULL CHECK (source_type IN ('stop', 'packing_order')),
    source_id uuid NOT NULL,
    pieces_expected integer NOT NULL,
    pieces_confirmed integer NOT NULL,
    lines jsonb NOT NULL DEFAULT '[]',
    pdf_path text,
    file_name text,
    created_at timestamptz NOT NULL DEFAULT now(),
    received_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (source_id, source_type)
);

CREATE TABLE location_ping (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    driver_id uuid NOT NULL REFERENCES driver,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    accuracy_m double precision NOT NULL CHECK (accuracy_m >= 0),
    at timestamptz NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX location_ping_driver_id_at_idx ON location_ping (driver_id, at);

-- The result of each outbox item, stored with its effect and returned again on a replay.
CREATE TABLE outbox_receipt (
    driver_id uuid NOT NULL,
    item_id uuid NOT NULL,
    status text NOT NULL CHECK (status IN ('applied', 'conflict', 'rejected')),
    error_code text,
    received_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (driver_id, item_id)
);

-- Work that a driver did on a plan that has changed since, for dispatch to review.
CREATE TABLE outbox_conflict (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    driver_id uuid NOT NULL,
    item_id uuid NOT NULL,
    target_type text NOT NULL CHECK (target_type IN ('work_order', 'stop', 'packing_order')),
    target_id uuid NOT NULL,
    error_code text NOT NULL,
    -- The receipt of a close, which exists only in payload if the close was not applied.
    receipt_id uuid,
    -- The whole item as JSON text.
    payload text NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (org_id, driver_id) REFERENCES driver (org_id, id)
);

CREATE INDEX outbox_conflict_org_id_received_at_idx ON outbox_conflict (org_id, received_at);
CREATE INDEX outbox_conflict_target_id_idx ON outbox_conflict (target_id);
CREATE INDEX outbox_conflict_receipt_id_idx ON outbox_conflict (receipt_id) WHERE receipt_id IS NOT NULL;

CREATE TABLE outbox_rejection (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    driver_id uuid NOT NULL,
    -- Null if the item had no readable id.
    item_id uuid,
    error_code text NOT NULL,
    message text NOT NULL,
    -- The whole item as it was sent. Not jsonb, which refuses \u0000 and lone surrogates.
    payload text NOT NULL,
    received_at timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (org_id, driver_id) REFERENCES driver (org_id, id)
);

CREATE INDEX outbox_rejection_org_id_received_at_idx ON outbox_rejection (org_id, received_at);
