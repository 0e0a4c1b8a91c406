// Usage: npm run screenshots -- [--variant NAME]... [SCENARIO_NAME_PREFIX]...
import { readdir } from "node:fs/promises";
import { parseArgs } from "node:util";
import { launchChromium } from "../browser.js";
import { exportPreview } from "./previewExport.js";
import { runScenario, SCREENSHOT_DIRECTORY } from "./runScenario.js";
import { VARIANTS } from "./variants.js";

const SCENARIO_DIRECTORY = new URL("scenarios/", import.meta.url);
const WORKER_COUNT = 3;

/** Each file in scenarios/ default-exports an object of scenario functions, keyed by name. */
async function loadScenarios() {
  const fileNames = await readdir(SCENARIO_DIRECTORY);
  const modules = await Promise.all(
    fileNames.map((name) => import(new URL(name, SCENARIO_DIRECTORY))),
  );
  return modules.flatMap((module) =>
    Object.entries(module.default).map(([name, run]) => ({ name, run })),
  );
}

/** Returns the `{scenario, variant}` pairs that the command line selects. */
function selectJobs(scenarios) {
  const { values, positionals } = parseArgs({
    options: { variant: { type: "string", multiple: true } },
    allowPositionals: true,
  });
  const prefixes = positionals.length > 0 ? positionals : [""];
  const variants = VARIANTS.filter(({ name }) => values.variant?.includes(name) ?? true);
  return scenarios
    .filter(({ name }) => prefixes.some((prefix) => name.startsWith(prefix)))
    .flatMap((scenario) => variants.map((variant) => ({ scenario, variant })));
}

async function runQueuedJobs(queue, { browser, previewFiles }) {
  while (queue.length > 0) {
    const { scenario, variant } = queue.shift();
    try {
      await runScenario({ scenario, variant, browser, previewFiles });
      console.log(`ok     ${variant.name}/${scenario.name}`);
    } catch (error) {
      console.error(`FAILED ${variant.name}/${scenario.name}: ${error.stack}`);
      process.exitCode = 1;
    }
  }
}

const scenarios = await loadScenarios();
const queue = selectJobs(scenarios);
if (queue.length === 0) {
  const listNames = (items) => items.map(({ name }) => name).join(", ");
  console.error(
    `Nothing matches.\nVariants: ${listNames(VARIANTS)}\nScenarios: ${listNames(scenarios)}`,
  );
  process.exit(1);
}

const [browser, previewFiles] = await Promise.all([launchChromium(), exportPreview()]);
await Promise.all(
  Array.from({ length: WORKER_COUNT }, () => runQueuedJobs(queue, { browser, previewFiles })),
);
await browser.close();
console.log(`Screenshots are in ${SCREENSHOT_DIRECTORY}`);
