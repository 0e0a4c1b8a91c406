import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ErrorNotice } from "../../../components/ErrorNotice.js";
import { SPACING } from "../../../constants/theme.js";
import { EarningsChart } from "./EarningsChart.js";
import { OpenWithdrawalCard } from "./OpenWithdrawalCard.js";

/** The cards above the transactions. */
export function WalletOverview({ wallet, transactionsError, onRetry }) {
  const { t } = useTranslation();

  return (
    <>
      {wallet.openWithdrawal && (
        <OpenWithdrawalCard withdrawal={wallet.openWithdrawal} style={styles.card} />
      )}
      {wallet.completedCount > 0 && (
        <EarningsChart dailyEarnings={wallet.dailyEarnings} style={styles.card} />
      )}
      <ErrorNotice
        error={transactionsError}
        tone="warning"
        title={t("wallet.transactionsFailed")}
        actionLabel={t("common.retry")}
        onAction={onRetry}
        style={styles.card}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.lg },
});
