-- Up Migration

CREATE TABLE deliveries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  merchant_id uuid NOT NULL REFERENCES merchants,
  external_id text NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (
    state IN ('open', 'offered', 'accepted', 'at_pickup', 'picked_up', 'delivered', 'cancelled')
  ),
  merchant_name text NOT NULL,
  merchant_phone text NOT NULL,
  customer_name text,
  customer_phone text NOT NULL,
  order_reference text,
  parcel_description text,
  pickup_lat float8 NOT NULL,
  pickup_lon float8 NOT NULL,
  pickup_address text NOT NULL,
  drop_lat float8 NOT NULL,
  drop_lon float8 NOT NULL,
  drop_address text NOT NULL,
  trip_meters integer NOT NULL CHECK (trip_meters >= 0),
  trip_seconds integer NOT NULL,
  trip_polyline text NOT NULL,
  base_earning_gnf integer NOT NULL,
  earning_gnf integer NOT NULL CHECK (earning_gnf > 0),
  courier_id uuid REFERENCES couriers,
  vehicle_type text,
  distance_to_pickup_meters integer,
  pickup_polyline text,
  cancel_reason text,
  cancelled_by text CHECK (cancelled_by IN ('courier', 'reviewer', 'merchant', 'system')),
  -- Flags that depend on elapsed time are computed when read.
  flags text[] NOT NULL DEFAULT '{}'
    CHECK (flags <@ '{cancellation_refused, far_from_drop_off, problem_after_pickup}'),
  retry_count integer NOT NULL DEFAULT 0,
  retry_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  accepted_at timestamptz(3),
  arrived_at timestamptz(3),
  picked_up_at timestamptz(3),
  ended_at timestamptz(3),
  UNIQUE (merchant_id, external_id),
  CONSTRAINT deliveries_courier_once_accepted CHECK (
    state = 'cancelled' OR (courier_id IS NULL) = (state IN ('open', 'offered'))
  ),
  CONSTRAINT deliveries_ended_at_once_ended CHECK (
    (ended_at IS NOT NULL) = (state IN ('delivered', 'cancelled'))
  ),
  CONSTRAINT deliveries_reason_once_cancelled CHECK (
    (cancel_reason IS NOT NULL AND cancelled_by IS NOT NULL) = (state = 'cancelled')
  ),
  CONSTRAINT deliveries_retry_while_open CHECK (state <> 'open' OR retry_at IS NOT NULL),
  -- pickup_polyline starts at the courier's position, which is not kept after the delivery.
  CONSTRAINT deliveries_no_position_once_ended CHECK (ended_at IS NULL OR pickup_polyline IS NULL)
);
CREATE UNIQUE INDEX deliveries_one_active_per_courier ON deliveries (courier_id)
  WHERE state IN ('accepted', 'at_pickup', 'picked_up');
CREATE INDEX deliveries_open_pickup ON deliveries USING gist (project_point(pickup_lat, pickup_lon))
  WHERE state = 'open';
CREATE INDEX deliveries_unassigned ON deliveries (created_at, id) WHERE state IN ('open', 'offered');
CREATE INDEX deliveries_history ON deliveries (courier_id, ended_at, id) WHERE ended_at IS NOT NULL;

CREATE TABLE offers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  delivery_id uuid NOT NULL REFERENCES deliveries,
  courier_id uuid NOT NULL REFERENCES couriers,
  result text NOT NULL DEFAULT 'pending'
    CHECK (result IN ('pending', 'accepted', 'declined', 'expired')),
  distance_to_pickup_meters integer NOT NULL,
  pickup_polyline text,
  created_at timestamptz(3) NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  ended_at timestamptz(3),
  CONSTRAINT offers_ended_at_once_ended CHECK ((ended_at IS NULL) = (result = 'pending')),
  CONSTRAINT offers_no_position_once_ended CHECK (ended_at IS NULL OR pickup_polyline IS NULL)
);
CREATE UNIQUE INDEX offers_one_pending_per_courier ON offers (courier_id) WHERE result = 'pending';
CREATE UNIQUE INDEX offers_one_pending_per_delivery ON offers (delivery_id) WHERE result = 'pending';
CREATE INDEX offers_delivery ON offers (delivery_id, courier_id);
