import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText.js";
import { Chip } from "../../../components/Chip.js";
import { ChipRow } from "../../../components/ChipRow.js";
import { Header } from "../../../components/Header.js";
import { COLORS } from "../../../constants/theme.js";
import { useFormatters } from "../../../hooks/useFormatters.js";
import { QUICK_PERIODS } from "../periods.js";

export function HistoryHeader({ period, onSelectPeriod, onPickDates }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const isCustom = period.name === "custom";

  return (
    <Header
      title={t("history.title")}
      // In the title row, because a fourth chip would be out of view on a narrow screen.
      trailing={
        <Chip
          icon="calendar-range"
          accessibilityLabel={t("history.range.title")}
          isSelected={isCustom}
          onPress={onPickDates}
        />
      }
    >
      {isCustom && (
        <AppText variant="bodyStrong" color={COLORS.textOnDark}>
          {t("history.range.summary", {
            from: formatShortDate(period.from),
            to: formatShortDate(period.to),
          })}
        </AppText>
      )}
      <ChipRow>
        {Object.values(QUICK_PERIODS).map((quickPeriod) => (
          <Chip
            key={quickPeriod.name}
            label={t(`history.periods.${quickPeriod.name}`)}
            isSelected={quickPeriod === period}
            onPress={() => onSelectPeriod(quickPeriod)}
          />
        ))}
      </ChipRow>
    </Header>
  );
}
