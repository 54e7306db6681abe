CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The row outlives a purged member, so that their receipt cannot count for a new account.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  plan_id text,
  kind text NOT NULL
    GENERATED ALWAYS AS (CASE WHEN plan_id IS NULL THEN 'donation' ELSE 'membership' END) STORED,
  amount_minor bigint NOT NULL,
  currency text NOT NULL,
  provider_order_id text UNIQUE,
  -- Kept to ask the store about later changes, such as a refund.
  receipt text,
  state text NOT NULL,
  paid_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX payments_by_user ON payments (user_id, created_at DESC, id DESC);
CREATE INDEX users_by_membership_end ON users (membership_until) WHERE membership = 'active';
