import { SECOND_MS } from "@kolikry/domain";

/** Advances the clock of `page` by the interval at which it refreshes its data. */
export function triggerRefresh(page) {
  return page.clock.fastForward(10 * SECOND_MS);
}
