export default {
  title: "Documents",
  introduction: "Photos nettes, sans reflet, les quatre coins visibles.",
  kinds: {
    id_card: { title: "Pièce d’identité", hint: "Carte d’identité ou passeport" },
    vehicle_doc: { title: "Carte grise et permis", hint: "Les deux sur une photo" },
    bicycle: { title: "Vélo et permis", hint: "Les deux sur une photo" },
    selfie: { title: "Votre photo", hint: "De face, sans casque" },
  },
  states: { uploaded: "Envoyée", accepted: "Validée", refused: "Refusée" },
  sources: { camera: "Caméra", gallery: "Galerie" },
  slotAction: "{{title}} : {{action}}",
  replace: "Remplacer",
  uploading: "Envoi… {{percent}} %",
  failed: "Échec",
  missing_one: "Photo à fournir : {{titles}}.",
  missing_other: "Photos à fournir : {{titles}}.",
  stillUploading: "Attendez la fin de l’envoi de vos photos.",
  acceptedCount_one: "{{count}} sur {{total}} validé",
  acceptedCount_other: "{{count}} sur {{total}} validés",
  privacy:
    "Seule l’équipe Kolikry voit ces photos. Elles sont effacées si vous supprimez votre compte.",
};
