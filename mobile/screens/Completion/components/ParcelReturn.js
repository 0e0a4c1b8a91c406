import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { Button } from "../../../components/Button.js";
import { DeliveryLayout } from "../../../components/DeliveryLayout.js";
import { Destination } from "../../../components/Destination.js";
import { IconTile } from "../../../components/IconTile.js";
import { Notice } from "../../../components/Notice.js";
import { ParcelBadge } from "../../../components/ParcelBadge.js";
import { TapGuard } from "../../../components/TapGuard.js";
import { COLORS, SPACING } from "../../../constants/theme.js";
import { useConfirm } from "../../../context/ConfirmContext.js";
import { useCallPhone } from "../../../hooks/useCallPhone.js";
import { useDeliverySupport } from "../../../hooks/useDeliverySupport.js";

function ReturnActions({ delivery, onDismiss }) {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const requestConfirmation = useConfirm();

  async function confirmReturn() {
    const isConfirmed = await requestConfirmation({
      hasTapGuard: true,
      icon: "store-check-outline",
      title: t("delivery.returnParcel.confirmTitle"),
      message: t("delivery.returnParcel.confirmMessage"),
      confirmLabel: t("delivery.returnParcel.confirm"),
      cancelLabel: t("delivery.notYet"),
    });
    if (isConfirmed) onDismiss();
  }

  return (
    <TapGuard style={styles.buttons}>
      <Button
        label={t("delivery.callMerchant")}
        icon="phone"
        variant="secondary"
        isCompact
        onPress={() => callPhone(delivery.merchantPhone)}
      />
      <Button label={t("delivery.returnParcel.done")} icon="check-bold" onPress={confirmReturn} />
    </TapGuard>
  );
}

/** A cancellation after pickup: where to take the parcel back. */
export function ParcelReturn({ outcome: { type, delivery }, onDismiss }) {
  const { t } = useTranslation();
  const contactSupport = useDeliverySupport(delivery);

  return (
    <DeliveryLayout
      delivery={delivery}
      leg="return"
      title={t("delivery.returnParcel.title")}
      subtitle={t("delivery.returnParcel.subtitle")}
      trailing={<IconTile icon="arrow-u-left-top" tone="brand" />}
      footer={<ReturnActions delivery={delivery} onDismiss={onDismiss} />}
    >
      {type === "cancelled" && (
        <Notice
          tone="danger"
          title={t("delivery.reasons.reviewer_cancelled")}
          actionLabel={t("delivery.returnParcel.alreadyDelivered")}
          onAction={contactSupport}
        />
      )}
      <AppText variant="label" color={COLORS.textMuted} style={styles.label}>
        {t("delivery.returnParcel.destination")}
      </AppText>
      <Destination name={delivery.merchantName} address={delivery.pickupAddress} />
      <ParcelBadge delivery={delivery} />
    </DeliveryLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.md },
  label: { marginBottom: -SPACING.sm },
});
