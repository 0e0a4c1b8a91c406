import { LOCALES } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { FilterPills } from "./FilterPills.jsx";

export function LanguageSwitch() {
  const { t, i18n } = useTranslation();
  const options = LOCALES.map((lng) => ({ value: lng, label: t("common.languageName", { lng }) }));
  return (
    <FilterPills
      label={t("common.language")}
      options={options}
      value={i18n.language}
      onChange={(language) => i18n.changeLanguage(language)}
    />
  );
}
