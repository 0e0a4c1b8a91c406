export default {
  heading: "New delivery · you earn",
  announcement: "New delivery: {{earning}}. {{merchantName}}, {{distance}} away.",
  remainingTime_one: "{{count}} second to answer",
  remainingTime_other: "{{count}} seconds to answer",
  toPickup: "to pickup",
  trip: "trip",
  duration: "estimated",
  accept: "Accept",
  decline: "Decline",
  expired: {
    title: "Offer expired",
    message: "The time to answer ran out. Stay online to get the next one.",
  },
  taken: {
    title: "Delivery no longer available",
    message: "Another courier took it, or the merchant cancelled it.",
  },
};
