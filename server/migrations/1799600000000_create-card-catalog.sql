-- Up Migration

-- The catalog is imported and served whole, so it is one row and one statement replaces it.
CREATE TABLE card_catalog (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  revision uuid NOT NULL DEFAULT gen_random_uuid(),
  imported_at timestamptz NOT NULL DEFAULT now(),
  source text NOT NULL,
  card_count integer NOT NULL CHECK (card_count >= 0),
  -- json, unlike jsonb, keeps the key order that the version hash depends on.
  cards json NOT NULL,
  bans json NOT NULL
);

-- Down Migration

DROP TABLE card_catalog;
