import { formatPhoneNumber, formatShortId } from "@kolikry/domain";
import { useServices } from "../context/ServicesContext.js";

export function useSupportMail() {
  const { config, device, courier } = useServices();

  function formatSignature() {
    const account = courier.getData();
    const identifiers = account
      ? [formatShortId(account.id), formatPhoneNumber(account.phone)]
      : [];
    return [`Kolikry ${config.appVersion}`, ...identifiers].join(" · ");
  }

  /** Resolves to true once the composer has closed, or to false if it cannot open. */
  function composeMail({ subject, body = "" }) {
    const signedBody = `${body}\n\n-- \n${formatSignature()}`;
    return device.mail.composeMail({ recipient: config.supportEmail, subject, body: signedBody });
  }

  return { supportEmail: config.supportEmail, composeMail };
}
