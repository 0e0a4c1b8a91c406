import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Amount } from "../../components/Amount.js";
import { Card } from "../../components/Card.js";
import { ErrorNotice } from "../../components/ErrorNotice.js";
import { Header } from "../../components/Header.js";
import { KeyValueRow } from "../../components/KeyValueRow.js";
import { Notice } from "../../components/Notice.js";
import { PayoutAccountCard } from "../../components/PayoutAccountCard.js";
import { QueryFallbackScreen } from "../../components/QueryFallbackScreen.js";
import { Screen } from "../../components/Screen.js";
import { SupportRow } from "../../components/SupportRow.js";
import { Timeline } from "../../components/Timeline.js";
import { WithdrawalBadge } from "../../components/WithdrawalBadge.js";
import { COLORS } from "../../constants/theme.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useWallet } from "../../hooks/useWallet.js";
import { useWithdrawal } from "../../hooks/useWithdrawal.js";
import { getWithdrawalSteps } from "./getWithdrawalSteps.js";

export function WithdrawalDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { withdrawalId } = route.params;
  const query = useWithdrawal(withdrawalId);
  // The persisted wallet contains the open withdrawal, so that one also opens without a network.
  const openWithdrawal = useWallet().data?.openWithdrawal;
  const withdrawal = query.data ?? (openWithdrawal?.id === withdrawalId ? openWithdrawal : null);
  const title = t("wallet.types.withdrawal");

  if (!withdrawal) return <QueryFallbackScreen title={title} query={query} />;

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <Header title={title} onBack={navigation.goBack}>
          <Amount
            amountGnf={withdrawal.amountGnf}
            variant="amount"
            color={COLORS.textOnDark}
            align="center"
          />
          <WithdrawalBadge state={withdrawal.state} style={styles.badge} />
        </Header>
      }
    >
      <ErrorNotice error={query.error} tone="warning" />
      {withdrawal.state === "failed" && (
        <Notice
          tone="danger"
          title={t("wallet.detail.failureReason")}
          message={withdrawal.failureReason}
        />
      )}
      <Card>
        <Timeline steps={getWithdrawalSteps(withdrawal, t, formatDateTime)} />
      </Card>
      <PayoutAccountCard withdrawal={withdrawal}>
        {withdrawal.reference && (
          <KeyValueRow
            label={t("wallet.detail.reference")}
            value={withdrawal.reference}
            isSelectable
          />
        )}
      </PayoutAccountCard>
      <SupportRow subject={title} recordId={withdrawal.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "center" },
});
