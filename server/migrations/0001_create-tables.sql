-- Up Migration

DO $$
BEGIN
  IF current_setting('server_encoding') <> 'UTF8' THEN
    RAISE 'The database encoding must be UTF8, not %', current_setting('server_encoding');
  END IF;
END
$$;

-- One row. A push locks it until commit, so sequence numbers follow commit order.
CREATE TABLE sync_state (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  database_id uuid NOT NULL DEFAULT gen_random_uuid(),
  last_sequence_number bigint NOT NULL DEFAULT 0
);

INSERT INTO sync_state DEFAULT VALUES;

-- The merged copy of each entity, with the sequence number of its latest change.
CREATE TABLE entities (
  entity_type text NOT NULL,
  entity_id uuid NOT NULL,
  sequence_number bigint NOT NULL UNIQUE,
  payload jsonb NOT NULL,
  PRIMARY KEY (entity_id, entity_type)
);

CREATE TABLE access_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_name text NOT NULL,
  key_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  revoked_at timestamptz
);
