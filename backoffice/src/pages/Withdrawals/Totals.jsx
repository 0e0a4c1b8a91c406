import { formatAmount } from "@kolikry/domain";
import { SimpleGrid } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { StatCard } from "../../components/StatCard.jsx";
import { useFormatters } from "../../hooks/useFormatters.js";
import { joinDetails, MISSING_VALUE } from "../../utils/details.js";

const TOTAL_NAMES = ["requested", "processing", "paidToday"];

function TotalCard({ label, total }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  if (!total) return <StatCard label={label} value={MISSING_VALUE} caption="&nbsp;" />;
  const { amountGnf, withdrawalCount, medianDelayMs } = total;
  const caption = joinDetails(
    t("withdrawals.count", { count: withdrawalCount }),
    medianDelayMs !== null &&
      t("withdrawals.medianDelay", { duration: formatDuration(medianDelayMs) }),
  );
  return <StatCard label={label} value={formatAmount(amountGnf)} unit="GNF" caption={caption} />;
}

export function Totals({ summary }) {
  const { t } = useTranslation();
  return (
    <SimpleGrid cols={{ base: 1, xs: 3 }}>
      {TOTAL_NAMES.map((name) => (
        <TotalCard key={name} label={t(`withdrawals.totals.${name}`)} total={summary?.[name]} />
      ))}
    </SimpleGrid>
  );
}
