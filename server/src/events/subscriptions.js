import { authenticateCourier } from "../auth/sessions.js";
import { getCourier } from "../couriers/service.js";
import { getDelivery } from "../deliveries/service.js";
import { getCurrentOffer } from "../offers/service.js";
import { ApiError } from "../platform/errors.js";
import { listenForEvents } from "../platform/events.js";
import { getWallet } from "../wallet/service.js";
import { closeWithError, sendFrame, TRY_AGAIN_CLOSE_CODE } from "./socket.js";

// A phone that changes network leaves dead sockets behind.
const MAX_SOCKETS_PER_COURIER = 3;

const DATA_LOADERS = {
  offer: getCurrentOffer,
  wallet: getWallet,
  status: getCourier,
  delivery: getDelivery,
};

/** Forwards published events to the sockets that are connected to this process. */
export async function createSubscriptions(dependencies) {
  const subscribersByCourierId = new Map();

  async function deliverEvent({ socket, token }, { type, courierId, deliveryId }) {
    if (type === "session") {
      await authenticateCourier(dependencies, token);
    } else {
      const data = await DATA_LOADERS[type](dependencies, courierId, deliveryId);
      sendFrame(socket, { type, data });
    }
  }

  // One event at a time per socket, so that older data never follows newer data.
  function enqueueEvent(subscriber, event) {
    subscriber.queue = subscriber.queue
      .then(() => deliverEvent(subscriber, event))
      .catch((error) => closeWithError(dependencies.logger, subscriber.socket, error));
  }

  function listSubscribers(courierId) {
    return subscribersByCourierId.get(courierId) ?? [];
  }

  function removeSubscriber(courierId, subscriber) {
    const remainingSubscribers = listSubscribers(courierId).filter((other) => other !== subscriber);
    if (remainingSubscribers.length === 0) subscribersByCourierId.delete(courierId);
    else subscribersByCourierId.set(courierId, remainingSubscribers);
  }

  const listener = await listenForEvents(dependencies, {
    onEvent(event) {
      listSubscribers(event.courierId).forEach((subscriber) => enqueueEvent(subscriber, event));
    },
    // Phones refetch when they reconnect, which recovers the events missed meanwhile.
    onDisconnect() {
      const subscribers = [...subscribersByCourierId.values()].flat();
      subscribers.forEach(({ socket }) => socket.close(TRY_AGAIN_CLOSE_CODE));
    },
  });

  /** Sends `socket` the events of the courier who owns `token`, until it closes. */
  async function subscribeSocket(socket, token) {
    const courierId = await authenticateCourier(dependencies, token);
    if (!listener.isListening()) throw new ApiError("service_unavailable", "LISTEN is down");
    if (socket.readyState !== socket.OPEN) return;

    const subscriber = { socket, token, queue: Promise.resolve() };
    const subscribers = [subscriber, ...listSubscribers(courierId)];
    subscribers.splice(MAX_SOCKETS_PER_COURIER).forEach((oldest) => oldest.socket.terminate());
    subscribersByCourierId.set(courierId, subscribers);
    socket.on("close", () => removeSubscriber(courierId, subscriber));
    sendFrame(socket, { type: "ready" });
    // The session can have ended between the authentication and the subscription.
    enqueueEvent(subscriber, { type: "session" });
  }

  return { subscribeSocket, close: listener.close };
}
