export default {
  title: "Livreurs",
  search: "Nom ou numéro de téléphone",
  unnamed: "Nom non renseigné",
  deleted: "Compte supprimé",
  columns: {
    courier: "Livreur",
    vehicle: "Véhicule",
    status: "Statut",
    deliveries: "Courses",
    balance: "Solde (GNF)",
  },
  statuses: {
    online: "En ligne",
    draft: "Brouillon",
    pending: "À vérifier",
    approved: "Approuvé",
    rejected: "À corriger",
    suspended: "Suspendu",
  },
  vehicles: {
    motorbike: "Moto",
    car: "Voiture",
    bicycle: "Vélo",
  },
  fields: {
    vehicleType: "Véhicule",
    plate: "Plaque",
    licenceNumber: "Permis",
    licenceExpiry: "Expire le",
    payoutAccount: "Paiement",
  },
  licenceStatuses: {
    expiring: "bientôt",
    expired: "expiré",
  },
  duplicates: {
    licenceNumber: "Même permis que",
    plate: "Même plaque que",
    momoNumber: "Même numéro Mobile Money que",
  },
  empty: {
    title: "Aucun livreur pour l’instant",
    description: "Ils s’afficheront ici dès leur inscription dans l’application.",
  },
  noMatch: {
    title: "Aucun livreur ne correspond",
    description: "Essayez une partie du nom ou du numéro, ou un autre statut.",
  },
  registeredAt: "inscription le {{date}}",
  lastSeenAt: "Dernier signal : {{date}}",
  neverOnline: "Jamais en ligne",
  reasonLabels: {
    fr: "Motif envoyé au livreur",
    en: "Motif envoyé au livreur, qui lit l’anglais",
  },
  suspensionReason: "Motif de la suspension : {{reason}}",
  rejectionReason: "Correction demandée : {{reason}}",
  review: "Vérifier le dossier",
  wallet: {
    balance: "Solde",
    openWithdrawal: "Retrait en cours : {{amount}}",
    noOpenWithdrawal: "Aucun retrait en cours",
    earnings: "Gains",
    sinceRegistration: "Depuis l’inscription",
    deliveries: "Courses livrées",
  },
  section: "Rubrique",
  sections: {
    deliveries: "Livraisons",
    ledger: "Portefeuille",
    documents: "Documents",
  },
  noDeliveries: {
    title: "Aucune livraison",
    description: "Les courses que ce livreur accepte s’afficheront ici.",
  },
  ledger: {
    columns: {
      reference: "Référence",
      date: "Date",
      type: "Opération",
      detail: "Détail",
      amount: "Montant (GNF)",
    },
    types: {
      earning: "Gain",
      withdrawal: "Retrait",
      reversal: "Montant recrédité",
    },
    empty: {
      title: "Aucune opération",
      description: "Les gains et les retraits de ce livreur s’afficheront ici.",
    },
  },
  suspend: {
    action: "Suspendre",
    title: "Suspendre {{fullName}} ?",
    description:
      "Le livreur passe hors ligne et ne reçoit plus d’offres. Il peut terminer sa course et retirer son solde.",
    suggestions: {
      parcelMissing: "Colis non remis.",
      complaints: "Plaintes répétées.",
      documents: "Documents à revérifier.",
    },
    label: "Suspendre",
    success: "Compte suspendu.",
  },
  reinstate: {
    action: "Réactiver",
    title: "Réactiver {{fullName}} ?",
    description: "Le livreur pourra de nouveau passer en ligne et recevoir des offres.",
    label: "Réactiver",
    success: "Compte réactivé.",
  },
  update: {
    action: "Permis et véhicule",
    title: "Modifier le permis ou le véhicule",
    description:
      "Le statut du livreur ne change pas. Remplacez ensuite la photo dans la rubrique Documents.",
    label: "Enregistrer",
    success: "Modifications enregistrées.",
  },
  phone: {
    action: "Changer de numéro",
    title: "Changer le numéro de connexion",
    warning:
      "Ce numéro donnera accès au portefeuille : vérifiez d’abord l’identité du livreur. L’ancien téléphone sera déconnecté.",
    newNumber: "Nouveau numéro",
    description:
      "Il ne doit pas déjà avoir de compte Kolikry. Le compte Mobile Money ne change pas.",
    label: "Changer de numéro",
    success: "Numéro changé.",
  },
  closing: {
    action: "Retrait de clôture",
    title: "Ouvrir un retrait de clôture ?",
    description:
      "À la demande du livreur, son solde de {{amount}} sera à payer sur {{operator}} {{number}}. Il pourra ensuite supprimer son compte.",
    label: "Ouvrir le retrait",
    success: "Retrait ouvert. Il est à payer dans Retraits.",
  },
};
