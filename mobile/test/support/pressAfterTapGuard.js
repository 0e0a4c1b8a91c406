import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { getButton } from "./queries.js";

const TAP_GUARD_TIMEOUT_MS = 10_000;

function isGuarded(element) {
  if (!element) return false;
  const { pointerEvents } = StyleSheet.flatten(element.props.style) ?? {};
  return pointerEvents === "box-only" || isGuarded(element.parent);
}

/** Waits until the button called `name` is shown and no TapGuard blocks it, and presses it. */
export async function pressAfterTapGuard(name) {
  await waitFor(() => expect(isGuarded(getButton(name))).toBe(false), {
    timeout: TAP_GUARD_TIMEOUT_MS,
    interval: 200,
  });
  // `fireEvent` returns the handler's promise, which may wait for a confirmation.
  await act(async () => void fireEvent.press(getButton(name)));
}
