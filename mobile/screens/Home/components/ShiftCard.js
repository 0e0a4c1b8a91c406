import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { TapGuard } from "../../../components/TapGuard.js";
import { COLORS, RADII, SHADOWS, SPACING } from "../../../constants/theme.js";
import { OnlineSwitch } from "./OnlineSwitch.js";
import { ShiftNotice } from "./ShiftNotice.js";
import { WaitingBar } from "./WaitingBar.js";

export function ShiftCard({ shift, onLayout }) {
  const { t } = useTranslation();

  return (
    <View style={styles.card} onLayout={onLayout}>
      {shift.noticeCode && (
        <ScrollView alwaysBounceVertical={false} persistentScrollbar style={styles.notice}>
          <ShiftNotice code={shift.noticeCode} onRetry={shift.toggleOnline} />
        </ScrollView>
      )}
      <View style={styles.body}>
        <View style={styles.row}>
          <View accessible aria-live="polite" style={styles.text}>
            <AppText variant="heading">{t(`home.status.${shift.status}.title`)}</AppText>
            <AppText variant="secondary" color={COLORS.textMuted}>
              {t(`home.status.${shift.status}.message`)}
            </AppText>
          </View>
          <TapGuard isInitiallyEnabled resetKey={shift.isOnline}>
            <OnlineSwitch
              isOnline={shift.isOnline}
              isBusy={shift.isBusy}
              isDisabled={!shift.isConnected}
              onToggle={shift.toggleOnline}
            />
          </TapGuard>
        </View>
        {shift.status === "online" && <WaitingBar />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    padding: SPACING.sm,
    borderRadius: RADII.option + SPACING.sm,
    backgroundColor: COLORS.surface,
    ...SHADOWS.floating,
  },
  notice: { flexGrow: 0 },
  body: { gap: SPACING.md, padding: SPACING.md },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1, gap: SPACING.xxs },
});
