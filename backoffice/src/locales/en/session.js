export default {
  headline: "Keep Conakry’s couriers moving.",
  tagline: "A verdict within 48 hours. A payout the same day.",
  email: "E-mail address",
  password: "Password",
  toggleVisibility: "Show the typed characters",
  signOut: "Sign out",
  signIn: {
    title: "Sign in",
    subtitle: "The back office of the operations team",
    submit: "Sign in",
    forgotPassword: "Forgot your password?",
  },
  expired: {
    title: "Your session has ended",
    description: "Sign in again to continue. What you typed is still there.",
    switchAccount: "Back to the sign-in page",
  },
  reset: {
    title: "Reset your password",
    subtitle: "We will send you a link to choose a new one.",
    submit: "Send the link",
    sentTitle: "Check your inbox",
    sentDescription:
      "If {{email}} has an account, a link is on its way. Check your spam folder too.",
    backToSignIn: "Back to sign-in",
  },
  newPassword: {
    titles: {
      invited: "Welcome, {{name}}",
      active: "Choose a new password",
    },
    subtitle: "Choose a password of at least {{min}} characters. A short sentence works well.",
    label: "New password",
    tooShort: "Use at least {{min}} characters.",
    submit: "Save and sign in",
  },
  invalidLink: {
    title: "This link no longer works",
    action: "Request a new link",
  },
};
