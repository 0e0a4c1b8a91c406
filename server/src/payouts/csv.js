import { formatNationalNumber, formatShortId, MOMO_OPERATOR_NAMES } from "@kolikry/domain";
import { stringify } from "csv-stringify/sync";

// French Excel splits on semicolons, and reads UTF-8 only after a byte order mark.
const CSV_OPTIONS = {
  bom: true,
  delimiter: ";",
  record_delimiter: "windows",
  quoted_string: true,
  escape_formulas: true,
};

const LABELS = {
  fr: {
    header: ["Référence", "Livreur", "Opérateur", "Numéro", "Montant (GNF)", "Alerte"],
    flags: { suspended_courier: "Livreur suspendu", new_account: "Nouveau numéro" },
  },
  en: {
    header: ["Reference", "Courier", "Operator", "Number", "Amount (GNF)", "Warning"],
    flags: { suspended_courier: "Suspended courier", new_account: "New number" },
  },
};

// Excel converts whatever looks like a number or a date, even in quotes. The "#", the apostrophe and
// the two-digit groups of the phone number keep these cells as text.
function formatRecord(payout, labels) {
  return [
    `#${formatShortId(payout.id)}`,
    payout.courierName.replace(/^\d/, "'$&"),
    MOMO_OPERATOR_NAMES[payout.operator],
    formatNationalNumber(payout.number),
    payout.amountGnf,
    payout.flags
      .filter((flag) => flag in labels.flags)
      .map((flag) => labels.flags[flag])
      .join(", "),
  ];
}

export function formatPayoutCsv(payouts, locale) {
  const labels = LABELS[locale];
  const records = payouts.map((payout) => formatRecord(payout, labels));
  return stringify([labels.header, ...records], CSV_OPTIONS);
}
