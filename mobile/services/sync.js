import { createEventSocket } from "./eventSocket.js";

/** Keeps the phone's state equal to the server's during a session, by events and refetches. */
export function createSync(services) {
  const { config, device, session, connectivity } = services;
  const { courier, wallet, offers, deliveries, records, uploads, language } = services;

  const frameHandlers = {
    // Events are not replayed, so anything may have changed while the socket was closed.
    ready: synchronizeState,
    offer: offers.applyOffer,
    wallet: wallet.setData,
    status(data) {
      courier.setData(data);
      // The phone's own changes cause no event, so a delayed event could otherwise undo one.
      courier.refreshData();
    },
    delivery: deliveries.applyDelivery,
  };

  const socket = createEventSocket({
    config,
    device,
    session,
    onFrame({ type, data }) {
      connectivity.setConnected(true);
      frameHandlers[type]?.(data);
    },
    // Some networks block only WebSockets, so an HTTP request decides whether the server is down.
    onConnectFailure: courier.refreshData,
  });

  function synchronizeState() {
    deliveries.flushQueue();
    offers.refreshOffer();
    deliveries.refreshDelivery();
    courier.refreshData();
    wallet.refreshData();
    records.refetchFailedQueries();
    uploads.retryInterruptedUploads();
  }

  function startSync() {
    socket.openSocket();
    synchronizeState();
    language.syncLanguage();
  }

  /** Reconnects and refetches after the app has resumed or the network has returned. */
  function resumeSync() {
    if (!session.isSignedIn()) return;
    socket.skipBackoff();
    socket.checkConnection();
    synchronizeState();
  }

  function stopSync() {
    socket.closeSocket();
    courier.cancelRetry();
    wallet.cancelRetry();
    offers.resetOffers();
    deliveries.cancelRetries();
    uploads.abortUploads();
    language.cancelRetry();
  }

  function checkDeadlines() {
    socket.checkDeadline();
    offers.checkDeadline();
  }

  wallet.subscribe((current, previous) => {
    if (current && previous) records.invalidateQueries();
  });
  // After one failed request, a pong clears the banner and a missing pong starts a reconnect.
  connectivity.store.subscribe(({ isConnected }) => {
    if (!isConnected) socket.checkConnection();
  });

  return { startSync, resumeSync, stopSync, checkDeadlines };
}
