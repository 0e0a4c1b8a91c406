export default {
  welcome: {
    headline: "Deliver in Conakry, at your own pace.",
    exampleTitle: "Delivered",
    exampleTrip: "{{distance}} trip",
    hours: { title: "No required hours", detail: "You choose your deliveries" },
    earning: { title: "Know what you earn", detail: "Shown before you accept" },
    withdrawal: { title: "Withdraw from {{minimum}}", detail: "Orange Money, MTN MoMo, Wave" },
    start: "Start",
  },
  sessionEnded: {
    title: "You have been signed out",
    message:
      "Your account was opened on another phone, or your session expired. Sign in again to carry on.",
  },
  phone: {
    title: "Your number",
    introduction: "We will send you a code by SMS.",
    label: "Phone number",
    sendCode: "Send code",
  },
  code: {
    title: "Enter the code",
    label: "6-digit code",
    sentTo: "Sent by SMS to",
    edit: "Change",
    editNumber: "Change the number",
    incomplete: "Enter the 6 digits from the SMS.",
    resendIn: "Resend the code in",
    resend: "Resend the code",
    resent: "A new code is on its way.",
  },
};
