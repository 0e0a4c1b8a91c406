import { MINUTE_MS, SECOND_MS } from "@kolikry/domain";
import { reportNewAlerts, sendAlertMail } from "./alerts/service.js";
import { deleteExpiredCourierCredentials } from "./auth/service.js";
import { expireUnassignedDeliveries } from "./deliveries/service.js";
import { retryOpenDeliveries } from "./dispatch/service.js";
import { expireOffers } from "./offers/service.js";
import { startJobRunner, unlockStaleJobs } from "./platform/jobs.js";
import { startLoop } from "./platform/loop.js";
import { expirePresences } from "./presence/service.js";
import { sendPasswordMail } from "./reviewers/passwordLinks.js";
import { deleteExpiredReviewerCredentials } from "./reviewers/service.js";
import { sendVerdictSms } from "./sms/service.js";
import { reconcileWallets } from "./wallet/reconciliation.js";
import { sendWebhook } from "./webhooks/service.js";

// Every process runs every task. Each one locks and checks again, so overlapping runs are harmless.
export const PERIODIC_TASKS = [
  { runTask: expirePresences, intervalMs: SECOND_MS },
  { runTask: expireUnassignedDeliveries, intervalMs: 5 * SECOND_MS },
  { runTask: expireOffers, intervalMs: SECOND_MS / 4 },
  { runTask: retryOpenDeliveries, intervalMs: SECOND_MS },
  { runTask: unlockStaleJobs, intervalMs: 30 * SECOND_MS },
  { runTask: reportNewAlerts, intervalMs: MINUTE_MS },
];

export const JOB_HANDLERS = {
  send_verdict_sms: sendVerdictSms,
  send_password_mail: sendPasswordMail,
  send_alert_mail: sendAlertMail,
  send_webhook: sendWebhook,
  reconcile_wallets: reconcileWallets,
  delete_expired_courier_credentials: deleteExpiredCourierCredentials,
  delete_expired_reviewer_credentials: deleteExpiredReviewerCredentials,
};

// In UTC. `fill` makes up for a run that fell in an outage.
const CRONTAB = `
0 3 * * * reconcile_wallets ?fill=1d
15 * * * * delete_expired_courier_credentials
20 * * * * delete_expired_reviewer_credentials
`;

/** Starts the periodic tasks and the job runner. Returns a function that drains and stops them. */
export async function startBackgroundWork(dependencies) {
  const jobRunner = await startJobRunner(dependencies, JOB_HANDLERS, CRONTAB);
  const loopStoppers = PERIODIC_TASKS.map(({ runTask, intervalMs }) =>
    startLoop(() => runTask(dependencies), { intervalMs, logger: dependencies.logger }),
  );
  return async function stopBackgroundWork() {
    await Promise.all([jobRunner.stop(), ...loopStoppers.map((stopLoop) => stopLoop())]);
  };
}
