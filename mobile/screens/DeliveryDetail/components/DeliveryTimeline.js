import { SECOND_MS } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card.js";
import { SectionTitle } from "../../../components/SectionTitle.js";
import { Timeline } from "../../../components/Timeline.js";
import { useFormatters } from "../../../hooks/useFormatters.js";

/** The steps that an ended `delivery` reached, under its total duration. */
export function DeliveryTimeline({ delivery }) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const durationMs = Date.parse(delivery.endedAt) - Date.parse(delivery.acceptedAt);
  const timestampsByState = {
    accepted: delivery.acceptedAt,
    at_pickup: delivery.arrivedAt,
    picked_up: delivery.pickedUpAt,
    [delivery.state]: delivery.endedAt,
  };
  const steps = Object.entries(timestampsByState)
    .filter(([, timestamp]) => timestamp !== null)
    .map(([state, timestamp]) => ({
      title: t(`history.steps.${state}`),
      detail: formatTime(timestamp),
      state: state === "cancelled" ? "failed" : "done",
    }));

  return (
    <>
      <SectionTitle
        title={t("history.detail.timeline")}
        detail={formatDuration(durationMs / SECOND_MS)}
      />
      <Card>
        <Timeline steps={steps} />
      </Card>
    </>
  );
}
