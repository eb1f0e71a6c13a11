-- Organizations, drivers, credentials and uploaded files.
-- Secrets have tables of their own, so that a dispatch role can be denied them.

CREATE TABLE organization (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    code text NOT NULL CHECK (code <> ''),
    name text NOT NULL CHECK (name <> ''),
    dispatch_phone text,
    dispatch_email text,
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE UNIQUE INDEX organization_code_key ON organization (lower(code COLLATE "C"));

CREATE TABLE driver (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organization,
    -- The username, trimmed, in lower case and in Unicode normalization form KC.
    auth_user_id text NOT NULL,
    display_name text NOT NULL,
    vehicle_id text,
    active boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT driver_username_key UNIQUE (org_id, auth_user_id),
    -- The target of foreign keys that keep a reference within one organization.
    UNIQUE (org_id, id)
);

CREATE INDEX driver_org_id_vehicle_id_idx ON driver (org_id, vehicle_id);

CREATE TABLE driver_credential (
    driver_id uuid PRIMARY KEY REFERENCES driver,
    password_hash text NOT NULL
);

CREATE TABLE api_key (
    org_id uuid NOT NULL REFERENCES organization,
    role text NOT NULL CHECK (role IN ('admin', 'dispatch')),
    key_sha256 bytea NOT NULL UNIQUE,
    PRIMARY KEY (org_id, role)
);

-- Deleting a row revokes the session.
CREATE TABLE driver_session (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    driver_id uuid NOT NULL REFERENCES driver,
    -- The highest refresh token generation that was presented.
    presented_generation bigint NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);

CREATE INDEX driver_session_driver_id_idx ON driver_session (driver_id);

-- Keyed on a digest of the organization code and username, so that unknown accounts are
-- throttled like real ones and a password typed into the username field is not stored.
CREATE TABLE login_throttle (
    account_sha256 bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- A row exists only after the content is durable in the file directory.
CREATE TABLE stored_file (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    driver_id uuid NOT NULL,
    sha256 text NOT NULL CHECK (sha256 ~ '^[0-9a-f]{64}$'),
    size_bytes bigint NOT NULL,
    media_type text NOT NULL
        CHECK (media_type IN ('image/jpeg', 'image/png', 'application/pdf', 'image/svg+xml')),
    received_at timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (org_id, driver_id) REFERENCES driver (org_id, id)
);

-- Every server instance listens on this channel and checks that driver's open sockets.
CREATE FUNCTION notify_session_revoked() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('session_revoked', OLD.driver_id::text);
    RETURN NULL;
END
$$;

CREATE TRIGGER notify_session_revoked
    AFTER DELETE ON driver_session
    FOR EACH ROW EXECUTE FUNCTION notify_session_revoked();

-- Enabling a driver again must not revive the tokens on a lost phone.
CREATE FUNCTION revoke_driver_sessions() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM driver_session WHERE driver_id = NEW.id;
    RETURN NULL;
END
$$;

CREATE TRIGGER revoke_sessions_when_disabled
    AFTER UPDATE OF active ON driver
    FOR EACH ROW WHEN (OLD.active AND NOT NEW.active)
    EXECUTE FUNCTION revoke_driver_sessions();
