-- Up Migration

CREATE TABLE wallets (
  courier_id uuid PRIMARY KEY REFERENCES couriers,
  balance_gnf bigint NOT NULL DEFAULT 0 CONSTRAINT wallets_no_overdraft CHECK (balance_gnf >= 0),
  total_earned_gnf bigint NOT NULL DEFAULT 0,
  completed_count integer NOT NULL DEFAULT 0
);

CREATE TABLE withdrawals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  courier_id uuid NOT NULL REFERENCES couriers,
  idempotency_key text,
  amount_gnf bigint NOT NULL CHECK (amount_gnf > 0),
  operator momo_operator NOT NULL,
  number text, -- null once the courier is deleted, like reference and failure_reason
  state text NOT NULL DEFAULT 'requested'
    CHECK (state IN ('requested', 'processing', 'paid', 'failed')),
  is_closing boolean NOT NULL DEFAULT false, -- opened by a reviewer for a balance below the minimum
  claimed_by uuid REFERENCES reviewers,
  export_id uuid, -- shared by the rows of one CSV file
  reference text,
  failure_reason text,
  created_at timestamptz(3) NOT NULL,
  claimed_at timestamptz(3),
  exported_at timestamptz(3),
  reassigned_at timestamptz(3),
  settled_at timestamptz(3),
  UNIQUE (courier_id, idempotency_key),
  CONSTRAINT withdrawals_claimant_once_claimed CHECK ((claimed_by IS NULL) = (state = 'requested')),
  CONSTRAINT withdrawals_settled_at_once_settled CHECK (
    (settled_at IS NOT NULL) = (state IN ('paid', 'failed'))
  ),
  CONSTRAINT withdrawals_number_while_open CHECK (number IS NOT NULL OR settled_at IS NOT NULL)
);
CREATE UNIQUE INDEX withdrawals_one_open_per_courier ON withdrawals (courier_id)
  WHERE state IN ('requested', 'processing');
CREATE INDEX withdrawals_history ON withdrawals (courier_id, created_at, id);

CREATE TABLE transactions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  courier_id uuid NOT NULL REFERENCES wallets,
  type text NOT NULL CHECK (type IN ('earning', 'withdrawal', 'reversal')),
  amount_gnf bigint NOT NULL,
  delivery_id uuid REFERENCES deliveries CONSTRAINT transactions_one_earning_per_delivery UNIQUE,
  withdrawal_id uuid REFERENCES withdrawals,
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT transactions_sign_matches_type CHECK (
    amount_gnf <> 0 AND (amount_gnf < 0) = (type = 'withdrawal')
  ),
  CONSTRAINT transactions_source_matches_type CHECK (
    (delivery_id IS NOT NULL) = (type = 'earning') AND (withdrawal_id IS NULL) = (type = 'earning')
  )
);
CREATE UNIQUE INDEX transactions_one_of_each_type_per_withdrawal ON transactions (withdrawal_id, type)
  WHERE withdrawal_id IS NOT NULL;
CREATE INDEX transactions_history ON transactions (courier_id, created_at, id);

CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END $$;

CREATE TRIGGER transactions_append_only BEFORE UPDATE OR DELETE ON transactions
  FOR EACH STATEMENT EXECUTE FUNCTION reject_change();
