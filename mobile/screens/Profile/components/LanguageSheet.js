import { LOCALES } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BottomSheet } from "../../../components/BottomSheet.js";
import { Icon } from "../../../components/Icon.js";
import { ListRow } from "../../../components/ListRow.js";
import { COLORS, RADII, SIZES } from "../../../constants/theme.js";
import { useLanguage } from "../../../hooks/useLanguage.js";

export function LanguageSheet({ isVisible, onClose }) {
  const { t } = useTranslation();
  const { language, setLanguage } = useLanguage();

  function selectLanguage(locale) {
    setLanguage(locale);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} title={t("common.language")}>
      {LOCALES.map((locale) => (
        <ListRow
          key={locale}
          accessibilityRole="radio"
          aria-checked={locale === language}
          title={t("common.languageName", { lng: locale })}
          trailing={locale === language && <Icon name="check-circle" color={COLORS.brandText} />}
          onPress={() => selectLanguage(locale)}
          style={[styles.option, locale === language && styles.selectedOption]}
        />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: SIZES.control,
    borderWidth: 1.5,
    borderColor: COLORS.border,
    borderRadius: RADII.option,
  },
  selectedOption: { borderColor: COLORS.brand, backgroundColor: COLORS.brandTint },
});
