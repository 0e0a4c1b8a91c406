import { PROBLEM_REASONS } from "@kolikry/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../../components/Badge.js";
import { BottomSheet } from "../../../components/BottomSheet.js";
import { Button } from "../../../components/Button.js";
import { ConfirmDialog } from "../../../components/ConfirmDialog.js";
import { ListRow } from "../../../components/ListRow.js";
import { SPACING } from "../../../constants/theme.js";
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
  const [selectedReason, setSelectedReason] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);

  function selectReason(reason) {
    onClose();
    setSelectedReason(reason);
    setIsConfirming(true);
  }

  function confirmProblem() {
    setIsConfirming(false);
    onReport(selectedReason);
  }

  function openSupportMail() {
    onClose();
    contactSupport();
  }

  return (
    <>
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
      <ConfirmDialog
        hasTapGuard
        isVisible={isConfirming}
        icon="alert-outline"
        tone="danger"
        title={t("delivery.problem.confirmTitle")}
        message={t(
          delivery.state === "picked_up"
            ? "delivery.problem.afterPickup"
            : "delivery.problem.beforePickup",
        )}
        details={
          selectedReason && (
            <Badge label={t(`delivery.reasons.${selectedReason}`)} style={styles.selectedReason} />
          )
        }
        confirmLabel={t("delivery.problem.confirm")}
        cancelLabel={t("delivery.problem.keep")}
        onConfirm={confirmProblem}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reason: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
  selectedReason: { alignSelf: "center", marginBottom: SPACING.xs },
});
