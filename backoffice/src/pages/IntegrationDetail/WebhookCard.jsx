import { Button, Group, Paper } from "@mantine/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { api } from "../../api/client.js";
import { LabeledValue } from "../../components/LabeledValue.jsx";
import { RequestDialog } from "../../components/RequestDialog.jsx";
import { WebhookStatusBadge } from "../../components/WebhookStatusBadge.jsx";
import { useFormatters } from "../../hooks/useFormatters.js";
import { CardHeader } from "./CardHeader.jsx";
import { SecretDialog } from "./SecretDialog.jsx";
import { WebhookUrlDialog } from "./WebhookUrlDialog.jsx";

function WebhookDetails({ merchant, onOpenDialog }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { webhookUrl, webhookSucceededAt } = merchant;
  return (
    <Group p="xs" justify="space-between">
      <LabeledValue label={t("integrations.webhook.url")}>{webhookUrl}</LabeledValue>
      <LabeledValue label={t("integrations.webhook.lastSuccess")}>
        {webhookSucceededAt
          ? formatDateTime(webhookSucceededAt)
          : t("integrations.webhook.noSuccess")}
      </LabeledValue>
      <Group gap={6}>
        <Button variant="light" size="sm" onClick={() => onOpenDialog("rotation")}>
          {t("integrations.webhook.rotate.label")}
        </Button>
        <Button variant="light" color="danger" size="sm" onClick={() => onOpenDialog("removal")}>
          {t("integrations.webhook.remove.label")}
        </Button>
      </Group>
    </Group>
  );
}

export function WebhookCard({ merchant }) {
  const { t } = useTranslation();
  const [dialogName, setDialogName] = useState(null);
  const [secret, setSecret] = useState(null);
  const webhookPath = `/admin/merchants/${merchant.id}/webhook`;
  const hasWebhook = merchant.webhookUrl !== null;
  const dialogProps = {
    onClose: () => setDialogName(null),
    onSuccess(response) {
      setDialogName(null);
      setSecret(response?.secret);
    },
  };

  return (
    <Paper py="xs">
      <CardHeader
        keyPrefix="integrations.webhook"
        badge={<WebhookStatusBadge merchant={merchant} />}
        action={
          <Button
            size="sm"
            variant={hasWebhook ? "light" : "filled"}
            onClick={() => setDialogName("url")}
          >
            {t(hasWebhook ? "integrations.webhook.edit" : "integrations.webhook.setUp")}
          </Button>
        }
      />
      {hasWebhook && <WebhookDetails merchant={merchant} onOpenDialog={setDialogName} />}
      {dialogName === "url" && <WebhookUrlDialog merchant={merchant} {...dialogProps} />}
      {dialogName === "rotation" && (
        <RequestDialog
          keyPrefix="integrations.webhook.rotate"
          sendRequest={() => api.post(`${webhookPath}/secret`)}
          {...dialogProps}
        />
      )}
      {dialogName === "removal" && (
        <RequestDialog
          keyPrefix="integrations.webhook.remove"
          isDanger
          sendRequest={() => api.delete(webhookPath)}
          {...dialogProps}
        />
      )}
      {secret && (
        <SecretDialog
          title={t("integrations.webhook.secret.title")}
          description={t("integrations.webhook.secret.description")}
          secret={secret}
          onClose={() => setSecret(null)}
        />
      )}
    </Paper>
  );
}
