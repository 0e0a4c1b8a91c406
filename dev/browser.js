import "@kolikry/server/test/support/localConfig.js"; // Loads CHROMIUM_PATH from .env.
import { chromium } from "playwright-core";
import which from "which";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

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
  return chromium.launch({ executablePath: findChromium(), args: ["--disable-quic"] });
}
