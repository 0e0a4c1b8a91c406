import { PROBLEM_REASONS } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../../components/Badge.js";
import { BottomSheet } from "../../../components/BottomSheet.js";
import { Button } from "../../../components/Button.js";
import { ListRow } from "../../../components/ListRow.js";
import { SPACING } from "../../../constants/theme.js";
import { useConfirm } from "../../../context/ConfirmContext.js";
import { useDeliverySupport } from "../../../hooks/useDeliverySupport.js";

const REASON_ICONS = {
  merchant_closed: "store-off-outline",
  order_cancelled: "cart-remove",
  customer_unreachable: "phone-off-outline",
  wrong_address: "map-marker-question-outline",
  parcel_problem: "package-variant-remove",
  vehicle_problem: "wrench-outline",
  other: "dots-horizontal",
};

/** The list of reasons, followed by a confirmation. `onReport` receives the confirmed reason. */
export function ProblemSheet({ delivery, isVisible, onClose, onReport }) {
  const { t } = useTranslation();
  const contactSupport = useDeliverySupport(delivery);
  const requestConfirmation = useConfirm();
  const hasParcel = delivery.state === "picked_up";

  async function selectReason(reason) {
    onClose();
    const isConfirmed = await requestConfirmation({
      hasTapGuard: true,
      icon: "alert-outline",
      tone: "danger",
      title: t("delivery.problem.confirmTitle"),
      message: t(hasParcel ? "delivery.problem.afterPickup" : "delivery.problem.beforePickup"),
      details: <Badge label={t(`delivery.reasons.${reason}`)} style={styles.selectedReason} />,
      confirmLabel: t("delivery.problem.confirm"),
      cancelLabel: t("delivery.problem.keep"),
    });
    if (isConfirmed) onReport(reason);
  }

  function openSupportMail() {
    onClose();
    contactSupport();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t("delivery.problem.title")}
      footer={
        <Button
          label={t("common.contactSupport")}
          icon="email-outline"
          variant="text"
          onPress={openSupportMail}
        />
      }
    >
      <View>
        {PROBLEM_REASONS.map((reason) => (
          <ListRow
            key={reason}
            icon={REASON_ICONS[reason]}
            title={t(`delivery.reasons.${reason}`)}
            hasChevron
            onPress={() => selectReason(reason)}
            style={styles.reason}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
  selectedReason: { alignSelf: "center", marginBottom: SPACING.xs },
});
