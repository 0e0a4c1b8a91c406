import { Button, Group, Text } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { mdiOpenInNew, mdiPlus, mdiStorefrontOutline } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { Icon } from "../../components/Icon.jsx";
import { IconTile } from "../../components/IconTile.jsx";
import { Page } from "../../components/Page.jsx";
import { PagedTable } from "../../components/PagedTable.jsx";
import { RowLink } from "../../components/RowLink.jsx";
import { WebhookStatusBadge } from "../../components/WebhookStatusBadge.jsx";
import { useFormatters } from "../../hooks/useFormatters.js";
import { usePagedList } from "../../hooks/usePagedList.js";
import { AddIntegrationDialog } from "./AddIntegrationDialog.jsx";

function MerchantCell({ merchant }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Group gap="sm" wrap="nowrap" py={4}>
      <IconTile icon={mdiStorefrontOutline} />
      <div>
        <RowLink to={`/integrations/${merchant.id}`}>{merchant.name}</RowLink>
        <Text size="sm" c="dimmed">
          {t("integrations.createdOn", { date: formatDate(merchant.createdAt) })}
        </Text>
      </div>
    </Group>
  );
}

function useMerchantColumns() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return [
    {
      key: "name",
      header: t("integrations.columns.name"),
      width: "44%",
      render: (merchant) => <MerchantCell merchant={merchant} />,
    },
    {
      key: "keys",
      header: t("integrations.columns.keys"),
      render: (merchant) => merchant.activeKeyCount,
    },
    {
      key: "lastUse",
      header: t("integrations.columns.lastUse"),
      render: ({ lastUsedAt }) =>
        lastUsedAt ? formatDateTime(lastUsedAt) : t("integrations.neverUsed"),
    },
    {
      key: "webhook",
      header: t("integrations.columns.webhook"),
      render: (merchant) => <WebhookStatusBadge merchant={merchant} />,
    },
  ];
}

export function IntegrationsPage() {
  const { t } = useTranslation();
  const list = usePagedList("/admin/merchants");
  const columns = useMerchantColumns();
  const [isAdding, addDialog] = useDisclosure();

  const actions = (
    <>
      <Button
        component="a"
        href="/merchant/openapi.json"
        target="_blank"
        variant="default"
        rightSection={<Icon path={mdiOpenInNew} size={16} />}
      >
        {t("integrations.apiReference")}
      </Button>
      <Button leftSection={<Icon path={mdiPlus} />} onClick={addDialog.open}>
        {t("integrations.add.title")}
      </Button>
    </>
  );
  return (
    <Page title={t("integrations.title")} subtitle={t("integrations.subtitle")} actions={actions}>
      <PagedTable
        list={list}
        label={t("integrations.title")}
        columns={columns}
        empty={{ icon: mdiStorefrontOutline, keyPrefix: "integrations.empty" }}
      />
      {isAdding && <AddIntegrationDialog onClose={addDialog.close} />}
    </Page>
  );
}
