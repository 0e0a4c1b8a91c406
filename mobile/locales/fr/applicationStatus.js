export default {
  title: "Mon dossier",
  teamMessage: "Message de l’équipe",
  timeline: {
    submitted: "Dossier envoyé",
    review: "Vérification par l’équipe",
    reviewDetail: "Identité, permis et véhicule",
    firstDelivery: "Première course",
  },
  pending: {
    title: "Vérification en cours",
    message: "Réponse en général sous {{hours}}\u00a0h.\nVous recevrez un SMS.",
    firstDeliveryDetail: "Dès la validation",
    action: "Découvrir l’application",
  },
  approved: {
    title: "Dossier validé",
    message: "Bienvenue chez Kolikry. Vous pouvez livrer quand vous voulez.",
    firstDeliveryDetail: "Passez en ligne pour recevoir des offres",
    action: "Commencer à livrer",
  },
  rejected: {
    title_zero: "Informations à corriger",
    title_one: "Une photo à refaire",
    title_other: "{{count}} photos à refaire",
    message: "Votre dossier n’a pas été validé.",
    action: "Corriger et renvoyer",
  },
  suspended: {
    title: "Compte suspendu",
    message:
      "Vous ne recevez plus de courses pour le moment. Contactez l’assistance pour en savoir plus.",
    walletTitle: "Votre argent reste à vous",
    walletDetail: "Vous pouvez retirer votre solde",
    action: "Ouvrir l’application",
  },
};
