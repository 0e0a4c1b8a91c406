import { MOMO_FIELDS } from "@kolikry/domain";
import { lockCourierInStatus, recordCourierChange } from "../courierAdmin/access.js";
import { getCourierProfile } from "../courierAdmin/service.js";
import { updateCourier } from "../couriers/queries.js";
import { listDocuments } from "../documents/queries.js";
import { ApiError, createValidationError } from "../platform/errors.js";
import { parseOptionalText, requireReason } from "../platform/freeText.js";
import { enqueueVerdictSms } from "../sms/service.js";
import { listPendingApplications, updateDocument } from "./queries.js";

export function getApplications({ database }, query) {
  return listPendingApplications(database, query);
}

/**
 * Throws invalid_status unless `review` is about the courier's current data. The Mobile Money
 * account can change without a resubmission, so a review may also name the one that it saw.
 */
function assertReviewIsCurrent(courier, review) {
  const staleFields = MOMO_FIELDS.filter(
    (field) => field in review && review[field] !== courier[field],
  );
  if (Date.parse(review.submittedAt) !== courier.submittedAt.getTime()) {
    staleFields.push("submittedAt");
  }
  if (staleFields.length === 0) return;
  const message = `The review has a stale ${staleFields.join(", ")} for courier ${courier.id}`;
  throw new ApiError("invalid_status", message);
}

async function markDocuments(transaction, courierId, refusedDocuments) {
  for (const { id, kind } of await listDocuments(transaction, courierId)) {
    const refusal = refusedDocuments.find((document) => document.kind === kind);
    const state = refusal ? "refused" : "accepted";
    await updateDocument(transaction, id, { state, note: parseOptionalText(refusal?.note) });
  }
}

export async function reviewApplication(dependencies, reviewerId, courierId, review) {
  const { database, clock } = dependencies;
  const { verdict, submittedAt, refusedDocuments } = review;
  if (Number.isNaN(Date.parse(submittedAt))) {
    const message = "submittedAt must be an ISO 8601 timestamp";
    throw createValidationError({ submittedAt: "invalid" }, message);
  }
  const isApproved = verdict === "approved";
  const rejectionReason = isApproved ? null : requireReason(review.reason);

  await database.runTransaction(async (transaction) => {
    const courier = await lockCourierInStatus(transaction, courierId, ["pending"]);
    assertReviewIsCurrent(courier, review);
    await markDocuments(transaction, courierId, refusedDocuments);
    await updateCourier(transaction, courierId, {
      status: verdict,
      reviewedAt: clock.now(),
      rejectionReason,
      approvedMomoOperator: isApproved ? courier.momoOperator : null,
      approvedMomoNumber: isApproved ? courier.momoNumber : null,
    });
    await enqueueVerdictSms(transaction, courierId, verdict);
    const action = isApproved ? "application_approved" : "application_rejected";
    await recordCourierChange(dependencies, transaction, { reviewerId, action, courierId });
  });
  return getCourierProfile(dependencies, courierId);
}
