-- Up Migration

CREATE TABLE reviewers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  full_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('reviewer', 'administrator')),
  password_hash text,
  status text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN disabled_at IS NOT NULL THEN 'disabled'
      WHEN password_hash IS NULL THEN 'invited'
      ELSE 'active'
    END
  ) STORED,
  created_at timestamptz(3) NOT NULL,
  last_signed_in_at timestamptz(3),
  disabled_at timestamptz(3)
);

CREATE TABLE reviewer_sessions (
  token_hash bytea PRIMARY KEY,
  reviewer_id uuid NOT NULL REFERENCES reviewers,
  expires_at timestamptz(3) NOT NULL
);

-- The tokens of invitation and password reset links.
CREATE TABLE reviewer_password_tokens (
  token_hash bytea PRIMARY KEY,
  reviewer_id uuid NOT NULL REFERENCES reviewers,
  expires_at timestamptz(3) NOT NULL
);

-- Failed sign-ins and password reset requests, which count towards the rate limits.
CREATE TABLE reviewer_attempts (
  kind text NOT NULL CHECK (kind IN ('sign_in', 'password_reset')),
  email_hash bytea NOT NULL,
  ip_hash bytea NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX reviewer_attempts_email ON reviewer_attempts (email_hash, created_at);
CREATE INDEX reviewer_attempts_ip ON reviewer_attempts (ip_hash, created_at);
