// Regenerates mobile/assets/ and the back office's logo: `npm run assets -w @kolikry/dev`.
import { writeFile } from "node:fs/promises";
import { COLORS } from "@kolikry/mobile/constants/theme.js";
import sharp from "sharp";
import { drawLogo, drawMarker, drawOpaqueLogo } from "./drawings.js";
import { MARKER_SIZES } from "./markerSizes.js";
import { synthesizeOfferSound } from "./offerSound.js";

const OUTPUT_DIRECTORY = new URL("../../mobile/assets/", import.meta.url);
const BACKOFFICE_LOGO_FILE = new URL("../../backoffice/src/assets/logo.svg", import.meta.url);
const PIXEL_RATIOS = [1, 2, 3];

const ICONS = [
  { fileName: "icon.png", sidePixels: 1024, scale: 0.62, backgroundColor: COLORS.brand },
  // Launchers keep a central circle of 61% of an adaptive icon; the square corner must fit in it.
  { fileName: "adaptive-icon.png", sidePixels: 1024, scale: 0.4 },
  { fileName: "notification-icon.png", sidePixels: 96, scale: 0.84 },
  { fileName: "splash-icon.png", sidePixels: 512, scale: 1 },
];

async function writePng(fileName, svg, sidePixels) {
  const image = sharp(Buffer.from(svg)).resize(sidePixels).png({ compressionLevel: 9 });
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), await image.toBuffer());
}

for (const { fileName, sidePixels, ...logoOptions } of ICONS) {
  await writePng(fileName, drawLogo({ color: COLORS.surface, ...logoOptions }), sidePixels);
}

for (const [kind, size] of Object.entries(MARKER_SIZES)) {
  for (const pixelRatio of PIXEL_RATIOS) {
    const suffix = pixelRatio === 1 ? "" : `@${pixelRatio}x`;
    await writePng(`markers/${kind}${suffix}.png`, drawMarker(kind), size * pixelRatio);
  }
}

await writeFile(new URL("offer.wav", OUTPUT_DIRECTORY), synthesizeOfferSound());
await writeFile(BACKOFFICE_LOGO_FILE, drawOpaqueLogo());
