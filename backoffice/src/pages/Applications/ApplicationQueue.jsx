import { APPLICATION_ALERT_DELAY_MS, REVIEW_DEADLINE_MS } from "@kolikry/domain";
import { Box, Text, Title } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { NavLink, useLocation } from "react-router";
import { Pager } from "../../components/Pager.jsx";
import { QueryState } from "../../components/QueryState.jsx";
import { StatusBadge } from "../../components/StatusBadge.jsx";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useNow } from "../../hooks/useNow.js";
import { formatVehicle, joinDetails } from "../../utils/details.js";
import classes from "./Applications.module.css";

function getDeadlineTone(ageMs) {
  if (ageMs >= APPLICATION_ALERT_DELAY_MS) return "danger";
  return ageMs >= REVIEW_DEADLINE_MS / 2 ? "warning" : "neutral";
}

function DeadlineBadge({ ageMs }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const remainingMs = REVIEW_DEADLINE_MS - ageMs;
  const duration = formatDuration(Math.abs(remainingMs));
  return (
    <StatusBadge tone={getDeadlineTone(ageMs)}>
      {t(remainingMs >= 0 ? "applications.timeLeft" : "applications.overdue", { duration })}
    </StatusBadge>
  );
}

export function ApplicationQueue({ queue }) {
  const { t } = useTranslation();
  const { search } = useLocation();
  const now = useNow();
  return (
    <nav className={classes.queue} aria-label={t("applications.title")}>
      <Box px="sm" mb="sm">
        <Title order={2} size="h1">
          {t("applications.title")}
        </Title>
        <Text c="dimmed" mt={2}>
          {t("applications.subtitle")}
        </Text>
      </Box>
      <QueryState query={queue.query}>
        {({ items }) => (
          <div className={classes.queueLinks}>
            {items.map((application) => (
              <NavLink
                key={application.id}
                to={`/applications/${application.id}${search}`}
                className={`${classes.queueLink} mantine-focus-auto`}
              >
                <Box miw={0}>
                  <Text fw={700} lh={1.3} lineClamp={2}>
                    {application.fullName}
                  </Text>
                  <Text size="sm" c="dimmed">
                    {joinDetails(
                      formatVehicle(application, t),
                      application.reviewedAt && t("applications.resubmitted"),
                    )}
                  </Text>
                </Box>
                <DeadlineBadge ageMs={now - new Date(application.submittedAt)} />
              </NavLink>
            ))}
          </div>
        )}
      </QueryState>
      <Pager pager={queue.pager} />
    </nav>
  );
}
