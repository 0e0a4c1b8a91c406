import "@mantine/charts/styles.layer.css";
import { BarChart } from "@mantine/charts";
import { Button, Group, Paper, Text, Title } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { useFormatters } from "../../hooks/useFormatters.js";

function formatDayOfMonth(date) {
  return String(new Date(date).getUTCDate());
}

/** Charts `valueKey` of each of `days`, the last of which is today. */
export function DailyChart({ name, days, valueKey, formatValue, color, to }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const title = t(`dashboard.charts.${name}.title`);
  const total = days.reduce((sum, day) => sum + day[valueKey], 0);
  const data = days.map((day) => ({ ...day, label: formatDate(day.date) }));
  const formatTick = (label) => formatDayOfMonth(data.find((day) => day.label === label).date);

  return (
    <Paper component="section" aria-label={title}>
      <Group justify="space-between" align="start" wrap="nowrap" mb="lg">
        <div>
          <Title order={2} size="h3">
            {title}
          </Title>
          <Text fz={24} fw={800}>
            {formatValue(days.at(-1)[valueKey])}{" "}
            <Text span fw={600} c="dimmed">
              {t("dashboard.today")}
            </Text>
          </Text>
          <Text size="sm" c="dimmed">
            {t("dashboard.totalSince", { total: formatValue(total), date: data[0].label })}
          </Text>
        </div>
        <Button component={Link} to={to} variant="light" size="xs" flex="none">
          {t("dashboard.openList")}
        </Button>
      </Group>
      <BarChart
        h={250}
        data={data}
        dataKey="label"
        series={[{ name: valueKey, label: t(`dashboard.charts.${name}.series`), color }]}
        valueFormatter={formatValue}
        tickLine="none"
        gridColor="var(--kolikry-border)"
        textColor="var(--kolikry-text-muted)"
        barProps={{ radius: [6, 6, 0, 0] }}
        barChartProps={{ "aria-label": title, margin: { top: 12 } }}
        xAxisProps={{ tickFormatter: formatTick }}
        yAxisProps={{
          width: 48,
          allowDecimals: false,
          tickFormatter: (value) => t("dashboard.axisValue", { value }),
        }}
      />
    </Paper>
  );
}
