import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BottomSheet } from "../../components/BottomSheet.js";
import { Button } from "../../components/Button.js";
import { RouteStops } from "../../components/RouteStops.js";
import { StatusMessage } from "../../components/StatusMessage.js";
import { TapGuard } from "../../components/TapGuard.js";
import { SPACING } from "../../constants/theme.js";
import { OfferActions } from "./components/OfferActions.js";
import { OfferHeader } from "./components/OfferHeader.js";
import { OfferMap } from "./components/OfferMap.js";
import { TripFigures } from "./components/TripFigures.js";
import { useOfferSheet } from "./hooks/useOfferSheet.js";

const ENDED_STATUS_ICONS = { expired: "timer-off-outline", taken: "package-variant-remove" };

export function OfferSheet() {
  const { t } = useTranslation();
  const {
    offer,
    status,
    deadlineMs,
    error,
    isVisible,
    hasEnded,
    acceptOffer,
    declineOffer,
    dismissOffer,
  } = useOfferSheet();
  if (!offer) return null;

  return (
    <BottomSheet
      isUrgent
      isVisible={isVisible}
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
        <TapGuard resetKey={`${offer.id}:${hasEnded}`} style={styles.footer}>
          {hasEnded ? (
            <Button label={t("common.continue")} variant="dark" onPress={() => dismissOffer()} />
          ) : (
            <OfferActions
              isAccepting={status === "accepting"}
              error={error}
              onAccept={acceptOffer}
              onDecline={declineOffer}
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

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.xs },
});
