export default {
  headline: "Pour que les livreurs de Conakry avancent.",
  tagline: "Une réponse en 48 heures. Un paiement le jour même.",
  email: "Adresse e-mail",
  password: "Mot de passe",
  toggleVisibility: "Afficher les caractères saisis",
  signOut: "Se déconnecter",
  signIn: {
    title: "Connexion",
    subtitle: "Le back-office de l’équipe des opérations",
    submit: "Se connecter",
    forgotPassword: "Mot de passe oublié ?",
  },
  expired: {
    title: "Votre session a expiré",
    description: "Reconnectez-vous pour continuer. Votre saisie est conservée.",
    switchAccount: "Revenir à la page de connexion",
  },
  reset: {
    title: "Mot de passe oublié",
    subtitle: "Vous recevrez un lien pour en choisir un autre.",
    submit: "Envoyer le lien",
    sentTitle: "Consultez votre messagerie",
    sentDescription:
      "Si un compte existe pour {{email}}, vous allez recevoir un lien. Pensez à regarder dans les indésirables.",
    backToSignIn: "Retour à la connexion",
  },
  newPassword: {
    titles: {
      invited: "Bienvenue, {{name}}",
      active: "Nouveau mot de passe",
    },
    subtitle:
      "Choisissez un mot de passe d’au moins {{min}} caractères. Une courte phrase convient bien.",
    label: "Nouveau mot de passe",
    tooShort: "Utilisez au moins {{min}} caractères.",
    submit: "Enregistrer et se connecter",
  },
  invalidLink: {
    title: "Ce lien ne fonctionne plus",
    action: "Demander un nouveau lien",
  },
};
