import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState.js";
import { ErrorState } from "../../../components/ErrorState.js";
import { SkeletonRows } from "../../../components/SkeletonRows.js";
import { ROUTES } from "../../../constants/routes.js";

/** What the list shows without items: loading, an error, or no delivery in `period`. */
export function HistoryPlaceholder({ history, period, onPickDates }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (history.isPending) return <SkeletonRows rowCount={6} />;
  if (history.error) return <ErrorState error={history.error} onRetry={history.refetch} />;
  if (period.name === "custom") {
    return (
      <EmptyState
        icon="calendar-search"
        title={t("history.noMatch.title")}
        message={t("history.noMatch.message")}
        actionLabel={t("history.noMatch.action")}
        onAction={onPickDates}
      />
    );
  }
  return (
    <EmptyState
      icon="package-variant"
      title={t(`history.empty.${period.name}`)}
      message={t("history.empty.message")}
      actionLabel={t("history.goHome")}
      onAction={() => navigation.navigate(ROUTES.home)}
    />
  );
}
