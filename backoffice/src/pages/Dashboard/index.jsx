import { formatAmount, formatGnf } from "@kolikry/domain";
import { SimpleGrid, Skeleton, Stack } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { Page } from "../../components/Page.jsx";
import { QueryState } from "../../components/QueryState.jsx";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { DailyChart } from "./DailyChart.jsx";
import { Figures } from "./Figures.jsx";

function DashboardSkeleton() {
  return (
    <Stack opacity={0.6}>
      <Skeleton height={230} radius="lg" />
      <Skeleton height={380} radius="lg" />
    </Stack>
  );
}

export function DashboardPage() {
  const { t } = useTranslation();
  const query = useApiQuery("/admin/dashboard");
  return (
    <Page title={t("dashboard.title")} subtitle={t("dashboard.subtitle")}>
      <QueryState query={query} skeleton={<DashboardSkeleton />}>
        {(dashboard) => (
          <>
            <Figures dashboard={dashboard} />
            <SimpleGrid cols={{ base: 1, md: 2 }}>
              <DailyChart
                name="deliveries"
                days={dashboard.days}
                valueKey="deliveredCount"
                formatValue={formatAmount}
                color="var(--kolikry-brand)"
                to="/deliveries?view=delivered"
              />
              <DailyChart
                name="payouts"
                days={dashboard.days}
                valueKey="paidGnf"
                formatValue={formatGnf}
                color="var(--kolikry-text)"
                to="/withdrawals?view=paid"
              />
            </SimpleGrid>
          </>
        )}
      </QueryState>
    </Page>
  );
}
