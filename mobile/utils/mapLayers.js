import { calculateDistanceMeters } from "@kolikry/domain";
import polyline from "@mapbox/polyline";

function decodeRoute(kind, encodedPolyline) {
  return { kind, points: polyline.decode(encodedPolyline).map(([lat, lon]) => ({ lat, lon })) };
}

/** Returns the part of the trip from the pickup to the point nearest to `position`. */
function getReturnRoute(tripPolyline, position) {
  const { kind, points } = decodeRoute("toPickup", tripPolyline);
  const distances = points.map((point) => calculateDistanceMeters(point, position));
  const nearestIndex = distances.indexOf(Math.min(...distances));
  return { kind, points: points.slice(0, nearestIndex + 1) };
}

/**
 * Returns the `{markers, routes}` that show one `leg` of `delivery`: "pickup", "trip", "return"
 * (back to the merchant) or "offer" (the pickup leg and the trip together). `position` can be null.
 */
export function getDeliveryLayers(delivery, leg, position) {
  const pickup = { kind: "pickup", point: { lat: delivery.pickupLat, lon: delivery.pickupLon } };
  const dropOff = { kind: "dropOff", point: { lat: delivery.dropLat, lon: delivery.dropLon } };
  switch (leg) {
    case "offer": {
      const approach = decodeRoute("approach", delivery.pickupPolyline);
      const courier = { kind: "courier", point: approach.points[0] ?? pickup.point };
      return {
        markers: [courier, pickup, dropOff],
        routes: [approach, decodeRoute("trip", delivery.tripPolyline)],
      };
    }
    case "pickup":
      return { markers: [pickup], routes: [decodeRoute("toPickup", delivery.pickupPolyline)] };
    case "return":
      return {
        markers: [pickup],
        routes: [getReturnRoute(delivery.tripPolyline, position ?? dropOff.point)],
      };
    default:
      return { markers: [pickup, dropOff], routes: [decodeRoute("trip", delivery.tripPolyline)] };
  }
}
