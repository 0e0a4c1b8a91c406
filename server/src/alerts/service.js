import { enqueueJob } from "../platform/jobs.js";
import { formatAlertMail } from "./mail.js";
import { insertNewAlerts, lockAlerts } from "./queries.js";

/** Enqueues one mail with every alert that was not reported before. */
export function reportNewAlerts({ database, clock }) {
  return database.runTransaction(async (transaction) => {
    await lockAlerts(transaction);
    const alerts = await insertNewAlerts(transaction, clock.now());
    if (alerts.length > 0) await enqueueJob(transaction, "send_alert_mail", { alerts });
  });
}

export function sendAlertMail({ config, mailer }, { alerts }) {
  return mailer.sendMail({ to: config.alertEmail, ...formatAlertMail(config, alerts) });
}
