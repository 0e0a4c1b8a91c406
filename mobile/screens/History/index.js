import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DayList } from "../../components/DayList.js";
import { ErrorNotice } from "../../components/ErrorNotice.js";
import { COLORS, SPACING } from "../../constants/theme.js";
import { useHistory } from "../../hooks/useHistory.js";
import { DateRangeSheet } from "./components/DateRangeSheet.js";
import { DeliveryRow } from "./components/DeliveryRow.js";
import { HistoryHeader } from "./components/HistoryHeader.js";
import { HistoryPlaceholder } from "./components/HistoryPlaceholder.js";
import { createCustomPeriod, getDateRange, QUICK_PERIODS } from "./periods.js";

export function HistoryScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(QUICK_PERIODS.week);
  const [isPickingDates, setIsPickingDates] = useState(false);
  const range = getDateRange(period, Date.now());
  const history = useHistory(range);
  const pickDates = () => setIsPickingDates(true);

  function applyDates(from, to) {
    setPeriod(createCustomPeriod(from, to));
    setIsPickingDates(false);
  }

  return (
    <View style={styles.screen}>
      <HistoryHeader period={period} onSelectPeriod={setPeriod} onPickDates={pickDates} />
      <DayList
        // A new key resets the scroll position.
        key={`${range.from}/${range.to}`}
        list={history}
        timestampField="endedAt"
        dailyTotals={history.dailyTotals}
        renderRow={(delivery) => <DeliveryRow delivery={delivery} />}
        header={
          <ErrorNotice
            error={history.items.length > 0 ? history.error : null}
            tone="warning"
            title={t("history.refreshFailed")}
            actionLabel={t("common.retry")}
            onAction={() => history.refetch()}
            style={styles.notice}
          />
        }
        placeholder={
          <HistoryPlaceholder history={history} period={period} onPickDates={pickDates} />
        }
        onRefresh={history.refetch}
      />
      <DateRangeSheet
        isVisible={isPickingDates}
        initialRange={range}
        onApply={applyDates}
        onClose={() => setIsPickingDates(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  notice: { marginBottom: SPACING.lg },
});
