import { HOUR_MS, REVIEW_DEADLINE_MS } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card.js";
import { StatusMessage } from "../../../components/StatusMessage.js";
import { Timeline } from "../../../components/Timeline.js";
import { useFormatters } from "../../../hooks/useFormatters.js";

/** The progress of a pending or approved application. */
export function ReviewStatus({ courier }) {
  const { t } = useTranslation(undefined, { keyPrefix: "applicationStatus" });
  const { formatDateTime } = useFormatters();
  const { status, submittedAt } = courier;
  const isApproved = status === "approved";

  const steps = [
    { title: t("timeline.submitted"), detail: formatDateTime(submittedAt), state: "done" },
    {
      title: t("timeline.review"),
      detail: t("timeline.reviewDetail"),
      state: isApproved ? "done" : "current",
    },
    {
      title: t("timeline.firstDelivery"),
      detail: t(`${status}.firstDeliveryDetail`),
      state: isApproved ? "current" : "upcoming",
    },
  ];

  return (
    <>
      <StatusMessage
        icon={isApproved ? "check-decagram" : "timer-sand"}
        tone={isApproved ? "success" : "brand"}
        title={t(`${status}.title`)}
        message={t(`${status}.message`, { hours: REVIEW_DEADLINE_MS / HOUR_MS })}
      />
      <Card>
        <Timeline steps={steps} />
      </Card>
    </>
  );
}
