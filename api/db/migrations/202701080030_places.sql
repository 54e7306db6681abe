CREATE TABLE sites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Set for a private site, null for a catalogue site.
  owner_id uuid REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  names jsonb NOT NULL DEFAULT '{}',
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  max_depth_m double precision,
  difficulty text,
  region text,
  time_zone text
);

CREATE TABLE resorts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  names jsonb NOT NULL DEFAULT '{}',
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  time_zone text NOT NULL,
  description text NOT NULL DEFAULT '',
  services text[] NOT NULL DEFAULT '{}',
  languages text[] NOT NULL DEFAULT '{}',
  phone text,
  contact_email text,
  website text,
  photos jsonb NOT NULL DEFAULT '[]',
  -- Null means no limit.
  daily_capacity integer
);

CREATE TABLE resort_operators (
  resort_id uuid NOT NULL REFERENCES resorts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (resort_id, user_id)
);
CREATE INDEX resort_operators_by_user ON resort_operators (user_id);

CREATE TABLE courses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  resort_id uuid NOT NULL REFERENCES resorts ON DELETE CASCADE,
  name text NOT NULL,
  agency text NOT NULL,
  price_minor bigint NOT NULL,
  currency text NOT NULL,
  -- A withdrawn course is kept for the bookings and enrollments that refer to it.
  archived boolean NOT NULL DEFAULT false
);
CREATE INDEX courses_by_resort ON courses (resort_id);
