import { formatShortId } from "@kolikry/domain";
import { Grid, Group } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { useParams } from "react-router";
import { DeliveryBadges } from "../../components/DeliveryBadges.jsx";
import { DetailFallbackPage } from "../../components/DetailFallbackPage.jsx";
import { Page } from "../../components/Page.jsx";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { DeliveryActions } from "./DeliveryActions.jsx";
import { DeliverySummary } from "./DeliverySummary.jsx";
import { DeliveryTimeline } from "./DeliveryTimeline.jsx";
import { FlagCard } from "./FlagCard.jsx";

export function DeliveryDetailPage() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { deliveryId } = useParams();
  const query = useApiQuery(`/admin/deliveries/${encodeURIComponent(deliveryId)}`);
  const delivery = query.data;
  if (!delivery) {
    return <DetailFallbackPage query={query} title={t("deliveries.title")} backTo="/deliveries" />;
  }

  return (
    <Page
      title={t("deliveries.detailTitle", { reference: formatShortId(delivery.id) })}
      subtitle={
        <Group gap="xs">
          {formatDateTime(delivery.createdAt)}
          <DeliveryBadges state={delivery.state} />
        </Group>
      }
      actions={<DeliveryActions delivery={delivery} />}
      backTo="/deliveries"
    >
      {delivery.flags.map((flag) => (
        <FlagCard key={flag} deliveryId={delivery.id} flag={flag} />
      ))}
      <Grid>
        <Grid.Col span={{ base: 12, md: 7 }}>
          <DeliverySummary delivery={delivery} />
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 5 }}>
          <DeliveryTimeline delivery={delivery} />
        </Grid.Col>
      </Grid>
    </Page>
  );
}
