import { DEFAULT_PAGE_SIZE, POSITION_INTERVAL_MS } from "@kolikry/domain";
import { useIsFocused } from "@react-navigation/native";
import { act } from "@testing-library/react-native";
import { useTransactions } from "../../hooks/useTransactions.js";
import { buildCourier, buildTransaction, buildWallet } from "../support/fixtures.js";
import { renderWithServices } from "../support/renderWithServices.js";

jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }));
jest.useFakeTimers();

const ROUTE = "GET /wallet/transactions";

async function renderList({ isFocused = true } = {}) {
  useIsFocused.mockReturnValue(isFocused);
  const renders = [];
  function List() {
    renders.push(useTransactions());
    return null;
  }
  const transactions = Array.from({ length: DEFAULT_PAGE_SIZE + 1 }, () => buildTransaction());
  const courier = buildCourier({ isOnline: true });
  return { ...(await renderWithServices(<List />, { courier, transactions })), renders };
}

test("two calls of loadNextPage fetch the next page once", async () => {
  const { server, renders } = await renderList();
  const { loadNextPage } = renders.at(-1);

  await act(async () => [loadNextPage(), loadNextPage()]);

  expect(renders.at(-1).items).toEqual(server.state.transactions);
  expect(server.getRequests(ROUTE)).toHaveLength(2);
});

test("a wallet event refetches the visible list", async () => {
  const { server } = await renderList();

  await act(async () => server.emitEvent("wallet", buildWallet({ balanceGnf: 16_000 })));

  expect(server.getRequests(ROUTE)).toHaveLength(2);
});

test("a list on a hidden tab uses no data", async () => {
  const { server } = await renderList({ isFocused: false });

  await act(async () => server.emitEvent("wallet", buildWallet({ balanceGnf: 16_000 })));

  expect(server.getRequests(ROUTE)).toEqual([]);
});

test("a position update does not re-render a list", async () => {
  const { server, device, renders } = await renderList();
  const renderCount = renders.length;

  await act(async () => device.location.moveTo({ lat: 9.6, lon: -13.6 }));
  await act(() => jest.advanceTimersByTimeAsync(POSITION_INTERVAL_MS));

  expect(server.getRequests("POST /position")).toHaveLength(1);
  expect(renders).toHaveLength(renderCount);
});
