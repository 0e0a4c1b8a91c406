import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readFile, rename, rm } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { VALHALLA_VERSION } from "@valhallajs/valhallajs";

const BASE_CONFIG_FILE = path.join(import.meta.dirname, "valhallaConfig.json");

// The package's `valhalla` command exits with 0 when the builder crashes, so the builder is run directly.
const TILE_BUILDER = fileURLToPath(
  new URL(
    `${process.platform}/${process.arch}/valhalla_build_tiles`,
    import.meta.resolve("@valhallajs/valhallajs"),
  ),
);

function createConfig(baseConfigText, tileDirectory) {
  const config = JSON.parse(baseConfigText);
  config.mjolnir.tile_dir = tileDirectory;
  return config;
}

/** Builds beside `tileDirectory` and renames, so that concurrent processes never read partial tiles. */
async function buildTiles({ baseConfigText, roadNetworkFile, tileDirectory }) {
  await mkdir(path.dirname(tileDirectory), { recursive: true });
  const buildDirectory = await mkdtemp(`${tileDirectory}-`);
  const configText = JSON.stringify(createConfig(baseConfigText, buildDirectory));
  try {
    await promisify(execFile)(TILE_BUILDER, ["--inline-config", configText, roadNetworkFile]);
    await rename(buildDirectory, tileDirectory);
  } catch (error) {
    await rm(buildDirectory, { recursive: true });
    if (existsSync(tileDirectory)) return; // Another process finished first.
    throw new Error(`Cannot build tiles from ${roadNetworkFile}: ${error.stderr || error.code}`);
  }
}

/** Returns the Valhalla configuration for `roadNetworkFile`, building its tiles unless cached. */
export async function prepareTiles({ roadNetworkFile, tileCacheDirectory }) {
  const baseConfigText = await readFile(BASE_CONFIG_FILE, "utf8");
  const cacheKey = createHash("sha256")
    .update(VALHALLA_VERSION)
    .update(baseConfigText)
    .update(await readFile(roadNetworkFile))
    .digest("hex");
  const tileDirectory = path.resolve(tileCacheDirectory, cacheKey);
  if (!existsSync(tileDirectory)) {
    await buildTiles({ baseConfigText, roadNetworkFile, tileDirectory });
  }
  return createConfig(baseConfigText, tileDirectory);
}
