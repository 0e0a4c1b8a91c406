// Invented people and shops. The neighbourhood points route on the sample network and on Conakry's.
export const NEIGHBOURHOODS = [
  { name: "Almamiya", lat: 9.5105, lon: -13.7113 },
  { name: "Madina", lat: 9.5412, lon: -13.6653 },
  { name: "Taouyah", lat: 9.5786, lon: -13.6625 },
  { name: "Kipé", lat: 9.6005, lon: -13.6521 },
  { name: "Gbessia", lat: 9.5763, lon: -13.6141 },
  { name: "Matoto", lat: 9.6101, lon: -13.5883 },
  { name: "Lambanyi", lat: 9.6401, lon: -13.6137 },
];

export const LANDMARKS = [
  "en face du marché",
  "derrière le lycée, portail bleu",
  "à côté de la grande mosquée",
  "au carrefour, après la station",
  "près du centre de santé, 2e étage",
];

export const SHOPS = [
  { merchantName: "Pharmacie du Rond-point", parcelDescription: "petit sachet" },
  { merchantName: "Boulangerie du Carrefour", parcelDescription: "2 sacs de pain" },
  { merchantName: "Grillades du Port", parcelDescription: "repas chaud" },
  { merchantName: "Tissus Bah & Frères", parcelDescription: "3 pagnes" },
  { merchantName: "Épicerie Nimba", parcelDescription: "carton de 5 kg" },
  { merchantName: "Librairie des Écoles", parcelDescription: "livres scolaires" },
];

export const CUSTOMER_NAMES = ["Aminata Diallo", "Lansana Conté", "Hawa Sylla", "Thierno Baldé"];
