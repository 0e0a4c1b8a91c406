import { hasOperatorMismatch, MOMO_OPERATOR_NAMES } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Notice } from "../../../components/Notice.js";
import { PayoutAccountCard } from "../../../components/PayoutAccountCard.js";
import { COLORS } from "../../../constants/theme.js";

export function ConfirmationDetails({ withdrawal }) {
  const { t } = useTranslation();
  const { operator, number } = withdrawal;

  return (
    <>
      <PayoutAccountCard withdrawal={withdrawal} style={styles.account} />
      {hasOperatorMismatch(operator, number) && (
        <Notice
          message={t("fields.operatorMismatch", { operator: MOMO_OPERATOR_NAMES[operator] })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  account: { backgroundColor: COLORS.background },
});
