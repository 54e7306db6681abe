CREATE TABLE resort_closed_days (
  resort_id uuid NOT NULL REFERENCES resorts ON DELETE CASCADE,
  date date NOT NULL,
  PRIMARY KEY (resort_id, date)
);

CREATE TABLE resort_applications (
  id uuid PRIMARY KEY,
  kind text NOT NULL,
  applicant_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null for a listing until it is approved.
  resort_id uuid REFERENCES resorts ON DELETE CASCADE,
  name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  time_zone text NOT NULL,
  evidence text NOT NULL,
  state text NOT NULL DEFAULT 'open',
  decision_note text NOT NULL DEFAULT '',
  decided_by uuid REFERENCES users ON DELETE SET NULL,
  decided_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX resort_applications_one_open ON resort_applications (applicant_id, resort_id)
  WHERE state = 'open';
CREATE INDEX resort_applications_queue ON resort_applications (created_at, id) WHERE state = 'open';
CREATE INDEX resort_applications_by_applicant ON resort_applications (applicant_id, created_at, id);
CREATE INDEX resort_applications_by_resort ON resort_applications (resort_id);
CREATE INDEX resort_applications_by_decider ON resort_applications (decided_by);
