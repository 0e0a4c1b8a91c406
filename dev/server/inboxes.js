import { createMailInbox, createSmsInbox } from "@kolikry/server/test/support/inboxes.js";

export function createPrintingSmsInbox() {
  const inbox = createSmsInbox();
  function sendSms(message) {
    console.log(`[sms] ${message.to}: ${message.text}`);
    return inbox.sendSms(message);
  }
  return { ...inbox, sendSms };
}

export function createPrintingMailInbox() {
  const inbox = createMailInbox();
  function sendMail(message) {
    console.log(`[mail] ${message.to}: ${message.subject}\n${message.text}`);
    return inbox.sendMail(message);
  }
  return { ...inbox, sendMail };
}
