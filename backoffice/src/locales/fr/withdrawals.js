export default {
  title: "Retraits",
  operator: "Opérateur",
  view: "Retraits affichés",
  search: "Référence",
  views: {
    open: "À régler",
    requested: "Non pris en charge",
    mine: "Les miens",
    paid: "Payés",
    failed: "Échoués",
  },
  totals: {
    requested: "À payer",
    processing: "En cours",
    paidToday: "Payé aujourd’hui",
  },
  count_one: "{{count}} demande",
  count_other: "{{count}} demandes",
  medianDelay: "délai médian {{duration}}",
  columns: {
    courier: "Livreur",
    account: "Compte",
    amount: "Montant (GNF)",
    delay: "Attente",
    state: "État et alertes",
  },
  states: {
    requested: "À payer",
    processing: "En cours",
    paid: "Payé",
    failed: "Échoué",
  },
  flags: {
    may_already_be_paid: "Peut-être déjà payé",
    suspended_courier: "Livreur suspendu",
    new_account: "Nouveau numéro",
  },
  ownClaim: "Pris par vous",
  otherClaim: "Pris par {{name}}",
  closing: "clôture",
  reassigned: "réattribué",
  select: "Sélectionner {{name}}",
  selectAll: "Sélectionner toute la page",
  copyNumber: "Copier le numéro",
  copyAmount: "Copier le montant",
  empty: {
    open: {
      title: "Tout est réglé",
      description: "Les nouvelles demandes s’afficheront ici, les plus anciennes d’abord.",
    },
    requested: {
      title: "Tout est pris en charge",
      description: "Les nouvelles demandes s’afficheront ici.",
    },
    mine: {
      title: "Vous n’avez rien à régler",
      description: "Prenez en charge un retrait avant de le payer.",
    },
    paid: {
      title: "Aucun retrait payé",
      description: "Les retraits marqués payés s’afficheront ici.",
    },
    failed: {
      title: "Aucun retrait échoué",
      description: "Les retraits recrédités s’afficheront ici.",
    },
    search: {
      title: "Aucun retrait avec cette référence",
      description:
        "Une référence compte 8 caractères. Le livreur la trouve dans le détail de son retrait.",
    },
  },
  claim: {
    action: "Prendre en charge",
    success_one: "{{count}} retrait pris en charge.",
    success_other: "{{count}} retraits pris en charge.",
  },
  export: {
    action: "Exporter en CSV",
    name: "Export {{reference}}",
    remaining_one: "{{count}} retrait à régler",
    remaining_other: "{{count}} retraits à régler",
    select: "Sélectionner",
    repeat: "Télécharger à nouveau",
    repeatTitle: "Télécharger ce fichier à nouveau ?",
    repeatWarning:
      "Si l’opérateur a déjà reçu ce fichier, le renvoyer paierait ces livreurs deux fois. Vérifiez d’abord son relevé.",
    download: "Télécharger",
  },
  paid: {
    action: "Marquer payé",
    title_one: "Marquer ce retrait comme payé ?",
    title_other: "Marquer {{count}} retraits comme payés ?",
    description: "Confirmez seulement si l’opérateur a envoyé l’argent. C’est définitif.",
    reference: "Référence de l’opérateur (facultatif)",
    confirm: "Confirmer le paiement",
    success_one: "{{count}} retrait marqué payé.",
    success_other: "{{count}} retraits marqués payés.",
  },
  failed: {
    action: "Échec",
    title_one: "Marquer ce retrait comme échoué ?",
    title_other: "Marquer {{count}} retraits comme échoués ?",
    description:
      "Le montant sera recrédité : vérifiez que l’argent n’est pas parti. C’est définitif.",
    suggestions: {
      unknownAccount: "Compte introuvable.",
      accountLimit: "Plafond du compte atteint.",
      operatorDown: "Opérateur indisponible.",
    },
    confirm: "Confirmer l’échec",
    success_one: "{{count}} retrait recrédité.",
    success_other: "{{count}} retraits recrédités.",
  },
  refusals: {
    title_one: "{{count}} retrait n’a pas été modifié",
    title_other: "{{count}} retraits n’ont pas été modifiés",
    already_claimed: "Un collègue l’a pris en charge avant vous. Ne le payez pas.",
    not_claimant:
      "Il a été réattribué. Si vous l’avez payé, prévenez tout de suite le collègue qui l’a repris.",
    already_settled: "Il était déjà réglé. Vérifiez son état.",
    dismiss: "Compris",
  },
  reassign: {
    action: "Réattribuer",
    title: "Réattribuer le retrait de {{name}}",
    warning:
      "{{name}} a peut-être déjà envoyé l’argent. Il faudra vérifier le relevé de l’opérateur avant de payer.",
    claimant: "Confier à",
    placeholder: "Choisir un collègue",
    success: "Retrait confié à {{name}}.",
  },
};
