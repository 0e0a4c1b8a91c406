export default {
  title: "Applications",
  subtitle: "Oldest first",
  empty: {
    title: "Every application is reviewed",
    description: "The next one will open here as soon as a courier submits it.",
  },
  timeLeft: "{{duration}} left",
  overdue: "{{duration}} late",
  resubmitted: "resubmitted",
  submittedAt: "submitted {{date}}",
  replaced: "Replaced",
  reviewed: "This application no longer awaits a verdict",
  next: "Next application",
  documentActions: {
    accepted: "Accept",
    refused: "Refuse",
  },
  note: "What to correct",
  reasonPlaceholder: "Needed only to ask for a correction",
  defaultReasons: {
    id_card: "Send a new photo of your ID.",
    vehicle_doc: "Send a new photo of your vehicle papers and licence.",
    selfie: "Send a new photo of yourself.",
  },
  suggestions: {
    unreadable: {
      label: "Unreadable",
      text: "The text cannot be read: take a sharper photo.",
    },
    cropped: {
      label: "Cut off",
      text: "The whole document must be visible.",
    },
    expired: {
      label: "Expired",
      text: "This document has expired.",
    },
    licenceMissing: {
      label: "No licence",
      text: "Your licence must be in the same photo.",
    },
    tooDark: {
      label: "Too dark",
      text: "Too dark: stand in the light.",
    },
    faceHidden: {
      label: "Face hidden",
      text: "Take off your helmet and glasses.",
    },
    otherPerson: {
      label: "Another person",
      text: "The face does not match your ID.",
    },
    nameMismatch: {
      label: "Name differs",
      text: "The name you entered differs from your ID.",
    },
    plateMismatch: {
      label: "Plate differs",
      text: "The plate you entered differs from the registration card.",
    },
    licenceMismatch: {
      label: "Licence differs",
      text: "The number or date you entered differs from your licence.",
    },
    licenceExpired: {
      label: "Licence expired",
      text: "Your licence has expired.",
    },
    duplicate: {
      label: "Duplicate",
      text: "Another account uses these details: write to support.",
    },
  },
  accountChange: {
    title: "The payout account has changed",
    description: "The courier changed it after you opened this application. The new one is above.",
    action: "I have checked it",
  },
  hints: {
    account: "Check the new payout account, at the top of the page.",
    documents: "Accept or refuse each document.",
    reason: "Give the courier a reason.",
    approved: "The courier gets the verdict in the app and by SMS.",
    rejected: "The courier gets an SMS, and reads this reason in the app.",
  },
  approve: "Approve",
  reject: "Ask for a correction",
  success: {
    approved: "{{fullName}} is approved.",
    rejected: "{{fullName}} was asked for a correction.",
  },
};
