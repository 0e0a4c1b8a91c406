import { DAY_MS, getStartOfDay, HOUR_MS, MINUTE_MS, toConakryDate } from "@kolikry/domain";
import { claimWithdrawal, settleWithdrawal } from "@kolikry/server/src/payouts/actions.js";
import { addDuration, subtractDuration } from "@kolikry/server/src/platform/clock.js";
import { findWallet } from "@kolikry/server/src/wallet/queries.js";
import { requestWithdrawal } from "@kolikry/server/src/withdrawals/service.js";
import { createFrozenClock } from "@kolikry/server/test/support/clock.js";
import { createEndedDelivery } from "@kolikry/server/test/support/deliveryFixtures.js";
import { createRandom } from "@kolikry/server/test/support/random.js";
import { NEIGHBOURHOODS } from "./sampleData.js";
import { generateOrder } from "./sampleOrders.js";

const RANDOM_SEED = 1;
const HISTORY_DAY_COUNT = 30;
const WITHDRAWAL_INTERVAL_DAYS = 3;
const FAILED_WITHDRAWAL_AGE_DAYS = 6;
const SHIFT_START_MS = 8 * HOUR_MS;
const SHIFT_END_MS = 19 * HOUR_MS;
const CANCELLATION_PROBABILITY = 0.07;

const random = createRandom(RANDOM_SEED);

async function insertWorkday(context, { courier, merchant }, dayStart) {
  let endedAt = addDuration(dayStart, SHIFT_START_MS);
  const deliveryCount = random.pickInteger(3, 7);
  for (let index = 0; index < deliveryCount; index++) {
    endedAt = addDuration(endedAt, random.pickInteger(35, 90) * MINUTE_MS);
    if (endedAt > context.clock.now()) return;
    const order = generateOrder(random, random.pickItem(NEIGHBOURHOODS), { maxOffsetMeters: 100 });
    const isCancelled = random.pickFraction() < CANCELLATION_PROBABILITY;
    await createEndedDelivery(context, courier.id, {
      ...order,
      cancelReason: isCancelled ? "merchant_closed" : null,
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
        : { state: "paid", reference: `OM${random.pickInteger(100_000_000, 999_999_999)}` };
    await withdrawBalance(context, accounts, addDuration(dayStart, SHIFT_END_MS), settlement);
  }
}
