import { act, screen } from "@testing-library/react-native";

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

/** Returns the props of the topmost map. */
export function getMapProps() {
  return screen.getAllByTestId("map").at(-1).props;
}
