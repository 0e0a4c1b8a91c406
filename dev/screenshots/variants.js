const TYPICAL_DATA = { courierValues: {}, deliveryValues: {}, balanceGnf: 192_000 };

const LONG_DATA = {
  courierValues: { fullName: "Thierno Mamadou Saliou Abdourahamane Diallo-Bangoura" },
  deliveryValues: {
    merchantName: "Grande Pharmacie Internationale du Rond-point de Hamdallaye",
    customerName: "Hadja Fatoumata Binta Kourouma-Soumah",
    pickupAddress:
      "Taouyah, en face du grand marché, après la station-service, immeuble jaune au deuxième étage, commune de Ratoma",
    dropAddress:
      "Kipé Centre Émetteur, derrière le lycée français, troisième ruelle à gauche après la mosquée, grand portail bleu",
    parcelDescription: "deux cartons fragiles à garder à plat",
  },
  balanceGnf: 2_418_500,
};

/** Every scenario runs once for each variant, whose name is that of its output directory. */
export const VARIANTS = [
  {
    name: "standard",
    viewport: { width: 360, height: 780 },
    language: "fr",
    fontScale: 1,
    ...TYPICAL_DATA,
  },
  {
    name: "small",
    viewport: { width: 320, height: 640 },
    language: "fr",
    fontScale: 1,
    ...LONG_DATA,
  },
  {
    name: "large-text",
    viewport: { width: 360, height: 780 },
    language: "en",
    fontScale: 1.3,
    ...TYPICAL_DATA,
  },
];
