export default {
  chooseDate: "Choose a date",
  phoneIncomplete: "Enter the 9 digits of your number.",
  operator: "Operator",
  operatorRequired: "Choose your operator.",
  mobileMoneyNumber: "Mobile Money number",
  operatorMismatch: "This does not look like an {{operator}} number. Check it before you continue.",
};
