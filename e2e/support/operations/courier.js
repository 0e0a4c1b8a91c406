import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { getNextStep, isDeliveryActive, MIN_WITHDRAWAL_GNF } from "@kolikry/domain";
import { readOffer } from "./readOffer.js";

export function goOnline({ courier, point }) {
  return courier.api.post("/courier/online", { isOnline: true, ...point });
}

export function goOffline({ courier }) {
  return courier.api.post("/courier/online", { isOnline: false });
}

export function reportPosition({ courier, point }) {
  return courier.api.post("/position", point);
}

async function sendAcceptance({ model, clock, courier }, offer) {
  if (!offer) return null;
  // A retry of an acceptance that was first sent before expiresAt may succeed after it.
  if (clock.now() < new Date(offer.expiresAt)) courier.unexpiredOfferIds.add(offer.id);
  const response = await courier.api.post(`/offers/${offer.id}/accept`);
  const isLateAcceptance = response.status === 200 && !courier.unexpiredOfferIds.has(offer.id);
  assert(!isLateAcceptance, `Offer ${offer.id} was accepted after expiresAt ${offer.expiresAt}`);
  const { id, earningGnf } = offer.delivery;
  model.recordWrite(`delivery ${id} accepted by ${courier.id} for ${earningGnf}`, response);
  if (isDeliveryActive(response.body.state)) courier.lastDelivery = response.body;
  return response;
}

export async function acceptOffer(context) {
  return sendAcceptance(context, await readOffer(context.courier));
}

export async function acceptOfferOfOtherCourier(context) {
  return sendAcceptance(context, await readOffer(context.otherCourier));
}

export async function declineOffer({ model, courier }) {
  const offer = await readOffer(courier);
  if (!offer) return null;
  const response = await courier.api.post(`/offers/${offer.id}/decline`);
  model.recordWrite(`delivery ${offer.delivery.id} answered by ${courier.id}`, response);
  return response;
}

async function sendStep({ model, courier, point }, step) {
  const delivery = courier.lastDelivery;
  if (!delivery) return null;
  const response = await courier.api.post(`/deliveries/${delivery.id}/step`, { step, ...point });
  model.recordWrite(`delivery ${delivery.id} ${step}`, response, ({ state }) => state === step);
  if (response.status === 200) delivery.state = response.body.state;
  return response;
}

export function sendNextStep(context) {
  return sendStep(context, getNextStep(context.courier.lastDelivery?.state) ?? "delivered");
}

export function sendRandomStep(context) {
  return sendStep(context, context.step);
}

export async function cancelAsCourier({ model, courier }) {
  const delivery = courier.lastDelivery;
  if (!delivery) return null;
  const body = { step: "cancelled", reason: "vehicle_problem" };
  const response = await courier.api.post(`/deliveries/${delivery.id}/step`, body);
  model.recordWrite(`delivery ${delivery.id} cancelled by courier`, response);
  return response;
}

/** `cancelAsCourier` rarely finds a delivery in state picked_up, so that case has its own weight. */
export function cancelAfterPickup(context) {
  return context.courier.lastDelivery?.state === "picked_up" ? cancelAsCourier(context) : null;
}

export async function requestWithdrawal({ model, courier, remainderGnf }) {
  const { balanceGnf, openWithdrawal } = (await courier.api.get("/wallet")).body;
  if (openWithdrawal) courier.lastWithdrawal = openWithdrawal;
  const amountGnf = balanceGnf > 0 ? balanceGnf - remainderGnf : MIN_WITHDRAWAL_GNF;
  const response = await courier.api.post(
    "/withdrawals",
    { amountGnf, operator: "orange", number: courier.phone },
    { "idempotency-key": randomUUID() },
  );
  model.recordWrite(`withdrawal ${response.body.id} of ${amountGnf} by ${courier.id}`, response);
  if (response.status === 200) courier.lastWithdrawal = response.body;
  return response;
}

export async function deleteAccount({ model, courier, replaceCourier }) {
  if (!courier.lastOffer) return null; // Keeps an account until it has a history.
  const response = await courier.api.delete("/courier");
  model.recordWrite(`courier ${courier.id} deleted`, response);
  // 401 answers the retry of a deletion whose response was lost.
  if ([204, 401].includes(response.status)) await replaceCourier(courier);
  return response;
}
