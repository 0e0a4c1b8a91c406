import { calculateDistanceMeters, MAX_PICKUP_DISTANCE_METERS } from "@kolikry/domain";

const ROUTING_BATCH_SIZE = 5;

// Snapping both ends to a road can shorten a route below the straight line.
function applyLowerBound(roadMeters, straightMeters) {
  return Math.round(Math.max(roadMeters, straightMeters));
}

/** Returns `{distanceMeters, polyline}` from `origin` to `destination`, or null. */
export async function findRoadRoute(routingEngine, origin, destination) {
  const route = await routingEngine.findRoute(origin, destination);
  if (!route) return null;
  const straightMeters = calculateDistanceMeters(origin, destination);
  return { ...route, distanceMeters: applyLowerBound(route.distanceMeters, straightMeters) };
}

/**
 * Returns the candidate nearest to `point` by road within MAX_PICKUP_DISTANCE_METERS, or null.
 * `measureBatch(candidates)` returns their road distances. Candidates are routed in straight-line
 * order, and those whose straight line exceeds the best road distance are never routed.
 */
async function findNearest(point, candidates, measureBatch) {
  let queue = candidates
    .map((candidate) => ({
      ...candidate,
      straightMeters: calculateDistanceMeters(point, candidate),
    }))
    .sort((left, right) => left.straightMeters - right.straightMeters);
  let nearest = null;
  let bestMeters = MAX_PICKUP_DISTANCE_METERS + 1;
  while (queue[0]?.straightMeters < bestMeters) {
    queue = queue.filter((candidate) => candidate.straightMeters < bestMeters);
    const batch = queue.splice(0, ROUTING_BATCH_SIZE);
    const roadDistances = await measureBatch(batch);
    for (const [index, candidate] of batch.entries()) {
      const meters = applyLowerBound(roadDistances[index] ?? Infinity, candidate.straightMeters);
      if (meters < bestMeters) {
        nearest = candidate;
        bestMeters = meters;
      }
    }
  }
  return nearest;
}

/**
 * Returns `findNearestCourier(couriers)` for `pickup`. It remembers the points that it has routed, so
 * that searching again after a lost race costs little.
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

  return (couriers) => findNearest(pickup, couriers, measureBatch);
}

export function findNearestPickup(routingEngine, position, pickups) {
  return findNearest(position, pickups, async (batch) =>
    (await routingEngine.calculateMatrix([position], batch)).flat(),
  );
}
