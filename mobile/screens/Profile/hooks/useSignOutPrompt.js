import { useTranslation } from "react-i18next";
import { useConfirm } from "../../../context/ConfirmContext.js";
import { useAccountRequest } from "../../../hooks/useAccountRequest.js";
import { useSignOut } from "../../../hooks/useSignOut.js";

export function useSignOutPrompt() {
  const { t } = useTranslation(undefined, { keyPrefix: "profile.signOut" });
  const requestConfirmation = useConfirm();
  const mutation = useSignOut();
  const signOut = useAccountRequest(mutation, t("failed"));

  async function promptSignOut() {
    const isConfirmed = await requestConfirmation({
      icon: "logout",
      title: t("title"),
      message: t("message"),
      confirmLabel: t("confirm"),
    });
    if (isConfirmed) await signOut();
  }

  return { promptSignOut, isSigningOut: mutation.isPending };
}
