import { useTranslation } from "react-i18next";
import { describeError } from "../utils/describeError.js";
import { EmptyState } from "./EmptyState.js";

/** Replaces content that failed to load with the cause and a retry button. */
export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const isNetworkError = error.code === "network_error";

  return (
    <EmptyState
      icon={isNetworkError ? "wifi-off" : "cloud-alert"}
      tone={isNetworkError ? "warning" : "danger"}
      title={t("common.loadFailed")}
      message={describeError(error, t)}
      actionLabel={t("common.retry")}
      onAction={onRetry}
    />
  );
}
