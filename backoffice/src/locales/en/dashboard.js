export default {
  title: "Dashboard",
  subtitle: "Activity right now, in Conakry time",
  oldest: "Oldest: {{duration}}",
  figures: {
    applications: {
      label: "Applications to review",
      caption: "All reviewed",
    },
    withdrawals: {
      label: "Withdrawals to settle",
      caption: "All settled",
    },
    flagged: {
      label: "Flagged deliveries",
      caption: "For the team to look into",
    },
    online: {
      label: "Couriers online",
      caption: "Free or on a delivery",
    },
    unassigned: {
      label: "Deliveries waiting",
      caption: "Not yet accepted",
    },
    active: {
      label: "Deliveries under way",
      caption: "Accepted by a courier",
    },
  },
  charts: {
    deliveries: {
      title: "Deliveries per day",
      series: "Delivered",
    },
    payouts: {
      title: "Payouts per day",
      series: "Paid",
    },
  },
  today: "today",
  totalSince: "{{total}} since {{date}}",
  openList: "Open the list",
  axisValue: "{{value, number(notation: compact)}}",
};
