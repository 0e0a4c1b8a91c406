import { calculateDistanceMeters, MAX_PICKUP_DISTANCE_METERS } from "@kolikry/domain";

const ROUTING_BATCH_SIZE = 5;
// Beyond this distance, detours exceed the spread of the straight lines, which then prune nothing.
const ROAD_BOUND_THRESHOLD_METERS = 1000;

// Snapping both ends to a road can shorten a route below the straight line.
function clampToStraightLine(roadMeters, straightMeters) {
  return Math.round(Math.max(roadMeters, straightMeters));
}

/** Returns `{distanceMeters, polyline}` from `origin` to `destination`, or null. */
export async function findRoadRoute(routingEngine, origin, destination) {
  const route = await routingEngine.findRoute(origin, destination);
  if (!route) return null;
  const straightMeters = calculateDistanceMeters(origin, destination);
  return { ...route, distanceMeters: clampToStraightLine(route.distanceMeters, straightMeters) };
}

/** Returns the candidates sorted by `minMeters`, a lower bound of their road distance to `point`. */
async function rankCandidates(routingEngine, point, candidates) {
  const candidatesInRange = candidates
    .map((candidate) => ({
      ...candidate,
      straightMeters: calculateDistanceMeters(point, candidate),
    }))
    .filter(({ straightMeters }) => straightMeters <= MAX_PICKUP_DISTANCE_METERS);
  const needsRoadBounds =
    candidatesInRange.length > ROUTING_BATCH_SIZE &&
    candidatesInRange.every(({ straightMeters }) => straightMeters > ROAD_BOUND_THRESHOLD_METERS);
  const roadBounds = needsRoadBounds
    ? await routingEngine.calculateLowerBounds(point, candidatesInRange)
    : [];
  return candidatesInRange
    .map((candidate, index) => ({
      ...candidate,
      minMeters: clampToStraightLine(roadBounds[index] ?? 0, candidate.straightMeters),
    }))
    .sort((left, right) => left.minMeters - right.minMeters);
}

/**
 * Returns the ranked candidate nearest by road within MAX_PICKUP_DISTANCE_METERS, or null.
 * `measureBatch(candidates)` returns their road distances. A candidate whose lower bound exceeds the
 * best distance so far is never routed.
 */
async function findNearest(rankedCandidates, measureBatch) {
  let nearest = null;
  let bestMeters = MAX_PICKUP_DISTANCE_METERS + 1;
  const queue = [...rankedCandidates];
  while (queue[0]?.minMeters < bestMeters) {
    const batch = queue
      .splice(0, ROUTING_BATCH_SIZE)
      .filter(({ minMeters }) => minMeters < bestMeters);
    const roadDistances = await measureBatch(batch);
    for (const [index, candidate] of batch.entries()) {
      const meters = clampToStraightLine(
        roadDistances[index] ?? Infinity,
        candidate.straightMeters,
      );
      if (meters < bestMeters) {
        nearest = candidate;
        bestMeters = meters;
      }
    }
  }
  return nearest;
}

/**
 * Returns `findNearestCourier(couriers)` for `pickup`. It caches road distances, so that a search
 * after a lost race routes only new candidates.
 */
export function createCourierSearch(routingEngine, pickup) {
  const metersByPoint = new Map();
  const getKey = ({ lat, lon }) => `${lat},${lon}`;

  async function measureBatch(batch) {
    const origins = batch.filter((courier) => !metersByPoint.has(getKey(courier)));
    const matrix = origins.length > 0 ? await routingEngine.calculateMatrix(origins, [pickup]) : [];
    matrix.forEach(([meters], index) => metersByPoint.set(getKey(origins[index]), meters));
    return batch.map((courier) => metersByPoint.get(getKey(courier)));
  }

  return async (couriers) =>
    findNearest(await rankCandidates(routingEngine, pickup, couriers), measureBatch);
}

export async function findNearestPickup(routingEngine, position, pickups) {
  const measureBatch = async (batch) =>
    (await routingEngine.calculateMatrix([position], batch)).flat();
  return findNearest(await rankCandidates(routingEngine, position, pickups), measureBatch);
}
