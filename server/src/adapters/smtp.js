import { SECOND_MS } from "@kolikry/domain";
import nodemailer from "nodemailer";

// nodemailer's defaults, of up to 10 minutes, would outlast the lock of the sending job.
const SMTP_TIMEOUT_MS = 15 * SECOND_MS;

/** Job errors are logged and stored, and nodemailer's messages quote the recipient's address. */
function rethrowWithoutAddresses({ code, command, responseCode = "none" }) {
  throw new Error(`SMTP command ${command} failed with ${code}, reply code ${responseCode}`);
}

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function sendMail({ to, subject, text }) {
    await transport.sendMail({ from: mailFrom, to, subject, text }).catch(rethrowWithoutAddresses);
  }

  return { sendMail };
}
