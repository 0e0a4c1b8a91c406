import { createServices } from "../../services/createServices.js";
import { createFakeDevice, detachStorage } from "./fakeDevice.js";
import { createFakeServer } from "./fakeServer.js";
import { VALID_CODE } from "./fixtures.js";

const CONFIG = {
  apiUrl: "https://api.kolikry.test",
  supportEmail: "support@kolikry.test",
  appVersion: "1.0.0",
};

const { setImmediate } = jest.requireActual("node:timers");
const runningServices = new Set();

/** Resolves once every promise chain that needs no timer has run. It works with fake timers. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function stopAllServices() {
  await Promise.all([...runningServices].map((services) => services.stopServices()));
  runningServices.clear();
}

async function launchServices(device) {
  const services = createServices({ config: CONFIG, device });
  runningServices.add(services);
  await services.startServices();
  await flushPromises();
  return services;
}

export async function signIn({ services, server }) {
  await services.account.verifyCode({ phone: server.state.courier.phone, code: VALID_CODE });
  await flushPromises();
}

/**
 * Starts the real services on a fake device and a fake server. The remaining options are the
 * server's initial state. `relaunchServices()` kills the services and resolves to new ones.
 */
export async function startServices(options = {}) {
  const { isSignedIn = true, language = "en", components, prepare, ...serverState } = options;
  const server = createFakeServer(serverState);
  const device = { ...createFakeDevice(), ...server.transport, ...components };
  server.state.courier = { ...server.state.courier, locale: language };
  device.system.languageCode = language;
  await prepare?.({ server, device });

  let services = await launchServices(device);
  if (isSignedIn) await signIn({ services, server });

  async function relaunchServices() {
    detachStorage(device);
    await services.stopServices();
    services = await launchServices(device);
    return services;
  }

  return { server, device, services, relaunchServices };
}

/** Starts the services with `options`, and sets the courier online. */
export async function startShift(options) {
  const context = await startServices(options);
  await context.services.shift.goOnline();
  await flushPromises();
  return context;
}
