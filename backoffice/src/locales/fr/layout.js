export default {
  navigation: "Menu principal",
  skipToContent: "Aller au contenu",
  account: "Compte : {{name}}",
  staleData: "Actualisation impossible. Ces données ne sont peut-être plus à jour.",
  links: {
    dashboard: "Tableau de bord",
    applications: "Dossiers",
    withdrawals: "Retraits",
    deliveries: "Livraisons",
    couriers: "Livreurs",
    integrations: "Intégrations",
    team: "Équipe",
    auditLog: "Journal",
  },
  notFound: {
    title: "Page introuvable",
    description: "Cette adresse ne mène nulle part. Le lien est peut-être incomplet.",
    action: "Ouvrir le tableau de bord",
  },
  forbidden: {
    title: "Réservé aux administrateurs",
    description: "Adressez-vous à un administrateur si vous avez besoin de cette page.",
    action: "Ouvrir le tableau de bord",
  },
  crash: {
    title: "Cette page n’a pas pu s’ouvrir",
    description:
      "Vérifiez votre connexion, puis rechargez. Ce qui est déjà enregistré est conservé.",
    action: "Recharger",
  },
};
