export default {
  channels: { offers: "Offres de course", status: "Alertes de service" },
  tracking: {
    title: "Vous êtes en ligne",
    body: "Kolikry utilise votre position pour trouver des courses près de vous.",
  },
  offer: {
    title: "Nouvelle course · {{earning}}",
    body: "{{merchantName}} · {{pickupAddress}}",
  },
  offline: {
    title: "Vous êtes hors ligne",
    body: "Nous ne recevons plus votre position. Ouvrez Kolikry pour repasser en ligne, et vérifiez le réseau et les réglages de batterie.",
  },
  cancelled: {
    title: "Course annulée",
    body: "La course pour {{merchantName}} a été annulée. Ouvrez Kolikry pour savoir quoi faire.",
  },
};
