import { formatShortId } from "@kolikry/domain";
import { Anchor, Button, Text } from "@mantine/core";
import { mdiCheck } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { api } from "../../api/client.js";
import { StatusBadge } from "../../components/StatusBadge.jsx";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { usePagedList } from "../../hooks/usePagedList.js";
import { TableCard } from "./TableCard.jsx";

function useFailureColumns() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return [
    {
      key: "event",
      header: t("integrations.failures.event"),
      render: ({ payload }) => (
        <>
          <Text fw={700}>{t(`integrations.failures.events.${payload.data.state}`)}</Text>
          <Text size="sm" c="dimmed">
            {formatDateTime(payload.timestamp)}
          </Text>
        </>
      ),
    },
    {
      key: "delivery",
      header: t("integrations.failures.delivery"),
      render: ({ payload }) => (
        <Anchor component={Link} to={`/deliveries/${payload.data.id}`}>
          {formatShortId(payload.data.id)}
        </Anchor>
      ),
    },
    {
      key: "cause",
      header: t("integrations.failures.cause"),
      render: ({ failureCode, responseStatus }) =>
        t(`integrations.failures.causes.${failureCode}`, { responseStatus }),
    },
    {
      key: "attempts",
      header: t("integrations.failures.attempts"),
      render: (message) => message.attemptCount,
    },
    {
      key: "status",
      header: t("integrations.columns.status"),
      render: ({ isAbandoned }) => (
        <StatusBadge tone={isAbandoned ? "danger" : "warning"}>
          {t(isAbandoned ? "integrations.failures.abandoned" : "integrations.failures.retrying")}
        </StatusBadge>
      ),
    },
  ];
}

export function FailuresCard({ merchantId }) {
  const { t } = useTranslation();
  const webhookPath = `/admin/merchants/${merchantId}/webhook`;
  const list = usePagedList(`${webhookPath}/failures`, {}, { cursorParameter: "failureCursor" });
  const columns = useFailureColumns();
  const retry = useApiMutation(() => api.post(`${webhookPath}/retry`), {
    successMessage: ({ messageCount }) =>
      t("integrations.failures.retried", { count: messageCount }),
  });

  const retryButton = list.items.length > 0 && (
    <Button size="sm" loading={retry.isPending} onClick={() => retry.mutate()}>
      {t("integrations.failures.retry")}
    </Button>
  );
  return (
    <TableCard
      keyPrefix="integrations.failures"
      list={list}
      columns={columns}
      action={retryButton}
      empty={{ icon: mdiCheck, tone: "success" }}
    />
  );
}
