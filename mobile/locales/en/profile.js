export default {
  account: "My account",
  statuses: {
    draft: "Application to finish",
    pending: "Under review",
    approved: "Verified account",
    rejected: "Application to correct",
    suspended: "Account suspended",
  },
  seeStatus: "See its status",
  support: "Support",
  version: "Kolikry {{version}}",
  deliveryNotSent:
    "Your last delivery has not reached Kolikry yet. Stay connected for a moment, then try again.",
  licence: {
    valid: "Licence valid until {{year}}",
    expiring: "Licence expires on {{date}}",
    expired: "Licence expired on {{date}}",
    renewalAdvice:
      "You need a valid licence to go online. Send us your new one once it is renewed.",
  },
  personalData: {
    title: "My details",
    phone: "Phone",
    licence: "Licence",
    licenceExpiry: "Valid until",
  },
  changes: {
    title: "Has something changed?",
    licence: "I renewed my licence",
    vehicle: "I changed my vehicle",
    detail: "Write to support",
  },
  mobileMoney: {
    title: "Mobile Money",
    introduction:
      "This account is suggested for your next withdrawals. A withdrawal in progress is not affected.",
    saved: "Mobile Money account saved.",
    discard: {
      title: "Leave without saving?",
      message: "Your Mobile Money account will stay as it was.",
      confirm: "Leave",
      cancel: "Keep editing",
    },
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message: "You will receive no offers. To come back, you will need a code by SMS.",
    confirm: "Sign me out",
    failed: "You are still signed in",
  },
  deletion: {
    action: "Delete my account",
    title: "Delete your account?",
    message:
      "Your name, numbers and documents will be erased for good. To deliver again, you will need a new application.",
    confirm: "Delete for good",
    done: "Your account has been deleted.",
    failed: "Account not deleted",
    refusals: {
      balance_nonzero: {
        title: "Withdraw your money first",
        message:
          "You still have {{balance}}. You can delete your account once it has been paid to you.",
        action: "Withdraw",
      },
      small_balance: {
        title: "You still have some money",
        message:
          "Your balance of {{balance}} is below the withdrawal minimum. Support can pay it to you, then you can delete your account.",
        action: "Ask for my balance",
      },
      open_withdrawal: {
        title: "A withdrawal is in progress",
        message: "You can delete your account once it has been paid.",
        action: "See the withdrawal",
      },
    },
  },
};
