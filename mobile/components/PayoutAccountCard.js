import { formatNationalNumber, MOMO_OPERATOR_NAMES } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { Card } from "./Card.js";
import { KeyValueRow } from "./KeyValueRow.js";

/** The Mobile Money account that receives `withdrawal`. `children` are additional rows. */
export function PayoutAccountCard({ withdrawal, children, style }) {
  const { t } = useTranslation();

  return (
    <Card style={style}>
      <KeyValueRow label={t("fields.operator")} value={MOMO_OPERATOR_NAMES[withdrawal.operator]} />
      <KeyValueRow label={t("wallet.number")} value={formatNationalNumber(withdrawal.number)} />
      {children}
    </Card>
  );
}
