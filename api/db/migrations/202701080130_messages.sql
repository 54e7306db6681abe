-- A thread joins two members, or a booking's guest (first_member_id) and its resort.
CREATE TABLE threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  first_member_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  second_member_id uuid REFERENCES users ON DELETE CASCADE,
  booking_id uuid UNIQUE REFERENCES bookings ON DELETE CASCADE,
  UNIQUE (first_member_id, second_member_id),
  CHECK (first_member_id < second_member_id),
  CHECK (num_nonnulls(second_member_id, booking_id) = 1)
);
CREATE INDEX threads_by_second_member ON threads (second_member_id);

-- Each thread has an entry in two inboxes. A resort's inbox is shared by its current staff.
CREATE TABLE inbox_entries (
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE CASCADE,
  resort_id uuid REFERENCES resorts ON DELETE CASCADE,
  inbox_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(user_id, resort_id)) STORED,
  -- The member on the other side. Null when that side is a resort.
  peer_id uuid REFERENCES users ON DELETE CASCADE,
  last_sequence integer NOT NULL DEFAULT 0,
  read_sequence integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3),
  PRIMARY KEY (thread_id, inbox_id),
  CHECK (num_nonnulls(user_id, resort_id) = 1)
);
CREATE INDEX inbox_entries_by_time ON inbox_entries (inbox_id, last_message_at DESC, thread_id DESC)
  WHERE last_message_at IS NOT NULL;
CREATE INDEX inbox_entries_unread ON inbox_entries (inbox_id) WHERE last_sequence > read_sequence;
CREATE INDEX inbox_entries_by_user ON inbox_entries (user_id);
CREATE INDEX inbox_entries_by_resort ON inbox_entries (resort_id) WHERE resort_id IS NOT NULL;
CREATE INDEX inbox_entries_by_peer ON inbox_entries (peer_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
  sequence integer NOT NULL,
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  photo jsonb,
  status text NOT NULL DEFAULT 'active',
  created_at timestamptz(3) NOT NULL,
  UNIQUE (thread_id, sequence)
);
CREATE INDEX messages_by_sender ON messages (sender_id);

-- Deleting an account cascades to the other side's messages, whose photos the sweep must find.
CREATE FUNCTION detach_message_photo() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE media SET target_type = NULL, target_id = NULL, detached_at = now()
  WHERE target_type = 'message' AND target_id = OLD.id;
  RETURN NULL;
END $$;
CREATE TRIGGER detach_message_photo AFTER DELETE ON messages
  FOR EACH ROW WHEN (OLD.photo IS NOT NULL) EXECUTE FUNCTION detach_message_photo();
