// `actorId` is the administrator who acts, and `subjectId` the account that changes.
import { DEFAULT_LOCALE, normalizeText, parseEmail } from "@kolikry/domain";
import { auditAction } from "../audit/service.js";
import { isUniqueViolation } from "../platform/database.js";
import { ApiError, assertNoFieldErrors, createNotFoundError } from "../platform/errors.js";
import { createPasswordLink, enqueuePasswordMail } from "./passwordLinks.js";
import {
  deleteCredentialsOfReviewer,
  findActiveAdministrator,
  findReviewer,
  insertReviewer,
  listReviewers,
  lockReviewer,
  lockTeam,
  updateReviewer,
} from "./queries.js";

export function getTeam({ database }, query) {
  return listReviewers(database, query);
}

function parseAccount(input) {
  const email = parseEmail(input.email);
  const fullName = normalizeText(input.fullName);
  const errors = {};
  if (!email) errors.email = "invalid_email";
  if (!fullName) errors.fullName = "required";
  assertNoFieldErrors(errors);
  return { email, fullName, role: input.role };
}

async function createAccount(dependencies, transaction, actorId, input) {
  const values = { ...parseAccount(input), createdAt: dependencies.clock.now() };
  const { id: subjectId } = await insertReviewer(transaction, values).catch((error) => {
    if (!isUniqueViolation(error)) throw error;
    throw new ApiError("email_taken", "email belongs to another reviewer");
  });
  const entry = { reviewerId: actorId, action: "reviewer_invited", subjectId };
  await auditAction(dependencies, transaction, entry);
  return findReviewer(transaction, subjectId);
}

export function inviteReviewer(dependencies, actorId, { locale = DEFAULT_LOCALE, ...input }) {
  return dependencies.database.runTransaction(async (transaction) => {
    const reviewer = await createAccount(dependencies, transaction, actorId, input);
    await enqueuePasswordMail(transaction, reviewer.id, locale);
    return reviewer;
  });
}

/** Invites an administrator without an actor or a mail, and returns the invitation link. */
export function bootstrapAdministrator(dependencies, { email, fullName }) {
  return dependencies.database.runTransaction(async (transaction) => {
    const input = { email, fullName, role: "administrator" };
    const reviewer = await createAccount(dependencies, transaction, null, input);
    return createPasswordLink(dependencies, transaction, reviewer);
  });
}

async function lockExistingReviewer(transaction, reviewerId) {
  const reviewer = await lockReviewer(transaction, reviewerId);
  if (!reviewer) throw createNotFoundError("Reviewer", reviewerId);
  return reviewer;
}

export function resendInvitation(dependencies, actorId, subjectId, { locale = DEFAULT_LOCALE }) {
  return dependencies.database.runTransaction(async (transaction) => {
    const { status } = await lockExistingReviewer(transaction, subjectId);
    if (status !== "invited") {
      throw new ApiError("invalid_status", `Reviewer ${subjectId} is ${status}, expected invited`);
    }
    await enqueuePasswordMail(transaction, subjectId, locale);
    const entry = { reviewerId: actorId, action: "invitation_resent", subjectId };
    await auditAction(dependencies, transaction, entry);
    return findReviewer(transaction, subjectId);
  });
}

/** Sets `values` on an account, unless that leaves the team without an active administrator. */
function changeAccount(dependencies, { actorId, action, subjectId }, values) {
  return dependencies.database.runTransaction(async (transaction) => {
    await lockTeam(transaction);
    await lockExistingReviewer(transaction, subjectId);
    const { status } = await updateReviewer(transaction, subjectId, values);
    if (!(await findActiveAdministrator(transaction))) {
      throw new ApiError("last_administrator", `Reviewer ${subjectId} is the last administrator`);
    }
    if (status === "disabled") await deleteCredentialsOfReviewer(transaction, subjectId);
    const entry = { reviewerId: actorId, action, subjectId };
    await auditAction(dependencies, transaction, entry);
    return findReviewer(transaction, subjectId);
  });
}

export function changeRole(dependencies, actorId, subjectId, role) {
  const action = role === "administrator" ? "reviewer_promoted" : "reviewer_demoted";
  return changeAccount(dependencies, { actorId, action, subjectId }, { role });
}

export function disableReviewer(dependencies, actorId, subjectId) {
  const change = { actorId, action: "reviewer_disabled", subjectId };
  return changeAccount(dependencies, change, { disabledAt: dependencies.clock.now() });
}

export function enableReviewer(dependencies, actorId, subjectId) {
  const change = { actorId, action: "reviewer_enabled", subjectId };
  return changeAccount(dependencies, change, { disabledAt: null });
}
