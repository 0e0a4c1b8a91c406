import { SECOND_MS } from "@kolikry/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildCourier, buildDelivery } from "../support/fixtures.js";
import { pressAfterTapGuard } from "../support/pressAfterTapGuard.js";
import { getButton, getMapProps } from "../support/queries.js";
import { renderApp } from "../support/renderApp.js";
import { advanceTime, setConnected } from "../support/systemEvents.js";

const DOUBLE_TAP_INTERVAL_MS = 250;

const pressButtonImmediately = (name) => act(async () => void fireEvent.press(getButton(name)));
const getSentSteps = (server) =>
  server.getRequests("POST /deliveries/:id/step").map((request) => request.body);

function renderDelivery(overrides) {
  return renderApp({
    courier: buildCourier({ isOnline: true }),
    activeDelivery: buildDelivery(overrides),
  });
}

beforeEach(() => jest.useFakeTimers());

describe("each state", () => {
  test.each([
    ["accepted", "1.2 km · about 4 min", "Taouyah, en face du marché", "toPickup"],
    ["at_pickup", "Then a 4.0 km trip", "Taouyah, en face du marché", "trip"],
    ["picked_up", "4.0 km · about 12 min", "Kipé, derrière le lycée", "trip"],
  ])("%s shows its leg, address and order", async (state, legText, address, routeKind) => {
    await renderDelivery({ state });
    expect(screen.getByText(legText)).toBeOnTheScreen();
    expect(screen.getByText(address)).toBeOnTheScreen();
    expect(screen.getByText(/Order 2841/)).toBeOnTheScreen();
    expect(getMapProps().routes).toMatchObject([{ kind: routeKind }]);
  });

  test("at_pickup names the parcel when the order has no reference", async () => {
    await renderDelivery({ state: "at_pickup", orderReference: null, parcelDescription: null });
    expect(screen.getByText("The Kolikry parcel")).toBeOnTheScreen();
  });
});

describe("steps", () => {
  test("the buttons send the three steps in order", async () => {
    const { server } = await renderDelivery();
    await pressAfterTapGuard("Arrived at pickup");
    await pressAfterTapGuard("Picked up");
    await pressAfterTapGuard("Delivered");
    await pressAfterTapGuard("Confirm delivery");
    expect(getSentSteps(server).map(({ step }) => step)).toEqual([
      "at_pickup",
      "picked_up",
      "delivered",
    ]);
  });

  test("a double tap applies one step, although the next button has appeared", async () => {
    const { server } = await renderDelivery();
    await pressAfterTapGuard("Arrived at pickup");
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await pressButtonImmediately("Picked up");
    expect(getSentSteps(server)).toMatchObject([{ step: "at_pickup" }]);
  });

  test("a double tap on Delivered does not answer its confirmation", async () => {
    const { server } = await renderDelivery({ state: "picked_up" });
    await pressAfterTapGuard("Delivered");
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await pressButtonImmediately("Confirm delivery");
    expect(getSentSteps(server)).toEqual([]);
  });

  test("declining the confirmation of Delivered sends nothing", async () => {
    const { server } = await renderDelivery({ state: "picked_up" });
    await pressAfterTapGuard("Delivered");
    await pressAfterTapGuard("Not yet");
    expect(getSentSteps(server)).toEqual([]);
  });

  test("a step advances the screen without a network", async () => {
    await setConnected(await renderDelivery(), false);
    await pressAfterTapGuard("Arrived at pickup");
    expect(screen.getByRole("progressbar")).toHaveAccessibleName("Step 2 of 3: Parcel");
    expect(screen.getByText(/1 step to send/)).toBeOnTheScreen();
  });

  test("a step that cannot be stored is reported and not applied", async () => {
    const { device } = await renderDelivery();
    device.storage.setItem = () => Promise.reject(new Error("ENOSPC"));
    await pressAfterTapGuard("Arrived at pickup");
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByText("Arrived at pickup")).toBeOnTheScreen();
  });
});

describe("a problem", () => {
  test("cancels the delivery with the confirmed reason", async () => {
    const { server } = await renderDelivery();
    await pressAfterTapGuard("Problem");
    await pressAfterTapGuard("Merchant closed");
    await pressAfterTapGuard("Cancel delivery");
    expect(getSentSteps(server)).toMatchObject([{ step: "cancelled", reason: "merchant_closed" }]);
  });

  test("changes nothing unless it is confirmed", async () => {
    const { server } = await renderDelivery();
    await pressAfterTapGuard("Problem");
    await pressAfterTapGuard("Merchant closed");
    await pressAfterTapGuard("Keep delivering");
    await advanceTime(SECOND_MS);
    expect(getSentSteps(server)).toEqual([]);
  });

  test("after pickup warns that the parcel must go back", async () => {
    await renderDelivery({ state: "picked_up" });
    await pressAfterTapGuard("Problem");
    await pressAfterTapGuard("Customer unreachable");
    expect(await screen.findByText(/won’t earn anything.*take the parcel back/)).toBeOnTheScreen();
  });
});

test.each([
  ["Call the merchant", "tel:+224621000001"],
  ["Call the customer", "tel:+224664000002"],
])("%s dials %s", async (name, expectedLink) => {
  const { device } = await renderDelivery();
  await pressAfterTapGuard(name);
  expect(device.links.opened).toEqual([expectedLink]);
});

test("the number is shown when the dialer does not open", async () => {
  const { device } = await renderDelivery();
  device.links.callPhone = async () => false;
  await pressAfterTapGuard("Call the customer");
  expect(screen.getByText(/Dial \+224 664 00 00 02/)).toBeOnTheScreen();
});

test("location access revoked during the delivery is reported on resume", async () => {
  const { device } = await renderDelivery();
  await act(async () => device.appState.setActive(false));
  device.location.problem = "location_denied";
  await act(async () => device.appState.setActive(true));
  expect(screen.getByText("Location access denied")).toBeOnTheScreen();
});

test("a cold start without a network opens the delivery with its address and route", async () => {
  const app = await renderDelivery({ state: "picked_up" });
  await setConnected(app, false);
  await app.restartApp();
  expect(screen.getByText("Kipé, derrière le lycée")).toBeOnTheScreen();
  expect(getMapProps().routes[0].points).toHaveLength(2);
});
