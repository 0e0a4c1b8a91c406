// Each text fits one SMS in the GSM 7-bit alphabet, which has é, è and à but no ê, ô, ç or ’.
export const SMS_TEMPLATES = {
  fr: {
    formatSignInCode: (code, minuteCount) =>
      `${code} est votre code Kolikry. Valable ${minuteCount} minutes. Ne le donnez à personne.`,
    approved: "Kolikry : votre dossier est validé. Ouvrez l'application et passez en ligne.",
    rejected: "Kolikry : votre dossier est à corriger. Ouvrez l'application pour voir le motif.",
  },
  en: {
    formatSignInCode: (code, minuteCount) =>
      `${code} is your Kolikry code. Valid for ${minuteCount} minutes. Do not share it.`,
    approved: "Kolikry: your application is approved. Open the app and go online.",
    rejected: "Kolikry: your application needs a correction. Open the app to see why.",
  },
};
