export default {
  title: "Équipe",
  subtitle: "Un compte nominatif par personne, pour que chaque action ait un auteur.",
  you: "Vous",
  neverSignedIn: "Jamais",
  actionsFor: "Actions pour {{name}}",
  viewActivity: "Voir l’activité",
  columns: {
    member: "Membre",
    role: "Rôle",
    status: "État",
    lastSignIn: "Dernière connexion",
  },
  roles: {
    reviewer: "Vérificateur",
    administrator: "Administrateur",
  },
  roleDescriptions: {
    reviewer: "Traite les dossiers, les retraits, les livraisons et les livreurs.",
    administrator: "Gère aussi l’équipe et les intégrations, et consulte le journal.",
  },
  statuses: {
    invited: "Invité",
    active: "Actif",
    disabled: "Désactivé",
  },
  invite: {
    title: "Inviter un collègue",
    fullName: "Nom complet",
    submit: "Envoyer l’invitation",
    success: "Invitation envoyée à {{email}}.",
  },
  claimWarning_one:
    "Cette personne a {{count}} retrait en charge. Vérifiez s’il a été payé, puis réattribuez-le.",
  claimWarning_other:
    "Cette personne a {{count}} retraits en charge. Vérifiez s’ils ont été payés, puis réattribuez-les.",
  actions: {
    resend: {
      label: "Renvoyer l’invitation",
      title: "Inviter de nouveau {{fullName}} ?",
      description: "Un nouveau lien sera envoyé à {{email}}.",
      success: "$t(team.invite.success)",
    },
    promote: {
      label: "Nommer administrateur",
      title: "Nommer {{fullName}} administrateur ?",
      description:
        "Cette personne pourra gérer l’équipe et les clés d’API, et consulter le journal.",
      success: "{{fullName}} a maintenant le rôle d’administrateur.",
    },
    demote: {
      label: "Passer en vérificateur",
      title: "Passer {{fullName}} en vérificateur ?",
      description: "Cette personne n’aura plus accès à l’équipe, aux intégrations ni au journal.",
      success: "{{fullName}} a maintenant le rôle de vérificateur.",
    },
    disable: {
      label: "Désactiver le compte",
      title: "Désactiver {{fullName}} ?",
      description: "Cette personne est déconnectée aussitôt. Ses actions restent dans le journal.",
      success: "Le compte est désactivé.",
    },
    enable: {
      label: "Réactiver le compte",
      title: "Réactiver {{fullName}} ?",
      description: "Cette personne pourra de nouveau se connecter.",
      success: "Le compte est réactivé.",
    },
  },
};
