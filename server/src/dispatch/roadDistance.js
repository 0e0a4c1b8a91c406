import { calculateDistanceMeters, MAX_PICKUP_DISTANCE_METERS } from "@kolikry/domain";
import memoize from "memoize";

// Snapping both ends to a road can shorten a route below the straight line.
function clampToStraightLine(roadMeters, origin, destination) {
  return Math.round(Math.max(roadMeters, calculateDistanceMeters(origin, destination)));
}

/** Returns `{distanceMeters, polyline}` from `origin` to `destination`, or null. */
export async function findRoadRoute(routingEngine, origin, destination) {
  const route = await routingEngine.findRoute(origin, destination);
  if (!route) return null;
  return {
    ...route,
    distanceMeters: clampToStraightLine(route.distanceMeters, origin, destination),
  };
}

/** Returns `{candidate, minMeters}` for the candidates that may be in range, lowest bound first. */
async function rankByLowerBound(routingEngine, center, candidates) {
  const nearCandidates = candidates.filter(
    (candidate) => calculateDistanceMeters(center, candidate) <= MAX_PICKUP_DISTANCE_METERS,
  );
  if (nearCandidates.length === 0) return [];
  const lowerBounds = await routingEngine.calculateLowerBounds(center, nearCandidates);
  return nearCandidates
    .map((candidate, index) => ({
      candidate,
      minMeters: clampToStraightLine(lowerBounds[index], center, candidate),
    }))
    .sort((left, right) => left.minMeters - right.minMeters);
}

/**
 * Returns the candidate nearest to `center` by road within MAX_PICKUP_DISTANCE_METERS, with its
 * `route`, or null. A candidate whose lower bound exceeds the best route so far is never routed.
 */
async function findNearest(routingEngine, { center, candidates, findCandidateRoute }) {
  let nearest = null;
  let bestMeters = MAX_PICKUP_DISTANCE_METERS + 1;
  const ranking = await rankByLowerBound(routingEngine, center, candidates);
  for (const { candidate, minMeters } of ranking) {
    if (minMeters >= bestMeters) break;
    const route = await findCandidateRoute(candidate);
    if (route && route.distanceMeters < bestMeters) {
      nearest = { ...candidate, route };
      bestMeters = route.distanceMeters;
    }
  }
  return nearest;
}

/**
 * Returns `findNearestCourier(couriers)` for `pickup`. It caches its routes, so that searching again
 * after a lost race costs little.
 */
export function createCourierSearch(routingEngine, pickup) {
  const findCandidateRoute = memoize((courier) => findRoadRoute(routingEngine, courier, pickup), {
    cacheKey: ([{ lat, lon }]) => `${lat},${lon}`,
  });
  return (couriers) =>
    findNearest(routingEngine, { center: pickup, candidates: couriers, findCandidateRoute });
}

export function findNearestPickup(routingEngine, position, pickups) {
  const findCandidateRoute = (pickup) => findRoadRoute(routingEngine, position, pickup);
  return findNearest(routingEngine, { center: position, candidates: pickups, findCandidateRoute });
}
