import { DAY_MS, MINUTE_MS } from "@kolikry/domain";
import { buildWallet } from "../support/fixtures.js";
import { flushPromises, startServices } from "../support/startServices.js";

jest.useFakeTimers();

const INPUT = { amountGnf: 10_000, operator: "orange", number: "+224622123456" };

async function startWithBalance() {
  const context = await startServices({ wallet: buildWallet({ balanceGnf: 50_000 }) });
  return { ...context, requestWithdrawal: context.services.wallet.createWithdrawalRequester() };
}

test("a slow response does not overwrite a newer wallet event", async () => {
  const { server, services } = await startServices();
  const releaseResponse = server.holdResponses("GET /wallet");
  services.wallet.refreshData();
  await flushPromises();
  server.emitEvent("wallet", buildWallet({ balanceGnf: 16_000 }));

  releaseResponse();
  await flushPromises();

  expect(services.wallet.getData().balanceGnf).toBe(16_000);
});

test("the cached wallet keeps its time through days of failed refetches", async () => {
  const { server, relaunchServices } = await startWithBalance();
  const loadedAtMs = Date.now();
  server.setReachable(false);
  await relaunchServices();
  jest.setSystemTime(loadedAtMs + 3 * DAY_MS);

  const { queryCache, wallet } = await relaunchServices();

  expect(queryCache.queryClient.getQueryState(wallet.queryOptions.queryKey)).toMatchObject({
    data: { balanceGnf: 50_000 },
    dataUpdatedAt: loadedAtMs,
  });
});

test("a withdrawal updates the wallet without an event", async () => {
  const { services, requestWithdrawal } = await startWithBalance();

  await requestWithdrawal(INPUT);
  await flushPromises();

  expect(services.wallet.getData().balanceGnf).toBe(40_000);
});

test("a double tap sends one withdrawal", async () => {
  const { server, requestWithdrawal } = await startWithBalance();

  await Promise.all([requestWithdrawal(INPUT), requestWithdrawal(INPUT)]);

  expect(server.getRequests("POST /withdrawals")).toHaveLength(1);
});

test("a withdrawal whose response is lost resolves to the server's record", async () => {
  const { server, requestWithdrawal } = await startWithBalance();
  server.loseResponses("POST /withdrawals");

  const withdrawal = await requestWithdrawal(INPUT);

  expect(server.state.withdrawals).toEqual([withdrawal]);
});

test("a withdrawal that never arrived fails and is not sent later", async () => {
  const { server, requestWithdrawal } = await startWithBalance();
  server.failRequests("POST /withdrawals", "timeout");
  await expect(requestWithdrawal(INPUT)).rejects.toMatchObject({ code: "timeout" });

  server.restoreRoute("POST /withdrawals");
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(server.state.withdrawals).toEqual([]);
});

test("retrying an unconfirmed withdrawal returns the first one", async () => {
  const { server, requestWithdrawal } = await startWithBalance();
  server.loseResponses("POST /withdrawals");
  server.failRequests("GET /withdrawals");
  await expect(requestWithdrawal(INPUT)).rejects.toMatchObject({ code: "withdrawal_unconfirmed" });
  server.restoreRoute("POST /withdrawals");

  const withdrawal = await requestWithdrawal(INPUT);

  expect(server.state.withdrawals).toEqual([withdrawal]);
});

test("a changed amount gets a new idempotency key", async () => {
  const { server, requestWithdrawal } = await startWithBalance();
  await expect(requestWithdrawal({ ...INPUT, amountGnf: 4000 })).rejects.toThrow("below_minimum");

  await requestWithdrawal(INPUT);

  const [first, second] = server.getRequests("POST /withdrawals");
  expect(second.headers["Idempotency-Key"]).not.toBe(first.headers["Idempotency-Key"]);
});
