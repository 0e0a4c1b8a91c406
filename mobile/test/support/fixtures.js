import {
  addDays,
  BASE_EARNING_GNF,
  DOCUMENT_KINDS,
  EARNINGS_CHART_DAYS,
  OFFER_TIMEOUT_MS,
  toConakryDate,
} from "@kolikry/domain";
import polyline from "@mapbox/polyline";

export const VALID_CODE = "123456";

const COURIER_ID = "c0ffee00-0000-4000-8000-000000000000";
const TIMESTAMP = "2026-03-10T14:30:00.000Z";
const COURIER_POINT = [9.5786, -13.6625];
const PICKUP_POINT = [9.5842, -13.6571];
const DROP_POINT = [9.6108, -13.6432];

let idCount = 0;

function createId() {
  idCount += 1;
  return `${idCount.toString(16).padStart(8, "0")}-0000-4000-8000-000000000000`;
}

export function buildDocument(overrides) {
  const id = createId();
  return {
    id,
    courierId: COURIER_ID,
    kind: "id_card",
    fileUrl: `/documents/${id}/file`,
    state: "accepted",
    note: null,
    uploadedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Builds an approved courier who is offline. */
export function buildCourier(overrides) {
  return {
    ...buildDraftCourier(),
    fullName: "Mamadou Diallo",
    vehicleType: "motorbike",
    plate: "RC-4821-B",
    licenceNumber: "GN-204817",
    licenceExpiry: "2099-12-31",
    momoOperator: "orange",
    momoNumber: "+224622123456",
    status: "approved",
    submittedAt: TIMESTAMP,
    reviewedAt: TIMESTAMP,
    documents: DOCUMENT_KINDS.map((kind) => buildDocument({ kind })),
    ...overrides,
  };
}

export function buildDraftCourier(overrides) {
  return {
    id: COURIER_ID,
    phone: "+224622123456",
    locale: "en",
    fullName: null,
    vehicleType: null,
    plate: null,
    licenceNumber: null,
    licenceExpiry: null,
    momoOperator: null,
    momoNumber: null,
    status: "draft",
    rejectionReason: null,
    suspensionReason: null,
    submittedAt: null,
    reviewedAt: null,
    isOnline: false,
    offlineReason: null,
    lastLat: null,
    lastLon: null,
    lastSeenAt: null,
    createdAt: TIMESTAMP,
    documents: [],
    ...overrides,
  };
}

/** Builds a delivery of 4 km that has just been accepted. */
export function buildDelivery(overrides) {
  return {
    id: createId(),
    state: "accepted",
    courierId: COURIER_ID,
    merchantName: "Pharmacie du Rond-point",
    merchantPhone: "+224621000001",
    customerName: "Aminata Camara",
    customerPhone: "+224664000002",
    orderReference: "2841",
    parcelDescription: "Petit sachet",
    pickupLat: PICKUP_POINT[0],
    pickupLon: PICKUP_POINT[1],
    pickupAddress: "Taouyah, en face du marché",
    dropLat: DROP_POINT[0],
    dropLon: DROP_POINT[1],
    dropAddress: "Kipé, derrière le lycée",
    distanceToPickupMeters: 1200,
    pickupSeconds: 216,
    pickupPolyline: polyline.encode([COURIER_POINT, PICKUP_POINT]),
    tripMeters: 4000,
    tripSeconds: 720,
    tripPolyline: polyline.encode([PICKUP_POINT, DROP_POINT]),
    earningGnf: 16_000,
    baseEarningGnf: BASE_EARNING_GNF,
    cancelReason: null,
    cancelledBy: null,
    createdAt: TIMESTAMP,
    acceptedAt: TIMESTAMP,
    arrivedAt: null,
    pickedUpAt: null,
    deliveredAt: null,
    endedAt: null,
    ...overrides,
  };
}

export function buildOffer(overrides) {
  const { distanceToPickupMeters, pickupSeconds, pickupPolyline } = buildDelivery();
  return {
    id: createId(),
    expiresAt: new Date(Date.now() + OFFER_TIMEOUT_MS).toISOString(),
    remainingMs: OFFER_TIMEOUT_MS,
    distanceToPickupMeters,
    pickupSeconds,
    pickupPolyline,
    delivery: buildDelivery({
      state: "offered",
      courierId: null,
      merchantPhone: null,
      customerName: null,
      customerPhone: null,
      orderReference: null,
      pickupPolyline: null,
      acceptedAt: null,
    }),
    ...overrides,
  };
}

/** Builds an empty wallet. */
export function buildWallet(overrides) {
  const dailyEarnings = Array.from({ length: EARNINGS_CHART_DAYS }, (_, index) => ({
    date: addDays(toConakryDate(Date.now()), index + 1 - EARNINGS_CHART_DAYS),
    earnedGnf: 0,
    completedCount: 0,
  }));
  return {
    courierId: COURIER_ID,
    balanceGnf: 0,
    totalEarnedGnf: 0,
    completedCount: 0,
    today: dailyEarnings.at(-1),
    dailyEarnings,
    openWithdrawal: null,
    ...overrides,
  };
}

export function buildTransaction(overrides) {
  return {
    id: createId(),
    courierId: COURIER_ID,
    type: "earning",
    amountGnf: 16_000,
    deliveryId: null,
    merchantName: null,
    withdrawalId: null,
    withdrawalState: null,
    withdrawalOperator: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildWithdrawal(overrides) {
  return {
    id: createId(),
    courierId: COURIER_ID,
    amountGnf: 10_000,
    operator: "orange",
    number: "+224622123456",
    state: "requested",
    reference: null,
    failureReason: null,
    createdAt: TIMESTAMP,
    claimedAt: null,
    settledAt: null,
    ...overrides,
  };
}
