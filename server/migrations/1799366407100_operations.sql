-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Makes "RC-4821-AB" equal to "RC 4821 AB". Plates and licence numbers are stored in upper case.
CREATE FUNCTION strip_separators(identifier text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN regexp_replace(identifier, '[^A-Z0-9]', '', 'g');

-- A handled flag moves here from deliveries.flags.
CREATE TABLE handled_delivery_flags (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  delivery_id uuid NOT NULL REFERENCES deliveries,
  flag text NOT NULL,
  reviewer_id uuid NOT NULL REFERENCES reviewers,
  handled_at timestamptz(3) NOT NULL
);
CREATE INDEX handled_delivery_flags_delivery ON handled_delivery_flags (delivery_id);

-- Each list of the back office reads one of these indexes, so its cost does not grow with history.
CREATE INDEX couriers_pending ON couriers (submitted_at, id) WHERE status = 'pending';
CREATE INDEX couriers_created_at ON couriers (created_at, id);
CREATE INDEX couriers_status ON couriers (status, created_at, id);
CREATE INDEX couriers_name_search ON couriers USING gin (search_name gin_trgm_ops);
CREATE INDEX couriers_phone_search ON couriers USING gin (phone gin_trgm_ops);
CREATE INDEX couriers_licence_number ON couriers (strip_separators(licence_number));
CREATE INDEX couriers_plate ON couriers (strip_separators(plate));
CREATE INDEX couriers_momo_number ON couriers (momo_number);

CREATE INDEX deliveries_created_at ON deliveries (created_at, id);
CREATE INDEX deliveries_active ON deliveries (created_at, id)
  WHERE state IN ('accepted', 'at_pickup', 'picked_up');
CREATE INDEX deliveries_cancelled ON deliveries (created_at, id) WHERE state = 'cancelled';
CREATE INDEX deliveries_flagged ON deliveries (created_at, id) WHERE flags <> '{}';
CREATE INDEX deliveries_courier ON deliveries (courier_id, created_at, id)
  WHERE courier_id IS NOT NULL;
CREATE INDEX deliveries_delivered ON deliveries (ended_at) WHERE state = 'delivered';

CREATE INDEX withdrawals_open ON withdrawals (created_at, id)
  WHERE state IN ('requested', 'processing');
CREATE INDEX withdrawals_settled ON withdrawals (state, settled_at, id) INCLUDE (amount_gnf);
CREATE INDEX withdrawals_settled_by_operator ON withdrawals (state, operator, settled_at, id);
CREATE INDEX withdrawals_export ON withdrawals (export_id) WHERE export_id IS NOT NULL;
CREATE INDEX withdrawals_paid_account ON withdrawals (courier_id, operator, number)
  WHERE state = 'paid';
