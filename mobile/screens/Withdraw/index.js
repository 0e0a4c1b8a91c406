import { useTranslation } from "react-i18next";
import { QueryFallbackScreen } from "../../components/QueryFallbackScreen.js";
import { useRequestWithdrawal } from "../../hooks/useRequestWithdrawal.js";
import { useWallet } from "../../hooks/useWallet.js";
import { WithdrawalReceipt } from "./components/WithdrawalReceipt.js";
import { WithdrawForm } from "./components/WithdrawForm.js";

export function WithdrawScreen() {
  const { t } = useTranslation();
  const walletQuery = useWallet();
  const request = useRequestWithdrawal();

  if (request.data) return <WithdrawalReceipt variant="sent" withdrawal={request.data} />;
  if (!walletQuery.data) {
    return <QueryFallbackScreen title={t("wallet.withdraw.title")} query={walletQuery} />;
  }

  const { balanceGnf, openWithdrawal } = walletQuery.data;
  if (openWithdrawal && !request.isPending) {
    return <WithdrawalReceipt variant="alreadyOpen" withdrawal={openWithdrawal} />;
  }
  // The wallet event can precede the response. Until then, the form keeps the earlier balance.
  const debitedGnf = openWithdrawal?.amountGnf ?? 0;
  return <WithdrawForm balanceGnf={balanceGnf + debitedGnf} request={request} />;
}
