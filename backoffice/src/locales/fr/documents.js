export default {
  kinds: {
    id_card: "Pièce d’identité",
    vehicle_doc: "Carte grise et permis",
    selfie: "Photo",
  },
  states: {
    uploaded: "À vérifier",
    accepted: "Validé",
    refused: "Refusé",
  },
  open: "Agrandir : {{title}}",
  viewport: "Document agrandi",
  zoomIn: "Zoom avant",
  zoomOut: "Zoom arrière",
  rotateLeft: "Pivoter à gauche",
  rotateRight: "Pivoter à droite",
  loadFailed: "L’image n’a pas pu être chargée.",
  empty: {
    title: "Aucun document",
    description: "Ce livreur n’a encore envoyé aucune photo.",
  },
  replace: {
    action: "Remplacer",
    description: "Le fichier « {{fileName}} » remplacera la photo actuelle, qui sera effacée.",
    success: "Document remplacé.",
  },
};
