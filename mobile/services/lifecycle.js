import { createSync } from "./sync.js";

/** Starts and stops the services on changes of the app state, the session and the network. */
export function createLifecycle(services) {
  const { device, queryCache, session, connectivity, courier, deliveries } = services;
  const { position, shift, alerts, uploads, application, language } = services;
  const sync = createSync(services);
  let startup = null;
  let deviceSubscriptions = [];

  function clearPersonalData() {
    deliveries.setCourierId(null);
    queryCache.queryClient.clear();
    application.clearDraft();
    uploads.clearUploads();
  }

  function handleSessionChange({ status }) {
    if (status === "signed_in") {
      deliveries.setCourierId(courier.getData().id);
      sync.startSync();
      uploads.resumeUploads();
      shift.checkPermissions();
      return;
    }
    sync.stopSync();
    if (status === "signed_out") clearPersonalData();
  }

  async function handleAppStateChange(isActive) {
    sync.checkDeadlines();
    alerts.updateAlerts();
    if (!isActive) return;
    uploads.recoverPendingPhoto();
    shift.checkPermissions();
    await connectivity.checkNetwork();
    sync.resumeSync();
  }

  function handleNetworkChange(isConnected) {
    connectivity.setConnected(isConnected);
    if (isConnected) sync.resumeSync();
  }

  async function restoreState() {
    const stores = [deliveries.store, application.store, uploads.fileStore, language.store];
    await Promise.all([queryCache.restoreCache(), ...stores.map((store) => store.restoreState())]);
    connectivity.checkNetwork();
    deviceSubscriptions = [
      device.appState.subscribe(handleAppStateChange),
      device.network.subscribe(handleNetworkChange),
    ];
    await session.restoreSession({ hasCachedCourier: courier.getData() !== undefined });
  }

  /** Resolves once the stored state is restored. It does not wait for the network. */
  function startServices() {
    startup ??= restoreState();
    return startup;
  }

  /** Stops the timers, the socket and the ringer permanently. The stored state is kept. */
  async function stopServices() {
    await startup;
    deviceSubscriptions.forEach((unsubscribe) => unsubscribe());
    session.unloadSession();
    shift.stopReporting();
  }

  /** The body of the location task. On a locked Android phone, nothing else runs periodically. */
  async function handleBackgroundPosition(latestPosition) {
    await startServices();
    position.setPosition(latestPosition);
    sync.checkDeadlines();
    await shift.reportPositionIfDue();
  }

  session.store.subscribe(handleSessionChange);
  return { startServices, stopServices, handleBackgroundPosition };
}
