export default {
  defaultSubject: "Assistance livreur",
  licenceSubject: "Permis de conduire renouvelé",
  licenceMessage:
    "Bonjour,\n\nJ’ai renouvelé mon permis de conduire. Sa photo est en pièce jointe.\n\nNuméro du permis :\nDate d’expiration :",
  vehicleSubject: "Changement de véhicule",
  vehicleMessage:
    "Bonjour,\n\nJ’ai changé de véhicule. La photo de sa carte grise et de mon permis est en pièce jointe.\n\nType de véhicule :\nImmatriculation :",
  closingSubject: "Fermeture de mon compte",
  closingMessage:
    "Bonjour,\n\nJe souhaite supprimer mon compte. Merci de verser mon solde restant de {{balance}} sur mon compte Mobile Money.",
  noMailAppTitle: "Écrivez-nous",
  noMailAppMessage:
    "Aucune application e-mail n’est configurée sur ce téléphone. Écrivez depuis une autre messagerie, en indiquant votre numéro.",
  address: "Adresse",
  subject: "Objet",
};
