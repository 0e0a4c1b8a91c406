import { formatGnf, POSITION_TIMEOUT_MS } from "@kolikry/domain";
import { createStore } from "zustand/vanilla";
import { createChangeFilter } from "./changeFilter.js";
import { selectActiveDelivery } from "./deliveryState.js";
import { isOfferOpen } from "./offers.js";

/** Controls the ringer, the local notifications and the display's keep-awake flag. */
export function createAlerts({ device, i18n, courier, offers, deliveries, supportMail }) {
  const { appState, display, notifications, ringer } = device;
  const store = createStore(() => ({ areNotificationsBlocked: false }));

  /** `id` names the texts in the `system` catalogue. A notification replaces one of the same id. */
  function showNotification(id, { values, channel = "status", delayMs } = {}) {
    const title = i18n.t(`system.${id}.title`, values);
    const body = i18n.t(`system.${id}.body`, values);
    return notifications.showNotification({ id, channel, title, body, delayMs });
  }

  const setKeepAwake = createChangeFilter(display.setKeepAwake, false);
  const setRinging = createChangeFilter(
    (isOn) => (isOn ? ringer.startRinging() : ringer.stopRinging()),
    false,
  );
  const setNotifiedOffer = createChangeFilter((offer) => {
    if (!offer) return notifications.dismissNotification("offer");
    const { earningGnf, merchantName, pickupAddress } = offer.delivery;
    const values = { earning: formatGnf(earningGnf), merchantName, pickupAddress };
    return showNotification("offer", { values, channel: "offers" });
  });

  function updateAlerts() {
    const offerState = offers.store.getState();
    const isUnanswered = offerState.status === "pending" && !offerState.error;
    const hasDelivery = selectActiveDelivery(deliveries.store.getState()) !== null;
    // On iOS the app stays active behind the mail composer, which covers the offer sheet.
    const isSheetHidden = !appState.isActive() || supportMail.store.getState().isComposerOpen;
    setRinging(isUnanswered);
    setNotifiedOffer(isUnanswered && isSheetHidden ? offerState.offer : null);
    // Android sets this flag on the current activity, and there may be none in the background.
    setKeepAwake(appState.isActive() && (isOfferOpen(offerState) || hasDelivery));
  }

  /**
   * Schedules the "you are offline" notification for when the server will time the courier out.
   * Each accepted position postpones it, so it also rings if the system has killed the app.
   */
  function rescheduleOfflineAlert() {
    const isAwaitingOffers = courier.getData()?.isOnline && !deliveries.getServerDelivery();
    if (!isAwaitingOffers) return notifications.dismissNotification("offline");
    return showNotification("offline", { delayMs: POSITION_TIMEOUT_MS });
  }

  function handleCourierChange(current, previous) {
    if (!previous || current?.isOnline === previous.isOnline) return;
    const hasTimedOut = current?.offlineReason === "position_timeout";
    if (hasTimedOut && !deliveries.getServerDelivery()) showNotification("offline");
    else rescheduleOfflineAlert();
  }

  function handleDeliveryChange({ serverDelivery, outcome }, previous) {
    updateAlerts();
    if (serverDelivery && !previous.serverDelivery) rescheduleOfflineAlert();
    const wasCancelled =
      previous.serverDelivery && !serverDelivery && outcome?.type === "cancelled";
    if (wasCancelled && !appState.isActive()) {
      showNotification("cancelled", { values: { merchantName: outcome.delivery.merchantName } });
    }
  }

  async function requestPermission() {
    const isAllowed = await notifications.requestPermission({
      offers: i18n.t("system.channels.offers"),
      status: i18n.t("system.channels.status"),
    });
    store.setState({ areNotificationsBlocked: !isAllowed });
  }

  async function checkPermission() {
    store.setState({ areNotificationsBlocked: !(await notifications.hasPermission()) });
  }

  offers.store.subscribe(updateAlerts);
  supportMail.store.subscribe(updateAlerts);
  deliveries.store.subscribe(handleDeliveryChange);
  courier.subscribe(handleCourierChange);
  return { store, updateAlerts, rescheduleOfflineAlert, requestPermission, checkPermission };
}
