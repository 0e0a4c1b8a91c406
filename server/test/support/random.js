import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import { offsetPoint } from "./places.js";

/**
 * Returns random helpers whose results depend only on the integer `seed` and the order of calls.
 * `pickInteger` includes both `min` and `max`. `pickFraction` includes 0 and excludes 1.
 */
export function createRandom(seed) {
  const generator = xoroshiro128plus(seed);
  const pickInteger = (min, max) => uniformInt(generator, min, max);
  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)],
    pickFraction: () => uniformFloat64(generator),
  };
}

/** Returns a point at most `maxOffsetMeters` from `point` along each axis. */
export function pickPointNear(random, point, maxOffsetMeters) {
  const pickOffset = () => random.pickInteger(-maxOffsetMeters, maxOffsetMeters);
  return offsetPoint(point, { northMeters: pickOffset(), eastMeters: pickOffset() });
}
