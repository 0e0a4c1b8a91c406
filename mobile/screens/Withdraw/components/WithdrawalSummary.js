import { formatGnf } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { Card } from "../../../components/Card.js";
import { KeyValueRow } from "../../../components/KeyValueRow.js";

/** `remainderGnf` is null while the amount is invalid. */
export function WithdrawalSummary({ remainderGnf }) {
  const { t } = useTranslation();

  return (
    <Card>
      {remainderGnf !== null && (
        <KeyValueRow label={t("wallet.withdraw.balanceAfter")} value={formatGnf(remainderGnf)} />
      )}
      <KeyValueRow label={t("wallet.withdraw.fees")} value={t("wallet.withdraw.noFees")} />
      <KeyValueRow label={t("wallet.usualDelay")} value={t("wallet.sameDay")} />
    </Card>
  );
}
