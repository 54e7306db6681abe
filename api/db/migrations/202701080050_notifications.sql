CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  ref_id uuid NOT NULL,
  subject_name text,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX notifications_by_user ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_unread ON notifications (user_id) WHERE NOT read;
CREATE INDEX notifications_by_actor ON notifications (actor_id, ref_id);
CREATE INDEX notifications_by_subject ON notifications (ref_id);
-- Liking or following again after undoing it does not notify again.
CREATE UNIQUE INDEX notifications_sent_once ON notifications (user_id, actor_id, kind, ref_id)
  WHERE kind IN ('like', 'follow');
