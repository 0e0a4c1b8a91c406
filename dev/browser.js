import "@kolikry/server/test/support/localConfig.js"; // Loads CHROMIUM_PATH from .env.
import { chromium } from "playwright-core";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const DISABLED_FEATURES = [
  // Chromium renders these parts of its toolbar for every context, even when headless.
  "InitialWebUI",
  "PreloadTopChromeWebUI",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  "WebUIReloadButton",
  // This list replaces Playwright's, which turns off these background requests and delays.
  "AimEnabled",
  "HttpsUpgrades",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "Translate",
];

function findChromium() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (executablePath) return executablePath;
  throw new Error(
    `Chromium was not found (tried ${candidates.join(", ")}). Install it, or set CHROMIUM_PATH in .env.`,
  );
}

export function launchChromium() {
  const args = ["--disable-quic", `--disable-features=${DISABLED_FEATURES}`];
  return chromium.launch({ executablePath: findChromium(), args });
}
