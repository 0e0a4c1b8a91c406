import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Amount } from "../../../components/Amount.js";
import { AppText } from "../../../components/AppText.js";
import { COLORS, SPACING } from "../../../constants/theme.js";
import { CountdownRing } from "./CountdownRing.js";

export function OfferHeader({ earningGnf, deadlineMs }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View accessible accessibilityRole="header" style={styles.earning}>
        <AppText variant="label" color={COLORS.textMuted}>
          {t("offer.heading")}
        </AppText>
        <Amount amountGnf={earningGnf} variant="amount" />
      </View>
      <CountdownRing deadlineMs={deadlineMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  earning: { flex: 1 },
});
