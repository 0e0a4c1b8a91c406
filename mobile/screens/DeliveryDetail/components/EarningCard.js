import { useTranslation } from "react-i18next";
import { Amount } from "../../../components/Amount.js";
import { Card } from "../../../components/Card.js";
import { Divider } from "../../../components/Divider.js";
import { EarningBreakdown } from "../../../components/EarningBreakdown.js";
import { KeyValueRow } from "../../../components/KeyValueRow.js";
import { SectionTitle } from "../../../components/SectionTitle.js";
import { COLORS } from "../../../constants/theme.js";

export function EarningCard({ delivery }) {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={t("history.detail.earning")} />
      <Card>
        <EarningBreakdown delivery={delivery} />
        <Divider />
        <KeyValueRow
          label={t("history.detail.total")}
          value={
            <Amount amountGnf={delivery.earningGnf} variant="heading" color={COLORS.successText} />
          }
        />
      </Card>
    </>
  );
}
