export const MISSING_VALUE = "—";

/** Joins the present `details` on one line, as in "Moto · RC 4821 AB". */
export function joinDetails(...details) {
  return details.filter(Boolean).join(" · ") || MISSING_VALUE;
}

export function formatVehicle({ vehicleType, plate }, t) {
  return joinDetails(vehicleType && t(`couriers.vehicles.${vehicleType}`), plate);
}

export function formatDistance(distanceMeters, t) {
  return t("deliveries.distance", { kilometers: distanceMeters / 1000 });
}
