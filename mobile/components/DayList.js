import { formatGnf } from "@kolikry/domain";
import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, StyleSheet, View } from "react-native";
import { COLORS, RADII, SPACING } from "../constants/theme.js";
import { useFormatters } from "../hooks/useFormatters.js";
import { usePullToRefresh } from "../hooks/usePullToRefresh.js";
import { useTabBarClearance } from "../hooks/useTabBarClearance.js";
import { groupByDay } from "../utils/groupByDay.js";
import { Divider } from "./Divider.js";
import { ErrorNotice } from "./ErrorNotice.js";
import { SectionTitle } from "./SectionTitle.js";
import { SkeletonRows } from "./SkeletonRows.js";

// By default FlashList keeps its scroll anchor, which would hide a new first row above the viewport.
const NO_SCROLL_ANCHOR = { disabled: true };

function DayTitle({ date, total }) {
  const { formatDay } = useFormatters();

  return (
    <SectionTitle
      title={formatDay(date)}
      detail={total && formatGnf(total.earnedGnf)}
      style={styles.dayTitle}
    />
  );
}

function CardSegment({ isFirst, isLast, children }) {
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {children}
      {!isLast && <Divider style={styles.divider} />}
    </View>
  );
}

function NextPageStatus({ list }) {
  const { t } = useTranslation();

  if (list.isLoadingNextPage) return <SkeletonRows rowCount={2} />;
  return (
    <ErrorNotice
      error={list.nextPageError}
      actionLabel={t("common.retry")}
      onAction={list.loadNextPage}
    />
  );
}

/**
 * Shows a `list` from `usePagedList` as one card per day, or `placeholder` while it has no items.
 * Rows are recycled, so the component that `renderRow(item)` returns must hold no state.
 */
export function DayList({
  list,
  timestampField,
  dailyTotals,
  renderRow,
  header,
  placeholder,
  onRefresh,
}) {
  const paddingBottom = useTabBarClearance();
  const { isRefreshing, handleRefresh } = usePullToRefresh(onRefresh);
  const entries = useMemo(
    () => groupByDay(list.items, timestampField),
    [list.items, timestampField],
  );

  function renderEntry({ item: entry }) {
    if (entry.type === "day") {
      return <DayTitle date={entry.date} total={dailyTotals?.[entry.date]} />;
    }
    return (
      <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
        {renderRow(entry.item)}
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={<NextPageStatus list={list} />}
      onEndReached={list.loadNextPage}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          colors={[COLORS.brand]}
        />
      }
      contentContainerStyle={{ flexGrow: 1, padding: SPACING.screen, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  dayTitle: { paddingBottom: SPACING.sm },
  segment: { backgroundColor: COLORS.surface },
  firstSegment: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastSegment: {
    marginBottom: SPACING.lg,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: { marginHorizontal: SPACING.row },
});
