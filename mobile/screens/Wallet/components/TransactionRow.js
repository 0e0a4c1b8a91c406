import { MOMO_OPERATOR_NAMES } from "@kolikry/domain";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Amount } from "../../../components/Amount.js";
import { ListRow } from "../../../components/ListRow.js";
import { WithdrawalBadge } from "../../../components/WithdrawalBadge.js";
import { ROUTES } from "../../../constants/routes.js";
import { COLORS } from "../../../constants/theme.js";
import { useFormatters } from "../../../hooks/useFormatters.js";

function describeTransaction({ type, merchantName, withdrawalOperator }, t) {
  const typeName = t(`wallet.types.${type}`);
  if (type === "earning") {
    return { icon: "arrow-bottom-left", tone: "success", title: merchantName, detail: typeName };
  }
  if (type === "withdrawal") {
    const detail = MOMO_OPERATOR_NAMES[withdrawalOperator];
    return { icon: "arrow-top-right", tone: "neutral", title: typeName, detail };
  }
  return {
    icon: "arrow-u-left-top",
    tone: "brand",
    title: typeName,
    detail: t("wallet.reversalCause"),
  };
}

export const TransactionRow = memo(function TransactionRow({ transaction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { type, amountGnf, deliveryId, withdrawalId } = transaction;
  const { detail, ...rowProps } = describeTransaction(transaction, t);

  function openDetail() {
    if (type === "earning") navigation.navigate(ROUTES.deliveryDetail, { deliveryId });
    else navigation.navigate(ROUTES.withdrawalDetail, { withdrawalId });
  }

  return (
    <ListRow
      {...rowProps}
      maxTitleLineCount={2}
      subtitle={`${detail} · ${formatTime(transaction.createdAt)}`}
      onPress={openDetail}
      trailing={
        <>
          <Amount
            amountGnf={amountGnf}
            color={amountGnf > 0 ? COLORS.successText : COLORS.text}
            isSigned
            hasCurrency={false}
          />
          {type === "withdrawal" && (
            <WithdrawalBadge state={transaction.withdrawalState} style={styles.badge} />
          )}
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  badge: { alignSelf: "flex-end" },
});
