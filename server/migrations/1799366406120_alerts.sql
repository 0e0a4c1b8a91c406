-- Up Migration

-- The primary key reports each alert once. started_at tells a resubmitted application from the first.
CREATE TABLE reported_alerts (
  kind text NOT NULL,
  subject_id uuid NOT NULL,
  started_at timestamptz(3) NOT NULL,
  PRIMARY KEY (subject_id, kind, started_at)
);
