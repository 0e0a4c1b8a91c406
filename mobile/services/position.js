import { POSITION_TIMEOUT_MS, SECOND_MS } from "@kolikry/domain";
import { createStore } from "zustand/vanilla";
import { AppError } from "./errors.js";
import { createSerialExecutor } from "./serialExecutor.js";
import { createTimer } from "./timer.js";

export const FIRST_FIX_TIMEOUT_MS = 10 * SECOND_MS;

/** Holds the phone's latest position, and watches the GPS while any caller retains the watch. */
export function createPosition({ device: { location } }) {
  const store = createStore(() => ({ position: null }));
  const enqueueOperation = createSerialExecutor();
  let updatedAtMs = 0;
  let referenceCount = 0;
  let stopWatching = null;

  const getPosition = () => store.getState().position;
  const hasAccess = async () => (await location.checkAccess()) === null;

  function getRecentPosition() {
    return Date.now() - updatedAtMs <= POSITION_TIMEOUT_MS ? getPosition() : null;
  }

  function setPosition(position) {
    updatedAtMs = Date.now();
    const hasMoved = position.lat !== getPosition()?.lat || position.lon !== getPosition()?.lon;
    if (hasMoved) store.setState({ position });
  }

  /** Starts or stops the watch to match `referenceCount` and the permission. Never prompts. */
  function updateWatch() {
    return enqueueOperation(async () => {
      const shouldWatch = referenceCount > 0 && (await hasAccess());
      if (shouldWatch) {
        stopWatching ??= await location.watchPosition(setPosition);
      } else {
        stopWatching?.();
        stopWatching = null;
      }
    });
  }

  /** Keeps the position up to date in the foreground, until the returned function is called. */
  function retainWatch() {
    referenceCount += 1;
    updateWatch();
    return () => {
      referenceCount -= 1;
      updateWatch();
    };
  }

  async function waitForFix() {
    const timer = createTimer();
    const timeout = new Promise((resolve) => timer.startTimer(FIRST_FIX_TIMEOUT_MS, resolve));
    const fix = await Promise.race([location.getCurrentPosition().catch(() => null), timeout]);
    timer.stopTimer();
    return fix ?? getRecentPosition() ?? location.getLastKnownPosition(POSITION_TIMEOUT_MS);
  }

  /** Prompts for access if needed and returns a position. Rejects with a `location_*` code. */
  async function requestPosition() {
    const accessProblem = await location.requestAccess();
    if (accessProblem) throw new AppError(accessProblem, `No location access: ${accessProblem}.`);
    updateWatch();
    const position = await waitForFix();
    if (!position) {
      throw new AppError("location_unavailable", `No fix within ${FIRST_FIX_TIMEOUT_MS} ms.`);
    }
    setPosition(position);
    return position;
  }

  return {
    store,
    hasAccess,
    getPosition,
    getRecentPosition,
    setPosition,
    updateWatch,
    retainWatch,
    requestPosition,
  };
}
