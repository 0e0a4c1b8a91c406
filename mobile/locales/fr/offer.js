export default {
  heading: "Nouvelle course · votre gain",
  announcement: "Nouvelle course : {{earning}}. {{merchantName}}, à {{distance}} de vous.",
  remainingTime_one: "{{count}} seconde pour répondre",
  remainingTime_other: "{{count}} secondes pour répondre",
  toPickup: "jusqu’au colis",
  trip: "de trajet",
  duration: "environ",
  accept: "Accepter",
  decline: "Refuser",
  expired: {
    title: "Offre expirée",
    message: "Le délai pour répondre est écoulé. Restez en ligne pour recevoir la prochaine.",
  },
  taken: {
    title: "Cette course n’est plus disponible",
    message: "Elle a été prise par un autre livreur ou annulée par le commerce.",
  },
};
