import { Button } from "@mantine/core";
import { mdiHistory } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { Link, useParams } from "react-router";
import { DetailFallbackPage } from "../../components/DetailFallbackPage.jsx";
import { Icon } from "../../components/Icon.jsx";
import { Page } from "../../components/Page.jsx";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { ApiKeysCard } from "./ApiKeysCard.jsx";
import { FailuresCard } from "./FailuresCard.jsx";
import { WebhookCard } from "./WebhookCard.jsx";

export function IntegrationDetailPage() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { merchantId } = useParams();
  const query = useApiQuery(`/admin/merchants/${encodeURIComponent(merchantId)}`);
  const merchant = query.data;
  if (!merchant) {
    return (
      <DetailFallbackPage query={query} title={t("integrations.title")} backTo="/integrations" />
    );
  }

  return (
    <Page
      title={merchant.name}
      subtitle={t("integrations.createdOn", { date: formatDate(merchant.createdAt) })}
      actions={
        <Button
          component={Link}
          to={`/audit-log?subjectId=${merchant.id}`}
          variant="default"
          leftSection={<Icon path={mdiHistory} />}
        >
          {t("integrations.history")}
        </Button>
      }
      backTo="/integrations"
    >
      <ApiKeysCard merchantId={merchant.id} />
      <WebhookCard merchant={merchant} />
      {merchant.webhookUrl && <FailuresCard merchantId={merchant.id} />}
    </Page>
  );
}
