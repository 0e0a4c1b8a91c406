import { MINUTE_MS, OFFER_TIMEOUT_MS, SECOND_MS } from "@kolikry/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Modal } from "react-native";
import { COLORS } from "../../constants/theme.js";
import { buildCourier, buildOffer } from "../support/fixtures.js";
import { pressAfterTapGuard } from "../support/pressAfterTapGuard.js";
import { getButton, getMapProps } from "../support/queries.js";
import { renderApp } from "../support/renderApp.js";
import { advanceTime } from "../support/systemEvents.js";
import { finishTransitions } from "../support/userActions.js";

const ACCEPT_ROUTE = "POST /offers/:id/accept";
const DECLINE_ROUTE = "POST /offers/:id/decline";

const emitOffer = (server, offer = buildOffer()) =>
  act(async () => server.emitEvent("offer", offer));

async function renderOffer(offer) {
  const app = await renderApp({ courier: buildCourier({ isOnline: true }) });
  await emitOffer(app.server, offer);
  return app;
}

beforeEach(() => jest.useFakeTimers());

describe("an offer", () => {
  test("shows the earning, the figures, the parcel and both addresses", async () => {
    await renderOffer();
    const expectedTexts = [
      "16 000 GNF",
      "1.2 km",
      "4.0 km",
      "12 min",
      /Petit sachet/,
      "Pharmacie du Rond-point",
      "Taouyah, en face du marché",
      "Kipé, derrière le lycée",
    ];
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test("shows its route over any tab", async () => {
    const { server } = await renderApp({ courier: buildCourier({ isOnline: true }) });
    await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Profile" })));
    await emitOffer(server);
    expect(getMapProps().routes.map((route) => route.kind)).toEqual(["approach", "trip"]);
  });

  test("is announced to a screen reader", async () => {
    await renderOffer();
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      [expect.stringMatching(/16\s000\sGNF. Pharmacie du Rond-point, 1.2\skm away/)],
    ]);
  });

  test("says that it has expired", async () => {
    await renderOffer();

    await advanceTime(OFFER_TIMEOUT_MS);

    expect(screen.getByText("Offer expired")).toBeOnTheScreen();
  });

  test("closes by itself after it has expired", async () => {
    await renderOffer();
    await advanceTime(OFFER_TIMEOUT_MS);
    const message = screen.getByText("Offer expired");

    await advanceTime(3 * SECOND_MS);
    await finishTransitions();

    expect(message).not.toBeOnTheScreen();
  });
});

describe("the countdown", () => {
  test("starts from remainingMs when the phone's clock is ten minutes ahead", async () => {
    const expiresAt = new Date(Date.now() - 10 * MINUTE_MS).toISOString();
    await renderOffer(buildOffer({ expiresAt, remainingMs: 23 * SECOND_MS }));
    expect(screen.getByRole("timer")).toHaveAccessibleName("23 seconds to answer");
  });

  test("counts the time during which timers were paused", async () => {
    await renderOffer();
    jest.setSystemTime(Date.now() + 12 * SECOND_MS);
    await advanceTime(SECOND_MS);
    expect(screen.getByRole("timer")).toHaveTextContent("17");
  });

  test("turns red for the last 10 seconds", async () => {
    await renderOffer(buildOffer({ remainingMs: 11 * SECOND_MS }));
    expect(screen.getByText("11")).toHaveStyle({ color: COLORS.text });
    await advanceTime(SECOND_MS);
    expect(screen.getByText("10")).toHaveStyle({ color: COLORS.dangerText });
  });

  test("re-renders nothing else on a tick", async () => {
    // React gives an element a new props object each time its parent renders.
    const getOtherProps = () => [
      getMapProps(),
      getButton("Accept").props,
      screen.getByText("16 000 GNF").props,
      screen.getByText("Kipé, derrière le lycée").props,
    ];
    await renderOffer();
    await advanceTime(2 * SECOND_MS);
    const propsBeforeTick = getOtherProps();
    await advanceTime(SECOND_MS);
    expect(screen.getByRole("timer")).toHaveTextContent("27");
    expect(getOtherProps().every((props, index) => props === propsBeforeTick[index])).toBe(true);
  });
});

describe("answering", () => {
  test("Accept opens the active delivery", async () => {
    await renderOffer();
    await pressAfterTapGuard("Accept");
    expect(await screen.findByText("Arrived at pickup")).toBeOnTheScreen();
  });

  test("Decline is sent to the server", async () => {
    const { server } = await renderOffer();

    await pressAfterTapGuard("Decline");

    expect(server.getRequests(DECLINE_ROUTE)).toHaveLength(1);
  });

  test("Decline closes the sheet", async () => {
    await renderOffer();

    await pressAfterTapGuard("Decline");
    await finishTransitions();

    expect(screen.queryByRole("timer")).toBeNull();
  });

  test("both buttons are unavailable while the accept is in flight", async () => {
    const { server } = await renderOffer();
    server.holdResponses(ACCEPT_ROUTE);
    await pressAfterTapGuard("Accept");
    expect(getButton("Accept")).toBeBusy();
    expect(getButton("Decline")).toBeDisabled();
  });

  test("an offer that another courier took is reported as no longer available", async () => {
    const { server } = await renderOffer();
    server.refuseRequests(ACCEPT_ROUTE, "offer_taken");
    await pressAfterTapGuard("Accept");
    expect(screen.getByText("Delivery no longer available")).toBeOnTheScreen();
  });

  test("a failed accept is explained and can be repeated", async () => {
    const { server } = await renderOffer();
    server.failRequests(ACCEPT_ROUTE, "timeout");
    await pressAfterTapGuard("Accept");
    expect(screen.getByText(/too slow/)).toBeOnTheScreen();
    expect(getButton("Accept")).toBeEnabled();
  });

  test.each([
    ["Accept", ACCEPT_ROUTE],
    ["Decline", DECLINE_ROUTE],
  ])("a touch on %s just as the sheet appears is ignored", async (name, route) => {
    const { server } = await renderOffer();
    await act(async () => fireEvent.press(getButton(name)));
    expect(server.getRequests(route)).toHaveLength(0);
  });

  test("a touch meant for one offer does not accept the offer that replaces it", async () => {
    const { server } = await renderOffer();
    await advanceTime(5 * SECOND_MS);
    await emitOffer(server);
    await act(async () => fireEvent.press(getButton("Accept")));
    expect(server.getRequests(ACCEPT_ROUTE)).toHaveLength(0);
  });

  test("the back button leaves the offer open", async () => {
    await renderOffer();
    const modal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.visible);
    fireEvent(modal, "requestClose");
    await advanceTime(SECOND_MS);
    expect(getButton("Accept")).toBeOnTheScreen();
  });
});
