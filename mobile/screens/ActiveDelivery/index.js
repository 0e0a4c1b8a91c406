import { useTranslation } from "react-i18next";
import { Amount } from "../../components/Amount.js";
import { DeliveryLayout } from "../../components/DeliveryLayout.js";
import { Destination } from "../../components/Destination.js";
import { DeviceNotice } from "../../components/DeviceNotice.js";
import { ParcelBadge } from "../../components/ParcelBadge.js";
import { useActiveDelivery } from "../../hooks/useActiveDelivery.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useOnlineSwitch } from "../../hooks/useOnlineSwitch.js";
import { DeliveryActions } from "./components/DeliveryActions.js";
import { ParcelCard } from "./components/ParcelCard.js";
import { StepProgress } from "./components/StepProgress.js";

function describeLeg(delivery, t, { formatDistance, formatDuration }) {
  if (delivery.state === "at_pickup") {
    return t("delivery.upcomingTrip", { distance: formatDistance(delivery.tripMeters) });
  }
  const isPickupLeg = delivery.state === "accepted";
  return t("delivery.estimate", {
    distance: formatDistance(isPickupLeg ? delivery.distanceToPickupMeters : delivery.tripMeters),
    duration: formatDuration(isPickupLeg ? delivery.pickupSeconds : delivery.tripSeconds),
  });
}

export function ActiveDeliveryScreen() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { delivery } = useActiveDelivery();
  const { trackingProblem, isForegroundOnly } = useOnlineSwitch();
  if (!delivery) return null;

  const { state } = delivery;
  const noticeCode = trackingProblem ?? (isForegroundOnly ? "foreground_only" : null);

  return (
    <DeliveryLayout
      delivery={delivery}
      leg={state === "accepted" ? "pickup" : "trip"}
      title={t(`delivery.states.${state}.instruction`)}
      subtitle={describeLeg(delivery, t, formatters)}
      trailing={<Amount amountGnf={delivery.earningGnf} />}
      footer={<DeliveryActions delivery={delivery} />}
    >
      <StepProgress state={state} />
      {state === "at_pickup" && <ParcelCard delivery={delivery} />}
      {state === "picked_up" ? (
        <Destination
          name={delivery.customerName ?? t("delivery.customer")}
          address={delivery.dropAddress}
        />
      ) : (
        <Destination name={delivery.merchantName} address={delivery.pickupAddress} />
      )}
      {noticeCode && <DeviceNotice code={noticeCode} />}
      {state !== "at_pickup" && <ParcelBadge delivery={delivery} />}
    </DeliveryLayout>
  );
}
