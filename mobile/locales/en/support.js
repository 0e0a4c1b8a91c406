export default {
  defaultSubject: "Courier support",
  licenceSubject: "Renewed driving licence",
  licenceMessage:
    "Hello,\n\nI have renewed my driving licence. A photo is attached.\n\nLicence number:\nExpiry date:",
  vehicleSubject: "Change of vehicle",
  vehicleMessage:
    "Hello,\n\nI have changed my vehicle. A photo of its registration card and my licence is attached.\n\nVehicle type:\nPlate number:",
  closingSubject: "Closing my account",
  closingMessage:
    "Hello,\n\nI would like to delete my account. Please pay my remaining balance of {{balance}} to my Mobile Money account.",
  noMailAppTitle: "Write to us",
  noMailAppMessage:
    "No mail app is set up on this phone. Write from any mailbox, and include your phone number.",
  address: "Address",
  subject: "Subject",
};
