import { formatPhoneNumber, formatShortId } from "@kolikry/domain";
import { createStore } from "zustand/vanilla";

/** Opens mails to support, signed with the app version and the courier's identifiers. */
export function createSupportMail({ config, device, courier }) {
  const store = createStore(() => ({ isComposerOpen: false }));

  function formatSignature() {
    const account = courier.getData();
    const identifiers = account
      ? [formatShortId(account.id), formatPhoneNumber(account.phone)]
      : [];
    return [`Kolikry ${config.appVersion}`, ...identifiers].join(" · ");
  }

  /** Resolves to true once the composer has closed, or to false if it cannot open. */
  async function composeMail({ subject, body = "" }) {
    store.setState({ isComposerOpen: true });
    const hasOpened = await device.mail.composeMail({
      recipient: config.supportEmail,
      subject,
      body: `${body}\n\n-- \n${formatSignature()}`,
    });
    store.setState({ isComposerOpen: false });
    return hasOpened;
  }

  return { store, composeMail };
}
