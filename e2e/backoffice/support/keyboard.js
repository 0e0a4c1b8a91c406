export function waitForFocus(locator) {
  return locator.and(locator.page().locator(":focus")).waitFor();
}

/** Types `text` into the focused control, then presses `key`. */
export async function typeAndPress(page, text, key) {
  await page.keyboard.insertText(text);
  await page.keyboard.press(key);
}
