-- Up Migration

CREATE DOMAIN momo_operator AS text CHECK (VALUE IN ('orange', 'mtn', 'wave'));

-- Equirectangular projection to metres at Conakry's latitude. The error is under 2% in all of Guinea.
CREATE FUNCTION project_point(lat float8, lon float8) RETURNS point
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN point(lon * 111195 * cosd(9.6), lat * 111195);

CREATE TABLE couriers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text UNIQUE,
  locale text NOT NULL CHECK (locale IN ('fr', 'en')),
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'pending', 'approved', 'rejected', 'suspended', 'deleted')),
  full_name text,
  search_name text,
  vehicle_type text CHECK (vehicle_type IN ('motorbike', 'car', 'bicycle')),
  plate text,
  licence_number text,
  licence_expiry date,
  momo_operator momo_operator,
  momo_number text,
  approved_momo_operator momo_operator,
  approved_momo_number text,
  rejection_reason text,
  suspension_reason text,
  offline_reason text CHECK (
    offline_reason IN ('position_timeout', 'suspended', 'licence_expired', 'problem_after_pickup')
  ),
  last_seen_at timestamptz(3),
  submitted_at timestamptz(3),
  reviewed_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CONSTRAINT couriers_phone_until_deleted CHECK ((phone IS NULL) = (status = 'deleted')),
  CONSTRAINT couriers_submitted_is_complete CHECK (
    status NOT IN ('pending', 'approved', 'suspended') OR (
      num_nulls(full_name, vehicle_type, licence_number, licence_expiry, momo_operator, momo_number,
        submitted_at) = 0
      AND (plate IS NOT NULL OR vehicle_type = 'bicycle')
    )
  ),
  CONSTRAINT couriers_deleted_is_erased CHECK (
    status <> 'deleted' OR
    num_nonnulls(full_name, search_name, plate, licence_number, licence_expiry, momo_number,
      approved_momo_number, rejection_reason, suspension_reason) = 0
  )
);
CREATE INDEX couriers_licence_expiry ON couriers (licence_expiry) WHERE status = 'approved';

-- The primary key allows one session per courier.
CREATE TABLE courier_sessions (
  courier_id uuid PRIMARY KEY REFERENCES couriers,
  token_hash bytea NOT NULL UNIQUE,
  last_used_at timestamptz(3) NOT NULL
);

-- Every row counts towards the rate limits. A number's current code is its newest row with a
-- code_hash, which is set once the gateway accepts the SMS. Account deletion clears it, and phone.
CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text,
  code_hash bytea,
  ip_hash bytea NOT NULL,
  locale text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX sign_in_codes_phone ON sign_in_codes (phone, created_at);
CREATE INDEX sign_in_codes_ip ON sign_in_codes (ip_hash, created_at);
CREATE INDEX sign_in_codes_created_at ON sign_in_codes (created_at);

CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  courier_id uuid NOT NULL REFERENCES couriers,
  kind text NOT NULL CHECK (kind IN ('id_card', 'vehicle_doc', 'selfie')),
  state text NOT NULL CHECK (state IN ('uploaded', 'accepted', 'refused')),
  note text,
  uploaded_at timestamptz(3) NOT NULL,
  UNIQUE (courier_id, kind)
);

CREATE TABLE document_images (
  document_id uuid PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
  jpeg bytea NOT NULL
);
ALTER TABLE document_images ALTER jpeg SET STORAGE EXTERNAL; -- JPEG does not compress further

-- A row exists only while its courier is online or has an active delivery.
CREATE TABLE positions (
  courier_id uuid PRIMARY KEY REFERENCES couriers,
  lat float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon float8 NOT NULL CHECK (lon BETWEEN -180 AND 180),
  location point GENERATED ALWAYS AS (project_point(lat, lon)) STORED,
  seen_at timestamptz(3) NOT NULL,
  is_online boolean NOT NULL
) WITH (fillfactor = 70);
CREATE INDEX positions_location ON positions USING gist (location);
