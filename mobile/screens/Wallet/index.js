import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DayList } from "../../components/DayList.js";
import { ErrorState } from "../../components/ErrorState.js";
import { Header } from "../../components/Header.js";
import { Screen } from "../../components/Screen.js";
import { COLORS } from "../../constants/theme.js";
import { useTransactions } from "../../hooks/useTransactions.js";
import { useWallet } from "../../hooks/useWallet.js";
import { BalanceHeader } from "./components/BalanceHeader.js";
import { TransactionRow } from "./components/TransactionRow.js";
import { TransactionsPlaceholder } from "./components/TransactionsPlaceholder.js";
import { WalletOverview } from "./components/WalletOverview.js";
import { WalletSkeleton } from "./components/WalletSkeleton.js";

export function WalletScreen() {
  const { t } = useTranslation();
  const { data: wallet, error, refetch } = useWallet();
  const transactions = useTransactions();
  const refetchQueries = () => Promise.all([refetch(), transactions.refetch()]);

  if (!wallet && error) {
    return (
      <Screen header={<Header title={t("wallet.title")} />}>
        <ErrorState error={error} onRetry={refetchQueries} />
      </Screen>
    );
  }
  if (!wallet) return <WalletSkeleton />;

  return (
    <View style={styles.screen}>
      <BalanceHeader wallet={wallet} />
      <DayList
        list={transactions}
        timestampField="createdAt"
        renderRow={(transaction) => <TransactionRow transaction={transaction} />}
        header={
          <WalletOverview
            wallet={wallet}
            transactionsError={transactions.error}
            onRetry={refetchQueries}
          />
        }
        placeholder={<TransactionsPlaceholder transactions={transactions} />}
        onRefresh={refetchQueries}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
});
