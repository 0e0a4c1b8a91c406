import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState.js";
import { SkeletonRows } from "../../../components/SkeletonRows.js";
import { ROUTES } from "../../../constants/routes.js";

export function TransactionsPlaceholder({ transactions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (transactions.isPending) return <SkeletonRows />;
  // WalletOverview shows the error, with or without items.
  if (transactions.error) return null;
  return (
    <EmptyState
      icon="wallet-outline"
      title={t("wallet.empty.title")}
      message={t("wallet.empty.message")}
      actionLabel={t("history.goHome")}
      onAction={() => navigation.navigate(ROUTES.home)}
    />
  );
}
