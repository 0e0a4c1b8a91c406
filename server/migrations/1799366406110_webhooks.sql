-- Up Migration

-- A row exists until the merchant system acknowledges its message.
CREATE TABLE webhook_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  merchant_id uuid NOT NULL REFERENCES merchants,
  payload json NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  failure_code text,
  response_status integer,
  is_abandoned boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX webhook_messages_failed ON webhook_messages (merchant_id, created_at, id)
  WHERE failure_code IS NOT NULL;
