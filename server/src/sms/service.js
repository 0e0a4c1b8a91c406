import { CODE_TTL_MS, DAY_MS, MINUTE_MS } from "@kolikry/domain";
import { findCourier } from "../couriers/queries.js";
import { enqueueJob, removeJob } from "../platform/jobs.js";
import { SMS_TEMPLATES } from "./templates.js";

const VERDICT_SMS_TTL_MS = 2 * DAY_MS;

function getVerdictJobKey(courierId) {
  return `verdict_sms:${courierId}`;
}

export function sendSignInSms({ smsGateway }, { phone, locale, code }) {
  const text = SMS_TEMPLATES[locale].formatSignInCode(code, CODE_TTL_MS / MINUTE_MS);
  return smsGateway.sendSms({ to: phone, text, ttlMs: CODE_TTL_MS });
}

/** Enqueues the SMS for `verdict` ("approved" or "rejected"), replacing an unsent earlier one. */
export function enqueueVerdictSms(transaction, courierId, verdict) {
  const jobKey = getVerdictJobKey(courierId);
  return enqueueJob(transaction, "send_verdict_sms", { courierId, verdict }, { jobKey });
}

export function cancelVerdictSms(transaction, courierId) {
  return removeJob(transaction, getVerdictJobKey(courierId));
}

export async function sendVerdictSms({ database, smsGateway }, { courierId, verdict }) {
  const courier = await findCourier(database, courierId);
  if (courier?.status !== verdict) return; // The verdict became obsolete while the job waited.
  const text = SMS_TEMPLATES[courier.locale][verdict];
  await smsGateway.sendSms({ to: courier.phone, text, ttlMs: VERDICT_SMS_TTL_MS });
}
