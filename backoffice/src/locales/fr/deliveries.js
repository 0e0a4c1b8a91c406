export default {
  title: "Livraisons",
  detailTitle: "Livraison {{reference}}",
  search: "Référence à 8 caractères",
  views: {
    all: "Toutes",
    flagged: "Signalées",
    unassigned: "En attente",
    active: "En cours",
    delivered: "Livrées",
    cancelled: "Annulées",
  },
  columns: {
    reference: "Référence",
    trip: "Trajet",
    courier: "Livreur",
    earning: "Gain (GNF)",
    state: "État",
  },
  states: {
    open: "En attente",
    offered: "Proposée",
    accepted: "Acceptée",
    at_pickup: "Au commerce",
    picked_up: "Colis récupéré",
    delivered: "Livrée",
    cancelled: "Annulée",
  },
  empty: {
    title: "Aucune livraison pour l’instant",
    description: "Elles s’afficheront ici dès qu’un commerce en demandera une.",
  },
  noMatch: {
    title: "Aucune livraison ne correspond",
    description: "Essayez un autre état ou d’autres dates, ou vérifiez la référence.",
  },
  fields: {
    pickup: "Récupération",
    dropOff: "Livraison",
    earning: "Gain du livreur",
    distance: "Trajet",
    orderReference: "Commande",
    parcel: "Colis",
    externalId: "Référence du commerce",
  },
  distance: "{{kilometers, number(maximumFractionDigits: 1)}} km",
  noCourier: "Aucun livreur",
  flags: {
    unassigned_timeout: {
      label: "Sans livreur",
      advice: "Personne ne l’a acceptée en 10 minutes. Elle sera annulée au bout d’une heure.",
    },
    contact_timeout: {
      label: "Sans signal",
      advice:
        "Le téléphone du livreur ne répond plus depuis 10 minutes. Appelez le livreur, puis le client.",
    },
    step_timeout: {
      label: "N’avance plus",
      advice: "Aucune étape depuis une heure. Appelez le livreur.",
    },
    problem_after_pickup: {
      label: "Colis à rapporter",
      advice:
        "Le livreur a annulé après la récupération. Vérifiez que le commerce a repris le colis.",
    },
    cancellation_refused: {
      label: "Annulation demandée",
      advice:
        "Le commerce a voulu annuler après l’acceptation. Appelez le livreur avant de décider.",
    },
    far_from_drop_off: {
      label: "Loin de l’adresse",
      advice: "Marquée livrée à plus de 500 m de l’adresse. Vérifiez auprès du client.",
    },
  },
  problems: {
    merchant_closed: "Commerce fermé",
    order_cancelled: "Commande annulée",
    customer_unreachable: "Client injoignable",
    wrong_address: "Adresse incorrecte",
    parcel_problem: "Colis abîmé ou trop gros",
    vehicle_problem: "Panne ou accident",
    other: "Autre problème",
  },
  timeline: {
    title: "Chronologie",
    created: "Demande reçue",
    offers: {
      pending: "Offre en cours",
      accepted: "Offre acceptée",
      declined: "Offre refusée",
      expired: "Offre expirée",
    },
    distanceToPickup: "à {{distance}}",
    cancelledBy: {
      courier: "Annulée par le livreur",
      reviewer: "Annulée par l’équipe",
      merchant: "Annulée par le commerce",
      system: "Annulée faute de livreur",
    },
    handled: "Traité par {{name}}",
  },
  handle: {
    action: "Marquer comme traité",
    success: "Signalement traité.",
  },
  cancel: {
    action: "Annuler la livraison",
    title: "Mettre fin à cette livraison ?",
    description:
      "Elle sera annulée, sans gain pour {{name}}. Appelez d’abord : sans réseau, la course continue peut-être.",
    label: "Mettre fin",
    success: "Livraison annulée.",
  },
  cancelUnassigned: {
    title: "$t(deliveries.cancel.title)",
    description: "Elle sera annulée et ne sera plus proposée aux livreurs.",
    label: "$t(deliveries.cancel.label)",
    success: "$t(deliveries.cancel.success)",
  },
  deliver: {
    action: "Marquer livrée",
    title: "Marquer cette livraison comme livrée ?",
    description:
      "{{name}} recevra {{amount}}. Vérifiez d’abord que le client a son colis. C’est définitif.",
    label: "Créditer le livreur",
    success: "Livraison terminée, gain crédité.",
  },
};
