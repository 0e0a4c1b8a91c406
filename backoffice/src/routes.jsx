import { AppLayout } from "./layout/AppLayout.jsx";
import { AdministratorGate, CrashPage, LoadingPage, NotFoundPage } from "./layout/fallbacks.jsx";
import { SessionGate } from "./layout/SessionGate.jsx";

/** Returns a route that downloads the component `exportName` of a module on the first visit. */
function createPageRoute(path, exportName, importModule) {
  return { path, lazy: async () => ({ Component: (await importModule())[exportName] }) };
}

const PUBLIC_ROUTES = [
  createPageRoute(
    "/forgot-password",
    "ForgotPasswordPage",
    () => import("./pages/ForgotPassword/index.jsx"),
  ),
  createPageRoute(
    "/set-password",
    "SetPasswordPage",
    () => import("./pages/SetPassword/index.jsx"),
  ),
];

const REVIEWER_ROUTES = [
  createPageRoute("/", "DashboardPage", () => import("./pages/Dashboard/index.jsx")),
  createPageRoute(
    "/applications/:courierId?",
    "ApplicationsPage",
    () => import("./pages/Applications/index.jsx"),
  ),
  createPageRoute("/withdrawals", "WithdrawalsPage", () => import("./pages/Withdrawals/index.jsx")),
  createPageRoute("/deliveries", "DeliveriesPage", () => import("./pages/Deliveries/index.jsx")),
  createPageRoute(
    "/deliveries/:deliveryId",
    "DeliveryDetailPage",
    () => import("./pages/DeliveryDetail/index.jsx"),
  ),
  createPageRoute("/couriers", "CouriersPage", () => import("./pages/Couriers/index.jsx")),
  createPageRoute(
    "/couriers/:courierId",
    "CourierDetailPage",
    () => import("./pages/CourierDetail/index.jsx"),
  ),
];

const ADMINISTRATOR_ROUTES = [
  createPageRoute(
    "/integrations",
    "IntegrationsPage",
    () => import("./pages/Integrations/index.jsx"),
  ),
  createPageRoute(
    "/integrations/:merchantId",
    "IntegrationDetailPage",
    () => import("./pages/IntegrationDetail/index.jsx"),
  ),
  createPageRoute("/team", "TeamPage", () => import("./pages/Team/index.jsx")),
  createPageRoute("/audit-log", "AuditLogPage", () => import("./pages/AuditLog/index.jsx")),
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
