import { formatGnf } from "@kolikry/domain";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters.js";

/** Has the screen reader announce `offer` when it arrives, and again if it expires or is taken. */
export function useOfferAnnouncement({ offer, status, hasEnded }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  function getAnnouncement() {
    if (!offer) return null;
    if (hasEnded) return t(`offer.${status}.title`);
    return t("offer.announcement", {
      earning: formatGnf(offer.delivery.earningGnf),
      merchantName: offer.delivery.merchantName,
      distance: formatDistance(offer.distanceToPickupMeters),
    });
  }

  const announcement = getAnnouncement();
  const offerId = offer?.id;
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement, offerId]);
}
