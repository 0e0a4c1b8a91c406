import { formatGnf, MOMO_OPERATOR_NAMES } from "@kolikry/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ListRow } from "../../../components/ListRow.js";
import { RowGroup } from "../../../components/RowGroup.js";
import { ROUTES } from "../../../constants/routes.js";

export function OpenWithdrawalCard({ withdrawal, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup style={style}>
      <ListRow
        icon="timer-sand"
        tone="brand"
        title={t(`wallet.openWithdrawal.${withdrawal.state}`)}
        subtitle={`${formatGnf(withdrawal.amountGnf)} · ${MOMO_OPERATOR_NAMES[withdrawal.operator]}`}
        hasChevron
        onPress={() =>
          navigation.navigate(ROUTES.withdrawalDetail, { withdrawalId: withdrawal.id })
        }
      />
    </RowGroup>
  );
}
