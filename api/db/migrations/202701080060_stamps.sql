CREATE TABLE stamps (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  ref_id text NOT NULL,
  earned_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (user_id, kind, ref_id)
);
CREATE INDEX stamps_by_time ON stamps (user_id, earned_at DESC, id DESC);
