// Runs every suite in one process, because starting the server and Chromium costs as much as a
// suite. A suite also runs alone: `node --test backoffice/suites/team.test.js`.
import { readdir } from "node:fs/promises";

const SUITE_DIRECTORY = new URL("suites/", import.meta.url);

const fileNames = (await readdir(SUITE_DIRECTORY)).filter((name) => name.endsWith(".test.js"));
await Promise.all(fileNames.map((fileName) => import(new URL(fileName, SUITE_DIRECTORY))));
