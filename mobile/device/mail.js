import * as MailComposer from "expo-mail-composer";

export const mail = {
  /** Resolves to false if the phone has no mail app. */
  async composeMail({ recipient, subject, body }) {
    if (!(await MailComposer.isAvailableAsync())) return false;
    await MailComposer.composeAsync({ recipients: [recipient], subject, body });
    return true;
  },
};
