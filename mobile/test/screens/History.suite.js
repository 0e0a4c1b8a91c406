import { DEFAULT_PAGE_SIZE, formatShortId } from "@kolikry/domain";
import { fireEvent, screen } from "@testing-library/react-native";
import { Refusal, ROUTE_HANDLERS } from "../support/fakeRoutes.js";
import { buildCourier, buildDelivery } from "../support/fixtures.js";
import { getList, pullToRefresh } from "../support/listActions.js";
import { getButton } from "../support/queries.js";
import { renderApp } from "../support/renderApp.js";
import { performAction, pressButton, pressControl } from "../support/userActions.js";

const ROUTE = "GET /deliveries";
const MERCHANT_NAME = "Pharmacie du Rond-point";
const CANCELLATION = {
  state: "cancelled",
  cancelReason: "merchant_closed",
  cancelledBy: "courier",
};

function buildEndedDelivery(overrides) {
  return buildDelivery({
    state: "delivered",
    merchantName: MERCHANT_NAME,
    acceptedAt: "2027-01-08T13:00:00Z",
    endedAt: "2027-01-08T13:20:00Z",
    ...overrides,
  });
}

const buildTwoPages = () =>
  Array.from({ length: DEFAULT_PAGE_SIZE + 1 }, () => buildEndedDelivery());

function refuseNextPages({ server }) {
  server.overrideRoute(ROUTE, (request) => {
    if (request.query.cursor) throw new Refusal("service_unavailable");
    return ROUTE_HANDLERS[ROUTE](server.state, request);
  });
}

async function renderHistory(options) {
  const app = await renderApp({ deliveries: [buildEndedDelivery()], ...options });
  await pressControl("tab", "History");
  return app;
}

async function renderDetail(overrides) {
  const delivery = buildEndedDelivery(overrides);
  const app = await renderHistory({ deliveries: [delivery] });
  await pressButton(MERCHANT_NAME);
  return { ...app, delivery };
}

async function pickDate(label, date) {
  await pressButton(label);
  await performAction(() =>
    fireEvent.changeText(screen.getAllByTestId("date-picker").at(-1), date),
  );
}

async function applyDateRange(from, to) {
  await pressButton("Choose dates");
  await pickDate("From", from);
  await pickDate("To", to);
  await pressButton("Show deliveries");
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T14:30:00Z") }));

describe("the history", () => {
  test("totals a day without its cancelled deliveries", async () => {
    await renderHistory({
      deliveries: [buildEndedDelivery(), buildEndedDelivery(CANCELLATION), buildEndedDelivery()],
    });
    expect(screen.getByRole("header", { name: "Today" })).toHaveTextContent(/32 000 GNF/);
  });

  test("shows a cancelled delivery's reason in a recycled row, and no earning", async () => {
    const { server } = await renderHistory();
    server.state.deliveries = [buildEndedDelivery(CANCELLATION)];
    await pullToRefresh();
    expect(getButton(MERCHANT_NAME)).toHaveTextContent(/13:20 · Merchant closed.*Cancelled$/);
  });

  test.each([
    ["Today", "2027-01-08"],
    ["7 days", "2027-01-02"],
    ["30 days", "2026-12-10"],
  ])("starts the filter %j on %s", async (name, from) => {
    const { server } = await renderHistory();
    await pressButton(name);
    expect(server.getRequests(ROUTE).at(-1).query).toMatchObject({ from });
  });

  test("filters by a date range that was picked in reverse order", async () => {
    const { server } = await renderHistory();
    await applyDateRange("2026-11-20", "2026-11-05");
    expect(server.getRequests(ROUTE).at(-1).query).toMatchObject({
      from: "2026-11-05",
      to: "2026-11-20",
    });
  });

  test("offers other dates when a range has no delivery", async () => {
    await renderHistory();
    await applyDateRange("2026-11-05", "2026-11-20");
    await pressButton("Change dates");
    expect(getButton("From")).toHaveTextContent(/5 November 2026/);
  });

  // Rows have no height in the test renderer, so a list is always scrolled to its end.
  test("appends the next page at its end", async () => {
    const deliveries = buildTwoPages();
    await renderHistory({ deliveries });
    expect(getList().props.data.at(-1).key).toBe(deliveries.at(-1).id);
  });

  test("retries a next page that failed", async () => {
    const deliveries = buildTwoPages();
    const { server } = await renderHistory({ deliveries, prepare: refuseNextPages });
    server.restoreRoute(ROUTE);
    await pressButton("Try again");
    expect(getList().props.data.at(-1).key).toBe(deliveries.at(-1).id);
  });

  test("shows a skeleton on first load", async () => {
    await renderHistory({ prepare: ({ server }) => void server.holdResponses(ROUTE) });
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("loads on a retry after a timeout", async () => {
    const app = await renderHistory({
      prepare: ({ server }) => server.failRequests(ROUTE, "timeout"),
    });
    app.server.restoreRoute(ROUTE);
    await pressButton("Try again");
    expect(getButton(MERCHANT_NAME)).toBeOnTheScreen();
  });

  test("keeps its rows when a refresh fails", async () => {
    const { server } = await renderHistory();
    server.failRequests(ROUTE, "timeout");
    await pullToRefresh();
    expect(screen.getByText("List not updated")).toBeOnTheScreen();
    expect(getButton(MERCHANT_NAME)).toBeOnTheScreen();
  });

  test("is not rendered again by a position update", async () => {
    const { device } = await renderHistory({ courier: buildCourier({ isOnline: true }) });
    const listProps = getList().props;
    await performAction(() => device.location.moveTo({ lat: 9.6, lon: -13.65 }));
    expect(getList().props).toBe(listProps);
  });
});

describe("a delivery's detail", () => {
  test("shows how the earning was calculated", async () => {
    await renderDetail();
    for (const amount of ["10 000 GNF", "6 000 GNF", "16 000 GNF"]) {
      expect(screen.getByText(amount)).toBeOnTheScreen();
    }
  });

  test("shows the reason and no earning for a cancellation", async () => {
    await renderDetail(CANCELLATION);
    expect(screen.getByText("Merchant closed")).toBeOnTheScreen();
    expect(screen.queryByText(/16 000/)).toBeNull();
  });

  test("lists only the steps that were reached", async () => {
    await renderDetail({ ...CANCELLATION, arrivedAt: "2027-01-08T13:07:00Z" });
    expect(screen.getByText("Arrived at pickup")).toBeOnTheScreen();
    expect(screen.queryByText("Picked up")).toBeNull();
  });

  test("quotes its reference in a support mail", async () => {
    const { device, delivery } = await renderDetail();
    await pressButton("Contact support");
    expect(device.mail.drafts).toMatchObject([
      { subject: `Delivery · ${formatShortId(delivery.id)}` },
    ]);
  });

  test("loads on a retry after a timeout", async () => {
    const { server } = await renderHistory();
    server.failRequests("GET /deliveries/:id", "timeout");
    await pressButton(MERCHANT_NAME);
    server.restoreRoute("GET /deliveries/:id");
    await pressButton("Try again");
    expect(screen.getByText("Completed")).toBeOnTheScreen();
  });
});
