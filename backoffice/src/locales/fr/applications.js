export default {
  title: "Dossiers",
  subtitle: "Les plus anciens d’abord",
  empty: {
    title: "Tous les dossiers sont vérifiés",
    description: "Le prochain s’affichera ici dès qu’un livreur l’aura envoyé.",
  },
  timeLeft: "Reste {{duration}}",
  overdue: "Retard {{duration}}",
  resubmitted: "corrigé",
  submittedAt: "envoyé le {{date}}",
  replaced: "Remplacé",
  reviewed: "Ce dossier n’attend plus de décision",
  next: "Dossier suivant",
  documentActions: {
    accepted: "Valider",
    refused: "Refuser",
  },
  note: "Ce qu’il faut corriger",
  reasonPlaceholder: "Seulement pour demander une correction",
  defaultReasons: {
    id_card: "La photo de votre pièce d’identité est à refaire.",
    vehicle_doc: "La photo des papiers du véhicule et du permis est à refaire.",
    selfie: "Votre photo est à refaire.",
  },
  suggestions: {
    unreadable: {
      label: "Illisible",
      text: "Le texte est illisible, prenez une photo plus nette.",
    },
    cropped: {
      label: "Coupé",
      text: "Le document doit être visible en entier.",
    },
    expired: {
      label: "Expiré",
      text: "Ce document a expiré.",
    },
    licenceMissing: {
      label: "Sans permis",
      text: "Le permis doit figurer sur la même photo.",
    },
    tooDark: {
      label: "Sombre",
      text: "Trop sombre, placez-vous à la lumière.",
    },
    faceHidden: {
      label: "Caché",
      text: "Retirez le casque et les lunettes.",
    },
    otherPerson: {
      label: "Différent",
      text: "Le visage ne correspond pas à la pièce d’identité.",
    },
    nameMismatch: {
      label: "Nom différent",
      text: "Le nom saisi diffère de celui de la pièce d’identité.",
    },
    plateMismatch: {
      label: "Plaque différente",
      text: "La plaque saisie diffère de celle de la carte grise.",
    },
    licenceMismatch: {
      label: "Permis différent",
      text: "Le numéro ou la date saisis diffèrent de ceux du permis.",
    },
    licenceExpired: {
      label: "Permis expiré",
      text: "Votre permis a expiré.",
    },
    duplicate: {
      label: "Doublon",
      text: "Un autre compte utilise ces informations, écrivez à l’assistance.",
    },
  },
  accountChange: {
    title: "Le compte de paiement a changé",
    description:
      "Le livreur l’a modifié depuis l’ouverture du dossier. Le nouveau figure ci-dessus.",
    action: "Je l’ai vérifié",
  },
  hints: {
    account: "Vérifiez le nouveau compte de paiement, en haut de la page.",
    documents: "Validez ou refusez chaque document.",
    reason: "Indiquez un motif pour le livreur.",
    approved: "Le livreur reçoit la décision dans l’application et par SMS.",
    rejected: "Prévenu par SMS, le livreur lira ce motif dans l’application.",
  },
  approve: "Approuver",
  reject: "Demander une correction",
  success: {
    approved: "Dossier de {{fullName}} approuvé.",
    rejected: "Correction demandée à {{fullName}}.",
  },
};
