import { formatApiKeyPrefix } from "@kolikry/domain";
import { Button, Text, VisuallyHidden } from "@mantine/core";
import { mdiKeyOutline } from "@mdi/js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../api/client.js";
import { RequestDialog } from "../../components/RequestDialog.jsx";
import { StatusBadge } from "../../components/StatusBadge.jsx";
import { useApiMutation } from "../../hooks/useApiMutation.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { usePagedList } from "../../hooks/usePagedList.js";
import { SecretDialog } from "./SecretDialog.jsx";
import { TableCard } from "./TableCard.jsx";

function useKeyColumns(onRevoke) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  return [
    {
      key: "key",
      header: t("integrations.keys.key"),
      render: ({ id }) => <Text fw={700}>{formatApiKeyPrefix(id)}…</Text>,
    },
    {
      key: "createdAt",
      visibleFrom: "md",
      header: t("integrations.keys.createdAt"),
      render: ({ createdAt }) => formatDate(createdAt),
    },
    {
      key: "lastUse",
      header: t("integrations.columns.lastUse"),
      render: ({ lastUsedAt }) =>
        lastUsedAt ? formatDateTime(lastUsedAt) : t("integrations.neverUsed"),
    },
    {
      key: "status",
      header: t("integrations.columns.status"),
      render: ({ revokedAt }) => (
        <StatusBadge tone={revokedAt ? "neutral" : "success"}>
          {t(revokedAt ? "integrations.keys.revoked" : "integrations.keys.active")}
        </StatusBadge>
      ),
    },
    {
      key: "actions",
      header: <VisuallyHidden>{t("common.actions")}</VisuallyHidden>,
      align: "right",
      render: ({ id, revokedAt }) =>
        !revokedAt && (
          <Button
            variant="subtle"
            color="danger"
            size="sm"
            aria-label={t("integrations.keys.revoke.labelFor", { prefix: formatApiKeyPrefix(id) })}
            onClick={() => onRevoke(id)}
          >
            {t("integrations.keys.revoke.label")}
          </Button>
        ),
    },
  ];
}

export function ApiKeysCard({ merchantId }) {
  const { t } = useTranslation();
  const keysPath = `/admin/merchants/${merchantId}/api-keys`;
  const list = usePagedList(keysPath, {}, { cursorParameter: "keyCursor" });
  const [createdKey, setCreatedKey] = useState(null);
  const [keyIdToRevoke, setKeyIdToRevoke] = useState(null);
  const columns = useKeyColumns(setKeyIdToRevoke);
  const creation = useApiMutation(() => api.post(keysPath), { onSuccess: setCreatedKey });

  const createButton = (
    <Button size="sm" loading={creation.isPending} onClick={() => creation.mutate()}>
      {t("integrations.keys.create")}
    </Button>
  );
  return (
    <>
      <TableCard
        keyPrefix="integrations.keys"
        list={list}
        columns={columns}
        action={createButton}
        empty={{ icon: mdiKeyOutline }}
      />
      {createdKey && (
        <SecretDialog
          title={t("integrations.keys.created.title")}
          description={t("integrations.keys.created.description")}
          secret={createdKey.apiKey}
          onClose={() => setCreatedKey(null)}
        />
      )}
      {keyIdToRevoke && (
        <RequestDialog
          keyPrefix="integrations.keys.revoke"
          textValues={{ prefix: formatApiKeyPrefix(keyIdToRevoke) }}
          isDanger
          sendRequest={() => api.delete(`${keysPath}/${keyIdToRevoke}`)}
          onClose={() => setKeyIdToRevoke(null)}
        />
      )}
    </>
  );
}
