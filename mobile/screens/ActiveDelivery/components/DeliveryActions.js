import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ErrorNotice } from "../../../components/ErrorNotice.js";
import { COLORS, SPACING } from "../../../constants/theme.js";
import { useCallPhone } from "../../../hooks/useCallPhone.js";
import { useStepSubmission } from "../hooks/useStepSubmission.js";
import { ActionTile } from "./ActionTile.js";
import { ProblemSheet } from "./ProblemSheet.js";
import { StepButton } from "./StepButton.js";

export function DeliveryActions({ delivery }) {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const { recordStep, error } = useStepSubmission();
  const [isProblemSheetVisible, setIsProblemSheetVisible] = useState(false);

  return (
    <>
      <ErrorNotice error={error} />
      <View style={styles.tiles}>
        <ActionTile
          icon="phone"
          label={t("delivery.merchant")}
          accessibilityLabel={t("delivery.callMerchant")}
          onPress={() => callPhone(delivery.merchantPhone)}
        />
        <ActionTile
          icon="phone"
          label={t("delivery.customer")}
          accessibilityLabel={t("delivery.callCustomer")}
          onPress={() => callPhone(delivery.customerPhone)}
        />
        <ActionTile
          icon="alert-outline"
          label={t("delivery.problem.button")}
          color={COLORS.dangerText}
          onPress={() => setIsProblemSheetVisible(true)}
        />
      </View>
      <StepButton delivery={delivery} onStep={recordStep} />
      <ProblemSheet
        delivery={delivery}
        isVisible={isProblemSheetVisible}
        onClose={() => setIsProblemSheetVisible(false)}
        onReport={(reason) => recordStep("cancelled", reason)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: SPACING.sm, marginBottom: SPACING.xs },
});
