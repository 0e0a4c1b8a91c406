-- Up Migration

-- Rounds to metres: the GiST index fails with an underflow on coordinates such as 1e-200, and one
-- failed position fails its whole batch.
CREATE OR REPLACE FUNCTION project_point(lat float8, lon float8) RETURNS point
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN point(round(lon * 111195 * cosd(9.6)), round(lat * 111195));

REINDEX INDEX deliveries_open_pickup;
