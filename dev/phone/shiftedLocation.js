import { calculateDistanceMeters, CONAKRY_CENTER } from "@kolikry/domain";

const CITY_RADIUS_METERS = 40_000;

function calculateOffset(firstPosition) {
  if (calculateDistanceMeters(firstPosition, CONAKRY_CENTER) <= CITY_RADIUS_METERS) {
    return { lat: 0, lon: 0 };
  }
  return {
    lat: CONAKRY_CENTER.lat - firstPosition.lat,
    lon: CONAKRY_CENTER.lon - firstPosition.lon,
  };
}

/**
 * Wraps the `location` adapter so that a phone outside Conakry starts at CONAKRY_CENTER and moves
 * from there as it really moves. A phone in Conakry keeps its position.
 */
export function createShiftedLocation(location) {
  let offset = null;

  function shiftPosition(position) {
    if (!position) return null;
    offset ??= calculateOffset(position);
    return { lat: position.lat + offset.lat, lon: position.lon + offset.lon };
  }

  return {
    ...location,
    shiftPosition,
    getCurrentPosition: () => location.getCurrentPosition().then(shiftPosition),
    getLastKnownPosition: (maxAgeMs) => location.getLastKnownPosition(maxAgeMs).then(shiftPosition),
    watchPosition: (listener) =>
      location.watchPosition((position) => listener(shiftPosition(position))),
  };
}
