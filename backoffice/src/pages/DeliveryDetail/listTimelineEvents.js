// An event is `{time, title, detail, icon, tone}`.
import {
  mdiBellOutline,
  mdiCheck,
  mdiClose,
  mdiFlagCheckered,
  mdiFlagOutline,
  mdiPackageVariantClosed,
  mdiPlus,
  mdiStorefrontOutline,
  mdiTimerSand,
} from "@mdi/js";
import { formatDistance, joinDetails } from "../../utils/details.js";

const MARKERS_BY_OFFER_RESULT = {
  pending: { icon: mdiBellOutline, tone: "warning" },
  accepted: { icon: mdiCheck, tone: "brand" },
  declined: { icon: mdiClose, tone: "neutral" },
  expired: { icon: mdiTimerSand, tone: "neutral" },
};

const STEPS = [
  { state: "at_pickup", timeField: "arrivedAt", icon: mdiStorefrontOutline, tone: "brand" },
  { state: "picked_up", timeField: "pickedUpAt", icon: mdiPackageVariantClosed, tone: "brand" },
  { state: "delivered", timeField: "deliveredAt", icon: mdiFlagCheckered, tone: "success" },
];

function describeOffer({ result, courierName, distanceToPickupMeters, createdAt, endedAt }, t) {
  const distance = t("deliveries.timeline.distanceToPickup", {
    distance: formatDistance(distanceToPickupMeters, t),
  });
  return {
    ...MARKERS_BY_OFFER_RESULT[result],
    time: endedAt ?? createdAt,
    title: t(`deliveries.timeline.offers.${result}`),
    detail: joinDetails(courierName ?? t("couriers.deleted"), distance),
  };
}

function describeCancellation({ endedAt, cancelledBy, cancelReason }, t) {
  return {
    icon: mdiClose,
    tone: "danger",
    time: endedAt,
    title: t(`deliveries.timeline.cancelledBy.${cancelledBy}`),
    detail: cancelledBy === "courier" && t(`deliveries.problems.${cancelReason}`),
  };
}

function describeHandledFlag({ flag, reviewerName, handledAt }, t) {
  return {
    icon: mdiFlagOutline,
    tone: "success",
    time: handledAt,
    title: t("deliveries.timeline.handled", { name: reviewerName }),
    detail: t(`deliveries.flags.${flag}.label`),
  };
}

/** Returns the events of `delivery`, oldest first. */
export function listTimelineEvents(delivery, t) {
  const events = [
    {
      icon: mdiPlus,
      tone: "neutral",
      time: delivery.createdAt,
      title: t("deliveries.timeline.created"),
    },
    ...delivery.offers.map((offer) => describeOffer(offer, t)),
    ...STEPS.filter(({ timeField }) => delivery[timeField]).map(
      ({ state, timeField, ...marker }) => ({
        ...marker,
        time: delivery[timeField],
        title: t(`deliveries.states.${state}`),
      }),
    ),
    ...(delivery.state === "cancelled" ? [describeCancellation(delivery, t)] : []),
    ...delivery.handledFlags.map((handledFlag) => describeHandledFlag(handledFlag, t)),
  ];
  return events.sort((first, second) => new Date(first.time) - new Date(second.time));
}
