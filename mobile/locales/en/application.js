export default {
  steps: {
    vehicle: "You and your vehicle",
    licence: "Licence and payout",
    documents: "Your documents",
  },
  progress: "Step {{step}} of {{stepCount}}",
  labels: {
    fullName: "Full name",
    vehicleType: "Vehicle",
    plate: "Plate number",
    licenceNumber: "Licence number",
    licenceExpiry: "Licence expiry date",
  },
  fullNamePlaceholder: "As on your ID",
  bicycleNote: "A bicycle needs no plate. You still need a driving licence.",
  useSignInNumber: "Use {{number}}",
  required: {
    fullName: "Enter your full name.",
    vehicleType: "Choose your vehicle.",
    plate: "Enter your plate number.",
    licenceNumber: "Enter your licence number.",
    licenceExpiry: "Choose the date on your licence.",
    momoOperator: "$t(fields.operatorRequired)",
    momoNumber: "$t(fields.phoneIncomplete)",
  },
  errors: {
    invalid: "This entry is not valid. Check it.",
    too_long: "Use {{maxLength}} characters at most.",
    licence_expired: "This licence has expired. Check the date, or renew it before you apply.",
  },
  submit: "Submit",
};
