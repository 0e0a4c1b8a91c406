import { isApplicationEditable, isPlateRequired, MOMO_FIELDS } from "@kolikry/domain";
import { listDocuments } from "../documents/queries.js";
import { serializeDocument } from "../documents/service.js";
import { createValidationError } from "../platform/errors.js";
import { findSignedInCourier, lockSignedInCourier } from "./access.js";
import {
  assertApplicationIsComplete,
  assertApplicationIsEditable,
  requireApplicationFields,
} from "./application.js";
import { updateCourier } from "./queries.js";

export async function getCourier({ database }, courierId) {
  const { activeDeliveryId, ...courier } = await findSignedInCourier(database, courierId);
  const documents = await listDocuments(database, courierId);
  return { ...courier, documents: documents.map(serializeDocument) };
}

/** After submission, the Mobile Money account can be replaced and no other field can change. */
function assertFieldsCanChange(courier, values) {
  if (isApplicationEditable(courier.status)) return;
  const changedFields = Object.keys(values).filter((field) => values[field] !== courier[field]);
  for (const field of changedFields) {
    if (!MOMO_FIELDS.includes(field)) assertApplicationIsEditable(courier);
    if (values[field] === null) throw createValidationError({ [field]: "required" });
  }
}

export async function saveProfile(dependencies, courierId, input) {
  const values = requireApplicationFields(input);
  await dependencies.database.runTransaction(async (transaction) => {
    const courier = await lockSignedInCourier(transaction, courierId);
    assertFieldsCanChange(courier, values);
    const locale = input.locale ?? courier.locale;
    await updateCourier(transaction, courierId, { ...values, locale });
  });
  return getCourier(dependencies, courierId);
}

export async function submitApplication(dependencies, courierId) {
  const { database, clock } = dependencies;
  await database.runTransaction(async (transaction) => {
    const courier = await lockSignedInCourier(transaction, courierId);
    if (courier.status === "pending") return; // A retry after a lost response.
    const now = clock.now();
    assertApplicationIsEditable(courier);
    assertApplicationIsComplete(courier, await listDocuments(transaction, courierId), now);
    await updateCourier(transaction, courierId, {
      status: "pending",
      submittedAt: now,
      rejectionReason: null,
      plate: isPlateRequired(courier.vehicleType) ? courier.plate : null,
    });
  });
  return getCourier(dependencies, courierId);
}
