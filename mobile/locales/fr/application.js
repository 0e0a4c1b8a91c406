export default {
  steps: {
    vehicle: "Vous et votre véhicule",
    licence: "Permis et paiement",
    documents: "Vos documents",
  },
  progress: "Étape {{step}} sur {{stepCount}}",
  labels: {
    fullName: "Nom complet",
    vehicleType: "Véhicule",
    plate: "Immatriculation",
    licenceNumber: "Numéro du permis",
    licenceExpiry: "Date d’expiration du permis",
  },
  fullNamePlaceholder: "Prénom et nom",
  bicycleNote: "Pas d’immatriculation pour un vélo. Le permis de conduire reste obligatoire.",
  useSignInNumber: "Utiliser le {{number}}",
  required: {
    fullName: "Entrez votre nom complet.",
    vehicleType: "Choisissez votre véhicule.",
    plate: "Entrez votre immatriculation.",
    licenceNumber: "Entrez le numéro de votre permis.",
    licenceExpiry: "Choisissez la date inscrite sur le permis.",
    momoOperator: "$t(fields.operatorRequired)",
    momoNumber: "$t(fields.phoneIncomplete)",
  },
  errors: {
    invalid: "Cette information est incorrecte. Vérifiez-la.",
    too_long: "Utilisez {{maxLength}} caractères au maximum.",
    licence_expired:
      "Ce permis a expiré. Vérifiez la date, ou renouvelez-le avant de vous inscrire.",
  },
  submit: "Envoyer mon dossier",
};
