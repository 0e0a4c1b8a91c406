import { Button, Skeleton, Stack } from "@mantine/core";
import { mdiCloudAlertOutline } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { useErrorMessage } from "../hooks/useErrorMessage.js";
import { EmptyState } from "./EmptyState.jsx";

const SKELETON_ROW_OPACITIES = [0.7, 0.6, 0.5, 0.4, 0.3, 0.2];

function RowsSkeleton() {
  return (
    <Stack gap="sm" py="xs">
      {SKELETON_ROW_OPACITIES.map((opacity) => (
        <Skeleton key={opacity} height={40} opacity={opacity} />
      ))}
    </Stack>
  );
}

/** Renders `children(data)` once `query` has data, and until then its loading or error state. */
export function QueryState({ query, skeleton = <RowsSkeleton />, children }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) {
    return (
      <div role="status" aria-label={t("common.loading")}>
        {skeleton}
      </div>
    );
  }
  return (
    <EmptyState
      role="alert"
      tone="danger"
      icon={mdiCloudAlertOutline}
      title={t("common.loadFailed")}
      description={getErrorMessage(query.error)}
      action={<Button onClick={() => query.refetch()}>{t("common.retry")}</Button>}
    />
  );
}
