-- One case per reported target. A case about a member names only author_id.
CREATE TABLE report_cases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target_type text NOT NULL,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  post_id uuid UNIQUE REFERENCES posts ON DELETE CASCADE,
  comment_id uuid UNIQUE REFERENCES comments ON DELETE CASCADE,
  message_id uuid UNIQUE REFERENCES messages ON DELETE CASCADE,
  target_id uuid NOT NULL
    GENERATED ALWAYS AS (coalesce(post_id, comment_id, message_id, author_id)) STORED,
  is_open boolean NOT NULL DEFAULT false,
  -- The name, bio and avatar that hiding a member's profile removed.
  hidden_profile jsonb,
  -- When the case was last opened or decided.
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (target_id, target_type)
);
CREATE INDEX report_cases_by_state ON report_cases (is_open, updated_at, id);
CREATE INDEX report_cases_by_author ON report_cases (author_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  case_id uuid NOT NULL REFERENCES report_cases ON DELETE CASCADE,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL,
  note text NOT NULL DEFAULT '',
  state text NOT NULL DEFAULT 'open',
  created_at timestamptz(3) NOT NULL,
  UNIQUE (case_id, reporter_id)
);
CREATE INDEX reports_by_reporter ON reports (reporter_id);

CREATE TABLE moderation_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  -- The author of reported content. Decisions about a member are purged with their account.
  author_id uuid REFERENCES users ON DELETE CASCADE,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  action text NOT NULL,
  subject_name text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX moderation_actions_by_time ON moderation_actions (created_at DESC, id DESC);
CREATE INDEX moderation_actions_by_target ON moderation_actions (target_id, created_at DESC);
CREATE INDEX moderation_actions_by_moderator ON moderation_actions (moderator_id);
CREATE INDEX moderation_actions_by_author ON moderation_actions (author_id);
