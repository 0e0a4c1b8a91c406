import { HOUR_MS, INVITATION_TTL_MS, PASSWORD_RESET_TTL_MS } from "@kolikry/domain";
import { addDuration } from "../platform/clock.js";
import { enqueueJob } from "../platform/jobs.js";
import { generateToken, hashToken } from "../platform/tokens.js";
import { createBackofficeUrl } from "./backofficeUrl.js";
import { MAIL_TEMPLATES } from "./mailTemplates.js";
import { findReviewer, insertPasswordToken } from "./queries.js";

const LINKS_BY_STATUS = {
  invited: { templateName: "invitation", ttlMs: INVITATION_TTL_MS },
  active: { templateName: "reset", ttlMs: PASSWORD_RESET_TTL_MS },
};

/** Inserts a token that lets `reviewer` set a password. Returns `{url, hourCount}`. */
export async function createPasswordLink({ config, clock }, client, reviewer) {
  const { ttlMs } = LINKS_BY_STATUS[reviewer.status];
  const token = generateToken();
  await insertPasswordToken(client, {
    tokenHash: hashToken(token),
    reviewerId: reviewer.id,
    expiresAt: addDuration(clock.now(), ttlMs),
  });
  // Browsers do not send the fragment, so the token reaches no proxy log.
  return { url: createBackofficeUrl(config, `/set-password#${token}`), hourCount: ttlMs / HOUR_MS };
}

export function enqueuePasswordMail(client, reviewerId, locale) {
  const jobKey = `password_mail:${reviewerId}`;
  return enqueueJob(client, "send_password_mail", { reviewerId, locale }, { jobKey });
}

/** The job generates the token, so that the queue never holds it in clear text. */
export async function sendPasswordMail(dependencies, { reviewerId, locale }) {
  const { database, mailer } = dependencies;
  const reviewer = await findReviewer(database, reviewerId);
  if (reviewer.status === "disabled") return;
  const link = await createPasswordLink(dependencies, database, reviewer);
  const formatMail = MAIL_TEMPLATES[locale][LINKS_BY_STATUS[reviewer.status].templateName];
  const { subject, paragraphs } = formatMail({ ...link, fullName: reviewer.fullName });
  await mailer.sendMail({ to: reviewer.email, subject, text: paragraphs.join("\n\n") });
}
