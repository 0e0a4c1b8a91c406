import { getNextStep, MIN_WITHDRAWAL_GNF, SECOND_MS } from "@kolikry/domain";
import { createServices } from "@kolikry/mobile/services/createServices.js";
import { selectActiveDelivery } from "@kolikry/mobile/services/deliveryState.js";
import { isTransientError } from "@kolikry/mobile/services/errors.js";
import { createFakeDevice, detachStorage } from "@kolikry/mobile/test/support/fakeDevice.js";
import { WebSocket } from "ws";
import { waitForDuration } from "./virtualTime.js";

const MAX_REACTION_MS = 4 * SECOND_MS;
const KILL_PROBABILITY = 0.08;

/** Creates a courier who acts on what the app's real services show, as the screens let them. */
export function createSimulatedCourier({ apiUrl, phone, random, onKill }) {
  const device = { ...createFakeDevice(), WebSocket, httpAdapter: "http" };
  const deliveredIds = [];
  const confirmedWithdrawalIds = [];
  const outcomeTypes = new Set();
  let services = null;
  let withdrawalFormCount = 0;
  let pendingWithdrawal = null;

  async function launchApp() {
    services = createServices({ config: { apiUrl }, device });
    await services.startServices();
  }

  async function killApp() {
    detachStorage(device);
    await services.stopServices();
  }

  async function signIn(getCode) {
    await launchApp();
    await services.account.requestCode(phone);
    await services.account.verifyCode({ phone, code: await getCode() });
  }

  /** Retries one form until it is answered. Each form has its own amount, to detect a duplicate. */
  async function submitWithdrawalForm() {
    withdrawalFormCount += 1;
    const amountGnf = MIN_WITHDRAWAL_GNF + withdrawalFormCount;
    const requestWithdrawal = services.wallet.createWithdrawalRequester();
    for (;;) {
      try {
        const withdrawal = await requestWithdrawal({
          amountGnf,
          operator: "orange",
          number: phone,
        });
        confirmedWithdrawalIds.push(withdrawal.id);
        return;
      } catch (error) {
        if (!isTransientError(error) && error.code !== "withdrawal_unconfirmed") return;
        await waitForDuration(MAX_REACTION_MS);
      }
    }
  }

  async function submitNextStep(delivery) {
    const step = getNextStep(delivery.state);
    await services.deliveries.submitStep(delivery.id, step);
    if (step === "delivered") deliveredIds.push(delivery.id);
  }

  /** Requests are not awaited, so that a kill can interrupt them. */
  async function tapMainAction() {
    const { courier, deliveries, offers, shift, wallet } = services;
    const state = deliveries.store.getState();
    const delivery = selectActiveDelivery(state);
    if (state.outcome) {
      outcomeTypes.add(state.outcome.type);
      deliveries.dismissOutcome();
    } else if (delivery) {
      await submitNextStep(delivery);
    } else if (offers.store.getState().status === "pending") {
      offers.acceptOffer();
    } else if (!courier.getData().isOnline) {
      shift.goOnline();
    }
    if (wallet.getData()?.completedCount > withdrawalFormCount) {
      pendingWithdrawal ??= submitWithdrawalForm().finally(() => (pendingWithdrawal = null));
    }
  }

  async function workUntil(isDone) {
    while (!isDone()) {
      await waitForDuration(random.pickInteger(0, MAX_REACTION_MS));
      await tapMainAction();
      if (random.pickFraction() < KILL_PROBABILITY) {
        onKill();
        await killApp();
        await launchApp();
      }
    }
    await pendingWithdrawal;
  }

  return {
    deliveredIds,
    confirmedWithdrawalIds,
    outcomeTypes,
    signIn,
    workUntil,
    killApp,
    getServices: () => services,
  };
}
