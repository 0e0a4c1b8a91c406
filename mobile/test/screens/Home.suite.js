import { addDays, CONAKRY_CENTER, toConakryDate } from "@kolikry/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { buildCourier, buildWallet } from "../support/fixtures.js";
import { pressAfterTapGuard } from "../support/pressAfterTapGuard.js";
import { getMapProps } from "../support/queries.js";
import { renderApp } from "../support/renderApp.js";
import { setConnected } from "../support/systemEvents.js";
import { pressControl } from "../support/userActions.js";

const KIPE = { lat: 9.6005, lon: -13.6521 };

const getSwitch = () => screen.getByRole("switch", { name: "Online mode" });
const pressSwitch = () => act(async () => fireEvent.press(getSwitch()));
const getDateAfterDays = (dayCount) => addDays(toConakryDate(Date.now()), dayCount);

beforeEach(() => jest.useFakeTimers());

describe("the online switch", () => {
  test("sets an approved courier online", async () => {
    await renderApp();
    await pressSwitch();
    expect(getSwitch()).toBeChecked();
    expect(screen.getByText("You are online")).toBeOnTheScreen();
  });

  test("sets an online courier offline", async () => {
    const { server } = await renderApp({ courier: buildCourier({ isOnline: true }) });
    await pressSwitch();
    expect(server.state.courier.isOnline).toBe(false);
    expect(screen.getByText("You are offline")).toBeOnTheScreen();
  });

  test("switches once on a double tap", async () => {
    await renderApp({ courier: buildCourier({ isOnline: true }) });
    await pressSwitch();
    await pressSwitch();
    expect(getSwitch()).not.toBeChecked();
  });

  test("is busy until the first GPS fix", async () => {
    const { device } = await renderApp();
    device.location.getCurrentPosition = () => new Promise(() => {});
    await pressSwitch();
    expect(getSwitch()).toBeBusy();
    expect(screen.getByText("Locating you…")).toBeOnTheScreen();
  });

  test("is disabled without a network", async () => {
    await setConnected(await renderApp(), false);
    expect(getSwitch()).toBeDisabled();
  });

  test("offers a retry after a server error", async () => {
    const { server } = await renderApp();
    server.refuseRequests("POST /courier/online", "internal_error");
    await pressSwitch();
    server.restoreRoute("POST /courier/online");
    await pressAfterTapGuard("Try again");
    expect(getSwitch()).toBeChecked();
  });

  test("refuses a courier whose account is under review", async () => {
    await renderApp({ courier: buildCourier({ status: "pending" }) });
    await pressAfterTapGuard("Explore the app");
    await pressSwitch();
    expect(screen.getByText(/account under review/)).toBeOnTheScreen();
    expect(getSwitch()).not.toBeChecked();
  });

  test.each([
    ["location_denied", "Open settings", "app-settings"],
    ["location_approximate", "Open settings", "app-settings"],
    ["location_disabled", "Turn on GPS", "location-settings"],
  ])("stays off on %s and links to the setting", async (problem, buttonName, expectedLink) => {
    const { device } = await renderApp();
    device.location.problem = problem;
    await pressSwitch();
    await pressAfterTapGuard(buttonName);
    expect(getSwitch()).not.toBeChecked();
    expect(device.links.opened).toEqual([expectedLink]);
  });
});

describe("notices", () => {
  test("GPS switched off in mid-shift is reported on resume", async () => {
    const { device } = await renderApp({ courier: buildCourier({ isOnline: true }) });
    await act(async () => device.appState.setActive(false));
    device.location.problem = "location_disabled";
    await act(async () => device.appState.setActive(true));
    expect(screen.getByText("Position lost")).toBeOnTheScreen();
    expect(screen.getByText("GPS is off")).toBeOnTheScreen();
  });

  test("a phone without background location asks to keep the app open", async () => {
    const { device } = await renderApp();
    device.location.canRunInBackground = false;
    await pressSwitch();
    expect(screen.getByText("Keep Kolikry open")).toBeOnTheScreen();
  });

  test("blocked notifications are pointed out while online", async () => {
    const { device } = await renderApp();
    device.notifications.isAllowed = false;
    await pressSwitch();
    expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
  });

  test("a position timeout leads to the battery guide for the platform", async () => {
    await renderApp({ courier: buildCourier({ offlineReason: "position_timeout" }) });
    await pressAfterTapGuard("Fix battery settings");
    const expectedText = Platform.select({ android: /Tecno, Infinix and Itel/, ios: /iPhone/ });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("an expiring licence leads to a prepared support mail", async () => {
    const { device } = await renderApp({
      courier: buildCourier({ licenceExpiry: getDateAfterDays(10) }),
    });
    await pressAfterTapGuard("Send my new licence");
    expect(device.mail.drafts).toMatchObject([{ subject: "Renewed driving licence" }]);
  });

  test("the expired licence notice disappears once the licence is renewed", async () => {
    const { server } = await renderApp({
      courier: buildCourier({ licenceExpiry: getDateAfterDays(-1) }),
    });
    await pressSwitch();
    expect(screen.getByText("Your licence has expired")).toBeOnTheScreen();
    await act(async () => server.emitEvent("status", buildCourier()));
    expect(screen.queryByText("Your licence has expired")).toBeNull();
  });
});

describe("today's earnings", () => {
  test("follow wallet events", async () => {
    const { server } = await renderApp();
    const today = { date: getDateAfterDays(0), earnedGnf: 64_500, completedCount: 4 };
    await act(async () => server.emitEvent("wallet", buildWallet({ today })));
    expect(screen.getByRole("button", { name: /Today · 4 deliveries/ })).toHaveTextContent(
      /64 500 GNF/,
    );
  });

  test("show no amount when the wallet cannot load", async () => {
    await renderApp({
      prepare: ({ server }) => server.refuseRequests("GET /wallet", "internal_error"),
    });
    expect(screen.getByText("See my earnings")).toBeOnTheScreen();
  });
});

describe("the map", () => {
  test("follows the courier", async () => {
    const { device } = await renderApp();
    await act(async () => device.location.moveTo(KIPE));
    const { markers, bounds } = getMapProps();
    expect(markers).toEqual([{ kind: "courier", point: KIPE }]);
    expect((bounds.north + bounds.south) / 2).toBeCloseTo(KIPE.lat, 5);
  });

  test("stays where the courier panned it", async () => {
    const { device } = await renderApp();
    fireEvent(screen.getByTestId("map"), "pan");
    await act(async () => device.location.moveTo(KIPE));
    expect(getMapProps().bounds).toBeNull();
  });

  test("returns to the courier on request", async () => {
    await renderApp();
    fireEvent(screen.getByTestId("map"), "pan");
    await pressAfterTapGuard("Recentre the map");
    const { bounds } = getMapProps();
    expect((bounds.east + bounds.west) / 2).toBeCloseTo(CONAKRY_CENTER.lon, 5);
  });
});

test("the GPS is not watched on another tab while the courier is offline", async () => {
  const { device, services } = await renderApp();
  await pressControl("tab", "Profile");
  act(() => device.location.moveTo(KIPE));
  expect(services.position.getPosition()).toEqual(CONAKRY_CENTER);
});
