import { APPLICATION_FIELDS, getDeletionRefusal } from "@kolikry/domain";
import { eraseCodesOfPhone } from "../auth/queries.js";
import { endSession } from "../auth/sessions.js";
import { deleteDocuments } from "../documents/queries.js";
import { ApiError } from "../platform/errors.js";
import { endShift } from "../presence/transitions.js";
import { cancelVerdictSms } from "../sms/service.js";
import { findWallet } from "../wallet/queries.js";
import { eraseWithdrawalDetails, findOpenWithdrawal } from "../withdrawals/queries.js";
import { lockSignedInCourier } from "./access.js";
import { updateCourier } from "./queries.js";

const PERSONAL_FIELDS = [
  ...APPLICATION_FIELDS,
  "phone",
  "approvedMomoOperator",
  "approvedMomoNumber",
  "rejectionReason",
  "suspensionReason",
  "lastSeenAt",
];

async function assertAccountIsDeletable(transaction, courier) {
  const { balanceGnf } = await findWallet(transaction, courier.id);
  const account = {
    hasActiveDelivery: courier.activeDeliveryId !== null,
    balanceGnf,
    hasOpenWithdrawal: (await findOpenWithdrawal(transaction, courier.id)) !== null,
  };
  const refusal = getDeletionRefusal(account);
  if (refusal) {
    throw new ApiError(refusal, `Cannot delete an account with ${JSON.stringify(account)}`);
  }
}

/** Erases the courier's personal data. The row and its ledger stay, anonymous. */
export function deleteAccount(dependencies, courierId) {
  return dependencies.database.runTransaction(async (transaction) => {
    const courier = await lockSignedInCourier(transaction, courierId);
    await assertAccountIsDeletable(transaction, courier);
    await endShift(dependencies, transaction, courier);
    await endSession(transaction, courierId);
    await eraseCodesOfPhone(transaction, courier.phone);
    await deleteDocuments(transaction, courierId);
    await eraseWithdrawalDetails(transaction, courierId);
    await cancelVerdictSms(transaction, courierId);
    const erasedValues = Object.fromEntries(PERSONAL_FIELDS.map((field) => [field, null]));
    await updateCourier(transaction, courierId, { ...erasedValues, status: "deleted" });
  });
}
