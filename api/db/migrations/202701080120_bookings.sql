CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for a walk-in and after the guest's account is purged.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  walk_in_name text,
  resort_id uuid NOT NULL REFERENCES resorts ON DELETE CASCADE,
  state text NOT NULL DEFAULT 'requested',
  code text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  divers integer NOT NULL,
  note text NOT NULL DEFAULT '',
  course_id uuid REFERENCES courses ON DELETE SET NULL,
  -- The course's name and price, copied when the booking is made.
  course jsonb,
  party jsonb NOT NULL DEFAULT '[]',
  emergency_contact jsonb,
  shares_experience boolean NOT NULL DEFAULT false,
  reason text,
  reason_note text NOT NULL DEFAULT '',
  pending_change jsonb,
  checked_in_on date,
  -- Set only when this booking's check-in awarded the stamp, so that an undo removes no other.
  stamp_id uuid REFERENCES stamps ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX bookings_by_user ON bookings (user_id, start_date, id);
CREATE INDEX bookings_by_resort_start ON bookings (resort_id, start_date, id);
CREATE INDEX bookings_by_resort_state ON bookings (resort_id, state, start_date, id);
-- The board and the capacity check scan from a date onwards, so past bookings cost nothing.
CREATE INDEX bookings_by_resort_end ON bookings (resort_id, end_date, start_date);
CREATE UNIQUE INDEX bookings_live_code ON bookings (resort_id, code)
  WHERE state IN ('requested', 'confirmed', 'checked_in');
CREATE INDEX bookings_live_by_start ON bookings (resort_id, start_date, id)
  WHERE state IN ('requested', 'confirmed', 'checked_in');
CREATE INDEX bookings_awaiting_answer ON bookings (resort_id, start_date, id)
  WHERE state = 'requested' OR pending_change IS NOT NULL;
CREATE INDEX bookings_by_course ON bookings (course_id) WHERE course_id IS NOT NULL;
CREATE INDEX bookings_by_stamp ON bookings (stamp_id) WHERE stamp_id IS NOT NULL;

CREATE TABLE booking_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL REFERENCES bookings ON DELETE CASCADE,
  action text NOT NULL,
  role text NOT NULL,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  reason text,
  note text NOT NULL DEFAULT '',
  stay jsonb,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX booking_events_by_booking ON booking_events (booking_id, id);
CREATE INDEX booking_events_by_actor ON booking_events (actor_id);

CREATE TABLE booking_licenses (
  booking_id uuid NOT NULL REFERENCES bookings ON DELETE CASCADE,
  license_id uuid NOT NULL REFERENCES licenses ON DELETE CASCADE,
  PRIMARY KEY (booking_id, license_id)
);
CREATE INDEX booking_licenses_by_license ON booking_licenses (license_id);

CREATE TABLE boat_dives (
  id uuid PRIMARY KEY,
  resort_id uuid NOT NULL REFERENCES resorts ON DELETE CASCADE,
  date date NOT NULL,
  entry_time text NOT NULL,
  site_id uuid REFERENCES sites ON DELETE SET NULL,
  place_name text NOT NULL,
  recipient_count integer NOT NULL
);
CREATE INDEX boat_dives_by_resort ON boat_dives (resort_id, date);
CREATE INDEX boat_dives_by_site ON boat_dives (site_id);
