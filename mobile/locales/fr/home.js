export default {
  today: {
    summary_zero: "Aujourd’hui",
    summary_one: "Aujourd’hui · {{count}}\u00a0course",
    summary_other: "Aujourd’hui · {{count}}\u00a0courses",
    unavailable: "Voir mes gains",
    hint: "Ouvre le portefeuille",
  },
  recenter: "Recentrer la carte",
  switchLabel: "Mode en ligne",
  status: {
    offline: {
      title: "Vous êtes hors\u00a0ligne",
      message: "Passez en ligne pour recevoir des courses.",
    },
    blocked: {
      title: "Vous êtes hors\u00a0ligne",
      message: "Vous ne pouvez pas recevoir de courses pour le moment.",
    },
    locating: { title: "Localisation…", message: "Nous cherchons votre position GPS." },
    goingOnline: { title: "Passage en ligne…", message: "Encore un instant, c’est presque prêt." },
    online: {
      title: "Vous êtes en\u00a0ligne",
      message: "Nous cherchons une course près de vous…",
    },
    untracked: {
      title: "Position perdue",
      message: "Sans position, vous passerez bientôt hors ligne.",
    },
    goingOffline: { title: "Passage hors ligne…", message: "Vous ne recevrez plus de courses." },
    disconnected: {
      title: "En attente du réseau",
      message: "Vérifiez vos données mobiles pour recevoir des courses.",
    },
  },
  notices: {
    pending: {
      title: "Nous vérifions votre dossier",
      message: "Vous recevrez un SMS dès que l’équipe aura répondu.",
    },
    not_approved: {
      title: "Compte en cours de vérification",
      message: "Vous pourrez passer en ligne dès que votre dossier sera validé.",
    },
    rejected: {
      title: "Dossier à corriger",
      message: "Corrigez-le et renvoyez-le pour pouvoir passer en ligne.",
    },
    suspended: {
      title: "Compte suspendu",
      message: "Vous pouvez toujours retirer votre solde.",
    },
    licence_expired: {
      title: "Votre permis a expiré",
      message: "Il était valable jusqu’au {{date}}. Envoyez-nous le nouveau pour reprendre.",
    },
    licence_expiring: {
      title: "Votre permis expire bientôt",
      message: "Après le {{date}}, il vous faudra le nouveau pour passer en ligne.",
    },
    position_timeout: {
      title: "Nous vous avons mis hors\u00a0ligne",
      message:
        "Aucune position reçue pendant {{minutes}}\u00a0minutes : réseau coupé, ou Kolikry arrêté pour économiser la batterie.",
    },
    location_denied: {
      title: "Localisation refusée",
      message: "Autorisez Kolikry à accéder à votre position pendant l’utilisation.",
    },
    location_approximate: {
      title: "Position trop approximative",
      message: "Activez « Position exacte » dans les autorisations de Kolikry.",
    },
    location_disabled: {
      title: "Le GPS est éteint",
      message: "Activez la localisation de votre téléphone.",
    },
    location_unavailable: {
      title: "Position introuvable",
      message: "Le GPS ne répond pas. Placez-vous à ciel ouvert.",
    },
    foreground_only: {
      title: "Gardez Kolikry ouvert",
      message: "Sur ce téléphone, votre position n’est plus envoyée quand l’écran s’éteint.",
    },
    notifications_blocked: {
      title: "Notifications désactivées",
      message: "Activez-les pour ne manquer aucune course, même écran éteint.",
    },
  },
  switchFailed: "Le changement n’a pas abouti",
  actions: {
    openApplication: "Voir mon dossier",
    sendLicence: "Envoyer mon permis",
    openBatteryGuide: "Régler la batterie",
    openLocationSettings: "Activer le GPS",
  },
  batteryGuide: {
    title: "Rester en ligne, écran éteint",
    iosIntroduction: "Un iPhone n’envoie plus votre position quand Kolikry est fermé.",
    androidIntroduction:
      "Les Tecno, Infinix et Itel arrêtent les applications pour économiser la batterie. Le nom des menus varie selon le modèle.",
    battery: {
      title: "Levez la restriction de batterie",
      detail: "Paramètres › Applications › Kolikry › Batterie, puis « Sans restriction ».",
    },
    autoStart: {
      title: "Autorisez le démarrage auto",
      detail: "Phone Master › Boîte à outils › Démarrage automatique, puis activez Kolikry.",
    },
    lock: {
      title: "Verrouillez Kolikry",
      detail: "Dans les applications récentes, touchez le cadenas de Kolikry.",
    },
    powerSaving: {
      title: "Coupez l’économie d’énergie",
      detail: "Laissez ce mode désactivé tant que vous êtes en ligne.",
    },
    keepRunning: {
      title: "Ne fermez pas Kolikry",
      detail:
        "Vous pouvez éteindre l’écran, mais ne retirez pas Kolikry des applications ouvertes.",
    },
  },
};
