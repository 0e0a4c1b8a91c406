import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLORS, SPACING } from "../constants/theme.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";

export function ConnectivityBanner({ queuedStepCount }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      accessible
      accessibilityRole="alert"
      aria-live="polite"
      style={[styles.banner, { paddingTop: insets.top + SPACING.sm }]}
    >
      <Icon name="wifi-off" size={18} color={COLORS.warning} />
      <AppText variant="secondaryStrong" color={COLORS.textOnDark} style={styles.message}>
        {queuedStepCount > 0
          ? t("common.noNetworkWithSteps", { count: queuedStepCount })
          : t("common.noNetwork")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.panel,
    paddingBottom: SPACING.sm,
    backgroundColor: COLORS.header,
  },
  message: { flex: 1 },
});
