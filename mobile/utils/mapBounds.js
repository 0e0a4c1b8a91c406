// About 900 m. Without a minimum, a single point would zoom the map in to street level.
const MIN_SPAN_DEGREES = 0.008;

function getRange(degrees) {
  const minimum = Math.min(...degrees);
  const maximum = Math.max(...degrees);
  const margin = Math.max(0, MIN_SPAN_DEGREES - (maximum - minimum)) / 2;
  return [minimum - margin, maximum + margin];
}

/** Returns the `{north, south, east, west}` that contains `points`, a non-empty array. */
export function getBounds(points) {
  const [south, north] = getRange(points.map((point) => point.lat));
  const [west, east] = getRange(points.map((point) => point.lon));
  return { north, south, east, west };
}
