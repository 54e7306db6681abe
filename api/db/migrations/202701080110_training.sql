CREATE TABLE licenses (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  agency text NOT NULL,
  level text NOT NULL,
  number text NOT NULL,
  issued_on date NOT NULL,
  photo jsonb,
  revision integer NOT NULL DEFAULT 1,
  verified_resort_id uuid REFERENCES resorts ON DELETE SET NULL,
  verified_at timestamptz(3)
);
CREATE INDEX licenses_by_owner ON licenses (owner_id);
CREATE INDEX licenses_by_verifier ON licenses (verified_resort_id);

CREATE TABLE enrollments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  course_id uuid NOT NULL REFERENCES courses ON DELETE CASCADE,
  resort_id uuid NOT NULL REFERENCES resorts ON DELETE CASCADE,
  booking_id uuid NOT NULL UNIQUE,
  state text NOT NULL DEFAULT 'enrolled',
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX enrollments_by_user ON enrollments (user_id, created_at DESC, id DESC);
CREATE INDEX enrollments_by_resort ON enrollments (resort_id, created_at DESC, id DESC);
CREATE INDEX enrollments_by_course ON enrollments (course_id);
