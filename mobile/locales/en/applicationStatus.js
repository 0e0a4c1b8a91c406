export default {
  title: "My application",
  teamMessage: "Message from the team",
  timeline: {
    submitted: "Application sent",
    review: "Review by the team",
    reviewDetail: "Identity, licence and vehicle",
    firstDelivery: "First delivery",
  },
  pending: {
    title: "Under review",
    message: "You will get an answer by SMS, usually within {{hours}}\u00a0h.",
    firstDeliveryDetail: "As soon as you are approved",
    action: "Explore the app",
  },
  approved: {
    title: "You are approved",
    message: "Welcome to Kolikry. You can deliver whenever you like.",
    firstDeliveryDetail: "Go online to receive offers",
    action: "Start delivering",
  },
  rejected: {
    title_zero: "Details to correct",
    title_one: "One photo to retake",
    title_other: "{{count}} photos to retake",
    message: "Your application was rejected.",
    action: "Fix and resubmit",
  },
  suspended: {
    title: "Account suspended",
    message: "You cannot receive deliveries for now. Contact support to find out more.",
    walletTitle: "Your money is still yours",
    walletDetail: "You can withdraw your balance",
    action: "Open the app",
  },
};
