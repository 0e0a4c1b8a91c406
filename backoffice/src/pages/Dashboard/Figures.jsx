import {
  APPLICATION_ALERT_DELAY_MS,
  formatAmount,
  WITHDRAWAL_ALERT_DELAY_MS,
} from "@kolikry/domain";
import { SimpleGrid } from "@mantine/core";
import {
  mdiCashFast,
  mdiFileAccountOutline,
  mdiFlagOutline,
  mdiMotorbike,
  mdiPackageVariantClosed,
  mdiTimerSand,
} from "@mdi/js";
import { useTranslation } from "react-i18next";
import { StatCard } from "../../components/StatCard.jsx";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useNow } from "../../hooks/useNow.js";

function CountCard({ name, count, ...cardProps }) {
  const { t } = useTranslation();
  return (
    <StatCard
      label={t(`dashboard.figures.${name}.label`)}
      caption={t(`dashboard.figures.${name}.caption`)}
      value={formatAmount(count)}
      {...cardProps}
    />
  );
}

function QueueCard({ oldestAt, alertDelayMs, ...cardProps }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const now = useNow();
  if (!oldestAt) return <CountCard {...cardProps} />;
  const ageMs = now - new Date(oldestAt);
  const caption = t("dashboard.oldest", { duration: formatDuration(ageMs) });
  return <CountCard {...cardProps} caption={caption} isAlert={ageMs >= alertDelayMs} />;
}

export function Figures({ dashboard }) {
  return (
    <SimpleGrid cols={{ base: 2, md: 3 }}>
      <QueueCard
        name="applications"
        count={dashboard.applicationCount}
        oldestAt={dashboard.oldestApplicationAt}
        alertDelayMs={APPLICATION_ALERT_DELAY_MS}
        icon={mdiFileAccountOutline}
        to="/applications"
      />
      <QueueCard
        name="withdrawals"
        count={dashboard.withdrawalCount}
        oldestAt={dashboard.oldestWithdrawalAt}
        alertDelayMs={WITHDRAWAL_ALERT_DELAY_MS}
        icon={mdiCashFast}
        to="/withdrawals"
      />
      <CountCard
        name="flagged"
        count={dashboard.flaggedDeliveryCount}
        isAlert={dashboard.flaggedDeliveryCount > 0}
        icon={mdiFlagOutline}
        to="/deliveries?view=flagged"
      />
      <CountCard
        name="online"
        count={dashboard.onlineCourierCount}
        icon={mdiMotorbike}
        to="/couriers?status=online"
      />
      <CountCard
        name="unassigned"
        count={dashboard.unassignedDeliveryCount}
        icon={mdiTimerSand}
        to="/deliveries?view=unassigned"
      />
      <CountCard
        name="active"
        count={dashboard.activeDeliveryCount}
        icon={mdiPackageVariantClosed}
        to="/deliveries?view=active"
      />
    </SimpleGrid>
  );
}
