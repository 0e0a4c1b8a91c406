import { formatAmount, formatGnf } from "@kolikry/domain";
import { Paper, SimpleGrid, Skeleton, Stack } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { Page } from "../../components/Page.jsx";
import { QueryState } from "../../components/QueryState.jsx";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { DailyChart } from "./DailyChart.jsx";
import { Figures } from "./Figures.jsx";

function CardSkeletons({ count, height, cols }) {
  return (
    <SimpleGrid cols={cols}>
      {Array.from({ length: count }, (_, index) => (
        <Paper key={index}>
          <Skeleton height={height} opacity={0.5} />
        </Paper>
      ))}
    </SimpleGrid>
  );
}

function DashboardSkeleton() {
  return (
    <Stack>
      <CardSkeletons count={6} height={64} cols={{ base: 2, md: 3 }} />
      <CardSkeletons count={2} height={345} cols={{ base: 1, md: 2 }} />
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
