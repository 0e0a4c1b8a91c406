export default {
  title: "Deliveries",
  detailTitle: "Delivery {{reference}}",
  search: "8-character reference",
  views: {
    all: "All",
    flagged: "Flagged",
    unassigned: "Waiting",
    active: "Under way",
    delivered: "Delivered",
    cancelled: "Cancelled",
  },
  columns: {
    reference: "Reference",
    trip: "Trip",
    courier: "Courier",
    earning: "Earning (GNF)",
    state: "State",
  },
  states: {
    open: "Waiting",
    offered: "Offered",
    accepted: "Accepted",
    at_pickup: "At pickup",
    picked_up: "Picked up",
    delivered: "Delivered",
    cancelled: "Cancelled",
  },
  empty: {
    title: "No deliveries yet",
    description: "They will appear here as soon as a merchant requests one.",
  },
  noMatch: {
    title: "No delivery matches",
    description: "Try another state or other dates, or check the reference.",
  },
  fields: {
    pickup: "Pickup",
    dropOff: "Drop-off",
    earning: "Courier’s earning",
    distance: "Distance",
    orderReference: "Order",
    parcel: "Parcel",
    externalId: "Merchant’s reference",
  },
  distance: "{{kilometers, number(maximumFractionDigits: 1)}} km",
  noCourier: "No courier",
  flags: {
    unassigned_timeout: {
      label: "No courier yet",
      advice: "Nobody accepted it within 10 minutes. It will be cancelled after an hour.",
    },
    contact_timeout: {
      label: "No signal",
      advice:
        "The courier’s phone has been silent for 10 minutes. Call the courier, then the customer.",
    },
    step_timeout: {
      label: "No progress",
      advice: "No step for an hour. Call the courier.",
    },
    problem_after_pickup: {
      label: "Parcel to return",
      advice: "The courier cancelled after pickup. Check that the merchant has the parcel back.",
    },
    cancellation_refused: {
      label: "Cancellation requested",
      advice: "The merchant tried to cancel after acceptance. Call the courier before you decide.",
    },
    far_from_drop_off: {
      label: "Far from drop-off",
      advice: "Marked delivered over 500 m from the address. Check with the customer.",
    },
  },
  problems: {
    merchant_closed: "Merchant closed",
    order_cancelled: "Order cancelled",
    customer_unreachable: "Customer unreachable",
    wrong_address: "Wrong address",
    parcel_problem: "Parcel damaged or too large",
    vehicle_problem: "Breakdown or accident",
    other: "Other problem",
  },
  timeline: {
    title: "Timeline",
    created: "Request received",
    offers: {
      pending: "Offer pending",
      accepted: "Offer accepted",
      declined: "Offer declined",
      expired: "Offer expired",
    },
    distanceToPickup: "{{distance}} away",
    cancelledBy: {
      courier: "Cancelled by the courier",
      reviewer: "Cancelled by the team",
      merchant: "Cancelled by the merchant",
      system: "Cancelled: no courier accepted",
    },
    handled: "Handled by {{name}}",
  },
  handle: {
    action: "Mark as handled",
    success: "Flag handled.",
  },
  cancel: {
    action: "Cancel the delivery",
    title: "End this delivery?",
    description:
      "It will be cancelled, and {{name}} will earn nothing. Call first: they may be delivering without a connection.",
    label: "End the delivery",
    success: "Delivery cancelled.",
  },
  cancelUnassigned: {
    title: "$t(deliveries.cancel.title)",
    description: "It will be cancelled and no longer offered to couriers.",
    label: "$t(deliveries.cancel.label)",
    success: "$t(deliveries.cancel.success)",
  },
  deliver: {
    action: "Mark delivered",
    title: "Mark this delivery as delivered?",
    description:
      "{{name}} will be credited {{amount}}. Check first that the customer has the parcel. This is final.",
    label: "Credit the courier",
    success: "Delivery completed and earning credited.",
  },
};
