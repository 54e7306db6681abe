CREATE TABLE guides (
  slug text COLLATE "C" PRIMARY KEY,
  category text NOT NULL,
  sequence_no integer NOT NULL
);

CREATE TABLE guide_articles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  slug text COLLATE "C" NOT NULL REFERENCES guides ON DELETE CASCADE,
  locale text NOT NULL,
  title text NOT NULL,
  summary text NOT NULL,
  body text NOT NULL,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (slug, locale)
);

CREATE TABLE guide_bookmarks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  slug text COLLATE "C" NOT NULL REFERENCES guides ON DELETE CASCADE,
  PRIMARY KEY (user_id, slug)
);
