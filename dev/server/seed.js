import { HOUR_MS } from "@kolikry/domain";
import { reviewApplication } from "@kolikry/server/src/applications/service.js";
import { listDocuments, replaceDocument } from "@kolikry/server/src/documents/queries.js";
import { subtractDuration } from "@kolikry/server/src/platform/clock.js";
import { requestWithdrawal } from "@kolikry/server/src/withdrawals/service.js";
import { createCourier } from "@kolikry/server/test/support/courierFixtures.js";
import {
  createEndedDelivery,
  createMerchant,
} from "@kolikry/server/test/support/deliveryFixtures.js";
import { createReviewer } from "@kolikry/server/test/support/reviewerFixtures.js";
import sql from "sql-template-tag";
import { COURIER_PHONES, MERCHANT_API_KEY, REVIEWERS } from "./logins.js";
import { seedHistory } from "./seedHistory.js";
import { drawSpecimenDocument } from "./specimenDocuments.js";

/** Creates a courier who submitted an application with specimen documents `ageHours` ago. */
async function createApplicant(context, { ageHours = 32 * 24, ...values }) {
  const { database, clock } = context;
  const submittedAt = subtractDuration(clock.now(), ageHours * HOUR_MS);
  const serialNumber = values.phone.slice(-2);
  const application = {
    plate: `RC 48${serialNumber} AB`,
    licenceNumber: `A 04582${serialNumber}`,
    createdAt: submittedAt,
    submittedAt,
    ...values,
  };
  const courier = await createCourier(context, application);
  for (const document of await listDocuments(database, courier.id)) {
    const jpeg = await drawSpecimenDocument(document.kind, application);
    await replaceDocument(database, { ...document, jpeg, uploadedAt: submittedAt });
  }
  return { ...courier, submittedAt };
}

async function seedApplications(context, reviewer) {
  await createCourier(context, { phone: COURIER_PHONES.draft, status: "draft" });
  const pendingApplications = [
    { phone: COURIER_PHONES.pending, fullName: "Aïssatou Barry", vehicleType: "car", ageHours: 30 },
    {
      phone: "+224620000011",
      fullName: "Sékou Soumah",
      vehicleType: "bicycle",
      plate: null,
      ageHours: 18,
    },
    { phone: "+224620000012", fullName: "Fanta Keïta", ageHours: 2 },
  ];
  for (const values of pendingApplications) {
    await createApplicant(context, { ...values, status: "pending" });
  }

  const { id, submittedAt } = await createApplicant(context, {
    phone: COURIER_PHONES.rejected,
    fullName: "Ousmane Condé",
    status: "pending",
    ageHours: 20,
  });
  await reviewApplication(context, reviewer.id, id, {
    verdict: "rejected",
    submittedAt: submittedAt.toISOString(),
    reason: "Votre photo est à refaire.",
    refusedDocuments: [{ kind: "selfie", note: "Trop sombre, retirez le casque." }],
  });
}

async function seedOpenWithdrawals(context, merchant) {
  const requests = [
    { phone: "+224620000021", fullName: "Kadiatou Bah", amountGnf: 16_000 },
    { phone: "+224620000022", fullName: "Fodé Kaba", amountGnf: 12_000, operator: "wave" },
  ];
  for (const { amountGnf, operator = "orange", ...values } of requests) {
    const courier = await createApplicant(context, values);
    await createEndedDelivery(context, courier.id, { merchant });
    await createEndedDelivery(context, courier.id, { merchant });
    await requestWithdrawal(context, courier.id, { amountGnf, operator, number: courier.phone });
  }
}

async function insertSampleData(context) {
  const merchant = await createMerchant(context, {
    name: "Boutiques de Conakry",
    apiKey: MERCHANT_API_KEY,
  });
  await createReviewer(context, REVIEWERS[0]);
  const reviewer = await createReviewer(context, REVIEWERS[1]);

  await seedApplications(context, reviewer);
  await createApplicant(context, { phone: COURIER_PHONES.approved, fullName: "Ibrahima Sylla" });
  await createApplicant(context, {
    phone: COURIER_PHONES.suspended,
    fullName: "Alseny Bangoura",
    status: "suspended",
    suspensionReason: "Deux colis non remis. Contactez l’assistance.",
  });
  const courier = await createApplicant(context, {
    phone: COURIER_PHONES.withHistory,
    fullName: "Mamadou Camara",
    lastSeenAt: context.clock.now(),
  });
  await seedHistory(context, { courier, merchant, reviewer });
  await seedOpenWithdrawals(context, merchant);
}

/** Fills a database that has no merchant yet with the test logins and their sample data. */
export async function seedDatabase(dependencies) {
  if (await dependencies.database.queryRow(sql`SELECT id FROM merchants LIMIT 1`)) return;
  // The services all join one transaction, so that an interrupted seed leaves nothing behind.
  await dependencies.database.runTransaction((transaction) => {
    const joinTransaction = (callback) => callback(transaction);
    const database = {
      ...transaction,
      runTransaction: joinTransaction,
      readSnapshot: joinTransaction,
    };
    return insertSampleData({ ...dependencies, database });
  });
}
