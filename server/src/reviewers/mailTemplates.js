export const MAIL_TEMPLATES = {
  fr: {
    invitation: ({ fullName, url, hourCount }) => ({
      subject: "Votre accès au back-office Kolikry",
      paragraphs: [
        `Bonjour ${fullName},`,
        "Un compte vous attend dans le back-office Kolikry. Choisissez votre mot de passe :",
        url,
        `Ce lien est valable ${hourCount} h et ne sert qu’une fois.`,
      ],
    }),
    reset: ({ fullName, url, hourCount }) => ({
      subject: "Réinitialisez votre mot de passe Kolikry",
      paragraphs: [
        `Bonjour ${fullName},`,
        "Choisissez un nouveau mot de passe pour le back-office Kolikry :",
        url,
        `Ce lien est valable ${hourCount} h. Si vous n’avez rien demandé, ignorez ce message.`,
      ],
    }),
  },
  en: {
    invitation: ({ fullName, url, hourCount }) => ({
      subject: "Your access to the Kolikry back office",
      paragraphs: [
        `Hello ${fullName},`,
        "An account is waiting for you in the Kolikry back office. Choose your password:",
        url,
        `This link is valid for ${hourCount} h and works once.`,
      ],
    }),
    reset: ({ fullName, url, hourCount }) => ({
      subject: "Reset your Kolikry password",
      paragraphs: [
        `Hello ${fullName},`,
        "Choose a new password for the Kolikry back office:",
        url,
        `This link is valid for ${hourCount} h. If you did not ask for it, ignore this message.`,
      ],
    }),
  },
};
