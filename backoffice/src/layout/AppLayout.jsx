import { mdiCloudOffOutline } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { Outlet, ScrollRestoration } from "react-router";
import { Notice } from "../components/Notice.jsx";
import { useSession } from "../context/SessionContext.jsx";
import { useHasStaleData } from "../hooks/useHasStaleData.js";
import classes from "./AppLayout.module.css";
import { Sidebar } from "./Sidebar.jsx";

function StaleDataNotice() {
  const { t } = useTranslation();
  if (!useHasStaleData()) return null;
  return (
    <Notice tone="warning" icon={mdiCloudOffOutline} role="alert" className={classes.staleNotice}>
      {t("layout.staleData")}
    </Notice>
  );
}

export function AppLayout() {
  const { t } = useTranslation();
  const { isExpired } = useSession();
  return (
    <div className={classes.layout}>
      <a href="#content" className={classes.skipLink}>
        {t("layout.skipToContent")}
      </a>
      <Sidebar />
      <main id="content" tabIndex={-1} className={classes.content}>
        <Outlet />
        {!isExpired && <StaleDataNotice />}
      </main>
      <ScrollRestoration />
    </div>
  );
}
