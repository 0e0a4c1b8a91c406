import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { buildCourier, buildDocument } from "../support/fixtures.js";
import { getButton } from "../support/queries.js";
import { renderApp } from "../support/renderApp.js";
import {
  finishTransitions,
  performAction,
  pressButton,
  pressControl,
} from "../support/userActions.js";

const PENDING_COURIER = buildCourier({ status: "pending" });
const REJECTED_COURIER = buildCourier({
  status: "rejected",
  rejectionReason: "We cannot see your face.",
  documents: [
    buildDocument({ kind: "selfie", state: "refused", note: "Remove the helmet." }),
    buildDocument({ kind: "id_card" }),
    buildDocument({ kind: "vehicle_doc" }),
  ],
});

const pullToRefresh = () =>
  performAction(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh"));

beforeEach(() => jest.useFakeTimers());

describe("a pending application", () => {
  test("an approval shows at once and leads to Home", async () => {
    const { server } = await renderApp({ courier: PENDING_COURIER });
    await performAction(() => server.emitEvent("status", buildCourier()));
    await pressButton("Start delivering");
    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });

  test("a rejection shows even while the courier explores the tabs", async () => {
    const { server } = await renderApp({ courier: PENDING_COURIER });
    await pressButton("Explore the app");
    await performAction(() => server.emitEvent("status", REJECTED_COURIER));
    expect(getButton("Fix and resubmit")).toBeOnTheScreen();
  });

  test("is reachable again from the profile", async () => {
    await renderApp({ courier: PENDING_COURIER });
    await pressButton("Explore the app");
    await pressControl("tab", "Profile");
    await pressButton("My application");
    expect(screen.getByText(/usually within 48 h/)).toBeOnTheScreen();
  });

  test("pulling fetches the verdict", async () => {
    const { server } = await renderApp({ courier: PENDING_COURIER });
    server.state.courier = buildCourier();
    await pullToRefresh();
    expect(screen.getByText("You are approved")).toBeOnTheScreen();
  });

  test("a failed pull says why and keeps the status", async () => {
    const { server } = await renderApp({ courier: PENDING_COURIER });
    server.failRequests("GET /courier", "timeout");
    await pullToRefresh();
    expect(screen.getByText("The network is too slow. Try again.")).toBeOnTheScreen();
    expect(screen.getByText("Under review")).toBeOnTheScreen();
  });
});

describe("a rejected application", () => {
  test("shows the reviewer's reason and note", async () => {
    await renderApp({ courier: REJECTED_COURIER });
    expect(screen.getByText("We cannot see your face.")).toBeOnTheScreen();
    expect(screen.getByText("Remove the helmet.")).toBeOnTheScreen();
  });

  test("flags only the refused document, at the top", async () => {
    await renderApp({ courier: REJECTED_COURIER });
    const verdicts = screen.getAllByText(/^(Accepted|Refused)$/).map(({ props }) => props.children);
    expect(verdicts).toEqual(["Refused", "Accepted", "Accepted"]);
  });

  test("is pending again after only the refused photo is replaced", async () => {
    await renderApp({ courier: REJECTED_COURIER });
    await pressButton("Fix and resubmit");
    await pressButton("Your photo: Camera");
    await pressButton("Submit");
    expect(screen.getByText("Under review")).toBeOnTheScreen();
  });

  test("opens on the first step when no photo was refused", async () => {
    await renderApp({
      courier: buildCourier({ status: "rejected", rejectionReason: "Wrong plate." }),
    });
    await pressButton("Fix and resubmit");
    expect(screen.getByLabelText("Plate number")).toHaveDisplayValue("RC-4821-B");
  });

  test("reopens its correction after the app was killed", async () => {
    const { restartApp } = await renderApp({ courier: REJECTED_COURIER });
    await pressButton("Fix and resubmit");
    await restartApp();
    await finishTransitions();
    expect(getButton("Your photo: Camera")).toBeOnTheScreen();
  });

  test("still leads to the profile", async () => {
    await renderApp({ courier: REJECTED_COURIER });
    await pressButton("Close");
    await pressControl("tab", "Profile");
    expect(getButton("Delete my account")).toBeOnTheScreen();
  });
});

describe("a suspended courier", () => {
  const courier = buildCourier({ status: "suspended", suspensionReason: "A parcel is missing." });

  test("sees the reason", async () => {
    await renderApp({ courier });
    expect(screen.getByText("A parcel is missing.")).toBeOnTheScreen();
  });

  test("can open the wallet", async () => {
    await renderApp({ courier });
    await pressButton("Your money is still yours");
    expect(screen.getByRole("tab", { name: "Wallet" })).toBeSelected();
  });
});
