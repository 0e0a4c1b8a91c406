/** Returns an SMS gateway that stores its messages, newest first. */
export function createSmsInbox() {
  const messages = [];
  return {
    messages,
    async sendSms({ to, text }) {
      messages.unshift({ to, text });
    },
  };
}

/** Returns a mailer that stores its messages, newest first. */
export function createMailInbox() {
  const messages = [];
  return {
    messages,
    async sendMail({ to, subject, text }) {
      messages.unshift({ to, subject, text });
    },
  };
}
