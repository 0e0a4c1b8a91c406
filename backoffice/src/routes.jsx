import { AdministratorGate } from "./layout/AdministratorGate.jsx";
import { AppLayout } from "./layout/AppLayout.jsx";
import { CrashPage, LoadingPage, NotFoundPage } from "./layout/fallbacks.jsx";
import { SessionGate } from "./layout/SessionGate.jsx";
import { ApplicationsPage } from "./pages/Applications/index.jsx";
import { AuditLogPage } from "./pages/AuditLog/index.jsx";
import { CourierDetailPage } from "./pages/CourierDetail/index.jsx";
import { CouriersPage } from "./pages/Couriers/index.jsx";
import { DeliveriesPage } from "./pages/Deliveries/index.jsx";
import { DeliveryDetailPage } from "./pages/DeliveryDetail/index.jsx";
import { ForgotPasswordPage } from "./pages/ForgotPassword/index.jsx";
import { IntegrationDetailPage } from "./pages/IntegrationDetail/index.jsx";
import { IntegrationsPage } from "./pages/Integrations/index.jsx";
import { SetPasswordPage } from "./pages/SetPassword/index.jsx";
import { TeamPage } from "./pages/Team/index.jsx";
import { WithdrawalsPage } from "./pages/Withdrawals/index.jsx";

/** The chart library is larger than all the other pages together, so it loads on the first visit. */
async function loadDashboardRoute() {
  const { DashboardPage } = await import("./pages/Dashboard/index.jsx");
  return { Component: DashboardPage };
}

const PUBLIC_ROUTES = [
  { path: "/forgot-password", Component: ForgotPasswordPage },
  { path: "/set-password", Component: SetPasswordPage },
];

const REVIEWER_ROUTES = [
  { path: "/", lazy: loadDashboardRoute },
  { path: "/applications/:courierId?", Component: ApplicationsPage },
  { path: "/withdrawals", Component: WithdrawalsPage },
  { path: "/deliveries", Component: DeliveriesPage },
  { path: "/deliveries/:deliveryId", Component: DeliveryDetailPage },
  { path: "/couriers", Component: CouriersPage },
  { path: "/couriers/:courierId", Component: CourierDetailPage },
];

const ADMINISTRATOR_ROUTES = [
  { path: "/integrations", Component: IntegrationsPage },
  { path: "/integrations/:merchantId", Component: IntegrationDetailPage },
  { path: "/team", Component: TeamPage },
  { path: "/audit-log", Component: AuditLogPage },
];

const LAYOUT_ROUTE = {
  Component: AppLayout,
  children: [
    ...REVIEWER_ROUTES,
    { Component: AdministratorGate, children: ADMINISTRATOR_ROUTES },
    { path: "*", Component: NotFoundPage },
  ],
};

export const ROUTES = [
  {
    ErrorBoundary: CrashPage,
    HydrateFallback: LoadingPage,
    children: [...PUBLIC_ROUTES, { Component: SessionGate, children: [LAYOUT_ROUTE] }],
  },
];
