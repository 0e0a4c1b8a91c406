export default {
  welcome: {
    headline: "Livrez à Conakry, à votre rythme.",
    exampleTitle: "Colis livré",
    exampleTrip: "Trajet {{distance}}",
    hours: { title: "Aucun horaire imposé", detail: "Vous choisissez vos courses" },
    earning: { title: "Votre gain, connu d’avance", detail: "Affiché avant d’accepter" },
    withdrawal: { title: "Retrait dès {{minimum}}", detail: "Orange Money, MTN MoMo, Wave" },
    start: "Commencer",
  },
  sessionEnded: {
    title: "Votre session a pris fin",
    message:
      "Votre compte a été ouvert sur un autre téléphone, ou la session a expiré. Reconnectez-vous.",
  },
  phone: {
    title: "Votre numéro",
    introduction: "Nous vous envoyons un code par SMS.",
    label: "Numéro de téléphone",
    sendCode: "Envoyer le code",
  },
  code: {
    title: "Entrez le code",
    label: "Code à 6 chiffres",
    sentTo: "Envoyé par SMS au",
    edit: "Modifier",
    editNumber: "Modifier le numéro",
    incomplete: "Entrez les 6 chiffres reçus par SMS.",
    resendIn: "Renvoyer le code dans",
    resend: "Renvoyer le code",
    resent: "Un nouveau code a été envoyé.",
  },
};
