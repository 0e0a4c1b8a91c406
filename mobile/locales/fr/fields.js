export default {
  chooseDate: "Choisir une date",
  phoneIncomplete: "Entrez les 9 chiffres de votre numéro.",
  operator: "Opérateur",
  operatorRequired: "Choisissez votre opérateur.",
  mobileMoneyNumber: "Numéro Mobile Money",
  operatorMismatch:
    "Ce numéro ne ressemble pas à un numéro {{operator}}. Vérifiez-le avant de continuer.",
};
