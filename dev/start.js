import { networkInterfaces } from "node:os";
import { waitForTerminationSignal } from "@kolikry/server/src/lifecycle.js";
import { runCommand } from "@kolikry/server/src/platform/command.js";
import getPort from "get-port";
import qrCode from "qrcode-terminal";
import { startBundlers } from "./bundlers.js";
import { startDevServer } from "./server/devServer.js";
import { startSimulatedMerchant } from "./server/simulatedMerchant.js";
import { printSummary } from "./server/summary.js";

/** Returns the address by which a phone reaches this machine. The variable is Expo's own override. */
function getLanHost() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanAddress?.address ?? "localhost";
}

await runCommand(async () => {
  const ports = {
    backoffice: await getPort({ port: 5173 }),
    phone: await getPort({ port: 8081 }),
    preview: await getPort({ port: 8082 }),
  };
  const backofficeOrigin = `http://localhost:${ports.backoffice}`;
  // Listens on every interface, so that a phone on the same network can connect.
  const devServer = await startDevServer({ HOST: "0.0.0.0", PUBLIC_URL: backofficeOrigin });
  const { port } = devServer.dependencies.config;
  const localApiUrl = `http://127.0.0.1:${port}`;
  const lanHost = getLanHost();
  const phoneUrl = `exp://${lanHost}:${ports.phone}`;

  const stopBundlers = startBundlers({
    ports,
    lanHost,
    localApiUrl,
    lanApiUrl: `http://${lanHost}:${port}`,
  });
  const stopMerchant = startSimulatedMerchant(devServer.dependencies, localApiUrl);
  qrCode.generate(phoneUrl, { small: true });
  printSummary(devServer.url, {
    "Back office": `${backofficeOrigin}/backoffice/`,
    "App in a browser": `http://localhost:${ports.preview}`,
    "App on a phone": `${phoneUrl} (the QR code above)`,
  });

  await waitForTerminationSignal();
  await Promise.all([stopMerchant(), stopBundlers()]);
  await devServer.stop();
});
