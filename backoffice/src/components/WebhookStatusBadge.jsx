import { useTranslation } from "react-i18next";
import { StatusBadge } from "./StatusBadge.jsx";

export function WebhookStatusBadge({ merchant }) {
  const { t } = useTranslation();
  const { webhookUrl, failedWebhookCount: count } = merchant;
  if (!webhookUrl) return <StatusBadge>{t("integrations.webhook.statuses.none")}</StatusBadge>;
  if (count > 0) {
    return (
      <StatusBadge tone="danger">
        {t("integrations.webhook.statuses.failed", { count })}
      </StatusBadge>
    );
  }
  return <StatusBadge tone="success">{t("integrations.webhook.statuses.active")}</StatusBadge>;
}
