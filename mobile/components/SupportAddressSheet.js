import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COLORS, SPACING } from "../constants/theme.js";
import { AppText } from "./AppText.js";
import { BottomSheet } from "./BottomSheet.js";
import { Button } from "./Button.js";
import { Card } from "./Card.js";
import { StatusMessage } from "./StatusMessage.js";

function SelectableValue({ label, value }) {
  return (
    <View style={styles.value}>
      <AppText variant="label" color={COLORS.textMuted}>
        {label}
      </AppText>
      <AppText variant="bodyBold" selectable>
        {value}
      </AppText>
    </View>
  );
}

/** Shows how to reach support from a phone that has no mail app. */
export function SupportAddressSheet({ isVisible, address, subject, onClose }) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label={t("common.close")} variant="dark" onPress={onClose} />}
    >
      <StatusMessage
        icon="email-outline"
        iconSize={64}
        title={t("support.noMailAppTitle")}
        message={t("support.noMailAppMessage")}
      />
      <Card style={styles.card}>
        <SelectableValue label={t("support.address")} value={address} />
        <SelectableValue label={t("support.subject")} value={subject} />
      </Card>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: COLORS.background },
  value: { gap: SPACING.xxs },
});
