export const BASE_EARNING_GNF = 10_000;
const EARNING_PER_KILOMETER_GNF = 1500;
const EARNING_ROUNDING_GNF = 500;

/** Returns the earning in GNF for a trip of `tripMeters`, rounded up to EARNING_ROUNDING_GNF. */
export function calculateEarning(tripMeters) {
  const exactGnf = BASE_EARNING_GNF + (tripMeters * EARNING_PER_KILOMETER_GNF) / 1000;
  return Math.ceil(exactGnf / EARNING_ROUNDING_GNF) * EARNING_ROUNDING_GNF;
}
