import { act } from "@testing-library/react-native";

/** Needs fake timers. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function setConnected({ server, device }, isConnected) {
  return act(async () => {
    server.setReachable(isConnected);
    device.network.setConnected(isConnected);
  });
}
