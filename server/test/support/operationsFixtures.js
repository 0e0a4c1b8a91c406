// Each fixture takes the result of `startTestServer` as its first argument. Actions go through the
// API as the `reviewer` of their options (a new one by default), and return the response body.
import { createApiClient, expectSuccess } from "./apiClient.js";
import { createCourier } from "./courierFixtures.js";
import { createEndedDelivery } from "./deliveryFixtures.js";
import { createReviewer } from "./reviewerFixtures.js";

async function getReviewerApi(testServer, reviewer) {
  const { cookie } = reviewer ?? (await createReviewer(testServer));
  return createApiClient(testServer.url, { cookie });
}

/** Approves the latest submission, unless `review` has `{verdict: "rejected", reason, refusedDocuments}`. */
export async function reviewApplication(testServer, courierId, { reviewer, ...review } = {}) {
  const api = await getReviewerApi(testServer, reviewer);
  const { submittedAt } = await expectSuccess(api.get(`/admin/couriers/${courierId}`));
  const body = { verdict: "approved", submittedAt, ...review };
  return expectSuccess(api.post(`/admin/couriers/${courierId}/review`, body));
}

export async function suspendCourier(testServer, courierId, options = {}) {
  const { reviewer, reason = "Colis non remis au client." } = options;
  const api = await getReviewerApi(testServer, reviewer);
  return expectSuccess(api.post(`/admin/couriers/${courierId}/suspend`, { reason }));
}

export async function reinstateCourier(testServer, courierId, { reviewer } = {}) {
  const api = await getReviewerApi(testServer, reviewer);
  return expectSuccess(api.post(`/admin/couriers/${courierId}/reinstate`));
}

export async function claimWithdrawal(testServer, withdrawalId, { reviewer } = {}) {
  const api = await getReviewerApi(testServer, reviewer);
  return expectSuccess(api.post(`/admin/withdrawals/${withdrawalId}/claim`));
}

/** Claims the withdrawal and marks it paid, unless `settlement` has `{state: "failed", reason}`. */
export async function settleWithdrawal(testServer, withdrawalId, { reviewer, ...settlement } = {}) {
  const api = await getReviewerApi(testServer, reviewer);
  await expectSuccess(api.post(`/admin/withdrawals/${withdrawalId}/claim`));
  const body = { state: "paid", ...settlement };
  return expectSuccess(api.post(`/admin/withdrawals/${withdrawalId}/settle`, body));
}

export async function cancelDeliveryAsReviewer(testServer, deliveryId, { reviewer } = {}) {
  const api = await getReviewerApi(testServer, reviewer);
  const { courierId } = await expectSuccess(api.get(`/admin/deliveries/${deliveryId}`));
  const body = { expectedCourierId: courierId };
  return expectSuccess(api.post(`/admin/deliveries/${deliveryId}/cancel`, body));
}

export async function markDeliveryDelivered(testServer, deliveryId, { reviewer } = {}) {
  const api = await getReviewerApi(testServer, reviewer);
  return expectSuccess(api.post(`/admin/deliveries/${deliveryId}/deliver`));
}

/**
 * Credits `courier` (a new one with `courierValues` by default) and has them request a withdrawal
 * of that amount, to their approved account by default. Returns the withdrawal.
 */
export async function createWithdrawal(testServer, options = {}) {
  const { courierValues, courier = await createCourier(testServer, courierValues) } = options;
  const { merchant, amountGnf = 16_000, operator = "orange", number = courier.phone } = options;
  await createEndedDelivery(testServer, courier.id, { merchant, earningGnf: amountGnf });
  return expectSuccess(courier.api.post("/withdrawals", { amountGnf, operator, number }));
}
