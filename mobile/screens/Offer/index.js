import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "../../components/BottomSheet.js";
import { Button } from "../../components/Button.js";
import { RouteStops } from "../../components/RouteStops.js";
import { StatusMessage } from "../../components/StatusMessage.js";
import { TapGuard } from "../../components/TapGuard.js";
import { useOffer } from "../../hooks/useOffer.js";
import { OfferActions } from "./components/OfferActions.js";
import { OfferHeader } from "./components/OfferHeader.js";
import { OfferMap } from "./components/OfferMap.js";
import { TripFigures } from "./components/TripFigures.js";
import { useOfferAnnouncement } from "./hooks/useOfferAnnouncement.js";

const AUTO_DISMISS_DELAY_MS = 4000;
const ENDED_STATUS_ICONS = { expired: "timer-off-outline", taken: "package-variant-remove" };

export function OfferSheet() {
  const { t } = useTranslation();
  const { error, accept, decline, dismiss, ...current } = useOffer();
  // The last offer stays on the sheet during its exit animation.
  const [displayed, setDisplayed] = useState(current);
  if (
    current.offer &&
    (current.offer !== displayed.offer ||
      current.status !== displayed.status ||
      current.deadlineMs !== displayed.deadlineMs)
  ) {
    setDisplayed(current);
  }
  const shouldDismiss = current.status in ENDED_STATUS_ICONS;

  useOfferAnnouncement(current);
  useEffect(() => {
    if (!shouldDismiss) return undefined;
    const timer = setTimeout(dismiss, AUTO_DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [shouldDismiss, dismiss]);

  const { offer, status, deadlineMs } = displayed;
  if (!offer) return null;
  const hasEnded = status in ENDED_STATUS_ICONS;

  return (
    <BottomSheet
      isUrgent
      isVisible={current.offer !== null}
      background={<OfferMap offer={offer} />}
      header={
        !hasEnded && (
          <OfferHeader
            key={offer.id}
            earningGnf={offer.delivery.earningGnf}
            deadlineMs={deadlineMs}
          />
        )
      }
      footer={
        <TapGuard resetKey={`${offer.id}:${hasEnded}`}>
          {hasEnded ? (
            <Button label={t("common.continue")} variant="dark" onPress={() => dismiss()} />
          ) : (
            <OfferActions
              isAccepting={status === "accepting"}
              error={error}
              onAccept={accept}
              onDecline={decline}
            />
          )}
        </TapGuard>
      }
    >
      {hasEnded ? (
        <StatusMessage
          icon={ENDED_STATUS_ICONS[status]}
          iconSize={64}
          title={t(`offer.${status}.title`)}
          message={t(`offer.${status}.message`)}
        />
      ) : (
        <>
          <TripFigures offer={offer} />
          <RouteStops delivery={offer.delivery} />
        </>
      )}
    </BottomSheet>
  );
}
