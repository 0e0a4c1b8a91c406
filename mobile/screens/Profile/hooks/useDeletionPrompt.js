import { formatGnf, getDeletionRefusal, isRemainderBelowMinimum } from "@kolikry/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ROUTES } from "../../../constants/routes.js";
import { useConfirm } from "../../../context/ConfirmContext.js";
import { useContactSupport } from "../../../context/SupportContext.js";
import { useAccountRequest } from "../../../hooks/useAccountRequest.js";
import { useDeleteAccount } from "../../../hooks/useDeleteAccount.js";
import { useWallet } from "../../../hooks/useWallet.js";
import { showToast } from "../../../utils/toast.js";

/** Returns "small_balance", "balance_nonzero", "open_withdrawal", or null if `wallet` is settled. */
function getWalletRefusal({ balanceGnf, openWithdrawal }) {
  if (isRemainderBelowMinimum(balanceGnf)) return "small_balance";
  return getDeletionRefusal({
    hasActiveDelivery: false,
    balanceGnf,
    hasOpenWithdrawal: openWithdrawal !== null,
  });
}

export function useDeletionPrompt() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const requestConfirmation = useConfirm();
  const contactSupport = useContactSupport();
  const wallet = useWallet().data;
  const mutation = useDeleteAccount();
  const deleteAccount = useAccountRequest(mutation, t("profile.deletion.failed"));

  async function explainRefusal(refusal) {
    const key = `profile.deletion.refusals.${refusal}`;
    const balance = formatGnf(wallet.balanceGnf);
    const actions = {
      small_balance: () =>
        contactSupport({
          subject: t("support.closingSubject"),
          message: t("support.closingMessage", { balance }),
        }),
      balance_nonzero: () => navigate(ROUTES.withdraw),
      open_withdrawal: () =>
        navigate(ROUTES.withdrawalDetail, { withdrawalId: wallet.openWithdrawal.id }),
    };
    const isConfirmed = await requestConfirmation({
      icon: "wallet-outline",
      tone: "warning",
      title: t(`${key}.title`),
      message: t(`${key}.message`, { balance }),
      confirmLabel: t(`${key}.action`),
      cancelLabel: t("common.close"),
    });
    if (isConfirmed) actions[refusal]();
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      icon: "trash-can-outline",
      tone: "danger",
      title: t("profile.deletion.title"),
      message: t("profile.deletion.message"),
      confirmLabel: t("profile.deletion.confirm"),
      hasTapGuard: true,
    });
    if (isConfirmed && (await deleteAccount())) showToast(t("profile.deletion.done"));
  }

  function promptDeletion() {
    const refusal = wallet && getWalletRefusal(wallet);
    return refusal ? explainRefusal(refusal) : confirmDeletion();
  }

  return { promptDeletion, isDeleting: mutation.isPending };
}
