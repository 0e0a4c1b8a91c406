export default {
  title: "Tableau de bord",
  subtitle: "L’activité en ce moment, à l’heure de Conakry",
  oldest: "Le plus ancien : {{duration}}",
  figures: {
    applications: {
      label: "Dossiers à vérifier",
      caption: "Tout est vérifié",
    },
    withdrawals: {
      label: "Retraits à régler",
      caption: "Tout est réglé",
    },
    flagged: {
      label: "Livraisons signalées",
      caption: "À examiner par l’équipe",
    },
    online: {
      label: "Livreurs en ligne",
      caption: "Libres ou en course",
    },
    unassigned: {
      label: "Livraisons en attente",
      caption: "Pas encore acceptées",
    },
    active: {
      label: "Livraisons en cours",
      caption: "Acceptées par un livreur",
    },
  },
  charts: {
    deliveries: {
      title: "Livraisons par jour",
      series: "Livrées",
    },
    payouts: {
      title: "Paiements par jour",
      series: "Payé",
    },
  },
  today: "aujourd’hui",
  totalSince: "{{total}} depuis le {{date}}",
  openList: "Voir la liste",
  axisValue: "{{value, number(notation: compact)}}",
};
