// These helpers need fake timers.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { flushPromises } from "./startServices.js";
import { advanceTime } from "./systemEvents.js";

const TRANSITION_TIMEOUT_MS = 250;
const MAX_CHAINED_TRANSITIONS = 3;

/** Finishes chained transitions, such as one sheet closing and the next one opening. */
export async function finishTransitions() {
  await act(flushPromises);
  // React renders, and so starts the next transition, only when `act` returns.
  for (let index = 0; index < MAX_CHAINED_TRANSITIONS; index += 1) {
    await advanceTime(TRANSITION_TIMEOUT_MS);
  }
}

/** Runs `action`, then waits for the requests and transitions that it starts. */
export async function performAction(action) {
  await act(async () => void action());
  await finishTransitions();
}

export function pressControl(role, name) {
  return performAction(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export function enterText(label, text) {
  return performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function pressHardwareBack() {
  return performAction(() => DeviceEventEmitter.emit("hardwareBackPress"));
}
