-- Up Migration

CREATE TABLE feedback (
  id uuid PRIMARY KEY,
  category text NOT NULL CHECK (category IN ('bug', 'idea')),
  message text NOT NULL,
  app_version text NOT NULL,
  -- created_at is the phone's clock; received_at is the database's.
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX feedback_received_at_index ON feedback (received_at);

-- Down Migration

DROP TABLE feedback;
