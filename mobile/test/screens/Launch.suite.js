import { screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { buildCourier, buildDelivery } from "../support/fixtures.js";
import { getButton } from "../support/queries.js";
import { renderApp } from "../support/renderApp.js";
import { setConnected } from "../support/systemEvents.js";
import { testOnAndroid } from "../support/testOnAndroid.js";
import { pressHardwareBack } from "../support/userActions.js";

beforeEach(() => jest.useFakeTimers());

test("a launch without network opens Home under the banner", async () => {
  const app = await renderApp();
  await setConnected(app, false);
  await app.restartApp();
  expect(screen.getByRole("alert", { name: "No network" })).toBeOnTheScreen();
  expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
});

test("an active delivery opens first, even for a suspended courier", async () => {
  await renderApp({
    courier: buildCourier({ status: "suspended" }),
    activeDelivery: buildDelivery(),
  });
  expect(getButton("Arrived at pickup")).toBeOnTheScreen();
});

testOnAndroid("the back button does not close the app during a delivery", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();
  await renderApp({ activeDelivery: buildDelivery() });
  await pressHardwareBack();
  expect(exitApp).not.toHaveBeenCalled();
  exitApp.mockRestore();
});
