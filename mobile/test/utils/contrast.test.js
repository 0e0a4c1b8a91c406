import { COLORS, TONES } from "../../constants/theme.js";

// WCAG 2.2, success criterion 1.4.3.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_LARGE_TEXT_CONTRAST = 3;

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
  ["text", "background"],
  ["textMuted", "background"],
  ["textMuted", "disabled"],
  ["placeholder", "surface"],
  ["brandText", "background"],
  ["successText", "background"],
  ["warningText", "background"],
  ["dangerText", "background"],
  ["textOnDark", "surfaceOnDark"],
  ["textOnDark", "surfaceOnBrand"],
  ["textOnDark", "dangerText"],
  ["textMutedOnDark", "header"],
  ["textMutedOnDark", "tabBar"],
])("%s on %s meets AA", (foreground, background) => {
  expect(calculateContrast(COLORS[foreground], COLORS[background])).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});

test.each(Object.keys(TONES))("the %s tone meets AA", (tone) => {
  const { color, backgroundColor } = TONES[tone];
  expect(calculateContrast(color, backgroundColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(["brand", "brandShade"])("large white text on %s meets AA", (background) => {
  expect(calculateContrast(COLORS.textOnDark, COLORS[background])).toBeGreaterThanOrEqual(
    MIN_LARGE_TEXT_CONTRAST,
  );
});
