import { createStore } from "zustand/vanilla";
import { createRetryingTask } from "./retry.js";
import { createTimer } from "./timer.js";

const NO_OFFER = { offer: null, status: null, deadlineMs: null, error: null };
const STATUS_BY_REFUSAL = { offer_expired: "expired", offer_taken: "taken", not_found: "taken" };

export function isOfferOpen({ status }) {
  return status === "pending" || status === "accepting";
}

/** Holds the offer on screen. `status` is "pending", "accepting", "expired", "taken" or null. */
export function createOffers({ device, api, deliveries }) {
  const store = createStore(() => NO_OFFER);
  const expiryTimer = createTimer();
  const refreshTask = createRetryingTask(fetchCurrentOffer);
  let lastOfferId = null;
  let updateCount = 0;

  function dismissOffer() {
    expiryTimer.stopTimer();
    store.setState(NO_OFFER);
  }

  function endOffer(status) {
    expiryTimer.stopTimer();
    store.setState(device.appState.isActive() ? { status, error: null } : NO_OFFER);
  }

  function expireOffer() {
    // While an accept is in flight, its response decides.
    if (store.getState().status !== "pending") return;
    endOffer("expired");
    // The offer may have ended because a delayed accept reached the server.
    deliveries.refreshDelivery();
  }

  function showOffer(offer, deadlineMs, error = null) {
    expiryTimer.startTimer(Math.max(0, deadlineMs - Date.now()), expireOffer);
    store.setState({ offer, status: "pending", deadlineMs, error });
  }

  /** Applies the server's current offer, which is null when there is none. */
  function applyOffer(offer) {
    updateCount += 1;
    if (!offer) return expireOffer();
    // `expiresAt` is not used, because the phone's clock may be wrong.
    const deadlineMs = Date.now() + offer.remainingMs;
    const current = store.getState();
    if (offer.id !== lastOfferId) {
      lastOfferId = offer.id;
      showOffer(offer, deadlineMs);
    } else if (current.status === "pending" && deadlineMs < current.deadlineMs) {
      // The first copy of this offer was delayed in transit.
      showOffer(current.offer, deadlineMs, current.error);
    }
  }

  async function fetchCurrentOffer() {
    const updateCountBefore = updateCount;
    const offer = await api.getCurrentOffer();
    if (updateCount === updateCountBefore) applyOffer(offer);
  }

  /** Fetches the offer if `offerId`, from a position report, reveals a missed event. */
  async function checkOfferId(offerId) {
    const hasMissedEvent = offerId ? offerId !== lastOfferId : isOfferOpen(store.getState());
    if (hasMissedEvent) await refreshTask.runTask();
  }

  async function acceptOffer() {
    const { offer, status, deadlineMs } = store.getState();
    if (status !== "pending") return;
    store.setState({ status: "accepting", error: null });
    try {
      deliveries.applyDelivery(await api.acceptOffer(offer.id));
      // The offer is still shown only if its delivery was cancelled meanwhile.
      if (store.getState().offer === offer) endOffer("taken");
    } catch (error) {
      const endStatus = STATUS_BY_REFUSAL[error.code];
      // Only the response may have been lost.
      if (!endStatus) await deliveries.refreshDelivery();
      if (store.getState().offer !== offer) return;
      if (endStatus) endOffer(endStatus);
      else showOffer(offer, deadlineMs, error);
    }
  }

  async function declineOffer() {
    const { offer, status } = store.getState();
    if (status !== "pending") return;
    dismissOffer();
    // If the request is lost, the offer expires on the server.
    await api.declineOffer(offer.id).catch(() => {});
    // An earlier accept that timed out may have reached the server first.
    await deliveries.refreshDelivery();
  }

  function resetOffers() {
    refreshTask.cancelRetry();
    dismissOffer();
    lastOfferId = null;
  }

  deliveries.store.subscribe(({ serverDelivery }) => {
    if (serverDelivery && serverDelivery.id === store.getState().offer?.delivery.id) dismissOffer();
  });

  return {
    store,
    applyOffer,
    checkOfferId,
    acceptOffer,
    declineOffer,
    dismissOffer,
    resetOffers,
    refreshOffer: refreshTask.runTask,
    checkDeadline: expiryTimer.fireTimerIfDue,
  };
}
