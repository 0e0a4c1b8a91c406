import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../../components/AppText.js";
import { BottomPanel } from "../../../components/BottomPanel.js";
import { Button } from "../../../components/Button.js";
import { PanelScrollView } from "../../../components/PanelScrollView.js";
import { ScreenStatusBar } from "../../../components/ScreenStatusBar.js";
import { TapGuard } from "../../../components/TapGuard.js";
import { COLORS, SPACING } from "../../../constants/theme.js";
import { OutcomeMark } from "./OutcomeMark.js";

/** A dark page that states an outcome, above a panel with its details (`children`). */
export function OutcomeLayout({ mark, title, amount, message, onDismiss, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenStatusBar style="light" />
      <View style={styles.summary}>
        <OutcomeMark {...mark} />
        <View accessible accessibilityRole="header" aria-live="polite" style={styles.text}>
          <AppText variant="subtitle" color={COLORS.textOnDark} align="center">
            {title}
          </AppText>
          {amount}
          <AppText color={COLORS.textMutedOnDark} align="center">
            {message}
          </AppText>
        </View>
      </View>
      <BottomPanel>
        <PanelScrollView>{children}</PanelScrollView>
        <TapGuard style={styles.footer}>
          <Button label={t("common.continue")} onPress={() => onDismiss()} />
        </TapGuard>
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.header },
  summary: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  text: { alignSelf: "stretch", gap: SPACING.xs },
  footer: { paddingTop: SPACING.xs },
});
