export default {
  title: "Couriers",
  search: "Name or phone number",
  unnamed: "No name yet",
  deleted: "Deleted account",
  columns: {
    courier: "Courier",
    vehicle: "Vehicle",
    status: "Status",
    deliveries: "Deliveries",
    balance: "Balance (GNF)",
  },
  statuses: {
    online: "Online",
    draft: "Draft",
    pending: "To review",
    approved: "Approved",
    rejected: "Needs correction",
    suspended: "Suspended",
  },
  vehicles: {
    motorbike: "Motorbike",
    car: "Car",
    bicycle: "Bicycle",
  },
  fields: {
    vehicleType: "Vehicle",
    plate: "Plate",
    licenceNumber: "Licence",
    licenceExpiry: "Expires on",
    payoutAccount: "Payout account",
  },
  licenceStatuses: {
    expiring: "soon",
    expired: "expired",
  },
  duplicates: {
    licenceNumber: "Same licence as",
    plate: "Same plate as",
    momoNumber: "Same Mobile Money number as",
  },
  empty: {
    title: "No couriers yet",
    description: "They will appear here once they sign up in the app.",
  },
  noMatch: {
    title: "No courier matches",
    description: "Try part of the name or number, or another status.",
  },
  registeredAt: "joined {{date}}",
  lastSeenAt: "Last seen {{date}}",
  neverOnline: "Never online",
  reasonLabels: {
    fr: "Reason sent to the courier, in French",
    en: "Reason sent to the courier",
  },
  suspensionReason: "Reason for the suspension: {{reason}}",
  rejectionReason: "Correction requested: {{reason}}",
  review: "Review the application",
  wallet: {
    balance: "Balance",
    openWithdrawal: "Open withdrawal: {{amount}}",
    noOpenWithdrawal: "No open withdrawal",
    earnings: "Earnings",
    sinceRegistration: "Since joining",
    deliveries: "Completed deliveries",
  },
  section: "Section",
  sections: {
    deliveries: "Deliveries",
    ledger: "Ledger",
    documents: "Documents",
  },
  noDeliveries: {
    title: "No deliveries",
    description: "The deliveries that this courier accepts will appear here.",
  },
  ledger: {
    columns: {
      reference: "Reference",
      date: "Date",
      type: "Type",
      detail: "Detail",
      amount: "Amount (GNF)",
    },
    types: {
      earning: "Earning",
      withdrawal: "Withdrawal",
      reversal: "Reversal",
    },
    empty: {
      title: "No transactions",
      description: "This courier’s earnings and withdrawals will appear here.",
    },
  },
  suspend: {
    action: "Suspend",
    title: "Suspend {{fullName}}?",
    description:
      "The courier goes offline and gets no more offers. They can finish their delivery and withdraw their balance.",
    suggestions: {
      parcelMissing: "Parcel not handed over.",
      complaints: "Repeated complaints.",
      documents: "Documents must be checked again.",
    },
    label: "Suspend",
    success: "Account suspended.",
  },
  reinstate: {
    action: "Reinstate",
    title: "Reinstate {{fullName}}?",
    description: "The courier will be able to go online and get offers again.",
    label: "Reinstate",
    success: "Account reinstated.",
  },
  update: {
    action: "Licence and vehicle",
    title: "Update the licence or the vehicle",
    description:
      "The courier’s status does not change. Afterwards, replace the photo under Documents.",
    label: "Save",
    success: "Changes saved.",
  },
  phone: {
    action: "Change number",
    title: "Change the sign-in number",
    warning:
      "This number will open the wallet, so check the courier’s identity first. The old phone will be signed out.",
    newNumber: "New number",
    description:
      "It must not have a Kolikry account already. The Mobile Money account does not change.",
    label: "Change number",
    success: "Number changed.",
  },
  closing: {
    action: "Closing withdrawal",
    title: "Open a closing withdrawal?",
    description:
      "At the courier’s request, their balance of {{amount}} becomes payable to {{operator}} {{number}}. They can then delete their account.",
    label: "Open the withdrawal",
    success: "Withdrawal opened. Pay it under Withdrawals.",
  },
};
