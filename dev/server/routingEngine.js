import { calculateDistanceMeters } from "@kolikry/domain";
import polyline from "@mapbox/polyline";

const VALHALLA_PLATFORMS = ["linux/x64", "linux/arm64", "darwin/arm64"];

const straightLineEngine = {
  findRoute: async (origin, destination) => ({
    distanceMeters: calculateDistanceMeters(origin, destination),
    polyline: polyline.encode([origin, destination].map(({ lat, lon }) => [lat, lon])),
  }),
  calculateMatrix: async (origins, destinations) =>
    origins.map((origin) => destinations.map((point) => calculateDistanceMeters(origin, point))),
  calculateLowerBounds: async (center, points) =>
    points.map((point) => calculateDistanceMeters(center, point)),
};

/** Returns Valhalla, or a straight-line stub on a platform for which Valhalla has no binary. */
export async function createRoutingEngine(config) {
  const platform = `${process.platform}/${process.arch}`;
  if (!VALHALLA_PLATFORMS.includes(platform)) {
    console.warn(`Valhalla does not support ${platform}: routes are straight lines.`);
    return straightLineEngine;
  }
  const { createValhallaEngine } = await import("@kolikry/server/src/adapters/valhalla.js");
  return createValhallaEngine(config);
}
