CREATE TABLE species (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_no bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  scientific_name text NOT NULL UNIQUE,
  common_names jsonb NOT NULL,
  regions text[] NOT NULL,
  credit text
);

CREATE TABLE observations (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  species_id uuid REFERENCES species ON DELETE SET NULL,
  candidate_label text NOT NULL,
  photo jsonb NOT NULL,
  count integer NOT NULL,
  -- ISO 8601 text, because timestamptz would drop the offset and with it the local date.
  observed_at text COLLATE "C" NOT NULL,
  -- Not foreign keys: a dive or a private site can reach the server after its observation.
  dive_log_id uuid,
  site_id uuid,
  lat double precision,
  lng double precision
);
CREATE INDEX observations_by_owner ON observations (owner_id, observed_at DESC, id DESC);
CREATE INDEX observations_by_dive ON observations (dive_log_id);
CREATE INDEX observations_by_species ON observations (species_id);
