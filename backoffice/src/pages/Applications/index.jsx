import { Paper } from "@mantine/core";
import { mdiCheckAll } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { Navigate, useLocation, useNavigate, useParams } from "react-router";
import { EmptyState } from "../../components/EmptyState.jsx";
import { Page } from "../../components/Page.jsx";
import { QueryState } from "../../components/QueryState.jsx";
import { usePagedList } from "../../hooks/usePagedList.js";
import { ApplicationPanel } from "./ApplicationPanel.jsx";
import { ApplicationQueue } from "./ApplicationQueue.jsx";
import classes from "./Applications.module.css";

function EmptyQueuePage({ query }) {
  const { t } = useTranslation();
  return (
    <Page title={t("applications.title")}>
      <Paper>
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon={mdiCheckAll}
              tone="success"
              title={t("applications.empty.title")}
              description={t("applications.empty.description")}
            />
          )}
        </QueryState>
      </Paper>
    </Page>
  );
}

export function ApplicationsPage() {
  const { courierId } = useParams();
  const { search } = useLocation();
  const navigate = useNavigate();
  const queue = usePagedList("/admin/applications");

  /** Continues down the queue, so that colleagues who started at different rows do not collide. */
  async function openNextApplication(current) {
    const { data } = await queue.query.refetch();
    const next = data?.items.find(
      ({ id, submittedAt }) => id !== current.id && submittedAt >= current.submittedAt,
    );
    await navigate(next ? `/applications/${next.id}${search}` : "/applications");
  }

  if (!courierId && queue.items.length === 0) return <EmptyQueuePage query={queue.query} />;

  // A cached queue can start with an application that has had its verdict since.
  const shouldOpenOldest = !courierId && !queue.query.isFetching;
  return (
    <div className={classes.layout}>
      <ApplicationQueue queue={queue} />
      {shouldOpenOldest && <Navigate to={`/applications/${queue.items[0].id}${search}`} replace />}
      {courierId && (
        <ApplicationPanel key={courierId} courierId={courierId} onNext={openNextApplication} />
      )}
    </div>
  );
}
