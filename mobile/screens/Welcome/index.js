import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../components/AppText.js";
import { Button } from "../../components/Button.js";
import { Logo } from "../../components/Logo.js";
import { Notice } from "../../components/Notice.js";
import { ScreenStatusBar } from "../../components/ScreenStatusBar.js";
import { Watermark } from "../../components/Watermark.js";
import { ROUTES } from "../../constants/routes.js";
import { COLORS, SPACING } from "../../constants/theme.js";
import { useSession } from "../../hooks/useSession.js";
import { Benefits } from "./components/Benefits.js";
import { EarningExample } from "./components/EarningExample.js";
import { LanguageSwitch } from "./components/LanguageSwitch.js";

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { hasEnded, dismissEndedNotice } = useSession();

  function startSignIn() {
    dismissEndedNotice();
    navigation.navigate(ROUTES.phoneEntry);
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScreenStatusBar style="light" />
      <Watermark size={330} top={insets.top} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.brandRow}>
          <Logo size={38} />
          <AppText variant="subtitle" color={COLORS.textOnDark} style={styles.brandName}>
            kolikry
          </AppText>
          <LanguageSwitch />
        </View>
        <View style={styles.hero}>
          <AppText accessibilityRole="header" variant="display" color={COLORS.textOnDark}>
            {t("signIn.welcome.headline")}
          </AppText>
          {hasEnded ? (
            <Notice
              title={t("signIn.sessionEnded.title")}
              message={t("signIn.sessionEnded.message")}
            />
          ) : (
            <EarningExample />
          )}
        </View>
        <Benefits />
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <Button label={t("signIn.welcome.start")} onPress={startSignIn} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.brand },
  content: { flexGrow: 1 },
  brandRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACING.panel,
    paddingTop: SPACING.md,
  },
  brandName: { flex: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.panel,
    paddingHorizontal: SPACING.panel,
    paddingVertical: SPACING.md,
  },
  // The negative margin hides a rounding seam between the two white surfaces.
  footer: {
    marginTop: -1,
    paddingHorizontal: SPACING.panel,
    paddingTop: SPACING.sm,
    backgroundColor: COLORS.surface,
  },
});
