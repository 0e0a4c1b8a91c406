import { availableParallelism } from "node:os";
import { MAX_PICKUP_DISTANCE_METERS, MAX_ROAD_SNAP_METERS } from "@kolikry/domain";
import { Actor } from "@valhallajs/valhallajs";
import pLimit from "p-limit";
import { prepareTiles } from "./valhallaTiles.js";

// One profile for every vehicle, so that every courier sees the same earning.
const COSTING = "motorcycle";
// Calls run on Node's pool of four threads, which file and DNS calls share. A third call helps only
// if it leaves a core for the event loop.
const MAX_CONCURRENT_CALLS = availableParallelism() >= 4 ? 3 : 2;
// Too far, unconnected regions, no road near a point, and no path.
const UNROUTABLE_ERROR_CODES = [154, 170, 171, 442];
// No route, in either direction, is shorter than the path that these options give.
const LOWER_BOUND_OPTIONS = { shortest: true, ignore_oneways: true, ignore_restrictions: true };
// Valhalla skips a whole road segment whose far end is past this limit, hence the margin.
const MAX_EXPANSION_METERS = 2 * MAX_PICKUP_DISTANCE_METERS;

function toLocation({ lat, lon }) {
  return { lat, lon };
}

function toRoadsideLocation(point) {
  return { ...toLocation(point), search_cutoff: MAX_ROAD_SNAP_METERS };
}

function createActor(valhallaConfig, matrixAlgorithm) {
  const thor = { ...valhallaConfig.thor, source_to_target_algorithm: matrixAlgorithm };
  return new Actor({ ...valhallaConfig, thor });
}

/** Returns a routing engine on the streets of `config.roadNetworkFile`. Points are `{lat, lon}`. */
export async function createValhallaEngine(config) {
  const valhallaConfig = await prepareTiles(config);
  // "costmatrix" agrees with routes, but searches from every point. "timedistancematrix" searches
  // once, but its many-to-one results have wrong turn costs, so it gives only lower bounds.
  const routeActor = createActor(valhallaConfig, "costmatrix");
  const lowerBoundActor = createActor(valhallaConfig, "timedistancematrix");
  const limitConcurrency = pLimit(MAX_CONCURRENT_CALLS);

  /** Returns the response of `action`, or null when its points are unroutable. */
  async function callActor(actor, action, request) {
    try {
      return await limitConcurrency(() => actor[action]({ ...request, costing: COSTING }));
    } catch (error) {
      if (UNROUTABLE_ERROR_CODES.includes(error.code)) return null;
      throw error;
    }
  }

  /** Returns `{distanceMeters, polyline}`, or null when there is no route. */
  async function findRoute(origin, destination) {
    const response = await callActor(routeActor, "route", {
      locations: [origin, destination].map(toRoadsideLocation),
      format: "osrm",
      shape_format: "polyline5",
      directions_type: "none",
    });
    if (!response) return null;
    const [{ distance, geometry }] = response.routes;
    return { distanceMeters: distance, polyline: geometry };
  }

  /** Returns the road distance in metres as `[originIndex][destinationIndex]`; null for no route. */
  async function calculateMatrix(origins, destinations) {
    const response = await callActor(routeActor, "matrix", {
      sources: origins.map(toRoadsideLocation),
      targets: destinations.map(toRoadsideLocation),
      verbose: false,
    });
    // One off-road point fails the whole request, so the pairs are then routed one by one.
    if (!response) return calculateMatrixByPair(origins, destinations);
    return response.sources_to_targets.distances.map((row) =>
      row.map((kilometers) => (kilometers === null ? null : kilometers * 1000)),
    );
  }

  function calculateMatrixByPair(origins, destinations) {
    async function calculateRow(origin) {
      const routes = await Promise.all(destinations.map((point) => findRoute(origin, point)));
      return routes.map((route) => route?.distanceMeters ?? null);
    }
    return Promise.all(origins.map(calculateRow));
  }

  /**
   * Returns, for each of `points`, a lower bound in metres of its routes to and from `center`, or
   * Infinity if it is far out of pickup range.
   */
  async function calculateLowerBounds(center, points) {
    // Without `search_cutoff`, an off-road point does not fail the request.
    const response = await callActor(lowerBoundActor, "matrix", {
      sources: [toLocation(center)],
      targets: points.map(toLocation),
      costing_options: { [COSTING]: LOWER_BOUND_OPTIONS },
      expansion_max_distance: MAX_EXPANSION_METERS,
      verbose: false,
    });
    if (!response) return points.map(() => 0);
    // A point that the search did not reach has a null duration, and a distance of 0.
    const { distances, durations } = response.sources_to_targets;
    return distances[0].map((kilometers, index) =>
      durations[0][index] === null ? Infinity : kilometers * 1000,
    );
  }

  return { findRoute, calculateMatrix, calculateLowerBounds };
}
