import { getOnlineRefusal } from "@kolikry/domain";
import { createStore } from "zustand/vanilla";
import { createChangeFilter } from "./changeFilter.js";
import { AppError, getErrorCode } from "./errors.js";
import { createPositionReporter } from "./positionReporter.js";

/** Runs the online switch, and tracks the courier while they are online or delivering. */
export function createShift(dependencies) {
  const { device, api, session, courier, deliveries } = dependencies;
  const { offers, position, tracking, alerts } = dependencies;
  const store = createStore(() => ({ phase: "idle", problem: null }));
  const reporter = createPositionReporter({ api, position, tracking, onResponse: handleReport });

  /** The response to a position report reveals the events that a dead socket has missed. */
  function handleReport({ isOnline, offerId }) {
    return Promise.all([
      isOnline !== courier.getData().isOnline && courier.refreshData(),
      isOnline && alerts.rescheduleOfflineAlert(),
      offers.checkOfferId(offerId),
      deliveries.flushQueue(),
    ]);
  }

  /** A delivery that continues on another phone has not been through the prompts of `goOnline`. */
  async function requestMissingPermissions() {
    if (!device.appState.isActive() || (await position.hasAccess())) return;
    await device.location.requestAccess();
    await alerts.requestPermission();
    await checkPermissions();
  }

  const setWorking = createChangeFilter((isWorking) => {
    if (isWorking) {
      tracking.startTracking();
      reporter.startReporting();
      requestMissingPermissions();
    } else {
      reporter.stopReporting();
      tracking.stopTracking();
    }
  });

  function updateTracking() {
    // While loading, a background task from an earlier launch must keep running.
    if (session.store.getState().status === "loading") return;
    const isOnline = Boolean(courier.getData()?.isOnline);
    setWorking(session.isSignedIn() && (isOnline || deliveries.getServerDelivery() !== null));
  }

  async function runTransition(phase, transition) {
    if (store.getState().phase !== "idle") return;
    store.setState({ phase, problem: null });
    try {
      await transition();
      store.setState({ phase: "idle" });
    } catch (error) {
      store.setState({ phase: "idle", problem: getErrorCode(error) });
    }
  }

  function goOnline() {
    return runTransition("locating", async () => {
      // Checked first, so that a courier who cannot work is not asked for permissions.
      const refusal = getOnlineRefusal(courier.getData(), Date.now());
      if (refusal) throw new AppError(refusal, `The courier cannot go online: ${refusal}.`);
      const { lat, lon } = await position.requestPosition();
      await alerts.requestPermission();
      store.setState({ phase: "sending" });
      await courier.setOnline({ isOnline: true, lat, lon });
    });
  }

  function goOffline() {
    return runTransition("sending", () => courier.setOnline({ isOnline: false }));
  }

  function dismissProblem() {
    store.setState({ problem: null });
  }

  /** Reads the permissions again, because the courier can change them in the system settings. */
  async function checkPermissions() {
    position.updateWatch();
    tracking.checkSources();
    if (courier.getData()?.isOnline) alerts.checkPermission();
    const hadLocationProblem = store.getState().problem?.startsWith("location_");
    if (hadLocationProblem && (await position.hasAccess())) dismissProblem();
  }

  session.store.subscribe(updateTracking);
  deliveries.store.subscribe(updateTracking);
  courier.subscribe((current, previous) => {
    updateTracking();
    const hasStatusChanged = current?.status !== previous?.status;
    const wasApproved = hasStatusChanged && current?.status === "approved";
    if (wasApproved || current?.isOnline !== previous?.isOnline) dismissProblem();
  });

  return {
    store,
    goOnline,
    goOffline,
    dismissProblem,
    checkPermissions,
    reportPositionIfDue: reporter.reportPositionIfDue,
    stopReporting: reporter.stopReporting,
  };
}
