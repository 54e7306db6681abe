-- An offer is accepted once the recipient's log holds a dive with the offer's id.
CREATE TABLE dive_offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null for an offer from a resort.
  sender_id uuid REFERENCES users ON DELETE CASCADE,
  -- The sender's dive, or the resort's record of the dive.
  source_id text NOT NULL,
  facts jsonb NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'dismissed', 'withdrawn')),
  created_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (source_id, recipient_id)
);
CREATE INDEX dive_offers_by_recipient ON dive_offers (recipient_id, created_at DESC, id DESC);
CREATE INDEX dive_offers_by_sender ON dive_offers (sender_id, recipient_id);
