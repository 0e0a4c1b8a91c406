export default {
  account: "Mon compte",
  statuses: {
    draft: "Dossier à terminer",
    pending: "En cours de vérification",
    approved: "Compte vérifié",
    rejected: "Dossier à corriger",
    suspended: "Compte suspendu",
  },
  seeStatus: "Voir où il en est",
  support: "Assistance",
  version: "Kolikry {{version}}",
  deliveryNotSent:
    "Votre dernière course n’a pas encore été transmise à Kolikry. Gardez la connexion un instant, puis réessayez.",
  licence: {
    valid: "Permis valable jusqu’en {{year}}",
    expiring: "Le permis expire le {{date}}",
    expired: "Permis expiré le {{date}}",
    renewalAdvice:
      "Il faut un permis valide pour passer en ligne. Envoyez-nous le nouveau dès son renouvellement.",
  },
  personalData: {
    title: "Mes informations",
    phone: "Téléphone",
    licence: "Permis",
    licenceExpiry: "Expiration",
  },
  changes: {
    title: "Un changement ?",
    licence: "J’ai renouvelé mon permis",
    vehicle: "J’ai changé de véhicule",
    detail: "Écrire à l’assistance",
  },
  mobileMoney: {
    title: "Mobile Money",
    introduction:
      "Ce compte sera proposé pour vos prochains retraits. Un retrait en cours n’est pas modifié.",
    saved: "Compte Mobile Money enregistré.",
    discard: {
      title: "Quitter sans enregistrer ?",
      message: "Votre compte Mobile Money restera inchangé.",
      confirm: "Quitter",
      cancel: "Continuer à modifier",
    },
  },
  signOut: {
    action: "Se déconnecter",
    title: "Vous déconnecter ?",
    message: "Vous ne recevrez plus d’offres. Pour revenir, il vous faudra un code par SMS.",
    confirm: "Me déconnecter",
    failed: "Déconnexion impossible",
  },
  deletion: {
    action: "Supprimer mon compte",
    title: "Supprimer votre compte ?",
    message:
      "Votre nom, vos numéros et vos documents seront effacés définitivement. Pour livrer à nouveau, il faudra refaire un dossier.",
    confirm: "Supprimer définitivement",
    done: "Votre compte a été supprimé.",
    failed: "Compte non supprimé",
    refusals: {
      balance_nonzero: {
        title: "Retirez d’abord votre argent",
        message:
          "Il vous reste {{balance}}. Vous pourrez supprimer votre compte une fois cette somme versée.",
        action: "Retirer",
      },
      small_balance: {
        title: "Il vous reste de l’argent",
        message:
          "Votre solde de {{balance}} est inférieur au retrait minimum. L’assistance peut vous le verser, puis vous pourrez supprimer votre compte.",
        action: "Demander mon solde",
      },
      open_withdrawal: {
        title: "Un retrait est en cours",
        message: "Vous pourrez supprimer votre compte une fois ce retrait payé.",
        action: "Voir le retrait",
      },
    },
  },
};
