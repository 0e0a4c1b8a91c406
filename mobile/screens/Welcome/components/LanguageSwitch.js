import { LOCALES } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { Touchable } from "../../../components/Touchable.js";
import { COLORS, SIZES, SPACING } from "../../../constants/theme.js";
import { useLanguage } from "../../../hooks/useLanguage.js";

export function LanguageSwitch() {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();

  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={t("common.language")}
      style={styles.track}
    >
      {LOCALES.map((locale) => (
        <Touchable
          key={locale}
          accessibilityRole="radio"
          accessibilityLabel={t("common.languageName", { lng: locale })}
          aria-checked={locale === language}
          onPress={() => setLanguage(locale)}
          style={styles.option}
        >
          <View style={[styles.disc, locale === language && styles.selectedDisc]}>
            <AppText
              variant="secondaryBold"
              color={locale === language ? COLORS.brandText : COLORS.textOnDark}
            >
              {locale.toUpperCase()}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: COLORS.surfaceOnBrand,
  },
  option: { width: SIZES.touchTarget, height: SIZES.touchTarget, padding: SPACING.xs },
  disc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: COLORS.surfaceOnBrand,
  },
  selectedDisc: { backgroundColor: COLORS.surface },
});
