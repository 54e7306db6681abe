CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE CHECK (email = lower(email)),
  email_confirmed_at timestamptz(3),
  password_hash text,
  handle text COLLATE "C" NOT NULL UNIQUE
    DEFAULT 'diver_' || substr(md5(gen_random_uuid()::text), 1, 12),
  display_name text NOT NULL DEFAULT 'Diver',
  profile_complete boolean NOT NULL DEFAULT false,
  avatar_key uuid,
  bio text NOT NULL DEFAULT '',
  cert_level text NOT NULL DEFAULT 'none',
  is_moderator boolean NOT NULL DEFAULT false,
  locale text NOT NULL DEFAULT 'en',
  theme text NOT NULL DEFAULT 'system',
  units text NOT NULL DEFAULT 'metric',
  menu_order text[] NOT NULL DEFAULT '{feed,map,log,guides}',
  muted_notifications text[] NOT NULL DEFAULT '{}',
  earlier_dive_count integer NOT NULL DEFAULT 0,
  membership text NOT NULL DEFAULT 'none',
  membership_until timestamptz(3),
  deleted_requested_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX users_awaiting_deletion ON users (id) WHERE deleted_requested_at IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  refresh_token_hash text NOT NULL UNIQUE,
  previous_token_hash text UNIQUE,
  refreshed_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

-- The link token and the code of the latest mail for each address and purpose.
CREATE TABLE mail_challenges (
  email text NOT NULL,
  purpose text NOT NULL,
  token_hash text NOT NULL UNIQUE,
  code_hash text NOT NULL,
  wrong_code_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (email, purpose)
);

-- The column layout is rate-limiter-flexible's. Losing the counters in a crash is harmless.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
