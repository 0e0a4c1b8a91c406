import { formatShortId } from "@kolikry/domain";
import { act, screen } from "@testing-library/react-native";
import { buildCourier, buildDelivery, buildWallet } from "../support/fixtures.js";
import { pressAfterTapGuard } from "../support/pressAfterTapGuard.js";
import { getMapProps } from "../support/queries.js";
import { renderApp } from "../support/renderApp.js";
import { setConnected } from "../support/systemEvents.js";
import { finishTransitions } from "../support/userActions.js";

function renderDelivery(state) {
  return renderApp({
    courier: buildCourier({ isOnline: true }),
    wallet: buildWallet({ balanceGnf: 126_000 }),
    activeDelivery: buildDelivery({ state }),
  });
}

async function confirmDelivery() {
  await pressAfterTapGuard("Delivered");
  await pressAfterTapGuard("Confirm delivery");
}

async function reportProblem(reasonLabel) {
  await pressAfterTapGuard("Problem");
  await pressAfterTapGuard(reasonLabel);
  await pressAfterTapGuard("Cancel delivery");
  await finishTransitions();
}

function cancelAsReviewer(server) {
  const cancellation = {
    state: "cancelled",
    cancelledBy: "reviewer",
    cancelReason: "reviewer_cancelled",
  };
  return act(async () =>
    server.emitEvent("delivery", { ...server.state.activeDelivery, ...cancellation }),
  );
}

beforeEach(() => jest.useFakeTimers());

describe("a completed delivery", () => {
  test("shows the earning and how it was calculated", async () => {
    await renderDelivery("picked_up");
    await confirmDelivery();
    for (const text of ["+16 000 GNF", "10 000 GNF", "4.0 km trip, rounded up", "6 000 GNF"]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("shows the new balance, and never the old one", async () => {
    const { server } = await renderDelivery("picked_up");
    const releaseWallet = server.holdResponses("GET /wallet");
    await confirmDelivery();
    expect(screen.queryByText("126 000 GNF")).toBeNull();
    await act(async () => releaseWallet());
    expect(screen.getByText("142 000 GNF")).toBeOnTheScreen();
  });

  test("is shown as not yet credited until the network is back", async () => {
    const app = await renderDelivery("picked_up");
    await setConnected(app, false);
    await confirmDelivery();
    expect(screen.getByText("not yet credited")).toBeOnTheScreen();
    await setConnected(app, true);
    expect(await screen.findByText("added to your wallet")).toBeOnTheScreen();
  });

  test("leads back to Home, still online", async () => {
    await renderDelivery("picked_up");
    await confirmDelivery();
    await pressAfterTapGuard("Continue");
    expect(screen.getByText("You are online")).toBeOnTheScreen();
  });
});

describe("a problem", () => {
  test("before pickup shows its reason and that nothing was earned", async () => {
    await renderDelivery("accepted");
    await reportProblem("Merchant closed");
    expect(screen.getByText("There is no earning for this delivery.")).toBeOnTheScreen();
    expect(screen.getByText("Merchant closed")).toBeOnTheScreen();
  });

  test("after pickup gives the merchant's address and number for the return", async () => {
    const { device } = await renderDelivery("picked_up");
    await reportProblem("Customer unreachable");
    await pressAfterTapGuard("Call the merchant");
    expect(screen.getByText("Taouyah, en face du marché")).toBeOnTheScreen();
    expect(device.links.opened).toEqual(["tel:+224621000001"]);
  });

  test("after pickup draws only the part of the trip that the courier has covered", async () => {
    const { server, device } = await renderDelivery("picked_up");
    const { pickupLat, pickupLon } = server.state.activeDelivery;
    await reportProblem("Parcel damaged or too big");
    await act(async () => device.location.moveTo({ lat: pickupLat, lon: pickupLon }));
    expect(getMapProps().routes[0].points).toEqual([{ lat: pickupLat, lon: pickupLon }]);
  });

  test("after pickup leads to Home once the return is confirmed", async () => {
    await renderDelivery("picked_up");
    await reportProblem("Customer unreachable");
    await pressAfterTapGuard("Parcel returned");
    await pressAfterTapGuard("Yes, it’s returned");
    expect(screen.getByRole("switch")).toBeOnTheScreen();
  });
});

describe("a cancellation by operations", () => {
  test("before pickup offers a support mail with the delivery's reference", async () => {
    const { server, device } = await renderDelivery("accepted");
    const reference = formatShortId(server.state.activeDelivery.id);
    await cancelAsReviewer(server);
    await pressAfterTapGuard("Contact support");
    expect(device.mail.drafts[0].subject).toContain(reference);
  });

  test("after pickup asks to return the parcel", async () => {
    const { server } = await renderDelivery("picked_up");
    await cancelAsReviewer(server);
    expect(screen.getByText("Return the parcel")).toBeOnTheScreen();
    expect(screen.getByText("Cancelled by Kolikry")).toBeOnTheScreen();
  });
});

test("a refused step is explained before the delivery reopens at the server's state", async () => {
  const { server } = await renderDelivery("accepted");
  server.refuseRequests("POST /deliveries/:id/step", "invalid_step");
  await pressAfterTapGuard("Arrived at pickup");
  expect(screen.getByText("Step refused")).toBeOnTheScreen();
  await pressAfterTapGuard("Continue");
  expect(screen.getByText("Arrived at pickup")).toBeOnTheScreen();
});
