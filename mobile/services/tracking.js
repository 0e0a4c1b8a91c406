import { createStore } from "zustand/vanilla";
import { createSerialExecutor } from "./serialExecutor.js";

/** Runs the location sources during a shift, and holds their current restrictions. */
export function createTracking({ device: { location, appState }, i18n, position }) {
  const store = createStore(() => ({ trackingProblem: null, isForegroundOnly: false }));
  const enqueueOperation = createSerialExecutor();
  let releaseWatch = null;
  let hasBackgroundUpdates = false;

  async function startBackgroundUpdates() {
    try {
      await location.startBackgroundUpdates({
        title: i18n.t("system.tracking.title"),
        body: i18n.t("system.tracking.body"),
      });
      hasBackgroundUpdates = true;
    } catch {
      hasBackgroundUpdates = false;
    }
    store.setState({ isForegroundOnly: !hasBackgroundUpdates });
  }

  /** Checks location access, and restarts a source that has stopped. Returns true with access. */
  function checkSources() {
    return enqueueOperation(async () => {
      if (!releaseWatch) return false;
      const trackingProblem = await location.checkAccess();
      if (trackingProblem !== store.getState().trackingProblem) {
        store.setState({ trackingProblem });
        hasBackgroundUpdates = false;
        await position.updateWatch();
      }
      if (trackingProblem) return false;
      // Under the "while using" permission, background updates can start only in the foreground.
      if (!hasBackgroundUpdates && appState.isActive()) await startBackgroundUpdates();
      return true;
    });
  }

  function startTracking() {
    releaseWatch ??= position.retainWatch();
    return checkSources();
  }

  /** Also stops a background task that the system kept from an earlier launch. */
  function stopTracking() {
    releaseWatch?.();
    releaseWatch = null;
    return enqueueOperation(async () => {
      hasBackgroundUpdates = false;
      store.setState(store.getInitialState());
      await location.stopBackgroundUpdates();
    });
  }

  return { store, startTracking, stopTracking, checkSources };
}
