import { formatAmount, formatGnf } from "@kolikry/domain";
import { SimpleGrid } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { StatCard } from "../../components/StatCard.jsx";
import { useFormatters } from "../../hooks/useFormatters.js";

export function WalletFigures({ courier: { wallet, openWithdrawal, lastSeenAt } }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <SimpleGrid cols={{ base: 1, xs: 3 }}>
      <StatCard
        label={t("couriers.wallet.balance")}
        value={formatAmount(wallet.balanceGnf)}
        unit="GNF"
        caption={
          openWithdrawal
            ? t("couriers.wallet.openWithdrawal", { amount: formatGnf(openWithdrawal.amountGnf) })
            : t("couriers.wallet.noOpenWithdrawal")
        }
      />
      <StatCard
        label={t("couriers.wallet.earnings")}
        value={formatAmount(wallet.totalEarnedGnf)}
        unit="GNF"
        caption={t("couriers.wallet.sinceRegistration")}
      />
      <StatCard
        label={t("couriers.wallet.deliveries")}
        value={formatAmount(wallet.completedCount)}
        caption={
          lastSeenAt
            ? t("couriers.lastSeenAt", { date: formatDateTime(lastSeenAt) })
            : t("couriers.neverOnline")
        }
      />
    </SimpleGrid>
  );
}
