import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Amount } from "../../../components/Amount.js";
import { AppText } from "../../../components/AppText.js";
import { Icon } from "../../../components/Icon.js";
import { Skeleton } from "../../../components/Skeleton.js";
import { Touchable } from "../../../components/Touchable.js";
import { ROUTES } from "../../../constants/routes.js";
import { COLORS, SHADOWS, SIZES, SPACING } from "../../../constants/theme.js";
import { useTodayTotal } from "../../../hooks/useTodayTotal.js";
import { useWallet } from "../../../hooks/useWallet.js";

export function TodayPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = useTodayTotal();
  const { isError } = useWallet();

  return (
    <Touchable
      accessibilityHint={t("home.today.hint")}
      onPress={() => navigation.navigate(ROUTES.wallet)}
      style={styles.pill}
    >
      <Icon name="wallet" color={COLORS.brand} />
      <View style={styles.text}>
        <AppText variant="label" color={COLORS.textMutedOnDark}>
          {t("home.today.summary", { count: total?.completedCount ?? 0 })}
        </AppText>
        {total && (
          <Amount amountGnf={total.earnedGnf} variant="heading" color={COLORS.textOnDark} />
        )}
        {!total && isError && (
          <AppText variant="bodyBold" color={COLORS.textOnDark}>
            {t("home.today.unavailable")}
          </AppText>
        )}
        {!total && !isError && (
          <Skeleton width={104} height={16} isOnDark style={styles.skeleton} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: SIZES.control,
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    // Leaves room for the map's recentre button.
    marginRight: SIZES.touchTarget + SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.panel,
    paddingVertical: SPACING.sm,
    borderRadius: SIZES.control / 2,
    backgroundColor: COLORS.header,
    ...SHADOWS.floating,
  },
  text: { flexShrink: 1 },
  skeleton: { marginVertical: SPACING.xs },
});
