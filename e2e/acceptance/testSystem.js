import { readFileSync } from "node:fs";
import { UNASSIGNED_TIMEOUT_MS } from "@kolikry/domain";
import App from "@kolikry/mobile/App.js";
import { createServices } from "@kolikry/mobile/services/createServices.js";
import FakeDatePicker from "@kolikry/mobile/test/support/FakeDatePicker.js";
import { createFakeDevice } from "@kolikry/mobile/test/support/fakeDevice.js";
import FakeMapView from "@kolikry/mobile/test/support/FakeMapView.js";
import { startServerProcess } from "@kolikry/server/test/support/serverProcess.js";
import { render, screen } from "@testing-library/react-native";
// The preset resolves "axios" to its React Native build, which cannot reach a socket in Node.
import axios from "axios/dist/node/axios.cjs";
import WebSocket from "ws";
import { enterText, pressButton, waitForField } from "./userActions.js";

// With a cold cache, the first launch compiles most of the app and of React Native.
const LAUNCH_TIMEOUT_MS = 120_000;

const sendHttpRequest = axios.getAdapter("http");

function createDevice({ locationProblem = null, beforeRequest } = {}) {
  const device = createFakeDevice();
  device.location.problem = locationProblem;
  device.photos.jpegBytes = readFileSync(`${__dirname}/document.jpg`);

  async function httpAdapter(request) {
    await beforeRequest?.(request);
    return sendHttpRequest(request);
  }

  return { ...device, MapView: FakeMapView, DatePicker: FakeDatePicker, WebSocket, httpAdapter };
}

/** Registers the hooks that run one server process for a test file, and returns its controls. */
export function setUpTestSystem() {
  let server;
  let services;

  beforeAll(async () => {
    server = await startServerProcess();
  });
  afterEach(async () => {
    await services?.stopServices();
    // Sets the test's couriers offline and cancels its open deliveries.
    await server.advanceClock(UNASSIGNED_TIMEOUT_MS);
  });
  afterAll(() => server.close());

  /** Renders a freshly installed app. `beforeRequest` can delay a request on its way out. */
  async function launchApp(deviceOptions) {
    const config = {
      apiUrl: server.url,
      supportEmail: "support@kolikry.test",
      appVersion: "1.0.0",
    };
    services = createServices({ config, device: createDevice(deviceOptions) });
    await services.startServices();
    render(<App services={services} />);
    await screen.findByRole("button", { name: "Start" }, { timeout: LAUNCH_TIMEOUT_MS });
  }

  async function signIn({ phone }, deviceOptions) {
    await launchApp(deviceOptions);
    await pressButton("Start");
    await enterText("Phone number", phone);
    await pressButton("Send code");
    await waitForField("6-digit code");
    await enterText("6-digit code", await server.callFixture("getSignInCode", phone));
  }

  function createApiClient(headers) {
    return axios.create({ baseURL: server.url, adapter: "http", headers });
  }

  /** Accepts the current offer of a courier who is not the app's user. */
  async function acceptOfferAs({ token }) {
    const api = createApiClient({ authorization: `Bearer ${token}` });
    const { data } = await api.get("/offers/current");
    await api.post(`/offers/${data.offer.id}/accept`);
  }

  /** Returns the withdrawals that a reviewer sees. */
  async function listOpenWithdrawals() {
    const { cookie } = await server.callFixture("createReviewer");
    const { data } = await createApiClient({ cookie }).get("/admin/withdrawals");
    return data.items;
  }

  const callFixture = (...parameters) => server.callFixture(...parameters);
  return { launchApp, signIn, acceptOfferAs, listOpenWithdrawals, callFixture };
}
