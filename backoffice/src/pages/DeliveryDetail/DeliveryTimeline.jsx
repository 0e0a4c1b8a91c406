import { toConakryDate } from "@kolikry/domain";
import { Group, Paper, Text, Timeline, Title } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { IconTile } from "../../components/IconTile.jsx";
import { useFormatters } from "../../hooks/useFormatters.js";
import { listTimelineEvents } from "./listTimelineEvents.js";

const MARKER_SIZE = 32;

export function DeliveryTimeline({ delivery }) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatters();

  function formatEventTime(time) {
    const isOnCreationDate = toConakryDate(time) === toConakryDate(delivery.createdAt);
    return isOnCreationDate ? formatTime(time) : formatDateTime(time);
  }

  return (
    <Paper>
      <Title order={2} size="h3" mb="md">
        {t("deliveries.timeline.title")}
      </Title>
      <Timeline
        role="list"
        bulletSize={MARKER_SIZE}
        lineWidth={2}
        styles={{ itemBullet: { border: 0 } }}
      >
        {listTimelineEvents(delivery, t).map(({ time, title, detail, icon, tone }, index) => (
          <Timeline.Item
            key={index}
            role="listitem"
            mt={index > 0 ? "sm" : 0}
            bullet={<IconTile icon={icon} tone={tone} size={MARKER_SIZE} />}
          >
            <Group justify="space-between" wrap="nowrap" mih={MARKER_SIZE}>
              <div>
                <Text fw={700} lh={1.3}>
                  {title}
                </Text>
                <Text size="sm" c="dimmed">
                  {detail}
                </Text>
              </div>
              <Text component="time" dateTime={time} size="sm" fw={600} c="dimmed" flex="none">
                {formatEventTime(time)}
              </Text>
            </Group>
          </Timeline.Item>
        ))}
      </Timeline>
    </Paper>
  );
}
