export default {
  navigation: "Main menu",
  skipToContent: "Skip to content",
  account: "Account: {{name}}",
  staleData: "The page cannot refresh. What you see may be out of date.",
  links: {
    dashboard: "Dashboard",
    applications: "Applications",
    withdrawals: "Withdrawals",
    deliveries: "Deliveries",
    couriers: "Couriers",
    integrations: "Integrations",
    team: "Team",
    auditLog: "Audit log",
  },
  notFound: {
    title: "Page not found",
    description: "This address leads nowhere. The link may be incomplete.",
    action: "Open the dashboard",
  },
  forbidden: {
    title: "Administrators only",
    description: "Ask an administrator if you need this page.",
    action: "Open the dashboard",
  },
  crash: {
    title: "This page could not open",
    description: "Check your connection, then reload. What you already saved is safe.",
    action: "Reload",
  },
};
