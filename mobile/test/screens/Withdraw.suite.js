import { screen } from "@testing-library/react-native";
import { buildWallet, buildWithdrawal } from "../support/fixtures.js";
import { pressAfterTapGuard } from "../support/pressAfterTapGuard.js";
import { getButton } from "../support/queries.js";
import { renderApp } from "../support/renderApp.js";
import {
  enterText,
  finishTransitions,
  performAction,
  pressButton,
  pressControl,
} from "../support/userActions.js";

const ROUTE = "POST /withdrawals";
const AMOUNT_LABEL = "Amount in GNF";
const NUMBER_LABEL = "Mobile Money number";

async function renderForm(walletOverrides) {
  const app = await renderApp({ wallet: buildWallet({ balanceGnf: 62_000, ...walletOverrides }) });
  await pressControl("tab", "Wallet");
  await pressButton("Withdraw");
  return app;
}

async function submitWithdrawal() {
  await enterText(AMOUNT_LABEL, "10000");
  await pressButton("Withdraw 10 000 GNF");
  await pressAfterTapGuard("Confirm withdrawal");
  await finishTransitions();
}

beforeEach(() => jest.useFakeTimers());

describe("the withdrawal form", () => {
  test("is prefilled with the courier's account", async () => {
    await renderForm();
    expect(screen.getByRole("radio", { name: "Orange Money" })).toBeChecked();
    expect(screen.getByLabelText(NUMBER_LABEL)).toHaveDisplayValue("622 12 34 56");
  });

  test("regroups an amount that is edited in the middle, and keeps the caret there", async () => {
    await renderForm();
    await enterText(AMOUNT_LABEL, "500");
    await enterText(AMOUNT_LABEL, "5200");
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue("5 200");
    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveProp("selection", { start: 3, end: 3 });
  });

  test("enters the whole balance in one tap", async () => {
    await renderForm();
    await pressButton("Withdraw all");
    expect(getButton("Withdraw 62 000 GNF")).toBeOnTheScreen();
  });

  test("points out a remainder below the minimum", async () => {
    await renderForm();
    await enterText(AMOUNT_LABEL, "60000");
    expect(screen.getByText(/^2 000 GNF will be left/)).toBeOnTheScreen();
  });

  test.each([
    ["", "Enter the amount to withdraw."],
    ["4999", "The minimum withdrawal is 5 000 GNF."],
    ["62001", "This is more than your balance. Enter a smaller amount."],
    ["15000.50", "Enter an amount in digits, with no decimals. Example: 15 000."],
  ])("refuses the amount %j", async (text, message) => {
    await renderForm();
    await enterText(AMOUNT_LABEL, text);
    await pressButton("Continue");
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText("Confirm withdrawal")).toBeNull();
  });

  test("warns of another operator's number without blocking it", async () => {
    const { server } = await renderForm();
    await enterText(NUMBER_LABEL, "664123456");
    expect(screen.getByText(/does not look like an Orange Money number/)).toBeOnTheScreen();
    await submitWithdrawal();
    expect(server.state.withdrawals).toMatchObject([{ number: "+224664123456" }]);
  });

  test("is replaced by the withdrawal that is already open", async () => {
    await renderForm({ openWithdrawal: buildWithdrawal() });
    expect(screen.getByText("A withdrawal is already open")).toBeOnTheScreen();
    expect(screen.queryByLabelText(AMOUNT_LABEL)).toBeNull();
  });
});

describe("a withdrawal request", () => {
  test("carries the amount and the chosen account", async () => {
    const { server } = await renderForm();
    await pressControl("radio", "Wave");
    await submitWithdrawal();
    expect(server.getRequests(ROUTE)).toMatchObject([
      { body: { amountGnf: 10_000, operator: "wave", number: "+224622123456" } },
    ]);
  });

  test("is not sent when its confirmation is cancelled", async () => {
    const { server } = await renderForm();
    await pressButton("20 000");
    await pressButton("Withdraw 20 000 GNF");
    await pressAfterTapGuard("Cancel");
    await finishTransitions();
    expect(server.getRequests(ROUTE)).toEqual([]);
  });

  test("leads back to a wallet with the pending entry", async () => {
    await renderForm();
    await submitWithdrawal();
    await pressButton("Back to wallet");
    expect(getButton("Withdrawal")).toHaveTextContent(/−10 000.*Pending/);
  });

  test("keeps the form and gives the cause after a timeout", async () => {
    const { server } = await renderForm();
    server.failRequests(ROUTE, "timeout");
    await submitWithdrawal();
    expect(screen.getByText("The network is too slow. Try again.")).toBeOnTheScreen();
    expect(getButton("Withdraw 10 000 GNF")).toBeEnabled();
  });

  test("is shown as sent when only its response was lost", async () => {
    const { server } = await renderForm();
    server.loseResponses(ROUTE);
    await submitWithdrawal();
    expect(screen.getByText("Request sent")).toBeOnTheScreen();
  });

  test("stays in progress when its wallet event precedes the response", async () => {
    const { server } = await renderForm();
    server.holdResponses(ROUTE);
    await submitWithdrawal();
    await performAction(() =>
      server.emitEvent("wallet", buildWallet({ openWithdrawal: buildWithdrawal() })),
    );
    expect(getButton("Withdraw 10 000 GNF")).toBeBusy();
  });
});
