import * as MailComposer from "expo-mail-composer";

export const mail = {
  /** Resolves to true once the composer has closed, or to false if it cannot open. */
  async composeMail({ recipient, subject, body }) {
    try {
      if (!(await MailComposer.isAvailableAsync())) return false;
      await MailComposer.composeAsync({ recipients: [recipient], subject, body });
      return true;
    } catch {
      return false;
    }
  },
};
