export default {
  title: "Intégrations",
  subtitle: "Les systèmes marchands qui envoient des livraisons à Kolikry.",
  apiReference: "Référence OpenAPI",
  createdOn: "Créée le {{date}}",
  neverUsed: "Jamais",
  history: "Historique",
  columns: {
    name: "Système marchand",
    keys: "Clés actives",
    lastUse: "Dernière utilisation",
    webhook: "Webhook",
    status: "État",
  },
  empty: {
    title: "Aucune intégration",
    description:
      "Ajoutez un système marchand, puis donnez-lui une clé d’API pour qu’il envoie des livraisons.",
  },
  add: {
    title: "Ajouter une intégration",
    name: "Nom du système marchand",
    submit: "Ajouter",
  },
  secret: {
    warning: "Copiez cette valeur maintenant : elle ne sera plus jamais affichée.",
    copy: "Copier",
    done: "Je l’ai copiée",
  },
  keys: {
    title: "Clés d’API",
    description: "Pour changer de clé, créez la nouvelle, puis révoquez l’ancienne.",
    create: "Créer une clé",
    key: "Clé",
    createdAt: "Création",
    active: "Active",
    revoked: "Révoquée",
    empty: {
      title: "Aucune clé",
      description: "Sans clé, ce système ne peut pas envoyer de livraison.",
    },
    created: {
      title: "Votre nouvelle clé d’API",
      description:
        "Cette clé permet de créer des livraisons. Ne la transmettez qu’au développeur du commerce.",
    },
    revoke: {
      label: "Révoquer",
      labelFor: "Révoquer {{prefix}}",
      title: "Révoquer cette clé ?",
      description:
        "Les requêtes qui utilisent {{prefix}} seront aussitôt refusées. Cette action est définitive.",
      success: "La clé est révoquée.",
    },
  },
  webhook: {
    title: "Webhook",
    description:
      "Un message signé prévient ce système quand une livraison est acceptée, avance ou est annulée.",
    url: "Adresse",
    lastSuccess: "Dernier message reçu",
    noSuccess: "Aucun pour l’instant",
    setUp: "Ajouter une adresse",
    edit: "Modifier l’adresse",
    dialogTitle: "Adresse du webhook",
    urlHint: "Une adresse publique en https://. Les redirections ne sont pas suivies.",
    saved: "L’adresse est enregistrée.",
    statuses: {
      none: "Non configuré",
      active: "Actif",
      failed_one: "{{count}} échec",
      failed_other: "{{count}} échecs",
    },
    secret: {
      title: "Votre secret de signature",
      description:
        "Le développeur du commerce en a besoin pour vérifier que les messages viennent de Kolikry.",
    },
    rotate: {
      label: "Remplacer le secret",
      title: "Remplacer le secret de signature ?",
      description:
        "Le système marchand refusera les messages tant qu’il n’aura pas le nouveau secret. Ils sont renvoyés pendant plusieurs heures.",
      success: "Le secret est remplacé.",
    },
    remove: {
      label: "Supprimer",
      title: "Supprimer ce webhook ?",
      description:
        "Ce système ne recevra plus de messages, et ceux qui n’ont pas été remis seront effacés.",
      success: "Le webhook est supprimé.",
    },
  },
  failures: {
    title: "Messages non remis",
    description: "Chacun est renvoyé pendant plusieurs heures et quitte cette liste une fois reçu.",
    retry: "Tout renvoyer",
    retried_one: "{{count}} message est en cours de renvoi.",
    retried_other: "{{count}} messages sont en cours de renvoi.",
    event: "Événement",
    delivery: "Livraison",
    cause: "Cause",
    attempts: "Essais",
    retrying: "Renvoi prévu",
    abandoned: "Abandonné",
    empty: {
      title: "Aucun échec",
      description: "Les messages que ce système ne reçoit pas apparaîtront ici.",
    },
    events: {
      accepted: "Acceptée",
      at_pickup: "Arrivé au commerce",
      picked_up: "Colis récupéré",
      delivered: "Colis livré",
      cancelled: "Annulée",
    },
    causes: {
      http_error: "Réponse HTTP {{responseStatus}}",
      timeout: "Pas de réponse à temps",
      connection_failed: "Erreur de connexion ou de certificat",
      host_not_found: "Nom de domaine introuvable",
      address_refused: "L’adresse n’est pas publique",
    },
  },
};
