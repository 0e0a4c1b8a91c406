import { readOffer } from "./readOffer.js";

/** Sends a write whose effect is the audit entry `action` on `subjectId`. */
async function sendAuditedWrite({ model, reviewer }, write) {
  const { action, subjectId, path, body, isApplied } = write;
  const response = await reviewer.api.post(path.replace(":id", subjectId), body);
  const effect = `${action} ${subjectId} by ${reviewer.id}`;
  model.recordWrite(effect, response, isApplied);
  // The server reads the response after the commit, when the courier can already be deleted.
  if (response.status === 404) model.recordIndeterminateWrite(effect);
  return response;
}

export function suspendCourier(context) {
  return sendAuditedWrite(context, {
    action: "courier_suspended",
    subjectId: context.courier.id,
    path: "/admin/couriers/:id/suspend",
    body: { reason: "Colis non remis." },
  });
}

export function reinstateCourier(context) {
  return sendAuditedWrite(context, {
    action: "courier_reinstated",
    subjectId: context.courier.id,
    path: "/admin/couriers/:id/reinstate",
  });
}

function sendCancellation(context, delivery) {
  return sendAuditedWrite(context, {
    action: "delivery_cancelled",
    subjectId: delivery.id,
    path: "/admin/deliveries/:id/cancel",
    body: { expectedCourierId: delivery.courierId },
  });
}

export async function cancelOfferedDelivery(context) {
  const offer = await readOffer(context.courier);
  return offer && sendCancellation(context, offer.delivery);
}

export function cancelActiveDelivery(context) {
  const delivery = context.courier.lastDelivery;
  return delivery && sendCancellation(context, delivery);
}

export function markDelivered(context) {
  const delivery = context.courier.lastDelivery;
  if (!delivery) return null;
  return sendAuditedWrite(context, {
    action: "delivery_marked_delivered",
    subjectId: delivery.id,
    path: "/admin/deliveries/:id/deliver",
  });
}

function sendWithdrawalWrite(context, write) {
  const withdrawal = context.courier.lastWithdrawal;
  return withdrawal && sendAuditedWrite(context, { ...write, subjectId: withdrawal.id });
}

export function claimWithdrawal(context) {
  return sendWithdrawalWrite(context, {
    action: "withdrawal_claimed",
    path: "/admin/withdrawals/:id/claim",
    // After a reassignment, the new claimant's claim succeeds and changes nothing.
    isApplied: ({ reassignedAt }) => reassignedAt === null,
  });
}

export function reassignWithdrawal(context) {
  return sendWithdrawalWrite(context, {
    action: "withdrawal_reassigned",
    path: "/admin/withdrawals/:id/reassign",
    body: { claimantId: context.reviewer.id, expectedClaimantId: context.otherReviewer.id },
  });
}

function buildSettlement(state) {
  return state === "paid" ? { state, reference: "OM 4821" } : { state, reason: "Numéro inconnu." };
}

export function settleWithdrawal(context) {
  return sendWithdrawalWrite(context, {
    action: `withdrawal_${context.settlementState}`,
    path: "/admin/withdrawals/:id/settle",
    body: buildSettlement(context.settlementState),
  });
}

/** Locks two couriers in one transaction, which deadlocks unless the server orders the locks. */
export async function settleTwoWithdrawals(context) {
  const { model, reviewer, courier, otherCourier, settlementState } = context;
  if (!courier.lastWithdrawal || !otherCourier.lastWithdrawal) return null;
  const withdrawalIds = [courier.lastWithdrawal.id, otherCourier.lastWithdrawal.id];
  const body = { withdrawalIds, ...buildSettlement(settlementState) };
  const response = await reviewer.api.post("/admin/withdrawals/settle", body);
  for (const id of withdrawalIds) {
    const effect = `withdrawal_${settlementState} ${id} by ${reviewer.id}`;
    model.recordWrite(effect, response, (result) => result.withdrawalIds.includes(id));
  }
  return response;
}

export async function openClosingWithdrawal({ model, reviewer, courier }) {
  const response = await reviewer.api.post(`/admin/couriers/${courier.id}/closing-withdrawal`);
  model.recordWrite(`closing withdrawal for ${courier.id}`, response);
  if (response.status === 200) courier.lastWithdrawal = response.body;
  return response;
}
