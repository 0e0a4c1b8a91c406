import sql from "sql-template-tag";
import { acquireAdvisoryLock } from "../platform/advisoryLocks.js";
import { queryPage } from "../platform/pagination.js";
import { insertRow, updateRow } from "../platform/rows.js";

/** Selects reviewers with the columns that an administrator may see. */
const SELECT_REVIEWERS = sql`
  SELECT id, email, full_name, role, status, created_at, last_signed_in_at,
    (SELECT count(*) FROM withdrawals WHERE claimed_by = reviewers.id AND state = 'processing')
      AS claimed_withdrawal_count
  FROM reviewers`;

export function insertReviewer(client, values) {
  return insertRow(client, "reviewers", values);
}

export function updateReviewer(client, reviewerId, values) {
  return updateRow(client, "reviewers", reviewerId, values);
}

export function findReviewer(client, reviewerId) {
  return client.queryRow(sql`${SELECT_REVIEWERS} WHERE id = ${reviewerId}`);
}

export function listReviewers(client, { cursor, limit }) {
  const page = { sortKey: "createdAt", direction: "ascending", cursor, limit };
  return queryPage(client, SELECT_REVIEWERS, page);
}

export function findEnabledReviewerByEmail(client, email) {
  return client.queryRow(sql`
    SELECT * FROM reviewers WHERE email = ${email} AND status <> 'disabled'`);
}

export function lockReviewer(transaction, reviewerId) {
  return transaction.queryRow(sql`
    SELECT * FROM reviewers WHERE id = ${reviewerId} FOR NO KEY UPDATE`);
}

/** Serializes changes of role and status, so that parallel ones cannot remove every administrator. */
export function lockTeam(transaction) {
  return acquireAdvisoryLock(transaction, "team");
}

export function findActiveAdministrator(client) {
  return client.queryRow(sql`
    SELECT id FROM reviewers WHERE role = 'administrator' AND status = 'active' LIMIT 1`);
}

export function insertSession(client, values) {
  return insertRow(client, "reviewer_sessions", values);
}

export function findReviewerBySession(client, tokenHash, now) {
  return client.queryRow(sql`
    SELECT id, role, full_name, email
    FROM reviewer_sessions JOIN reviewers ON id = reviewer_id
    WHERE token_hash = ${tokenHash} AND expires_at > ${now} AND status = 'active'`);
}

export function deleteSession(client, tokenHash) {
  return client.executeStatement(
    sql`DELETE FROM reviewer_sessions WHERE token_hash = ${tokenHash}`,
  );
}

export function insertPasswordToken(client, values) {
  return insertRow(client, "reviewer_password_tokens", values);
}

export function findReviewerByPasswordToken(client, tokenHash, now) {
  return client.queryRow(sql`
    SELECT id, full_name, email, status
    FROM reviewer_password_tokens JOIN reviewers ON id = reviewer_id
    WHERE token_hash = ${tokenHash} AND expires_at > ${now} AND status <> 'disabled'`);
}

async function deleteSessionsAndTokens(client, condition) {
  await client.executeStatement(sql`DELETE FROM reviewer_sessions WHERE ${condition}`);
  await client.executeStatement(sql`DELETE FROM reviewer_password_tokens WHERE ${condition}`);
}

export function deleteCredentialsOfReviewer(client, reviewerId) {
  return deleteSessionsAndTokens(client, sql`reviewer_id = ${reviewerId}`);
}

export function deleteCredentialsExpiredAt(client, now) {
  return deleteSessionsAndTokens(client, sql`expires_at <= ${now}`);
}

export function insertAttempt(client, values) {
  return insertRow(client, "reviewer_attempts", values);
}

export function deleteAttempts(client, { emailHash, ipHash }) {
  return client.executeStatement(sql`
    DELETE FROM reviewer_attempts WHERE email_hash = ${emailHash} AND ip_hash = ${ipHash}`);
}

export function deleteAttemptsCreatedBefore(client, cutoff) {
  return client.executeStatement(sql`DELETE FROM reviewer_attempts WHERE created_at < ${cutoff}`);
}
