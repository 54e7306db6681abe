CREATE TABLE media (
  key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  kind text NOT NULL,
  content_type text NOT NULL,
  bytes bigint NOT NULL,
  state text NOT NULL DEFAULT 'pending',
  width integer NOT NULL DEFAULT 0,
  height integer NOT NULL DEFAULT 0,
  duration_sec double precision,
  -- For a video, that of its poster.
  thumbhash text,
  -- The stored file that serves as a video's light rendition. Null until there is one.
  light_file text,
  is_hdr boolean NOT NULL DEFAULT false,
  target_type text,
  target_id uuid,
  -- The sweep counts from this time while the file has no target.
  detached_at timestamptz(3) DEFAULT now(),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX media_by_owner ON media (owner_id);
CREATE INDEX media_by_target ON media (target_id) WHERE target_id IS NOT NULL;
CREATE INDEX media_detached ON media (detached_at) WHERE target_id IS NULL;
