import { COLORS } from "@kolikry/mobile/constants/theme.js";

// Every drawing is an SVG document with a view box of 100 by 100.
const CENTER = 50;
const LOGO_OUTLINE = "M50 0A50 50 0 0 1 50 100H12A12 12 0 0 1 0 88V50A50 50 0 0 1 50 0Z";
const LOGO_LETTER = "M30 24H43V50.5L56 37.5H71.5L56 53.5L72.5 74.5H57L46.7 61.6L43 65.4V74.5H30Z";
const SHOP_ICON =
  "M37 35H63L68 45a4.5 4.5 0 0 1-9 0 4.5 4.5 0 0 1-9 0 4.5 4.5 0 0 1-9 0 4.5 4.5 0 0 1-9 0ZM36 52H64V65H55V56H45V65H36Z";
const FLAG_ICON = "M37 35a2 2 0 0 1 4 0V66a2 2 0 0 1-4 0ZM43 36c8-5 14 5 23 0V53c-9 5-15-5-23 0Z";

const MARKER_DESIGNS = {
  courier: { color: "#2563EB", borderWidth: 9 },
  pickup: { color: COLORS.text, borderWidth: 6, iconPath: SHOP_ICON },
  dropOff: { color: COLORS.brand, borderWidth: 6, iconPath: FLAG_ICON },
};

function createDocument(content) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>\n`;
}

/** Draws the logo at `scale` (0 to 1) of the canvas. The letter is a cut-out. */
export function drawLogo({ color, scale = 1, backgroundColor }) {
  const offset = Math.round(CENTER * (1 - scale));
  const background = backgroundColor
    ? `<rect width="100" height="100" fill="${backgroundColor}"/>`
    : "";
  const transform = `translate(${offset} ${offset}) scale(${scale})`;
  return createDocument(
    `${background}<path transform="${transform}" fill="${color}" fill-rule="evenodd" d="${LOGO_OUTLINE}${LOGO_LETTER}"/>`,
  );
}

/** Draws the logo with an opaque white letter, for light and dark backgrounds alike. */
export function drawOpaqueLogo() {
  return createDocument(
    `<circle cx="50" cy="50" r="40" fill="#FFF"/><path fill="${COLORS.brand}" fill-rule="evenodd" d="${LOGO_OUTLINE}${LOGO_LETTER}"/>`,
  );
}

/** Draws the map marker of `kind`: a disc with a white border, and room for its shadow. */
export function drawMarker(kind) {
  const { color, borderWidth, iconPath = "" } = MARKER_DESIGNS[kind];
  return createDocument(`
    <filter id="blur" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="4"/></filter>
    <circle cx="50" cy="54" r="36" fill="${COLORS.text}" opacity="0.35" filter="url(#blur)"/>
    <circle cx="50" cy="50" r="38" fill="${COLORS.surface}"/>
    <circle cx="50" cy="50" r="${38 - borderWidth}" fill="${color}"/>
    <path fill="${COLORS.surface}" d="${iconPath}"/>`);
}
