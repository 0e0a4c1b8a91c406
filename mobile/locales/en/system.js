export default {
  channels: { offers: "Delivery offers", status: "Shift alerts" },
  tracking: {
    title: "You are online",
    body: "Kolikry uses your position to find deliveries near you.",
  },
  offer: {
    title: "New delivery · {{earning}}",
    body: "{{merchantName}} · {{pickupAddress}}",
  },
  offline: {
    title: "You are now offline",
    body: "We stopped receiving your position. Open Kolikry to go back online, and check your network and battery settings.",
  },
  cancelled: {
    title: "Delivery cancelled",
    body: "The delivery for {{merchantName}} was cancelled. Open Kolikry to see what to do.",
  },
};
