import { formatPhoneNumber } from "@kolikry/domain";
import { Button, Paper, Stack } from "@mantine/core";
import { mdiCheckAll } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { DeclaredData } from "../../components/DeclaredData.jsx";
import { DuplicateNotice } from "../../components/DuplicateNotice.jsx";
import { EmptyState } from "../../components/EmptyState.jsx";
import { PageHeader } from "../../components/PageHeader.jsx";
import { QueryState } from "../../components/QueryState.jsx";
import { useApiQuery } from "../../hooks/useApiQuery.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { joinDetails } from "../../utils/details.js";
import { ReviewForm } from "./ReviewForm.jsx";

/** Makes the next Tab reach the first document, not the rest of the queue. */
function focusPanel(panel) {
  panel?.focus({ preventScroll: true });
}

function PendingApplication({ courier, onNext }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const submission = t("applications.submittedAt", { date: formatDateTime(courier.submittedAt) });
  return (
    <>
      <PageHeader
        title={courier.fullName}
        subtitle={joinDetails(formatPhoneNumber(courier.phone), submission)}
      />
      <DuplicateNotice duplicates={courier.duplicates} />
      <Paper py="md">
        <DeclaredData courier={courier} />
      </Paper>
      <ReviewForm key={courier.submittedAt} courier={courier} onReviewed={onNext} />
    </>
  );
}

function ReviewedApplication({ courier, onNext }) {
  const { t } = useTranslation();
  return (
    <Paper>
      <EmptyState
        icon={mdiCheckAll}
        title={t("applications.reviewed")}
        description={joinDetails(courier.fullName, t(`couriers.statuses.${courier.status}`))}
        action={<Button onClick={onNext}>{t("applications.next")}</Button>}
      />
    </Paper>
  );
}

export function ApplicationPanel({ courierId, onNext }) {
  const query = useApiQuery(`/admin/couriers/${encodeURIComponent(courierId)}`);
  return (
    <Stack
      ref={focusPanel}
      tabIndex={-1}
      className="mantine-focus-never"
      gap="sm"
      p={24}
      pb={0}
      maw={1400}
    >
      <QueryState query={query}>
        {(courier) =>
          courier.status === "pending" ? (
            <PendingApplication courier={courier} onNext={() => onNext(courier)} />
          ) : (
            <ReviewedApplication courier={courier} onNext={() => onNext(courier)} />
          )
        }
      </QueryState>
    </Stack>
  );
}
