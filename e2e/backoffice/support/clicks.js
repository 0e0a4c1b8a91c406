/** Clicks the button named `name` inside `scope`, a page or a locator. */
export function clickButton(scope, name) {
  return scope.getByRole("button", { name, exact: true }).click();
}

export async function chooseMenuItem(page, menuButtonName, itemName) {
  await page.getByRole("button", { name: menuButtonName }).click();
  await page.getByRole("menuitem", { name: itemName }).click();
}

/** Runs `performTask` and returns the number of clicks that `page` received meanwhile. */
export async function countClicks(page, performTask) {
  const counter = await page.evaluateHandle(() => {
    const state = { clickCount: 0 };
    document.addEventListener("mousedown", () => state.clickCount++, { capture: true });
    return state;
  });
  await performTask();
  return counter.evaluate(({ clickCount }) => clickCount);
}
