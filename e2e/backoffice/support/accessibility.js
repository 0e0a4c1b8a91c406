import assert from "node:assert/strict";
import { AxeBuilder } from "@axe-core/playwright";

const FAILING_IMPACTS = ["serious", "critical"];

/** Runs in the page. Contrast is measured wrongly while a colour or an opacity is in transition. */
function haveTransitionsEnded() {
  return !document.getAnimations().some((animation) => animation instanceof CSSTransition);
}

/** Fails when axe finds a serious or critical violation in the current state of `page`. */
export async function assertAccessible(page) {
  await page.waitForFunction(haveTransitionsEnded);
  // The default mode opens a second page to merge the results of frames, and the app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  assert.deepEqual(descriptions, []);
}
