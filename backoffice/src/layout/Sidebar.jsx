import {
  mdiAccountGroupOutline,
  mdiCashFast,
  mdiFileAccountOutline,
  mdiHistory,
  mdiKeyOutline,
  mdiMotorbike,
  mdiPackageVariantClosed,
  mdiViewDashboardOutline,
} from "@mdi/js";
import { useTranslation } from "react-i18next";
import { NavLink } from "react-router";
import { Icon } from "../components/Icon.jsx";
import { Logo } from "../components/Logo.jsx";
import { useSession } from "../context/SessionContext.jsx";
import { useApiQuery } from "../hooks/useApiQuery.js";
import { AccountMenu } from "./AccountMenu.jsx";
import classes from "./Sidebar.module.css";

const REVIEWER_LINKS = [
  { name: "dashboard", to: "/", icon: mdiViewDashboardOutline },
  {
    name: "applications",
    to: "/applications",
    icon: mdiFileAccountOutline,
    countKey: "applicationCount",
  },
  { name: "withdrawals", to: "/withdrawals", icon: mdiCashFast, countKey: "withdrawalCount" },
  { name: "deliveries", to: "/deliveries", icon: mdiPackageVariantClosed },
  { name: "couriers", to: "/couriers", icon: mdiMotorbike },
];
const ADMINISTRATOR_LINKS = [
  ...REVIEWER_LINKS,
  { name: "integrations", to: "/integrations", icon: mdiKeyOutline },
  { name: "team", to: "/team", icon: mdiAccountGroupOutline },
  { name: "auditLog", to: "/audit-log", icon: mdiHistory },
];

export function Sidebar() {
  const { t } = useTranslation();
  const { isAdministrator } = useSession();
  const { data: counts = {} } = useApiQuery("/admin/queue-counts");
  const links = isAdministrator ? ADMINISTRATOR_LINKS : REVIEWER_LINKS;

  return (
    <header className={classes.sidebar}>
      <div className={classes.logo}>
        <Logo wordmarkClassName={classes.wideOnly} />
      </div>
      <nav aria-label={t("layout.navigation")} className={classes.links}>
        {links.map(({ name, to, icon, countKey }) => (
          <NavLink key={name} to={to} className={classes.link}>
            <Icon path={icon} />
            <span>{t(`layout.links.${name}`)}</span>
            {counts[countKey] > 0 && <span className={classes.count}>{counts[countKey]}</span>}
          </NavLink>
        ))}
      </nav>
      <AccountMenu />
    </header>
  );
}
