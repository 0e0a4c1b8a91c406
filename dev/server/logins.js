// Test logins. They exist only in a database that dev/ has seeded.
const PASSWORD = "kolikry-dev-password";

export const REVIEWERS = [
  {
    email: "admin@kolikry.example",
    password: PASSWORD,
    role: "administrator",
    fullName: "Mariam Cissé",
  },
  {
    email: "reviewer@kolikry.example",
    password: PASSWORD,
    role: "reviewer",
    fullName: "Abdoulaye Sow",
  },
];

export const MERCHANT_API_KEY = "kolikry-dev-merchant-key";

export const COURIER_PHONES = {
  withHistory: "+224620000001",
  approved: "+224620000002",
  pending: "+224620000003",
  rejected: "+224620000004",
  suspended: "+224620000005",
  draft: "+224620000006",
};
