import { randomInt } from "node:crypto";
import { DAY_MS, getStartOfDay, HOUR_MS, MINUTE_MS, toConakryDate } from "@kolikry/domain";
import { claimWithdrawal, settleWithdrawal } from "@kolikry/server/src/payouts/actions.js";
import { addDuration, subtractDuration } from "@kolikry/server/src/platform/clock.js";
import { findWallet } from "@kolikry/server/src/wallet/queries.js";
import { requestWithdrawal } from "@kolikry/server/src/withdrawals/service.js";
import { createFrozenClock } from "@kolikry/server/test/support/clock.js";
import { createEndedDelivery } from "@kolikry/server/test/support/deliveryFixtures.js";
import { NEIGHBOURHOODS } from "./sampleData.js";
import { generateOrder, pickRandomItem } from "./sampleOrders.js";

const HISTORY_DAY_COUNT = 30;
const WITHDRAWAL_INTERVAL_DAYS = 3;
const FAILED_WITHDRAWAL_AGE_DAYS = 6;
const SHIFT_START_MS = 8 * HOUR_MS;
const SHIFT_END_MS = 19 * HOUR_MS;

async function insertWorkday(context, { courier, merchant }, dayStart) {
  let endedAt = addDuration(dayStart, SHIFT_START_MS);
  for (let remainingCount = randomInt(3, 8); remainingCount > 0; remainingCount--) {
    endedAt = addDuration(endedAt, randomInt(35, 90) * MINUTE_MS);
    if (endedAt > context.clock.now()) return;
    const order = generateOrder(pickRandomItem(NEIGHBOURHOODS), { maxOffsetMeters: 100 });
    const cancellation = randomInt(15) === 0 && { cancelReason: "merchant_closed" };
    await createEndedDelivery(context, courier.id, {
      ...order,
      ...cancellation,
      merchant,
      endedAt,
    });
  }
}

async function withdrawBalance(context, { courier, reviewer }, requestedAt, settlement) {
  const pastContext = { ...context, clock: createFrozenClock(requestedAt) };
  const { balanceGnf } = await findWallet(context.database, courier.id);
  const request = { amountGnf: balanceGnf, operator: "orange", number: courier.phone };
  const { id } = await requestWithdrawal(pastContext, courier.id, request);
  pastContext.clock.advanceTime(25 * MINUTE_MS);
  await claimWithdrawal(pastContext, reviewer.id, id);
  pastContext.clock.advanceTime(10 * MINUTE_MS);
  await settleWithdrawal(pastContext, reviewer.id, id, settlement);
}

/** Gives `accounts.courier` a month of deliveries and withdrawals, one of which failed. */
export async function seedHistory(context, accounts) {
  const todayStart = getStartOfDay(toConakryDate(context.clock.now()));
  for (let ageDays = HISTORY_DAY_COUNT; ageDays >= 0; ageDays--) {
    const dayStart = subtractDuration(todayStart, ageDays * DAY_MS);
    await insertWorkday(context, accounts, dayStart);
    const isFirstOrLastDay = ageDays === HISTORY_DAY_COUNT || ageDays === 0;
    if (isFirstOrLastDay || ageDays % WITHDRAWAL_INTERVAL_DAYS !== 0) continue;
    const settlement =
      ageDays === FAILED_WITHDRAWAL_AGE_DAYS
        ? { state: "failed", reason: "Plafond du compte Orange Money atteint." }
        : { state: "paid", reference: `OM${randomInt(10 ** 8, 10 ** 9)}` };
    await withdrawBalance(context, accounts, addDuration(dayStart, SHIFT_END_MS), settlement);
  }
}
