import { DEFAULT_PAGE_SIZE, formatShortId } from "@kolikry/domain";
import { screen } from "@testing-library/react-native";
import {
  buildCourier,
  buildDelivery,
  buildTransaction,
  buildWallet,
  buildWithdrawal,
} from "../support/fixtures.js";
import { getList, pullToRefresh } from "../support/listActions.js";
import { getButton } from "../support/queries.js";
import { renderApp } from "../support/renderApp.js";
import { setConnected } from "../support/systemEvents.js";
import { performAction, pressButton, pressControl } from "../support/userActions.js";

const NOW = "2027-01-08T14:30:00.000Z";
const YESTERDAY = "2027-01-07T09:15:00.000Z";

const getBalance = () => screen.getByRole("summary");

function buildEarning(overrides) {
  return buildTransaction({ merchantName: "Épicerie Nongo", createdAt: NOW, ...overrides });
}

function buildDebit({ id, amountGnf, state, operator }) {
  return buildTransaction({
    type: "withdrawal",
    amountGnf: -amountGnf,
    withdrawalId: id,
    withdrawalState: state,
    withdrawalOperator: operator,
  });
}

async function renderWallet(options) {
  const app = await renderApp(options);
  await pressControl("tab", "Wallet");
  return app;
}

async function renderWithdrawalDetail(overrides) {
  const withdrawal = buildWithdrawal({ claimedAt: YESTERDAY, settledAt: NOW, ...overrides });
  const app = await renderWallet({
    withdrawals: [withdrawal],
    transactions: [buildDebit(withdrawal)],
  });
  await pressButton("Withdrawal");
  return { ...app, withdrawal };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));

describe("the wallet", () => {
  test("shows the balance, the total earned and the delivery count", async () => {
    await renderWallet({
      wallet: buildWallet({ balanceGnf: 142_000, totalEarnedGnf: 2_418_500, completedCount: 148 }),
    });
    expect(getBalance()).toHaveTextContent(/142 000 GNF/);
    expect(screen.getByText("2 418 500 GNF")).toBeOnTheScreen();
    expect(screen.getByText("earned in 148 deliveries")).toBeOnTheScreen();
  });

  test("leads a courier without earnings to Home", async () => {
    await renderWallet();
    await pressButton("Go to Home");
    expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
  });

  test("describes each bar of the chart to a screen reader", async () => {
    const wallet = buildWallet({ completedCount: 4 });
    Object.assign(wallet.dailyEarnings.at(-2), { earnedGnf: 64_500, completedCount: 4 });
    await renderWallet({ wallet });
    expect(screen.getByLabelText("Yesterday: 64 500 GNF, 4 deliveries")).toBeOnTheScreen();
  });

  test("follows a wallet event", async () => {
    const { server } = await renderWallet();
    await performAction(() => server.emitEvent("wallet", buildWallet({ balanceGnf: 16_000 })));
    expect(getBalance()).toHaveTextContent(/16 000 GNF/);
  });

  test("reloads the balance and the transactions on a pull", async () => {
    const { server } = await renderWallet();
    server.state.wallet = buildWallet({ balanceGnf: 16_000 });
    server.state.transactions = [buildEarning()];
    await pullToRefresh();
    expect(getBalance()).toHaveTextContent(/16 000 GNF/);
    expect(getButton("Épicerie Nongo")).toBeOnTheScreen();
  });

  test("shows the cached balance with its time after a start without network", async () => {
    const app = await renderWallet({ wallet: buildWallet({ balanceGnf: 16_000 }) });
    await setConnected(app, false);
    jest.setSystemTime(new Date("2027-01-09T08:00:00Z"));
    await app.restartApp();
    await pressControl("tab", "Wallet");
    expect(getBalance()).toHaveTextContent(/16 000 GNF.*Last updated: yesterday at 14:30/);
  });

  test("shows a skeleton on first load", async () => {
    await renderWallet({ prepare: ({ server }) => void server.holdResponses("GET /wallet") });
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("loads on a retry after a timeout", async () => {
    const app = await renderWallet({
      prepare: ({ server }) => server.failRequests("GET /wallet", "timeout"),
    });
    app.server.restoreRoute("GET /wallet");
    await pressButton("Try again");
    expect(getBalance()).toHaveTextContent(/0 GNF/);
  });
});

describe("the transaction list", () => {
  test("groups transactions under their day", async () => {
    await renderWallet({
      transactions: [buildEarning(), buildEarning(), buildEarning({ createdAt: YESTERDAY })],
    });
    const texts = screen
      .getAllByText(/^(Today|Yesterday|Épicerie Nongo)$/)
      .map(({ props }) => props.children);
    expect(texts).toEqual([
      "Today",
      "Épicerie Nongo",
      "Épicerie Nongo",
      "Yesterday",
      "Épicerie Nongo",
    ]);
  });

  test("shows a withdrawal as a debit with its state", async () => {
    await renderWallet({ transactions: [buildDebit(buildWithdrawal({ state: "processing" }))] });
    expect(getButton("Withdrawal")).toHaveTextContent(/Orange Money.*−10 000.*Processing/);
  });

  test("opens the delivery of an earning", async () => {
    const delivery = buildDelivery({ state: "delivered", endedAt: NOW });
    await renderWallet({
      deliveries: [delivery],
      transactions: [buildEarning({ deliveryId: delivery.id })],
    });
    await pressButton("Épicerie Nongo");
    expect(screen.getByText(delivery.dropAddress)).toBeOnTheScreen();
  });

  // Rows have no height in the test renderer, so a list is always scrolled to its end.
  test("appends the next page at its end", async () => {
    const transactions = Array.from({ length: DEFAULT_PAGE_SIZE + 1 }, () => buildEarning());
    await renderWallet({ transactions });
    expect(getList().props.data.at(-1).key).toBe(transactions.at(-1).id);
  });

  test("reports a failure instead of an empty wallet", async () => {
    await renderWallet({
      prepare: ({ server }) => server.failRequests("GET /wallet/transactions", "timeout"),
    });
    expect(screen.getByText("Transactions not updated")).toBeOnTheScreen();
    expect(screen.queryByText("No earnings yet")).toBeNull();
  });

  test("is not rendered again by a position update", async () => {
    const { device, services } = await renderWallet({
      courier: buildCourier({ isOnline: true }),
      transactions: [buildEarning()],
    });
    const listProps = getList().props;
    const rowProps = getButton("Épicerie Nongo").props;
    await performAction(() => device.location.moveTo({ lat: 9.6, lon: -13.65 }));
    expect(services.position.getPosition()).toMatchObject({ lat: 9.6 });
    expect(getList().props).toBe(listProps);
    expect(getButton("Épicerie Nongo").props).toBe(rowProps);
  });
});

describe("a withdrawal's detail", () => {
  test("shows the reference of a payment", async () => {
    await renderWithdrawalDetail({ state: "paid", reference: "PP270108.A41" });
    expect(screen.getByText("Money sent")).toBeOnTheScreen();
    expect(screen.getByText("PP270108.A41")).toBeOnTheScreen();
  });

  test("explains a failure and its reversal", async () => {
    await renderWithdrawalDetail({ state: "failed", failureReason: "Compte inactif" });
    expect(screen.getByText(/Compte inactif/)).toBeOnTheScreen();
    expect(screen.getByText("Returned to your wallet")).toBeOnTheScreen();
  });

  test("follows the payment while it is open", async () => {
    const withdrawal = buildWithdrawal();
    const { server } = await renderWallet({
      wallet: buildWallet({ openWithdrawal: withdrawal }),
      withdrawals: [withdrawal],
    });
    await pressButton("Withdrawal pending");
    server.state.withdrawals = [{ ...withdrawal, state: "paid", claimedAt: NOW, settledAt: NOW }];
    await performAction(() => server.emitEvent("wallet", buildWallet()));
    expect(screen.getByText("Money sent")).toBeOnTheScreen();
  });

  test("opens for the open withdrawal without a network", async () => {
    const app = await renderWallet({ wallet: buildWallet({ openWithdrawal: buildWithdrawal() }) });
    await setConnected(app, false);
    await pressButton("Withdrawal pending");
    expect(screen.getByText("Your request is in the queue")).toBeOnTheScreen();
  });

  test("quotes its reference in a support mail", async () => {
    const { device, withdrawal } = await renderWithdrawalDetail({ state: "paid" });
    await pressButton("Contact support");
    expect(device.mail.drafts).toMatchObject([
      { subject: `Withdrawal · ${formatShortId(withdrawal.id)}` },
    ]);
  });
});
