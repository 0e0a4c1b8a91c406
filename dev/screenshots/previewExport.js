import { execFile } from "node:child_process";
import { readdir, readFile, rm } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, "../preview");

/** Exports the browser preview. Returns a Map from each URL path to its content. */
export async function exportPreview() {
  // Expo requires a directory inside the project. The process ID keeps concurrent runs apart.
  const outputDirectory = path.join(PREVIEW_DIRECTORY, ".cache", `export-${process.pid}`);
  await promisify(execFile)(
    "npx",
    ["expo", "export", "--platform", "web", "--no-minify", "--output-dir", outputDirectory],
    // Without EXPO_PUBLIC_API_URL, the preview calls the origin that it was loaded from.
    {
      cwd: PREVIEW_DIRECTORY,
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_PUBLIC_API_URL: undefined,
      },
    },
  );

  const files = new Map();
  const entries = await readdir(outputDirectory, { recursive: true, withFileTypes: true });
  for (const { parentPath, name } of entries.filter((entry) => entry.isFile())) {
    const filePath = path.join(parentPath, name);
    files.set(`/${path.relative(outputDirectory, filePath)}`, await readFile(filePath));
  }
  await rm(outputDirectory, { recursive: true });
  return files;
}
