-- Every dive write locks its owner's row here, so change numbers are assigned in commit order.
CREATE TABLE logbooks (
  owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  last_change_no bigint NOT NULL DEFAULT 0
);

CREATE TABLE dive_logs (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null for a tombstone: a dive whose retention period after deletion has ended.
  fields jsonb,
  sample_count integer NOT NULL DEFAULT 0,
  -- The 1-based index in date order. Null for a deleted dive.
  ordinal integer,
  -- Recently applied edits, newest first.
  edit_ids uuid[] NOT NULL,
  change_no bigint NOT NULL,
  deleted_at timestamptz(3),
  updated_at timestamptz(3) NOT NULL,
  date text GENERATED ALWAYS AS (fields ->> 'date') STORED,
  entry_time text GENERATED ALWAYS AS (fields ->> 'entryTime') STORED,
  utc_offset_min integer GENERATED ALWAYS AS ((fields ->> 'utcOffsetMin')::integer) STORED,
  sequence_no bigint GENERATED ALWAYS AS ((fields ->> 'sequenceNo')::bigint) STORED
);
CREATE INDEX dive_logs_by_change ON dive_logs (owner_id, change_no);
CREATE INDEX dive_logs_by_ordinal ON dive_logs (owner_id, ordinal);
CREATE INDEX dive_logs_by_date ON dive_logs (owner_id, date) WHERE deleted_at IS NULL;
CREATE INDEX dive_logs_restorable ON dive_logs (deleted_at)
  WHERE deleted_at IS NOT NULL AND fields IS NOT NULL;

CREATE TABLE dive_profiles (
  dive_id uuid PRIMARY KEY REFERENCES dive_logs ON DELETE CASCADE,
  samples json NOT NULL
);
