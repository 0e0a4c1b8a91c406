-- Up Migration

CREATE TABLE reviewers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  full_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('reviewer', 'administrator')),
  password_hash text,
  created_at timestamptz(3) NOT NULL,
  disabled_at timestamptz(3)
);
