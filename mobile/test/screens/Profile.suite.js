import { screen } from "@testing-library/react-native";
import {
  buildCourier,
  buildDraftCourier,
  buildWallet,
  buildWithdrawal,
} from "../support/fixtures.js";
import { getButton } from "../support/queries.js";
import { renderApp } from "../support/renderApp.js";
import { enterText, pressButton, pressControl } from "../support/userActions.js";

const DELETE_ROUTE = "DELETE /courier";
const SIGN_OUT_ROUTE = "DELETE /auth/session";
const NUMBER_LABEL = "Mobile Money number";

async function renderProfile(options) {
  const app = await renderApp(options);
  await pressControl("tab", "Profile");
  return app;
}

async function renderProfileRow(title, options) {
  const app = await renderProfile(options);
  await pressButton(title);
  return app;
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-08T14:30:00Z") }));

describe("the profile", () => {
  test("summarizes the courier", async () => {
    await renderProfile();
    for (const text of [
      "Mamadou Diallo",
      "+224 622 12 34 56",
      "Verified account",
      "3 of 3 accepted",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("lists each document with its verdict", async () => {
    await renderProfileRow("Documents");
    expect(screen.getAllByText("Accepted")).toHaveLength(3);
  });

  test("warns of an expiring licence", async () => {
    await renderProfileRow(/Motorbike/, { courier: buildCourier({ licenceExpiry: "2027-01-20" }) });
    expect(screen.getByText("Licence expires on 20 January 2027")).toBeOnTheScreen();
  });

  test("prepares a mail for a renewed licence", async () => {
    const { device } = await renderProfileRow(/Motorbike/);
    await pressButton("I renewed my licence");
    expect(device.mail.drafts).toMatchObject([
      { recipient: "support@kolikry.test", subject: "Renewed driving licence" },
    ]);
  });

  test("shows the support address on a phone without a mail app", async () => {
    const { device } = await renderProfile();
    device.mail.isAvailable = false;
    await pressButton("Support");
    expect(screen.getByText("support@kolikry.test")).toBeOnTheScreen();
  });

  test("changes the language", async () => {
    await renderProfileRow("Language");
    await pressControl("radio", "Français");
    expect(screen.getByRole("tab", { name: "Portefeuille" })).toBeOnTheScreen();
  });
});

describe("the Mobile Money account", () => {
  test("shows in the profile once saved", async () => {
    await renderProfileRow("Orange Money");
    await pressControl("radio", "MTN MoMo");
    await enterText(NUMBER_LABEL, "00224 664 00 11 22");
    await pressButton("Save");
    expect(getButton("MTN MoMo")).toHaveTextContent(/664 00 11 22/);
  });

  test("a number of another operator gets a hint and is not blocked", async () => {
    const { server } = await renderProfileRow("Orange Money");
    await enterText(NUMBER_LABEL, "664001122");
    expect(screen.getByText(/does not look like an Orange Money number/)).toBeOnTheScreen();
    await pressButton("Save");
    expect(server.state.courier.momoNumber).toBe("+224664001122");
  });

  test("a failed save is shown and keeps the number", async () => {
    const { server } = await renderProfileRow("Orange Money");
    server.failRequests("PUT /courier", "timeout");
    await enterText(NUMBER_LABEL, "611001122");
    await pressButton("Save");
    expect(screen.getByText("The network is too slow. Try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText(NUMBER_LABEL)).toHaveDisplayValue("611 00 11 22");
  });

  test("an unsaved change is discarded only after a confirmation", async () => {
    await renderProfileRow("Orange Money");
    await enterText(NUMBER_LABEL, "611001122");
    await pressButton("Back");
    await pressButton("Leave");
    expect(getButton("Orange Money")).toHaveTextContent(/622 12 34 56/);
  });
});

describe("signing out", () => {
  test("returns to Welcome after a confirmation", async () => {
    await renderProfileRow("Sign out");
    await pressButton("Sign me out");
    expect(getButton("Start")).toBeOnTheScreen();
  });

  test("sends nothing when cancelled", async () => {
    const { server } = await renderProfileRow("Sign out");
    await pressButton("Cancel");
    expect(server.getRequests(SIGN_OUT_ROUTE)).toEqual([]);
  });

  test("can be retried after a timeout", async () => {
    const { server } = await renderProfileRow("Sign out");
    server.failRequests(SIGN_OUT_ROUTE, "timeout");
    await pressButton("Sign me out");
    server.restoreRoute(SIGN_OUT_ROUTE);
    await pressButton("Try again");
    expect(getButton("Start")).toBeOnTheScreen();
  });

  test("is possible before applying", async () => {
    await renderApp({ courier: buildDraftCourier() });
    await pressButton("My account");
    await pressButton("Sign out");
    await pressButton("Sign me out");
    expect(getButton("Start")).toBeOnTheScreen();
  });
});

describe("deleting the account", () => {
  const promptDeletion = (options) => renderProfileRow("Delete my account", options);

  test("is acknowledged on Welcome", async () => {
    await promptDeletion();
    await pressButton("Delete for good");
    expect(screen.getByText("Your account has been deleted.")).toBeOnTheScreen();
    expect(getButton("Start")).toBeOnTheScreen();
  });

  test("with a balance leads to a withdrawal", async () => {
    await promptDeletion({ wallet: buildWallet({ balanceGnf: 16_000 }) });
    expect(screen.getByText(/You still have 16 000 GNF/)).toBeOnTheScreen();
    await pressButton("Withdraw");
    expect(screen.getByLabelText(NUMBER_LABEL)).toBeOnTheScreen();
  });

  test("with a balance below the minimum leads to a mail that asks for it", async () => {
    const { device } = await promptDeletion({ wallet: buildWallet({ balanceGnf: 500 }) });
    await pressButton("Ask for my balance");
    expect(device.mail.drafts[0].body).toMatch(/remaining balance of 500\sGNF/);
  });

  test("waits for an open withdrawal", async () => {
    await promptDeletion({ wallet: buildWallet({ openWithdrawal: buildWithdrawal() }) });
    expect(screen.getByText("A withdrawal is in progress")).toBeOnTheScreen();
  });

  test("explains a refusal by the server", async () => {
    const { server } = await promptDeletion();
    server.refuseRequests(DELETE_ROUTE, "delivery_active");
    await pressButton("Delete for good");
    expect(screen.getByText(/Your last delivery has not reached Kolikry/)).toBeOnTheScreen();
  });
});
