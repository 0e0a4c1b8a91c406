import { act, renderHook } from "@testing-library/react-native";
import { useCountdown } from "../../hooks/useCountdown.js";

jest.useFakeTimers();

function renderCountdown(remainingMs) {
  return renderHook(useCountdown, { initialProps: Date.now() + remainingMs });
}

test("the countdown rounds up to whole seconds", () => {
  const { result } = renderCountdown(29_400);
  expect(result.current).toBe(30);

  act(() => jest.advanceTimersByTime(400));

  expect(result.current).toBe(29);
});

test("the countdown stops at zero", () => {
  const { result } = renderCountdown(2000);

  act(() => jest.advanceTimersByTime(5000));

  expect(result.current).toBe(0);
});

test("the countdown includes time during which timers were paused", () => {
  const { result } = renderCountdown(30_000);
  jest.setSystemTime(Date.now() + 20_000);

  act(() => jest.advanceTimersByTime(1000));

  expect(result.current).toBe(9);
});
