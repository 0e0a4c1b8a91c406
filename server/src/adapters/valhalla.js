import { MAX_ROAD_SNAP_METERS } from "@kolikry/domain";
import { Actor } from "@valhallajs/valhallajs";
import pLimit from "p-limit";
import { prepareTiles } from "./valhallaTiles.js";

// One profile for every vehicle, so that every courier sees the same earning.
const COSTING = "motorcycle";
// Calls run on Node's pool of four threads, which file and DNS calls share.
const MAX_CONCURRENT_CALLS = 2;
// Too far, unconnected regions, no road near a point, and no path.
const UNROUTABLE_ERROR_CODES = [154, 170, 171, 442];

function toLocation({ lat, lon }) {
  return { lat, lon, search_cutoff: MAX_ROAD_SNAP_METERS };
}

/** Returns a routing engine on the streets of `config.roadNetworkFile`. Points are `{lat, lon}`. */
export async function createValhallaEngine(config) {
  const actor = new Actor(await prepareTiles(config));
  const limitConcurrency = pLimit(MAX_CONCURRENT_CALLS);

  /** Returns the response of `action`, or null when its points are unroutable. */
  async function callActor(action, request) {
    try {
      return await limitConcurrency(() => actor[action]({ ...request, costing: COSTING }));
    } catch (error) {
      if (UNROUTABLE_ERROR_CODES.includes(error.code)) return null;
      throw error;
    }
  }

  /** Returns `{distanceMeters, polyline}`, or null when there is no route. */
  async function findRoute(origin, destination) {
    const response = await callActor("route", {
      locations: [origin, destination].map(toLocation),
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
    const response = await callActor("matrix", {
      sources: origins.map(toLocation),
      targets: destinations.map(toLocation),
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

  return { findRoute, calculateMatrix };
}
