-- Up Migration

CREATE TABLE merchants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  webhook_url text,
  -- The signing secret is derived from this salt and SECRET_KEY, so that no backup holds it.
  webhook_salt uuid,
  webhook_succeeded_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT merchants_salt_with_webhook CHECK ((webhook_url IS NULL) = (webhook_salt IS NULL))
);

CREATE TABLE merchant_api_keys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  merchant_id uuid NOT NULL REFERENCES merchants,
  key_hash bytea NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL,
  last_used_at timestamptz(3),
  revoked_at timestamptz(3)
);
CREATE INDEX merchant_api_keys_merchant ON merchant_api_keys (merchant_id, created_at, id);
