import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Amount } from "../../../components/Amount.js";
import { AppText } from "../../../components/AppText.js";
import { Button } from "../../../components/Button.js";
import { Header } from "../../../components/Header.js";
import { ROUTES } from "../../../constants/routes.js";
import { COLORS, SPACING } from "../../../constants/theme.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { useWalletFreshness } from "../../../hooks/useWalletFreshness.js";

function LastUpdatedLabel() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { isCached, updatedAtMs } = useWalletFreshness();

  if (!isCached) return null;
  // "Today" and "Yesterday" lose their capital inside the sentence.
  const time = formatDateTime(updatedAtMs).replace(/^./, (letter) => letter.toLowerCase());
  return (
    <AppText variant="caption" color={COLORS.warning}>
      {t("wallet.lastUpdated", { time })}
    </AppText>
  );
}

export function BalanceHeader({ wallet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Header title={t("wallet.title")}>
      <View accessible accessibilityRole="summary" aria-live="polite">
        <AppText variant="secondaryStrong" color={COLORS.textMutedOnDark}>
          {t("wallet.balance")}
        </AppText>
        <Amount amountGnf={wallet.balanceGnf} variant="amount" color={COLORS.textOnDark} />
        <LastUpdatedLabel />
      </View>
      <View style={styles.row}>
        <View accessible style={styles.totals}>
          <Amount amountGnf={wallet.totalEarnedGnf} color={COLORS.textOnDark} />
          <AppText variant="secondary" color={COLORS.textMutedOnDark}>
            {t("wallet.earnedIn", { count: wallet.completedCount })}
          </AppText>
        </View>
        <Button
          label={t("wallet.withdraw.title")}
          isCompact
          onPress={() => navigation.navigate(ROUTES.withdraw)}
          style={styles.button}
        />
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  totals: { flex: 1 },
  button: { paddingHorizontal: SPACING.panel, boxShadow: "none" },
});
