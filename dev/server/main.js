import { waitForTerminationSignal } from "@kolikry/server/src/lifecycle.js";
import { runCommand } from "@kolikry/server/src/platform/command.js";
import { startDevServer } from "./devServer.js";
import { printSummary } from "./summary.js";

await runCommand(async () => {
  const devServer = await startDevServer();
  printSummary(devServer.url);
  await waitForTerminationSignal();
  await devServer.stop();
});
