import { formatGnf } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Amount } from "../../../components/Amount.js";
import { AppText } from "../../../components/AppText.js";
import { Card } from "../../../components/Card.js";
import { COLORS, SPACING } from "../../../constants/theme.js";
import { useFormatters } from "../../../hooks/useFormatters.js";

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 56;

/** Formats 64500 as "64k". It rounds down, so that a label never overstates the earnings. */
function formatThousands(amountGnf) {
  return `${Math.floor(amountGnf / 1000)}k`;
}

function DayBar({ day, maxEarnedGnf, isLatest }) {
  const { t } = useTranslation();
  const { formatDay, formatWeekday } = useFormatters();
  const height = Math.max(MIN_BAR_HEIGHT, (day.earnedGnf / maxEarnedGnf) * MAX_BAR_HEIGHT);
  const labelProps = {
    variant: isLatest ? "label" : "caption",
    color: isLatest ? COLORS.text : COLORS.textMuted,
    align: "center",
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
  };
  const accessibilityLabel = t("wallet.chart.day", {
    day: formatDay(day.date),
    amount: formatGnf(day.earnedGnf),
    count: day.completedCount,
  });

  return (
    <View accessible accessibilityLabel={accessibilityLabel} style={styles.column}>
      {day.earnedGnf > 0 && <AppText {...labelProps}>{formatThousands(day.earnedGnf)}</AppText>}
      <View
        style={[
          styles.bar,
          { height },
          isLatest && styles.latestBar,
          day.earnedGnf === 0 && styles.emptyBar,
        ]}
      />
      <AppText {...labelProps}>{formatWeekday(day.date)}</AppText>
    </View>
  );
}

/** One bar for each of `dailyEarnings`, oldest first, under their sum. */
export function EarningsChart({ dailyEarnings, style }) {
  const { t } = useTranslation();
  const amounts = dailyEarnings.map((day) => day.earnedGnf);
  const totalGnf = amounts.reduce((sum, amountGnf) => sum + amountGnf, 0);
  // At least 1, because it is a divisor.
  const maxEarnedGnf = Math.max(1, ...amounts);

  return (
    <Card style={style}>
      <View accessible accessibilityRole="header" style={styles.titleRow}>
        <AppText variant="bodyStrong">
          {t("wallet.chart.title", { dayCount: dailyEarnings.length })}
        </AppText>
        <Amount amountGnf={totalGnf} />
      </View>
      <View style={styles.columns}>
        {dailyEarnings.map((day, index) => (
          <DayBar
            key={day.date}
            day={day}
            maxEarnedGnf={maxEarnedGnf}
            isLatest={index === dailyEarnings.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  columns: { flexDirection: "row", alignItems: "flex-end", marginHorizontal: -SPACING.xs },
  column: { flex: 1, gap: SPACING.xs },
  bar: { marginHorizontal: SPACING.xs, borderRadius: 9, backgroundColor: COLORS.brandSoft },
  latestBar: { backgroundColor: COLORS.brand },
  emptyBar: { backgroundColor: COLORS.border },
});
